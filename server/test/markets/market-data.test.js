import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS, ONE } from "@tare/rules";
import { rollUpCandles } from "../../market-data/candles.js";
import { storeRecords } from "../../records/index.js";
import {
  SPOT,
  assertHas,
  listMarket,
  place,
  startTrading,
} from "../support/trading.js";

async function startMarket(t) {
  const { exchange, ana, ben } = await startTrading(t);
  const list = async (path) => (await exchange.api.get(path)).items;

  return {
    exchange,
    list,
    ticker: async (wanted = SPOT) =>
      (await list("/tickers")).find(({ symbol }) => symbol === wanted),

    async trade(quantity, price) {
      await place(ben, "sell", quantity, price);
      await place(ana, "buy", quantity, price);
    },
  };
}

const spell = ({ time, ...figures }) =>
  `${time.slice(11, 16)} ${Object.values(figures).join(" ")}`;

test("candles gather trades, and a quiet period repeats the close", async (t) => {
  const { exchange, list, trade } = await startMarket(t);
  for (const price of ["100", "103", "98", "101"]) await trade("1", price);
  exchange.clock.advance(2 * MINUTE_MS);
  await trade("0.5", "102");

  assert.deepEqual((await list(`/candles/${SPOT}?range=1H`)).map(spell), [
    "12:00 100 103 98 101 4",
    "12:01 101 101 101 101 0",
    "12:02 102 102 102 102 0.5",
  ]);
  assert.deepEqual((await list(`/candles/${SPOT}?range=1M`)).map(spell), [
    "08:00 100 103 98 102 4.5",
  ]);

  exchange.clock.advance(3 * HOUR_MS);
  const quietHour = await list(`/candles/${SPOT}?range=1H`);
  assert.deepEqual(
    [quietHour.length, spell(quietHour[0])],
    [60, "14:03 102 102 102 102 0"],
  );
});

test("the 24-hour figures roll, and survive a restart", async (t) => {
  const { exchange, ticker, trade } = await startMarket(t);
  assertHas(await ticker(), {
    last: "100",
    change24h: "0",
    volume24h: "0",
    indexFresh: true,
  });

  await trade("1", "104");
  exchange.clock.advance(HOUR_MS);
  await trade("2", "100");
  await trade("1", "101");
  const wholeDay = {
    last: "101",
    change24h: "-2.88",
    volume24h: "405",
    baseVolume24h: "4",
    high24h: "104",
    low24h: "100",
  };

  assertHas(await ticker(), wholeDay);
  exchange.clock.advance(23 * HOUR_MS - 1);
  await exchange.restart();
  assertHas(await ticker(), wholeDay);

  exchange.clock.advance(1);
  await exchange.runDueWork();
  assertHas(await ticker(), {
    change24h: "-2.88",
    volume24h: "301",
    high24h: "101",
    indexFresh: false,
  });
});

test("the 24-hour change starts from the price that stood 24 hours ago, however old its trade", async (t) => {
  const { exchange, ticker, trade } = await startMarket(t);
  await trade("1", "100");
  exchange.clock.advance(25 * HOUR_MS);
  await exchange.runDueWork();
  assertHas(await ticker(), { change24h: "0", volume24h: "0" });

  await trade("1", "120");
  assertHas(await ticker(), { change24h: "20", volume24h: "120" });
  await exchange.restart();
  assertHas(await ticker(), { change24h: "20", volume24h: "120" });
});

test("a market listed with imported candles has full charts and a full day", async (t) => {
  const { exchange, list, ticker } = await startMarket(t);
  const symbol = "SPOT_XRP_USDT";
  const price = 2n * ONE;
  const hours = Array.from({ length: 720 }, (_, hour) => ({
    symbol,
    time: exchange.clock.now() - (719 - hour) * HOUR_MS,
    open: price,
    high: price,
    low: price,
    close: price,
    volume: ONE,
    quoteVolume: price,
  }));

  await storeRecords(exchange.db, "candles", rollUpCandles(hours));
  await listMarket(exchange, symbol, { listingPrice: "2.5" });

  for (const [range, count] of Object.entries({
    "1H": 60,
    "1D": 96,
    "1W": 84,
    "1M": 90,
  })) {
    assert.equal(
      (await list(`/candles/${symbol}?range=${range}`)).length,
      count,
    );
  }
  assertHas(await ticker(symbol), {
    last: "2.5",
    change24h: "25",
    volume24h: "48",
  });
});

test("public trades page newest first and name nobody", async (t) => {
  const { exchange, list, trade } = await startMarket(t);
  for (const price of ["100", "101", "102"]) await trade("1", price);

  const { items, next } = await exchange.api.get(`/trades/${SPOT}?limit=2`);
  const [{ id, ...oldest }] = await list(`/trades/${SPOT}?cursor=${next}`);

  assert.deepEqual(
    items.map(({ price }) => price),
    ["102", "101"],
  );
  assert.deepEqual(oldest, {
    symbol: SPOT,
    side: "buy",
    price: "100",
    qty: "1",
    ts: "2027-01-06T12:00:00.000Z",
  });
});

test("an unlisted market is not found", async (t) => {
  const { exchange } = await startMarket(t);

  for (const route of ["book", "trades", "candles", "funding"]) {
    assertHas(await exchange.api.refused.get(`/${route}/SPOT_DOGE_USDT`), {
      status: 404,
      reason: "No such market.",
    });
  }
});
