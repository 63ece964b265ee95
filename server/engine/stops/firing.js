import { listOrder, touchOrder } from "../orders/lifecycle.js";
import { endWhatItOverrules } from "./pairs.js";

/** Has a new or changed stop wait for its trigger. Only prices from now on count. */
export function armStop(state, stop) {
  const { market } = stop;

  market.line.delete(stop);
  if (stop.isListed) stop.priority = state.newId();
  listOrder(state, stop);
  market.stopsFor(stop.mode).set(stop);
  touchOrder(state, stop);
}

/** One step of a watch that is behind. Says whether it was. */
export function fireNextStop(state, watch) {
  if (!watch.isBehind) return false;

  const stop = watch.advance(state);
  if (stop !== null) {
    markTriggered(state, stop);
    stop.priority = state.newId();
    stop.market.line.add(stop, "fired");
    endWhatItOverrules(state, stop);
  }

  return true;
}

export function markTriggered(state, stop) {
  if (stop.status === "new") stop.status = "triggered";
  stop.triggeredAt = state.now;
  touchOrder(state, stop);
}
