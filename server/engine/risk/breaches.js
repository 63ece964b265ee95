// Which positions are due for liquidation. A mark that reaches any is stored as a breach until they are all gone, so
// that none is saved by the length of the queue, by a price that comes back, or by a restart.

import { isTriggeredAt } from "@tare/rules";
import { watchPosition } from "../positions/position.js";
import { changeRisk } from "./market-risk.js";

const directionOf = ({ ofLongs }) => (ofLongs ? "falling" : "rising");

const reaches = (breach, price) =>
  isTriggeredAt(breach.markPrice, price, directionOf(breach));

const firstReachedBy = (breach, watch) =>
  watch.firstReached(directionOf(breach), breach.markPrice);

export function noteBreaches(state, market) {
  if (!market.followsMark) return;

  noteBreach(state, market, true);
  noteBreach(state, market, false);
}

function noteBreach(state, market, ofLongs) {
  const { liquidations, spared, markPrice, index, risk } = market;
  const reached = firstReachedBy({ ofLongs, markPrice }, liquidations);
  if (reached === null && spared.positions.size === 0) return;

  const breach = {
    ofLongs,
    sequence: state.newId(),
    markPrice,
    indexPrice: index.price,
    indexSources: index.sources,
  };
  const isOutdone = (earlier) =>
    earlier.ofLongs === ofLongs && reaches(breach, earlier.markPrice);

  changeRisk(state, market, {
    breaches: [...risk.breaches.filter((each) => !isOutdone(each)), breach],
  });
  state.wake(market);
}

/** The first mark that has reached the position's liquidation price since it last changed, if any has. */
export function breachOf(position) {
  const { market, side, changedSequence, liquidationPrice } = position;
  if (market.risk.breaches.length === 0 || position.isTakenOver) return null;

  const isReachedBy = (breach) =>
    breach.ofLongs === (side === "long") &&
    breach.sequence >= changedSequence &&
    reaches(breach, liquidationPrice ?? 0n);

  return market.risk.breaches.find(isReachedBy) ?? null;
}

/**
 * One step through the oldest breach. Gives a position to liquidate, or null if the step went on something else:
 * those that are newer than the breach are taken out of its way, and are watched again after it.
 */
export function nextBreached(state, market) {
  const { liquidations, spared, risk } = market;
  const [breach] = risk.breaches;

  if (spared.positions.size > 0 && spared.by !== breach) {
    const position = firstReachedBy(spared.by, spared.positions);

    spared.positions.delete(position);
    watchPosition(position);
    return null;
  }

  const position = firstReachedBy(breach, liquidations);
  if (position === null) {
    changeRisk(state, market, { breaches: risk.breaches.slice(1) });
    return null;
  }
  if (breachOf(position)) return position;

  liquidations.delete(position);
  spared.positions.set(
    position,
    directionOf(breach),
    position.liquidationPrice ?? 0n,
  );
  spared.by = breach;

  return null;
}
