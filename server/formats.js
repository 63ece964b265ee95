// From the engine's values to the API's. A missing value is null in both.

import { formatUnits } from "@tare/rules";

export const formatId = (id) => (id === null ? null : String(id));

export const formatDecimal = (units) =>
  units === null ? null : formatUnits(units);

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
