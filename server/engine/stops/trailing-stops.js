import {
  followPeak,
  isBetterPeak,
  isTriggeredAt,
  lossDirection,
} from "@tare/rules";
import { TrailTree } from "./trail-tree.js";

/** The first place at which `test` holds, given that it holds for all that follow. The length if there is none. */
function firstPlaceWhere(items, test) {
  let low = 0;
  let high = items.length;

  while (low < high) {
    const middle = (low + high) >> 1;
    if (test(items[middle])) high = middle;
    else low = middle + 1;
  }

  return low;
}

/**
 * The trailing stops on one side that watch one price.
 *
 * A stop's own record has its peak as it was when that record was written. Later ones are in the `#peaks`, each a
 * `{ price, sequence }` that every stop with a lower id has seen. They form a staircase, the oldest and best first:
 * a new one replaces all that it beats, and is stored as one row under its depth.
 */
export class TrailingStops {
  #side;
  #tree;
  #peaks = [];

  constructor(side) {
    this.#side = side;
    this.#tree = new TrailTree(side);
  }

  add(stop) {
    this.followPeak(stop);
    this.#tree.add(stop);
  }

  delete(stop) {
    this.#tree.delete(stop);
  }

  followPeak({ id, trigger }) {
    const at = firstPlaceWhere(this.#peaks, ({ sequence }) => sequence > id);
    if (at === this.#peaks.length) return;

    Object.assign(
      trigger,
      followPeak(trigger, this.#side, this.#peaks[at].price),
    );
  }

  /** Gives the depth of the new peak, or null if every stop has seen a price as good. */
  raisePeaks(seen) {
    if (!this.#tree.raisePeaks(seen.price)) return null;

    const depth = firstPlaceWhere(
      this.#peaks,
      ({ price }) => !isBetterPeak(price, seen.price, this.#side),
    );
    this.#peaks[depth] = seen;
    this.#peaks.length = depth + 1;

    return depth;
  }

  /** Rows come by depth. One that is no newer than the row before it has been beaten. */
  restorePeak({ price, sequence }) {
    if (sequence > (this.#peaks.at(-1)?.sequence ?? 0))
      this.#peaks.push({ price, sequence });
  }

  /** The stop with the nearest trigger, if `price` sets it off. */
  firstDue(price) {
    const { root } = this.#tree;
    const direction = lossDirection(this.#side);
    if (!root || !isTriggeredAt(price, root.nearestTrigger, direction))
      return null;

    this.followPeak(root.nearest.stop);
    return root.nearest.stop;
  }
}
