import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tare/rules";

import { formatDayOfYear, formatMinute } from "../../../helpers/formatTime";

/** How each range of the chart marks its time axis. */
export const RANGES = {
  "1H": { markEveryMs: 15 * MINUTE_MS, formatMark: formatMinute },
  "1D": { markEveryMs: 6 * HOUR_MS, formatMark: formatMinute },
  "1W": { markEveryMs: 2 * DAY_MS, formatMark: formatDayOfYear },
  "1M": { markEveryMs: 7 * DAY_MS, formatMark: formatDayOfYear },
};
