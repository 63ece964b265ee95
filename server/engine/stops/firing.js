import { attempt } from "@tare/rules";
import {
  endOrder,
  notifyOfOrder,
  resizeOrder,
  touchOrder,
} from "../orders/lifecycle.js";
import { executeOrder } from "../orders/matching.js";
import { planFundedOrder } from "../orders/placement.js";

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
  const { result: plan, refusal } = replan(state, stop);

  if (plan) {
    adoptPlan(state, stop, plan);
    executeOrder(state, stop, plan);
  } else if (!stop.isPositionStop) {
    endOrder(state, stop, "rejected", refusal);
  }
}

/**
 * Plans the limit or market order that the stop stands for, at today's prices and funds. Its funds were checked
 * for the band around its trigger, and the price has gone past that, so it may afford only a market order's reach.
 */
function replan(state, stop) {
  const { subaccount, market, price, reduceOnly } = stop;

  const planWith = (usesWholeBand) =>
    attempt(() =>
      planFundedOrder(state, subaccount, market, {
        mode: stop.mode,
        side: stop.side,
        type: price === null ? "market" : "limit",
        price,
        quantity: stop.remaining,
        leverage: reduceOnly ? 1 : stop.leverage,
        reduceOnly,
        timeInForce: stop.timeInForce,
        usesWholeBand,
      }),
    );

  const outcome = planWith(true);

  return outcome.refusal?.code === "insufficient_funds"
    ? planWith(false)
    : outcome;
}

function adoptPlan(state, stop, plan) {
  stop.limitPrice = plan.limitPrice;
  stop.priceTicks = stop.market.toTicks(plan.limitPrice);
  stop.reduceOnly = plan.reduceOnly;
  stop.heldQuantity = plan.heldQuantity;
  resizeOrder(state, stop, plan.remaining);
}
