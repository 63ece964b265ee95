import { MODES, min, refusalOfFill, workOutFill } from "@tare/rules";
import { fitExits } from "../positions/exits.js";
import {
  cancelBecause,
  endOrder,
  listOrder,
  notifyOfOrder,
  restingHolds,
  setHolds,
  touchOrder,
} from "./lifecycle.js";
import { settleTrade } from "./settlement.js";

/** Holds the funds of a planned order, trades what it can, and rests or cancels what is left. */
export function executeOrder(state, order, plan) {
  setHolds(state, order, plan);
  touchOrder(state, order);

  const refusal = match(state, order);
  if (!order.isOpen || order.isPositionStop) return;

  if (refusal) endOrder(state, order, "cancelled", refusal);
  else if (order.timeInForce === "ioc")
    cancelBecause(state, order, "no_liquidity");
  else rest(state, order);
}

/** Trades with the book as far as the taker's limit. Gives the refusal that stopped it early, or null. */
export function match(state, taker) {
  const { market } = taker;
  const isForced = taker.origin === "liquidation";

  while (taker.isOpen) {
    const maker = market.book.nextMatch(taker);
    if (maker === null) break;

    if (maker.subaccount.trader === taker.subaccount.trader) {
      cancelBecause(state, maker, "self_trade");
      continue;
    }

    const price = maker.limitPrice;
    const quantity = min(maker.remaining, taker.remaining);

    const makerFill = workOutFill(
      maker,
      price,
      quantity,
      maker.tier.makerFeeRate,
    );
    const makerRefusal = refusalOfFill(maker, makerFill, market);
    if (makerRefusal) {
      endOrder(state, maker, "cancelled", makerRefusal);
      notifyOfOrder(state, maker, "order_cancelled");
      continue;
    }

    const takerFill = workOutFill(
      taker,
      price,
      quantity,
      isForced ? 0n : taker.tier.takerFeeRate,
    );
    const takerRefusal = isForced
      ? null
      : refusalOfFill(taker, takerFill, market);
    if (takerRefusal) return takerRefusal;

    settleTrade(state, maker, makerFill, taker, takerFill);
  }

  return null;
}

function rest(state, order) {
  // A short was held at the bids that it met; at rest it can only fill at its limit.
  if (MODES[order.mode].hasPositions)
    setHolds(state, order, restingHolds(order));

  order.market.book.add(order);
  listOrder(state, order);
  if (order.reduceOnly) fitExits(state, order.position);
}
