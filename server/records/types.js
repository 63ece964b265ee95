// The kinds of value in a record. Each is the zod schema of its form in the API, so it takes `.nullable()` and
// `.describe()`, and it is registered with how it is stored and presented.

import { DECIMALS, formatUnits, ratioDown } from "@tare/rules";
import { z } from "zod";
import { formatJson, formatTime } from "../formats.js";

/**
 * - `sentAs`: the SQL type in which it travels to PostgreSQL
 * - `isInteger`: an id or a count, of which a whole column is spelt at once
 * - `encode(value)`: its text in an array literal
 * - `store(sql)`: wraps the SQL expression of what was sent
 * - `present(value)`: its form in the API
 * - `derive(record, context)`: its value, if it is not stored
 */
const registry = z.registry();

const type = (schema, traits) => schema.clone().register(registry, traits);

const quote = (value) => `"${value.replace(/["\\]/g, "\\$&")}"`;

export const ID_PATTERN = /^[1-9]\d{0,14}$/;

export const id = type(z.string().regex(ID_PATTERN), {
  sentAs: "bigint",
  isInteger: true,
  present: String,
});
export const integer = type(z.int(), { sentAs: "bigint", isInteger: true });
export const uuid = type(z.uuid(), { sentAs: "uuid" });
export const day = type(z.iso.date(), { sentAs: "date" });
export const flag = type(z.boolean(), { sentAs: "boolean" });
export const text = type(z.string(), { sentAs: "text", encode: quote });

/** One of the engine's own names, such as a cause, which needs no quoting. */
export const word = type(z.string(), { sentAs: "text" });
export const oneOf = (words) => type(z.enum(words), { sentAs: "text" });

export const amount = type(
  z
    .string()
    .regex(/^-?(0|[1-9]\d*)(\.\d*[1-9])?$/)
    .meta({ format: "decimal", example: "12.5" }),
  {
    sentAs: "numeric",
    encode: (units) => (units === 0n ? "0" : `${units}e-${DECIMALS}`),
    present: (value) =>
      typeof value === "bigint" ? formatUnits(value) : value,
  },
);

export const time = type(z.iso.datetime(), {
  sentAs: "bigint",
  store: (sql) => `to_timestamp(${sql}::float8 / 1000)`,
  present: formatTime,
});

/** Amounts inside it are stored, and come back, as decimal strings. */
export const json = (schema = z.unknown()) =>
  type(schema, {
    sentAs: "jsonb",
    encode: (value) => quote(formatJson(value)),
  });

/** A field of the API that `valueOf(record, context)` works out. */
export const derive = (schema, valueOf) => type(schema, { derive: valueOf });

/** The derived price at which a record's quantity has its notional. Null while there is no quantity. */
export const averagePrice = (notional, quantity) =>
  derive(amount.nullable(), (record) =>
    record[quantity] === 0n
      ? null
      : ratioDown(record[notional], record[quantity]),
  );

const WRAPPERS = ["nullable", "optional", "default"];

/** The schema of a value that is there. */
export const unwrap = (schema) =>
  WRAPPERS.includes(schema.type) ? unwrap(schema.unwrap()) : schema;

export const traitsOf = (schema) => ({
  ...registry.get(unwrap(schema)),
  ...registry.get(schema),
});
