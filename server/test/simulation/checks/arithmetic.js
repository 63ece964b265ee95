export const UNIT = 10n ** 8n;

export const ceiling = (value, divisor) => (value + divisor - 1n) / divisor;

export const sumOf = (items, amountOf) =>
  items.reduce((sum, item) => sum + amountOf(item), 0n);

/** As it is for a long or a buy, and negated for a short or a sell. */
export const signed = ({ side }, amount) =>
  side === "long" || side === "buy" ? amount : -amount;

export const closingSide = ({ side }) => (side === "long" ? "sell" : "buy");

/** Not rounded to the tick. */
export const bankruptcyPrice = (position) =>
  ((position.cost - signed(position, position.margin)) * UNIT) / position.size;

/** Running sums under two keys, such as an asset and an account. */
export class Sums {
  #groups = new Map();

  add(group, key, amount) {
    const sums = this.of(group);

    sums.set(key, (sums.get(key) ?? 0n) + amount);
  }

  get(group, key) {
    return this.of(group).get(key) ?? 0n;
  }

  of(group) {
    if (!this.#groups.has(group)) this.#groups.set(group, new Map());

    return this.#groups.get(group);
  }

  forEach(visit) {
    this.#groups.forEach((sums, group) =>
      sums.forEach((sum, key) => visit(group, key, sum)),
    );
  }
}
