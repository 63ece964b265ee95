// What needs no exchange: the terms that go out, paging, errors and retries.

import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { Tare } from "@tare/ccxt";
import { NetworkError } from "ccxt";
import { Random } from "../../server/test/engine/support/random.js";
import { assertHas } from "../../server/test/support/assertions.js";
import { EXCEPTIONS, errorOf } from "../errors.js";
import { readEnded, readHistory, spanOf } from "../methods/history.js";
import { orderTerms } from "../methods/order-terms.js";
import { Feed, MAX_UNREAD } from "../streams/feed.js";
import { writeOnce } from "../transport/outcomes.js";

const tare = new Tare({ url: "http://127.0.0.1" });
const instrument = (type, base, lotSize) => ({
  symbol: `${type.toUpperCase()}_${base}_USDT`,
  type,
  base,
  quote: "USDT",
  lotSize,
  tickSize: "0.01",
  maxLeverage: 5,
});
tare.setMarkets(
  tare.parseMarkets([
    instrument("spot", "SOL", "0.001"),
    instrument("perp", "SOL", "0.001"),
    instrument("spot", "BTC", "0.00000001"),
  ]),
);

const SELL = { symbol: "SOL/USDT:USDT", type: "market", side: "sell" };
const termsOf = (params, order) =>
  JSON.parse(
    JSON.stringify(orderTerms(tare, { ...SELL, amount: 1, params, ...order })),
  );

test("there is no default address, and one is read as people write it", () => {
  for (const url of [undefined, "", "localhost:4000", "ws://127.0.0.1"])
    assert.throws(() => new Tare({ url }), { name: "ArgumentsRequired" });

  assert.deepEqual(new Tare({ url: " HTTPS://Example.com/api/ " }).urls.api, {
    rest: "https://example.com/api",
    ws: "wss://example.com/api/ws",
  });
  assert.throws(() => new Tare({ url: "http://127.0.0.1", sandbox: true }), {
    name: "NotSupported",
  });
});

test("an amount goes out as the decimal that was meant", () => {
  const sent = (amount) => termsOf({}, { symbol: "BTC/USDT", amount }).quantity;

  for (const [amount, quantity] of [
    [1e-8, "0.00000001"],
    ["1E-8", "0.00000001"],
    [0.1 + 0.2, "0.3"],
    [0.3 - 0.1, "0.2"],
    [100.1 - 100, "0.1"],
    [0.123456789, "0.12345678"],
    [12345678.12345678, "12345678.12345678"],
    [" 999999999999.99999999 ", "999999999999.99999999"],
    ["1e3", "1000"],
    [".5", "0.5"],
  ])
    assert.equal(sent(amount), quantity);

  for (const amount of ["1,5", "", NaN, Infinity, -1, {}])
    assert.throws(() => sent(amount), { name: "BadRequest" });
  assert.throws(() => sent(1e-9), { name: "InvalidOrder" });
});

test("unified params become Tare's fields", () => {
  const plain = termsOf({});
  const stop = (triggerDirection, more) => ({
    type: "stop",
    triggerPrice: "95",
    triggerDirection,
    ...more,
  });

  assert.deepEqual(plain, {
    symbol: "PERP_SOL_USDT",
    mode: "perp",
    side: "sell",
    type: "market",
    quantity: "1",
  });

  for (const [params, fields] of [
    [{ clientOrderId: 7 }, { clientOrderId: "7" }],
    [{ timeInForce: "fok" }, { timeInForce: "fok" }],
    [{ reduceOnly: true, hedged: false }, { reduceOnly: true }],
    [{ leverage: "3", marginMode: "isolated" }, { leverage: 3 }],
    [{ worstPrice: 99.5 }, { worstPrice: "99.5" }],
    [{ stopPrice: 95, triggerDirection: "below" }, stop("falling")],
    [{ triggerPrice: 95, triggerDirection: "ascending" }, stop("rising")],
    [{ stopLossPrice: 95 }, stop("falling", { reduceOnly: true })],
    [{ takeProfitPrice: 95 }, stop("rising", { reduceOnly: true })],
    [{ trailingPercent: 0.5 }, { type: "trailing_stop", trailDelta: "0.5" }],
    [
      { stopLoss: { triggerPrice: 110 }, takeProfit: 90 },
      { stopLoss: "110", takeProfit: "90" },
    ],
  ])
    assert.deepEqual(termsOf(params), { ...plain, ...fields });

  const spotLimit = { symbol: "SOL/USDT", type: "LIMIT", price: 100.004 };
  assertHas(termsOf({ postOnly: true, marginMode: "isolated" }, spotLimit), {
    mode: "margin",
    type: "limit",
    price: "100",
    timeInForce: "post_only",
  });
});

test("a param that Tare cannot honour is refused, not dropped", () => {
  for (const [params, name] of [
    [{ marginMode: "cross" }, "NotSupported"],
    [{ hedged: true }, "NotSupported"],
    [{ stopLoss: { triggerPrice: 110, price: 111 } }, "NotSupported"],
    [{ stopLoss: {} }, "NotSupported"],
    [{ stopLossPrice: 90, takeProfitPrice: 110 }, "InvalidOrder"],
    [{ triggerPrice: 90, triggerDirection: "sideways" }, "InvalidOrder"],
    [{ timeInForce: "GTD" }, "InvalidOrder"],
    [{ postOnly: true }, "InvalidOrder"],
  ])
    assert.throws(() => termsOf(params), { name });
});

