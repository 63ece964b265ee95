// A resting order holds its fee, so its hold follows its owner's tier, and the fees of a new release.

import {
  cancelBecause,
  notifyOfOrder,
  restingHolds,
  setHolds,
  touchOrder,
} from "./lifecycle.js";

/** Cancels the order if its owner cannot cover the difference. `reasonParams` say why the fee rose. */
export function refitHold(state, order, reasonParams = null) {
  const holds = restingHolds(order);
  if (holds.hold === order.hold) return;

  if (holds.hold - order.hold <= order.heldBalance.available) {
    setHolds(state, order, holds);
    touchOrder(state, order);
  } else {
    cancelBecause(state, order, "fee_not_covered", reasonParams);
    notifyOfOrder(state, order, "order_cancelled");
  }
}

export function refitLoadedHold(state, order) {
  if (order.isResting) refitHold(state, order, { case: "raised" });
}

/** A duty. */
export function refitNextHold(state, { misfits }) {
  if (misfits.length === 0) return false;

  refitLoadedHold(state, misfits.pop());
  return true;
}
