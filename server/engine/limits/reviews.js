// Notices when a limit is reached or is due to loosen, without looking at every subaccount for every price.

import {
  DAY_MS,
  closableSize,
  divideUp,
  max,
  min,
  priceAfterLosing,
  refusalOfLimits,
} from "@tare/rules";
import { endOrder } from "../orders/lifecycle.js";
import { makeReduceOnly } from "../positions/exits.js";
import { reviewRetries } from "../stops/retrying.js";
import { startOfDay, unrealizedLoss } from "./day-loss.js";
import { dropLimits, standingOf } from "./limits.js";

/** A position changes in the midst of a trade, where no order may be cancelled. */
export function reviewSoon(state, position) {
  position.market.lossWatch.set(position, "rising", 0n);
  state.wake(position.market);
}

/** A duty. */
export function reviewNextLoss(state, { lossWatch, markPrice }) {
  const position = lossWatch.size > 0 ? lossWatch.firstDue(markPrice) : null;
  if (position === null) return false;

  const { limits } = position.subaccount;
  lossWatch.delete(position);
  if (limits !== null) review(state, limits);

  return true;
}

/** A duty. */
export function reviewNextDue(state) {
  const limits = state.limitReviews.first;
  if (limits === null || limits.reviewAt > state.now) return false;

  review(state, limits);
  return true;
}

export function review(state, limits) {
  const { subaccount } = limits;
  if (limits.loosensAt !== null && limits.loosensAt <= state.now)
    loosen(state, limits);

  const standing = standingOf(state, subaccount);
  if (standing.lockedUntil > limits.lockedUntil) lock(state, limits, standing);
  watchLosses(subaccount, standing.lossLeft);

  limits.reviewAt = Math.min(
    limits.loosensAt ?? Infinity,
    startOfDay(state) + DAY_MS,
  );
  state.limitReviews.update(limits);
  if (limits.dailyLoss === null && limits.maxLeverage === null)
    dropLimits(state, subaccount);
}

/** The limit cannot be reached before some position has lost its equal share of what is left. */
function watchLosses({ positions }, lossLeft) {
  for (const position of positions) {
    const { lossWatch, markPrice } = position.market;
    lossWatch.delete(position);
    if (!lossLeft) continue;

    const share = divideUp(lossLeft, BigInt(positions.length));
    const level = priceAfterLosing(
      position,
      unrealizedLoss(position) + share,
      1n,
    );

    if (position.side === "long")
      lossWatch.set(position, "falling", min(level, markPrice - 1n));
    else lossWatch.set(position, "rising", max(level, markPrice + 1n));
  }
}

function lock(state, limits, { dailyLoss, lockedUntil }) {
  limits.lockedUntil = lockedUntil;
  state.changes.touch(limits);

  endBarredOrders(state, limits.subaccount);
  notifyOfLimits(state, limits, "loss_limit_reached", {
    dailyLoss,
    lockedUntil: new Date(lockedUntil).toISOString(),
  });
}

function loosen(state, limits) {
  if (limits.wantedDailyLoss !== limits.dailyLoss) limits.lockedUntil = null;
  limits.dailyLoss = limits.wantedDailyLoss;
  limits.maxLeverage = limits.wantedMaxLeverage;
  limits.loosensAt = null;
  state.changes.touch(limits);

  notifyOfLimits(state, limits, "limits_loosened");
}

/** An order against a position may be what protects it, so that one stays to close it. Says whether any ended. */
export function endBarredOrders(state, subaccount) {
  const standing = standingOf(state, subaccount);
  const closing = [];
  let hasEnded = false;

  for (const order of subaccount.openOrdersAndQuotes()) {
    const refusal = !order.reduceOnly && refusalOfLimits(order, standing);
    if (!refusal) continue;

    state.stepsLeft -= 1;
    if (!order.isQuote && closableSize(order.position, order.side) > 0n) {
      closing.push(order);
    } else {
      endOrder(state, order, "cancelled", refusal);
      hasEnded = true;
    }
  }

  for (const position of new Set(closing.map((order) => order.position))) {
    const orders = closing.filter((order) => order.position === position);

    makeReduceOnly(state, position, orders);
    reviewRetries(state, position);
  }

  return hasEnded;
}

/** That limits will loosen is mailed whatever the user's settings, so that they can always call it off. */
export function notifyOfLimits(state, { subaccount }, kind, details) {
  state.notify({
    userId: subaccount.customerId,
    kind,
    topic: kind === "limits_loosening" ? "security" : "risk",
    screen: "Limits",
    params: { subaccountId: subaccount.id, ...details },
  });
}
