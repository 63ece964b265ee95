import {
  ONE,
  clamp,
  divideUp,
  max,
  multiplyDown,
  parseUnits,
} from "../decimal.js";
import { HOUR_MS, periodStart } from "../time.js";

export const FUNDING_PERIOD_MS = 8 * HOUR_MS;

const BASE_RATE = parseUnits("0.0001");
const BASE_RATE_PULL = parseUnits("0.0005");

export const nextFundingAt = (nowMs) =>
  periodStart(nowMs, FUNDING_PERIOD_MS) + FUNDING_PERIOD_MS;

export function fundingRate(meanPremium, capRate) {
  const pull = clamp(BASE_RATE - meanPremium, -BASE_RATE_PULL, BASE_RATE_PULL);

  return clamp(meanPremium + pull, -capRate, capRate);
}

/** What a position pays at this rate; negative when it receives. */
export function fundingPayment({ side, size }, markPrice, rate) {
  const ownRate = side === "long" ? rate : -rate;

  return divideUp(size * markPrice * ownRate, ONE * ONE);
}

/** The average price of `notional` USDT traded through the levels, or null if they are too thin. */
function impactPrice(levels, notional) {
  let unspent = notional;
  let quantity = 0n;

  for (const [price, size] of levels) {
    const value = multiplyDown(size, price);
    if (value >= unspent)
      return (notional * price * ONE) / (quantity * price + unspent * ONE);

    unspent -= value;
    quantity += size;
  }

  return null;
}

export function fundingPremium({ bids, asks, indexPrice, impactNotional }) {
  const impactBid = impactPrice(bids, impactNotional) ?? indexPrice;
  const impactAsk = impactPrice(asks, impactNotional) ?? indexPrice;
  const gap = max(0n, impactBid - indexPrice) - max(0n, indexPrice - impactAsk);

  return (gap * ONE) / indexPrice;
}
