const IDS_PER_PAGE = 2 ** 16;

const pageOf = (id) => Math.floor(id / IDS_PER_PAGE);

/**
 * Items by their `id`, which must be added in its order. One Map of them all would now and then rebuild itself whole,
 * and in a cascade of 100,000 positions that stalls every market for as long as twenty slices.
 */
export class PagedSet {
  size = 0;

  #pages = new Map();

  get(id) {
    return this.#pages.get(pageOf(id))?.get(id);
  }

  add(item) {
    const number = pageOf(item.id);
    if (!this.#pages.has(number)) this.#pages.set(number, new Map());

    this.#pages.get(number).set(item.id, item);
    this.size += 1;
  }

  delete({ id }) {
    const page = this.#pages.get(pageOf(id));

    page.delete(id);
    if (page.size === 0) this.#pages.delete(pageOf(id));
    this.size -= 1;
  }

  /** Oldest first. It stays valid while items come and go. */
  *values() {
    for (const page of this.#pages.values()) yield* page.values();
  }

  [Symbol.iterator]() {
    return this.values();
  }
}
