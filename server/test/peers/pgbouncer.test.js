import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestDatabase, runTare } from "../support/index.js";
import { prepareTrading, startServer } from "../support/processes.js";
import { assertHas, place } from "../support/trading.js";
import { startPgBouncer } from "./pgbouncer.js";

async function poolIn(t, mode) {
  const database = await createTestDatabase();
  const url = await startPgBouncer(t, database.url, {
    mode,
    passwords: { tare: "secret" },
  });
  t.after(() => database.drop());

  return {
    DATABASE_URL: url.replace("//", "//tare:secret@"),
    LOG_LEVEL: "silent",
  };
}

test("behind PgBouncer in session mode, the exchange migrates, trades and fails over", async (t) => {
  const { exchange, ana, ben } = await prepareTrading(
    t,
    await poolIn(t, "session"),
  );
  const active = await startServer(t, exchange.environment);
  await active.ready();
  const standby = await startServer(t, exchange.environment);

  exchange.url = active.url;
  await place(ana, "sell", "1", "100");
  assert.equal(await standby.isReady(), false);

  await active.stop("SIGKILL");
  await standby.ready();
  exchange.url = standby.url;
  assertHas(await place(ben, "buy", "1", "100"), { status: "filled" });
  assertHas(await runTare(["audit"], exchange.environment), { exitCode: 0 });
});

test("transaction mode is refused by name", async (t) => {
  const { exitCode, stderr } = await runTare(
    ["migrate"],
    await poolIn(t, "transaction"),
  );

  assert.equal(exitCode, 1);
  assert.match(stderr, /DATABASE_URL leads to a pooler in transaction mode/);
});
