const CHUNK_SIZE = 128;

/** The orders at one price, oldest first, linked through the orders themselves. */
class Level {
  first = null;
  last = null;
  lots = 0;
  changed = false;

  constructor(priceTicks) {
    this.priceTicks = priceTicks;
  }
}

/** The first position in the ascending `ranks` whose value is `rank` or more. */
function positionOf(ranks, rank) {
  let low = 0;
  let high = ranks.length;

  while (low < high) {
    const middle = (low + high) >> 1;
    if (ranks[middle] < rank) low = middle + 1;
    else high = middle;
  }

  return low;
}

/**
 * The price levels of one side, worst first, so that the busy end is cheap to change. They are kept in chunks:
 * in one flat array, a new level in a wide book would move thousands of others.
 */
export class BookSide {
  best = null;

  #rankSign;
  #chunks = [{ ranks: [], levels: [] }];

  /** The highest rank that each chunk takes; the last chunk takes the rest. */
  #ceilings = [];

  constructor(isBuy) {
    this.#rankSign = isBuy ? 1 : -1;
  }

  lotsAt(priceTicks) {
    const rank = priceTicks * this.#rankSign;
    const { ranks, levels } = this.#chunks[positionOf(this.#ceilings, rank)];
    const at = positionOf(ranks, rank);

    return at < ranks.length && ranks[at] === rank ? levels[at].lots : 0;
  }

  /** Finds the level, or makes it. */
  levelAt(priceTicks) {
    const rank = priceTicks * this.#rankSign;
    const chunkAt = positionOf(this.#ceilings, rank);
    const { ranks, levels } = this.#chunks[chunkAt];
    const at = positionOf(ranks, rank);
    if (at < ranks.length && ranks[at] === rank) return levels[at];

    const level = new Level(priceTicks);
    ranks.splice(at, 0, rank);
    levels.splice(at, 0, level);

    if (ranks.length > CHUNK_SIZE) this.#split(chunkAt);
    this.#findBest();

    return level;
  }

  removeLevel(level) {
    const rank = level.priceTicks * this.#rankSign;
    const chunkAt = positionOf(this.#ceilings, rank);
    const { ranks, levels } = this.#chunks[chunkAt];
    const at = positionOf(ranks, rank);

    ranks.splice(at, 1);
    levels.splice(at, 1);

    if (ranks.length === 0 && this.#chunks.length > 1) {
      this.#chunks.splice(chunkAt, 1);
      this.#ceilings.splice(Math.min(chunkAt, this.#ceilings.length - 1), 1);
    }
    this.#findBest();
  }

  /** Best first. */
  *levels() {
    for (const { levels } of this.#chunks.toReversed()) {
      yield* levels.toReversed();
    }
  }

  #split(chunkAt) {
    const { ranks, levels } = this.#chunks[chunkAt];
    const half = ranks.length >> 1;
    const upper = { ranks: ranks.splice(half), levels: levels.splice(half) };

    this.#chunks.splice(chunkAt + 1, 0, upper);
    this.#ceilings.splice(chunkAt, 0, ranks[half - 1]);
  }

  #findBest() {
    const { levels } = this.#chunks[this.#chunks.length - 1];

    this.best = levels.length > 0 ? levels[levels.length - 1] : null;
  }
}
