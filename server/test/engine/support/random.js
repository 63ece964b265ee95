/** Mulberry32: the same seed gives the same choices on every machine. */
export class Random {
  #state;

  constructor(seed) {
    this.#state = seed | 0;
  }

  /** From 0 up to, but not including, 1. */
  fraction() {
    this.#state = (this.#state + 0x6d2b79f5) | 0;

    let bits = Math.imul(this.#state ^ (this.#state >>> 15), this.#state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);

    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  chance(probability) {
    return this.fraction() < probability;
  }

  integer(least, most) {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  /** Undefined if there is nothing to pick. */
  pick(items) {
    return items[this.integer(0, items.length - 1)];
  }

  row(table) {
    return this.pick([...table.values()]);
  }

  /** Between two percentages of a BigInt, with digits enough to need rounding. */
  percentOf(units, least, most) {
    const millionths = Math.round(
      1e6 * (least + this.fraction() * (most - least)),
    );

    return (units * BigInt(millionths)) / 100_000_000n;
  }
}
