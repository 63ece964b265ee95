// How values are written for the API and for mail. A missing value is null, in the engine too.

import { formatUnits } from "@tare/rules";

// The records of one batch share their time, and making its text is slow.
let latest = { timeMs: null, text: null };

export function formatTime(timeMs) {
  if (timeMs === null) return null;
  if (timeMs !== latest.timeMs)
    latest = { timeMs, text: new Date(timeMs).toISOString() };

  return latest.text;
}

/** JSON in which units are decimal strings. */
export const formatJson = (value) =>
  JSON.stringify(value, (_, part) =>
    typeof part === "bigint" ? formatUnits(part) : part,
  );
