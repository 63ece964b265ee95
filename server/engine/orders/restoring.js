// Rebuilds orders, and all that stops watch, from stored records.

import { hasBracket, isStopType } from "@tare/rules";
import { recountExposure } from "../risk/exposure.js";
import { keepTrying } from "../stops/retrying.js";
import { listOrder, restingHolds, unlistOrder } from "./lifecycle.js";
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

const byId = (a, b) => a.id - b.id;
const byPlace = (a, b) => a.priority - b.priority || byId(a, b);

/** Whether an order needs more than its owner and its book: a position, a stop watch or the line. */
const isTied = ({ type, stage, reduceOnly, positionId, entryId }) =>
  isStopType(type) || Boolean(reduceOnly || stage || positionId || entryId);

/** The open orders. Each is made anew from its latest row, so it does not matter what rows it had before. */
export class RestoredOrders {
  #state;
  #markets;

  /** By id, the `{ order, stage, positionId }` of those that are listed only at the finish. */
  #tied = new Map();

  /** They join their books together, since a stop that has fired stands behind later orders. */
  #arriving = [];

  #misfits = new Set();

  constructor(state, markets) {
    this.#state = state;
    this.#markets = markets;
  }

  put(record) {
    const { id, symbol, stage, positionId } = record;
    const market = this.#markets.get(symbol);
    const order = orderFrom(this.#state, market, record);
    const former = this.#unlist(id);

    if (isTied(record)) this.#tied.set(id, { order, stage, positionId });
    else listOrder(this.#state, order);

    const rests = stage === null && !order.isWaitingStop;
    if (rests && !isTied(record)) this.#reviewHold(order);

    if (rests && former && hasSamePlace(former, order)) {
      market.book.replace(former, order);
    } else {
      if (former) market.book.remove(former);
      if (rests) this.#arriving.push(order);
    }
  }

  drop({ id }) {
    const former = this.#unlist(id);

    former?.market.book.remove(former);
  }

  /** For after a change of tier. */
  reviewHoldsOf({ subaccounts }) {
    for (const { orders } of subaccounts) {
      for (const order of orders) this.#reviewHold(order);
    }
  }

  /** Queues those that have arrived, and says whether each belongs behind all that were there. */
  queue() {
    const arrived = this.#arriving.splice(0).sort(byPlace);

    return arrived.every((order) => {
      order.market.book.add(order);
      return order.previous === null || byPlace(order.previous, order) < 0;
    });
  }

  /** Comes after the positions and the stop watches. */
  finish() {
    const state = this.#state;
    const tied = [...this.#tied.values()].sort((a, b) =>
      byId(a.order, b.order),
    );

    for (const { order, stage, positionId } of tied) {
      const { market } = order;
      order.attachedTo = state.positions.get(positionId) ?? null;
      listOrder(state, order);

      if (order.isResting) this.#reviewHold(order);
      else if (stage === "retrying") keepTrying(order);
      else if (stage !== null) market.line.add(order, stage);
      else market.stopsFor(order.mode).set(order);
    }

    for (const order of [...this.#misfits].sort(byPlace))
      order.market.misfits.push(order);
  }

  /** Gives the order, if there is one, and leaves it in its book. */
  #unlist(id) {
    const order = this.#state.orders.get(id) ?? this.#tied.get(id)?.order;
    if (!order) return null;

    if (order.isListed) unlistOrder(this.#state, order);
    recountExposure(order);
    this.#tied.delete(id);
    this.#misfits.delete(order);

    return order;
  }

  #reviewHold(order) {
    if (restingHolds(order).hold === order.hold) this.#misfits.delete(order);
    else this.#misfits.add(order);
  }
}

const hasSamePlace = (former, { priceTicks, priority }) =>
  former.isResting &&
  former.priceTicks === priceTicks &&
  former.priority === priority;

function orderFrom(state, market, record) {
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
    market,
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
  order.priority = record.priority;
  order.updatedAt = record.updatedAt;
  order.triggeredAt = record.triggeredAt;

  return order;
}
