import {
  Refusal,
  attempt,
  planAmendment,
  positionStopTerms,
  STOP_ROLES,
} from "@tare/rules";
import { findOpenPosition } from "../lookup.js";
import { endOrder } from "../orders/lifecycle.js";
import { closingOrder } from "../orders/order.js";
import { requireRoomForOrder } from "../orders/planning.js";
import { planClose } from "../positions/closing.js";
import { stopInRole, stopLike } from "../positions/exits.js";
import { armStop } from "./firing.js";
import { tellEntry } from "./pairs.js";

export function attachStop(state, command) {
  const position = findOpenPosition(state, command);
  const change = planStop(position, command.stop);

  return applyStop(state, position, change, command).toRecord();
}

/** Sets, or with null removes, several of a position's stops: all of them or none. Gives those that it then has. */
export function setStops(state, command) {
  const position = findOpenPosition(state, command);
  const stopIn = (field) => stopInRole(position, STOP_ROLES[field]);
  const fields = Object.keys(STOP_ROLES);

  const changes = fields
    .filter((field) => command[field])
    .map((field) => {
      const terms = positionStopTerms(position, field, command[field]);
      const { result, refusal } = attempt(() => planStop(position, terms));
      if (refusal) throw new Refusal(refusal.code, refusal.params, field);

      return result;
    });

  for (const field of fields) {
    if (command[field] === null && stopIn(field))
      endOrder(state, stopIn(field), "cancelled");
  }
  for (const change of changes) applyStop(state, position, change, command);

  return fields.flatMap((field) => stopIn(field)?.toRecord() ?? []);
}

/**
 * A position has one stop of each role, so a second changes the first. Naming the `triggerDirection` keeps a
 * stop-loss that the price has passed meanwhile from being taken for a take-profit.
 */
function planStop(
  position,
  { type, triggerPrice, triggerDirection, trailDelta },
) {
  const terms = { type, triggerPrice, triggerDirection, trailDelta };
  const plan = planClose(position, terms);
  const existing = stopLike(position, plan);
  if (existing)
    return {
      existing,
      ...planAmendment(existing.toRecord(), terms, position.market),
    };

  requireRoomForOrder(position.subaccount, position.market, plan);
  return { plan };
}

function applyStop(state, position, { existing, trigger, plan }, command) {
  if (existing) {
    moveStop(state, existing, trigger);
    return existing;
  }

  const stop = closingOrder(state, position, plan, "user");
  stop.clientOrderId = command.clientOrderId ?? null;
  armStop(state, stop);

  return stop;
}

export function moveStop(state, stop, trigger) {
  stop.trigger = trigger;
  armStop(state, stop);
  tellEntry(state, stop, trigger.triggerPrice);
}
