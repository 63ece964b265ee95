import { z } from "zod";
import { traitsOf } from "./types.js";

const same = (value) => value;
const snakeCase = (name) => name.replace(/[A-Z]/g, "_$&").toLowerCase();

function toColumn([field, schema]) {
  const { sentAs, isInteger, encode = same, store = same } = traitsOf(schema);
  if (!sentAs) throw new TypeError(`${field} needs one of the record types`);

  return { field, sqlName: snakeCase(field), sentAs, isInteger, encode, store };
}

/**
 * The one description of a kind of record, by which it is stored, loaded and presented. `name` is the engine's for
 * these records, and in snake case the table's.
 *
 * - `shown`: the fields that are stored and that the API shows
 * - `kept`: those that are only stored
 * - `derived`: those that are only shown
 * - `title`: the record's name in the OpenAPI document
 * - `key`: the fields by which a stored row is replaced. Without it, rows are only added.
 * - `merge`: how a stored row takes in a new one, where it is not simply replaced
 * - `updates`: if the rows are added elsewhere, the fields that the engine sets
 * - `live`: which rows the engine is rebuilt from, besides the open orders
 */
export function describeTable(name, description) {
  const { shown, kept, derived, title, key = [], ...storage } = description;
  const schema = z.object({ ...shown, ...derived });
  const columns = Object.entries({ ...shown, ...kept }).map(toColumn);
  const isWritten = ({ field }) =>
    !storage.updates || [...key, ...storage.updates].includes(field);

  return {
    ...storage,
    name,
    sqlName: snakeCase(name),
    key,
    sqlKey: key.map(snakeCase),
    columns,
    writtenColumns: columns.filter(isWritten),
    schema: title ? schema.meta({ id: title }) : schema,
  };
}
