import { Heap } from "../heap.js";

/** An item's place in one watch. */
class WatchNode {
  constructor(item, heap, key) {
    this.key = key;
    this.id = item.id;
    this.place = 0;
    this.heap = heap;
    this.item = item;
    this.nextOfItem = item.watchNode;
  }
}

class LowestKeyFirst extends Heap {
  comesFirst(a, b) {
    return a.key < b.key || (a.key === b.key && a.id < b.id);
  }
}

/**
 * Things that wait for a `rising` or `falling` price. A new price costs only as much as it sets off.
 *
 * An item has an `id`, and a `watchNode` that starts as null and chains its nodes in all watches. A Map of the items
 * would rebuild itself whole as a cascade empties it.
 */
export class PriceWatch {
  #rising = new LowestKeyFirst();
  #falling = new LowestKeyFirst();

  get size() {
    return this.#rising.nodes.length + this.#falling.nodes.length;
  }

  set(item, direction, price) {
    const heap = direction === "rising" ? this.#rising : this.#falling;
    const key = direction === "rising" ? price : -price;
    const node = this.#nodeOf(item);

    if (node?.heap !== heap) {
      this.delete(item);
      item.watchNode = new WatchNode(item, heap, key);
      heap.add(item.watchNode);
    } else if (node.key !== key) {
      node.key = key;
      heap.update(node);
    }
  }

  delete(item) {
    const node = this.#nodeOf(item);
    if (node === null) return;

    node.heap.remove(node);
    item.watchNode = chainWithout(item.watchNode, node);
  }

  /** Of those that wait in this direction, the one that `price` has passed furthest, or null. */
  firstReached(direction, price) {
    const isRising = direction === "rising";
    const { first } = isRising ? this.#rising : this.#falling;

    return first && first.key <= (isRising ? price : -price)
      ? first.item
      : null;
  }

  /** The price that a move in this direction reaches first, or null. */
  nearestPrice(direction) {
    const isRising = direction === "rising";
    const { first } = isRising ? this.#rising : this.#falling;

    return first && (isRising ? first.key : -first.key);
  }

  firstDue(price) {
    return (
      this.firstReached("falling", price) ?? this.firstReached("rising", price)
    );
  }

  #nodeOf(item) {
    let node = item.watchNode;
    while (node && node.heap !== this.#rising && node.heap !== this.#falling)
      node = node.nextOfItem;

    return node;
  }
}

function chainWithout(first, node) {
  if (first === node) return node.nextOfItem;

  first.nextOfItem = chainWithout(first.nextOfItem, node);
  return first;
}
