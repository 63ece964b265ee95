const RECORDS_PER_SPAN = 1000;
const RECORDS_PER_SCAN = 20_000;

/** Each has an index on its account and id, so a step through it is one short scan. */
const SOURCES = [
  ["created_at", "ledger WHERE from_account_id"],
  ["created_at", "ledger WHERE to_account_id"],
  ["ts", "fills WHERE subaccount_id"],
  ["created_at", "position_charges WHERE subaccount_id"],
];

const BETWEEN = "id > $2 AND id < $3";

/** `scanOf(rows, time)` for each source of each account in $1. */
function eachScan(range, scanOf) {
  const scans = SOURCES.map(
    ([time, rows]) => `(${scanOf(`${rows} = own_id AND ${range}`, time)})`,
  );

  return `unnest($1::bigint[]) AS own_id, LATERAL (${scans.join(" UNION ALL ")}) AS records`;
}

function nextRecords(order, range = BETWEEN, count = "$4") {
  const nearest = `ORDER BY id ${order} LIMIT ${count}`;
  const scanOf = (rows, time) => `SELECT id, ${time} FROM ${rows} ${nearest}`;

  return `SELECT id, created_at FROM ${eachScan(range, scanOf)} ${nearest}`;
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

const START_OF_LONG_SPAN = `SELECT max(id) AS id FROM ${eachScan(
  BETWEEN,
  (rows) => `SELECT id FROM ${rows} ORDER BY id DESC OFFSET $4 - 1 LIMIT 1`,
)}`;

/**
 * Long spans, newest first, for SQL that adds up or searches. Each has up to `size` records in every source of every
 * account, since putting them all in one order would cost more than that work.
 */
export async function* walkLongSpans(
  db,
  accountIds,
  { afterId, beforeId, size = RECORDS_PER_SCAN },
) {
  let lastId = beforeId - 1;

  while (lastId > afterId) {
    const values = [accountIds, afterId, lastId + 1, size];
    const { id } = await db.row(START_OF_LONG_SPAN, values);
    const firstId = id ?? afterId + 1;

    yield { firstId, lastId };
    lastId = firstId - 1;
  }
}
