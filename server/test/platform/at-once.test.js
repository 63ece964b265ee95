import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { setImmediate as endOfTurn } from "node:timers/promises";
import { z } from "zod";
import { PACE_CHECK_MS } from "../../http/pace.js";
import { outcomeOf, waitFor } from "../support/index.js";
import { serve } from "./serve-route.js";

const MB = 1024 * 1024;
const REFUSED = "429 too_many_at_once";

/** A request that the test keeps open. */
function begin(url, as, headers) {
  const request = http
    .request(`${url}/it`, {
      method: "POST",
      headers: { Authorization: `Bearer ${as}`, ...headers },
    })
    .on("error", () => {})
    .on("response", () => {});

  request.flushHeaders();
  return request;
}

test("four exports run at once, two of them for one user, and a place is free when its work has ended", async (t) => {
  const running = [];
  const { send, url } = await serve(t, {
    access: "read",
    atOnce: "exports",
    handler: ({ signal }) =>
      new Promise((finish) => running.push({ signal, finish })),
  });
  async function start(as) {
    const count = running.length;
    const request = begin(url, as).end();

    await waitFor(() => running.length > count);
    return request;
  }

  const first = await start("ana");
  await start("readKey");
  assert.equal(await outcomeOf(send({ as: "ana" })), REFUSED);

  await start("bo");
  await start("bo");
  first.destroy();
  await waitFor(() => running[0].signal.aborted);

  const answer = await send({ as: "cy" });
  assert.deepEqual(
    [await outcomeOf(answer), answer.headers.get("Retry-After")],
    [REFUSED, "5"],
  );

  running[0].finish();
  await start("cy");
  for (const { finish } of running) finish();
});

test("a user's second upload is refused before its body is sent, and one that stalls loses its place", async (t) => {
  const { send, url, server } = await serve(t, {
    access: "session",
    atOnce: "uploads",
    maxBodyBytes: 2 * MB,
    body: z.object({}),
  });
  const large = { as: "ana", json: { photo: "x".repeat(MB) } };
  const beginUpload = (as) => begin(url, as, { "Content-Length": MB });
  t.mock.timers.enable({ apis: ["setInterval"] });

  const stalled = beginUpload("ana");
  await once(server, "request");
  const slow = beginUpload("bo");
  const [{ socket }] = await once(server, "request");

  const [refusal] = await once(beginUpload("ana"), "response");
  assert.equal(refusal.destroy().statusCode, 429);
  assert.equal(await outcomeOf(send(large)), REFUSED);
  assert.equal(await outcomeOf(send({ as: "ana", json: {} })), "200");

  slow.write("{".padEnd(MB / 2));
  await waitFor(() => socket.bytesRead > MB / 2);
  t.mock.timers.tick(PACE_CHECK_MS);
  await once(stalled, "error");

  // The caller may learn of the cut before the server has wound its request up.
  await waitFor(async () => (await outcomeOf(send(large))) === "200");
  const [answer] = await once(slow.end("}".padEnd(MB / 2)), "response");
  assert.equal(answer.statusCode, 200);
});

for (const [status, headers] of [
  [401, ""],
  [413, "Authorization: Bearer ana\r\n"],
]) {
  test(`a body refused with ${status} is taken a piece at a time, and its connection then serves on`, async (t) => {
    const { server } = await serve(t, {
      access: "session",
      body: z.object({}),
    });
    const connection = net.connect(server.address().port, "127.0.0.1");
    const [socket] = await once(server, "connection");
    const head = "POST /it HTTP/1.1\r\nHost: tare\r\n";

    connection.write(`${head}${headers}Content-Length: ${8 * MB}\r\n\r\n`);
    connection.write(Buffer.alloc(8 * MB));
    connection.write(
      `${head}Authorization: Bearer ana\r\nConnection: close\r\n\r\n`,
    );

    while (socket.bytesRead < 8 * MB) {
      const before = socket.bytesRead;
      await endOfTurn();
      assert.ok(socket.bytesRead - before <= MB / 2);
    }
    assert.match(
      await text(connection),
      new RegExp(`^HTTP/1.1 ${status}.*HTTP/1.1 200`, "s"),
    );
  });
}

test("an export leaves whole, in chunks of many lines, with other work between them", async (t) => {
  const names = Array.from({ length: 5000 }, (_, at) => `Zoë ${at}`.repeat(9));
  let rowsThisTurn = 0;
  let mostRowsInATurn = 0;

  function* rows() {
    for (const name of names) {
      if (rowsThisTurn === 0) setImmediate(() => (rowsThisTurn = 0));
      rowsThisTurn += 1;
      mostRowsInATurn = Math.max(mostRowsInATurn, rowsThisTurn);
      yield { name };
    }
  }
  const { url } = await serve(t, {
    csv: true,
    handler: () => ({ filename: "all.csv", columns: ["name"], rows: rows() }),
  });

  const chunks = [];
  const [answer] = await once(begin(url).end(), "response");
  await once(
    answer.on("data", (chunk) => chunks.push(chunk)),
    "end",
  );

  assert.equal(String(Buffer.concat(chunks)), `name\n${names.join("\n")}\n`);
  assert.ok(chunks.length < 100, `${chunks.length} chunks`);
  assert.ok(mostRowsInATurn < names.length / 2, `${mostRowsInATurn} rows`);
});

test("an export that nobody reads is ended, and its rows are no longer made", async (t) => {
  let isEnded = false;

  async function* endlessRows() {
    try {
      while (true) yield { text: "x".repeat(MB) };
    } finally {
      isEnded = true;
    }
  }
  const { url } = await serve(t, {
    access: "read",
    atOnce: "exports",
    csv: true,
    handler: () => ({
      filename: "all.csv",
      columns: ["text"],
      rows: endlessRows(),
    }),
  });
  t.mock.timers.enable({ apis: ["setInterval"] });

  const [unread] = await once(begin(url, "ana").end(), "response");
  await waitFor(() => {
    t.mock.timers.tick(PACE_CHECK_MS);
    return isEnded;
  });

  await assert.rejects(unread.toArray(), { code: "ECONNRESET" });
});

test("no place is lost to a caller who hangs up before the answers begin", async (t) => {
  const held = [];
  const file = {
    filename: "all.csv",
    columns: ["text"],
    rows: [{ text: "x".repeat(MB) }],
  };
  const { send, server } = await serve(t, {
    access: "read",
    atOnce: "exports",
    csv: true,
    handler: ({ signal }) => new Promise((give) => held.push({ signal, give })),
  });
  const giveFiles = () => held.splice(0).forEach(({ give }) => give(file));

  const connection = net.connect(server.address().port, "127.0.0.1");
  connection.write(
    "POST /it HTTP/1.1\r\nHost: tare\r\nAuthorization: Bearer ana\r\n\r\n".repeat(
      2,
    ),
  );
  await waitFor(() => held.length === 2);
  connection.destroy();
  await waitFor(() => held.every(({ signal }) => signal.aborted));
  giveFiles();

  const outcomes = [1, 2].map(() => outcomeOf(send({ as: "ana" })));
  await waitFor(() => held.length === 2);
  giveFiles();
  assert.deepEqual(await Promise.all(outcomes), ["200", "200"]);
});
