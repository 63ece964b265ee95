// What the order form shows. `account` is `{ tier, position, available, openOrders?, limits? }`: `available` is the
// balance of the order's `holdAsset`, and `openOrders` are the user's in all their subaccounts. The market also has
// `bids` and `asks`: `[price, size]` levels, best first.

import { max, min, ratioDown, roundDownTo } from "../decimal.js";
import { attempt, shortfall } from "../refusal.js";
import { positionAfter, refusalOfFill, workOutFill } from "./fills.js";
import { holdAsset, holdFor, holdsBaseAsset } from "./holds.js";
import { barToOpening, overCapRefusal, positionCap } from "./market-status.js";
import { MODES } from "./modes.js";
import { planOrder } from "./order-plan.js";
import {
  cannotFillWhole,
  onlyOwnOrdersWithin,
  priceOrder,
} from "./order-pricing.js";
import {
  checkOrderFields,
  isFillOrKill,
  isGiven,
  isImmediate,
  isReduceOnly,
} from "./order-terms.js";
import {
  madeReduceOnly,
  opposingOrders,
  withoutOwnOrders,
} from "./own-orders.js";
import {
  closableSize,
  leverageOf,
  liquidationPrice,
  sideOpenedBy,
} from "./positions.js";
import { isBeyond } from "./prices.js";
import { resultAt } from "./results.js";
import { planReversal, returnedBy } from "./reversal.js";

/**
 * What an order would do if it were sent now and all that it leaves in the book filled later.
 *
 * `refusal` is the engine's answer if it would refuse, else null. The figures are there unless the order itself
 * is unsound, so a form can show the cost of one that the user cannot afford.
 *
 * Of the user's own orders, it would cancel the `selfTrades`, and `madeReduceOnly` lists `{ order, quantity }` for
 * those that its position would cut down to closing that quantity.
 *
 * `stake` is what its stops would cover, or null, and `bracket` what they would `gain` and lose at their triggers.
 */
export function previewOrder(request, market, account) {
  const { tier, position, available, limits, openOrders = [] } = account;
  const { result: plan, refusal } = attempt(() =>
    planOrder(request, market, tier, position, limits),
  );
  if (refusal) return { refusal };

  const { instrument } = market;
  const { price, limitPrice, reduceOnly, hold, trigger } = plan;
  const opposing = opposingOrders(openOrders, instrument.symbol, plan.side);
  const { reached, returned, stake, ...outcome } = playOut(
    plan,
    market,
    opposing,
  );
  const own = effectOnOwn(opposing, plan, request, reached, outcome.position);

  return {
    refusal:
      refusalOverCap(plan, market, limits) ??
      shortfall(hold, available, holdAsset(plan, instrument), "quantity") ??
      refusalOfPart(plan, outcome) ??
      refusalOfSelfTrade(request, outcome, own.selfTrades),
    quantity: plan.remaining,
    price,
    limitPrice,
    reduceOnly,
    hold,
    ...trigger,
    ...outcome,
    stake,
    bracket: plan.bracket && bracketOutcome(plan, stake),
    ...own,
  };
}

function effectOnOwn(opposing, plan, { subaccountId }, reached, position) {
  const selfTrades = opposing.filter(
    (order) => !plan.trigger && !isBeyond(order.price, reached, plan.side),
  );

  return {
    selfTrades,
    madeReduceOnly: madeReduceOnly(
      opposing.slice(selfTrades.length),
      { mode: plan.mode, subaccountId },
      position,
    ),
  };
}

/**
 * What reversing a position would do now, with `selfTrades` and `madeReduceOnly` as for an order. `terms` are
 * `{ subaccountId, leverage?, worstPrice? }`.
 */
export function previewReversal(position, terms, market, account) {
  const { result, refusal } = attempt(() =>
    planReversal(position, terms, market, account),
  );
  if (refusal) return { refusal };

  const { whole: plan } = result;
  const { available, limits, openOrders = [] } = account;
  const { symbol, quote } = market.instrument;
  const opposing = opposingOrders(openOrders, symbol, plan.side);
  const { reached, returned, stake, ...outcome } = playOut(
    plan,
    market,
    opposing,
  );

  return {
    refusal:
      refusalOverCap(plan, market, limits) ??
      refusalOfPart(plan, outcome) ??
      shortfall(plan.hold, available + returned, quote),
    limitPrice: plan.limitPrice,
    ...outcome,
    ...effectOnOwn(opposing, plan, terms, reached, outcome.position),
  };
}

const refusalOfPart = (plan, { filledQty }) =>
  isFillOrKill(plan) && filledQty < plan.remaining ? cannotFillWhole() : null;

const refusalOfSelfTrade = ({ worstPrice }, { filledQty }, selfTrades) =>
  isGiven(worstPrice) && filledQty === 0n && selfTrades.length > 0
    ? onlyOwnOrdersWithin(worstPrice)
    : null;

