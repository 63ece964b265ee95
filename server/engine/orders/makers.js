// What may keep a resting order from trading when it is met. Matching and the trial on paper both go by this.

import { refusalOfFill } from "@tare/rules";
import { refusalAtLimit } from "../limits/limits.js";
import {
  isChargeDue,
  payDueCharges,
  refusalOfBreach,
  refusalOfOpening,
} from "../risk/guards.js";
import { TIMED_OUT, hasTimedOut } from "./cancel-timers.js";
import { lacksHold, refitHold } from "./refitting.js";

/** Does what a later slice would do to it, which may cancel it. */
export function catchUpMaker(state, maker) {
  if (maker.market.misfits.length > 0) refitHold(state, maker);
  payDueCharges(state, maker);
}

/** Whether `catchUpMaker` may leave it worse off. A trial changes nothing, and so cannot count on such an order. */
export const isMakerBehind = (maker) =>
  (maker.market.misfits.length > 0 && lacksHold(maker)) || isChargeDue(maker);

/**
 * Why it is cancelled instead of having this fill, or null. It changes nothing. `onPaper` is the order as a trial's
 * earlier fills have left it, with its `position` and what its owner has `opened`.
 */
export const reasonToDismiss = (state, maker, fill, onPaper = null) =>
  (hasTimedOut(state, maker) ? TIMED_OUT : null) ??
  refusalOfBreach(maker) ??
  refusalOfOpening(maker, fill, onPaper?.opened) ??
  refusalOfFill(onPaper ?? maker, fill, maker.market) ??
  refusalAtLimit(state, maker, fill);
