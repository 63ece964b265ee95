import {
  MODES,
  TIMES_IN_FORCE,
  isFillOrKill,
  min,
  refusalOfFill,
  workOutFill,
} from "@tare/rules";
import { fitExits } from "../positions/exits.js";
import {
  payDueCharges,
  refusalOfBreach,
  refusalOfOpening,
} from "../risk/guards.js";
import { fireNextStop } from "../stops/firing.js";
import {
  cancelBecause,
  endOrder,
  listOrder,
  notifyOfOrder,
  restingHolds,
  setHolds,
  touchOrder,
} from "./lifecycle.js";
import { catchUpMaker, reasonToDismiss } from "./makers.js";
import { NO_ID } from "./order.js";
import { settleTrade } from "./settlement.js";

/** Holds the funds of a new order and, unless others wait before it, gives it its turn. */
export function executeOrder(state, order, plan) {
  setHolds(state, order, plan);
  touchOrder(state, order);

  const { line, book } = order.market;
  const takes = book.nextMatch(order) !== null;

  // A quote that takes nothing passes the line, since those in it need its liquidity.
  if (line.isBusy && (takes || !order.isQuote))
    joinLine(state, order, "queued");
  else if (!takes && TIMES_IN_FORCE[order.timeInForce].rests)
    rest(state, order);
  else endTurn(state, order, match(state, order));
}

function joinLine(state, order, stage) {
  if (order.isQuote) order.priority = state.newId();

  listOrder(state, order);
  order.market.line.add(order, stage);
  state.wake(order.market);
}

/** Of an open order that `match` has given no refusal for. */
export const isCutShort = (state, order) =>
  state.stepsLeft <= 0 && order.market.book.nextMatch(order) !== null;

/** What is left of an order goes on in a later slice, rests or is cancelled. */
export function endTurn(state, order, refusal) {
  if (!order.isOpen) return;

  if (refusal) endOrder(state, order, "cancelled", refusal);
  else if (isCutShort(state, order)) joinLine(state, order, "trading");
  else if (TIMES_IN_FORCE[order.timeInForce].rests) restAfterTurn(state, order);
  else cancelBecause(state, order, "no_liquidity");
}

/**
 * Trades with the book as far as the taker's limit, or until the steps run out. Gives the refusal that stopped it
 * early, or null. A fill-or-kill order stops for nothing.
 */
export function match(state, taker) {
  const { book, stopsOnLastPrice } = taker.market;
  const isWhole = isFillOrKill(taker);

  do {
    const maker = book.nextMatch(taker);
    if (maker === null) break;

    state.stepsLeft -= 1;

    // The stops of one last price fire before the next is made.
    if (!isWhole && fireNextStop(state, stopsOnLastPrice)) continue;

    const refusal = meet(state, maker, taker);
    if (refusal) return refusal;
  } while (taker.isOpen && (isWhole || state.stepsLeft > 0));

  return null;
}

/** The two trade, or the maker is cancelled, or the taker's refusal is given. */
export function meet(state, maker, taker, takerLiquidity = "taker") {
  const isForced = taker.origin === "liquidation";

  if (maker.subaccount.trader === taker.subaccount.trader) {
    cancelBecause(state, maker, "self_trade");
    notifyOfOrder(state, maker, "order_cancelled");
    return null;
  }

  payDueCharges(state, taker);
  const takerBreach = refusalOfBreach(taker);
  if (takerBreach) return takerBreach;

  catchUpMaker(state, maker);
  if (!maker.isOpen) return null;

  const price = maker.limitPrice;
  const quantity = min(maker.remaining, taker.remaining);

  const makerFill = workOutFill(
    maker,
    price,
    quantity,
    maker.tier.makerFeeRate,
  );
  const makerRefusal = reasonToDismiss(state, maker, makerFill);
  if (makerRefusal) return dismiss(state, maker, makerRefusal);

  const takerFill = workOutFill(
    taker,
    price,
    quantity,
    isForced ? 0n : taker.tier.takerFeeRate,
  );
  const takerRefusal = isForced ? null : refusalOfTaker(taker, takerFill);
  if (takerRefusal) return takerRefusal;

  settleTrade(state, maker, makerFill, taker, takerFill, takerLiquidity);

  return null;
}

const refusalOfTaker = (taker, fill) =>
  refusalOfOpening(taker, fill) ?? refusalOfFill(taker, fill, taker.market);

function dismiss(state, maker, refusal) {
  endOrder(state, maker, "cancelled", refusal);
  notifyOfOrder(state, maker, "order_cancelled");

  return null;
}

function restAfterTurn(state, order) {
  // A short was held at the bids that it met; at rest it can only fill at its limit.
  if (MODES[order.mode].hasPositions)
    setHolds(state, order, restingHolds(order));

  rest(state, order);
}

function rest(state, order) {
  if (order.priority === NO_ID) order.priority = state.nextId;
  order.market.book.add(order);
  listOrder(state, order);
  if (order.reduceOnly) fitExits(state, order.position);
  if (order.market.awaitsOrders) state.wake(order.market);
}
