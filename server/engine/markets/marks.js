// A market's mark and funding premium: how its book is sampled, and what a new mark sets off.

import {
  MINUTE_MS,
  bandEdge,
  clamp,
  fundingPremium,
  isBeyond,
  multiplyDown,
  parseUnits,
  periodStart,
} from "@tare/rules";
import { endLaddersOutOfBand } from "../orders/quotes.js";
import { noteBreaches } from "../risk/breaches.js";
import { reopenAfterJump } from "./reopening.js";

const MAX_BASIS_RATE = parseUnits("0.005");
const MAX_SPREAD_RATE = parseUnits("0.01");

function clampBasis(basis, indexPrice) {
  const reach = multiplyDown(indexPrice, MAX_BASIS_RATE);

  return clamp(basis, -reach, reach);
}

export function updateMark(state, market) {
  market.pricesChanged = true;
  if (!market.indexFresh || market.isDelisted) return;

  const { index, basis, markPrice: before } = market;
  market.markPrice = index.price + clampBasis(basis.value, index.price);
  market.renewPositionCap();

  if (before === null) state.changes.touch(market);
  else if (market.hasProviders && market.markPrice !== before)
    followMove(state, market, before);

  if (!market.followsMark) return;
  noteBreaches(state, market);

  // A reload must find a gap as open as it was.
  if (market.isLiquidating && market.markPrice !== before)
    state.changes.touch(market);
  market.stopsOnMark.observe(state, market.markPrice);
  state.wake(market);
}

/** Quotes on the far side of a jump were refused before it, and those on the near side are stale after it. */
function followMove(state, market, before) {
  const side = market.markPrice > before ? "buy" : "sell";
  const isJump = isBeyond(
    market.markPrice,
    bandEdge(market, before, side),
    side,
  );

  if (endLaddersOutOfBand(state, market) || isJump)
    reopenAfterJump(state, market);
}

/** How far the book's middle lies from the index. A book that is one-sided or wide says nothing. */
function basisOf({ bestBid, bestAsk, index }) {
  if (bestBid === null || bestAsk === null) return 0n;
  if (bestAsk - bestBid > multiplyDown(index.price, MAX_SPREAD_RATE)) return 0n;

  return clampBasis((bestBid + bestAsk) / 2n - index.price, index.price);
}

/** Feeds the mark's average and, once a minute, samples the funding premium and stores the prices. */
export function sampleBook(state, market) {
  // A book that takes no orders stands still while the index moves, which is neither basis nor premium.
  const isLive = market.paysFunding && market.indexFresh && market.takesOrders;
  if (market.paysFunding)
    market.basis.sample(isLive ? basisOf(market) : 0n, state.now);

  const minute = periodStart(state.now, MINUTE_MS);
  if (!market.indexFresh || market.sampledAt >= minute) return;

  market.sampledAt = minute;
  state.changes.touch(market);
  if (isLive) samplePremium(market);
}

function samplePremium(market) {
  market.premiumSamples += 1;
  market.premiumSum += fundingPremium({
    bids: market.depth(market.book.bids),
    asks: market.depth(market.book.asks),
    indexPrice: market.index.price,
    impactNotional: market.settings.impactNotional,
  });
}
