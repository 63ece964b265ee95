import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@tare/rules";
import { eventually } from "../support/scene.js";
import { begin, HEDGED, linkToTare } from "./scene.js";

test("fills below the venue's minimum, odd lots and a fee in the coin carry over", async (t) => {
  const { settings, start, shows, trade, hedges, readInventory } = await begin(
    t,
    { hasKeys: true },
  );
  await start(settings);
  await shows(...HEDGED);

  await trade("buy", "0.3");
  await eventually(readInventory, "-0.3");
  await trade("buy", "0.705");

  await eventually(readInventory, "-0.006");
  assert.deepEqual(hedges(), ["BUY 1"]);
  await shows(...HEDGED);
});

test("a hedge that fills in part goes on, and one whose reply is lost is looked up", async (t) => {
  const {
    pair,
    binance,
    settings,
    start,
    shows,
    trade,
    hedges,
    readInventory,
  } = await begin(t, { hasKeys: true, staleMs: MINUTE_MS });
  const { says } = await start(settings);
  await shows(...HEDGED);

  binance.loses = "reply";
  binance.forgetSubscriptions();
  binance.setBook(pair, [["100", "1.2"]], [["100.1", "50"]]);
  await trade("sell", "2");

  await eventually(readInventory, "0");
  assert.deepEqual(hedges(), ["SELL 1.2", "SELL 0.8"]);
  await says(/The outcome of \w+ is unknown/);
});

test("a hedge that the venue leaves open is cancelled, and what it filled meanwhile is not hedged again", async (t) => {
  const {
    pair,
    binance,
    settings,
    start,
    shows,
    trade,
    hedges,
    readInventory,
  } = await begin(t, { hasKeys: true, staleMs: MINUTE_MS });
  await start(settings);
  await shows(...HEDGED);

  binance.leavesOpen = true;
  binance.beforeCancel = (order) => (order.executedQty = "1.4");
  binance.forgetSubscriptions();
  binance.setBook(pair, [["100", "1.2"]], [["100.1", "50"]]);
  await trade("sell", "2");

  await eventually(readInventory, "0");
  assert.deepEqual(hedges(), ["SELL 1.4", "SELL 0.6"]);
  assert.equal(binance.orders[0].status, "CANCELED");
});

test("a venue without streams is polled, and an order that it only acknowledges is looked up with its fee", async (t) => {
  const { binance, settings, start, shows, move, trade, hedges } = await begin(
    t,
    { hasKeys: true },
  );
  const { ccxt } = binance.settings;
  ccxt.has = { watchOrderBook: false };
  ccxt.options.newOrderRespType = { limit: "ACK" };

  move("90", "90.1");
  const { says } = await start(settings);
  move("100", "100.1");
  await shows(...HEDGED);

  await trade("buy", "2");
  await says(/"filled":"1.998","msg":"Hedged"/);
  assert.deepEqual(hedges(), ["BUY 2"]);
});

test("a hedge that keeps failing pulls the quotes until it works, and no key is logged", async (t) => {
  const { binance, key, settings, start, shows, trade, hedges } = await begin(
    t,
    { hasKeys: true },
  );
  const { says, output } = await start(settings);
  await shows(...HEDGED);

  binance.refusal = `Account has insufficient balance for requested action. ${binance.keys.apiKey}`;
  await trade("sell", "1");
  await shows("", "");
  await says(/Its hedge keeps failing. Binance: .*insufficient balance/);

  binance.refusal = null;
  await shows(...HEDGED);
  assert.deepEqual(hedges(), ["SELL 1"]);
  for (const secret of [key.secret, ...Object.values(binance.keys)])
    assert.ok(!output().includes(secret));
});

test("a fill that a broken link to Tare hid is hedged when it mends", async (t) => {
  const { settings, start, shows, trade, hedges } = await begin(t, {
    hasKeys: true,
  });
  const { link, tare } = await linkToTare(t, settings);
  await start({ ...settings, tare });
  await shows(...HEDGED);

  link.silence();
  await trade("sell", "1.5");
  link.mend();

  await eventually(hedges, ["SELL 1.5"]);
  await shows(...HEDGED);
});
