// The ways out of a position: a close, and its stops.

import {
  closingSide,
  isLiquidatableAt,
  isStopType,
  limitBeyond,
  ONE,
  parseUnits,
  positionStopTerms,
  previewOrder,
  priceForResult,
  resultAt,
  STOP_ROLES,
  stopRole,
} from "@tare/rules";
import mapValues from "lodash/mapValues";

import { sumOf } from "../../../helpers/amounts";
import { toRulesPosition } from "../../trade";
import { chargesOf } from "./figures";

export const STOP_FIELDS = Object.keys(STOP_ROLES);

/** The stops among `orders` that are attached to the position, by the field that sets each. */
export const stopsOf = (position, orders = []) =>
  mapValues(STOP_ROLES, (role) =>
    orders.find(
      (order) =>
        order.positionId === position.id &&
        isStopType(order.type) &&
        stopRole(order) === role,
    ),
  );

/** The trail, or the trigger price, that lies `percent` from the mark. */
export function stopAtDistance(field, percent, { position, market }) {
  const distance = BigInt(percent) * ONE;
  if (field === "trailDelta") return distance;

  const { triggerDirection } = positionStopTerms(position, field);
  return limitBeyond(
    market.markPrice,
    distance / 100n,
    triggerDirection === "rising" ? "buy" : "sell",
    market.instrument.tickSize,
  );
}

/** The rules' stake: what is open, with its share of the fees, funding and interest that the position has paid. */
function stakeOf(position) {
  const held = toRulesPosition(position);
  const costs = sumOf(chargesOf(position));
  const paid =
    (costs * held.size) / (held.size + parseUnits(position.closedSize));

  return { ...held, paid };
}

export const breakEvenPrice = ({ position, market, tier }) =>
  priceForResult(stakeOf(position), 0n, tier, market.instrument.tickSize);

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
export function previewClose(terms, context) {
  const preview = previewExit(terms, context);
  if (preview.refusal) return preview;

  const freedMargin =
    parseUnits(context.position.margin) - (preview.position?.margin ?? 0n);
  return {
    ...preview,
    payout: freedMargin + preview.realizedPnl - preview.fee,
  };
}

/**
 * The rules' preview of a stop with this trail or trigger price, and its `result` after fees. `existing` is the stop
 * that it would change.
 */
export function previewStop(field, units, existing, context) {
  const { position, market, tier } = context;
  const terms = positionStopTerms(position, field, units);
  if (existing?.trailDelta) terms.peakPrice = parseUnits(existing.peakPrice);

  const preview = previewExit(terms, context);
  if (preview.refusal) return preview;

  const stake = stakeOf(position);
  const isBeyondLiquidation = isLiquidatableAt(
    stake,
    preview.triggerPrice,
    market.instrument.tickSize,
  );

  return {
    ...preview,
    result: isBeyondLiquidation
      ? -stake.margin - stake.paid
      : resultAt(stake, preview.triggerPrice, tier),
  };
}
