import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { ONE } from "@tare/rules";
import { audit } from "../../audit/index.js";
import { waitFor } from "../support/index.js";
import { startServer } from "../support/processes.js";
import { connectSocket } from "../support/sockets.js";
import { fund, orderOf, place, startTrading } from "../support/trading.js";

const LONGS = 400;
const AT_20X = { mode: "perp", leverage: 20 };

async function openLong(exchange) {
  const { engine } = exchange.context;
  const userId = randomUUID();
  const { id: subaccountId } = await engine.submit({
    type: "openAccount",
    userId,
  });

  await fund(exchange, { subaccountId }, { USDT: "10" });
  const order = orderOf({ subaccountId }, "buy", ONE, 100n * ONE, AT_20X);
  await engine.submit({ type: "placeOrder", userId, order });
}

test("a cascade of liquidations that is killed half-way goes on where it was", async (t) => {
  const { exchange, ben } = await startTrading(t, {
    now: new Date().toISOString(),
  });
  const { db, context, clock, operator } = exchange;
  await operator.put("/admin/settings/indexMinSources", { value: "1" });
  await place(ben, "sell", String(LONGS), "100", AT_20X);
  await Promise.all(Array.from({ length: LONGS }, () => openLong(exchange)));
  const provider = await exchange.createApiKey(ben, { grant: ["index"] });

  await context.jobs.stop();
  await context.engine.stop();
  clock.now = Date.now;
  const server = await startServer(t, exchange.environment);
  exchange.url = server.url;

  // The slice with the last position cannot be written while its row is locked.
  const receipts = async () =>
    (await db.row("SELECT count(*) FROM liquidations")).count;
  await db.transaction(async (tx) => {
    await tx.query("SELECT FROM positions ORDER BY id DESC LIMIT 1 FOR UPDATE");
    await (
      await connectSocket(exchange, provider)
    ).ask("index", { prices: { SOL: "80" } });
    await server.stop("SIGKILL");

    const count = await receipts();
    assert.ok(count > 0 && count < LONGS, `${count} were liquidated`);
    assert.deepEqual((await audit(db)).problems, []);

    await tx.query(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))",
    );
  });
  await server.start();

  await waitFor(
    async () => (await receipts()) === LONGS,
    "the other liquidations",
  );
  assert.deepEqual(
    await db.rows("SELECT DISTINCT mark_price FROM liquidations"),
    [{ markPrice: 80n * ONE }],
  );
  assert.deepEqual((await audit(db)).problems, []);
});
