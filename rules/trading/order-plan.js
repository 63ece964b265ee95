import { formatUnits, min, multiplyDown, roundDownTo } from "../decimal.js";
import { Refusal } from "../refusal.js";
import { refusalOfFill, workOutFill } from "./fills.js";
import { holdFor, loanHoldFor } from "./holds.js";
import { priceOrder } from "./order-pricing.js";
import {
  checkOrderFields,
  checkOrderFitsInstrument,
  isGiven,
} from "./order-terms.js";
import { closableSize } from "./positions.js";

export const isImmediate = ({ price, timeInForce }) =>
  !isGiven(price) || timeInForce === "ioc";

/** In margin mode an order against the position can only reduce it. */
export const isReduceOnly = ({ mode, side, reduceOnly }, position) =>
  reduceOnly === true ||
  (mode === "margin" && closableSize(position, side) > 0n);

const isRiskChecked = ({ mode, isQuote }) => mode !== "spot" && !isQuote;

/** Whether a stale index keeps the order from opening a position. */
export const awaitsIndex = (request, market) =>
  isRiskChecked(request) && !market.indexFresh;

export const staleIndexRefusal = () =>
  new Refusal(
    "index_stale",
    "The index price is out of date. Until it is back you can only close positions and add margin.",
  );

/**
 * Rounds and checks an order, and works out what it must hold. Throws a Refusal for anything but a lack of
 * funds. The engine and the order form both go by this.
 *
 * `position` is the subaccount's position in this market and mode, or null.
 */
export function planOrder(request, market, tier, position) {
  const { instrument } = market;
  const isExit = isReduceOnly(request, position);
  checkOrderFields(request);
  checkOrderFitsInstrument(request, instrument, isExit ? position : null);

  const closable = closableSize(position, request.side);
  const quantity = orderQuantity(request, instrument, isExit, closable);
  const opening = quantity - min(quantity, closable);

  // Several orders that each only close a position could together open one.
  const reduceOnly = isExit || awaitsIndex(request, market);
  if (reduceOnly && opening > 0n) throw staleIndexRefusal();

  const { price, limitPrice, expectedPrice, holdPrice, trigger } = priceOrder(
    request,
    market,
  );
  if (quantity !== closable)
    checkNotional(quantity, price ?? expectedPrice, instrument);

  // An order that may rest can outlive the position that it would have closed.
  const immediate = isImmediate(request);
  const heldQuantity = immediate || reduceOnly ? opening : quantity;

  const plan = {
    mode: request.mode,
    side: request.side,
    type: request.type,
    timeInForce: immediate ? "ioc" : (request.timeInForce ?? "gtc"),
    leverage: request.leverage ?? 1,
    reduceOnly,
    price,
    limitPrice,
    trigger,
    remaining: quantity,
    heldQuantity,
    hold: 0n,
    loanHold: 0n,
    position,
    tier,
  };
  plan.hold = holdFor(plan, heldQuantity, holdPrice, tier);
  plan.loanHold = loanHoldFor(plan, heldQuantity, holdPrice);

  if (isRiskChecked(request) && trigger === null)
    checkRisk(plan, expectedPrice, market);

  return plan;
}

function orderQuantity(request, { lotSize, base }, reduceOnly, closable) {
  if (reduceOnly && closable === 0n) {
    throw new Refusal(
      "nothing_to_reduce",
      "There is no position for this order to reduce.",
      "reduceOnly",
    );
  }

  const quantity = roundDownTo(request.quantity, lotSize);
  if (quantity <= 0n) {
    throw new Refusal(
      "below_min_notional",
      `The quantity must be at least ${formatUnits(lotSize)} ${base}.`,
      "quantity",
    );
  }

  return reduceOnly ? min(quantity, closable) : quantity;
}

function checkNotional(quantity, price, { minNotional, quote }) {
  if (multiplyDown(quantity, price) >= minNotional) return;

  throw new Refusal(
    "below_min_notional",
    `An order must be worth at least ${formatUnits(minNotional)} ${quote}.`,
    "quantity",
  );
}

function checkRisk(plan, price, market) {
  const fill = workOutFill(plan, price, plan.remaining, plan.tier.takerFeeRate);
  const refusal = refusalOfFill(plan, fill, market);

  if (refusal) throw refusal;
}
