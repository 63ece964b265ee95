const comesFirst = (a, b) =>
  a.key < b.key || (a.key === b.key && a.item.id < b.item.id);

/** A binary min-heap whose nodes know their place, so that any of them can be removed. */
class Heap {
  nodes = [];

  add(node) {
    this.nodes.push(node);
    this.#settle(node, this.nodes.length - 1);
  }

  remove(node) {
    const last = this.nodes.pop();

    if (last !== node) this.#settle(last, node.place);
  }

  rekey(node, key) {
    node.key = key;
    this.#settle(node, node.place);
  }

  #settle(node, from) {
    const { nodes } = this;
    let place = from;

    while (place > 0 && comesFirst(node, nodes[(place - 1) >> 1])) {
      place = this.#moveInto(place, (place - 1) >> 1);
    }

    for (
      let child = 2 * place + 1;
      child < nodes.length;
      child = 2 * place + 1
    ) {
      if (
        child + 1 < nodes.length &&
        comesFirst(nodes[child + 1], nodes[child])
      )
        child += 1;
      if (!comesFirst(nodes[child], node)) break;

      place = this.#moveInto(place, child);
    }

    nodes[place] = node;
    node.place = place;
  }

  /** Fills the gap at `place` with the node at `from`, which is then the gap. */
  #moveInto(place, from) {
    this.nodes[place] = this.nodes[from];
    this.nodes[place].place = place;

    return from;
  }
}

/** Things that wait for a `rising` or `falling` price. A new price costs only as much as it sets off. */
export class PriceWatch {
  #rising = new Heap();
  #falling = new Heap();
  #nodes = new Map();

  get size() {
    return this.#nodes.size;
  }

  set(item, direction, price) {
    const heap = direction === "rising" ? this.#rising : this.#falling;
    const key = direction === "rising" ? price : -price;
    const watched = this.#nodes.get(item);

    if (watched?.heap === heap) {
      heap.rekey(watched, key);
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
    for (let item = this.#nextDue(price); item; item = this.#nextDue(price)) {
      this.delete(item);
      yield item;
    }
  }

  #nextDue(price) {
    const [falling] = this.#falling.nodes;
    if (falling && falling.key <= -price) return falling.item;

    const [rising] = this.#rising.nodes;
    return rising && rising.key <= price ? rising.item : null;
  }
}
