import { attempt } from "@tare/rules";
import {
  endOrder,
  notifyOfOrder,
  resizeOrder,
  touchOrder,
} from "../orders/lifecycle.js";
import { executeOrder } from "../orders/matching.js";
import { planFundedOrder, requireCountable } from "../orders/placement.js";

/** The trades of one stop may set off more, which join the end of the same queue. */
export function fireDueStops(state) {
  for (const stop of state.dueStops) {
    if (!stop.isOpen) continue;

    const isFirstTry = stop.isWaitingStop;
    if (isFirstTry) markTriggered(state, stop);
    send(state, stop);
    if (isFirstTry) notifyOfOrder(state, stop, "stop_triggered");
  }

  state.dueStops = [];
}

function markTriggered(state, stop) {
  stop.status = "triggered";
  stop.triggeredAt = state.now;
  stop.priority = state.newId();
  touchOrder(state, stop);

  if (stop.isPositionStop) stop.market.retryingStops.add(stop);
}

function send(state, stop) {
  const { result: plan, refusal } = attempt(() => replan(state, stop));

  if (plan) executeOrder(state, stop, plan);
  else if (!stop.isPositionStop) endOrder(state, stop, "rejected", refusal);
}

/** Turns the stop into the limit or market order that it stands for, at today's prices and funds. */
function replan(state, stop) {
  const {
    subaccount,
    market,
    mode,
    side,
    price,
    leverage,
    reduceOnly,
    timeInForce,
  } = stop;
  requireCountable(stop);

  const plan = planFundedOrder(state, subaccount, market, {
    mode,
    side,
    type: price === null ? "market" : "limit",
    price,
    quantity: stop.remaining,
    leverage: reduceOnly ? 1 : leverage,
    reduceOnly,
    timeInForce,
    usesWholeBand: true,
  });

  stop.limitPrice = plan.limitPrice;
  stop.priceTicks = market.toTicks(plan.limitPrice);
  stop.reduceOnly = plan.reduceOnly;
  stop.heldQuantity = plan.heldQuantity;
  resizeOrder(state, stop, plan.remaining);

  return plan;
}
