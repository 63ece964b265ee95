// A bracket is the `takeProfit` and `stopLoss` that an order carries: the triggers of the stops that it will arm.

import { Refusal } from "../refusal.js";
import { positionAfter, workOutFill } from "./fills.js";
import { holdsBaseAsset } from "./holds.js";
import { MODES } from "./modes.js";
import { isGiven, isReduceOnly, mayRest } from "./order-terms.js";
import { isLiquidatableAt, liquidationLevel } from "./positions.js";
import { crossesBook, isTriggeredAt, tighterLimit } from "./prices.js";
import { lossDirection, requireUntriggered, roundTrigger } from "./stops.js";

export const BRACKET_FIELDS = ["takeProfit", "stopLoss"];

const otherSide = (side) => (side === "buy" ? "sell" : "buy");

export const hasBracket = (order) =>
  isGiven(order.takeProfit) || isGiven(order.stopLoss);

/** The side and direction of the stop that one of an order's fields arms. A spot sell's sells the same coins. */
export function bracketStop(order, field) {
  const side = holdsBaseAsset(order) ? "sell" : otherSide(order.side);
  const loser = field === "stopLoss" ? side : otherSide(side);

  return { side, triggerDirection: lossDirection(loser) };
}

/** A position's stops, by the field that sets each. */
export const STOP_ROLES = {
  stopLoss: "stop_loss",
  takeProfit: "take_profit",
  trailDelta: "trailing_stop",
};

export function positionStopTerms({ mode, side }, field, value) {
  if (field === "trailDelta")
    return { type: "trailing_stop", trailDelta: value };

  const entry = { mode, side: side === "long" ? "buy" : "sell" };
  const { triggerDirection } = bracketStop(entry, field);

  return { type: "stop", triggerPrice: value, triggerDirection };
}

/** Those that an order may carry. */
export function bracketFields(request, position) {
  if (request.type === "trailing_stop" || isReduceOnly(request, position))
    return [];
  if (!holdsBaseAsset(request)) return BRACKET_FIELDS;

  return request.type === "limit" && mayRest(request) ? ["stopLoss"] : [];
}

/** Rounds and checks the bracket of a planned order that should first trade at `expectedPrice`. */
export function planBracket(request, plan, expectedPrice, market) {
  const fill = workOutFill(plan, expectedPrice, plan.remaining, 0n);
  const opensNothing = fill.closed?.quantity === fill.quantity;
  const allowed = opensNothing ? [] : bracketFields(plan, plan.position);
  const bracket = { takeProfit: null, stopLoss: null };

  for (const field of BRACKET_FIELDS) {
    if (!isGiven(request[field])) continue;
    if (!allowed.includes(field))
      throw new Refusal(
        "invalid_request",
        { case: `takes_no_${field}` },
        field,
      );

    const stop = bracketStop(plan, field);
    stop.triggerPrice = roundTrigger(request[field], stop.side, market, field);

    requireOwnSide(stop, field, entryPriceFor(field, plan, expectedPrice));
    if (isArmedAtOnce(plan, market))
      requireUntriggered(stop, plan.mode, market, field);
    bracket[field] = stop.triggerPrice;
  }

  if (fill.opened && bracket.stopLoss !== null)
    requireBeforeLiquidation(positionAfter(plan, fill), bracket, market);

  return bracket;
}

/** Of the prices at which the entry may trade, the nearest to that stop. */
function entryPriceFor(field, { side, price, trigger }, expectedPrice) {
  if (field === "takeProfit") return price ?? expectedPrice;

  return tighterLimit(
    expectedPrice,
    trigger?.triggerPrice ?? expectedPrice,
    side,
  );
}

/** A spot buy's stops see its own fill first, so the price before it says nothing. */
const isArmedAtOnce = (plan, market) =>
  MODES[plan.mode].hasPositions
    ? plan.trigger === null && crossesBook(plan, market)
    : holdsBaseAsset(plan);

function requireOwnSide({ triggerPrice, triggerDirection }, field, entry) {
  if (!isTriggeredAt(entry, triggerPrice, triggerDirection)) return;

  throw new Refusal(
    "stop_on_wrong_side",
    { case: `${field}_${triggerDirection}`, entry },
    field,
  );
}

function requireBeforeLiquidation(position, { stopLoss }, { instrument }) {
  if (!isLiquidatableAt(position, stopLoss, instrument.tickSize)) return;

  throw new Refusal(
    "stop_beyond_liquidation",
    { liquidationPrice: liquidationLevel(position, instrument.tickSize) },
    "stopLoss",
  );
}
