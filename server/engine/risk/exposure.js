// The cap on what one user may hold in a market, over all their subaccounts.

import { max, overCapRefusal, positionCap } from "@tare/rules";
import { findTrader } from "../lookup.js";

/** Raises a user's cap in every market to `cap` USDT. Null returns it to the usual one. */
export function setPositionCap(state, { userId, cap }) {
  findTrader(state, userId).positionCap = cap;
  state.changes.put("positionCaps", userId, { userId, cap });

  return { userId, cap };
}

/** Keeps the sums of a subaccount's orders that can add to a position: those that hold margin. */
export function recountExposure(order) {
  const { subaccount, market } = order;
  if (order.mode !== market.positionMode) return;

  const quantity = order.isListed && order.hold > 0n ? order.remaining : 0n;
  if (quantity === order.exposed) return;

  const holding = subaccount.holdingIn(market);
  if (order.isBuy) holding.buy += quantity - order.exposed;
  else holding.sell += quantity - order.exposed;
  order.exposed = quantity;
}

function refusalAbove(total, { trader }, market) {
  if (total <= market.positionCap) return null;

  const cap = positionCap(market, market.markPrice, trader.positionCap);

  return total <= cap ? null : overCapRefusal(cap, market.instrument);
}

/** The size of the position on that side, if all these buys, or all these sells, filled. */
function reach({ buy, sell, position }, isBuy) {
  const ordered = isBuy ? buy : sell;
  if (position === null) return ordered;

  return isBuy === (position.side === "long")
    ? ordered + position.size
    : ordered - position.size;
}

export function requireWithinCap(subaccount, market, plan) {
  const holding = subaccount.holdingIn(market);
  let total = reach(holding, plan.side === "buy") + plan.remaining;
  if (total <= 0n) return;

  for (const other of holding.others)
    total += max(reach(other, true), reach(other, false));

  const refusal = refusalAbove(total, subaccount, market);
  if (refusal) throw refusal;
}

const sizeOf = ({ position }) => position?.size ?? 0n;

/** Fills are checked as well: quotes are not counted beforehand, and the cap may have fallen under a resting order. */
export function refusalOverCap(
  { subaccount, market },
  { opened, closed },
  openedOnPaper,
) {
  const holding = subaccount.holdingIn(market);
  let total = openedOnPaper + opened.quantity + (closed ? 0n : sizeOf(holding));

  for (const other of holding.others) total += sizeOf(other);

  return refusalAbove(total, subaccount, market);
}
