import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas } from "../../server/test/support/assertions.js";
import { callsIn } from "./support/calls.js";
import { fieldOf, openScenes, watchUntil } from "./support/scene.js";

const { scene } = await openScenes();

const levelsOf = (side) => Array.from(side, (level) => level.join(" "));

test("every method that `has` claims can be called", async (t) => {
  const stage = await scene(t);
  const { bot } = stage;
  const { prepare, argumentsOf } = callsIn(stage);
  await prepare();

  const claimed = Object.keys(bot.has).filter((name) => bot.has[name]);
  const kinds = ["publicAPI", "privateAPI", "spot", "margin", "swap", "ws"];

  for (const name of claimed.filter((each) => !kinds.includes(each))) {
    const given = await argumentsOf(name);
    assert.ok(given, `${name} has no call in support/calls.js`);

    const answer = await bot[name](...given).catch((error) =>
      assert.fail(`${name}: ${error.stack}`),
    );
    assert.ok(answer, `${name} gave nothing`);
  }
});

test("a watched book keeps the levels beyond its limit", async (t) => {
  const { bot, spot, other } = await scene(t);
  await other("buy", "2", "98");
  const best = await bot.createOrder(spot, "limit", "buy", 1, 99);
  const watch = () => bot.watchOrderBook(spot, 1);

  const book = await watchUntil(watch, ({ bids }) => bids[0]?.[0] === 99);
  assert.deepEqual([book.symbol, levelsOf(book.bids)], [spot, ["99 1"]]);

  await bot.cancelOrder(best.id);
  assert.deepEqual(levelsOf((await watch()).bids), ["98 2"]);

  const waiting = assert.rejects(watch(), { name: "UnsubscribeError" });
  await bot.fetchTime();
  await bot.unWatchOrderBook(spot);
  await waiting;
});

test("a watched book that misses a delta repairs itself", async (t) => {
  const { bot, spot, other } = await scene(t);
  const lost = new Promise((resolve) => {
    const { handleMessage } = bot;
    let isLost = false;

    bot.handleMessage = (client, frame) =>
      frame.data?.type === "delta" && !isLost
        ? resolve((isLost = true))
        : handleMessage.call(bot, client, frame);
  });

  await bot.watchOrderBook(spot);
  await other("buy", "1", "99");
  await lost;
  await other("buy", "2", "98");

  const { bids } = await bot.watchOrderBook(spot);
  assert.deepEqual(levelsOf(bids), ["99 1", "98 2"]);
});

test("writes on the socket apply in the order of their calls", async (t) => {
  const { bot, spot } = await scene(t);
  const bid = (price) => bot.createOrderWs(spot, "limit", "buy", 1, price);

  const [, cancelled] = await Promise.all([
    bid(98),
    bot.cancelAllOrdersWs(spot),
    bid(99),
    assert.rejects(bid(200), { name: "InvalidOrder" }),
  ]);

  assert.deepEqual(fieldOf(cancelled, "price"), [98]);
  assert.deepEqual(fieldOf(await bot.fetchOpenOrders(), "price"), [99]);
});

test("news between two calls waits for the next, for each watcher", async (t) => {
  const { bot, spot, swap, other } = await scene(t);
  await bot.createOrderWs(swap, "limit", "buy", 1, 90);
  const { id } = await bot.createOrderWs(spot, "limit", "buy", 2, 99);

  const [one, two] = await Promise.all([bot.watchOrders(), bot.watchOrders()]);
  assert.deepEqual(fieldOf(one, "symbol"), [swap, spot]);
  assert.deepEqual(two, one);

  await other("sell", "0.5", "99");
  await other("sell", "1.5", "99");
  await bot.cancelAllOrdersWs(swap);

  const [order, ...more] = await bot.watchOrders(spot);
  assertHas(order, { id, status: "closed" });
  assert.deepEqual(more, []);
  assert.equal((await bot.watchOrders()).length, 2);
  assert.deepEqual(fieldOf(await bot.watchMyTrades(), "amount"), [0.5, 1.5]);
});

test("with `newUpdates` off, a watcher gets all that is kept", async (t) => {
  const options = { newUpdates: false, tradesLimit: 2 };
  const { bot, spot, other } = await scene(t, { options });
  await other("sell", "6", "100");

  const seen = [];
  for (const amount of [1, 2, 3]) {
    await bot.createMarketBuyOrderWs(spot, amount);
    seen.push(fieldOf(await bot.watchMyTrades(), "amount"));
  }
  assert.deepEqual(seen, [[1], [1, 2], [2, 3]]);
});
