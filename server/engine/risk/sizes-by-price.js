const NOTHING = { size: 0n, worth: 0n };
const MAX_UNSUMMED = 64;

/**
 * Sizes at prices, summed from any price upwards in as many steps as a price has bits. It is a Fenwick tree, with
 * only its used nodes in a Map. A `worth` is price × size, not yet scaled back.
 */
export class SizesByPrice {
  #nodes = new Map();
  #highestKey = 0n;

  /** Sizes by price. In a cascade, most are taken out again before anybody asks for a sum. */
  #unsummed = new Map();

  /** A negative size takes it out again. */
  add(price, size) {
    this.#unsummed.set(price, (this.#unsummed.get(price) ?? 0n) + size);
    if (this.#unsummed.size > MAX_UNSUMMED) this.#sumUp();
  }

  /** The `{ size, worth }` at `price` and above. */
  from(price) {
    if (this.#unsummed.size > 0) this.#sumUp();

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

  #sumUp() {
    for (const [price, size] of this.#unsummed) {
      if (size !== 0n) this.#addToTree(price, size);
    }
    this.#unsummed = new Map();
  }

  #addToTree(price, size) {
    const added = { size, worth: price * size };
    if (price >= this.#highestKey) this.#highestKey = price + 1n;

    for (let key = price + 1n; key > 0n; key &= key - 1n) {
      const sums = plus(this.#nodes.get(key), added);

      if (sums.size === 0n) this.#nodes.delete(key);
      else this.#nodes.set(key, sums);
    }
  }
}

function plus(sums, { size, worth }) {
  return sums
    ? { size: sums.size + size, worth: sums.worth + worth }
    : { size, worth };
}
