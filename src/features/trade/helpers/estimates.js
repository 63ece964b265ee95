import { MODES, previewOrder, roundDownTo } from "@tare/rules";

import {
  formatPrice,
  formatQuote,
  UNKNOWN,
} from "../../../helpers/formatNumber";
import { isPricedFromBook } from "./draft";

const FEE_DECIMALS = 4;

/** A preview has no figures when its order would be refused whatever the balance. */
export const hasFigures = (preview) => preview?.quantity !== undefined;

/** An order never goes on without a stop that was typed for it. */
export const canReview = (preview) =>
  hasFigures(preview) && !preview.isStopRefused;

/**
 * The rules' preview. A market buy must be able to pay its price limit, so where the balance covers the book's prices
 * but not the usual limit, it gets the highest limit that the balance does cover.
 */
export function previewWithinFunds(request, market, funds) {
  const usual = previewOrder(request, market, funds);
  if (!isPricedFromBook(request)) return usual;

  const within = (worstPrice) =>
    previewOrder({ ...request, worstPrice }, market, funds);

  // It is sent with its limit, and is then refused unless something fills.
  const refusal = usual.filledQty === 0n && within(usual.limitPrice).refusal;
  if (refusal) return { refusal };
  if (usual.refusal?.code !== "insufficient_funds") return usual;

  const tighter = within(
    roundDownTo(
      (usual.limitPrice * funds.available) / usual.hold,
      market.instrument.tickSize,
    ),
  );

  return !tighter.refusal && tighter.filledQty === usual.filledQty
    ? tighter
    : usual;
}

const ESTIMATES = {
  margin: ({ margin }, instrument) => formatQuote(margin, instrument),
  fee: ({ fee }, instrument) =>
    formatQuote(fee, instrument, { decimals: fee === 0n ? 0 : FEE_DECIMALS }),
  spotCost: ({ notional, fee }, instrument) =>
    formatQuote(notional + fee, instrument),
  leveragedCost: ({ margin, fee }, instrument) =>
    formatQuote(margin + fee, instrument),
  proceeds: ({ notional, fee }, instrument) =>
    formatQuote(notional - fee, instrument),
  liquidation: ({ liquidationPrice }, instrument) =>
    formatPrice(liquidationPrice, instrument),
};

function namesFor({ mode, side }) {
  if (MODES[mode].hasPositions)
    return ["margin", "fee", "leveragedCost", "liquidation"];
  return ["fee", side === "buy" ? "spotCost" : "proceeds"];
}

/** The `{ name, value }` lines that the form and the confirm sheet both show, with dashes until there is a preview. */
export const estimatesOf = (order, preview, instrument) =>
  namesFor(order).map((name) => ({
    name,
    value: hasFigures(preview) ? ESTIMATES[name](preview, instrument) : UNKNOWN,
  }));
