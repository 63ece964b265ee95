// The one row reader. A row has the types of the engine's records: an amount is a BigInt of units, a time is
// milliseconds, an id or a count is a number, and a day is "2027-01-31".

import { formatUnits, parseUnits } from "@tare/rules";
import pg from "pg";
import { TABLES } from "./tables.js";

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

export const parsers = new pg.TypeOverrides();
parsers.setTypeParser(INT8, Number);
parsers.setTypeParser(NUMERIC, parseUnits);
parsers.setTypeParser(TIMESTAMPTZ, (text) => Number(parseTimestamp(text)));
parsers.setTypeParser(DATE, String);

const UNPARSED = { getTypeParser: () => String };

const camelCase = (name) =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** A BigInt is sent as the amount that it stands for, in a list too. */
export function toParameter(value) {
  if (typeof value === "bigint") return formatUnits(value);

  return Array.isArray(value) ? value.map(toParameter) : value;
}

/** A row starts as a copy of the one before, so a plain value that repeats is parsed and kept in memory once. */
function parseRows(fields, rowsOfCells) {
  const columns = fields.map(({ name, dataTypeID }) => ({
    field: camelCase(name),
    parse: parsers.getTypeParser(dataTypeID),
  }));

  // Copies of one object share its compact layout; thirty fields added one by one would make a hash table.
  let row = Object.fromEntries(columns.map(({ field }) => [field, null]));
  let cellsBefore = [];

  return rowsOfCells.map((cells) => {
    row = { ...row };
    columns.forEach(({ field, parse }, at) => {
      if (cells[at] === cellsBefore[at]) return;

      const value = cells[at] === null ? null : parse(cells[at]);
      row[field] = value;
      if (value instanceof Object) cells[at] = undefined;
    });

    cellsBefore = cells;
    return row;
  });
}

/** The rows of a statement, with camelCase keys. */
export async function readRows(connection, text, values) {
  const { fields, rows } = await connection.query({
    text,
    values: toParameter(values),
    rowMode: "array",
    types: UNPARSED,
  });

  // Left in pg's result, the rows would outlive the young generation: 400 MB of garbage in a million.
  return parseRows(fields, rows.splice(0));
}

/** The described columns of a table's rows. `clauses` is the SQL that follows the table's name. */
export function selectRecords(db, tableName, clauses, values) {
  const { sqlName: table, columns } = TABLES[tableName];
  const names = columns.map(({ sqlName }) => `${table}.${sqlName}`);

  return readRows(db, `SELECT ${names} FROM ${table} ${clauses}`, values);
}

export const selectByIds = (db, tableName, ids) =>
  selectRecords(db, tableName, "WHERE id = ANY($1) ORDER BY id", [ids]);
