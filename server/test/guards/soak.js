// Run by `npm run soak`, and too long for `npm test`.

import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { MINUTE_MS } from "@tare/rules";
import { startScene, survive } from "../faults/support/scene.js";
import { waitFor } from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import { PERP, SPOT } from "../support/trading.js";

const MINUTES = 10;
const WARM_UP_MINUTES = 3;
const MAX_GROWTH_MB = 4;
const CLIENTS = 2;
const REQUEST_PAUSE_MS = 50;
const VISIT_PAUSE_MS = 1000;
const PUBLIC_CHANNELS = ["ticker", `book:${SPOT}`, `trades:${PERP}`];
const REPORTER = new URL("support/report-memory.js", import.meta.url);

const toMb = (bytes) => Number((bytes / 2 ** 20).toFixed(1));

/** The sum over the server's processes. */
async function measure(server, childPids, minute) {
  server.signal("SIGUSR2");
  for (const pid of childPids) process.kill(pid, "SIGUSR2");

  const readReports = () => [
    ...server.output().matchAll(`Memory ${minute}: (.*)\n`),
  ];
  await waitFor(() => readReports().length > childPids.length);
  const total = (name) =>
    readReports().reduce(
      (sum, [, report]) => sum + JSON.parse(report)[name],
      0,
    );

  // At this gentle pace, V8 goes on compiling for the whole run.
  const code =
    total("code_and_metadata_size") + total("bytecode_and_metadata_size");

  return {
    minute,
    liveMb: toMb(total("heapUsed") + total("external") - code),
    codeMb: toMb(code),
    residentMb: toMb(total("rss")),
  };
}

/** Someone signs up, looks around with two sockets, and closes the account again. */
async function visit(exchange) {
  const user = await exchange.createUser();
  const anonymous = await connectSocket(exchange);
  const signedIn = await connectSocket(exchange, user);

  await anonymous.subscribe(...PUBLIC_CHANNELS);
  await signedIn.subscribe(...PUBLIC_CHANNELS, "orders", "account");
  await user.get("/portfolio");
  await user.get(`/candles/${SPOT}`);
  await delay(VISIT_PAUSE_MS);

  anonymous.socket.close();
  await user.delete("/me", { password: user.password });
  await signedIn.closed();
}

test("memory stays flat while users and sockets come and go", async (t) => {
  const scene = await startScene(t, {
    NODE_OPTIONS: `--expose-gc --import ${REPORTER}`,
    RATE_LIMITS: "on",
  });
  const nextRequest = (number) =>
    delay(REQUEST_PAUSE_MS, number).then(scene.nextRequest);
  const childPids = ["front-1", "front-2", "jobs"].map(scene.server.pidOf);
  const samples = [];
  let visits = 0;

  await survive(t, { ...scene, clients: CLIENTS, nextRequest }, async () => {
    for (let minute = 1; minute <= MINUTES; minute += 1) {
      const endsAtMs = performance.now() + MINUTE_MS;
      for (; performance.now() < endsAtMs; visits += 1)
        await visit(scene.exchange);

      samples.push(await measure(scene.server, childPids, minute));
      console.log({ ...samples.at(-1), visits });
    }
  });

  const growthMb = samples.at(-1).liveMb - samples[WARM_UP_MINUTES - 1].liveMb;
  assert.ok(growthMb < MAX_GROWTH_MB, `Live memory grew by ${growthMb} MB`);
});
