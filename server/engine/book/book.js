import { BookSide } from "./book-side.js";

/** What the book and the table of ids need of an order. Ticks and lots are exact integers. */
export class BookEntry {
  constructor(id, isBuy, priceTicks, remainingLots) {
    this.id = id;
    this.isBuy = isBuy;
    this.priceTicks = priceTicks;
    this.remainingLots = remainingLots;

    /** Its place among those at its price: the lower goes first. */
    this.priority = id;

    /** A level of a provider's ladder: in the book, but never stored. */
    this.isQuote = false;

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
    const side = this.sideOf(entry.isBuy);
    const level = side.addLots(entry.priceTicks, entry.remainingLots);

    // An order that had to wait for its turn passes the quotes that came meanwhile.
    let previous = level.last;
    let next = null;
    while (previous?.isQuote && previous.priority > entry.priority) {
      next = previous;
      previous = previous.previous;
    }

    this.#link(entry, level, previous, next);
  }

  /** Gives an entry the place of another at its price. */
  replace(former, entry) {
    const { level, next } = former;

    level.side.addLots(entry.priceTicks, entry.remainingLots);
    this.#link(entry, level, former, next);
    this.remove(former);
  }

  /** Takes lots off an entry, resting or not. A resting one keeps its place until none are left. */
  reduce(entry, lots) {
    entry.remainingLots -= lots;
    if (entry.level === null) return;

    entry.level.side.removeLots(entry.level, lots);
    if (entry.remainingLots === 0) this.#unlink(entry);
  }

  remove(entry) {
    this.reduce(entry, entry.remainingLots);
  }

  get hasChanges() {
    return this.bids.hasChanges || this.asks.hasChanges;
  }

  /** The levels that changed since the last call. An emptied one has no lots. */
  takeChanges() {
    return { bids: this.bids.takeChanges(), asks: this.asks.takeChanges() };
  }

  #link(entry, level, previous, next) {
    entry.level = level;
    entry.previous = previous;
    entry.next = next;
    if (previous === null) level.first = entry;
    else previous.next = entry;
    if (next === null) level.last = entry;
    else next.previous = entry;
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
  }
}
