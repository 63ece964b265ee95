import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { createLog } from "../../log.js";
import { createNats, createRemoteEngine } from "../../messaging/index.js";
import { createPartJoiner, splitIntoParts } from "../../messaging/parts.js";
import { SUBJECTS } from "../../messaging/subjects.js";
import { createMetrics } from "../../monitoring/index.js";
import { readConfig } from "../../config.js";
import { waitFor } from "../support/index.js";
import { startNats } from "../support/processes.js";

const log = createLog({ LOG_LEVEL: "silent" });

const natsAt = (url) =>
  createNats({ config: { NATS_URL: [new URL(url)] }, log });

/** `listen(receiver)` has taken effect by the time that this gives the sender. */
async function connectSender(t, listen) {
  const { url } = await startNats(t);
  const [sender, receiver] = [natsAt(url), natsAt(url)];
  t.after(() => Promise.all([sender.stop(), receiver.stop()]));
  await Promise.all([sender.start("live"), receiver.start("live")]);

  let isHeard = false;
  listen(receiver);
  receiver.listen("hello", () => (isHeard = true));
  await waitFor(() => {
    sender.send("hello", {});
    return isHeard;
  });

  return { ...sender, url };
}

test("two exchanges on one NATS do not hear each other", async (t) => {
  const received = [];
  const sender = await connectSender(t, (nats) =>
    nats.listen("news", (message) => received.push(message)),
  );

  const stranger = natsAt(sender.url);
  await stranger.start("staging");
  stranger.send("news", "theirs");
  await stranger.stop();
  sender.send("news", "ours");

  await waitFor(() => received.length > 0);
  assert.deepEqual(received, ["ours"]);
});

test("a message far over NATS's limit arrives whole and in its turn", async (t) => {
  const received = [];
  const sender = await connectSender(t, (nats) =>
    nats.listen("news", (message) => received.push(message)),
  );
  const sent = [1, 5_000_000, 1].map((bytes) => ({
    units: 10n ** 20n,
    text: randomBytes(bytes).toString("base64"),
  }));

  for (const message of sent) sender.send("news", message);

  await waitFor(() => received.length === sent.length);
  assert.deepEqual(received, sent);
});

test("the remains of two messages are never joined into one", () => {
  const messages = [1, 2, 3].map(() => randomBytes(1500));
  const [first, second, third] = messages.map((bytes) =>
    splitIntoParts(bytes, 1000),
  );

  assert.deepEqual([first[0], second[1], ...third].map(createPartJoiner()), [
    null,
    null,
    null,
    messages[2],
  ]);
});

test("a gateway ignores a replaced engine, and gives 503 when its own is gone", async (t) => {
  const epochs = [];
  let engine;
  const sender = await connectSender(t, (nats) => {
    engine = createRemoteEngine({ link: nats, log, metrics: createMetrics() });
    engine.onCommit(({ epoch }) => epochs.push(epoch));
    engine.start();
    t.after(engine.stop);
  });

  for (const epoch of [1, 2, 1, 3])
    sender.send(SUBJECTS.events, { epoch, records: {} });

  await waitFor(() => epochs.includes(3));
  assert.deepEqual(epochs, [1, 2, 3]);
  await assert.rejects(engine.submit({ type: "tick" }), {
    code: "unavailable",
  });
});

test("a wrong NATS password stops the start", async (t) => {
  const url = new URL((await startNats(t)).url);
  url.password = "wrong";

  await assert.rejects(
    natsAt(url.href).start(),
    /No connection to NATS: .*Authorization/,
  );
});

test("a role and NATS_URL need each other", () => {
  assert.throws(() => readConfig({}, "gateway"), /NATS_URL is not set/);
  assert.throws(
    () => readConfig({ NATS_URL: "nats://127.0.0.1" }),
    /NATS_URL needs `--role gateway` or `--role engine`/,
  );
});
