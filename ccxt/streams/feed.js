import { OperationFailed } from "ccxt";

export const MAX_UNREAD = 20_000;

/**
 * The latest items of a stream, and for each reader those that it has yet to take. A later item replaces an earlier one
 * with its key. ccxt does not export its own caches.
 */
export class Feed {
  /** The last to change comes last. */
  items = [];

  #byKey = new Map();
  #readers = new Map();
  #keyOf;
  #limit;

  constructor(keyOf, limit = Infinity) {
    this.#keyOf = keyOf;
    this.#limit = limit;
  }

  get(key) {
    return this.#byKey.get(key);
  }

  hasReader(name) {
    return this.#readers.has(name);
  }

  add(item) {
    const { items } = this;
    const key = this.#keyOf(item);

    if (this.#byKey.has(key)) items.splice(items.lastIndexOf(this.get(key)), 1);
    this.#byKey.set(key, item);
    if (items.push(item) > this.#limit)
      this.#byKey.delete(this.#keyOf(items.shift()));

    for (const reader of this.#readers.values()) this.#offer(reader, item);
  }

  /** What that reader has not had yet. A new one starts with the items that are kept. */
  take(name, isWanted = () => true) {
    const { unread } = this.#readers.get(name) ?? this.#join(name, isWanted);

    if (!unread) {
      this.#readers.set(name, { isWanted, unread: new Map() });
      throw new OperationFailed(
        `tare dropped more than ${MAX_UNREAD} updates that nobody was watching for. Fetch what you missed`,
      );
    }

    const news = [...unread.values()];
    unread.clear();
    return news;
  }

  clear() {
    this.items.length = 0;
    this.#byKey.clear();
    this.#readers.clear();
  }

  #join(name, isWanted) {
    const reader = { isWanted, unread: new Map() };
    this.#readers.set(name, reader);

    for (const item of this.items) this.#offer(reader, item);
    return reader;
  }

  #offer(reader, item) {
    if (!reader.unread || !reader.isWanted(item)) return;

    reader.unread.set(this.#keyOf(item), item);
    if (reader.unread.size > MAX_UNREAD) reader.unread = null;
  }
}
