import { toArrayLiteral } from "./column-types.js";
import { TABLES } from "./tables.js";

const ALL_TABLES = Object.values(TABLES);

// A CTE that matches no row does not stop the others, so a stale writer is made to break a NOT NULL.
const FENCE = `UPDATE engine_state
  SET sequence = CASE WHEN epoch = $1 AND sequence = $2 THEN sequence + 1 END, next_id = $3`;
const FENCE_PARAMETERS = 3;

export const isFencedOut = (error) => error.table === "engine_state";

/** Takes one array for each column, from parameter `$first` on. */
function writeSql({ sqlName: table, columns, key, merge, updateOnly }, first) {
  const names = columns.map(({ sqlName }) => sqlName);
  const arrays = columns.map(
    ({ type }, at) => `$${first + at}::${type.sentAs}[]`,
  );
  const cells = columns.map(
    ({ type, sqlName }, at) =>
      `${type.store(`unnest(${arrays[at]})`)} AS ${sqlName}`,
  );
  const replace = names
    .filter((name) => !key.includes(name))
    .map((name) => `${name} = excluded.${name}`);

  if (updateOnly) {
    const matches = key.map((name) => `${table}.${name} = excluded.${name}`);
    return `UPDATE ${table} SET ${replace} FROM (SELECT ${cells}) excluded WHERE ${matches.join(" AND ")}`;
  }

  const insert = `INSERT INTO ${table} (${names}) SELECT ${cells}`;
  return key.length === 0
    ? insert
    : `${insert} ON CONFLICT (${key}) DO UPDATE SET ${merge ?? replace}`;
}

function batchSql(tables) {
  const steps = [];
  let parameters = FENCE_PARAMETERS;

  for (const table of tables) {
    steps.push(
      `write_${table.sqlName} AS (${writeSql(table, parameters + 1)})`,
    );
    parameters += table.columns.length;
  }

  return `WITH ${steps.join(",\n")}\n${FENCE}`;
}

const valuesOf = ({ columns }, records) =>
  columns.map((column) => toArrayLiteral(records, column));

const statementsByTables = new Map();

/** One statement that stores all the records and advances the fence, or null if there are none. */
export function batchStatement(records, { epoch, sequence, nextId }) {
  const tables = ALL_TABLES.filter(({ name }) => records[name].length > 0);
  if (tables.length === 0) return null;

  const tableNames = tables.map(({ name }) => name).join();
  if (!statementsByTables.has(tableNames)) {
    statementsByTables.set(tableNames, {
      name: `batch_${statementsByTables.size}`,
      text: batchSql(tables),
    });
  }

  const values = [epoch, sequence, nextId];
  for (const table of tables)
    values.push(...valuesOf(table, records[table.name]));

  const { name, text } = statementsByTables.get(tableNames);
  return { name, text, values };
}

/** Stores records outside any batch, as when history is imported before a start. */
export async function storeRecords(db, tableName, records) {
  const table = TABLES[tableName];

  await db.query(writeSql(table, 1), valuesOf(table, records));
}
