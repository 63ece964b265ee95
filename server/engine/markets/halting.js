import { findMarket } from "../lookup.js";
import { endLaddersIn } from "../orders/quotes.js";
import { changeRisk } from "../risk/market-risk.js";
import { updateMark } from "./marks.js";
import { reopen } from "./reopening.js";
import { transition } from "./status.js";

/** A halt may be for a wrong price, so it calls off the liquidations that are still to be carried out. */
function halt(state, market) {
  transition(state, market, "halt");
  changeRisk(state, market, { breaches: [], reopensAt: null });
  endLaddersIn(state, market);
}

export function haltMarket(state, { symbol }) {
  const market = findMarket(state, symbol);
  halt(state, market);

  return market.instrument;
}

export function suspendMarket(state, market) {
  if (!market.isDelisted) halt(state, market);
  changeRisk(state, market, { isSuspended: true });
}

/** Takes a market out of its halt, if it is in one, by way of this event. */
export function leaveHalt(state, market, event, fields) {
  const wasOpen = market.isOpen;
  transition(state, market, event, fields);
  if (wasOpen) return;

  changeRisk(state, market, { isSuspended: false });
  reopen(state, market);
  updateMark(state, market);
}

export function resumeMarket(state, { symbol }) {
  const market = findMarket(state, symbol);

  if (market.isDelisted && market.risk.isSuspended) {
    changeRisk(state, market, { isSuspended: false });
    state.wake(market);
  } else {
    leaveHalt(state, market, market.instrument.delistAt ? "close" : "resume");
  }

  return market.instrument;
}
