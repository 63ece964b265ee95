import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, ONE } from "@tare/rules";
import { run } from "../../../server/test/operations/manual.js";
import { openLedger } from "../../database/ledger.js";
import { connectToTare, identify } from "../../tare/account.js";
import { CLI_PATH, eventually, saveSettings } from "../support/scene.js";
import { begin, exchange, HEDGED } from "./scene.js";

const operate = (settings, ...command) =>
  run(process.execPath, [
    CLI_PATH,
    ...command,
    "--config",
    saveSettings(settings),
  ]);

/** What a provider leaves that was killed two minutes ago, having stored a hedge of the coin that it held. */
async function leaveOpenHedge({ settings, symbol, pair }) {
  const ledger = await openLedger(
    settings,
    await identify(connectToTare(settings)),
  );

  await ledger.setInventory(symbol, ONE);
  await ledger.beginHedge({
    ...{ id: symbol, symbol, venue: "Binance", venueSymbol: pair },
    ...{ side: "sell", quantity: ONE, contractSize: ONE, price: "99" },
    createdAtMs: Date.now() - 2 * MINUTE_MS,
  });
  await ledger.close();
}

test("a hedge that the venue never got is made anew, but not while it could still arrive", async (t) => {
  const begun = await begin(t, { hasKeys: true });
  const { binance, settings, start, shows, trade, hedges, readInventory } =
    begun;
  await leaveOpenHedge(begun);

  const { says } = await start(settings);
  await eventually(readInventory, "0");
  await shows(...HEDGED);

  binance.loses = "request";
  await trade("sell", "2");
  await says(/is unknown/);
  binance.loses = null;

  await says(/Its hedge keeps failing.*it may still arrive/);
  assert.deepEqual(hedges(), ["SELL 1"]);
});

test("a trade that could be a lost hedge is left to the operator to settle", async (t) => {
  const begun = await begin(t, { hasKeys: true });
  const { coin, symbol, binance, settings, start, shows } = begun;
  await leaveOpenHedge(begun);
  binance.orders.push({
    ...{ symbol: `${coin}USDT`, orderId: 1, clientOrderId: "renamed" },
    ...{ side: "SELL", status: "FILLED", transactTime: Date.now() },
    fills: [{ tradeId: 1, price: "100", qty: "1" }],
  });

  const keyless = { ...settings, venues: { Binance: binance.settings } };
  await assert.rejects(start(keyless), /is still open/);

  const { says, stop } = await start(settings);
  await says(/keeps failing.*has a trade that could be it/);
  await stop();

  const { stdout } = await operate(settings, "settle", symbol, "1");
  assert.equal(stdout, `The inventory of ${symbol} is 0.\n`);

  await start(settings);
  await shows(...HEDGED);
  assert.equal(binance.orders.length, 1);
});

test("a restored backup hedges nothing again, and waits for the operator to set the inventory", async (t) => {
  const { symbol, settings, start, shows, trade, hedges } = await begin(t, {
    hasKeys: true,
  });
  const first = await start(settings);
  await shows(...HEDGED);
  await trade("sell", "2");
  await first.says(/Hedged/);
  await first.stop();

  await exchange.db.query(
    `WITH forgotten AS (DELETE FROM provider.hedges WHERE symbol = $1 RETURNING account)
     UPDATE provider.accounts SET last_fill_id = 0 WHERE account IN (TABLE forgotten)`,
    [symbol],
  );
  const restored = await start(settings);
  await restored.says(
    /keeps failing. Binance has trades that are not on record/,
  );
  await restored.stop();
  assert.deepEqual(hedges(), ["SELL 2"]);

  await operate(settings, "set-inventory", symbol, "-1");
  await start(settings);
  await eventually(hedges, ["SELL 2", "BUY 1"]);
});
