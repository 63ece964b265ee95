// All that the checks know of the exchange: the records that it stores, and the levels and prices that it announces.

import { DEFAULT_SETTINGS } from "@tare/rules";
import { UNIT } from "./checks/arithmetic.js";

const STALE_AFTER_MS = 30_000;

export const isBetter = (side, price, other) =>
  side === "buy" ? price > other : price < other;

/** Puts a changed level into a side that is sorted best first. */
function updateLevels(levels, side, [price, size]) {
  let at = 0;
  while (at < levels.length && isBetter(side, levels[at].price, price)) at += 1;

  const replaced = Number(levels[at]?.price === price);
  if (size > 0n) levels.splice(at, replaced, { price, size });
  else levels.splice(at, replaced);
}

class MarketView {
  instrument = null;
  prices = { lastPrice: null, markPrice: null, indexUpdatedAt: null };
  orders = new Map();
  positions = new Map();

  /** As a subscriber follows them. Quotes show only here. */
  levels = { buy: [], sell: [] };

  /** The mark that liquidations and stops act on: null while the index is stale or the market does not trade. */
  mark = null;

  constructor(symbol) {
    this.symbol = symbol;
  }

  get trades() {
    return !["halted", "delisted"].includes(this.instrument.status);
  }

  isFreshAt(nowMs) {
    const { indexUpdatedAt } = this.prices;

    return indexUpdatedAt !== null && nowMs - indexUpdatedAt <= STALE_AFTER_MS;
  }

  /** The levels that an order on this side would trade with. */
  levelsFor(side) {
    return this.levels[side === "buy" ? "sell" : "buy"];
  }
}

export class Observer {
  markets = new Map();

  constructor(tables) {
    this.tables = tables;
  }

  setting(name) {
    return this.tables.settings.get(name)?.value ?? DEFAULT_SETTINGS[name];
  }

  /** Of a setting that is given in seconds. */
  settingMs(name) {
    return Number((this.setting(name) * 1000n) / UNIT);
  }

  /** The furthest price at which an order on this side may trade, not rounded to the tick. */
  bandEdge({ instrument, mark }, side) {
    const reach = (mark * this.setting(`${instrument.type}BandRate`)) / UNIT;

    return side === "buy" ? mark + reach : mark - reach;
  }

  /** A new engine announces its books afresh, and has no index. */
  forgetWhatWasLive() {
    for (const market of this.markets.values()) {
      market.levels = { buy: [], sell: [] };
      market.prices = {
        ...market.prices,
        ...this.tables.marketPrices.get(market.symbol),
        indexUpdatedAt: null,
      };
    }
  }

  /**
   * Stores what a command changed. Gives `earlier`, by id the orders and positions as they were before it; `trades`,
   * each fill with its order and market; and `remarked`, the markets whose `mark` is not what it was.
   */
  absorb(changes, nowMs) {
    const { records, levels, prices } = changes;
    const { markets, tables } = this;
    const earlier = new Map();

    tables.store(changes);
    for (const instrument of records.instruments) {
      const { symbol } = instrument;
      if (!markets.has(symbol)) markets.set(symbol, new MarketView(symbol));
      markets.get(symbol).instrument = instrument;
    }
    this.#absorbRows("orders", records.orders, earlier);
    this.#absorbRows("positions", records.positions, earlier);

    for (const latest of prices) markets.get(latest.symbol).prices = latest;
    for (const changed of levels) this.absorbLevels(changed);

    const trades = records.fills.map((fill) => ({
      fill,
      order: records.orders.find(({ id }) => id === fill.orderId),
      market: markets.get(fill.symbol),
    }));

    return { earlier, trades, remarked: this.#updateMarks(nowMs) };
  }

  absorbLevels({ symbol, bids, asks }) {
    const { buy, sell } = this.markets.get(symbol).levels;

    for (const level of bids) updateLevels(buy, "buy", level);
    for (const level of asks) updateLevels(sell, "sell", level);
  }

  /** Changes rows while no engine runs. */
  rewrite(records) {
    this.tables.store({ nextId: this.tables.nextId, records });
    this.#absorbRows("orders", records.orders, new Map());
  }

  #absorbRows(table, rows, earlier) {
    for (const row of rows) {
      const live = this.markets.get(row.symbol)[table];

      earlier.set(row.id, live.get(row.id));
      if (this.tables[table].has(row.id)) live.set(row.id, row);
      else live.delete(row.id);
    }
  }

  #updateMarks(nowMs) {
    const remarked = [];

    for (const market of this.markets.values()) {
      const mark =
        market.isFreshAt(nowMs) && market.trades
          ? market.prices.markPrice
          : null;
      if (mark === market.mark) continue;

      remarked.push({ market, markBefore: market.mark });
      market.mark = mark;
    }

    return remarked;
  }
}
