import { TABLES } from "./tables.js";

function createReader({ sqlName: table, columns }) {
  // A converted column gets a name of its own, so that ORDER BY still means the indexed one.
  const cells = columns.map(
    ({ type, sqlName }, at) =>
      `${type.load(`${table}.${sqlName}`)} AS cell_${at}`,
  );

  // Copies of one object share its compact layout; thirty fields added one by one would make a hash table.
  const blank = Object.fromEntries(columns.map(({ field }) => [field, null]));

  function toRecord(row) {
    const record = { ...blank };

    columns.forEach(({ field, type }, at) => {
      if (row[at] !== null) record[field] = type.decode(row[at]);
    });
    return record;
  }

  return { select: `SELECT ${cells} FROM ${table}`, toRecord };
}

const READERS = new Map(
  Object.values(TABLES).map((table) => [table.name, createReader(table)]),
);

/** Stored rows as the engine's records. `clauses` is the SQL that follows the table's name. */
export async function selectRecords(db, tableName, clauses, values) {
  const { select, toRecord } = READERS.get(tableName);
  const { rows } = await db.query({
    text: `${select} ${clauses}`,
    values,
    rowMode: "array",
  });

  return rows.map(toRecord);
}

/** The epoch has been raised, so nobody writes meanwhile and no transaction is needed. */
export async function loadLiveRecords(db) {
  const records = {};

  for (const { name, live, key } of Object.values(TABLES)) {
    if (live)
      records[name] = await selectRecords(
        db,
        name,
        `WHERE ${live} ORDER BY ${key}`,
      );
  }

  return records;
}