function bracketOutcome({ bracket, tier }, stake) {
  const { takeProfit, stopLoss } = bracket;
  const gain = stake && takeProfit && resultAt(stake, takeProfit, tier);
  const loss = stake && stopLoss && -resultAt(stake, stopLoss, tier);
  const ratio = gain > 0n && loss > 0n ? ratioDown(gain, loss) : null;

  return { takeProfit, stopLoss, gain, loss, ratio };
}

const capFor = (market, limits) =>
  positionCap(market, market.markPrice, limits?.raisedPositionCap);

/** The engine also counts the user's other subaccounts and open orders. */
function refusalOverCap({ mode, side, remaining, position }, market, limits) {
  const closable = closableSize(position, side);
  if (!MODES[mode].hasPositions || remaining <= closable) return null;

  const cap = capFor(market, limits);
  const size = remaining + (closable > 0n ? -closable : (position?.size ?? 0n));

  return size > cap ? overCapRefusal(cap, market.instrument) : null;
}

/** The liquidity that an order would meet, as `[price, size, feeRate]`. */
function expectedLiquidity(plan, market, opposing) {
  const { side, limitPrice, remaining, tier, trigger } = plan;
  if (trigger)
    return [[plan.price ?? trigger.triggerPrice, remaining, tier.takerFeeRate]];

  const inReach = (side === "buy" ? market.asks : market.bids).filter(
    ([price]) => !isBeyond(price, limitPrice, side),
  );
  const taken = withoutOwnOrders(inReach, opposing).map(([price, size]) => [
    price,
    size,
    tier.takerFeeRate,
  ]);

  return isImmediate(plan)
    ? taken
    : [...taken, [limitPrice, remaining, tier.makerFeeRate]];
}

/** `reached` is the furthest price that the order gets to. */
function playOut(plan, market, opposing) {
  const order = { ...plan };
  const liquidity = expectedLiquidity(plan, market, opposing);
  const totals = {
    filledQty: 0n,
    notional: 0n,
    fee: 0n,
    rebate: 0n,
    margin: 0n,
    realizedPnl: 0n,
    returned: 0n,
    reached: plan.limitPrice,
  };

  for (const [price, size, feeRate] of liquidity) {
    const fill = workOutFill(order, price, min(size, order.remaining), feeRate);
    if (!plan.trigger && refusalOfFill(order, fill, market)) break;

    totals.filledQty += fill.quantity;
    totals.notional += fill.notional;
    totals.fee += fill.fee;
    totals.rebate += fill.rebate;
    totals.margin += fill.opened?.margin ?? 0n;
    totals.realizedPnl += fill.closed?.pnl ?? 0n;
    totals.returned += returnedBy(fill);

    order.position = positionAfter(order, fill);
    order.remaining -= fill.quantity;
    order.hold = fill.hold;
    if (order.remaining === 0n) {
      totals.reached = price;
      break;
    }
  }

  const position = order.position && {
    ...order.position,
    leverage: leverageOf({ ...order.position, mode: plan.mode }),
  };

  return {
    ...totals,
    position,
    stake: stakeOf(plan, position, totals),
    averagePrice:
      totals.filledQty > 0n
        ? ratioDown(totals.notional, totals.filledQty)
        : null,
    liquidationPrice:
      position && liquidationPrice(position, market.instrument.tickSize),
  };
}

/** The coins that a spot buy gets, or the whole position that an order opens or adds to. */
function stakeOf(plan, position, { filledQty, notional, fee: paid }) {
  if (filledQty === 0n || holdsBaseAsset(plan)) return null;
  if (!MODES[plan.mode].hasPositions)
    return { side: "long", size: filledQty, cost: notional, paid };
  if (position?.side !== sideOpenedBy(plan.side)) return null;

  const { side, size, cost } = position;
  return { side, size, cost, paid };
}

/** The quantity at 100% on the slider: the most that the account can pay for. Zero while there is no price. */
export function maxQuantity(request, market, account) {
  const { tier, position, available, limits } = account;
  const { lotSize } = market.instrument;
  const closable = closableSize(position, request.side);

  if (isReduceOnly(request, position) || barToOpening(request, market))
    return closable;
  if (holdsBaseAsset(request)) return roundDownTo(available, lotSize);

  const { result: pricing, refusal } = attempt(() => {
    checkOrderFields(request);
    return priceOrder(request, market);
  });
  if (refusal) return 0n;

  const terms = { ...request, leverage: request.leverage ?? 1 };
  const isAffordable = (lots) =>
    holdFor(terms, lots * lotSize, pricing.holdPrice, tier) <= available;
  const affordable =
    largestWhere(isAffordable) * lotSize +
    (isImmediate(request) ? closable : 0n);
  if (!MODES[request.mode].hasPositions) return affordable;

  const alreadyOpen = (position?.size ?? 0n) - closable;
  const cap = capFor(market, limits);
  const room = roundDownTo(max(0n, cap - alreadyOpen), lotSize);

  return min(affordable, closable + room);
}

export function largestWhere(isSmallEnough) {
  let step = 1n;
  while (isSmallEnough(step)) step *= 2n;

  let found = 0n;
  for (; step > 0n; step /= 2n) {
    if (isSmallEnough(found + step)) found += step;
  }

  return found;
}
