import { formatUnits, parseUnits } from "../decimal.js";
import { Refusal } from "../refusal.js";
import {
  isTriggeredAt,
  roundPrice,
  stopReference,
  trailingTrigger,
} from "./prices.js";

/** In percent. */
export const MIN_TRAIL_DELTA = parseUnits("0.1");
export const MAX_TRAIL_DELTA = parseUnits("10");

export const isStopType = (type) => type === "stop" || type === "trailing_stop";

/** The way that the price moves against a position which an order on this side would close. */
export const lossDirection = (side) => (side === "sell" ? "falling" : "rising");

/** `stop_loss`, `take_profit` or `trailing_stop`. A position may have one of each. */
export function stopRole({ type, side, triggerDirection }) {
  if (type === "trailing_stop") return type;

  return triggerDirection === lossDirection(side) ? "stop_loss" : "take_profit";
}

/**
 * The trigger of a new or edited stop. An edited one brings its `triggerDirection` and `peakPrice`, and keeps
 * them.
 */
export function planTrigger(stop, market) {
  const reference = stopReference(market, stop.mode);
  if (reference === null) {
    throw new Refusal(
      "no_reference_price",
      "This market has no price yet for a stop to watch.",
    );
  }

  const isTrailing = stop.type === "trailing_stop";
  const trigger = isTrailing
    ? planTrailingTrigger(stop, reference)
    : planFixedTrigger(stop, reference, market.instrument);

  if (
    isTriggeredAt(reference, trigger.triggerPrice, trigger.triggerDirection)
  ) {
    throw new Refusal(
      "would_trigger",
      `This stop would fire at once: the price is ${formatUnits(reference)}.`,
      isTrailing ? "trailDelta" : "triggerPrice",
    );
  }

  return trigger;
}

function planFixedTrigger(stop, reference, { tickSize }) {
  const triggerPrice = roundPrice(stop.triggerPrice, stop.side, tickSize);
  if (triggerPrice <= 0n) {
    throw new Refusal(
      "invalid_price",
      `The trigger price must be at least ${formatUnits(tickSize)}.`,
      "triggerPrice",
    );
  }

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
      "The trail must be between 0.1% and 10%.",
      "trailDelta",
    );
  }

  const peakPrice = stop.peakPrice ?? reference;

  return {
    triggerPrice: trailingTrigger(peakPrice, trailDelta, side),
    triggerDirection: lossDirection(side),
    trailDelta,
    peakPrice,
  };
}
