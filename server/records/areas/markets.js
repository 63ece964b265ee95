import { MARKET_STATUSES } from "@tare/rules";
import { describeTable } from "../table.js";
import { amount, id, integer, oneOf, text, time } from "../types.js";

export const instruments = describeTable("instruments", {
  title: "Instrument",
  key: ["symbol"],
  live: "true",
  shown: {
    symbol: text,
    type: oneOf(["spot", "perp"]),
    base: text,
    quote: text,
    tickSize: amount,
    lotSize: amount,
    minNotional: amount,
    maxLeverage: integer,
    maxPositionSize: amount
      .nullable()
      .describe(
        "The most that one user may hold. If null, positionCapUsd at the mark",
      ),
    listingPrice: amount.nullable(),
    status: oneOf(Object.keys(MARKET_STATUSES)),
    delistAt: time.nullable().describe("When the market ends, or ended"),
    settlementPrice: amount.nullable(),
  },
});

export const marketPrices = describeTable("marketPrices", {
  key: ["symbol"],
  live: "true",
  kept: {
    symbol: text,
    lastPrice: amount,
    indexPrice: amount,
    markPrice: amount,
    premiumSum: amount,
    premiumSamples: integer,
    sampledAt: time,
  },
});

export const fundings = describeTable("fundings", {
  title: "Funding",
  shown: { id, symbol: text, rate: amount, markPrice: amount, fundedAt: time },
});

export const candles = describeTable("candles", {
  title: "Candle",
  key: ["symbol", "minutes", "time"],
  merge: `high = greatest(candles.high, excluded.high),
          low = least(candles.low, excluded.low),
          close = excluded.close,
          volume = candles.volume + excluded.volume,
          quote_volume = candles.quote_volume + excluded.quote_volume`,
  shown: {
    time,
    open: amount,
    high: amount,
    low: amount,
    close: amount,
    volume: amount,
  },
  kept: { symbol: text, minutes: integer, quoteVolume: amount },
});
