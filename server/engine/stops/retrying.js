// A stop that has fired and could not finish stays in its market's line, and has a turn whenever the best price is
// one that it can take.

import {
  TIMES_IN_FORCE,
  ownStopLimit,
  priceAfterLosing,
  stopRole,
  tighterLimit,
} from "@tare/rules";
import { dutyOfSteps } from "../lanes.js";
import { eachOrder } from "../markets/holders.js";
import { offerTo, worthTo } from "../orders/line.js";

/** Another price may mend these. */
const PASSING_REFUSALS = ["no_liquidity", "beyond_bankruptcy"];

const isTakeProfit = (stop) => stopRole(stop.terms) === "take_profit";

/** Of a stop that is still open after its turn, and the refusal that ended that turn, if any. */
export function keepsTrying(stop, refusal) {
  const isProtective =
    stop.reduceOnly || stop.isSpotStopOfEntry || isTakeProfit(stop);
  if (refusal) return isProtective && PASSING_REFUSALS.includes(refusal.code);

  // A limit beyond the band cannot rest yet.
  return TIMES_IN_FORCE[stop.timeInForce].rests
    ? stop.limitPrice !== stop.price
    : isProtective;
}

/** The worth of the worst price that it can take: its own limit, and no loss beyond its position's margin. */
function needOf(stop) {
  const { market, side, position } = stop;
  const ownLimit = ownStopLimit(stop.terms, market);
  if (!stop.reduceOnly) return worthTo(side, ownLimit ?? 0n);

  const { tickSize } = market.instrument;
  const bankruptcy = priceAfterLosing(position, position.margin, tickSize);

  return worthTo(side, tighterLimit(ownLimit ?? bankruptcy, bankruptcy, side));
}

/**
 * A take-profit also waits for its trigger again. After a turn in vain a stop needs a better price than it had, so
 * that a refusal which rounding causes cannot repeat for ever.
 */
export function keepTrying(stop, { wasInVain = false } = {}) {
  const need = needOf(stop);
  const offer = offerTo(stop.market, stop.side);

  stop.market.line.add(
    stop,
    "retrying",
    wasInVain && need <= offer ? offer + 1n : need,
  );
  if (!isTakeProfit(stop)) return;

  if (stop.status === "triggered") stop.status = "new";
  stop.triggeredAt = null;
  stop.worstPrice = null;
}

/** What a stop can take follows its position's bankruptcy price. */
export function reviewRetries(state, { market, exits }) {
  if (market.line.size === 0) return;

  for (const exit of exits) {
    if (exit.stage !== "retrying") continue;

    keepTrying(exit);
    state.wake(market);
  }
}

/** And what a take-profit can take follows the slippage that the operator allows. A reload works it out afresh. */
export function followNewSlippage(state, market) {
  if (market.line.size === 0) return;

  market.hasOutdatedRetries = true;
  market.jobs.delete(renewRetries);
  state.wake(market);
}

function* renewRetries(state, market) {
  yield* eachOrder(state, market, (order) => {
    if (order.stage === "retrying") keepTrying(order);
  });
  market.hasOutdatedRetries = false;
}

export const renewNextRetry = dutyOfSteps(
  ({ hasOutdatedRetries }) => hasOutdatedRetries,
  renewRetries,
);
