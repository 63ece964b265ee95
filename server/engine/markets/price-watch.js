import { Heap } from "../heap.js";

class LowestKeyFirst extends Heap {
  comesFirst(a, b) {
    return a.key < b.key || (a.key === b.key && a.item.id < b.item.id);
  }
}

/** Things that wait for a `rising` or `falling` price. A new price costs only as much as it sets off. */
export class PriceWatch {
  #rising = new LowestKeyFirst();
  #falling = new LowestKeyFirst();
  #nodes = new Map();

  get size() {
    return this.#nodes.size;
  }

  set(item, direction, price) {
    const heap = direction === "rising" ? this.#rising : this.#falling;
    const key = direction === "rising" ? price : -price;
    const watched = this.#nodes.get(item);

    if (watched?.heap === heap) {
      if (watched.key === key) return;

      watched.key = key;
      heap.update(watched);
      return;
    }

    const node = { item, heap, key, place: 0 };
    watched?.heap.remove(watched);
    heap.add(node);
    this.#nodes.set(item, node);
  }

  delete(item) {
    const node = this.#nodes.get(item);
    if (!node) return;

    node.heap.remove(node);
    this.#nodes.delete(item);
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
}
