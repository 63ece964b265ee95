// Routes that are answered from memory.

import { PUBLISHED_DEPTH } from "@tare/rules";
import { z } from "zod";
import { output, toList } from "../../http/index.js";
import { Book, PriceTick, symbolParams } from "./schemas.js";
import { allTickers } from "./tickers.js";

export const liveRoutes = (context) => [
  {
    method: "GET",
    path: "/tickers",
    summary: "List every market's prices and its last 24 hours",
    access: "public",
    response: output.list(PriceTick),
    handler() {
      context.markets.requireLive();

      return toList(allTickers(context));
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
