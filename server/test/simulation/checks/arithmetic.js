export const UNIT = 10n ** 8n;

export const ceiling = (value, divisor) => (value + divisor - 1n) / divisor;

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
