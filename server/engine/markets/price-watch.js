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

  /** Takes out, one at a time, what `price` has reached, so the caller may change the watch in between. */
  *takeDue(price) {
    for (let item = this.firstDue(price); item; item = this.firstDue(price)) {
      this.delete(item);
      yield item;
    }
  }

  firstDue(price) {
    const falling = this.#falling.first;
    if (falling && falling.key <= -price) return falling.item;

    const rising = this.#rising.first;
    return rising && rising.key <= price ? rising.item : null;
  }
}
