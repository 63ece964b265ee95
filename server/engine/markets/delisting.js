import { DAY_MS, MINUTE_MS, Refusal } from "@tare/rules";
import { findMarket } from "../lookup.js";
import { changeRisk } from "../risk/market-risk.js";
import { AVERAGED_MS, endMarket } from "./ending.js";
import { leaveHalt } from "./halting.js";
import { announce } from "./holders.js";
import { reopen } from "./reopening.js";
import { transition } from "./status.js";

const USUAL_NOTICE_MS = 7 * DAY_MS;

/** Announces the end for the time `at`, or with `now` settles at once at the last index. */
export function delistMarket(state, { symbol, at, now }) {
  const market = findMarket(state, symbol);

  if (now) {
    transition(state, market, "close", { delistAt: state.now });
    endMarket(state, market, market.index.price);
  } else {
    startClosing(state, market, at ?? state.now + USUAL_NOTICE_MS);
  }

  return market.instrument;
}

function startClosing(state, market, delistAt) {
  const earliest = state.now + AVERAGED_MS;
  if (delistAt < earliest) {
    throw new Refusal(
      "invalid_request",
      {
        case: "delist_at",
        minutes: AVERAGED_MS / MINUTE_MS,
        earliest: new Date(earliest),
      },
      "at",
    );
  }

  leaveHalt(state, market, "close", { delistAt });
  changeRisk(state, market, {
    indexSum: 0n,
    indexSummedTo: delistAt - AVERAGED_MS,
  });
  announce(state, market, "market_closing");
}

/** Calls an announced delisting off. */
export function keepMarket(state, { symbol }) {
  const market = findMarket(state, symbol);
  if (market.instrument.delistAt === null) throw new Refusal("not_closing");

  transition(state, market, "keep", { delistAt: null });
  changeRisk(state, market, { indexSummedTo: null });
  reopen(state, market);
  announce(state, market, "delisting_cancelled");

  return market.instrument;
}
