// Pages of a subaccount's closed orders, fills and closed positions, newest first.

import { ORDER_STATUSES, isOpenOrder } from "@tare/rules";
import { z } from "zod";
import { END_OF_TIME, input, paging, toPage } from "../http/index.js";
import { TABLES, selectRecords } from "../records/index.js";

export const ENDED_STATUSES = ORDER_STATUSES.filter(
  (status) => !isOpenOrder({ status }),
);

/**
 * A row lies in its history by its `time`, and then its `place`. Each table has an index of that order for one market
 * and side (and one of its `statuses`), and one that its whole history follows, which for fills and positions leaves the
 * time out.
 */
const HISTORIES = {
  orders: {
    ended: "NOT is_open",
    time: "updatedAt",
    place: "id",
    isTimed: true,
    statuses: ENDED_STATUSES,
  },
  fills: { ended: "true", time: "ts", place: "id" },
  positions: {
    ended: "closing_sequence IS NOT NULL",
    time: "updatedAt",
    place: "closingSequence",
  },
};

const sideOf = (table) => TABLES[table].schema.shape.side;

const sqlName = (table, name) =>
  TABLES[table].columns.find(({ field }) => field === name).sqlName;

export const historyQuery = (table) => ({
  symbol: input.symbol.optional(),
  side: sideOf(table).optional(),
  ...input.period,
  ...paging({
    position: z.tuple([z.int().min(0).max(END_OF_TIME), z.int().min(0)]),
    start: [END_OF_TIME, Number.MAX_SAFE_INTEGER],
  }),
});

/** The same filters for what is read whole. */
export const matching =
  ({ symbol, side, status, from, to }) =>
  (record) =>
    record.symbol === (symbol ?? record.symbol) &&
    record.side === (side ?? record.side) &&
    record.status === (status ?? record.status) &&
    record.createdAt >= from &&
    record.createdAt < to;

export async function pageOfHistory(db, table, query) {
  const { time, place } = HISTORIES[table];
  const { symbol, side, status, from, to, orderId, limit } = query;
  const isFiltered = symbol || side || status || from > 0 || to < END_OF_TIME;

  const selectOfSubaccount = isFiltered ? selectFiltered : selectAll;
  const select = orderId ? selectOfOrder : selectOfSubaccount;
  const rows = await select(db, table, query);

  return toPage(rows, limit, (row) => [row[time], row[place]]);
}

function selectAll(db, table, { subaccountId, limit, cursor }) {
  const { ended, time, place, isTimed } = HISTORIES[table];
  const keys = (isTimed ? [time, place] : [place]).map((name) =>
    sqlName(table, name),
  );
  const before = isTimed ? [new Date(cursor[0]), cursor[1]] : [cursor[1]];

  return selectRecords(
    db,
    table,
    `WHERE ${ended} AND subaccount_id = $1 AND (${keys}) < (${keys.map((_, at) => `$${at + 3}`)})
     ORDER BY ${keys.map((key) => `${key} DESC`)} LIMIT $2`,
    [subaccountId, limit + 1, ...before],
  );
}

/** Parameters $2 to $7 of a filtered page. */
function filterValues(table, { symbol, side, from, to, limit, cursor }) {
  const [time, place] = to <= cursor[0] ? [to, 0] : cursor;
  const sides = side ? [side] : sideOf(table).options;

  return [limit + 1, symbol, sides, new Date(from), new Date(time), place];
}

const selectOfOrder = (db, table, query) =>
  selectRecords(
    db,
    table,
    `WHERE order_id = $1 AND symbol = coalesce($3, symbol) AND side = ANY($4) AND ts >= $5 AND (ts, id) < ($6, $7)
     ORDER BY ts DESC, id DESC LIMIT $2`,
    [query.orderId, ...filterValues(table, query)],
  );

/** Merges a page from each market, side and status, so that no row which the filters leave out is ever read. */
function selectFiltered(db, table, query) {
  const { ended, statuses, ...fields } = HISTORIES[table];
  const time = sqlName(table, fields.time);
  const place = sqlName(table, fields.place);
  const values = [query.subaccountId, ...filterValues(table, query)];
  if (statuses) values.push(query.status ? [query.status] : statuses);

  return selectRecords(
    db,
    table,
    `JOIN (
       SELECT found.* FROM instruments, unnest($4::text[]) AS wanted (side),
       ${statuses ? "unnest($8::text[]) AS ending (status)," : ""}
       LATERAL (
         SELECT ${time} AS time, ${place} AS place FROM ${table}
         WHERE ${ended} AND subaccount_id = $1 AND symbol = instruments.symbol AND side = wanted.side
           ${statuses ? "AND status = ending.status" : ""}
           AND ${time} >= $5 AND (${time}, ${place}) < ($6, $7)
         ORDER BY 1 DESC, 2 DESC LIMIT $2
       ) AS found
       WHERE instruments.symbol = coalesce($3, instruments.symbol)
       ORDER BY 1 DESC, 2 DESC LIMIT $2
     ) AS page ON subaccount_id = $1 AND ${place} = page.place
     ORDER BY page.time DESC, page.place DESC`,
    values,
  );
}
