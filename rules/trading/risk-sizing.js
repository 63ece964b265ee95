// The size of an entry, from what its owner is ready to lose. `market` and `account` are those of `previewOrder`.

import { abs, max, min, multiplyDown, ratioUp, roundUpTo } from "../decimal.js";
import { attempt } from "../refusal.js";
import { bracketStop } from "./brackets.js";
import { feeFor, holdFor } from "./holds.js";
import { MODES } from "./modes.js";
import { largestWhere, maxQuantity } from "./order-preview.js";
import { priceOrder } from "./order-pricing.js";
import { checkOrderFields, isImmediate } from "./order-terms.js";
import { ORDER_TYPES } from "./order-types.js";
import { opposingOrders, withoutOwnOrders } from "./own-orders.js";
import {
  closableSize,
  isLiquidatableAt,
  liquidationPrice,
  marginFor,
  sideOpenedBy,
} from "./positions.js";
import {
  bandEdge,
  isBeyond,
  roundPrice,
  slippageLimit,
  tighterLimit,
} from "./prices.js";

/** A market order may go beyond the book's prices by one part in this many of the way to its stop. */
const DRIFT_PARTS = 10n;

/**
 * The largest entry that loses no more than `risk` at its `stopLoss`, with both fees and the slippage of the book as
 * it is now. A position that the entry adds to counts, since the stop closes that too. `request` has no quantity.
 *
 * The answer has the `terms` to add to the request, the expected `loss` with the `fees` and `slippage` in it, and the
 * `mostLoss` that any gap can bring. If the "book" or the "funds" allow less than the risk does, `limitedBy` says so.
 * The request's leverage is lowered until liquidation lies beyond the stop, or raised, up to `mostLeverage`, until the
 * account can pay.
 *
 * Without such an entry the answer is the order's `refusal`, or a `problem`: "against_position", "wrong_side" with the
 * `price` that the stop must lie beyond, "too_small" with the `leastRisk`, "thin_book", "no_funds" or
 * "liquidated_first".
 */
export function sizeByRisk(request, wish, market, account) {
  const { side } = request;
  const { tickSize, lotSize, minNotional } = market.instrument;
  if (closableSize(account.position, side) > 0n)
    return { problem: "against_position" };

  const { result: pricing, refusal } = attempt(() => {
    checkOrderFields(request);
    return priceOrder(request, market);
  });
  if (refusal) return { refusal };

  const exitSide = bracketStop(request, "stopLoss").side;
  const stopLoss = roundPrice(wish.stopLoss, exitSide, tickSize);
  const price = nearestStop(request, pricing, market);
  if (!isBeyond(stopLoss, price, exitSide))
    return { problem: "wrong_side", price };

  const trade = {
    request,
    pricing,
    market,
    account,
    stopLoss,
    exitSide,
    entryLevels: entryLevels(request, pricing, market, account),
    exitLevels: levelsAtTrigger(stopLoss, exitSide, market, account),
  };

  const least = max(
    lotSize,
    roundUpTo(
      ratioUp(minNotional, pricing.price ?? pricing.expectedPrice),
      lotSize,
    ),
  );
  const leastRisk = roundTrip(trade, least).loss;
  if (leastRisk > wish.risk) return { problem: "too_small", leastRisk };

  const wanted =
    lotSize *
    largestWhere((lots) => {
      const { isFilled, loss } = roundTrip(trade, lots * lotSize);
      return isFilled && loss <= wish.risk;
    });
  if (wanted < least) return { problem: "thin_book" };

  return fund(trade, { least, wanted }, wish.mostLeverage);
}

/** A stop must lie beyond the entry, and must not fire as soon as it is armed. A spot stop sees the entry's own fill. */
function nearestStop({ mode, side }, { expectedPrice, trigger }, market) {
  const mark = MODES[mode].hasPositions ? market.markPrice : null;

  return tighterLimit(
    expectedPrice,
    trigger?.triggerPrice ?? mark ?? expectedPrice,
    side,
  );
}

// Liquidity is a list of `{ price, size, feeRate }`, best first. A level without a size takes all that is left.

function othersLevels(side, market, { tier, openOrders = [] }) {
  return withoutOwnOrders(
    side === "buy" ? market.asks : market.bids,
    opposingOrders(openOrders, market.instrument.symbol, side),
  ).map(([price, size]) => ({ price, size, feeRate: tier.takerFeeRate }));
}

function entryLevels(request, { price, limitPrice, trigger }, market, account) {
  const { side } = request;
  const { takerFeeRate, makerFeeRate } = account.tier;
  if (trigger) {
    return price === null
      ? levelsAtTrigger(trigger.triggerPrice, side, market, account)
      : [{ price, feeRate: takerFeeRate }];
  }

  const taken = othersLevels(side, market, account).filter(
    (level) => !isBeyond(level.price, limitPrice, side),
  );

  return isImmediate(request)
    ? taken
    : [...taken, { price, feeRate: makerFeeRate }];
}

