import { parseUnits } from "./decimal.js";
import { DAY_MS } from "./time.js";

/** A recurring buy pays no more than this above the index. */
export const FAIR_ABOVE_INDEX = parseUnits("0.02");

/** The same for an asset with no index, above its average price of the last 24 hours. */
export const FAIR_ABOVE_AVERAGE = parseUnits("0.1");

/** On the same day of the month in UTC, or on the last day of a shorter month. */
function addMonths(timeMs, count) {
  const date = new Date(timeMs);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + count];
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();

  return date.setUTCFullYear(year, month, Math.min(date.getUTCDate(), lastDay));
}

const every = (periodMs) => ({
  longestMs: periodMs,
  add: (timeMs, count) => timeMs + count * periodMs,
});

const PERIODS = {
  daily: every(DAY_MS),
  weekly: every(7 * DAY_MS),
  monthly: { longestMs: 31 * DAY_MS, add: addMonths },
};

export const FREQUENCIES = Object.keys(PERIODS);

/** A recurring buy falls due when it is made, and each period after that. These are its two times around `nowMs`. */
export function dueTimesAround({ createdAt, frequency }, nowMs) {
  const { longestMs, add } = PERIODS[frequency];

  let count = Math.max(0, Math.floor((nowMs - createdAt) / longestMs));
  while (add(createdAt, count + 1) <= nowMs) count += 1;

  return { lastAt: add(createdAt, count), nextAt: add(createdAt, count + 1) };
}
