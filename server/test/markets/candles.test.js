import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS, ONE } from "@tare/rules";
import { candlesOfFills } from "../../market-data/candles.js";
import { storeRecords } from "../../records/index.js";
import { Random } from "../engine/support/random.js";
import { SPOT, assertHas, startTrading } from "../support/trading.js";

const A_MONDAY_MS = Date.parse("2026-01-05T00:00:00Z");

const LENGTHS_MS = {
  "1m": MINUTE_MS,
  "5m": 5 * MINUTE_MS,
  "15m": 15 * MINUTE_MS,
  "1h": HOUR_MS,
  "4h": 4 * HOUR_MS,
  "1d": DAY_MS,
  "1w": 7 * DAY_MS,
};

const iso = (timeMs) => new Date(timeMs).toISOString();

/** Three weeks of whole prices and quantities, in bursts with long silences between. */
function drawTrades(nowMs) {
  const random = new Random(18);
  const trades = [];

  for (let ts = nowMs - 21 * DAY_MS; ts < nowMs;) {
    trades.push({
      ts,
      price: random.integer(90, 110),
      qty: random.integer(1, 9),
    });
    ts += random.integer(1, random.integer(0, 9) ? MINUTE_MS : 9 * HOUR_MS);
  }
  return trades;
}

/** Every candle from the first trade until now, straight from the trades. */
function expectedCandles(trades, lengthMs, nowMs) {
  const waiting = [...trades];
  const startMs = trades[0].ts - ((trades[0].ts - A_MONDAY_MS) % lengthMs);
  const candles = [];

  for (let time = startMs; time <= nowMs; time += lengthMs) {
    const own = [];
    while (waiting[0]?.ts < time + lengthMs) own.push(waiting.shift());
    const prices =
      own.length > 0 ? own.map(({ price }) => price) : [candles.at(-1).close];

    candles.push({
      time: iso(time),
      open: String(prices[0]),
      high: String(Math.max(...prices)),
      low: String(Math.min(...prices)),
      close: String(prices.at(-1)),
      volume: String(own.reduce((sum, { qty }) => sum + qty, 0)),
    });
  }
  return candles;
}

test("candles by interval", async (t) => {
  const { exchange } = await startTrading(t);
  const pathOf = (query) => `/candles/${SPOT}?${new URLSearchParams(query)}`;
  const read = async (query) => (await exchange.api.get(pathOf(query))).items;

  const nowMs = exchange.clock.now();
  const trades = drawTrades(nowMs);
  const hours = expectedCandles(trades, HOUR_MS, nowMs);

  await t.test("a market without trades has none", async () => {
    assert.deepEqual(await read({ interval: "1w" }), []);
    assert.deepEqual(await read({ interval: "1m", from: iso(0) }), []);
  });

  const fills = trades.map(({ ts, price, qty }) => ({
    symbol: SPOT,
    liquidity: "taker",
    ts,
    price: BigInt(price) * ONE,
    qty: BigInt(qty) * ONE,
  }));
  await storeRecords(exchange.db, "candles", candlesOfFills(fills));

  for (const [interval, lengthMs] of Object.entries(LENGTHS_MS)) {
    await t.test(`those of ${interval} agree with the trades`, async () => {
      assert.deepEqual(
        await read({ interval, limit: 1000 }),
        expectedCandles(trades, lengthMs, nowMs).slice(-1000),
      );
    });
  }

  await t.test(
    "from is inclusive, to is not, and the limit counts from the first that is given",
    async () => {
      const [from, to] = [hours[30].time, hours[90].time];
      const justAfter = (time) => iso(Date.parse(time) + 1);

      for (const [query, expected] of [
        [{}, hours.slice(-500)],
        [{ from, to }, hours.slice(30, 90)],
        [{ from: justAfter(from), to: justAfter(to) }, hours.slice(31, 91)],
        [{ from: from.replace("Z", "+02:00"), to }, hours.slice(28, 90)],
        [{ from, to, limit: 5 }, hours.slice(30, 35)],
        [{ to, limit: 5 }, hours.slice(85, 90)],
        [{ from: iso(0), limit: 5 }, hours.slice(0, 5)],
        [{ to: "9999-12-31T23:59:59Z", limit: 5 }, hours.slice(-5)],
        [{ from: "9999-12-31T23:59:59Z" }, []],
        [{ to: iso(0) }, []],
      ]) {
        assert.deepEqual(
          await read({ interval: "1h", ...query }),
          expected,
          JSON.stringify(query),
        );
      }
    },
  );

  await t.test("a wrong parameter is named", async () => {
    for (const [field, query] of [
      ["interval", { interval: "2m" }],
      ["interval", { interval: "1h", range: "1D" }],
      ["limit", { limit: 1001 }],
      ["limit", { limit: 0 }],
      ["from", { from: "yesterday" }],
      ["to", { to: "0000-01-01T00:00:00Z" }],
      ["to", { from: hours[1].time, to: hours[0].time }],
    ]) {
      assertHas(await exchange.api.refused.get(pathOf(query)), {
        status: 400,
        field,
      });
    }
  });
});
