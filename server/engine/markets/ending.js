// The moment at which a market ends, and the price at which its positions are then settled.

import { MINUTE_MS, Refusal } from "@tare/rules";
import { endLaddersIn } from "../orders/quotes.js";
import { changeRisk } from "../risk/market-risk.js";
import { announce } from "./holders.js";
import { transition } from "./status.js";

export const AVERAGED_MS = 30 * MINUTE_MS;

/** Comes before each change of the index, so that each price counts for as long as it stood. */
export function sumIndex(state, market) {
  const { indexSum, indexSummedTo } = market.risk;
  if (indexSummedTo === null || market.index.price === null) return;

  const until = Math.min(state.now, market.instrument.delistAt);
  if (until <= indexSummedTo) return;

  changeRisk(state, market, {
    indexSum: indexSum + market.index.price * BigInt(until - indexSummedTo),
    indexSummedTo: until,
  });
  state.changes.touch(market);
}

/** Whoever can foresee the average could take back the margin that is to pay for it. */
export function requireNotSettling(state, { instrument: { delistAt } }) {
  if (delistAt !== null && state.now >= delistAt - AVERAGED_MS)
    throw new Refusal("market_closing", { case: "margin" });
}

/** Runs as time passes, so that no order is taken and no mark counts after the announced moment. */
export function endIfDue(state, market) {
  const { status, delistAt } = market.instrument;
  if (status !== "closing" || state.now < delistAt) return;

  sumIndex(state, market);
  endMarket(state, market, market.risk.indexSum / BigInt(AVERAGED_MS));
}

export function endMarket(state, market, indexPrice) {
  const settlementPrice = indexPrice || market.lastPrice;

  transition(state, market, "end", { settlementPrice });
  changeRisk(state, market, {
    indexSummedTo: null,
    reopensAt: null,
    isWindingUp: true,
    suspendedFrom: null,
  });
  market.forgetPremiums();
  state.changes.touch(market);

  endLaddersIn(state, market);
  announce(state, market, "market_delisted");
}
