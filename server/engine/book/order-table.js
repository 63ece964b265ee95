const FIRST_CAPACITY = 1024;

/**
 * Open orders by id, chained through the orders themselves. A Map that sees as many deletes as inserts keeps
 * rebuilding itself, which costs more than the matching does.
 */
export class OrderTable {
  size = 0;

  #buckets = new Array(FIRST_CAPACITY).fill(null);

  get(id) {
    let entry = this.#buckets[this.#bucketOf(id)];
    while (entry !== null && entry.id !== id) entry = entry.nextInBucket;

    return entry;
  }

  add(entry) {
    if (this.size === this.#buckets.length) this.#grow();

    this.#link(entry);
    this.size += 1;
  }

  delete(entry) {
    const bucket = this.#bucketOf(entry.id);
    let before = this.#buckets[bucket];

    if (before === entry) {
      this.#buckets[bucket] = entry.nextInBucket;
    } else {
      while (before.nextInBucket !== entry) before = before.nextInBucket;
      before.nextInBucket = entry.nextInBucket;
    }

    entry.nextInBucket = null;
    this.size -= 1;
  }

  #bucketOf(id) {
    return id & (this.#buckets.length - 1);
  }

  #link(entry) {
    const bucket = this.#bucketOf(entry.id);

    entry.nextInBucket = this.#buckets[bucket];
    this.#buckets[bucket] = entry;
  }

  #grow() {
    const full = this.#buckets;
    this.#buckets = new Array(full.length * 4).fill(null);

    for (let entry of full) {
      while (entry !== null) {
        const { nextInBucket } = entry;
        this.#link(entry);
        entry = nextInBucket;
      }
    }
  }
}
