const NOTHING = { size: 0n, worth: 0n };

/**
 * Sizes at prices, summed from any price upwards in as many steps as a price has bits. It is a Fenwick tree, with
 * only its used nodes in a Map. A `worth` is price × size, not yet scaled back.
 */
export class SizesByPrice {
  #nodes = new Map();
  #highestKey = 0n;

  /** A negative size takes it out again. */
  add(price, size) {
    if (price >= this.#highestKey) this.#highestKey = price + 1n;

    for (let key = price + 1n; key > 0n; key &= key - 1n) {
      const sums = plus(this.#nodes.get(key), { size, worth: price * size });

      if (sums.size === 0n) this.#nodes.delete(key);
      else this.#nodes.set(key, sums);
    }
  }

  /** The `{ size, worth }` at `price` and above. */
  from(price) {
    let sums = NOTHING;
    for (let key = price + 1n; key <= this.#highestKey; key += key & -key) {
      if (this.#nodes.has(key)) sums = plus(this.#nodes.get(key), sums);
    }

    return sums;
  }

  below(price) {
    const [all, upper] = [this.from(0n), this.from(price)];

    return { size: all.size - upper.size, worth: all.worth - upper.worth };
  }
}

function plus(sums, { size, worth }) {
  return sums
    ? { size: sums.size + size, worth: sums.worth + worth }
    : { size, worth };
}
