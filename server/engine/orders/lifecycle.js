// What happens to an order apart from trading: its holds, its listing, its size and its end.

import { holdFor, loanHoldFor, min, ratioDown, stopKind } from "@tare/rules";
import { lock, lockForQuote } from "../accounts/ledger.js";
import { recountExposure } from "../risk/exposure.js";

export function touchOrder(state, order) {
  order.updatedAt = state.now;
  if (order.isQuote) return;

  state.changes.touchOrder(order);
  recountExposure(order);
}

/** The lending account's balance of what a margin order on this side borrows. */
export const lendableBalance = (state, { base, quote }, isBuy) =>
  state.house.lending.balanceOf(isBuy ? quote : base);

export function setHolds(state, order, { hold, loanHold }) {
  if (hold !== order.hold) {
    if (order.isQuote) lockForQuote(order.heldBalance, hold - order.hold);
    else lock(state, order.heldBalance, hold - order.hold);
    order.hold = hold;
  }

  if (loanHold !== order.loanHold) {
    lock(
      state,
      lendableBalance(state, order.market.instrument, order.isBuy),
      loanHold - order.loanHold,
    );
    order.loanHold = loanHold;
  }
}

export const NO_HOLDS = { hold: 0n, loanHold: 0n };

/** What an order must hold while it rests, at its owner's present tier. */
export function restingHolds(order) {
  const quantity = min(order.remaining, order.heldQuantity);

  return {
    hold: holdFor(order, quantity, order.limitPrice, order.tier),
    loanHold: loanHoldFor(order, quantity, order.limitPrice),
  };
}

/** For an order that outlives the command that placed it. */
export function listOrder(state, order) {
  if (order.reduceOnly) order.position.addExit(order);
  if (order.isListed || order.isQuote) return;

  order.isListed = true;
  state.orders.add(order);
  order.subaccount.orders.add(order);
  recountExposure(order);
  if (order.isSpotStopOfEntry) relistSpotStops(state, order);
}

function relistSpotStops({ spotStops }, stop) {
  const stops = [...(spotStops.get(stop.entryId) ?? []), stop].filter(
    ({ isListed }) => isListed,
  );

  if (stops.length > 0) spotStops.set(stop.entryId, stops);
  else spotStops.delete(stop.entryId);
}

export function unlistOrder(state, order) {
  order.isListed = false;
  state.orders.delete(order);
  order.subaccount.orders.delete(order);

  if (order.reduceOnly) order.position.exits.delete(order);
  if (order.trigger !== null) order.market.stopsFor(order.mode).delete(order);
  if (order.isSpotStopOfEntry) relistSpotStops(state, order);
}

/** Only a stop that is not in the book may grow. */
export function resizeOrder(state, order, remaining) {
  if (remaining === order.remaining) return;

  if (!order.followsAnother)
    order.originalQuantity ??= order.filledQty + order.remaining;

  const { market } = order;
  market.book.reduce(order, order.remainingLots - market.toLots(remaining));
  order.remaining = remaining;
  touchOrder(state, order);
}

/** `endReason` is `{ code, params }`, or null for a fill or the user's own cancel. */
export function endOrder(state, order, status, endReason = null) {
  order.market.book.remove(order);
  order.market.line.delete(order);
  setHolds(state, order, NO_HOLDS);
  if (order.isListed) unlistOrder(state, order);

  order.status = status;
  order.isOpen = false;
  order.endReason = endReason;
  touchOrder(state, order);
}

export function cancelBecause(state, order, code, params = null) {
  endOrder(state, order, "cancelled", { code, params });
}

/** Tells the owner what became of an order while they were not looking. */
export function notifyOfOrder(state, order, kind, details) {
  if (order.isQuote) return;

  const record = order.toRecord();
  const { filledQty, filledNotional } = record;

  state.notify({
    userId: record.userId,
    kind,
    topic: "risk",
    screen: "OrderDetail",
    params: {
      orderId: record.id,
      subaccountId: record.subaccountId,
      symbol: record.symbol,
      side: record.side,
      type: record.type,
      stopKind: stopKind(record),
      status: record.status,
      price: record.price,
      triggerPrice: record.triggerPrice,
      quantity: record.quantity,
      filledQty,
      averagePrice:
        filledQty > 0n ? ratioDown(filledNotional, filledQty) : null,
      reasonCode: record.reasonCode,
      reasonParams: record.reasonParams,
      ...details,
    },
  });
}
