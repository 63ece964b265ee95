import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tare/rules";

/** How each range of the chart marks its time axis. */
export const RANGES = {
  "1H": { markEveryMs: 15 * MINUTE_MS, markFormat: "HH:mm" },
  "1D": { markEveryMs: 6 * HOUR_MS, markFormat: "HH:mm" },
  "1W": { markEveryMs: 2 * DAY_MS, markFormat: "D MMM" },
  "1M": { markEveryMs: 7 * DAY_MS, markFormat: "D MMM" },
};
