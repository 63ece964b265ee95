// A position is `{ side, size, cost, margin, leverage }`; cost and margin are in USDT.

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

export const COLLATERAL = "USDT";
export const MAINTENANCE_MARGIN_RATE = parseUnits("0.005");

const MODE_LEVERAGE = { spot: 1, margin: 5, perp: 20 };

export const maxLeverage = (mode, instrument) =>
  Math.min(MODE_LEVERAGE[mode], instrument.maxLeverage);

export const sideOpenedBy = (orderSide) =>
  orderSide === "buy" ? "long" : "short";

export const closingSide = (position) =>
  position.side === "long" ? "sell" : "buy";

/** How much of the position, if there is one, an order on this side could close. */
export const closableSize = (position, orderSide) =>
  position && closingSide(position) === orderSide ? position.size : 0n;

export const marginFor = (notional, leverage) =>
  leverage === 1 ? notional : divideUp(notional, BigInt(leverage));

export const entryPrice = ({ cost, size }) => ratioDown(cost, size);

export const unrealizedPnl = ({ side, size, cost }, markPrice) =>
  side === "long"
    ? multiplyDown(size, markPrice) - cost
    : cost - multiplyUp(size, markPrice);

/**
 * The price at which only `keptRate` of the cost is left of `cushion`. It is on the tick, a long's rounded up
 * and a short's down, and may be zero or less.
 */
function priceAtLoss({ side, size, cost }, cushion, keptRate, tickSize) {
  const loss = cushion * ONE - cost * keptRate;
  const ticks =
    side === "long"
      ? divideUp(cost * ONE - loss, size * tickSize)
      : divideDown(cost * ONE + loss, size * tickSize);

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
  const posted = max(margin, marginFor(cost, MODE_LEVERAGE[mode]));

  return priceAfterLosing(position, margin - posted / 2n, tickSize);
}

export function removableMargin(position, markPrice) {
  const loss = min(0n, unrealizedPnl(position, markPrice));
  const required = marginFor(position.cost, position.leverage);

  return max(0n, position.margin + loss - required);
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
  const pnl = isLong ? notional - cost : cost - notional;
  const returned = margin + pnl;
  const fee = min(fullFee, max(0n, returned));

  return { quantity, notional, cost, margin, pnl, returned, fee };
}
