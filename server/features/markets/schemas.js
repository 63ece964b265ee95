import { z } from "zod";
import { input, output } from "../../http/index.js";
import { TABLES } from "../../records/index.js";

const { decimal, time } = output;

export const symbolParams = z.object({ symbol: input.symbol });

export const Instrument = TABLES.instruments.schema;
export const Candle = TABLES.candles.schema;
export const Funding = TABLES.fundings.schema;

export const PriceTick = z
  .object({
    symbol: z.string(),
    status: Instrument.shape.status,
    last: decimal
      .nullable()
      .describe("Before the first trade, the index or the listing price"),
    bid: decimal.nullable(),
    ask: decimal.nullable(),
    open24h: decimal.nullable().describe("The price as it stood 24 hours ago"),
    change24h: decimal.describe("In percent"),
    volume24h: decimal.describe("In the quote asset"),
    baseVolume24h: decimal,
    high24h: decimal.nullable(),
    low24h: decimal.nullable(),
    indexPrice: decimal.nullable(),
    markPrice: decimal.nullable(),
    indexFresh: z.boolean(),
    openInterest: decimal
      .nullable()
      .describe("Of a perpetual: all longs, in the base asset"),
    fundingRate: decimal.nullable(),
    nextFundingAt: time.nullable(),
    ts: time,
  })
  .meta({ id: "PriceTick" });

const levels = z
  .array(z.tuple([decimal, decimal]))
  .describe("[price, size], best first");

export const Book = z
  .object({
    epoch: z.int(),
    seq: z.int(),
    ts: time.describe("When it last changed"),
    bids: levels,
    asks: levels,
  })
  .meta({ id: "Book" });

const Fill = TABLES.fills.schema;

export const Trade = Fill.pick({
  id: true,
  symbol: true,
  price: true,
  qty: true,
  ts: true,
})
  .extend({ side: Fill.shape.side.describe("The taker's") })
  .meta({ id: "Trade" });
