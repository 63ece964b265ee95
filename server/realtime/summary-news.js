import { SECOND_MS } from "@tare/rules";
import { figuresOf } from "../market-data/tickers.js";

const INTERVAL_MS = 4 * SECOND_MS;

/** With more markets they take turns, so that the channel's bytes do not grow with the exchange. */
const MARKETS_PER_MESSAGE = 100;

/** Works out the messages of `summary`. */
export function createSummaryNews({ markets }, audiences, publish) {
  let sentAtMs = performance.now();
  let start = 0;

  return {
    snapshot: () => ({ items: markets.all().map(figuresOf) }),

    publishDue() {
      if (performance.now() - sentAtMs < INTERVAL_MS) return;
      sentAtMs = performance.now();
      if (!audiences.has("summary")) return;

      const all = markets.all();
      const end = start + MARKETS_PER_MESSAGE;

      publish("summary", { items: all.slice(start, end).map(figuresOf) });
      start = end < all.length ? end : 0;
    },
  };
}
