// A market is `{ instrument, settings, bestBid, bestAsk, lastPrice, markPrice, indexFresh }`; a price that
// does not exist is null. The mark of a spot market is its index.

import {
  ONE,
  divideDown,
  divideUp,
  max,
  min,
  multiplyDown,
  multiplyUp,
  roundDownTo,
  roundUpTo,
} from "../decimal.js";
import { MODES } from "./modes.js";

const HUNDRED_PERCENT = 100n * ONE;

/** Rounds to the tick in the trader's favour. */
export const roundPrice = (price, side, tickSize) =>
  side === "buy" ? roundDownTo(price, tickSize) : roundUpTo(price, tickSize);

/** Whether `price` is worse than `limit` for a trader on this side. */
export const isBeyond = (price, limit, side) =>
  side === "buy" ? price > limit : price < limit;

/** Whether an order would trade at once. */
export function crossesBook({ side, limitPrice }, market) {
  const best = side === "buy" ? market.bestAsk : market.bestBid;

  return best !== null && !isBeyond(best, limitPrice, side);
}

export const tighterLimit = (a, b, side) =>
  side === "buy" ? min(a, b) : max(a, b);

/** The furthest price on the tick that is within `rate` of `price` for a trader on this side. */
export function limitBeyond(price, rate, side, tickSize) {
  const edge =
    side === "buy"
      ? multiplyDown(price, ONE + rate)
      : multiplyUp(price, ONE - rate);

  return roundPrice(edge, side, tickSize);
}

/** How far a market order may go from `price`. */
export const slippageLimit = ({ settings, instrument }, price, side) =>
  limitBeyond(price, settings.marketSlippageRate, side, instrument.tickSize);

const bandRate = ({ instrument, settings }) =>
  settings[MODES[instrument.type].bandSetting];

/** The middle of the price band. A spot book has no band without a fresh index. */
export const bandCentre = (market) =>
  market.indexFresh || MODES[market.instrument.type].keepsStaleBand
    ? market.markPrice
    : null;

export const bandEdge = (market, centre, side) =>
  limitBeyond(centre, bandRate(market), side, market.instrument.tickSize);

/** The price that stops of this mode watch. */
export const stopReference = (market, mode) =>
  MODES[mode].stopsWatch === "last"
    ? (market.lastPrice ?? market.markPrice ?? market.instrument.listingPrice)
    : market.markPrice;

/** What one unit of a spot market's base asset is worth in USDT, or null if nothing says. */
export const valuationPrice = (market) =>
  market.indexFresh ? market.markPrice : stopReference(market, "spot");

/** Whether a stop that waits for a `rising` or `falling` price fires at `price`. Touching counts. */
export const isTriggeredAt = (price, triggerPrice, direction) =>
  direction === "rising" ? price >= triggerPrice : price <= triggerPrice;

/** `peakPrice` is the best price so far: the highest for a sell, the lowest for a buy. */
export const trailingTrigger = (peakPrice, trailDelta, side) =>
  side === "sell"
    ? divideDown(peakPrice * (HUNDRED_PERCENT - trailDelta), HUNDRED_PERCENT)
    : divideUp(peakPrice * (HUNDRED_PERCENT + trailDelta), HUNDRED_PERCENT);
