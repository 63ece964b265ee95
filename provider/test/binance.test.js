// ccxt's own `binance` class, unmodified, with every address of its on loopback.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE_MS, ONE } from "@tare/rules";
import { startBadLink } from "../../dev/support/bad-link.js";
import { run } from "../../server/test/operations/manual.js";
import { readMetrics } from "../../server/test/support/processes.js";
import { fund } from "../../server/test/support/trading.js";
import { waitFor } from "../../server/test/support/wait.js";
import { openLedger } from "../database/ledger.js";
import { connectToTare, identify } from "../tare/account.js";
import { startBinance } from "./support/binance.js";
import {
  CLI_PATH,
  eventually,
  openHome,
  saveSettings,
} from "./support/scene.js";

const { exchange, scene } = await openHome();
after(exchange.stop);

const UNHEDGED = ["2 at 99.87", "2 at 100.24"];
const HEDGED = ["2 at 99.77", "2 at 100.34"];

async function begin(t, { hasKeys, staleMs, market, ...options } = {}) {
  const home = await scene(t, options);
  const pair = `${home.coin}/USDT`;
  const binance = await startBinance([pair, `${home.coin}/USDC`, "USDC/USDT"]);
  t.after(binance.stop);

  const move = (bid, ask, symbol = pair) =>
    binance.setBook(symbol, [[bid, "50"]], [[ask, "50"]]);
  move("100", "100.1");

  const keys = hasKeys && binance.keys;
  const venues = { Binance: { ...binance.settings, keys, staleMs } };
  const hedges = () =>
    binance.orders.map(({ side, executedQty }) => `${side} ${executedQty}`);

  return {
    ...home,
    pair,
    binance,
    move,
    hedges,
    settings: home.settingsFor(venues, market),
  };
}

const operate = (settings, ...command) =>
  run(process.execPath, [
    CLI_PATH,
    ...command,
    "--config",
    saveSettings(settings),
  ]);

async function linkToTare(t, { tare }) {
  const link = await startBadLink(tare.url);
  t.after(link.stop);

  return { link, tare: { ...tare, url: link.url } };
}

test("quotes follow the venue, and are pulled with a reason while its book is crossed", async (t) => {
  const { symbol, settings, start, shows, move } = await begin(t);
  const { metricsUrl, says, stop } = await start(settings);
  await shows(...UNHEDGED);

  move("101", "101.1");
  await shows("2 at 100.86", "2 at 101.24");

  move("101.2", "101.1");
  await shows("", "");
  await says(/Binance: Its book is crossed.","msg":"SPOT_\w+ is not quoted/);
  const metrics = await readMetrics(metricsUrl);
  assert.equal(metrics[`tare_provider_quoting{market="${symbol}"}`], 0);
  assert.equal((await fetch(`${metricsUrl}/ready`)).status, 503);

  move("100", "100.1");
  await shows(...UNHEDGED);
  await waitFor(async () => (await fetch(`${metricsUrl}/ready`)).ok);
  await stop();
  await shows("", "");
});

test("a quiet book stays quoted, and a dead stream is dropped and connected anew", async (t) => {
  const { binance, settings, start, shows, move } = await begin(t, {
    staleMs: 500,
  });
  const { says } = await start(settings);

  await waitFor(() => binance.snapshots > 4);
  await shows(...UNHEDGED);

  binance.forgetSubscriptions();
  move("101", "101.1");
  await says(/A stream has died/);
  await shows("2 at 100.86", "2 at 101.24");

  binance.forgetSubscriptions();
  move("102", "102.1");
  await says(/Binance: Its book is stale/);
  await shows("", "");
});

test("quotes lapse when Tare hears no more of their provider", async (t) => {
  const { settings, start, shows } = await begin(t);
  const { link, tare } = await linkToTare(t, settings);
  await start({ ...settings, tare, ttlMs: 1000 });
  await shows(...UNHEDGED);

  link.silence();
  await shows("", "");
});

test("a book in another currency follows the rate, and a venue that is down stops nothing", async (t) => {
  const { coin, binance, settingsFor, start, shows, move } = await begin(t);
  const link = await startBadLink(exchange.url);
  t.after(link.stop);
  link.cut();
  move("200", "200.2", `${coin}/USDC`);
  move("0.5", "0.5001", "USDC/USDT");

  const { says } = await start(
    settingsFor(
      {
        Binance: binance.settings,
        Down: { exchange: "tare", ccxt: { url: link.url } },
      },
      { venues: { Binance: `${coin}/USDC`, Down: `${coin}/USDT` } },
    ),
  );
  await shows("2 at 99.87", "2 at 100.26");
  await says(/Down is dropped/);

  move("0.6", "0.5", "USDC/USDT");
  await says(/It has no rate from USDC\/USDT/);
  await shows("", "");
});

test("the inventory limit holds against a rush of orders, and across a restart", async (t) => {
  const market = { maxInventory: "4" };
  const { settings, start, shows, trade, readBook, readInventory } =
    await begin(t, { market });
  const first = await start(settings);
  await shows(...UNHEDGED);

  await waitFor(async () => {
    await Promise.allSettled([1, 2, 3].map(() => trade("sell", "2")));
    return (await readInventory()) > 3.8;
  });
  await first.stop();
  await shows("", "");

  await start(settings);
  await waitFor(async () => (await readBook())[1]);
  assert.deepEqual(await readBook(), ["", "2 at 100.14"]);
  assert.ok((await readInventory()) <= 4);
});

test("a provider with no coins still bids what its USDT covers, and offers coins once it has them", async (t) => {
  const { coin, user, settings, start, shows } = await begin(t, {
    funds: { USDT: "150" },
  });
  await start(settings);
  await shows("1.501 at 99.87", "");

  await fund(exchange, user, { [coin]: "0.7" });
  await shows("1.501 at 99.87", "0.7 at 100.24");
});

test("a dry run logs what it would send, and sends nothing", async (t) => {
  const { settings, start, readBook } = await begin(t, { hasKeys: true });
  const { says } = await start(settings, { isDryRun: true });

  await says(/"bids":\[\["99.77","2"\]\].*Dry run: quote/);
  await says(/"100.05".*\["Binance"\].*Dry run: index/);
  assert.deepEqual(await readBook(), ["", ""]);
});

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

test("a second copy is refused, and the first fails when it loses its lock", async (t) => {
  const { settings, start } = await begin(t);
  const { failure } = await start(settings);

  await assert.rejects(start(settings), /Another tare-provider is running/);
  await exchange.db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE application_name = 'tare-provider' AND datname = current_database()`,
  );
  await assert.rejects(failure, /The database failed/);
});

test("settings that Tare or a venue cannot honour stop the start", async (t) => {
  const { binance, user, settings, settingsFor, start } = await begin(t);
  const { id: keyId, secret } = await exchange.createApiKey(user);
  const halfKeyed = { ...binance.settings, keys: { apiKey: "only-this" } };

  for (const [changes, reason] of [
    [{ tare: { ...settings.tare, keyId, secret } }, /needs the scope quote/],
    [{ tare: { ...settings.tare, secret } }, /invalid_credentials/],
    [
      { markets: { SPOT_NONE_USDT: {} } },
      /SPOT_NONE_USDT: Tare does not list it/,
    ],
    [{ venues: { Binance: halfKeyed } }, /venues.Binance: .*"secret"/],
    [
      settingsFor(settings.venues, { venues: { Binance: "SOL/EUR" } }),
      /venues.Binance: SOL\/EUR is not listed/,
    ],
  ])
    await assert.rejects(start({ ...settings, ...changes }), reason);
});
