// Keeps the prices that nothing else remembers, so that any account can be valued for any day afterwards.

import {
  COLLATERAL,
  DAY_MS,
  MINUTE_MS,
  periodStart,
  utcDay,
  valuationPrice,
} from "@tare/rules";
import { move } from "./accounts/ledger.js";
import { usdPriceOf } from "./lookup.js";

/** The checkpoint that holds the first UTC day without closing prices. */
export const OPEN_DAY = "open_day";

/** For coins that change hands without a trade, which would have a price of its own. */
export function moveAtPrice(state, movement) {
  const { asset, amount } = movement;
  const { ledger, ledgerPrices } = state.changes.records;

  move(state, movement);
  if (amount === 0n || asset === COLLATERAL) return;

  const price = usdPriceOf(state, asset);
  if (price !== null) ledgerPrices.push({ id: ledger.at(-1).id, price });
}

/** Gives each day that has ended the last prices known. `lastHour` is the last in which the engine ran before now. */
export function closeDays(state, lastHour) {
  const today = utcDay(state.now);
  const openDay = state.checkpoints.get(OPEN_DAY);
  if (openDay >= today) return;

  const todayStartsAt = periodStart(state.now, DAY_MS);
  for (
    let at = Date.parse(openDay ?? today);
    at < todayStartsAt;
    at += DAY_MS
  ) {
    for (const market of state.markets.values()) {
      state.changes.records.dayPrices.push({
        symbol: market.symbol,
        date: utcDay(at),
        price: market.paysFunding ? null : lastValuation(market, lastHour),
        markPrice: market.markPrice,
        isEstimate: state.now > at + DAY_MS + MINUTE_MS,
      });
    }
  }
  state.setCheckpoint(OPEN_DAY, today);
}

/** An index that has gone stale only because the engine was down is still newer than the last trade. */
const lastValuation = (market, lastHour) =>
  market.sampledAt >= lastHour ? market.markPrice : valuationPrice(market);
