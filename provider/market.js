import { EventEmitter } from "node:events";
import { screenBooks } from "./pricing/screening.js";
import { NOT_YET } from "./venues/feed.js";
import { createSource } from "./venues/source.js";

/** One of Tare's markets as its venues show it. `moves` emits "move" when any of their books does. */
export function createMarket({ venues, metrics, warnings }, settings) {
  const { symbol, listings } = settings;
  const moves = new EventEmitter();
  const sources = listings.map(([name, venueSymbol]) =>
    createSource(venues.get(name), venueSymbol, settings, () =>
      moves.emit("move"),
    ),
  );

  /** The `books` that can be trusted now and their median `price`, or the `problem`. */
  function look() {
    const all = sources.map((source) => source.read());
    const { books, dropped, price } = screenBooks(all, settings.tolerance);

    for (const [name] of listings) {
      warnings.note(`${name} is dropped from ${symbol}`, dropped.get(name));
      metrics.venueUsed.labels(symbol, name).set(dropped.has(name) ? 0 : 1);
    }
    if (books.length >= settings.minVenues) return { books, price };

    const reasons = [...dropped].map((entry) => entry.join(": ")).join(" ");
    return { books: [], problem: `Too few venues are left. ${reasons}` };
  }

  const isConnecting = () =>
    sources.some((source) => source.read().problem === NOT_YET);

  const isHedged = listings.some(([name]) => venues.get(name).hasKeys);
  return { ...settings, isHedged, moves, look, isConnecting };
}
