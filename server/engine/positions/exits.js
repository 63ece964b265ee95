// Keeps the orders that close a position in step with it.

import { closingSide, min, stopRole } from "@tare/rules";
import {
  NO_HOLDS,
  cancelBecause,
  notifyOfOrder,
  resizeOrder,
  setHolds,
  touchOrder,
} from "../orders/lifecycle.js";

export const stopInRole = ({ exits }, role) =>
  [...exits].find(
    (exit) => exit.isPositionStop && stopRole(exit.terms) === role,
  );

/** The position's stop that has the role of a planned one. */
export const stopLike = (position, { type, side, trigger }) =>
  stopInRole(position, stopRole({ type, side, ...trigger }));

function nearestFirst(a, b) {
  const priceGap = a.isBuy
    ? b.priceTicks - a.priceTicks
    : a.priceTicks - b.priceTicks;

  return priceGap || a.priority - b.priority;
}

/**
 * Stops on the position follow its size. Resting orders share it, and the furthest are trimmed first. The owner is
 * told of a stop that gives way to other orders, and of any `newExits`, which were placed as something else.
 */
export function fitExits(state, { exits, size }, newExits) {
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

  const toTell = new Set(newExits);
  let uncovered = size;
  for (const exit of resting.sort(nearestFirst)) {
    const share = min(exit.remaining, uncovered);
    uncovered -= share;

    if (exit.trigger !== null && share < min(exit.remaining, size))
      toTell.add(exit);
    if (share === 0n)
      cancelBecause(state, exit, "nothing_to_reduce", { case: "covered" });
    else resizeOrder(state, exit, share);
  }

  for (const exit of toTell) notifyOfCut(state, exit);
}

function notifyOfCut(state, order) {
  const kind = order.isOpen ? "order_reduced" : "order_cancelled";
  const originalQuantity =
    order.originalQuantity ?? order.filledQty + order.remaining;

  notifyOfOrder(state, order, kind, { originalQuantity });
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

export function makeReduceOnly(state, position, orders) {
  for (const order of orders) {
    const { market, stage } = order;

    // The line files an order by whether it only reduces.
    market.line.delete(order);
    order.reduceOnly = true;
    if (stage !== null) market.line.add(order, stage);

    order.bracket = null;
    order.heldQuantity = 0n;
    setHolds(state, order, NO_HOLDS);
    touchOrder(state, order);
    position.addExit(order);
  }

  fitExits(state, position, orders);
}
