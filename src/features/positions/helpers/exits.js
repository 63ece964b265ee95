// The ways out of a position: a close at market, and its stops.

import {
  closingSide,
  isLiquidatableAt,
  isStopType,
  limitBeyond,
  ONE,
  parseUnits,
  previewOrder,
  stopRole,
} from "@tare/rules";

import { toRulesPosition } from "../../trade";

export const STOP_ROLES = ["stop_loss", "take_profit", "trailing_stop"];

/** The field of a request that sets a stop of this role. */
export const stopField = (role) =>
  role === "trailing_stop" ? "trailDelta" : "triggerPrice";

/** The stops among `orders` that are attached to the position, by role. */
export const stopsOf = (position, orders = []) =>
  Object.fromEntries(
    orders
      .filter(
        (order) => order.positionId === position.id && isStopType(order.type),
      )
      .map((stop) => [stopRole(stop), stop]),
  );

/** Which way the price must go to fire the position's stop-loss or take-profit. */
export const triggerDirectionOf = (position, role) =>
  ["rising", "falling"].find(
    (triggerDirection) =>
      stopRole({
        type: "stop",
        side: closingSide(position),
        triggerDirection,
      }) === role,
  );

/** The request states the direction, so that a price that crosses the trigger meanwhile cannot turn a stop-loss into a take-profit. */
export const stopKind = (position, role) =>
  role === "trailing_stop"
    ? { type: role }
    : { type: "stop", triggerDirection: triggerDirectionOf(position, role) };

/** The trail, or the trigger price, that lies `percent` from the mark. */
export function stopAtDistance(percent, { position, role, market }) {
  const distance = BigInt(percent) * ONE;
  if (role === "trailing_stop") return distance;

  const side = triggerDirectionOf(position, role) === "rising" ? "buy" : "sell";
  return limitBeyond(
    market.markPrice,
    distance / 100n,
    side,
    market.instrument.tickSize,
  );
}

function previewExit(terms, { position, market, tier, openOrders }) {
  const held = toRulesPosition(position);
  const request = {
    mode: held.mode,
    side: closingSide(held),
    quantity: held.size,
    reduceOnly: true,
    usesWholeBand: true,
    ...terms,
  };

  return previewOrder(request, market, {
    tier,
    openOrders,
    position: held,
    available: 0n,
  });
}

/** The rules' preview, with the `payout` that would reach the subaccount. */
export function previewClose(quantity, context) {
  const preview = previewExit({ type: "market", quantity }, context);
  if (preview.refusal) return preview;

  const freedMargin =
    parseUnits(context.position.margin) - (preview.position?.margin ?? 0n);
  return {
    ...preview,
    payout: freedMargin + preview.realizedPnl - preview.fee,
  };
}

/** The rules' preview of a stop with this trail or trigger price. `existing` is the stop that it would change. */
export function previewStop(units, { role, existing, ...context }) {
  const { position, market } = context;
  const terms = { ...stopKind(position, role), [stopField(role)]: units };
  if (existing?.trailDelta) terms.peakPrice = parseUnits(existing.peakPrice);

  const preview = previewExit(terms, context);
  if (preview.refusal) return preview;

  const held = toRulesPosition(position);
  const isBeyondLiquidation = isLiquidatableAt(
    held,
    preview.triggerPrice,
    market.instrument.tickSize,
  );

  return {
    ...preview,
    realizedPnl: isBeyondLiquidation ? -held.margin : preview.realizedPnl,
  };
}
