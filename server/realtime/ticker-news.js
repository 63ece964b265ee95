import { isDeepStrictEqual } from "node:util";
import { SECOND_MS } from "@tare/rules";
import { PriceTick } from "../features/markets/index.js";
import { allTickers, figuresOf, stampTickers } from "../market-data/tickers.js";
import { presenterOf } from "../records/index.js";

/** Clients are promised a message every 5 s, by which they tell a quiet market from a dead link. */
const MAX_SILENCE_MS = 4 * SECOND_MS;

const toMessage = (tickers) => ({ items: tickers.map(presenterOf(PriceTick)) });

/** Works out the messages of the `ticker` channel. */
export function createTickerNews(context) {
  const touchedSymbols = new Set();
  const sentBySymbol = new Map();
  let sentAtMs = performance.now();

  return {
    note({ prices, days }) {
      for (const { symbol } of prices) touchedSymbols.add(symbol);
      for (const { symbol } of days) touchedSymbols.add(symbol);
    },

    snapshot() {
      // The newcomer may see a value that is taken back before the next message.
      sentBySymbol.clear();

      return toMessage(allTickers(context));
    },

    /** The message that is due, or null. */
    take() {
      const changed = [...touchedSymbols]
        .map((symbol) => figuresOf(context.markets.find(symbol)))
        .filter(
          (figures) =>
            !isDeepStrictEqual(figures, sentBySymbol.get(figures.symbol)),
        );

      touchedSymbols.clear();
      if (changed.length === 0 && performance.now() - sentAtMs < MAX_SILENCE_MS)
        return null;

      for (const figures of changed) sentBySymbol.set(figures.symbol, figures);
      sentAtMs = performance.now();

      return toMessage(stampTickers(changed, context.clock));
    },
  };
}
