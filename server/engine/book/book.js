import { BookSide } from "./book-side.js";

/** What the book and the order table need of an order. Ticks and lots are exact integers. */
export class BookEntry {
  constructor(id, isBuy, priceTicks, remainingLots) {
    this.id = id;
    this.isBuy = isBuy;
    this.priceTicks = priceTicks;
    this.remainingLots = remainingLots;
    this.level = null;
    this.previous = null;
    this.next = null;
    this.nextInBucket = null;
  }
}

/** Resting orders in price, then time priority. It knows nothing of money. */
export class Book {
  bids = new BookSide(true);
  asks = new BookSide(false);

  #changedBids = [];
  #changedAsks = [];

  sideOf(isBuy) {
    return isBuy ? this.bids : this.asks;
  }

  /** The resting order that `taker` would trade with next, or null. */
  nextMatch({ isBuy, priceTicks }) {
    const level = this.sideOf(!isBuy).best;
    if (level === null) return null;

    const crosses = isBuy
      ? level.priceTicks <= priceTicks
      : level.priceTicks >= priceTicks;
    return crosses ? level.first : null;
  }

  add(entry) {
    const level = this.sideOf(entry.isBuy).levelAt(entry.priceTicks);

    entry.level = level;
    entry.previous = level.last;
    if (level.last === null) level.first = entry;
    else level.last.next = entry;
    level.last = entry;

    this.#count(entry, entry.remainingLots);
  }

  /** Takes lots off an entry, resting or not. A resting one keeps its place until none are left. */
  reduce(entry, lots) {
    entry.remainingLots -= lots;
    if (entry.level === null) return;

    this.#count(entry, -lots);
    if (entry.remainingLots === 0) this.#unlink(entry);
  }

  remove(entry) {
    this.reduce(entry, entry.remainingLots);
  }

  get hasChanges() {
    return this.#changedBids.length > 0 || this.#changedAsks.length > 0;
  }

  /** The levels that changed since the last call. An emptied one has no lots. */
  takeChanges() {
    return {
      bids: takeLatest(this.#changedBids),
      asks: takeLatest(this.#changedAsks),
    };
  }

  #count({ isBuy, level }, lots) {
    level.lots += lots;
    if (level.changed) return;

    level.changed = true;
    (isBuy ? this.#changedBids : this.#changedAsks).push(level);
  }

  #unlink(entry) {
    const { level, previous, next } = entry;

    if (previous === null) level.first = next;
    else previous.next = next;
    if (next === null) level.last = previous;
    else next.previous = previous;

    entry.level = null;
    entry.previous = null;
    entry.next = null;
    if (level.first === null) this.sideOf(entry.isBuy).removeLevel(level);
  }
}

/** A price that was emptied and used again has had two levels; the later one is the truth. */
function takeLatest(changedLevels) {
  const byPrice = new Map();

  for (const level of changedLevels.splice(0)) {
    level.changed = false;
    byPrice.set(level.priceTicks, level);
  }

  return [...byPrice.values()];
}
