import { EventEmitter } from "node:events";
import { notFound, Refusal } from "@tare/rules";
import { Depth } from "./depth.js";

/** A delta that is this late is not coming: the engine is reloading. */
const DELTA_PATIENCE_MS = 1000;

/** How long the last books and tickers are shown without an engine. */
const STALE_AFTER_MS = 5000;

/**
 * This process's copy of the market feed. A market is `{ instrument, prices, day }`, in the engine's units.
 * After a missed event or a new epoch it loads everything afresh.
 */
export function createMarketView({ engine, log }) {
  const events = new EventEmitter();
  const heldEvents = [];
  const bookReaders = [];
  let state = null;
  let loading = null;
  let patience = null;
  let heardAtMs = 0;

  function current() {
    if (state) return state;

    throw new Refusal("unavailable", { case: "market_data" });
  }

  function find(symbol) {
    const market = current().markets.get(symbol);
    if (!market) throw notFound("market");

    return market;
  }

  function apply(update) {
    const { settings, markets } = state;

    for (const { name, value } of update.settings) settings[name] = value;
    for (const instrument of update.instruments) {
      const known = markets.get(instrument.symbol) ?? {
        depth: new Depth(),
        seq: 0,
      };
      markets.set(instrument.symbol, { ...known, instrument });
    }
    for (const prices of update.prices) find(prices.symbol).prices = prices;
    for (const day of update.days) find(day.symbol).day = day;
    for (const delta of update.books) {
      const market = find(delta.symbol);
      market.depth.apply(delta);
      market.seq = delta.seq;
      market.ts = delta.ts;
    }

    state.pendingBooks = update.pendingBooks;
    if (state.pendingBooks.length === 0) releaseBookReaders();
  }

  function releaseBookReaders() {
    clearTimeout(patience);
    for (const resume of bookReaders.splice(0)) resume();
  }

  function follow(event) {
    heardAtMs = performance.now();

    if (loading) {
      heldEvents.push(event);
    } else if (
      event.epoch !== state?.epoch ||
      event.sequence > state.sequence + 1
    ) {
      load();
    } else if (event.sequence > state.sequence) {
      state.sequence = event.sequence;
      apply(event.markets);
      events.emit("update", event.markets, event.epoch);
    }
  }

  async function readFeed() {
    const { epoch, sequence, markets } = await engine.submit({
      type: "readFeed",
    });

    state = { epoch, sequence, settings: {}, markets: new Map() };
    apply(markets);
    events.emit("reload");
  }

  /** If no engine answers, its next event brings another try. */
  function load() {
    loading ??= readFeed()
      .catch((err) => log.warn({ err }, "Market data not loaded"))
      .then(() => {
        loading = null;
        heldEvents.splice(0).forEach(follow);
      });

    return loading;
  }

  engine.onCommit(follow);

  return {
    load,
    isLoaded: () => state !== null,
    find,
    all: () => [...current().markets.values()],
    settings: () => current().settings,
    prices: (symbol) => current().markets.get(symbol)?.prices,

    requireLive() {
      if (
        performance.now() - heardAtMs > STALE_AFTER_MS &&
        !engine.isReachable()
      )
        throw new Refusal("unavailable", { case: "market_data" });
    },

    /** The book as of its latest delta. */
    book(symbol, levelCount) {
      const { seq, ts, depth } = find(symbol);

      return { epoch: state.epoch, seq, ts, ...depth.top(levelCount) };
    },

    /** Resolves once the book's deltas cover all that is committed now, so that callers see their own orders. */
    async bookCaughtUp(symbol) {
      if (!current().pendingBooks.includes(symbol)) return;

      await new Promise((resume) => {
        bookReaders.push(resume);
        if (bookReaders.length === 1)
          patience = setTimeout(releaseBookReaders, DELTA_PATIENCE_MS);
      });
    },

    onUpdate: (listener) => events.on("update", listener),
    onReload: (listener) => events.on("reload", listener),
  };
}
