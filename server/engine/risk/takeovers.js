import { max, multiplyDown, priceAfterLosing } from "@tare/rules";
import { PriceWatch } from "../markets/price-watch.js";

/** The price at which a position's margin is gone. Rounding to the tick leaves a little of it. */
export function bankruptcyPrice(position) {
  const { tickSize } = position.market.instrument;
  const least = position.side === "long" ? tickSize : 0n;

  return max(least, priceAfterLosing(position, position.margin, tickSize));
}

const NOTHING = { size: 0n, value: 0n };

/** The longs, or the shorts, that the insurance fund has taken over in one market and not yet closed. */
export class Takeovers {
  /** Since when the book has had its chance: the market's reopening, or the last sale to a provider. */
  offeredSince = 0;

  #isLong;
  #byAge = [];
  #closedCount = 0;
  #byPrice = new PriceWatch();

  /** Each position's size and its value at its bankruptcy price, and their sums. */
  #counted = new Map();
  #size = 0n;
  #value = 0n;

  constructor(side) {
    this.#isLong = side === "long";
  }

  get count() {
    return this.#counted.size;
  }

  get oldest() {
    while (this.#byAge[this.#closedCount]?.size === 0n) this.#closedCount += 1;

    return this.#byAge[this.#closedCount] ?? null;
  }

  /** For a new position, and after each change of one. */
  set(position) {
    const { size, cost, margin } = position;
    const figures = {
      size,
      value: this.#isLong ? cost - margin : cost + margin,
    };

    if (!this.#counted.has(position)) this.#byAge.push(position);
    this.#recount(position, figures);
    this.#counted.set(position, figures);
    this.#byPrice.set(position, this.#gainDirection, bankruptcyPrice(position));
  }

  delete(position) {
    this.#recount(position, NOTHING);
    this.#counted.delete(position);
    this.#byPrice.delete(position);

    if (this.count > 0) return;
    this.#byAge = [];
    this.#closedCount = 0;
  }

  values() {
    return this.#counted.keys();
  }

  /** One that can be closed at `price` without a loss, or null. */
  coveredAt(price) {
    return this.#byPrice.firstReached(this.#gainDirection, price);
  }

  /** What it would cost the fund to close them all at `price`. */
  shortfallAt(price) {
    const longsLoss = this.#value - multiplyDown(this.#size, price);

    return max(0n, this.#isLong ? longsLoss : -longsLoss);
  }

  get #gainDirection() {
    return this.#isLong ? "rising" : "falling";
  }

  #recount(position, { size, value }) {
    const before = this.#counted.get(position) ?? NOTHING;

    this.#size += size - before.size;
    this.#value += value - before.value;
  }
}

/** What the fund loses on each unit of a position that it closes at `price`. Negative for a gain. */
export function unitLoss(position, price) {
  const longsLoss = bankruptcyPrice(position) - price;

  return position.side === "long" ? longsLoss : -longsLoss;
}
