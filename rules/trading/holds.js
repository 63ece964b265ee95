import { ONE } from "../decimal.js";
import { MODES } from "./modes.js";
import { marginFor } from "./positions.js";

/** Rounded up. Not by `multiplyUp`: V8 uses machine integers only in code that never meets more than 64 bits. */
export const feeFor = (notional, feeRate) =>
  (notional * feeRate + ONE - 1n) / ONE;

/** Rounded down. It is worked out in parts for the same reason: the whole product passes 64 bits at 923 USDT. */
export function notionalOf(quantity, price) {
  const fraction = quantity % ONE;

  return (
    (quantity / ONE) * price +
    fraction * (price / ONE) +
    (fraction * (price % ONE)) / ONE
  );
}

export const holdsBaseAsset = ({ mode, side }) =>
  side === "sell" && !MODES[mode].hasPositions;

export const holdAsset = (order, instrument) =>
  holdsBaseAsset(order) ? instrument.base : instrument.quote;

/** The funds that an order locks so that it can pay for `quantity` at `price` as a taker. */
export function holdFor(order, quantity, price, tier) {
  if (holdsBaseAsset(order) || quantity === 0n) return quantity;

  const notional = notionalOf(quantity, price);
  return (
    marginFor(notional, order.leverage) + feeFor(notional, tier.takerFeeRate)
  );
}

/** The loan that a margin order reserves in the lending account. */
export function loanHoldFor(order, quantity, price) {
  if (!MODES[order.mode].borrows) return 0n;
  if (order.side === "sell") return quantity;

  const notional = notionalOf(quantity, price);
  return notional - marginFor(notional, order.leverage);
}
