// What a user agreed to when they sent an order.

import { isBetter } from "../observer.js";
import { ceiling, UNIT } from "./arithmetic.js";
import { isResting } from "./books.js";
import { ensure } from "./violation.js";

/** By command, pairs of what was asked for and the order that came of it, if one did. */
const PLACED = {
  placeOrder: ({ order }, result) => [[order, result]],
  closePosition: (command, result) => [[command, result]],
  reversePosition: (command, result = []) =>
    result.map((order) => [command, order]),
  amendOrder: (command, result) => (command.price ? [[command, result]] : []),
  batchOrders: ({ place }, result) =>
    place.map((request, at) => [request, result.place[at].order]),
};

/** The limits come from the requests, since an order's own record could be wrong about them. */
export function limitsCheck(exchange, counts) {
  const requests = new Map();

  return ({ command, result, trades }) => {
    for (const [request, order] of PLACED[command.type]?.(command, result) ??
      []) {
      if (!order) continue;

      requests.set(order.id, request);
      ensure(
        !request.triggerDirection ||
          request.triggerDirection === order.triggerDirection,
        "a stop waits in the direction that was confirmed",
        { request, order },
      );
    }

    for (const { fill } of trades) {
      const request = requests.get(fill.orderId);
      const passes = (limit) => limit && isBetter(fill.side, fill.price, limit);
      if (!request) continue;

      ensure(
        !passes(request.price) && !passes(request.worstPrice),
        "no fill is worse than the confirmed limit",
        { request, fill },
      );
      if (request.worstPrice) counts.fillsUnderConfirmedLimit += 1;
    }
  };
}

export const feesCheck =
  () =>
  ({ records }) => {
    for (const fill of records.fills) {
      // A fill that turns a position around has two fees, each rounded up.
      const highestFee =
        ceiling(fill.price * fill.qty * 5n, 10_000n * UNIT) + 1n;
      const isInBook = fill.liquidity === "maker" || fill.liquidity === "taker";

      ensure(fill.fee >= 0n, "no fee is negative", fill);
      ensure(
        fill.fee <= (isInBook ? highestFee : 0n),
        "no fee is above its rate",
        fill,
      );
    }
  };

export const wholeOrdersCheck =
  (exchange, counts) =>
  ({ command, result, records }) => {
    for (const order of records.orders) {
      if (order.timeInForce !== "fok" || order.filledQty === 0n) continue;

      ensure(
        order.status === "filled",
        "fill-or-kill is all or nothing",
        order,
      );
      counts.filledWhole += 1;
    }
    if (command.type !== "reversePosition" || !result) return;

    ensure(
      result.every(({ filledQty }) => filledQty === command.size),
      "a reversal closes and opens the size that was confirmed",
      result,
    );
    counts.reversals += 1;
  };

export const editsCheck =
  (exchange, counts) =>
  ({ command, result, earlier }) => {
    const before = command.type === "amendOrder" && earlier.get(result?.id);
    if (!before || !isResting(before)) return;

    const onlyShrinks =
      result.price === before.price && command.quantity < before.quantity;
    const grows =
      result.price !== before.price || result.quantity > before.quantity;
    ensure(
      result.priority === before.priority ? !grows : !onlyShrinks,
      "an edit keeps its place only if the quantity alone falls",
      { before, result },
    );
    counts.edits += 1;
  };
