import { DAY_MS, utcDay } from "@tare/rules";
import { z } from "zod";
import { formatTime } from "../../formats.js";
import { input } from "../../http/index.js";
import { presenterOf, TABLES } from "../../records/index.js";
import { findSubaccounts } from "../../users/index.js";
import { LedgerEntry, selectEntries } from "./statement.js";

const ROWS_PER_QUERY = 1000;
const PAST_EVERY_ID = Number.MAX_SAFE_INTEGER;

const day = input.day.optional();

const ExportQuery = z
  .object({ subaccountId: input.id.optional(), from: day, to: day })
  .refine(({ from, to }) => !(from > to), {
    path: ["to"],
    error: "before_first_day",
  });

const selectFills = (db, { subaccounts, beforeId, limit }) =>
  db.rows(
    `SELECT fill.*, fill.ts AS created_at
     FROM unnest($1::bigint[]) AS owned_id,
       LATERAL (
         SELECT * FROM fills
         WHERE subaccount_id = owned_id AND id < $2
         ORDER BY id DESC LIMIT $3
       ) AS fill
     ORDER BY id DESC LIMIT $3`,
    [subaccounts.map(({ id }) => id), beforeId, limit],
  );

const EXPORTS = [
  {
    path: "/ledger/export",
    noun: "statement",
    select: selectEntries,
    schema: LedgerEntry,
    columns: ["asset", "amount", "cause", "referenceId"],
  },
  {
    path: "/fills/export",
    noun: "fills",
    select: selectFills,
    schema: TABLES.fills.schema,
    columns: [
      "symbol",
      "mode",
      "side",
      "liquidity",
      "price",
      "qty",
      "fee",
      "feeAsset",
      "rebate",
      "realizedPnl",
      "orderId",
    ],
  },
];

/**
 * The id of the first row at or after `timeMs`. Ids rise with time, so halving finds it in a few
 * dozen one-row queries, and the busiest tables need no index on time.
 */
async function findFirstIdFrom(select, timeMs) {
  const lateIdBelow = async (beforeId) => {
    const [row] = await select({ beforeId, limit: 1 });
    return row?.createdAt >= timeMs ? row.id : undefined;
  };

  let lowest = 0;
  let lateId = await lateIdBelow(PAST_EVERY_ID);
  if (!lateId) return PAST_EVERY_ID;

  while (lowest < lateId) {
    const middle = Math.ceil((lowest + lateId) / 2);
    const found = await lateIdBelow(middle);

    if (found) lateId = found;
    else lowest = middle;
  }

  return lateId;
}

/** Newest first. Only one page is in memory, and no connection is held while the reader catches up. */
async function* streamRows(db, source, { subaccounts, from, to }) {
  const names = new Map(subaccounts.map(({ id, name }) => [id, name]));
  const present = presenterOf(source.schema);
  const select = (range) => source.select(db, { subaccounts, ...range });
  const startMs = from ? Date.parse(from) : -Infinity;

  let beforeId = to
    ? await findFirstIdFrom(select, Date.parse(to) + DAY_MS)
    : PAST_EVERY_ID;
  do {
    const page = await select({ beforeId, limit: ROWS_PER_QUERY });

    for (const row of page) {
      if (row.createdAt < startMs) return;

      yield {
        time: formatTime(row.createdAt),
        subaccount: names.get(row.subaccountId),
        ...present(row),
      };
    }
    beforeId = page[ROWS_PER_QUERY - 1]?.id;
  } while (beforeId);
}

export const exportRoutes = ({ db, clock }) =>
  EXPORTS.map(({ path, noun, columns, ...source }) => ({
    method: "GET",
    path,
    summary: `Export your ${noun} as CSV, for all time or between two UTC days`,
    access: "read",
    rateLimit: "heavy",
    atOnce: "exports",
    query: ExportQuery,
    csv: true,
    async handler({ caller, query: { subaccountId, from, to } }) {
      const subaccounts = await findSubaccounts(
        db,
        caller.userId,
        subaccountId,
      );

      return {
        filename: `tare-${noun}-${utcDay(clock.now())}.csv`,
        columns: ["time", "subaccount", ...columns, "id"],
        rows: streamRows(db, source, { subaccounts, from, to }),
      };
    },
  }));
