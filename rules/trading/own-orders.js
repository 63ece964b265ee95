// How a new order bears on the orders that its owner already has. These are order records, in units.

import { compare, min } from "../decimal.js";
import { MODES } from "./modes.js";
import { isRestingOrder } from "./order-types.js";
import { closingSide } from "./positions.js";

const remainingOf = ({ quantity, filledQty }) => quantity - filledQty;

/** Those that rest on the other side of the book, nearest first. */
export function opposingOrders(openOrders, symbol, side) {
  const sign = side === "buy" ? 1 : -1;

  return openOrders
    .filter(
      (order) =>
        order.symbol === symbol && order.side !== side && isRestingOrder(order),
    )
    .sort((a, b) => sign * compare(a.price, b.price) || a.id - b.id);
}

/** Nobody trades with themself, so their own orders are no liquidity. */
export function withoutOwnOrders(levels, opposing) {
  const ownSizes = new Map();
  for (const order of opposing) {
    const size = ownSizes.get(order.price) ?? 0n;
    ownSizes.set(order.price, size + remainingOf(order));
  }

  return levels
    .map(([price, size]) => [price, size - (ownSizes.get(price) ?? 0n)])
    .filter(([, size]) => size > 0n);
}

/** Orders against a position that cannot turn around share its size, nearest first. */
export function madeReduceOnly(opposing, { mode, subaccountId }, position) {
  if (position === null || MODES[mode].turnsAround) return [];

  let uncovered = position.size;

  return opposing
    .filter(
      (order) =>
        order.mode === mode &&
        order.subaccountId === subaccountId &&
        order.side === closingSide(position) &&
        !order.reduceOnly,
    )
    .map((order) => {
      const quantity = min(remainingOf(order), uncovered);
      uncovered -= quantity;

      return { order, quantity };
    });
}
