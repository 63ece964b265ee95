import { PUBLISHED_DEPTH } from "@tare/rules";
import { Depth, changesBetween } from "./depth.js";
import { RollingDay, dayStartsAt } from "./rolling-day.js";

// A little over a tenth of a second, since a timer may fire a millisecond early.
const DELTA_INTERVAL_MS = 105;

const NO_NEWS = { settings: [], instruments: [], prices: [], days: [] };

/**
 * Turns committed changes into public market data. It runs beside the engine, so every gateway gets the same book
 * deltas under the same numbers.
 *
 * An update is `{ settings, instruments, prices, days, books, pendingBooks }`: lists of what has changed, and the
 * symbols whose books have changes that wait for their next delta. Those go to `emitLater`.
 */
export function createMarketFeed(emitLater) {
  const settingsByName = new Map();
  const markets = new Map();
  const pendingBooks = new Set();
  let restTimer = null;
  let dayStartMs = 0;

  function takeDelta(symbol) {
    const market = markets.get(symbol);

    // Applied all together, while the levels are in the processor's cache.
    for (const changes of market.unapplied.splice(0))
      market.depth.apply(changes);

    const top = market.depth.top(PUBLISHED_DEPTH);
    const { bids, asks } = changesBetween(market.book, top);
    if (bids.length + asks.length === 0) return [];

    const seq = market.book.seq + 1;
    const ts = market.changedAtMs;
    market.book = { symbol, seq, ts, ...top };
    return [{ symbol, seq, ts, bids, asks }];
  }

  function takeDueDeltas() {
    if (restTimer !== null || pendingBooks.size === 0) return [];

    const deltas = [...pendingBooks].flatMap(takeDelta);
    pendingBooks.clear();
    restTimer = setTimeout(endRest, DELTA_INTERVAL_MS);

    return deltas;
  }

  function endRest() {
    restTimer = null;
    if (pendingBooks.size > 0)
      emitLater({ ...NO_NEWS, books: takeDueDeltas(), pendingBooks: [] });
  }

  /** Gives the days that have changed. */
  function addCandles(candles) {
    const days = new Set();

    for (const candle of candles) {
      if (candle.minutes !== 1) continue;

      const { day } = markets.get(candle.symbol);
      day.add(candle);
      days.add(day);
    }

    return days;
  }

  function rollDays(candles, nowMs) {
    const changed = addCandles(candles);

    if (dayStartsAt(nowMs) > dayStartMs) {
      dayStartMs = dayStartsAt(nowMs);
      for (const { day } of markets.values()) {
        if (day.dropBefore(dayStartMs)) changed.add(day);
      }
    }

    return changed;
  }

  return {
    has: (symbol) => markets.has(symbol),
    stop: () => clearTimeout(restTimer),

    /** Comes before the first `absorb` that names these instruments. */
    addMarkets(instruments, storedCandles) {
      for (const { symbol } of instruments) {
        markets.set(symbol, {
          instrument: null,
          prices: null,
          day: new RollingDay(symbol),
          depth: new Depth(),
          unapplied: [],
          changedAtMs: null,
          book: { symbol, seq: 0, ts: null, bids: [], asks: [] },
        });
      }
      for (const day of addCandles(storedCandles)) day.dropBefore(dayStartMs);
    },

    absorb({ settings, instruments, prices, levels, candles }, nowMs) {
      const changedDays = rollDays(candles, nowMs);
      const firstBooks = [];

      for (const setting of settings) settingsByName.set(setting.name, setting);
      for (const latest of prices) markets.get(latest.symbol).prices = latest;

      for (const instrument of instruments) {
        const market = markets.get(instrument.symbol);
        market.instrument = instrument;
        if (market.book.ts === null)
          firstBooks.push(Object.assign(market.book, { ts: nowMs }));
        changedDays.add(market.day);
      }

      for (const changes of levels) {
        const market = markets.get(changes.symbol);
        market.unapplied.push(changes);
        market.changedAtMs = nowMs;
        pendingBooks.add(changes.symbol);
      }

      return {
        settings,
        instruments,
        prices,
        days: [...changedDays].map((day) => day.figures()),
        books: [...firstBooks, ...takeDueDeltas()],
        pendingBooks: [...pendingBooks],
      };
    },

    /** The update that leads from nothing to the present. */
    snapshot() {
      const listed = [...markets.values()].filter(
        ({ instrument }) => instrument,
      );

      return {
        settings: [...settingsByName.values()],
        instruments: listed.map(({ instrument }) => instrument),
        prices: listed.map(({ prices }) => prices),
        days: listed.map(({ day }) => day.figures()),
        books: listed.map(({ book }) => book),
        pendingBooks: [...pendingBooks],
      };
    },
  };
}
