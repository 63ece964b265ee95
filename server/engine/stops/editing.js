import { Refusal, checkOrderFields, planTrigger, stopRole } from "@tare/rules";
import { findOpenOrder, findOpenPosition } from "../lookup.js";
import { requireRoomForOrder } from "../orders/planning.js";
import { closingOrder, planClose } from "../positions/closing.js";
import { armStop } from "./firing.js";

/**
 * A position has one stop of each role, so attaching a second changes the first. Naming the `triggerDirection`
 * keeps a stop-loss that the price has passed meanwhile from being taken for a take-profit.
 */
export function attachStop(state, command) {
  const position = findOpenPosition(state, command);
  const { type, triggerPrice, triggerDirection, trailDelta } = command.stop;
  const plan = planClose(position, {
    type,
    triggerPrice,
    triggerDirection,
    trailDelta,
  });

  const role = stopRole({ ...plan, ...plan.trigger });
  const existing = [...position.exits].find(
    (exit) => exit.isPositionStop && stopRole(exit.terms) === role,
  );
  if (existing) return retrigger(state, existing, command.stop);

  requireRoomForOrder(position.subaccount, position.market, plan);
  const stop = closingOrder(state, position, plan, "user");
  stop.clientOrderId = command.clientOrderId ?? null;
  armStop(state, stop);

  return stop.toRecord();
}

export const editStop = (state, command) =>
  retrigger(state, findOpenOrder(state, command, command.orderId), command);

function retrigger(state, stop, { triggerPrice, trailDelta }) {
  if (!stop.isWaitingStop) throw new Refusal("not_editable");

  stop.market.stopsFor(stop.mode).followPeak(stop);
  const edited = { ...stop.terms, triggerPrice, trailDelta };
  checkOrderFields(edited);

  stop.trigger = planTrigger(edited, stop.market);
  armStop(state, stop);

  return stop.toRecord();
}
