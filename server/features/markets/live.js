// Routes whose figures come from memory.

import { PUBLISHED_DEPTH } from "@tare/rules";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { IndexSource, nameSources } from "../../users/index.js";
import { Book, PriceTick, symbolParams } from "./schemas.js";
import { figuresOf, stampTickers } from "../../market-data/tickers.js";

const Index = z
  .object({
    price: output.decimal.nullable(),
    fresh: z.boolean(),
    updatedAt: output.time.nullable(),
    sources: z
      .array(IndexSource)
      .describe("The reports whose median it is, lowest first"),
  })
  .meta({ id: "Index" });

export const liveRoutes = (context) => [
  {
    method: "GET",
    path: "/tickers",
    summary: "List the prices and the last 24 hours of every market, or of one",
    access: "public",
    query: z.object({ symbol: input.symbol.optional() }),
    response: output.list(PriceTick),
    handler({ query: { symbol } }) {
      const { markets, clock } = context;
      markets.requireLive();
      const wanted = symbol ? [markets.find(symbol)] : markets.all();

      return toList(stampTickers(wanted.map(figuresOf), clock));
    },
  },
  {
    method: "GET",
    path: "/index/{symbol}",
    summary: "Show a market's index price and the reports behind it",
    access: "public",
    params: symbolParams,
    response: Index,
    async handler({ params }) {
      context.markets.requireLive();
      const { prices } = context.markets.find(params.symbol);

      return {
        price: prices.indexPrice,
        fresh: prices.indexFresh,
        updatedAt: prices.indexUpdatedAt,
        sources: await nameSources(context.db, prices.indexSources),
      };
    },
  },
  {
    method: "GET",
    path: "/book/{symbol}",
    summary: "Show a book, numbered as its socket channel is",
    access: "public",
    params: symbolParams,
    query: z.object({
      depth: z.coerce
        .number()
        .int()
        .min(1)
        .default(PUBLISHED_DEPTH)
        .describe(`Levels a side; the best ${PUBLISHED_DEPTH} are published`),
    }),
    response: Book,
    async handler({ params: { symbol }, query }) {
      context.markets.requireLive();
      await context.markets.bookCaughtUp(symbol);

      return context.markets.book(symbol, query.depth);
    },
  },
];
