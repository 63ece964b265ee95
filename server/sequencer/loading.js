import { Engine, Restorer } from "../engine/index.js";
import { selectByIds, selectRecords, TABLES } from "../records/index.js";

/** Few enough for a page's rows to be collected young, which is cheap. */
export const ORDERS_PER_PAGE = 1000;

async function selectLiveRecords(db) {
  const records = {};

  for (const { name, live, sqlKey } of Object.values(TABLES)) {
    if (live)
      records[name] = await selectRecords(
        db,
        name,
        `WHERE ${live} ORDER BY ${sqlKey}`,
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
