// Reads live rows for a Restorer. `db` must show the tables at one moment: it is a snapshot or, since nobody else
// writes once the epoch has been raised, the lease.

import { Engine, FOLLOWED_TABLES, Restorer } from "../engine/index.js";
import { selectByIds, selectRecords, TABLES } from "../records/index.js";

/** Few enough for a page's rows to be collected young, which is cheap. */
export const ORDERS_PER_PAGE = 1000;
const KEYS_PER_PAGE = 5000;

function selectLive(db, name) {
  const { live, sqlKey } = TABLES[name];

  return selectRecords(db, name, `WHERE ${live} ORDER BY ${sqlKey}`);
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

/** A Restorer that has had its first round. */
export async function loadRestorer(db, signal) {
  const restorer = new Restorer();

  for (const name of FOLLOWED_TABLES) {
    const pages =
      name === "orders" ? pagesOfOpenOrders(db) : [selectLive(db, name)];

    for await (const records of pages) {
      signal?.throwIfAborted();
      restorer.put(name, records);
    }
  }
  restorer.settle();

  return restorer;
}

/** Those of the rows with these keys that are live. */
export async function selectLiveByKeys(db, name, keys) {
  const { key, sqlKey, columns, live = "is_open" } = TABLES[name];
  const lists = key.map((field, at) => {
    const { sentAs, store } = columns.find((each) => each.field === field);

    return store(`unnest($${at + 1}::${sentAs}[])`);
  });

  // `coalesce` hides the condition from the planner, which might otherwise go through the index of all live rows.
  const clauses = `WHERE (${sqlKey}) IN (SELECT ${lists}) AND coalesce(${live}, false) ORDER BY ${sqlKey}`;
  const records = [];

  for (let at = 0; at < keys.length; at += KEYS_PER_PAGE) {
    const page = keys.slice(at, at + KEYS_PER_PAGE);
    const values = key.map((field) => page.map((each) => each[field]));

    records.push(...(await selectRecords(db, name, clauses, values)));
  }

  return records;
}

export async function finishEngine(db, restorer, nextId) {
  const snapshot = { nextId };

  for (const { name, live } of Object.values(TABLES)) {
    if (live && !FOLLOWED_TABLES.includes(name))
      snapshot[name] = await selectLive(db, name);
  }

  return new Engine(snapshot, restorer);
}
