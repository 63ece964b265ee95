import { MODES, isBeyond, stopReach } from "@tare/rules";
import { NOTHING, WaitingList } from "./waiting-list.js";

/** A price as a figure that is higher the better it is for a trader on this side. */
export const worthTo = (side, price) => (side === "sell" ? price : -price);

/** What the best price in the band is worth to a stop on this side. */
export function offerTo(market, side) {
  const best = side === "sell" ? market.bestBid : market.bestAsk;
  if (best === null || isBeyond(best, stopReach(market, side), side))
    return NOTHING;

  return worthTo(side, best);
}

/** Orders are kept apart by what they may have to wait for: a gap, a fresh index, and depth on their side. */
const newGroup = (side, reduceOnly) => ({
  side,
  reduceOnly,
  trading: new WaitingList(),
  queued: new WaitingList(),
  last: new WaitingList(),
  mark: new WaitingList(),
});

function roundOf({ trigger, stage }) {
  if (trigger !== null) return 2;

  return stage === "trading" ? 1 : 3;
}

const placeOf = ({ stage, priority }) =>
  stage === "trading" ? -priority : priority;

function earlierOf(a, b) {
  if (a === null || b === null) return a ?? b;

  return (roundOf(a) - roundOf(b) || placeOf(a) - placeOf(b)) < 0 ? a : b;
}

/**
 * The orders that wait to trade in one market. They are outside the book, which therefore never crosses. Each has a
 * stage, and they take their turns as if no command had ever run out of steps:
 *
 * 1. `trading`: the order that has begun, and ran out of steps
 * 2. `fired`: stops that have not tried yet, and `retrying`: those that wait for a price that they can take
 * 3. `queued`: orders that came while others had their turn
 *
 * Those that the market holds back are passed over.
 */
export class Line {
  size = 0;

  #market;
  #groups = ["buy", "sell"].flatMap((side) => [
    newGroup(side, true),
    newGroup(side, false),
  ]);

  constructor(market) {
    this.#market = market;
  }

  /** Whether a new order must wait. */
  get isBusy() {
    const market = this.#market;

    return (
      market.stopsOnLastPrice.isBehind ||
      market.stopsOnMark.isBehind ||
      market.hasOpenGap("long") ||
      market.hasOpenGap("short") ||
      this.next() !== null
    );
  }

  /** `need` is the worth of the worst price for which a retrying stop wants a turn. */
  add(order, stage, need = NOTHING) {
    this.delete(order);
    order.stage = stage;
    this.#listOf(order).add(order, placeOf(order), need);
    this.size += 1;
  }

  delete(order) {
    if (order.stage === null) return;

    this.#listOf(order).delete(placeOf(order));
    order.stage = null;
    this.size -= 1;
  }

  /** The order whose turn it is, or null. */
  next() {
    if (this.size === 0) return null;

    let first = null;
    for (const group of this.#groups) {
      const order = this.#nextOf(group);
      if (order && !this.#market.holdsBack(group))
        first = earlierOf(first, order);
    }

    return first;
  }

  #listOf({ trigger, stage, mode, side, reduceOnly }) {
    const group = this.#groups.find(
      (each) => each.side === side && each.reduceOnly === reduceOnly,
    );

    return group[trigger === null ? stage : MODES[mode].stopsWatch];
  }

  #nextOf({ side, trading, queued, last, mark }) {
    return (
      trading.firstMetBy(NOTHING) ??
      earlierOf(
        this.#nextStop(side, last),
        this.#market.indexFresh ? this.#nextStop(side, mark) : null,
      ) ??
      queued.firstMetBy(NOTHING)
    );
  }

  #nextStop(side, list) {
    if (list.isEmpty) return null;

    const stop = list.firstMetBy(offerTo(this.#market, side));

    return stop && this.#market.takesStops(side, stop.remaining) ? stop : null;
  }
}
