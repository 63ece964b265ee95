// How values are written for the API and for mail. A missing value is null, in the engine too.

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

/** Times and ids are both numbers in the engine, so the name of the field tells which it is. */
function formatField(name, value) {
  if (typeof value === "bigint") return formatUnits(value);
  if (typeof value !== "number") return value;
  if (name.endsWith("At")) return formatTime(value);

  return name === "id" || name.endsWith("Id") ? String(value) : value;
}

/** Gives the fields that `schema` names, in the API's form, from an engine's record and from its stored row alike. */
export function presenterOf(schema) {
  const names = Object.keys(schema.shape);

  return (record) =>
    Object.fromEntries(
      names.map((name) => [name, formatField(name, record[name])]),
    );
}

/** The body of a mail. A part that is missing leaves no gap. */
export const paragraphs = (...texts) => texts.filter(Boolean).join("\n\n");
