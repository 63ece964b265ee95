// A position is `{ side, size, cost, margin, postedMargin }`, all but its size in USDT. `postedMargin` is the part
// of the margin that its fills posted, before any that was added, removed or charged.

import {
  ONE,
  divideDown,
  divideUp,
  max,
  min,
  multiplyDown,
  multiplyUp,
  parseUnits,
  ratioDown,
} from "../decimal.js";
import { MODES } from "./modes.js";

export const COLLATERAL = "USDT";
export const MAINTENANCE_MARGIN_RATE = parseUnits("0.005");

export const sideOpenedBy = (orderSide) =>
  orderSide === "buy" ? "long" : "short";

export const closingSide = (position) =>
  position.side === "long" ? "sell" : "buy";

/** How much of the position, if there is one, an order on this side could close. */
export const closableSize = (position, orderSide) =>
  position && closingSide(position) === orderSide ? position.size : 0n;

/** Making a BigInt of a Number costs more than dividing by it. */
const leverageDivisors = [];

/** Rounded up, and written out for the reason that `feeFor` is. */
export function marginFor(notional, leverage) {
  if (leverage === 1) return notional;

  const divisor = (leverageDivisors[leverage] ??= BigInt(leverage));
  return (notional + divisor - 1n) / divisor;
}

export const entryPrice = ({ cost, size }) => ratioDown(cost, size);

/** To the nearest whole number. Rounding can leave dust with next to no margin, hence the bounds. */
export function leverageOf({ mode, cost, postedMargin }) {
  const margin = max(1n, postedMargin);
  const nearest = Number((cost + margin / 2n) / margin);

  // Not by `clamp`: V8 compares BigInts quickly only in code that never meets a Number.
  return Math.min(Math.max(nearest, 1), MODES[mode].maxLeverage);
}

export const unrealizedPnl = ({ side, size, cost }, markPrice) =>
  side === "long"
    ? multiplyDown(size, markPrice) - cost
    : cost - multiplyUp(size, markPrice);

/**
 * The price at which only `keptRate` of the cost is left of `cushion`. It is on the tick, a long's rounded up
 * and a short's down, and may be zero or less.
 */
function priceAtLoss({ side, size, cost }, cushion, keptRate, tickSize) {
  const kept = cost * keptRate;
  const ticks =
    side === "long"
      ? divideUp((cost - cushion) * ONE + kept, size * tickSize)
      : divideDown((cost + cushion) * ONE - kept, size * tickSize);

  return ticks * tickSize;
}

export const priceAfterLosing = (position, loss, tickSize) =>
  priceAtLoss(position, loss, 0n, tickSize);

export const liquidationLevel = (position, tickSize) =>
  priceAtLoss(position, position.margin, MAINTENANCE_MARGIN_RATE, tickSize);

/** The liquidation level as it is reported: null when no price can reach it. */
export function liquidationPrice(position, tickSize) {
  const level = liquidationLevel(position, tickSize);
  return level > 0n ? level : null;
}

/** Whether a price touches or lies beyond the position's liquidation price. */
export function isLiquidatableAt(position, price, tickSize) {
  const level = liquidationLevel(position, tickSize);
  return position.side === "long" ? price <= level : price >= level;
}

/**
 * The price at which half the margin is gone. Funding and interest wear a margin down, so it counts as no less
 * than the least that the position could have been opened with.
 */
export function warningLevel(position, tickSize) {
  const { mode, cost, margin } = position;
  const posted = max(margin, marginFor(cost, MODES[mode].maxLeverage));

  return priceAfterLosing(position, margin - posted / 2n, tickSize);
}

export function removableMargin(position, markPrice) {
  const loss = min(0n, unrealizedPnl(position, markPrice));

  return max(0n, position.margin + loss - position.postedMargin);
}

/** A margin long borrows USDT, and a margin short borrows the coin that it sold. */
export const loanFor = ({ side, size, cost, margin }) =>
  side === "long" ? max(0n, cost - margin) : size;

/**
 * Closing part of a position releases cost and margin in proportion, rounded so that the payout is less. The fee
 * is never more than what is returned.
 */
export function reduction(position, quantity, notional, fullFee) {
  const isLong = position.side === "long";
  const roundCost = isLong ? divideUp : divideDown;
  const cost = roundCost(position.cost * quantity, position.size);
  const margin = divideDown(position.margin * quantity, position.size);
  const postedMargin =
    position.postedMargin === position.margin
      ? margin
      : divideDown(position.postedMargin * quantity, position.size);
  const pnl = isLong ? notional - cost : cost - notional;
  const returned = margin + pnl;
  const fee = min(fullFee, max(0n, returned));

  return { quantity, notional, cost, margin, postedMargin, pnl, returned, fee };
}

/** Who is deleveraged first: profit ratio × effective leverage. No equity left counts as the least possible. */
export function deleverageScore(position, markPrice) {
  const pnl = unrealizedPnl(position, markPrice);
  const value = multiplyDown(position.size, markPrice);
  const equity = max(1n, position.margin + pnl);

  return (pnl * value * ONE) / (max(1n, position.cost) * equity);
}
