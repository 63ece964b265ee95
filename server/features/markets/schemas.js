import { z } from "zod";
import { output } from "../../http/index.js";

const { decimal, id, time } = output;

export const symbolInput = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^\w{1,40}$/, "must be a market such as SPOT_BTC_USDT");

export const symbolParams = z.object({ symbol: symbolInput });

export const Side = z.enum(["buy", "sell"]);

export const Instrument = z
  .object({
    symbol: z.string(),
    type: z.enum(["spot", "perp"]),
    base: z.string(),
    quote: z.string(),
    tickSize: decimal,
    lotSize: decimal,
    minNotional: decimal,
    maxLeverage: z.int(),
    maxPositionSize: decimal.nullable(),
    listingPrice: decimal.nullable(),
    status: z.enum(["trading", "halted"]),
  })
  .meta({ id: "Instrument" });

export const PriceTick = z
  .object({
    symbol: z.string(),
    last: decimal
      .nullable()
      .describe("Before the first trade, the index or the listing price"),
    change24h: decimal.describe("In percent"),
    volume24h: decimal.describe("In the quote asset"),
    baseVolume24h: decimal,
    high24h: decimal.nullable(),
    low24h: decimal.nullable(),
    indexPrice: decimal.nullable(),
    markPrice: decimal.nullable(),
    indexFresh: z.boolean(),
    fundingRate: decimal.nullable(),
    nextFundingAt: time.nullable(),
    ts: time,
  })
  .meta({ id: "PriceTick" });

const levels = z
  .array(z.tuple([decimal, decimal]))
  .describe("[price, size], best first");

export const Book = z
  .object({ epoch: z.int(), seq: z.int(), bids: levels, asks: levels })
  .meta({ id: "Book" });

export const Trade = z
  .object({
    id,
    symbol: z.string(),
    side: Side.describe("The taker's"),
    price: decimal,
    qty: decimal,
    ts: time,
  })
  .meta({ id: "Trade" });

export const Candle = z
  .object({
    time,
    open: decimal,
    high: decimal,
    low: decimal,
    close: decimal,
    volume: decimal,
  })
  .meta({ id: "Candle" });

export const Funding = z
  .object({
    id,
    symbol: z.string(),
    rate: decimal,
    markPrice: decimal,
    fundedAt: time,
  })
  .meta({ id: "Funding" });
