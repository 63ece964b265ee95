import { TABLES } from "./tables.js";

/** Stored rows as the engine's records. `clauses` is the SQL that follows the table's name. */
export async function selectRecords(db, tableName, clauses, values) {
  const { sqlName: table, columns } = TABLES[tableName];

  // A converted column gets a name of its own, so that ORDER BY still means the indexed one.
  const cells = columns.map(
    ({ type, sqlName }, at) =>
      `${type.load(`${table}.${sqlName}`)} AS cell_${at}`,
  );
  const { rows } = await db.query({
    text: `SELECT ${cells} FROM ${table} ${clauses}`,
    values,
    rowMode: "array",
  });

  // Copies of one object share its compact layout; thirty fields added one by one would make a hash table.
  const blank = Object.fromEntries(columns.map(({ field }) => [field, null]));

  return rows.map((row) => {
    const record = { ...blank };
    columns.forEach(({ field, type }, at) => {
      if (row[at] !== null) record[field] = type.decode(row[at]);
    });
    return record;
  });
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
