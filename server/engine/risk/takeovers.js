import {
  ONE,
  divideUp,
  max,
  priceAfterLosing,
  unrealizedPnl,
} from "@tare/rules";
import { PriceWatch } from "../markets/price-watch.js";
import { SizesByPrice } from "./sizes-by-price.js";

/** By a position's side: the sign of what a rise earns it, and the moves by which it `gains` and `loses`. */
export const SIDES = {
  long: { sign: 1n, gains: "rising", loses: "falling", opposite: "short" },
  short: { sign: -1n, gains: "falling", loses: "rising", opposite: "long" },
};

/** The price at which a position's margin is gone. Rounding to the tick leaves a little of it. */
export function bankruptcyPrice(position) {
  const { tickSize } = position.market.instrument;
  const least = position.side === "long" ? tickSize : 0n;

  return max(least, priceAfterLosing(position, position.margin, tickSize));
}

/** Exactly, so that a coarse tick makes no gap. */
export const isBankruptAt = (position, price) =>
  position.margin + unrealizedPnl(position, price) < 0n;

/** The longs, or the shorts, that the insurance fund has taken over in one market and not yet closed. */
export class Takeovers {
  /** Since when the book has had its chance: a reopening, the end of a gap, or the last sale to a provider. */
  offeredSince = 0;

  /** Both by their bankruptcy prices. */
  byLoss = new PriceWatch();
  #byGain = new PriceWatch();

  #side;
  #byAge = [];
  #closedCount = 0;
  #sums = new SizesByPrice();

  constructor(side) {
    this.#side = SIDES[side];
  }

  get count() {
    return this.byLoss.size;
  }

  get oldest() {
    return this.count > 0 ? this.#byAge[this.#closedCount] : null;
  }

  /** For a new position, and after each change of one. */
  set(position) {
    const { size } = position;
    const price = bankruptcyPrice(position);

    if (position.summed) this.#uncount(position);
    else this.#byAge.push(position);

    position.summed = { price, size };
    this.#sums.add(price, size);
    this.byLoss.set(position, this.#side.loses, price);
    this.#byGain.set(position, this.#side.gains, price);
  }

  delete(position) {
    this.#uncount(position);
    this.byLoss.delete(position);
    this.#byGain.delete(position);

    while (this.#byAge[this.#closedCount]?.summed === null)
      this.#closedCount += 1;
    if (2 * this.#closedCount < this.#byAge.length) return;

    this.#byAge = this.#byAge.slice(this.#closedCount);
    this.#closedCount = 0;
  }

  /** One that can be closed at `price` without a loss, or null. */
  coveredAt(price) {
    return this.#byGain.firstReached(this.#side.gains, price);
  }

  /** The one that loses most on each unit at `price`, or null if none loses. */
  deepestAt(price) {
    return this.byLoss.firstReached(this.#side.loses, price + this.#side.sign);
  }

  /** What the fund would pay to close them all at `price`. A gain makes up for nothing, as in the budget. */
  shortfallAt(price) {
    if (this.deepestAt(price) === null) return 0n;

    const { sign } = this.#side;
    const { size, worth } =
      sign > 0n ? this.#sums.from(price) : this.#sums.below(price);

    return divideUp(sign * (worth - size * price), ONE);
  }

  #uncount(position) {
    const { price, size } = position.summed;

    this.#sums.add(price, -size);
    position.summed = null;
  }
}

/** What the fund loses on each unit of a position that it closes at `price`. Negative for a gain. */
export const unitLoss = (position, price) =>
  SIDES[position.side].sign * (bankruptcyPrice(position) - price);
