import { TABLES, writeSql, writeValues } from "../records/index.js";

const ALL_TABLES = Object.values(TABLES);

// A CTE that matches no row does not stop the others, so a stale writer is made to break a NOT NULL.
const FENCE = `UPDATE engine_state
  SET sequence = CASE WHEN epoch = $1 AND sequence = $2 THEN sequence + 1 END, next_id = $3`;
const FENCE_PARAMETERS = 3;

export const isFencedOut = (error) => error.table === "engine_state";

function batchSql(tables) {
  const steps = [];
  let parameters = FENCE_PARAMETERS;

  for (const table of tables) {
    steps.push(
      `write_${table.sqlName} AS (${writeSql(table, parameters + 1)})`,
    );
    parameters += table.writtenColumns.length;
  }

  return `WITH ${steps.join(",\n")}\n${FENCE}`;
}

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
    values.push(...writeValues(table, records[table.name]));

  const { name, text } = statementsByTables.get(tableNames);
  return { name, text, values };
}
