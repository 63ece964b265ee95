import { max, min, multiplyDown } from "../decimal.js";
import { Refusal } from "../refusal.js";
import { feeFor, holdFor, loanHoldFor, notionalOf } from "./holds.js";
import { MODES } from "./modes.js";
import {
  closableSize,
  isLiquidatableAt,
  marginFor,
  reduction,
  sideOpenedBy,
} from "./positions.js";

/**
 * Every figure of one fill, for one of its two orders.
 *
 * `order` is `{ mode, side, leverage, limitPrice, remaining, heldQuantity, hold, position, tier }` before the
 * fill. The answer has the order's new `hold` and `loanHold`, and the parts of a position that the fill `closed`
 * and `opened`. A fill never takes more than the hold that it frees: the fee gives way, as far as zero.
 */
export function workOutFill(order, price, quantity, feeRate) {
  const stillHeld = min(order.remaining - quantity, order.heldQuantity);
  const holdPrice = max(order.limitPrice, price);

  const fill = {
    price,
    quantity,
    notional: notionalOf(quantity, price),
    hold: min(holdFor(order, stillHeld, holdPrice, order.tier), order.hold),
    loanHold: loanHoldFor(order, stillHeld, holdPrice),
    fee: 0n,
    rebate: 0n,
    closed: null,
    opened: null,
  };

  if (MODES[order.mode].hasPositions) chargePositionFill(fill, order, feeRate);
  else chargeSpotFill(fill, order, feeRate);

  return fill;
}

function chargeSpotFill(fill, order, feeRate) {
  fill.fee = feeFor(fill.notional, feeRate);
  fill.rebate = multiplyDown(fill.notional, order.tier.rebateRate);
  if (order.side === "sell") return;

  const unspent = order.hold - fill.notional;
  fill.hold = min(fill.hold, unspent);
  fill.fee = min(fill.fee, unspent - fill.hold);
}

function chargePositionFill(fill, order, feeRate) {
  const { position } = order;
  const closing = min(fill.quantity, closableSize(position, order.side));
  const closingNotional =
    closing === fill.quantity ? fill.notional : notionalOf(closing, fill.price);

  if (closing > 0n) {
    const fullFee = feeFor(closingNotional, feeRate);

    fill.closed = reduction(position, closing, closingNotional, fullFee);
    fill.fee += fill.closed.fee;
  }

  if (closing < fill.quantity) {
    const freed = order.hold - fill.hold;
    const cost = fill.notional - closingNotional;
    const margin = min(marginFor(cost, order.leverage), freed);
    const fee = min(feeFor(cost, feeRate), freed - margin);

    fill.opened = { quantity: fill.quantity - closing, cost, margin, fee };
    fill.fee += fee;
  }
}

/** The position that an order is left with after a fill, or null. */
export function positionAfter(order, { closed, opened }) {
  let {
    side,
    size = 0n,
    cost = 0n,
    margin = 0n,
    postedMargin = 0n,
  } = order.position ?? {};

  if (closed) {
    size -= closed.quantity;
    cost -= closed.cost;
    margin -= closed.margin;
    postedMargin -= closed.postedMargin;
  }

  if (opened) {
    side = sideOpenedBy(order.side);
    size += opened.quantity;
    cost += opened.cost;
    margin += opened.margin;
    postedMargin += opened.margin;
  }

  return size > 0n ? { side, size, cost, margin, postedMargin } : null;
}

/** Why a user's order may not have this fill, or null if it may. */
export function refusalOfFill(order, fill, { instrument, markPrice }) {
  if (fill.closed && fill.closed.returned < 0n)
    return new Refusal("beyond_bankruptcy", {}, "price");
  if (!fill.opened) return null;

  const position = positionAfter(order, fill);
  if (
    markPrice !== null &&
    isLiquidatableAt(position, markPrice, instrument.tickSize)
  )
    return new Refusal("would_liquidate", {}, "price");

  return null;
}
