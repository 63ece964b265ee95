import assert from "node:assert/strict";
import { test } from "node:test";
import { audit } from "../../audit/index.js";
import { waitFor } from "../support/index.js";
import { prepareTrading, startServer } from "../support/processes.js";
import { assertHas, orderOf } from "../support/trading.js";

/** Gives the last of them. */
async function placeMany(user, count, ...terms) {
  const place = Array(20).fill(orderOf(user, ...terms));
  let outcomes;

  for (let placed = 0; placed < count; placed += place.length)
    outcomes = await user.post("/orders/batch", { place });

  return outcomes.place.at(-1).order;
}

test("a server that is killed amid a sweep and its stops goes on where it was", async (t) => {
  const { exchange, ana, ben } = await prepareTrading(t);
  const { db } = exchange;
  const server = await startServer(t, exchange.environment);
  exchange.url = server.url;

  const lastAsk = await placeMany(ben, 500, "sell", "0.1", "101");
  await placeMany(ana, 300, "buy", "0.2", "50", {
    type: "stop",
    triggerPrice: "101",
  });
  const sweep = () =>
    ana.post("/orders", orderOf(ana, "buy", "50"), { idempotencyKey: "sweep" });
  const stages = () =>
    db.rows(
      "SELECT stage, count(*) FROM orders WHERE is_open AND side = 'buy' GROUP BY stage ORDER BY stage",
    );

  // The lock holds up the slice that reaches the last ask.
  await db.transaction(async (tx) => {
    await tx.query("SELECT FROM orders WHERE id = $1 FOR UPDATE", [lastAsk.id]);
    const lost = assert.rejects(sweep());
    await waitFor(() =>
      db.row(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
      ),
    );

    await server.stop();
    await lost;
    assert.deepEqual(await stages(), [
      { stage: "fired", count: 300 },
      { stage: "trading", count: 1 },
    ]);
  });
  await server.start();
  await server.ready();

  await waitFor(async () => (await stages())[0].stage === null);
  assertHas(await sweep(), {
    status: "filled",
    averagePrice: "101",
    fee: "2.525",
  });
  assert.deepEqual((await ana.get("/book/SPOT_SOL_USDT")).bids, [["50", "60"]]);
  assert.deepEqual((await audit(db)).problems, []);
});
