/** A subaccount's open orders, oldest first. They are linked through themselves, since a Set is slow to churn. */
export class OrderList {
  size = 0;

  #oldest = null;
  #newest = null;

  /** How many of them have each `clientOrderId`. It is made at the first question, which most owners never ask. */
  #clientIdCounts = null;

  add(order) {
    order.older = this.#newest;
    if (this.#newest === null) this.#oldest = order;
    else this.#newest.newer = order;

    this.#newest = order;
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
