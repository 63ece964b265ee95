const RECORDS_PER_SPAN = 1000;

/** Each has an index on its account and id, so a step through it is one short scan. */
const SOURCES = [
  "SELECT id, created_at FROM ledger WHERE from_account_id",
  "SELECT id, created_at FROM ledger WHERE to_account_id",
  "SELECT id, ts FROM fills WHERE subaccount_id",
  "SELECT id, created_at FROM position_charges WHERE subaccount_id",
];

function nextRecords(order, range = "id > $2 AND id < $3", count = "$4") {
  const nearest = `ORDER BY id ${order} LIMIT ${count}`;
  const scans = SOURCES.map(
    (source) => `(${source} = own_id AND ${range} ${nearest})`,
  );

  return `SELECT id, created_at
          FROM unnest($1::bigint[]) AS own_id, LATERAL (${scans.join(" UNION ALL ")}) AS records ${nearest}`;
}

export const lastRecordBelow = (id) => nextRecords("DESC", `id < ${id}`, 1);

/**
 * Cuts the accounts' records between two ids into spans of `size` records: `{ firstId, lastId, isLast }`. A reader
 * keeps one span in memory, and no connection between two.
 */
export async function* walkSpans(
  db,
  accountIds,
  { afterId = 0, beforeId, newestFirst = false, size = RECORDS_PER_SPAN },
) {
  const sql = `SELECT min(id) AS first_id, max(id) AS last_id, count(*) < $4 AS is_last
               FROM (${nextRecords(newestFirst ? "DESC" : "ASC")}) AS span HAVING count(*) > 0`;
  let bounds = [afterId, beforeId];

  while (true) {
    const span = await db.row(sql, [accountIds, ...bounds, size]);
    if (span) yield span;
    if (!span || span.isLast) return;

    bounds = newestFirst ? [afterId, span.firstId] : [span.lastId, beforeId];
  }
}
