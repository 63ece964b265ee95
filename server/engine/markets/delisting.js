// A market's end: the announcement, the time of closing, and the price at which its positions are settled.

import { DAY_MS, MINUTE_MS, Refusal } from "@tare/rules";
import { findMarket } from "../lookup.js";
import { endLaddersIn } from "../orders/quotes.js";
import { changeRisk } from "../risk/market-risk.js";
import { leaveHalt } from "./halting.js";
import { announce } from "./holders.js";
import { reopen } from "./reopening.js";
import { transition } from "./status.js";

const USUAL_NOTICE_MS = 7 * DAY_MS;
const AVERAGED_MS = 30 * MINUTE_MS;

/** Announces the end for the time `at`, or with `now` settles at once at the last index. */
export function delistMarket(state, { symbol, at, now }) {
  const market = findMarket(state, symbol);

  if (now) {
    transition(state, market, "close", { delistAt: state.now });
    end(state, market, market.index.price);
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

/** Runs as time passes, so that no order is taken after the announced moment. */
export function endClosedMarkets(state) {
  for (const market of state.closingMarkets) {
    if (state.now < market.instrument.delistAt) continue;

    sumIndex(state, market);
    end(state, market, market.risk.indexSum / BigInt(AVERAGED_MS));
  }
}

/** Providers can hold positions in a market that never had an index. */
function end(state, market, indexPrice) {
  const settlementPrice = indexPrice || market.lastPrice;

  transition(state, market, "end", { settlementPrice });
  changeRisk(state, market, {
    indexSummedTo: null,
    reopensAt: null,
    isWindingUp: true,
    isSuspended: false,
  });
  market.forgetPremiums();
  state.changes.touch(market);

  endLaddersIn(state, market);
  announce(state, market, "market_delisted");
}