/** Pages as the exchange's are, of records that are given oldest first. */
function pagesOf(records) {
  const history = { time: "updatedAt", reads: 0 };

  history.read = ({ from = "0", to = "9", limit, cursor = 0 }) => {
    const found = records
      .filter(({ updatedAt }) => updatedAt >= from && updatedAt < to)
      .reverse();
    const end = cursor + limit;
    history.reads += 1;

    return { items: found.slice(cursor, end), next: found[end] ? end : null };
  };
  return history;
}

const recordAt = (id, createdMs, endedMs = createdMs) => ({
  id,
  createdAt: new Date(createdMs).toISOString(),
  updatedAt: new Date(endedMs).toISOString(),
});

test("since, until and limit choose across pages as they would in one list", async () => {
  const random = new Random(1);
  const maybe = (least, most) =>
    random.chance(0.3) ? undefined : random.integer(least, most);

  for (let round = 0; round < 40; round += 1) {
    const lastMs = round % 2 ? 3 : 5000;
    const times = Array.from({ length: 900 }, () => random.integer(0, lastMs));
    times.sort((one, other) => one - other);

    const [since, until] = [maybe(0, lastMs), maybe(0, lastMs)];
    const span = spanOf(since, maybe(1, 700), { until });
    const inSpan = [...times.keys()].filter(
      (id) => !(times[id] < since) && !(times[id] > until),
    );
    const expected =
      since === undefined
        ? inSpan.slice(-span.limit)
        : inSpan.slice(0, span.limit);

    const fills = times.map((time, id) => recordAt(id, time));
    const orders = times
      .map((time, id) => recordAt(id, time, time + random.integer(0, lastMs)))
      .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));

    for (const found of [
      await readHistory(pagesOf(fills), span),
      await readEnded(pagesOf(orders), span),
    ])
      assert.deepEqual(
        found.map(({ id }) => id),
        expected,
      );
  }
});

test("the start of a long history is found without reading the rest", async () => {
  const history = pagesOf(
    Array.from({ length: 20_000 }, (_, id) => recordAt(id, id)),
  );

  const [first] = await readHistory(history, spanOf(0, 1));
  assert.deepEqual([first.id, history.reads], [0, 7]);
});

test("every refusal that a bot can meet has one of ccxt's classes", () => {
  const codesIn = (...areas) =>
    areas.flatMap((area) => {
      const path = `../../rules/texts/en/refusals/${area}.json`;
      const texts = JSON.parse(readFileSync(new URL(path, import.meta.url)));

      return Object.keys(texts).map((name) => name.split(".")[0]);
    });

  const forOperators = `checkpoint_moved instrument_exists invalid_instrument invalid_setting not_closing
    operator_exists`;
  const forSessions = "buy_missed no_fair_price too_many_recurring_buys";
  const whyOrdersEnd = `cancel_after fee_not_covered liquidation other_filled position_closed self_trade
    stop_loss_fired taken_over terms_changed`;
  const unmet = `${forOperators} ${forSessions} ${whyOrdersEnd}`.split(/\s+/);

  const unmapped = [
    ...codesIn("conversions", "keys", "markets", "orders"),
    ...codesIn("platform", "requests"),
    ...["account_locked", "invalid_credentials", "unknown_network"],
  ].filter((code) => !EXCEPTIONS[code] && !unmet.includes(code));

  assert.deepEqual(unmapped, []);
  assert.equal(errorOf(tare, { code: "of_tomorrow" }).name, "ExchangeError");
});

test("after a doubt, a refusal is believed only if the write was not applied", async () => {
  const LOST = new NetworkError("lost");
  const refusal = (code) => errorOf(tare, { code });

  function outcomeOf(tries, applied) {
    const exchange = {
      options: tare.options,
      sleep() {},
      requestOnce: async () => ({ applied }),
    };
    const send = () => (tries.length ? Promise.reject(tries.shift()) : "done");

    return writeOnce(exchange, send).catch(({ name }) => name);
  }

  for (const [tries, applied, outcome] of [
    [[refusal("rate_limited")], true, "RateLimitExceeded"],
    [[refusal("unavailable"), LOST], false, "done"],
    [[LOST, refusal("rate_limited")], true, "done"],
    [[LOST, refusal("would_trade")], false, "OrderImmediatelyFillable"],
    [[refusal("internal_error")], true, "done"],
    [[refusal("internal_error")], false, "OperationFailed"],
  ])
    assert.equal(await outcomeOf(tries, applied), outcome);
});

test("a slow reader loses nothing to the cache's limit, and is told when it has fallen too far behind", () => {
  const feed = new Feed(Number, 2);
  const add = (count) => [...Array(count).keys()].forEach((n) => feed.add(n));

  feed.take("slow");
  add(4);
  assert.deepEqual(feed.take("slow"), [0, 1, 2, 3]);
  assert.deepEqual(feed.take("new"), [2, 3]);

  add(MAX_UNREAD + 1);
  assert.throws(() => feed.take("slow"), { name: "OperationFailed" });
  assert.deepEqual(feed.take("slow"), []);
});

test("one instance's leverage is not another's", async () => {
  const bold = new Tare({ url: "http://127.0.0.1" });
  bold.setMarkets(tare.markets);
  bold.loadMarkets = async () => bold.markets;
  await bold.setLeverage(5, "SOL/USDT:USDT");

  const order = {
    symbol: "SOL/USDT:USDT",
    type: "market",
    side: "buy",
    amount: 1,
  };
  assert.equal(orderTerms(bold, order).leverage, 5);
  assert.equal(orderTerms(tare, order).leverage, undefined);
});
