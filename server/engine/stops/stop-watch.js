import { abs } from "@tare/rules";
import { PriceWatch } from "../markets/price-watch.js";
import { TrailingStops } from "./trailing-stops.js";

/**
 * The waiting stops that follow one price of one market.
 *
 * A price may set off more stops than one command can fire. The watch then stays at that price, and stores it,
 * until they have all fired. Later prices and stops are taken in afterwards, in the order in which they came.
 */
export class StopWatch {
  changed = false;

  #market;
  #watch;
  #stops = new Set();
  #fixed = new PriceWatch();
  #trailing = {
    buy: new TrailingStops("buy"),
    sell: new TrailingStops("sell"),
  };

  /** Like each price in `#later`, it is `{ price, sequence }`: it counts for the stops armed before that sequence. */
  #due = null;
  #later = new Set();

  /** `watch` names the price: `last` or `mark`. */
  constructor(market, watch) {
    this.#market = market;
    this.#watch = watch;
  }

  get size() {
    return this.#stops.size;
  }

  get isBehind() {
    return this.#due !== null || this.#later.size > 0;
  }

  set(stop) {
    this.delete(stop);
    this.#stops.add(stop);

    if (this.isBehind && stop.priority >= (this.#due?.sequence ?? 0))
      this.#later.add(stop);
    else this.#admit(stop);
  }

  delete(stop) {
    this.followPeak(stop);
    this.#stops.delete(stop);
    this.#later.delete(stop);
    this.#fixed.delete(stop);
    this.#trailing[stop.side].delete(stop);
  }

  /** Brings the trigger of a waiting trailing stop up to date. A new peak does not, since it may concern thousands. */
  followPeak(stop) {
    if (stop.trigger.trailDelta !== null && this.#stops.has(stop))
      this.#trailing[stop.side].followPeak(stop);
  }

  observe(state, price) {
    if (this.size === 0) return;

    const seen = { price, sequence: state.nextId };
    if (this.isBehind) this.#later.add(seen);
    else this.#takeIn(state, seen);
  }

  /** One step of catching up. Gives the stop that fires next, or null if the step was another. */
  advance(state) {
    if (this.#due !== null) return this.#takeDue(state);

    const [next] = this.#later;
    this.#later.delete(next);
    if (this.#stops.has(next)) this.#admit(next);
    else this.#takeIn(state, next);

    return null;
  }

  restorePeak(record) {
    this.#trailing[record.side].restorePeak(record);
  }

  restore({ duePrice: price, dueSequence: sequence }) {
    this.#due = { price, sequence };
  }

  get table() {
    return "stopWatches";
  }

  toRecord() {
    return {
      symbol: this.#market.symbol,
      watch: this.#watch,
      duePrice: this.#due?.price ?? null,
      dueSequence: this.#due?.sequence ?? null,
    };
  }

  #admit(stop) {
    const { trailDelta, triggerDirection, triggerPrice } = stop.trigger;

    if (trailDelta === null)
      this.#fixed.set(stop, triggerDirection, triggerPrice);
    else this.#trailing[stop.side].add(stop);
  }

  #takeIn(state, seen) {
    this.#raisePeaks(state, "buy", seen);
    this.#raisePeaks(state, "sell", seen);
    if (this.#firstDue(seen.price) === null) return;

    this.#due = seen;
    state.changes.touch(this);
    state.wake(this.#market);
  }

  #raisePeaks(state, side, seen) {
    const depth = this.#trailing[side].raisePeaks(seen);
    if (depth === null) return;

    const { symbol } = this.#market;
    const watch = this.#watch;
    state.changes.put("trailingPeaks", `${symbol}:${watch}:${side}:${depth}`, {
      symbol,
      watch,
      side,
      depth,
      ...seen,
    });
  }

  #takeDue(state) {
    const { price } = this.#due;
    const stop = this.#firstDue(price);
    if (stop !== null) this.delete(stop);

    if (this.#firstDue(price) === null) {
      this.#due = null;
      state.changes.touch(this);
    }

    return stop;
  }

  /** The stop whose trigger a move to `price` passes first, and among equals the oldest. */
  #firstDue(price) {
    let first = this.#fixed.firstDue(price);

    for (const stops of [this.#trailing.sell, this.#trailing.buy]) {
      const stop = stops.firstDue(price);
      if (stop !== null && (first === null || firesBefore(stop, first, price)))
        first = stop;
    }

    return first;
  }
}

function firesBefore(a, b, price) {
  const lead =
    abs(a.trigger.triggerPrice - price) - abs(b.trigger.triggerPrice - price);

  return lead === 0n ? a.id < b.id : lead > 0n;
}
