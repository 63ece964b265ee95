import { min, ratioUp, roundDownTo, roundUpTo } from "../decimal.js";
import { Refusal } from "../refusal.js";
import { hasBracket, planBracket } from "./brackets.js";
import { refusalOfFill, workOutFill } from "./fills.js";
import { holdFor, loanHoldFor, notionalOf } from "./holds.js";
import { barToOpening } from "./market-status.js";
import { MODES } from "./modes.js";
import { priceOrder } from "./order-pricing.js";
import {
  checkOrderFields,
  checkOrderFitsInstrument,
  isFillOrKill,
  isGiven,
  isImmediate,
  isReduceOnly,
} from "./order-terms.js";
import { refusalOfLimits } from "./personal-limits.js";
import { closableSize } from "./positions.js";

const isRiskChecked = ({ mode, isQuote }) =>
  MODES[mode].hasPositions && !isQuote;

export const staleIndexRefusal = () => new Refusal("index_stale");

/**
 * Rounds and checks an order, and works out what it must hold. Throws a Refusal for anything but a lack of
 * funds. The engine and the order form both go by this.
 *
 * `position` is the subaccount's position in this market and mode, or null, and `limits` are its personal ones, if
 * any. An order that was accepted earlier is planned again at its turn, with an `acceptedLimit`: that is then its
 * limit, and no minimum applies. An edited order's `filledQty` counts towards the minimum.
 */
export function planOrder(request, market, tier, position, limits) {
  const { instrument } = market;
  const isExit = isReduceOnly(request, position);
  checkOrderFields(request);
  checkOrderFitsInstrument(request, instrument, isExit ? position : null);

  const closable = closableSize(position, request.side);
  const quantity = orderQuantity(request, instrument, isExit, closable);
  const opening = quantity - min(quantity, closable);

  // Several orders that each only close a position could together open one.
  const bar = isExit ? null : refusalToOpen(request, market, limits);
  const reduceOnly = isExit || bar !== null;
  if (bar && opening > 0n) throw bar;

  const { price, limitPrice, expectedPrice, holdPrice, trigger } = priceOrder(
    request,
    market,
  );
  if (quantity !== closable && !isGiven(request.acceptedLimit))
    checkNotional(
      request.filledQty ? quantity + request.filledQty : quantity,
      price ?? expectedPrice,
      instrument,
    );

  // An order that may rest can outlive the position that it would have closed.
  const immediate = isImmediate(request);
  const heldQuantity = immediate || reduceOnly ? opening : quantity;

  const plan = {
    mode: request.mode,
    side: request.side,
    type: request.type,
    timeInForce:
      immediate && !isFillOrKill(request)
        ? "ioc"
        : (request.timeInForce ?? "gtc"),
    leverage: request.leverage ?? 1,
    reduceOnly,
    price,
    limitPrice,
    trigger,
    bracket: null,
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
  if (hasBracket(request))
    plan.bracket = planBracket(request, plan, expectedPrice, market);

  return plan;
}

function refusalToOpen(request, market, limits) {
  const bar = barToOpening(request, market);

  return bar === null ? refusalOfLimits(request, limits) : new Refusal(bar);
}

function orderQuantity(request, { lotSize, base }, reduceOnly, closable) {
  if (reduceOnly && closable === 0n)
    throw new Refusal("nothing_to_reduce", {}, "reduceOnly");

  const quantity = roundDownTo(request.quantity, lotSize);
  if (quantity <= 0n) {
    throw new Refusal(
      "below_min_notional",
      { case: "lot", leastQuantity: lotSize, asset: base },
      "quantity",
    );
  }

  return reduceOnly ? min(quantity, closable) : quantity;
}

export function checkNotional(
  quantity,
  price,
  { minNotional, quote, lotSize },
) {
  if (notionalOf(quantity, price) >= minNotional) return;

  const leastQuantity = roundUpTo(ratioUp(minNotional, price), lotSize);
  throw new Refusal(
    "below_min_notional",
    { least: minNotional, asset: quote, leastQuantity },
    "quantity",
  );
}

function checkRisk(plan, price, market) {
  const fill = workOutFill(plan, price, plan.remaining, plan.tier.takerFeeRate);
  const refusal = refusalOfFill(plan, fill, market);

  if (refusal) throw refusal;
}
