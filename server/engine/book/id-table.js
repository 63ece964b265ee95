const FIRST_CAPACITY = 128;

/**
 * Users choose prices, so they must not know the number of buckets, or they could fill one with a long chain. No
 * result depends on it. It is odd, which spreads round numbers.
 */
function emptyBuckets(least) {
  const count = (least * (1 + Math.random() / 4)) | 1;

  return new Array(count).fill(null);
}

/**
 * Entries by their integer `id`, chained through their own `nextInBucket`. A Map that sees as many deletes as
 * inserts keeps rebuilding itself, which costs more than the matching does.
 */
export class IdTable {
  size = 0;

  #buckets = emptyBuckets(FIRST_CAPACITY);

  get(id) {
    let entry = this.#buckets[this.#bucketOf(id)];
    while (entry !== null && entry.id !== id) entry = entry.nextInBucket;

    return entry;
  }

  /** In no particular order. */
  entries() {
    const entries = [];

    for (let entry of this.#buckets) {
      for (; entry !== null; entry = entry.nextInBucket) entries.push(entry);
    }

    return entries;
  }

  add(entry) {
    if (2 * this.size > this.#buckets.length) this.#grow();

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

  /** Any number has one, so an id that could never be issued is simply not found. */
  #bucketOf(id) {
    return (Math.abs(id) % this.#buckets.length) | 0;
  }

  #link(entry) {
    const bucket = this.#bucketOf(entry.id);

    entry.nextInBucket = this.#buckets[bucket];
    this.#buckets[bucket] = entry;
  }

  #grow() {
    const entries = this.entries();
    this.#buckets = emptyBuckets(3 * this.#buckets.length);

    for (const entry of entries) this.#link(entry);
  }
}
