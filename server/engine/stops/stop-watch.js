import { abs } from "@tare/rules";
import { PriceWatch } from "../markets/price-watch.js";
import { NOTHING, WaitingList } from "../orders/waiting-list.js";
import { TrailingStops } from "./trailing-stops.js";

/**
 * The waiting stops that follow one price of one market.
 *
 * A price may set off more stops than one command can fire. The watch then stays at that price until they have
 * all fired. Later prices and stops are taken in afterwards, in the order in which they came.
 */
export class StopWatch {
  #market;
  #watch;

  /** Each with the priority that it was armed with. */
  #stops = new Map();
  #fixed = new PriceWatch();
  #trailing = {
    buy: new TrailingStops("buy"),
    sell: new TrailingStops("sell"),
  };

  /** They are stored. Each is `{ place, price, sequence }`, and counts for the stops armed before its sequence. */
  #pendingPrices = [];
  #newcomers = new WaitingList();

  /** `watch` names the price: `last` or `mark`. */
  constructor(market, watch) {
    this.#market = market;
    this.#watch = watch;
  }

  get size() {
    return this.#stops.size;
  }

  get isBehind() {
    return this.#pendingPrices.length > 0 || !this.#newcomers.isEmpty;
  }

  set(stop) {
    const { priority } = stop;
    this.delete(stop);
    this.#stops.set(stop, priority);

    if (this.isBehind && priority >= (this.#pendingPrices[0]?.sequence ?? 0))
      this.#newcomers.add(stop, priority, NOTHING);
    else this.#admit(stop);
  }

  delete(stop) {
    if (!this.#stops.has(stop)) return;

    this.followPeak(stop);
    this.#newcomers.delete(this.#stops.get(stop));
    this.#stops.delete(stop);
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

    const sequence = state.nextId;
    if (!this.isBehind && this.#takeIn(state, price, sequence) === null) return;

    const place = (this.#pendingPrices.at(-1)?.place ?? -1) + 1;
    this.#pendingPrices.push({ place, price, sequence });
    this.#store(state, "pendingPrices", { place }, { price, sequence });
    state.wake(this.#market);
  }

  /** One step of catching up. Gives the stop that fires next, or null if the step was another. */
  advance(state) {
    const [{ place, price, sequence = Infinity } = {}] = this.#pendingPrices;

    const newcomer = this.#newcomers.firstMetBy(NOTHING);
    if (newcomer?.priority < sequence) {
      this.#newcomers.delete(newcomer.priority);
      this.#admit(newcomer);
      return null;
    }

    const stop = this.#takeIn(state, price, sequence);
    if (stop !== null) this.delete(stop);

    if (this.#firstDue(price) === null) {
      this.#pendingPrices.shift();
      this.#store(state, "pendingPrices", { place }, { price: null, sequence });
    }

    return stop;
  }

  restorePeak(record) {
    this.#trailing[record.side].restorePeak(record);
  }

  restorePendingPrice({ place, price, sequence }) {
    this.#pendingPrices.push({ place, price, sequence });
  }

  #admit(stop) {
    const { trailDelta, triggerDirection, triggerPrice } = stop.trigger;

    if (trailDelta === null)
      this.#fixed.set(stop, triggerDirection, triggerPrice);
    else this.#trailing[stop.side].add(stop);
  }

  /** Gives the first stop that the price sets off, or null. */
  #takeIn(state, price, sequence) {
    for (const side of ["buy", "sell"]) {
      const peak = { price, sequence };
      const depth = this.#trailing[side].raisePeaks(peak);
      if (depth !== null)
        this.#store(state, "trailingPeaks", { side, depth }, peak);
    }

    return this.#firstDue(price);
  }

  #store(state, table, ownKey, fields) {
    const { symbol } = this.#market;
    const watch = this.#watch;
    const key = [symbol, watch, ...Object.values(ownKey)].join();

    state.changes.put(table, key, { symbol, watch, ...ownKey, ...fields });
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
