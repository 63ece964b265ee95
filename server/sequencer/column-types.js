// How each kind of value travels to PostgreSQL and back. A column goes out as one array literal, written here
// because pg would quote and escape every element.

import { DECIMALS, parseUnits } from "@tare/rules";
import { formatJson } from "../formats.js";

const same = (value) => value;
const quote = (value) => `"${value.replace(/["\\]/g, "\\$&")}"`;

/** `encode` and `decode` convert a value; `store` and `load` wrap its SQL expression. */
const columnType = (sentAs, conversions) => ({
  sentAs,
  encode: same,
  decode: same,
  store: same,
  load: same,
  ...conversions,
});

export const integer = columnType("bigint");
export const uuid = columnType("uuid");
export const day = columnType("date");
export const flag = columnType("boolean");
export const text = columnType("text", { encode: quote });

/** One of the engine's own names, such as a status, which needs no quoting. */
export const word = columnType("text");

export const amount = columnType("numeric", {
  encode: (units) => (units === 0n ? "0" : `${units}e-${DECIMALS}`),
  decode: parseUnits,
});

export const time = columnType("bigint", {
  store: (sql) => `to_timestamp(${sql}::float8 / 1000)`,
  load: (sql) => `(date_part('epoch', ${sql}) * 1000)::bigint`,
});

/** Units inside it are stored, and come back, as decimal strings. */
export const json = columnType("jsonb", {
  encode: (value) => quote(formatJson(value)),
});

export function toArrayLiteral(records, { field, type }) {
  let elements = "";
  let previous = null;
  let element = ",NULL";
  let repeats = 0;

  for (const record of records) {
    const value = record[field] ?? null;

    // Neighbours mostly share their time, symbol and status.
    if (value !== previous) {
      elements += element.repeat(repeats);
      element = value === null ? ",NULL" : `,${type.encode(value)}`;
      previous = value;
      repeats = 0;
    }
    repeats += 1;
  }
  elements += element.repeat(repeats);

  return `{${elements.slice(1)}}`;
}
