/** A subaccount's open orders, oldest first. They are linked through themselves, since a Set is slow to churn. */
export class OrderList {
  size = 0;

  #oldest = null;
  #newest = null;

  add(order) {
    order.older = this.#newest;
    if (this.#newest === null) this.#oldest = order;
    else this.#newest.newer = order;

    this.#newest = order;
    this.size += 1;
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
