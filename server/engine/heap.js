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

    while (2 * place + 1 < nodes.length) {
      const child = this.#firstChildOf(place);
      if (!this.comesFirst(nodes[child], node)) break;

      place = this.#moveInto(place, child);
    }

    nodes[place] = node;
    node.place = place;
  }

  #firstChildOf(place) {
    const { nodes } = this;
    const left = 2 * place + 1;
    const right = left + 1;
    if (right === nodes.length) return left;

    return this.comesFirst(nodes[right], nodes[left]) ? right : left;
  }

  /** Fills the gap at `place` with the node at `from`, which is then the gap. */
  #moveInto(place, from) {
    this.nodes[place] = this.nodes[from];
    this.nodes[place].place = place;

    return from;
  }
}
