/**
 * A binary heap whose nodes know their `place`, so that any of them can be moved or removed. A subclass orders them
 * with `comesFirst(a, b)`: V8 inlines that, as it would not a function handed to the constructor.
 */
export class Heap {
  nodes = [];

  get first() {
    return this.nodes.length > 0 ? this.nodes[0] : null;
  }

  add(node) {
    this.nodes.push(node);
    this.#settle(node, this.nodes.length - 1);
  }

  remove(node) {
    const last = this.nodes.pop();

    if (last !== node) this.#settle(last, node.place);
  }

  /** For a node whose key has changed. */
  update(node) {
    this.#settle(node, node.place);
  }

  #settle(node, from) {
    const { nodes } = this;
    let place = from;

    while (place > 0 && this.comesFirst(node, nodes[(place - 1) >> 1])) {
      place = this.#moveInto(place, (place - 1) >> 1);
    }

    for (
      let child = 2 * place + 1;
      child < nodes.length;
      child = 2 * place + 1
    ) {
      if (
        child + 1 < nodes.length &&
        this.comesFirst(nodes[child + 1], nodes[child])
      )
        child += 1;
      if (!this.comesFirst(nodes[child], node)) break;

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
