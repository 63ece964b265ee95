// How the insurance fund gets out of what it has taken over: through the book if it can, one resting order a step.

import {
  COLLATERAL,
  MODES,
  bandEdge,
  closingSide,
  isBeyond,
  limitBeyond,
  min,
  parseUnits,
  ratioDown,
  roundDownTo,
  settingMs,
} from "@tare/rules";
import { cancelBecause } from "../orders/lifecycle.js";
import { match } from "../orders/matching.js";
import { forcedOrder } from "../positions/closing.js";
import { endPosition, payIn } from "../positions/settlement.js";
import { payCharges } from "./carry.js";
import { deleverageNext, sizeOverBudget } from "./deleverage.js";
import { budgetLeft } from "./fund.js";
import { unitLoss } from "./takeovers.js";

/** How far beyond the mark the fund goes when it closes at a loss. */
const LOSS_REACH_RATE = parseUnits("0.005");

export function unwindNext(state, market) {
  if (!market.followsMark || !market.takesOrders) return false;

  const { long, short } = market.takeovers;
  if (unwind(state, long) || unwind(state, short)) return true;

  // One ranking serves a whole cascade.
  if (market.risk.breaches.length === 0) market.deleverageQueues = null;
  return false;
}

function unwind(state, takeovers) {
  const { oldest } = takeovers;
  if (oldest === null) return false;

  const { market, mode, size } = oldest;
  const isBookReady = market.takesStops(closingSide(oldest), size);
  if (isBookReady && offer(state, takeovers)) return true;
  if (MODES[mode].borrows) return false;

  const dueSize =
    isBookReady && isOverdue(state, oldest)
      ? size
      : sizeOverBudget(state, oldest, market.markPrice);

  return deleverageNext(state, oldest, dueSize, market.markPrice);
}

function isOverdue(state, { market, side, createdAt }) {
  const since = Math.max(createdAt, market.takeovers[side].offeredSince);

  return state.now >= since + settingMs(state.settings.deleverageDelaySeconds);
}

/** Offers the best resting order the oldest position or, failing that, one whose loss its price covers. */
function offer(state, takeovers) {
  const { oldest } = takeovers;
  const { market } = oldest;
  const side = closingSide(oldest);
  const maker = market.book.sideOf(side === "sell").best?.first;

  // Nothing trades until the stops of the last trade have fired.
  if (!maker || market.stopsOnLastPrice.isBehind) return false;

  const price = maker.limitPrice;
  if (isBeyond(price, bandEdge(market, market.markPrice, side), side))
    return false;

  return [oldest, takeovers.coveredAt(price)].some(
    (position) => position !== null && offerTo(state, position, maker),
  );
}

function offerTo(state, position, maker) {
  const { market, mode, side } = position;
  const price = maker.limitPrice;
  payCharges(state, position);

  const isLoss = unitLoss(position, price) > 0n;
  if (isLoss && !mayLoseTo(state, position, maker)) return false;

  const size = isLoss ? affordableSize(state, position, price) : position.size;
  if (size === 0n) return MODES[mode].borrows && abandon(state, position);

  const quantity = min(size, maker.remaining);
  const order = forcedOrder(state, position, "liquidation", price, quantity);
  match(state, order);
  if (order.isOpen) cancelBecause(state, order, "no_liquidity");

  if (maker.isQuote && order.filledQty > 0n)
    market.takeovers[side].offeredSince = state.now;

  return true;
}

/**
 * The fund pays for gaps. Without one, a customer could be paid just for standing behind the providers with a bid
 * for their own liquidation. So it then loses only to a provider or, before the last resort, to whoever outbids one.
 */
function mayLoseTo(state, position, maker) {
  const { market, mode, afterGap } = position;
  const side = closingSide(position);
  const limit = limitBeyond(
    market.markPrice,
    LOSS_REACH_RATE,
    side,
    market.instrument.tickSize,
  );

  if (isBeyond(maker.limitPrice, limit, side)) return false;
  if (afterGap || maker.isQuote) return true;

  return (
    isOverdue(state, position) &&
    (MODES[mode].borrows || market.hasQuoteWithin(side, limit))
  );
}

/** Beyond the budget a loan is written off, so a long can always be sold. Coins must be paid for. */
function affordableSize(state, position, price) {
  const { market, mode, side, size } = position;
  const budget = budgetLeft(state, market);
  const sizeFor = (funds, unitCost) =>
    min(
      size,
      roundDownTo(ratioDown(funds, unitCost), market.instrument.lotSize),
    );

  if (!MODES[mode].borrows) return sizeFor(budget, unitLoss(position, price));
  if (side === "long") return size;

  return sizeFor(position.balanceOf(COLLATERAL).available + budget, price);
}

/** The lending account gets the change that is left, and writes off the coins that are still owed. */
function abandon(state, position) {
  const change = position.balanceOf(COLLATERAL).available;

  payIn(state, position, state.house.lending, -change, "liquidation");
  endPosition(state, position, "liquidated");

  return true;
}
