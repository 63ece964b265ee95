import {
  Refusal,
  attempt,
  cannotFillWhole,
  isGiven,
  planReversal,
  returnedBy,
} from "@tare/rules";
import { limitsOn } from "../limits/limits.js";
import { findOpenPosition, requireNotFrozen } from "../lookup.js";
import { requireWholeFill } from "../orders/fill-or-kill.js";
import { endOrder, setHolds, touchOrder } from "../orders/lifecycle.js";
import { endTurn, match } from "../orders/matching.js";
import { Order, closingOrder } from "../orders/order.js";
import { requireCovered } from "../orders/planning.js";
import { admitOrder } from "../risk/guards.js";

/** All or nothing. The new position has a new id, so a request that is repeated cannot turn it back. */
export function reversePosition(state, command) {
  const position = findOpenPosition(state, command);
  const { subaccount, market } = position;
  const { closing, opening } = planCertainReversal(state, position, command);

  const closed = closingOrder(state, position, closing, "close");
  tradeNow(state, closed, closing);

  const opened = new Order(
    state.newId(),
    subaccount,
    market,
    opening,
    state.now,
  );
  opened.clientOrderId = command.clientOrderId ?? null;

  // More makers than the trial counted on round more fees up.
  const { refusal } = attempt(() => {
    if (position.size > 0n) throw cannotFillWhole();
    requireCovered(state, subaccount, market, opening);
  });
  if (refusal) endOrder(state, opened, "rejected", refusal);
  else tradeNow(state, opened, opening);

  return [closed.toRecord(), opened.toRecord()];
}

function planCertainReversal(state, position, command) {
  const { subaccount, market, size } = position;
  requireNotFrozen(subaccount.trader);
  if (isGiven(command.size) && command.size !== size)
    throw new Refusal(
      "position_changed",
      { size, asset: market.instrument.base },
      "size",
    );

  const plans = planReversal(position, command, market, {
    tier: subaccount.trader.tier,
    limits: limitsOn(state, subaccount),
  });
  admitOrder(subaccount, market, plans.whole, command);
  if (market.line.isBusy) throw new Refusal("market_busy");

  const fills = requireWholeFill(state, subaccount, market, plans.whole);
  const hold = fills.reduce((sum, fill) => sum + returnedBy(fill), 0n);
  requireCovered(
    state,
    subaccount,
    market,
    plans.opening,
    { hold, loanHold: 0n },
    "leverage",
  );

  return plans;
}

/** Ahead of the stops that the first of the two orders has set off. */
function tradeNow(state, order, plan) {
  setHolds(state, order, plan);
  touchOrder(state, order);
  endTurn(state, order, match(state, order));
}
