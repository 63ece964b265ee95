// Rebuilds orders, and all that stops watch, from stored records.

import { hasBracket, isStopType } from "@tare/rules";
import { keepTrying } from "../stops/retrying.js";
import { listOrder, restingHolds } from "./lifecycle.js";
import { Order } from "./order.js";

/** Comes before the stops themselves. */
export function restoreStopWatches(state, { trailingPeaks, pendingPrices }) {
  function watchOf({ symbol, watch }) {
    const { stopsOnLastPrice, stopsOnMark } = state.markets.get(symbol);

    return watch === "last" ? stopsOnLastPrice : stopsOnMark;
  }

  for (const record of trailingPeaks) watchOf(record).restorePeak(record);
  for (const record of pendingPrices)
    watchOf(record).restorePendingPrice(record);
}

/** Gives the order if it belongs in the book, which it can join only when all are known. */
export function restoreOrder(state, record) {
  const order = orderFrom(state, record);
  const { market } = order;
  listOrder(state, order);

  if (record.stage === "retrying") keepTrying(order);
  else if (record.stage !== null) market.line.add(order, record.stage);
  else if (order.isWaitingStop) market.stopsFor(order.mode).set(order);
  else return order;

  return null;
}

export function restoreBooks(resting) {
  for (const order of resting.sort((a, b) => a.priority - b.priority)) {
    const { book, misfits } = order.market;

    book.add(order);
    if (restingHolds(order).hold !== order.hold) misfits.push(order);
  }
}

function orderFrom(state, record) {
  const { mode, side, type, timeInForce, leverage, reduceOnly, price } = record;
  const { triggerPrice, triggerDirection, trailDelta, peakPrice } = record;
  const remaining = record.quantity - record.filledQty;

  const plan = {
    mode,
    side,
    type,
    timeInForce,
    leverage,
    reduceOnly,
    price,
    limitPrice: record.worstPrice ?? price ?? triggerPrice,
    trigger: isStopType(type)
      ? { triggerPrice, triggerDirection, trailDelta, peakPrice }
      : null,
    bracket: hasBracket(record) || record.entryId ? record : null,
    remaining,
    heldQuantity: reduceOnly ? 0n : remaining,
  };

  const subaccount = state.subaccounts.get(record.subaccountId);
  const order = new Order(
    record.id,
    subaccount,
    state.markets.get(record.symbol),
    plan,
    record.createdAt,
  );

  order.worstPrice = record.worstPrice;
  order.originalQuantity = record.originalQuantity;
  order.filledQty = record.filledQty;
  order.filledNotional = record.filledNotional;
  order.fee = record.fee;
  order.hold = record.hold;
  order.loanHold = record.loanHold;
  order.status = record.status;
  order.origin = record.origin;
  order.clientOrderId = record.clientOrderId;
  order.attachedTo = state.positions.get(record.positionId) ?? null;
  order.priority = record.priority;
  order.updatedAt = record.updatedAt;
  order.triggeredAt = record.triggeredAt;

  return order;
}
