import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { createPlaceTaker } from "../../http/places.js";
import { createRateLimits } from "../../http/rate-limits.js";
import { createAdmission } from "../../realtime/admission.js";
import { Client } from "../../realtime/client.js";
import { serve } from "../platform/serve-route.js";
import { startExchange, waitFor } from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import { times } from "../wallet/support.js";

/** The admission alone, since thousands of real sockets would be slow. */
function openDoor() {
  const context = {
    config: { MAX_CONNECTIONS: 25_000, PROXY_HOPS: 0 },
    clock: Date,
  };
  const admission = createAdmission({
    ...context,
    takePlace: createPlaceTaker(),
    rateLimits: createRateLimits(context),
  });
  const address = "192.0.2.1";

  function open() {
    const client = new Client(address);
    admission.onOpened(client);
    return client;
  }

  const show = (userId, client = open()) =>
    admission.seat(client, userId && { userId }).then(
      () => "admitted",
      ({ code }) => code,
    );
  const showEach = async (count, userAt) =>
    new Set(await Promise.all(times(count, (at) => show(userAt(at)))));

  return { open, show, showEach, hasRoom: () => admission.hasRoom(address, 0) };
}

const ALL_ADMITTED = new Set(["admitted"]);

test("3,000 users behind one address connect together, though its visitors have used up its limit", async () => {
  const { show, showEach } = openDoor();

  assert.deepEqual(await showEach(1000, () => undefined), ALL_ADMITTED);
  assert.notEqual(await show(), "admitted");
  assert.deepEqual(await showEach(3000, (at) => `user ${at}`), ALL_ADMITTED);
});

test("a user has 500 sockets", async () => {
  const { open, show, showEach } = openDoor();
  const first = open();
  await show("ana", first);

  assert.deepEqual(await showEach(499, () => "ana"), ALL_ADMITTED);
  assert.deepEqual(
    [await show("ana"), await show("bo")],
    ["too_many_at_once", "admitted"],
  );

  first.noteClosed();
  assert.equal(await show("ana"), "admitted");
});

test("an address has 5,000 sockets that have yet to say whose they are", async () => {
  const { open, show, hasRoom } = openDoor();
  const [first] = times(5000, open);
  assert.equal(hasRoom(), false);

  await show("ana", first);
  assert.equal(hasRoom(), true);
});

test("visitors leave room for users, and sockets for requests", async (t) => {
  const exchange = await startExchange({ env: { MAX_CONNECTIONS: "30" } });
  t.after(() => exchange.stop());
  const ana = await exchange.createUser();
  const connect = (count, owner) =>
    Promise.all(times(count, () => connectSocket(exchange, owner)));

  const [visitor] = await connect(12);
  await assert.rejects(
    connect(1),
    ({ data }) => data.code === "too_many_at_once",
  );
  for (let count = 0; count < 12; count += 1)
    await waitFor(() => connect(1, ana).catch(() => null));

  await assert.rejects(connect(1, ana), { type: "TransportError" });
  await ana.get("/me");

  visitor.socket.close();
  await waitFor(() => connect(1, ana).catch(() => null));
});

test("a connection beyond MAX_CONNECTIONS is closed at once", async (t) => {
  const { server } = await serve(t, {}, { MAX_CONNECTIONS: 1 });
  const connect = () => net.connect(server.address().port, "127.0.0.1");

  const first = connect();
  await once(server, "connection");
  await once(connect(), "close");

  assert.equal(first.readyState, "open");
  first.destroy();
});
