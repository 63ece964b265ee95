import { isBetterPeak, trailingTrigger } from "@tare/rules";

const isTighter = (a, b) =>
  a.trail < b.trail || (a.trail === b.trail && a.stop.id < b.stop.id);

/**
 * Finds the trailing stop of one side that fires next. A new peak costs the same for any number of them.
 *
 * The stops lie in a binary tree in no order, laid out in an array as a heap is. Each node sums up its subtree: its
 * `worstPeak`, the node with the `tightest` trail, and the one with the `nearest` trigger. A new peak can bring only
 * the tightest to the front, so it is applied to the root alone, and handed down when a path is next walked.
 */
export class TrailTree {
  #side;
  #nodes = [];
  #places = new Map();

  constructor(side) {
    this.#side = side;
  }

  get root() {
    return this.#nodes.length > 0 ? this.#nodes[0] : null;
  }

  add(stop) {
    const { trailDelta, peakPrice, triggerPrice } = stop.trigger;
    const place = this.#nodes.length;

    this.#handDownTo(place);
    this.#put(place, {
      stop,
      trail: trailDelta,
      peak: peakPrice,
      trigger: triggerPrice,
      worstPeak: peakPrice,
      tightest: null,
      nearest: null,
      nearestTrigger: triggerPrice,
    });
  }

  /** The last node fills the gap. */
  delete(stop) {
    const place = this.#places.get(stop);
    if (place === undefined) return;

    const lastPlace = this.#nodes.length - 1;
    this.#handDownTo(lastPlace);
    this.#handDownTo(place);
    this.#handDownFrom(place);

    const last = this.#nodes.pop();
    this.#places.delete(stop);
    if (lastPlace > 0) this.#sumUpFrom((lastPlace - 1) >> 1);
    if (place < lastPlace) this.#put(place, last);
  }

  /** Says whether `price` is a new peak for any stop. */
  raisePeaks(price) {
    return this.root !== null && this.#raise(this.root, price);
  }

  #raise(node, price) {
    const side = this.#side;
    if (!isBetterPeak(price, node.worstPeak, side)) return false;

    node.worstPeak = price;
    if (isBetterPeak(price, node.peak, side)) {
      node.peak = price;
      node.trigger = trailingTrigger(price, node.trail, side);
    }

    const { tightest } = node;
    this.#offer(node, tightest, trailingTrigger(price, tightest.trail, side));

    return true;
  }

  /** Makes `rival` the nearest of the node's subtree, if its trigger is. */
  #offer(node, rival, trigger) {
    const isNearer =
      trigger === node.nearestTrigger
        ? isTighter(rival, node.nearest)
        : isBetterPeak(trigger, node.nearestTrigger, this.#side);
    if (!isNearer) return;

    node.nearest = rival;
    node.nearestTrigger = trigger;
  }

  #put(place, node) {
    this.#nodes[place] = node;
    this.#places.set(node.stop, place);
    this.#sumUpFrom(place);
  }

  #childrenOf(place) {
    return this.#nodes.slice(2 * place + 1, 2 * place + 3);
  }

  #handDownTo(place) {
    if (place === 0) return;

    const parent = (place - 1) >> 1;
    this.#handDownTo(parent);
    this.#handDownFrom(parent);
  }

  #handDownFrom(place) {
    const { worstPeak } = this.#nodes[place];

    for (const child of this.#childrenOf(place)) this.#raise(child, worstPeak);
  }

  #sumUpFrom(place) {
    const node = this.#nodes[place];
    node.worstPeak = node.peak;
    node.tightest = node;
    node.nearest = node;
    node.nearestTrigger = node.trigger;

    for (const child of this.#childrenOf(place)) {
      if (isBetterPeak(node.worstPeak, child.worstPeak, this.#side))
        node.worstPeak = child.worstPeak;
      if (isTighter(child.tightest, node.tightest))
        node.tightest = child.tightest;
      this.#offer(node, child.nearest, child.nearestTrigger);
    }

    if (place > 0) this.#sumUpFrom((place - 1) >> 1);
  }
}
