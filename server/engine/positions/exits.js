// Keeps the orders that close a position in step with it.

import { closingSide, min } from "@tare/rules";
import {
  NO_HOLDS,
  cancelBecause,
  notifyOfOrder,
  resizeOrder,
  setHolds,
  touchOrder,
} from "../orders/lifecycle.js";

function nearestFirst(a, b) {
  const priceGap = a.isBuy
    ? b.priceTicks - a.priceTicks
    : a.priceTicks - b.priceTicks;

  return priceGap || a.priority - b.priority;
}

/** Stops on the position follow its size. Resting orders share it, and the furthest are trimmed first. */
export function fitExits(state, { exits, size }) {
  if (exits.size === 0) return;

  const resting = [];
  for (const exit of exits) {
    if (size === 0n) cancelBecause(state, exit, "position_closed");
    else if (exit.isResting) resting.push(exit);
    else
      resizeOrder(
        state,
        exit,
        exit.isPositionStop ? size : min(exit.remaining, size),
      );
  }

  let uncovered = size;
  for (const exit of resting.sort(nearestFirst)) {
    const share = min(exit.remaining, uncovered);
    uncovered -= share;

    if (share === 0n)
      cancelBecause(state, exit, "nothing_to_reduce", { case: "covered" });
    else resizeOrder(state, exit, share);
  }
}

/** An order against a position that cannot turn around is reduce-only, also one that rested before it opened. */
export function adoptOppositeOrders(state, position) {
  const opposite = [...position.subaccount.orders].filter(
    (order) =>
      order.isResting &&
      order.position === position &&
      order.side === closingSide(position),
  );

  makeReduceOnly(state, position, opposite);
}

/** Their owner asked for something else, and so is told. */
export function makeReduceOnly(state, position, orders) {
  for (const order of orders) {
    order.reduceOnly = true;
    order.heldQuantity = 0n;
    setHolds(state, order, NO_HOLDS);
    touchOrder(state, order);
    position.exits.add(order);
  }

  fitExits(state, position);

  for (const order of orders) {
    const kind = order.isOpen ? "order_reduced" : "order_cancelled";
    const originalQuantity =
      order.originalQuantity ?? order.filledQty + order.remaining;

    notifyOfOrder(state, order, kind, { originalQuantity });
  }
}
