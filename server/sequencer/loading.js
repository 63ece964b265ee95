import { Engine, Restorer } from "../engine/index.js";
import { TABLES } from "./tables.js";

/** Few enough for a page's rows to be collected young, which is cheap. */
export const ORDERS_PER_PAGE = 1000;

function createReader({ sqlName: table, columns }) {
  // A converted column gets a name of its own, so that ORDER BY still means the indexed one.
  const cells = columns.map(
    ({ type, sqlName }, at) =>
      `${type.load(`${table}.${sqlName}`)} AS cell_${at}`,
  );

  // Copies of one object share its compact layout; thirty fields added one by one would make a hash table.
  const blank = Object.fromEntries(columns.map(({ field }) => [field, null]));

  /** A record starts as a copy of the one before, so a value that repeats is decoded and kept in memory once. */
  function toRecords(rows) {
    let record = blank;
    let rowBefore = [];

    return rows.map((row) => {
      record = { ...record };
      columns.forEach(({ field, type }, at) => {
        if (row[at] !== rowBefore[at])
          record[field] = row[at] === null ? null : type.decode(row[at]);
      });

      rowBefore = row;
      return record;
    });
  }

  return { select: `SELECT ${cells} FROM ${table}`, toRecords };
}

const READERS = new Map(
  Object.values(TABLES).map((table) => [table.name, createReader(table)]),
);

/** Stored rows as the engine's records. `clauses` is the SQL that follows the table's name. */
export async function selectRecords(db, tableName, clauses, values) {
  const { select, toRecords } = READERS.get(tableName);
  const { rows } = await db.query({
    text: `${select} ${clauses}`,
    values,
    rowMode: "array",
  });

  // Left in pg's result, the rows would outlive the young generation: 400 MB of garbage in a million.
  return toRecords(rows.splice(0));
}

export const selectByIds = (db, tableName, ids) =>
  selectRecords(db, tableName, "WHERE id = ANY($1) ORDER BY id", [ids]);

async function selectLiveRecords(db) {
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

// The ids come first, because paging along the primary key would read every closed order as well.
async function* pagesOfOpenOrders(db) {
  const { rows: pages } = await db.query(
    `SELECT array_agg(id)::text AS ids
     FROM (SELECT id, row_number() OVER (ORDER BY id) / $1 AS page FROM orders WHERE is_open) AS numbered
     GROUP BY page ORDER BY page`,
    [ORDERS_PER_PAGE],
  );

  for (const { ids } of pages) yield selectByIds(db, "orders", ids);
}

/** The epoch has been raised, so nobody writes meanwhile and no transaction is needed. */
export async function loadEngine(db, nextId) {
  const records = await selectLiveRecords(db);
  const restorer = new Restorer({ nextId, ...records, orders: [] });

  for await (const orders of pagesOfOpenOrders(db)) restorer.addOrders(orders);

  return new Engine(restorer);
}
