// A resting order holds its fee, so its hold follows its owner's tier, and the fees of a new release.

import {
  cancelBecause,
  notifyOfOrder,
  restingHolds,
  setHolds,
  touchOrder,
} from "./lifecycle.js";

/** For after a change of tier. */
export function refitHoldsOf(state, { subaccounts }) {
  const orders = subaccounts.flatMap((each) => each.openOrdersAndQuotes());

  // The oldest has the first claim on the balance.
  for (const order of orders.reverse()) {
    order.market.misfits.push(order);
    state.wake(order.market);
  }
}

export const lacksHold = (order) => restingHolds(order).hold > order.hold;

/** Cancels the order if its owner cannot cover the difference. */
export function refitHold(state, order) {
  if (!order.isResting) return;

  const holds = restingHolds(order);
  if (holds.hold === order.hold) return;

  if (holds.hold - order.hold <= order.heldBalance.available) {
    setHolds(state, order, holds);
    touchOrder(state, order);
  } else {
    const hasUnstaked = order.subaccount.trader.unstakes.length > 0;

    cancelBecause(
      state,
      order,
      "fee_not_covered",
      hasUnstaked ? null : { case: "raised" },
    );
    notifyOfOrder(state, order, "order_cancelled");
  }
}

/** A duty. */
export function refitNextHold(state, { misfits }) {
  if (misfits.length === 0) return false;

  refitHold(state, misfits.pop());
  return true;
}
