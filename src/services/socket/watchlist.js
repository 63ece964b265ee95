import throttle from "lodash/throttle";

// However fast a list is flung, the server hears of it five times a second at most.
const ANNOUNCE_INTERVAL_MS = 200;

/** The symbols that screens show. `onChange` is called soon after one has come or gone. */
export function createWatchlist(onChange) {
  const watchers = new Map();

  // The cells of one repaint all come, or go and come again, before the promise settles.
  const announce = throttle(
    () => Promise.resolve().then(onChange),
    ANNOUNCE_INTERVAL_MS,
  );

  function count(symbol, change) {
    const total = (watchers.get(symbol) ?? 0) + change;

    if (total > 0) watchers.set(symbol, total);
    else watchers.delete(symbol);
    if (total === 0 || total === change) announce();
  }

  return {
    symbols: () => [...watchers.keys()],

    /** Gives the function that stops watching. */
    watch(symbol) {
      count(symbol, 1);
      return () => count(symbol, -1);
    },
  };
}
