/** The `need` of one who takes their turn whatever is offered. */
export const NOTHING = -Infinity;

function refreshed(node) {
  const { need, earlier, later } = node;

  node.leastNeed = need;
  if (earlier?.leastNeed < node.leastNeed) node.leastNeed = earlier.leastNeed;
  if (later?.leastNeed < node.leastNeed) node.leastNeed = later.leastNeed;

  return node;
}

/** All of `front` comes before all of `back`. */
function join(front, back) {
  if (front === null || back === null) return front ?? back;

  if (front.weight > back.weight) {
    front.later = join(front.later, back);
    return refreshed(front);
  }

  back.earlier = join(front, back.earlier);
  return refreshed(back);
}

/** Into those before `priority`, and the others. */
function split(node, priority) {
  if (node === null) return [null, null];

  if (node.priority < priority) {
    const [front, back] = split(node.later, priority);
    node.later = front;
    return [refreshed(node), back];
  }

  const [front, back] = split(node.earlier, priority);
  node.earlier = back;
  return [front, refreshed(node)];
}

/**
 * Items that wait, in the order of their whole-numbered priorities, until an offer meets their need. Those whose
 * need is not met cost nothing to pass over. It is a treap: no result depends on its random weights.
 */
export class WaitingList {
  #root = null;

  get isEmpty() {
    return this.#root === null;
  }

  add(item, priority, need) {
    const [front, back] = split(this.#root, priority);
    const node = {
      item,
      priority,
      need,
      leastNeed: need,
      weight: Math.random(),
      earlier: null,
      later: null,
    };

    this.#root = join(join(front, node), back);
  }

  delete(priority) {
    const [front, rest] = split(this.#root, priority);
    const [, back] = split(rest, priority + 1);

    this.#root = join(front, back);
  }

  /** The earliest item whose need is at most `offer`, or null. */
  firstMetBy(offer) {
    let node = this.#root;

    while (node?.leastNeed <= offer) {
      if (node.earlier?.leastNeed <= offer) node = node.earlier;
      else if (node.need <= offer) return node.item;
      else node = node.later;
    }

    return null;
  }
}
