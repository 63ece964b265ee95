// Rebuilds markets from stored records.

import { compare } from "@tare/rules";
import { addMarket } from "./listing.js";
import { Market } from "./market.js";
import { startNewBook } from "./refitting.js";

/** Until `restore`, a market is only a home for its book. */
export class RestoredMarkets {
  // Their rows, by symbol.
  instruments = new Map();
  risks = new Map();

  #state;
  #markets = new Map();

  constructor(state) {
    this.#state = state;
  }

  get(symbol) {
    if (!this.#markets.has(symbol))
      this.#markets.set(symbol, new Market(this.#state, this.#termsOf(symbol)));

    return this.#markets.get(symbol);
  }

  /** Whether each book still counts in the tick and lot that it should. */
  get keepTheirSteps() {
    return [...this.#markets.values()].every(({ symbol, instrument }) => {
      const { tickSize, lotSize } = this.#termsOf(symbol);

      return tickSize === instrument.tickSize && lotSize === instrument.lotSize;
    });
  }

  /** A book lets go of its emptied levels only when its changes are taken. */
  forgetChangedLevels() {
    for (const { book } of this.#markets.values()) book.takeChanges();
  }

  /** Comes before the positions. */
  restore({ marketPrices }) {
    const state = this.#state;

    for (const symbol of [...this.instruments.keys()].sort(compare)) {
      const market = this.get(symbol);
      market.instrument = this.#termsOf(symbol);
      addMarket(state, market);
      if (this.risks.has(symbol)) market.risk.restore(this.risks.get(symbol));
    }

    for (const { symbol, indexPrice, ...prices } of marketPrices) {
      const market = Object.assign(state.markets.get(symbol), prices);
      market.index.price ??= indexPrice;
    }
  }

  /** Comes after the orders. */
  finish() {
    for (const market of this.#state.markets.values()) {
      if (market.risk.isRefitting) startNewBook(market);
      market.instrument = this.instruments.get(market.symbol);
    }
  }

  /** Orders that were being moved to a new tick or lot all still fit the former ones, so that move starts again. */
  #termsOf(symbol) {
    const instrument = this.instruments.get(symbol);
    const { formerTickSize: tickSize, formerLotSize: lotSize } =
      this.risks.get(symbol) ?? {};

    return tickSize ? { ...instrument, tickSize, lotSize } : instrument;
  }
}
