import { utcDay } from "@tare/rules";
import { z } from "zod";
import { formatTime } from "../../formats.js";
import { input } from "../../http/index.js";
import { presenterOf, TABLES } from "../../records/index.js";
import { LedgerEntry, selectEntries } from "./statement.js";
import { findSubaccounts } from "./subaccounts.js";

const ROWS_PER_QUERY = 1000;

const day = z.iso.date("must be a day such as 2027-01-31").optional();

const ExportQuery = z
  .object({ subaccountId: input.id.optional(), from: day, to: day })
  .refine(({ from, to }) => !(from > to), {
    path: ["to"],
    error: "must not be before the first day",
  });

const selectFills = (db, { subaccounts, beforeId, limit }) =>
  db.rows(
    `SELECT fill.*, fill.ts AS created_at
     FROM unnest($1::bigint[]) AS owned_id,
       LATERAL (
         SELECT * FROM fills
         WHERE subaccount_id = owned_id AND ($2::bigint IS NULL OR id < $2)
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

/** Newest first. Only one page is in memory, and no connection is held while the reader catches up. */
async function* streamRows(db, source, { subaccounts, from, to }) {
  const names = new Map(subaccounts.map(({ id, name }) => [id, name]));
  const present = presenterOf(source.schema);
  let page;

  do {
    page = await source.select(db, {
      subaccounts,
      beforeId: page?.at(-1).id,
      limit: ROWS_PER_QUERY,
    });

    for (const row of page) {
      const time = formatTime(row.createdAt);
      const [date] = time.split("T");
      if (from && date < from) return;
      if (to && date > to) continue;

      yield { time, subaccount: names.get(row.subaccountId), ...present(row) };
    }
  } while (page.length === ROWS_PER_QUERY);
}

export const exportRoutes = ({ db, clock }) =>
  EXPORTS.map(({ path, noun, columns, ...source }) => ({
    method: "GET",
    path,
    summary: `Export your ${noun} as CSV, for all time or between two UTC days`,
    access: "read",
    rateLimit: "heavy",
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
