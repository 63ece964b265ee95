// Arms the take-profit and stop-loss that an order carries.

import {
  BRACKET_FIELDS,
  MODES,
  bracketStop,
  holdsBaseAsset,
  isLiquidatableAt,
  positionAfter,
  stopReference,
  workOutFill,
} from "@tare/rules";
import { listOrder, resizeOrder, touchOrder } from "../orders/lifecycle.js";
import { Order, bracketOf, closingOrder } from "../orders/order.js";
import { stopLike } from "../positions/exits.js";
import { armStop } from "./firing.js";
import { followRemaining, spotStopsOf } from "./pairs.js";

/** Follows each fill of an order that has a `bracket`. */
export function followFill(state, order, fill) {
  // Ahead of its stops, as a reload would list it.
  if (order.isOpen) listOrder(state, order);

  if (holdsBaseAsset(order)) followRemaining(state, order);
  else if (!MODES[order.mode].hasPositions)
    protectCoins(state, order, fill.quantity);
  else if (fill.opened) protectPosition(state, order, fill.price);
}

/** The plans of an entry's stops. No rule can refuse them, since what they protect is there already. */
const stopPlans = (entry, remaining) =>
  BRACKET_FIELDS.filter((field) => entry.bracket[field] !== null).map(
    (field) => {
      const { side, triggerDirection } = bracketStop(entry, field);
      const triggerPrice = entry.bracket[field];

      return {
        mode: entry.mode,
        side,
        type: "stop",
        timeInForce: "ioc",
        leverage: 1,
        reduceOnly: MODES[entry.mode].hasPositions,
        price: null,
        limitPrice: triggerPrice,
        trigger: {
          triggerPrice,
          triggerDirection,
          trailDelta: null,
          peakPrice: null,
        },
        bracket: { entryId: entry.id },
        remaining,
        heldQuantity: 0n,
      };
    },
  );

/** Has a spot order's stops cover `quantity` more. */
export function protectCoins(state, entry, quantity) {
  const { subaccount, market } = entry;
  const stops = spotStopsOf(state, entry);
  const covered = (stops[0]?.remaining ?? 0n) + quantity;

  for (const plan of stopPlans(entry, covered)) {
    const { triggerDirection } = plan.trigger;
    const stop = stops.find(
      ({ trigger }) => trigger.triggerDirection === triggerDirection,
    );

    if (stop) resizeOrder(state, stop, covered);
    else
      arm(state, new Order(state.newId(), subaccount, market, plan, state.now));
  }
}

/** Once for each position, so that the stops stay where their owner moves them, and an entry that outlives one protects the next. */
function protectPosition(state, entry, price) {
  const { position, bracket } = entry;
  if (bracket.armedPositionId === position.id) return;

  bracket.armedPositionId = position.id;
  touchOrder(state, entry);

  for (const plan of stopPlans(entry, position.size)) {
    const existing = stopLike(position, plan);
    if (existing && !givesWay(existing, plan, entry, price)) continue;

    const stop = existing ?? closingOrder(state, position, plan, "user");
    stop.trigger = plan.trigger;
    stop.bracket = bracketOf(plan.bracket);
    arm(state, stop);
  }
}

/**
 * A stop that has fired is closing the whole position already. And the position may have grown while the entry
 * waited, so that it would be liquidated before the entry's stop-loss, even once the rest has filled at `price`.
 */
function givesWay(stop, { trigger }, entry, price) {
  const rest = workOutFill(entry, price, entry.remaining, 0n);
  const { tickSize } = entry.market.instrument;

  return (
    stop.isWaitingStop &&
    !isLiquidatableAt(
      positionAfter(entry, rest),
      trigger.triggerPrice,
      tickSize,
    )
  );
}

/** The price may have passed the trigger while the entry waited. */
function arm(state, stop) {
  const { market, mode } = stop;
  const isWatched = MODES[mode].stopsWatch === "last" || market.followsMark;

  armStop(state, stop);
  if (isWatched && stop.isAtTrigger)
    market.stopsFor(mode).observe(state, stopReference(market, mode));
}
