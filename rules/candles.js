import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time.js";

/** The length of each interval's candles, in milliseconds. */
export const CANDLE_INTERVALS = {
  "1m": MINUTE_MS,
  "5m": 5 * MINUTE_MS,
  "15m": 15 * MINUTE_MS,
  "1h": HOUR_MS,
  "4h": 4 * HOUR_MS,
  "1d": DAY_MS,
  "1w": 7 * DAY_MS,
};

// Weeks start on Monday, and 1970 began on a Thursday.
const FIRST_MONDAY_MS = 4 * DAY_MS;

/** Candles of one length are numbered through all time. This is the number of the one that holds `timeMs`. */
export const candleNumber = (timeMs, lengthMs) =>
  Math.floor((timeMs - FIRST_MONDAY_MS) / lengthMs);

export const candleStart = (number, lengthMs) =>
  FIRST_MONDAY_MS + number * lengthMs;