/** Today's book with its middle moved to the trigger. What it lacks is counted as far off as a fired stop may go. */
function levelsAtTrigger(triggerPrice, side, market, account) {
  const { bestBid, bestAsk } = market;
  const middle =
    bestBid && bestAsk ? (bestBid + bestAsk) / 2n : (bestBid ?? bestAsk);
  const edge = bandEdge(market, triggerPrice, side);

  const moved = othersLevels(side, market, account)
    .map((level) => ({ ...level, price: level.price - middle + triggerPrice }))
    .filter(({ price }) => !isBeyond(price, edge, side));

  return [...moved, { price: edge, feeRate: account.tier.takerFeeRate }];
}

function sweep(levels, quantity) {
  const swept = { left: quantity, notional: 0n, fee: 0n, reached: null };

  for (const { price, size = quantity, feeRate } of levels) {
    const taken = min(size, swept.left);
    const notional = multiplyDown(taken, price);

    swept.left -= taken;
    swept.notional += notional;
    swept.fee += feeFor(notional, feeRate);
    swept.reached = price;
    if (swept.left === 0n) break;
  }

  return swept;
}

/** Enters with this quantity, and leaves at the stop. */
function roundTrip(trade, quantity) {
  const { position } = trade.account;
  const entry = sweep(trade.entryLevels, quantity);
  const size = quantity - entry.left + (position?.size ?? 0n);
  const cost = entry.notional + (position?.cost ?? 0n);
  const exit = sweep(trade.exitLevels, size);

  const fees = entry.fee + exit.fee;
  const fall = cost - exit.notional;

  return {
    entry,
    exit,
    size,
    cost,
    fees,
    isFilled: entry.left === 0n,
    loss: (trade.request.side === "buy" ? fall : -fall) + fees,
  };
}

/** The usual limit of a market order could be further off than a tight stop, and multiply the loss. */
function boundOf({ request, pricing, market, stopLoss }, { entry }) {
  const { type, side } = request;
  if (!ORDER_TYPES[type].fields.worstPrice) return {};

  const { expectedPrice, limitPrice } = pricing;
  const drifted = roundPrice(
    (entry.reached ?? expectedPrice) + (expectedPrice - stopLoss) / DRIFT_PARTS,
    side,
    market.instrument.tickSize,
  );

  return { worstPrice: tighterLimit(drifted, limitPrice, side) };
}

/** Null where there are no positions. */
function positionOf({ request, account }, { entry, size, cost }, leverage) {
  if (!MODES[request.mode].hasPositions) return null;

  const posted = account.position?.margin ?? 0n;
  const margin = posted + marginFor(entry.notional, leverage);

  return { side: sideOpenedBy(request.side), size, cost, margin };
}

/** The mark moves in jumps, so liquidation must lie a market order's slippage beyond the stop's last fill. */
function outlastsStop(trade, trip, leverage) {
  const { market, exitSide } = trade;
  const position = positionOf(trade, trip, leverage);
  const beyond = slippageLimit(market, trip.exit.reached, exitSide);

  return (
    !position || !isLiquidatableAt(position, beyond, market.instrument.tickSize)
  );
}

/** Finds the leverage for the `wanted` quantity, and cuts that to what the account can pay for. */
function fund(trade, { least, wanted }, mostLeverage) {
  const { request, pricing, market, account, stopLoss } = trade;
  const whole = roundTrip(trade, wanted);
  const bound = boundOf(trade, whole);
  const { holdPrice } = priceOrder({ ...request, ...bound }, market);
  const holdAt = (leverage, quantity) =>
    holdFor({ ...request, leverage }, quantity, holdPrice, account.tier);

  let leverage = Math.min(request.leverage ?? 1, mostLeverage);
  while (
    leverage < mostLeverage &&
    holdAt(leverage, wanted) > account.available
  )
    leverage += 1;
  while (leverage > 1 && !outlastsStop(trade, whole, leverage)) leverage -= 1;

  const quantity = min(
    wanted,
    maxQuantity({ ...request, ...bound, leverage }, market, account),
  );
  if (quantity < least) return { problem: "no_funds" };

  const trip = roundTrip(trade, quantity);
  const position = positionOf(trade, trip, leverage);
  if (!outlastsStop(trade, trip, leverage))
    return { problem: "liquidated_first" };

  return {
    terms: { quantity, stopLoss, ...bound, ...(position && { leverage }) },
    liquidationPrice:
      position && liquidationPrice(position, market.instrument.tickSize),
    limitedBy: limitOf(trade, wanted, quantity),
    loss: trip.loss,
    fees: trip.fees,
    slippage:
      abs(trip.entry.notional - multiplyDown(quantity, pricing.expectedPrice)) +
      abs(trip.exit.notional - multiplyDown(trip.size, stopLoss)),
    mostLoss: holdAt(leverage, quantity) + (account.position?.margin ?? 0n),
  };
}

function limitOf(trade, wanted, quantity) {
  if (quantity < wanted) return "funds";

  const { lotSize } = trade.market.instrument;
  return roundTrip(trade, wanted + lotSize).isFilled ? null : "book";
}
