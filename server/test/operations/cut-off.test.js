import assert from "node:assert/strict";
import { test } from "node:test";
import {
  prepareTrading,
  startNats,
  startServer,
} from "../support/processes.js";
import { assertHas, place } from "../support/trading.js";

test("an engine that alone loses NATS gives the lease up, and comes back as a standby", async (t) => {
  const [{ exchange, ana }, nats, lostNats] = await Promise.all([
    prepareTrading(t),
    startNats(t),
    startNats(t),
  ]);
  const start = (role, { url }) =>
    startServer(t, { ...exchange.environment, NATS_URL: url }, role);

  const cutOff = await start("engine", lostNats);
  const [gateway] = await Promise.all([
    start("gateway", nats),
    start("engine", nats),
  ]);
  assert.equal((await cutOff.metrics()).tare_engine_active, 1);

  await lostNats.stop();
  await gateway.ready();
  exchange.url = gateway.url;
  assertHas(await place(ana, "buy", "1", "99"), { status: "new" });

  await lostNats.start();
  await cutOff.ready();
  assert.equal((await cutOff.metrics()).tare_engine_active, 0);
});
