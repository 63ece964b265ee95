// The cap on what one user may hold in a market, over all their subaccounts.

import { max, overCapRefusal, positionCap, ratioDown } from "@tare/rules";
import { findTrader } from "../lookup.js";

const NO_ORDERS = { buy: 0n, sell: 0n };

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

  let ordered = subaccount.ordered.get(market);
  if (ordered === undefined) {
    ordered = { buy: 0n, sell: 0n };
    subaccount.ordered.set(market, ordered);
  }

  if (order.isBuy) ordered.buy += quantity - order.exposed;
  else ordered.sell += quantity - order.exposed;
  order.exposed = quantity;
}

function refusalAbove(total, { positionCap: raised }, market, price) {
  const markPrice = market.markPrice ?? price;
  const usual = positionCap(market, markPrice);
  if (total <= usual) return null;

  const cap = max(usual, ratioDown(raised ?? 0n, markPrice));
  return total <= cap ? null : overCapRefusal(cap, market.instrument);
}

/** The size of the position, on this order side, that a subaccount would have if all those orders filled. */
function reach(subaccount, market, isBuy) {
  const { buy, sell } = subaccount.ordered.get(market) ?? NO_ORDERS;
  const position = subaccount.positions.get(market);
  const ordered = isBuy ? buy : sell;
  if (position === undefined) return ordered;

  return isBuy === (position.side === "long")
    ? ordered + position.size
    : ordered - position.size;
}

export function requireWithinCap(subaccount, market, plan) {
  const { trader } = subaccount;
  let total = reach(subaccount, market, plan.side === "buy") + plan.remaining;
  if (total <= 0n) return;

  for (const other of trader.subaccounts) {
    if (other !== subaccount)
      total += max(reach(other, market, true), reach(other, market, false));
  }

  const refusal = refusalAbove(total, trader, market, plan.limitPrice);
  if (refusal) throw refusal;
}

/** Fills are checked as well: quotes are not counted beforehand, and the cap may have fallen under a resting order. */
export function refusalOverCap({ subaccount, market }, fill) {
  const { trader } = subaccount;
  let total = fill.opened.quantity - (fill.closed?.quantity ?? 0n);

  for (const { positions } of trader.subaccounts)
    total += positions.get(market)?.size ?? 0n;

  return refusalAbove(total, trader, market, fill.price);
}
