import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { setImmediate as endOfTurn } from "node:timers/promises";
import { drain, listen } from "../../http/server.js";
import { createAdmission } from "../../realtime/admission.js";
import { createSlicer } from "../../realtime/slices.js";
import {
  HURRY_AFTER_MS,
  MAX_WAIT_MS,
  queueUpgrades,
} from "../../realtime/upgrades.js";
import { waitFor } from "../support/wait.js";

const TURNED_AWAY = /^HTTP\/1.1 503/;

/** Upgrades wait until `release()`. One that is opened is noted by its path, and ended. */
async function startQueue(t, MAX_CONNECTIONS = 100) {
  const context = { config: { MAX_CONNECTIONS, PROXY_HOPS: 1 } };
  const opened = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const hub = {
    context,
    admission: createAdmission(context),
    isStopping: () => false,
    awaitTurn: () => released,
  };

  const server = http.createServer().on(
    "upgrade",
    queueUpgrades(hub, ({ url }, connection) => {
      opened.push(url);
      connection.end();
    }),
  );
  await listen(server, "127.0.0.1", 0);
  t.after(() => drain(server));

  async function arrive(path, address = "192.0.2.1") {
    const client = net.connect(server.address().port, "127.0.0.1");
    client.write(
      `GET ${path} HTTP/1.1\r\nHost: tare\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nX-Forwarded-For: ${address}\r\n\r\n`,
    );
    const [, connection] = await once(server, "upgrade");

    return { client, connection, answer: text(client) };
  }

  return { hub, opened, arrive, release };
}

test("a crowd from one address holds up no other", async (t) => {
  const { opened, arrive, release } = await startQueue(t);
  await arrive("/1");
  await arrive("/2");
  const last = await arrive("/3");
  await arrive("/other", "192.0.2.2");

  release();
  await last.answer;
  assert.deepEqual(opened, ["/1", "/other", "/2", "/3"]);
});

test("an address that keeps coming starves no other's crowd, which opens in order", async (t) => {
  const { hub, opened, arrive } = await startQueue(t);
  const turns = [];
  hub.awaitTurn = () => new Promise((goOn) => turns.push(goOn));
  for (const path of ["/1", "/2", "/3"]) await arrive(path);

  for (let count = 1; count <= 6; count += 1) {
    if (count % 2 === 1) await arrive("/other", "192.0.2.2");
    (await waitFor(() => turns.shift()))();
    await waitFor(() => opened.length === count);
  }
  assert.deepEqual(opened, ["/1", "/other", "/2", "/other", "/3", "/other"]);
});

test("a socket that has waited long gives way to none, and one about to give up is turned away", async (t) => {
  const { hub, opened, arrive, release } = await startQueue(t);
  const now = performance.now.bind(performance);
  let aheadMs = 0;
  t.mock.method(performance, "now", () => now() + aheadMs);

  await arrive("/first");
  const hopeless = await arrive("/hopeless");
  aheadMs = MAX_WAIT_MS - HURRY_AFTER_MS;
  const late = await arrive("/late");
  aheadMs = MAX_WAIT_MS;

  hub.awaitTurn = () => new Promise(() => {});
  release();
  await late.answer;
  assert.match(await hopeless.answer, TURNED_AWAY);
  assert.deepEqual(opened, ["/first", "/late"]);
});

test("sockets that wait take up room, and one that has hung up is not opened", async (t) => {
  const { opened, arrive, release } = await startQueue(t, 2);
  const gone = await arrive("/gone");
  const patient = await arrive("/patient");
  assert.match(await (await arrive("/extra")).answer, TURNED_AWAY);

  gone.client.end();
  await once(gone.connection, "end");
  release();
  await patient.answer;

  await (
    await arrive("/later")
  ).answer;
  assert.deepEqual(opened, ["/patient", "/later"]);
});

test("a server that stops turns away those that wait", async (t) => {
  const { hub, opened, arrive, release } = await startQueue(t);
  const { answer } = await arrive("/late");

  hub.isStopping = () => true;
  release();
  assert.match(await answer, TURNED_AWAY);
  assert.deepEqual(opened, []);
});

test("a turn of the event loop serves one of a few that wait, and a 200th of a crowd", async () => {
  async function servedInFirstTurn(count) {
    const inSlices = createSlicer(1);
    const served = [];

    for (let at = 0; at < count; at += 1)
      inSlices([at], (item) => served.push(item));
    await endOfTurn();

    return [...served];
  }

  assert.deepEqual(await servedInFirstTurn(200), [0]);
  assert.deepEqual(await servedInFirstTurn(600), [0, 1, 2]);
});
