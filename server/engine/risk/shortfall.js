// What a gap in a perpetual may yet cost the insurance fund, and how that is kept within the budget.
//
// Deleveraging can take from a position only what it has. Those who were there before a gap have enough, and whoever
// takes their place afterwards may not. So nobody takes it until the budget covers all that is left.

import {
  MAINTENANCE_MARGIN_RATE,
  ONE,
  max,
  min,
  multiplyDown,
} from "@tare/rules";
import { budgetLeft } from "./fund.js";
import { SIDES, unitLoss } from "./takeovers.js";

const shortfallAt = ({ takeovers }, priceFor) =>
  takeovers.long.shortfallAt(priceFor("long")) +
  takeovers.short.shortfallAt(priceFor("short"));

/** Zero or less if the budget covers, at `price`, all that the fund holds. */
export const lossOverBudget = (state, market, price) =>
  shortfallAt(market, () => price) - budgetLeft(state, market);

/** Whether bankrupt positions on this side have yet to be taken over, or to be brought within the budget. */
export function hasOpenGap(state, market, side) {
  const { liquidations, spared, takeovers, markPrice } = market;
  const { sign, loses } = SIDES[side];
  const passed = multiplyDown(markPrice, ONE + sign * MAINTENANCE_MARGIN_RATE);

  return (
    liquidations.firstReached(loses, passed) !== null ||
    spared.positions.firstReached(loses, passed) !== null ||
    (takeovers[side].deepestAt(markPrice) !== null &&
      lossOverBudget(state, market, markPrice) > 0n)
  );
}

/** The best price for the fund's positions on this side at which every opposite one can still be closed. */
function bearablePrice({ liquidations, spared, takeovers, markPrice }, side) {
  const { opposite } = SIDES[side];
  const prices = [liquidations, spared.positions, takeovers[opposite].byLoss]
    .map((watch) => watch.nearestPrice(SIDES[opposite].loses))
    .filter((price) => price !== null);

  return side === "long"
    ? max(markPrice, prices.reduce(min))
    : min(markPrice, prices.reduce(max, 0n));
}

/** What deleveraging could cost the fund at worst. A sale must leave that much of the budget. */
export const reserveOf = (market) =>
  shortfallAt(market, (side) => bearablePrice(market, side));

/** The part of it that is for each unit of one of the fund's positions. */
export const unitReserveOf = (position) =>
  max(0n, unitLoss(position, bearablePrice(position.market, position.side)));
