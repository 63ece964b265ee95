// Lost replies, dropped links, old tokens and a restart.

import assert from "node:assert/strict";
import { test } from "node:test";
import { NetworkError } from "ccxt";
import { freePort } from "../../dev/support/free-port.js";
import { assertHas } from "../../server/test/support/assertions.js";
import { waitFor } from "../../server/test/support/index.js";
import { fieldOf, openScenes } from "./support/scene.js";

const HOUR_MS = 3_600_000;

const { exchange, scene } = await openScenes({
  env: { PORT: String(await freePort()), ADMIN_PORT: "0" },
});
const { clock } = exchange;

const openOrders = async (key) => (await key.get("/orders")).items;

test("an order whose reply is lost is placed once", async (t) => {
  const { bot, spot, key, link } = await scene(t);
  link.loseReply(/^POST \/orders /).then(link.mend);

  const { id } = await bot.createLimitBuyOrder(spot, 1, 99);
  assert.deepEqual(fieldOf(await openOrders(key), "id"), [id]);
});

test("an order on a socket that drops is placed once", async (t) => {
  const { bot, spot, key, link } = await scene(t);
  await bot.cancelAllOrdersWs();
  const dropped = link.loseReply(/^\x81/).then(link.mend);

  const { id } = await bot.createLimitBuyOrderWs(spot, 1, 99);
  await dropped;
  assert.deepEqual(fieldOf(await openOrders(key), "id"), [id]);
});

test("a socket that falls silent is replaced, and its order placed once", async (t) => {
  const { bot, spot, key, link } = await scene(t);
  await bot.watchBalance();
  const { timeout } = bot;
  bot.timeout = 50;
  link.silence();

  const placed = bot.createLimitBuyOrderWs(spot, 1, 99);
  await assert.rejects(bot.watchBalance(), { name: "RequestTimeout" });
  bot.timeout = timeout;
  link.mend();

  const { id } = await placed;
  assert.deepEqual(fieldOf(await openOrders(key), "id"), [id]);
});

test("a write that stays unknown names the key under which to repeat it", async (t) => {
  const options = { retryWritesForMs: 0 };
  const { bot, spot, key, link } = await scene(t, { options });
  const buy = (params) => bot.createLimitBuyOrder(spot, 1, 99, params);
  link.loseReply(/^POST \/orders /);

  const error = await buy().catch((thrown) => thrown);
  assert.ok(error instanceof NetworkError);

  link.mend();
  const { id } = await buy({ idempotencyKey: error.idempotencyKey });
  assert.deepEqual(fieldOf(await openOrders(key), "id"), [id]);
});

test("a refused order stays refused when its first copy arrives late", async (t) => {
  const { bot, spot, key, link, other } = await scene(t);
  const lost = link.loseRequest(/^POST \/orders /).finally(link.mend);

  await assert.rejects(bot.createMarketBuyOrder(spot, 1), {
    name: "OrderNotFillable",
  });
  await other("sell", "1", "100");

  assert.match(await (await lost).deliver(), /key_closed/);
  assert.deepEqual((await key.get("/fills")).items, []);
});

test("a first call that fails spoils no later one", async (t) => {
  const { bot, spot, link } = await scene(t);
  link.cut();
  await assert.rejects(bot.fetchTicker(spot), NetworkError);

  link.mend();
  assertHas(await bot.fetchTicker(spot), { last: 100 });
});

test("tokens renew when the exchange's clock jumps, also on a live socket", async (t) => {
  const { bot, spot } = await scene(t);
  await bot.watchBalance();
  const clients = Object.values(bot.clients);

  clock.advance(HOUR_MS);
  await bot.createLimitBuyOrderWs(spot, 1, 90);
  clock.advance(HOUR_MS);

  assert.equal((await bot.fetchOpenOrders()).length, 1);
  assertHas((await bot.watchBalance()).used, { USDT: 90.045 });
  assert.equal(Object.values(bot.clients)[0], clients[0]);
});

test("an idle socket shows a new token before its last one expires", async (t) => {
  const { bot } = await scene(t);
  await bot.watchBalance();
  const [client] = Object.values(bot.clients);
  const { shownToken } = client;

  const laterMs = 11 * 60_000;
  const realNow = performance.now.bind(performance);
  t.mock.method(performance, "now", () => realNow() + laterMs);
  clock.advance(laterMs);
  client.onPingInterval();

  await waitFor(() => client.shownToken !== shownToken);
  await client.signedIn;

  clock.advance(laterMs);
  assert.equal(
    exchange.context.tokens.verify(client.shownToken).keyId,
    bot.apiKey,
  );
});

test("after a dropped link, watchers get what they missed, once", async (t) => {
  const { bot, spot, swap, coin, key, link, other } = await scene(t);
  await other("sell", "1", "100", "perp");
  await other("buy", "1", "99", "perp");
  await bot.createMarketBuyOrder(swap, 1);
  const bid = await bot.createLimitBuyOrder(spot, 2, 99);

  await Promise.all([bot.watchOrders(spot), bot.watchMyTrades()]);
  await bot.watchOrderBook(spot);
  const [position] = await bot.watchPositions();

  const told = assert.rejects(bot.watchOrders(spot), NetworkError);
  link.cut();
  await told;

  clock.advance(10_000);
  await other("sell", "3", "99");
  await key.post(`/positions/${position.id}/close`, {});
  await key.get(`/book/SPOT_${coin}_USDT`);
  link.mend();

  assertHas((await bot.watchOrders(spot))[0], { id: bid.id, status: "closed" });
  assert.deepEqual(fieldOf(await bot.watchMyTrades(), "symbol"), [spot, swap]);
  assertHas((await bot.watchPositions())[0], { id: position.id, contracts: 0 });
  assertHas((await bot.watchBalance()).total, { [coin]: 102 });

  const { bids, asks } = await bot.watchOrderBook(spot);
  assert.deepEqual([[...bids], [...asks]], [[], [[99, 1]]]);
});

test("after a dropped link, trades and candles go on without a gap", async (t) => {
  const { bot, spot, key, ids, link, other } = await scene(t);
  const buy = (quantity) =>
    key.post("/orders", {
      symbol: ids.spot,
      mode: "spot",
      side: "buy",
      type: "market",
      quantity,
    });
  await other("sell", "10", "100");

  const firstTrades = bot.watchTrades(spot);
  await bot.watchTicker(spot);
  await buy("1");
  await Promise.all([firstTrades, bot.watchOHLCV(spot)]);

  const told = assert.rejects(bot.watchTrades(spot), NetworkError);
  link.cut();
  await told;

  await buy("2");
  clock.advance(120_000);
  await buy("4");
  link.mend();

  assert.deepEqual(fieldOf(await bot.watchTrades(spot), "amount"), [2, 4]);
  assert.deepEqual(fieldOf(await bot.watchOHLCV(spot), 5), [3, 0, 4]);

  await buy("3");
  assert.deepEqual(fieldOf(await bot.watchTrades(spot), "amount"), [3]);
});

test("an order that meets no engine gets 503, and is placed once after the restart", async (t) => {
  const { bot, spot, key } = await scene(t);
  await bot.fetchBalance();
  const { mock } = t.mock.method(bot, "handleErrors");
  await exchange.context.engine.stop();

  const placed = bot.createLimitBuyOrder(spot, 1, 99);
  await waitFor(() => mock.calls.some((call) => call.arguments[0] === 503));
  await exchange.restart();

  const { id } = await placed;
  assert.deepEqual(fieldOf(await openOrders(key), "id"), [id]);
});
