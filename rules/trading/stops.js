import { parseUnits, roundDownTo } from "../decimal.js";
import { Refusal } from "../refusal.js";
import { holdsBaseAsset } from "./holds.js";
import { isStopType } from "./order-types.js";
import { closableSize } from "./positions.js";
import {
  bandCentre,
  bandEdge,
  isTriggeredAt,
  roundPrice,
  slippageLimit,
  stopReference,
  tighterLimit,
  trailingTrigger,
} from "./prices.js";

/** In percent. */
export const MIN_TRAIL_DELTA = parseUnits("0.1");
export const MAX_TRAIL_DELTA = parseUnits("10");

/** The way that the price moves against a position which an order on this side would close. */
export const lossDirection = (side) => (side === "sell" ? "falling" : "rising");

/** `stop_loss`, `take_profit` or `trailing_stop`. A position may have one of each. */
export function stopRole({ type, side, triggerDirection }) {
  if (type === "trailing_stop") return type;

  return triggerDirection === lossDirection(side) ? "stop_loss" : "take_profit";
}

/**
 * What to call an order: `stop_loss` or `take_profit` if it protects a position or a holding, `trailing`, `stop` if
 * it enters the market, and null if it is no stop.
 */
export function stopKind(order) {
  if (!isStopType(order.type)) return null;
  if (order.type === "trailing_stop") return "trailing";

  return order.reduceOnly || holdsBaseAsset(order) ? stopRole(order) : "stop";
}

/** Whether an order is a stop that would sell coins or close `position`, the one in its market and mode. */
export const isProtectiveStop = (order, position) =>
  isStopType(order.type) &&
  (order.reduceOnly ||
    holdsBaseAsset(order) ||
    closableSize(position, order.side) > 0n);

/**
 * The trigger of a new or edited stop. A `triggerDirection` that it brings is kept, so a stop that the price has
 * passed on its way here is refused rather than turned around. An edited one also keeps its `peakPrice`.
 */
export function planTrigger(stop, market) {
  const reference = requireReference(market, stop.mode);
  const isTrailing = stop.type === "trailing_stop";
  const trigger = isTrailing
    ? planTrailingTrigger(stop, reference)
    : planFixedTrigger(stop, reference, market);

  const field = isTrailing ? "trailDelta" : "triggerPrice";
  requireUntriggered(trigger, stop.mode, market, field);

  return trigger;
}

function requireReference(market, mode) {
  const reference = stopReference(market, mode);
  if (reference === null) throw new Refusal("no_reference_price");

  return reference;
}

export function requireUntriggered(trigger, mode, market, field) {
  const reference = requireReference(market, mode);
  if (!isTriggeredAt(reference, trigger.triggerPrice, trigger.triggerDirection))
    return;

  throw new Refusal(
    "would_trigger",
    { price: roundDownTo(reference, market.instrument.tickSize) },
    field,
  );
}

export function roundTrigger(price, side, { instrument: { tickSize } }, field) {
  const triggerPrice = roundPrice(price, side, tickSize);
  if (triggerPrice > 0n) return triggerPrice;

  throw new Refusal(
    "invalid_price",
    { case: "trigger", least: tickSize },
    field,
  );
}

function planFixedTrigger(stop, reference, market) {
  const triggerPrice = roundTrigger(
    stop.triggerPrice,
    stop.side,
    market,
    "triggerPrice",
  );
  const direction = triggerPrice > reference ? "rising" : "falling";

  return {
    triggerPrice,
    triggerDirection: stop.triggerDirection ?? direction,
    trailDelta: null,
    peakPrice: null,
  };
}

function planTrailingTrigger(stop, reference) {
  const { side, trailDelta } = stop;
  if (trailDelta < MIN_TRAIL_DELTA || trailDelta > MAX_TRAIL_DELTA) {
    throw new Refusal(
      "invalid_trail_delta",
      { least: MIN_TRAIL_DELTA, most: MAX_TRAIL_DELTA },
      "trailDelta",
    );
  }

  const triggerDirection = lossDirection(side);
  if ((stop.triggerDirection ?? triggerDirection) !== triggerDirection) {
    throw new Refusal(
      "invalid_request",
      { case: "trailing_direction" },
      "triggerDirection",
    );
  }

  const peakPrice = stop.peakPrice ?? reference;

  return {
    triggerPrice: trailingTrigger(peakPrice, trailDelta, side),
    triggerDirection,
    trailDelta,
    peakPrice,
  };
}

export const isBetterPeak = (price, peakPrice, side) =>
  side === "sell" ? price > peakPrice : price < peakPrice;

/** The peak and the trigger of a trailing stop on this side that has seen `price`. */
export function followPeak(stop, side, price) {
  const peakPrice = isBetterPeak(price, stop.peakPrice, side)
    ? price
    : stop.peakPrice;

  return {
    peakPrice,
    triggerPrice: trailingTrigger(peakPrice, stop.trailDelta, side),
  };
}

/** How far fired stops on this side may trade now: across the band or, without one, as far from the last trade. */
export const stopReach = (market, side) =>
  bandEdge(market, bandCentre(market) ?? stopReference(market, "spot"), side);

/**
 * The limit that a stop sets itself, or null: its price or, for a take-profit without one, a market order's
 * slippage from the trigger.
 */
export function ownStopLimit(stop, market) {
  if (stop.price !== null || stopRole(stop) !== "take_profit")
    return stop.price;

  return slippageLimit(market, stop.triggerPrice, stop.side);
}

/** The worst price at which a fired stop may trade now. A limit beyond the band reaches as far as the band. */
export function firedStopLimit(stop, market) {
  if (stop.price !== null && bandCentre(market) === null) return stop.price;

  const reach = stopReach(market, stop.side);

  return tighterLimit(ownStopLimit(stop, market) ?? reach, reach, stop.side);
}
