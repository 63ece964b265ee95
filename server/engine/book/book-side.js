const CHUNK_SIZE = 32;

/** The orders at one price, oldest first, linked through the orders themselves. A better price has a higher rank. */
class Level {
  constructor(priceTicks, rank) {
    this.priceTicks = priceTicks;
    this.rank = rank;
    this.first = null;
    this.last = null;
    this.lots = 0;
    this.changed = false;
    this.chunk = null;
    this.slot = 0;
  }
}

/** The levels in one range of prices. They are few enough to search, and in no order, so none has to make room. */
class Chunk {
  levels = [];

  /** Side by side in memory, which the levels are not. */
  #ranks = [];

  constructor(levels) {
    for (const level of levels) this.add(level);
  }

  find(rank) {
    for (let slot = 0; slot < this.#ranks.length; slot += 1) {
      if (this.#ranks[slot] === rank) return this.levels[slot];
    }

    return null;
  }

  findBest() {
    const ranks = this.#ranks;
    if (ranks.length === 0) return null;

    let best = 0;
    for (let slot = 1; slot < ranks.length; slot += 1) {
      if (ranks[slot] > ranks[best]) best = slot;
    }

    return this.levels[best];
  }

  bestFirst() {
    return this.levels.toSorted((a, b) => b.rank - a.rank);
  }

  add(level) {
    level.chunk = this;
    level.slot = this.levels.length;
    this.levels.push(level);
    this.#ranks.push(level.rank);
  }

  remove({ slot }) {
    const last = this.levels.pop();
    const lastRank = this.#ranks.pop();
    if (slot === this.levels.length) return;

    last.slot = slot;
    this.levels[slot] = last;
    this.#ranks[slot] = lastRank;
  }
}

/**
 * The price levels of one side, in chunks that are sorted worst first, so that the busy end is cheap to change. In
 * one sorted array, a new level in a wide book would move thousands of others.
 */
export class BookSide {
  best = null;

  #rankSign;
  #chunks = [new Chunk([])];

  /** The lowest rank that each chunk takes. The first chunk also takes all below that. */
  #floors = [0];

  constructor(isBuy) {
    this.#rankSign = isBuy ? 1 : -1;
  }

  lotsAt(priceTicks) {
    const rank = priceTicks * this.#rankSign;

    return this.#chunks[this.#chunkAt(rank)].find(rank)?.lots ?? 0;
  }

  /** Finds the level, or makes it. */
  levelAt(priceTicks) {
    const rank = priceTicks * this.#rankSign;
    const chunkAt = this.#chunkAt(rank);
    const chunk = this.#chunks[chunkAt];
    const found = chunk.find(rank);
    if (found !== null) return found;

    const level = new Level(priceTicks, rank);
    chunk.add(level);

    if (chunk.levels.length > CHUNK_SIZE) this.#split(chunkAt);
    if (this.best === null || rank > this.best.rank) this.best = level;

    return level;
  }

  removeLevel(level) {
    const { chunk } = level;
    chunk.remove(level);

    if (chunk.levels.length === 0 && this.#chunks.length > 1) {
      const chunkAt = this.#chunkAt(level.rank);
      this.#chunks.splice(chunkAt, 1);
      this.#floors.splice(chunkAt, 1);
    }
    if (level === this.best) this.best = this.#chunks.at(-1).findBest();
  }

  /** Best first. */
  *levels() {
    for (const chunk of this.#chunks.toReversed()) yield* chunk.bestFirst();
  }

  /** A binary search that multiplies where it could branch: the processor would guess half the branches wrong. */
  #chunkAt(rank) {
    const floors = this.#floors;
    let first = 0;
    let count = floors.length;

    while (count > 1) {
      const half = count >> 1;
      first += half * Number(floors[first + half] <= rank);
      count -= half;
    }

    return first;
  }

  #split(chunkAt) {
    const better = this.#chunks[chunkAt].bestFirst();
    const worse = better.splice(CHUNK_SIZE / 2);

    this.#chunks.splice(chunkAt, 1, new Chunk(worse), new Chunk(better));
    this.#floors.splice(chunkAt + 1, 0, better.at(-1).rank);
  }
}
