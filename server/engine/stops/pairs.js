// Keeps an entry and its stops in step: where one of them does the job, the others end.

import { holdsBaseAsset, stopRole } from "@tare/rules";
import {
  cancelBecause,
  endOrder,
  resizeOrder,
  touchOrder,
} from "../orders/lifecycle.js";

const isStopLoss = (stop) => stopRole(stop.terms) === "stop_loss";

/** The open stops of a spot entry or, given one of those, the other. */
export const spotStopsOf = (state, order) =>
  (state.spotStops.get(order.entryId ?? order.id) ?? []).filter(
    (stop) => stop !== order,
  );

/**
 * What one sell of a pair has sold, the other need not cover. So a stop-loss stays for what a take-profit could not
 * sell.
 */
export function followRemaining(state, sell) {
  for (const stop of spotStopsOf(state, sell)) {
    if (sell.remaining > 0n) resizeOrder(state, stop, sell.remaining);
    else cancelBecause(state, stop, "other_filled");
  }
}

/** A stop-loss that fires ends the entries that it protects and, on spot, its take-profit. */
export function endWhatItOverrules(state, stop) {
  if (!stop.followsAnother || !isStopLoss(stop)) return;

  const overruled = stop.isPositionStop
    ? [...stop.subaccount.orders].filter(
        ({ bracket }) =>
          bracket?.stopLoss && bracket.armedPositionId === stop.position.id,
      )
    : [...spotStopsOf(state, stop), state.orders.get(stop.entryId)];

  for (const order of overruled) {
    if (order !== null) cancelBecause(state, order, "stop_loss_fired");
  }
}

/** A spot entry that is still open goes by its stop as the owner has moved it or, with null, cancelled it. */
export function tellEntry(state, stop, triggerPrice) {
  const entry = stop.isSpotStopOfEntry && state.orders.get(stop.entryId);
  if (!entry) return;

  entry.bracket[isStopLoss(stop) ? "stopLoss" : "takeProfit"] = triggerPrice;
  touchOrder(state, entry);
}

/** Follows the owner's cancel of one order. A spot sell takes its stop-loss along; a buy's stops stay for what it bought. */
export function followCancel(state, order) {
  if (order.entryId !== null) tellEntry(state, order, null);
  else if (holdsBaseAsset(order)) {
    for (const stop of spotStopsOf(state, order))
      endOrder(state, stop, "cancelled");
  }
}
