import { Heap } from "../heap.js";
import { IdTable } from "./id-table.js";

// A side keeps at most SPARE_LEVELS emptied levels, plus SPARES_PER_LEVEL for each one in use.
const SPARE_LEVELS = 256;
const SPARES_PER_LEVEL = 3;

/** The orders at one price, oldest first, linked through the orders themselves. A better price has a higher rank. */
class Level {
  constructor(side, priceTicks, rank) {
    this.side = side;
    this.priceTicks = priceTicks;
    this.rank = rank;
    this.first = null;
    this.last = null;
    this.lots = 0;
    this.changed = false;

    this.id = priceTicks;
    this.nextInBucket = null;

    this.isRanked = false;
    this.place = 0;
  }
}

class BestFirst extends Heap {
  comesFirst(a, b) {
    return a.rank > b.rank;
  }
}

/**
 * The price levels of one side. Orders keep coming back to the same prices, so an emptied level is kept for the
 * next one, and leaves the ranking only when it comes to the top.
 */
export class BookSide {
  /** The best level that has orders, or null. */
  best = null;

  #rankSign;
  #byPrice = new IdTable();
  #ranking = new BestFirst();
  #usedCount = 0;
  #changed = [];

  constructor(isBuy) {
    this.#rankSign = isBuy ? 1 : -1;
  }

  lotsAt(priceTicks) {
    return this.#byPrice.get(priceTicks)?.lots ?? 0;
  }

  /** Gives the level at that price. */
  addLots(priceTicks, lots) {
    const level = this.#byPrice.get(priceTicks) ?? this.#newLevel(priceTicks);

    if (level.lots === 0) this.#startUsing(level);
    this.#count(level, lots);

    return level;
  }

  removeLots(level, lots) {
    this.#count(level, -lots);
    if (level.lots === 0) this.#stopUsing(level);
  }

  /** Those that have orders, best first. */
  levels() {
    return this.#ranking.nodes
      .filter(({ lots }) => lots > 0)
      .sort((a, b) => b.rank - a.rank);
  }

  /** The same one at a time, at the cost of only those that are taken. The side must not change meanwhile. */
  *bestFirst() {
    const { nodes } = this.#ranking;
    const frontier = new BestFirst();
    const reach = (at) =>
      at < nodes.length && frontier.add({ at, rank: nodes[at].rank, place: 0 });

    for (reach(0); frontier.first !== null;) {
      const { at } = frontier.first;
      frontier.remove(frontier.first);
      reach(2 * at + 1);
      reach(2 * at + 2);

      if (nodes[at].lots > 0) yield nodes[at];
    }
  }

  get hasChanges() {
    return this.#changed.length > 0;
  }

  takeChanges() {
    const changed = this.#changed;
    this.#changed = [];
    for (const level of changed) level.changed = false;

    // Only now, so that no price has two levels among the changes.
    const spareCount = this.#byPrice.size - this.#usedCount;
    if (spareCount > SPARE_LEVELS + SPARES_PER_LEVEL * this.#usedCount) {
      this.#forgetSpares();
    }

    return changed;
  }

  #count(level, lots) {
    level.lots += lots;
    if (!level.changed) this.#changed.push(level);
    level.changed = true;
  }

  #newLevel(priceTicks) {
    const level = new Level(this, priceTicks, priceTicks * this.#rankSign);
    this.#byPrice.add(level);

    return level;
  }

  #startUsing(level) {
    this.#usedCount += 1;
    if (level.isRanked) return;

    level.isRanked = true;
    this.#ranking.add(level);
    this.best = this.#ranking.first;
  }

  #stopUsing(level) {
    this.#usedCount -= 1;
    if (level !== this.best) return;

    while (this.#ranking.first?.lots === 0) this.#unrank(this.#ranking.first);
    this.best = this.#ranking.first;
  }

  #unrank(level) {
    level.isRanked = false;
    this.#ranking.remove(level);
  }

  #forgetSpares() {
    for (const level of this.#byPrice.entries()) {
      if (level.lots > 0) continue;

      this.#byPrice.delete(level);
      if (level.isRanked) this.#unrank(level);
    }
  }
}
