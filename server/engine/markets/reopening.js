// Nothing is fired into a book that the exchange emptied itself: the providers get a few seconds to come back.

import {
  isBeyond,
  limitBeyond,
  multiplyDown,
  parseUnits,
  settingMs,
  valuationPrice,
} from "@tare/rules";
import { inEachLane } from "../lanes.js";
import { changeRisk } from "../risk/market-risk.js";
import { transition } from "./status.js";

const NEAR_RATE = parseUnits("0.01");

/** For after a halt, a reload, a stale index or a jump. */
export function reopen(state, market) {
  if (!market.isOpen) return;

  market.deleverageQueues = null;
  market.takeovers.long.offeredSince = state.now;
  market.takeovers.short.offeredSince = state.now;

  if (isRefilled(market)) {
    endWait(state, market);
  } else {
    transition(state, market, "empty");
    changeRisk(state, market, {
      reopensAt: state.now + settingMs(state.settings.reopeningSeconds),
    });
  }
}

/** A wait that has begun is not drawn out by further jumps. */
export function reopenAfterJump(state, market) {
  if (market.risk.reopensAt === null) reopen(state, market);
}

/** The first command of a loaded engine, which has no quotes. */
export function reopenMarkets(state) {
  inEachLane(state.markets.values(), (market) => reopen(state, market));

  return null;
}

export function reviewReopening(state, market) {
  if (market.hasLostQuotes) {
    market.hasLostQuotes = false;
    reopenAfterJump(state, market);
    return true;
  }

  const { reopensAt } = market.risk;
  if (reopensAt === null) return false;
  if (state.now < reopensAt && !isRefilled(market)) return false;

  endWait(state, market);
  return true;
}

function endWait(state, market) {
  transition(state, market, "refill");
  if (market.risk.reopensAt !== null)
    changeRisk(state, market, { reopensAt: null });
}

const isRefilled = (market) =>
  hasDepth(market, "buy") && hasDepth(market, "sell");

/**
 * Whether an order on this side would find, near the mark, a provider's quote, its own quantity or the impact
 * notional. Less will not do, or a token order could call the stops down on a far one.
 */
export function hasDepth(market, side, quantity = Infinity) {
  const { instrument, settings, book } = market;
  const centre = market.paysFunding ? market.markPrice : valuationPrice(market);
  if (centre === null) return true;

  const limit = limitBeyond(centre, NEAR_RATE, side, instrument.tickSize);
  if (market.bestQuoteWithin(side, limit)) return true;

  let found = 0n;
  for (const [price, size] of market.depth(book.sideOf(side === "sell"))) {
    if (isBeyond(price, limit, side)) return false;

    found += size;
    if (
      found >= quantity ||
      multiplyDown(found, centre) >= settings.impactNotional
    )
      return true;
  }

  return false;
}
