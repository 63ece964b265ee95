import { TABLES } from "./tables.js";

/** A column goes out as one array literal, written here because pg would quote and escape every element. */
function toArrayLiteral(records, { field, encode }) {
  let elements = "";
  let previous = null;
  let element = ",NULL";
  let repeats = 0;

  for (const record of records) {
    const value = record[field] ?? null;

    // Neighbours mostly share their time, symbol and status.
    if (value !== previous) {
      elements += element.repeat(repeats);
      element = value === null ? ",NULL" : `,${encode(value)}`;
      previous = value;
      repeats = 0;
    }
    repeats += 1;
  }
  elements += element.repeat(repeats);

  return `{${elements.slice(1)}}`;
}

/** Any other way to spell a number leaves its text in a cache of V8's, by which every id would reach old space. */
function toLiteralOfIntegers(records, { field }) {
  const list = JSON.stringify(records.map((record) => record[field]));

  return `{${list.slice(1, -1)}}`;
}

/** The parameters of `writeSql`. */
export const writeValues = ({ writtenColumns }, records) =>
  writtenColumns.map((column) =>
    column.isInteger
      ? toLiteralOfIntegers(records, column)
      : toArrayLiteral(records, column),
  );

/** Takes one array for each column, from parameter `$first` on. */
export function writeSql(table, first = 1) {
  const { sqlName: tableName, writtenColumns, sqlKey, merge, updates } = table;
  const names = writtenColumns.map(({ sqlName }) => sqlName);
  const cells = writtenColumns.map(
    ({ sqlName, sentAs, store }, at) =>
      `${store(`unnest($${first + at}::${sentAs}[])`)} AS ${sqlName}`,
  );
  const replace = names
    .filter((name) => !sqlKey.includes(name))
    .map((name) => `${name} = excluded.${name}`);

  if (updates) {
    const matches = sqlKey.map(
      (name) => `${tableName}.${name} = excluded.${name}`,
    );
    return `UPDATE ${tableName} SET ${replace} FROM (SELECT ${cells}) excluded WHERE ${matches.join(" AND ")}`;
  }

  const insert = `INSERT INTO ${tableName} (${names}) SELECT ${cells}`;
  return sqlKey.length === 0
    ? insert
    : `${insert} ON CONFLICT (${sqlKey}) DO UPDATE SET ${merge ?? replace}`;
}

/** Stores records outside any batch, as when history is imported before a start. */
export async function storeRecords(db, tableName, records) {
  const table = TABLES[tableName];

  await db.query(writeSql(table), writeValues(table, records));
}
