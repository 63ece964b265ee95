// In a history, ids rise with time. So halving finds a time's id in a few dozen steps along the index that pages use,
// and no busy table needs an index on time as well.

import { HOUR_MS } from "@tare/rules";
import { END_OF_TIME, toPage } from "./http/index.js";

/** How far a row's time may lie before that of an earlier row: the longest step that a machine's clock may be behind. */
const DISORDER_MS = HOUR_MS;

/** The id of the first row at or after `timeMs`, or else `beforeId`. */
async function findFirstIdFrom(db, { owner, lastBelow, beforeId }, timeMs) {
  const { id } = await db.row(
    `WITH RECURSIVE halves (low, high, middle) AS (
       SELECT 0::bigint, $3::bigint, $3::bigint
       UNION ALL
       SELECT half.low, half.high, (half.low + half.high + 1) / 2
       FROM halves, LATERAL (
         SELECT CASE count(*) WHEN 0 THEN middle ELSE low END, coalesce(max(id), high)
         FROM (${lastBelow("middle")}) AS last (id, time) WHERE time >= $2
       ) AS half (low, high)
       WHERE halves.low < halves.high
     )
     SELECT min(high) AS id FROM halves`,
    [owner, new Date(timeMs), beforeId],
  );

  return id;
}

/**
 * The ids between which lie a history's rows from one time, and before another. The history ends at its `beforeId`, and
 * its `lastBelow(id)` gives the SQL for the id and time of the last row below an id, with its `owner` as $1.
 */
export const findIdsOfPeriod = async (db, history, { from, to }) => ({
  afterId: from > 0 ? (await findFirstIdFrom(db, history, from)) - 1 : 0,
  beforeId:
    to < END_OF_TIME
      ? await findFirstIdFrom(db, history, to)
      : history.beforeId,
});

/**
 * A page of a history, newest first. It reads no row that lies far outside the period.
 *
 * - `rows`: a table and its `WHERE`, with the `owner` as $1. They need an index by `id`.
 * - `filter`: a further condition, with its `values` from $2 on
 */
export async function pageOfPeriod(db, { from, to, cursor, limit }, history) {
  const { rows, owner, filter = "true", values = [] } = history;
  const { columns = "*", id = "id", time = "created_at" } = history;

  const lastBelow = (below) =>
    `SELECT ${id}, ${time} FROM ${rows} AND ${id} < ${below} ORDER BY ${id} DESC LIMIT 1`;
  const { afterId, beforeId } = await findIdsOfPeriod(
    db,
    { owner, lastBelow, beforeId: cursor },
    { from: from - DISORDER_MS, to: to + DISORDER_MS },
  );

  const bounds = {
    [`${id} >`]: afterId,
    [`${id} <`]: beforeId,
    [`${time} >=`]: new Date(from),
    [`${time} <`]: new Date(to),
  };
  const given = [owner, ...values, limit + 1];
  const conditions = Object.keys(bounds).map(
    (bound, at) => `${bound} $${given.length + at + 1}`,
  );

  const found = await db.rows(
    `SELECT ${columns} FROM ${rows} AND ${filter} AND ${conditions.join(" AND ")}
     ORDER BY ${id} DESC LIMIT $${given.length}`,
    [...given, ...Object.values(bounds)],
  );
  return toPage(found, limit, (row) => row[id]);
}
