import { FUNDING_PERIOD_MS, HOUR_MS, periodStart } from "@tare/rules";
import { actOnMark } from "./markets/price-updates.js";
import { endLaddersWhere } from "./orders/quotes.js";
import { chargeInterest, settleFunding } from "./positions/carry.js";

const SETTLED_HOUR = "settled_hour";

/** Does all that has fallen due by `nowMs`, before the command that brought that time is applied. */
export function advanceClock(state, nowMs) {
  const isNewHour = periodStart(nowMs, HOUR_MS) > state.now;
  state.now = nowMs;

  if (nowMs >= state.nextQuoteExpiryAt)
    endLaddersWhere(state, (ladder) => ladder.expiresAt <= nowMs);
  if (isNewHour) settleHours(state);
}

/** The last settled hour is stored with its effects, so missed hours are caught up and none is charged twice. */
function settleHours(state) {
  const thisHour = periodStart(state.now, HOUR_MS);
  const settledHour = Number(
    state.checkpoints.get(SETTLED_HOUR) ?? thisHour - HOUR_MS,
  );

  for (let hour = settledHour + HOUR_MS; hour <= thisHour; hour += HOUR_MS) {
    for (const market of state.markets.values()) {
      if (!market.isPerp) chargeInterest(state, market);
      else if (hour % FUNDING_PERIOD_MS === 0)
        settleFunding(state, market, hour);
    }
    state.setCheckpoint(SETTLED_HOUR, String(hour));
  }

  for (const market of state.markets.values()) {
    market.pricesChanged = true;
    actOnMark(state, market);
  }
  state.wakeAll();
}
