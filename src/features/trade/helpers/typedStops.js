// An order's take-profit and stop-loss, from how they are typed to the trigger prices that are sent.

import {
  bracketStop,
  holdsBaseAsset,
  max,
  multiplyDown,
  priceForResult,
  ratioDown,
  resultAt,
  roundToDecimals,
  stopReference,
} from "@tare/rules";
import mapValues from "lodash/mapValues";

import { percentOf, toTyped } from "../../../helpers/amounts";
import { hasFigures, previewWithinFunds } from "./estimates";

const signOfMove = ({ request }, field) =>
  bracketStop(request, field).triggerDirection === "rising" ? 1n : -1n;

const signOfResult = (field) => (field === "takeProfit" ? 1n : -1n);

/** A percent is the price's move from the entry. An amount is the gain or loss in USDT, after fees. */
export const STOP_UNITS = {
  price: {
    toPrice: (price) => price,
    fromPrice: (price) => price,
  },
  percent: {
    toPrice: (percent, basis, field) =>
      basis.entry +
      signOfMove(basis, field) * multiplyDown(basis.entry, percent / 100n),
    fromPrice: (price, basis, field) =>
      roundToDecimals(
        percentOf(
          signOfMove(basis, field) * (price - basis.entry),
          basis.entry,
        ),
        2,
      ),
  },
  amount: {
    toPrice: (amount, { stake, tier, tickSize }, field) =>
      priceForResult(stake, signOfResult(field) * amount, tier, tickSize),
    fromPrice: (price, { stake, tier }, field) =>
      roundToDecimals(signOfResult(field) * resultAt(stake, price, tier), 2),
  },
};

/** What a percent or an amount is measured from. Coins that are already held count at today's price. */
function basisOf(request, preview, market, { tier }) {
  const { quantity: size, averagePrice, limitPrice } = preview;
  const isHeld = holdsBaseAsset(request);
  const entry =
    (isHeld ? stopReference(market, request.mode) : averagePrice) ?? limitPrice;

  return {
    request,
    tier,
    entry,
    tickSize: market.instrument.tickSize,
    stake: preview.stake ?? {
      side: isHeld || request.side === "buy" ? "long" : "short",
      size,
      cost: multiplyDown(size, entry),
      paid: 0n,
    },
  };
}

/** A sale with a stop-loss is its own take-profit. */
function saleOutcome({ bracket, notional, fee }, { stake, tier }) {
  const gain = notional - fee - stake.cost;
  const loss = -resultAt(stake, bracket.stopLoss, tier);
  const ratio = gain > 0n && loss > 0n ? ratioDown(gain, loss) : null;

  return { ...bracket, gain, loss, ratio };
}

/**
 * The preview of a request with the stops that were typed for it, `{ unit, values }`. If one of them is refused, the
 * preview has that refusal and the figures of the bare order.
 */
export function previewWithStops(request, { unit, values }, market, funds) {
  const bare = previewWithinFunds(request, market, funds);
  if (!hasFigures(bare) || Object.keys(values).length === 0) return bare;

  const basis = basisOf(request, bare, market, funds);
  const triggers = mapValues(values, (value, field) =>
    max(0n, STOP_UNITS[unit].toPrice(value, basis, field)),
  );
  const preview = previewWithinFunds(
    { ...request, ...triggers },
    market,
    funds,
  );
  if (!hasFigures(preview))
    return { ...bare, refusal: preview.refusal, isStopRefused: true };

  return {
    ...preview,
    basis,
    ...(holdsBaseAsset(request) && { bracket: saleOutcome(preview, basis) }),
  };
}

/** One of a preview's stops, in the units of any of the `STOP_UNITS`. */
export const stopIn = (unit, field, { bracket, basis }) =>
  STOP_UNITS[unit].fromPrice(bracket[field], basis, field);

/** The texts that say the same in another unit. Texts that mean nothing as they are may be meant for that one, and stay. */
export function retypedIn(unit, { values }, preview) {
  if (!preview?.bracket) return {};

  return mapValues(values, (_, field) => {
    const value = stopIn(unit, field, preview);
    return value > 0n ? toTyped(value) : "";
  });
}
