// How the insurance fund gets out of what it has taken over: through the book if it can, one resting order a step.

import {
  COLLATERAL,
  MODES,
  bandEdge,
  closingSide,
  isBeyond,
  limitBeyond,
  max,
  min,
  multiplyUp,
  parseUnits,
  ratioDown,
  roundDownTo,
  settingMs,
} from "@tare/rules";
import { STEPS_PER_FORCED_CLOSE } from "../lanes.js";
import { cancelBecause } from "../orders/lifecycle.js";
import { meet } from "../orders/matching.js";
import { forcedOrder } from "../positions/closing.js";
import { endPosition, payIn } from "../positions/settlement.js";
import { payCharges } from "./carry.js";
import { deleverageOverBudget, deleverageOverdue } from "./deleverage.js";
import { budgetLeft } from "./fund.js";
import { reserveOf, unitReserveOf } from "./shortfall.js";
import { isBankruptAt, unitLoss } from "./takeovers.js";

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
  const side = closingSide(oldest);

  // Customers' bids do not reach the book meanwhile.
  if (market.hasOpenGap(oldest.side)) takeovers.offeredSince = state.now;

  const isBookReady =
    !market.holdsBack({ side, reduceOnly: true }) &&
    market.takesStops(side, size);
  if (isBookReady && offer(state, takeovers)) return true;
  if (MODES[mode].borrows) return false;

  if (deleverageOverBudget(state, takeovers, market.markPrice)) return true;
  if (!isBookReady || !isOverdue(state, oldest)) return false;

  deleverageOverdue(state, oldest);
  return true;
}

function isOverdue(state, { market, side, createdAt }) {
  const since = Math.max(createdAt, market.takeovers[side].offeredSince);

  return state.now >= since + settingMs(state.settings.deleverageDelaySeconds);
}

/**
 * Offers the best resting order the oldest position, or else one whose loss its price covers. If the fund may not
 * lose to that order, it turns to the providers behind it.
 */
function offer(state, takeovers) {
  const { oldest } = takeovers;
  const { market } = oldest;
  const side = closingSide(oldest);
  const best = market.book.sideOf(side === "sell").best?.first;

  if (!best) return false;
  if (offerTo(state, oldest, best, "taker")) return true;

  const covered = takeovers.coveredAt(best.limitPrice);
  if (covered && offerTo(state, covered, best, "taker")) return true;

  const quote = willingQuote(oldest);
  return quote !== null && offerTo(state, oldest, quote, "takeover");
}

function offerTo(state, position, maker, liquidity) {
  const { market, mode } = position;
  const side = closingSide(position);
  const price = maker.limitPrice;
  if (isBeyond(price, bandEdge(market, market.markPrice, side), side))
    return false;

  payCharges(state, position);
  const isLoss = unitLoss(position, price) > 0n;
  if (isLoss && !mayLoseTo(state, position, maker)) return false;

  const size = isLoss ? affordableSize(state, position, price) : position.size;
  if (size === 0n)
    return MODES[mode].borrows
      ? abandon(state, position)
      : makeRoom(state, position, maker);

  const quantity = min(size, maker.remaining);
  const order = forcedOrder(state, position, "liquidation", price, quantity);
  state.stepsLeft -= STEPS_PER_FORCED_CLOSE;
  meet(state, maker, order, liquidity);

  if (order.isOpen) cancelBecause(state, order, "no_liquidity");
  else if (maker.isQuote)
    market.takeovers[position.side].offeredSince = state.now;

  return true;
}

function lossLimit(position) {
  const { markPrice, instrument } = position.market;

  return limitBeyond(
    markPrice,
    LOSS_REACH_RATE,
    closingSide(position),
    instrument.tickSize,
  );
}

const willingQuote = (position) =>
  position.market.bestQuoteWithin(closingSide(position), lossLimit(position));

/**
 * The fund pays for gaps. Without one it loses to providers alone, or a customer could be paid just for bidding on
 * their own liquidation. Only a loan, which has no last resort, goes to anyone once the mark has left it uncovered.
 */
function mayLoseTo(state, position, maker) {
  const { market, mode, afterGap } = position;

  if (isBeyond(maker.limitPrice, lossLimit(position), closingSide(position)))
    return false;
  if (afterGap || maker.isQuote) return true;

  return (
    MODES[mode].borrows &&
    isOverdue(state, position) &&
    isBankruptAt(position, market.markPrice) &&
    willingQuote(position) === null
  );
}

const sizeFor = ({ market, size }, funds, unitCost) =>
  min(size, roundDownTo(ratioDown(funds, unitCost), market.instrument.lotSize));

/** Beyond the budget a loan is written off, so a long can always be sold. Coins must be paid for. */
function affordableSize(state, position, price) {
  const { market, mode, side, size } = position;
  const budget = budgetLeft(state, market);

  if (MODES[mode].borrows) {
    return side === "long"
      ? size
      : sizeFor(
          position,
          position.balanceOf(COLLATERAL).available + budget,
          price,
        );
  }

  const loss = unitLoss(position, price);
  const unreservedLoss = loss - unitReserveOf(position);
  if (unreservedLoss <= 0n) return sizeFor(position, budget, loss);

  return sizeFor(position, max(0n, budget - reserveOf(market)), unreservedLoss);
}

/**
 * For a sale that only the reserve bars. What it costs beyond the mark is deleveraged first, in one go. Otherwise each
 * lot sold would force a little deleveraging, which frees the reserve for the next lot.
 */
function makeRoom(state, position, maker) {
  const { market } = position;
  const { markPrice, takeovers } = market;
  const loss = unitLoss(position, maker.limitPrice);
  const costBeyondMark = multiplyUp(
    min(maker.remaining, sizeFor(position, budgetLeft(state, market), loss)),
    loss - max(0n, unitLoss(position, markPrice)),
  );

  return (
    costBeyondMark > 0n &&
    [takeovers.long, takeovers.short].some((held) =>
      deleverageOverBudget(state, held, markPrice, costBeyondMark),
    )
  );
}

/** The lending account gets the change that is left, and writes off the coins that are still owed. */
function abandon(state, position) {
  const change = position.balanceOf(COLLATERAL).available;

  payIn(state, position, state.house.lending, -change, "liquidation");
  endPosition(state, position, "liquidated");

  return true;
}
