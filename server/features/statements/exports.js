import { COLLATERAL, utcDay } from "@tare/rules";
import { formatTime } from "../../formats.js";
import {
  findAccounts,
  findIdsOfDays,
  PeriodQuery,
} from "../../journal/index.js";
import { presenterOf, TABLES } from "../../records/index.js";
import { LedgerEntry } from "./statement.js";
import { readTaxRows, TAX_COLUMNS } from "./tax-file.js";

const FILLS_PER_QUERY = 1000;

const presentEntry = presenterOf(LedgerEntry);
const presentFill = presenterOf(TABLES.fills.schema);

async function* readFills(db, subaccountIds, { afterId, beforeId }) {
  let below = beforeId;

  while (below) {
    const fills = await db.rows(
      `SELECT fill.*
       FROM unnest($1::bigint[]) AS own_id,
         LATERAL (
           SELECT * FROM fills WHERE subaccount_id = own_id AND id > $2 AND id < $3 ORDER BY id DESC LIMIT $4
         ) AS fill
       ORDER BY id DESC LIMIT $4`,
      [subaccountIds, afterId, below, FILLS_PER_QUERY],
    );

    yield* fills;
    below = fills[FILLS_PER_QUERY - 1]?.id;
  }
}

// New columns go last, so that a program which reads them by position keeps working.
const FILES = [
  {
    path: "/ledger/export",
    name: "statement",
    summary: "Export your statement as CSV, newest first",
    columns:
      "time subaccount asset amount cause referenceId id balance pnl symbol",
    async *read({ readStatement, accounts, range, nameOf }) {
      for await (const entry of readStatement(accounts.subaccountIds, range)) {
        yield {
          time: formatTime(entry.createdAt),
          subaccount: nameOf(entry.subaccountId),
          ...presentEntry(entry),
        };
      }
    },
  },
  {
    path: "/fills/export",
    name: "fills",
    summary: "Export your fills as CSV, newest first",
    columns:
      "time subaccount symbol mode side liquidity price qty fee feeAsset rebate realizedPnl orderId id origin rebateAsset",
    async *read({ db, accounts, range, nameOf }) {
      for await (const fill of readFills(db, accounts.subaccountIds, range)) {
        yield {
          time: formatTime(fill.ts),
          subaccount: nameOf(fill.subaccountId),
          rebateAsset: COLLATERAL,
          ...presentFill(fill),
        };
      }
    },
  },
].map((file) => ({ ...file, columns: file.columns.split(" ") }));

const TAX_FILE = {
  path: "/tax/export",
  name: "tax",
  summary: "Export a tax file in Koinly's universal template, oldest first",
  columns: TAX_COLUMNS,
  read: readTaxRows,
};

export const exportRoutes = ({ db, clock }, readStatement) =>
  [...FILES, TAX_FILE].map(({ path, name, summary, columns, read }) => ({
    method: "GET",
    path,
    summary: `${summary}, for all time or between two UTC days`,
    access: "read",
    rateLimit: "heavy",
    atOnce: "exports",
    query: PeriodQuery,
    csv: true,
    async handler({ caller, query, signal }) {
      const accounts = await findAccounts(
        db,
        caller.userId,
        query.subaccountId,
      );
      const range = { ...(await findIdsOfDays(db, accounts, query)), signal };
      const byId = new Map(accounts.subaccounts.map((own) => [own.id, own]));
      const nameOf = (id) => byId.get(id).name;

      return {
        filename: `tare-${name}-${utcDay(clock.now())}.csv`,
        columns,
        rows: read({ db, readStatement, accounts, range, nameOf }),
      };
    },
  }));
