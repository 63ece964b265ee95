import { HOUR_MS, periodStart } from "@tare/rules";
import { endClosedMarkets } from "./markets/delisting.js";
import { endLaddersWhere } from "./orders/quotes.js";
import { fixCharge } from "./risk/charging.js";

const SETTLED_HOUR = "settled_hour";

/** Notes what has fallen due by `nowMs`, before the command that brought that time. The scheduler carries it out. */
export function advanceClock(state, nowMs) {
  const isNewHour = periodStart(nowMs, HOUR_MS) > state.now;
  state.now = nowMs;

  if (nowMs >= state.nextQuoteExpiryAt)
    endLaddersWhere(state, (ladder) => ladder.expiresAt <= nowMs);
  if (isNewHour) fixCharges(state);
  if (state.closingMarkets.size > 0) endClosedMarkets(state);
}

/** The last settled hour is stored with its charges, so missed hours are caught up and none is charged twice. */
function fixCharges(state) {
  const thisHour = periodStart(state.now, HOUR_MS);
  const settledHour = Number(
    state.checkpoints.get(SETTLED_HOUR) ?? thisHour - HOUR_MS,
  );
  if (settledHour >= thisHour) return;

  for (const market of state.markets.values()) {
    fixCharge(state, market, settledHour + HOUR_MS, thisHour);
    market.pricesChanged = true;
  }
  state.setCheckpoint(SETTLED_HOUR, String(thisHour));
  state.wakeAll();
}
