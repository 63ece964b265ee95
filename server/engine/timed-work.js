import { HOUR_MS, periodStart } from "@tare/rules";
import { HOUSEKEEPING, inEachLane } from "./lanes.js";
import { endIfDue } from "./markets/ending.js";
import { hasDueTimer } from "./orders/cancel-timers.js";
import { endLaddersWhere } from "./orders/quotes.js";
import { firstUnchargedHour, fixCharges } from "./risk/charging.js";
import { closeDays } from "./valuation.js";

/** Notes what has fallen due, before the command that brought the time. The scheduler carries it out. */
export function noteWhatIsDue(state) {
  const { now, notedTo } = state;
  state.notedTo = now;

  if (now >= state.nextQuoteExpiryAt)
    endLaddersWhere(state, (ladder) => ladder.expiresAt <= now);
  if (hasDueTimer(state)) state.awake.add(HOUSEKEEPING);
  if (periodStart(now, HOUR_MS) > notedTo) {
    closeDays(state, firstUnchargedHour(state) - HOUR_MS);
    fixCharges(state);
  }
  inEachLane(state.closingMarkets, (market) => endIfDue(state, market));
}
