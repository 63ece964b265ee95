// What leaving a trade would gain or lose, after its fees. A stake is `{ side, size, cost, paid }`: a position or
// coins bought, and the USDT that they have cost besides their price.

import { ONE, divideDown, divideUp, multiplyDown } from "../decimal.js";
import { feeFor } from "./holds.js";
import { unrealizedPnl } from "./positions.js";

/** In USDT, if all of it is closed at this price as a taker. */
export const resultAt = (stake, price, tier) =>
  unrealizedPnl(stake, price) -
  stake.paid -
  feeFor(multiplyDown(stake.size, price), tier.takerFeeRate);

/** The first price on the tick that gives at least this result. It may be zero or less. */
export function priceForResult(stake, result, { takerFeeRate }, tickSize) {
  const { side, size, cost, paid } = stake;
  const ticks =
    side === "long"
      ? divideUp(
          (cost + paid + result) * ONE * ONE,
          size * (ONE - takerFeeRate) * tickSize,
        )
      : divideDown(
          (cost - paid - result) * ONE * ONE,
          size * (ONE + takerFeeRate) * tickSize,
        );

  return ticks * tickSize;
}

/** What a position has realized so far, after fees, funding and interest. */
export const netResult = (position) =>
  position.realizedPnl -
  position.feesPaid -
  position.fundingPaid -
  position.interestPaid;
