import { findMarket } from "../lookup.js";
import { endLaddersIn } from "../orders/quotes.js";
import { firstUnchargedHour, fixCharge } from "../risk/charging.js";
import { changeRisk } from "../risk/market-risk.js";
import { endIfDue } from "./ending.js";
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
  if (!market.risk.isSuspended)
    changeRisk(state, market, { suspendedFrom: firstUnchargedHour(state) });
}

function endSuspension(state, market) {
  const { suspendedFrom } = market.risk;
  if (suspendedFrom === null) return;

  changeRisk(state, market, { suspendedFrom: null });
  fixCharge(state, market, suspendedFrom);
  state.wake(market);
}

/** Takes a market out of its halt, if it is in one, by way of this event. */
export function leaveHalt(state, market, event, fields) {
  const wasOpen = market.isOpen;
  transition(state, market, event, fields);
  if (wasOpen) return;

  endSuspension(state, market);
  endIfDue(state, market);
  reopen(state, market);
  updateMark(state, market);
}

export function resumeMarket(state, { symbol }) {
  const market = findMarket(state, symbol);

  if (market.isDelisted && market.risk.isSuspended)
    endSuspension(state, market);
  else
    leaveHalt(state, market, market.instrument.delistAt ? "close" : "resume");

  return market.instrument;
}
