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

const listsBySide = () => ({ buy: new WaitingList(), sell: new WaitingList() });

const placeOf = ({ stage, priority }) =>
  stage === "trading" ? -priority : priority;

const earlierOf = (a, b) =>
  a === null || (b !== null && placeOf(b) < placeOf(a)) ? b : a;

/**
 * The orders that wait to trade in one market. They are outside the book, which therefore never crosses. Each has a
 * stage, and they take their turns as if no command had ever run out of steps:
 *
 * 1. `trading`: the order that has begun, and ran out of steps
 * 2. `fired`: stops that have not tried yet, and `retrying`: those that wait for a price that they can take
 * 3. `queued`: orders that came while others had their turn
 */
export class Line {
  size = 0;

  #market;
  #orders = { trading: new WaitingList(), queued: new WaitingList() };
  #stops = { last: listsBySide(), mark: listsBySide() };

  constructor(market) {
    this.#market = market;
  }

  /** Whether a new order must wait. */
  get isBusy() {
    const { stopsOnLastPrice, stopsOnMark } = this.#market;

    return (
      stopsOnLastPrice.isBehind || stopsOnMark.isBehind || this.next() !== null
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

    const { last, mark } = this.#stops;

    return (
      this.#orders.trading.firstMetBy(NOTHING) ??
      earlierOf(
        this.#nextStop(last),
        this.#market.indexFresh ? this.#nextStop(mark) : null,
      ) ??
      this.#orders.queued.firstMetBy(NOTHING)
    );
  }

  /** Stops are kept apart by what they may have to wait for: a fresh index, and depth on their side. */
  #listOf({ trigger, stage, mode, side }) {
    return trigger === null
      ? this.#orders[stage]
      : this.#stops[MODES[mode].stopsWatch][side];
  }

  #nextStop({ buy, sell }) {
    return earlierOf(this.#nextOn("buy", buy), this.#nextOn("sell", sell));
  }

  #nextOn(side, list) {
    if (list.isEmpty) return null;

    const stop = list.firstMetBy(offerTo(this.#market, side));

    return stop && this.#market.takesStops(side, stop.remaining) ? stop : null;
  }
}
