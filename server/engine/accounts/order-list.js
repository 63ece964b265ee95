/** A subaccount's open orders, oldest first. They are linked through themselves, since a Set is slow to churn. */
export class OrderList {
  size = 0;

  #oldest = null;
  #newest = null;

  /** How many of them have each `clientOrderId`. It is made at the first question, which most owners never ask. */
  #clientIdCounts = null;

  add(order) {
    let older = this.#newest;
    let newer = null;

    // Only a load lists orders out of turn.
    while (older !== null && older.id > order.id) {
      newer = older;
      older = older.older;
    }

    order.older = older;
    order.newer = newer;
    if (older === null) this.#oldest = order;
    else older.newer = order;
    if (newer === null) this.#newest = order;
    else newer.older = order;

    this.size += 1;
    this.#countClientId(order, 1);
  }

  delete(order) {
    const { older, newer } = order;

    if (older === null) this.#oldest = newer;
    else older.newer = newer;
    if (newer === null) this.#newest = older;
    else newer.older = older;

    order.older = null;
    order.newer = null;
    this.size -= 1;
    this.#countClientId(order, -1);
  }

  hasClientId(clientOrderId) {
    if (this.#clientIdCounts === null) {
      this.#clientIdCounts = new Map();
      for (const order of this) this.#countClientId(order, 1);
    }

    return this.#clientIdCounts.has(clientOrderId);
  }

  #countClientId(order, change) {
    const counts = this.#clientIdCounts;
    if (counts === null) return;

    const count = (counts.get(order.clientOrderId) ?? 0) + change;
    if (count === 0) counts.delete(order.clientOrderId);
    else counts.set(order.clientOrderId, count);
  }

  /** Goes over a copy, so the caller may end orders on the way. */
  [Symbol.iterator]() {
    const orders = [];
    for (let order = this.#oldest; order !== null; order = order.newer) {
      orders.push(order);
    }

    return orders.values();
  }
}
