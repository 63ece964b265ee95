// What trading asks of the risk layer before it changes a position.

import { Refusal, barToOpening, staleIndexRefusal } from "@tare/rules";
import { breachOf, noteBreaches } from "./breaches.js";
import { owesCharges, payCharges } from "./carry.js";
import { refusalOverCap, requireWithinCap } from "./exposure.js";

export function requireNotBreached(position) {
  if (breachOf(position)) throw new Refusal("liquidating");
}

/** Refuses a planned order for what the rules alone cannot know. */
export function admitOrder(subaccount, market, plan, { isQuote }) {
  if (market.risk.isRefitting) throw new Refusal("market_halted");
  if (plan.position !== null) requireNotBreached(plan.position);
  if (plan.mode === market.positionMode && plan.hold > 0n && !isQuote)
    requireWithinCap(subaccount, market, plan);
}

/** Charges a position what it owes, unless it is due for liquidation already. Gives the breach that it is then in. */
export function chargeUnlessBreached(state, position) {
  if (owesCharges(position) && !breachOf(position)) {
    payCharges(state, position);
    noteBreaches(state, position.market);
  }

  return breachOf(position);
}

/** The order's position, if its market may yet have to charge or liquidate it. Otherwise null. */
const positionInDoubt = (order) =>
  order.market.risk.isBehind ? order.position : null;

export function isChargeDue(order) {
  const position = positionInDoubt(order);

  return position !== null && owesCharges(position);
}

/** Comes before a fill is worked out. */
export function payDueCharges(state, order) {
  if (isChargeDue(order)) chargeUnlessBreached(state, order.position);
}

/** Why the order's position may trade no more, or null. */
export function refusalOfBreach(order) {
  const position = positionInDoubt(order);

  return position && breachOf(position) && new Refusal("liquidation");
}

/**
 * Why a fill may not open what it would, or null. The order may have rested since before that was so. `openedOnPaper`
 * is what its owner's earlier fills in a trial have opened.
 */
export function refusalOfOpening(order, fill, openedOnPaper = 0n) {
  if (fill.closed?.quantity === fill.quantity) return null;
  if (order.subaccount.trader.isBlocked)
    return new Refusal("country_blocked", { case: "order" });

  const bar = barToOpening(order, order.market);
  if (bar) return new Refusal(bar);

  if (!fill.opened) return null;

  // Without a mark there is no band, and two providers could bankrupt each other at the fund's cost.
  return order.market.markPrice === null
    ? staleIndexRefusal()
    : refusalOverCap(order, fill, openedOnPaper);
}
