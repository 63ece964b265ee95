// A level is `[price, size]`. In a change, a size of zero removes the level.

const IS_BETTER = { bids: (a, b) => a > b, asks: (a, b) => a < b };
const SIDES = Object.keys(IS_BETTER);

function setLevel(levels, level, isBetter) {
  const [price, size] = level;
  let low = 0;
  let high = levels.length;

  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBetter(price, levels[middle][0])) low = middle + 1;
    else high = middle;
  }

  if (levels[low]?.[0] !== price) {
    if (size > 0n) levels.splice(low, 0, level);
  } else if (size > 0n) {
    levels[low] = level;
  } else {
    levels.splice(low, 1);
  }
}

/** The sizes at each price of one book. */
export class Depth {
  /** Worst first, so that the busy end is cheap to change. */
  #levels = { bids: [], asks: [] };

  apply(changes) {
    for (const side of SIDES) {
      // A whole book comes best first; backwards, each of its levels lands at the cheap end.
      for (const level of changes[side].toReversed())
        setLevel(this.#levels[side], level, IS_BETTER[side]);
    }
  }

  /** Best first. */
  top(count) {
    const { bids, asks } = this.#levels;

    return {
      bids: bids.slice(-count).reverse(),
      asks: asks.slice(-count).reverse(),
    };
  }
}

function sideChanges(before, after, isBetter) {
  const changes = [];
  let at = 0;

  for (const level of after) {
    const [price, size] = level;

    while (at < before.length && isBetter(before[at][0], price))
      changes.push([before[at++][0], 0n]);

    const sizeBefore = before[at]?.[0] === price ? before[at++][1] : 0n;
    if (size !== sizeBefore) changes.push(level);
  }

  return [...changes, ...before.slice(at).map(([price]) => [price, 0n])];
}

/** The changes that lead from one `top` to another. */
export const changesBetween = (before, after) => ({
  bids: sideChanges(before.bids, after.bids, IS_BETTER.bids),
  asks: sideChanges(before.asks, after.asks, IS_BETTER.asks),
});
