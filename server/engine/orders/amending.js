import {
  Refusal,
  holdsBaseAsset,
  min,
  planAmendment,
  unpaidField,
} from "@tare/rules";
import { limitsOn } from "../limits/limits.js";
import { findOpenOrder, requireNotFrozen } from "../lookup.js";
import { makeReduceOnly } from "../positions/exits.js";
import { admitOrder } from "../risk/guards.js";
import { moveStop } from "../stops/editing.js";
import { followRemaining } from "../stops/pairs.js";
import { resizeOrder, restingHolds, setHolds } from "./lifecycle.js";
import { NO_ID, Order } from "./order.js";
import { requireCountable, requireCovered } from "./planning.js";
import { sendOrder } from "./turns.js";

export function amendOrder(state, command) {
  const order = findOpenOrder(state, command, command.orderId);
  const { market, tier, position, subaccount } = order;
  const { trigger, remaining, plan } = planAmendment(
    order.toRecord(),
    command,
    market,
    { tier, position, limits: limitsOn(state, subaccount) },
  );

  if (trigger) moveStop(state, order, trigger);
  else if (plan) replace(state, order, plan, unpaidField(command));
  else shrink(state, order, remaining);

  if (order.bracket?.stopLoss && holdsBaseAsset(order) && order.isOpen)
    followRemaining(state, order);

  return order.toRecord();
}

/** Like a cancel, this works in a halted market, but not while its book is counted anew. */
function shrink(state, order, remaining) {
  if (order.market.risk.isRefitting) throw new Refusal("market_halted");
  if (remaining === order.remaining) return;

  resizeOrder(state, order, remaining);
  order.originalQuantity = null;

  const { hold, loanHold } = restingHolds(order);
  setHolds(state, order, { hold: min(hold, order.hold), loanHold });
}

function replace(state, order, plan, field) {
  const { subaccount, market } = order;
  const added = { ...plan, remaining: plan.remaining - order.exposed };

  if (!order.reduceOnly) requireNotFrozen(subaccount.trader);
  admitOrder(subaccount, market, added, order);
  requireCovered(state, subaccount, market, plan, order, field);
  requireCountable(new Order(NO_ID, subaccount, market, plan, state.now));

  // In line, a stop that fired long ago would pass the orders that are queued.
  if (order.triggeredAt !== null && market.line.isBusy)
    throw new Refusal("market_busy");

  market.book.remove(order);
  if (plan.remaining !== order.remaining) order.originalQuantity = null;
  order.price = plan.price;
  order.remaining = plan.remaining;
  order.remainingLots = market.toLots(plan.remaining);
  if (plan.reduceOnly && !order.reduceOnly)
    makeReduceOnly(state, order.position, [order]);

  if (plan.trigger) {
    moveStop(state, order, plan.trigger);
  } else {
    order.takeLimit(plan);
    order.priority = state.newId();
    sendOrder(state, order, plan);
  }
}
