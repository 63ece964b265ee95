import { z } from "zod";
import { input, output, paging, toPage } from "../../http/index.js";
import { findSubaccounts } from "../../users/index.js";

export const LedgerEntry = z
  .object({
    id: output.id,
    subaccountId: output.id,
    asset: z.string(),
    amount: output.decimal,
    cause: z.string(),
    referenceId: output.id,
    createdAt: output.time,
  })
  .meta({ id: "LedgerEntry" });

/**
 * Entries, newest first. A transfer is one ledger row but two of its user's entries, so the debit of row n has the
 * id 2n and its credit 2n + 1. Each side of each subaccount is one short index scan.
 */
export const selectEntries = (db, { subaccounts, beforeId, limit }) =>
  db.rows(
    `SELECT entry_id AS id, subaccount_id, asset, change AS amount, cause, reference_id, created_at
     FROM unnest($1::bigint[]) AS subaccount_id,
       LATERAL (
         (SELECT *, 2 * id AS entry_id, -amount AS change FROM ledger
          WHERE from_account_id = subaccount_id AND id < ($2::bigint + 1) / 2
          ORDER BY id DESC LIMIT $3)
         UNION ALL
         (SELECT *, 2 * id + 1, amount FROM ledger
          WHERE to_account_id = subaccount_id AND id < $2 / 2
          ORDER BY id DESC LIMIT $3)
       ) AS entries
     ORDER BY entry_id DESC LIMIT $3`,
    [subaccounts.map(({ id }) => id), beforeId, limit],
  );

export const statementRoutes = ({ db }) => [
  {
    method: "GET",
    path: "/ledger",
    summary: "List every change of your balances with its cause, newest first",
    access: "read",
    query: z.object({ subaccountId: input.id.optional(), ...paging() }),
    response: output.list(LedgerEntry),
    async handler({ caller, query: { subaccountId, cursor, limit } }) {
      const subaccounts = await findSubaccounts(
        db,
        caller.userId,
        subaccountId,
      );
      const entries = await selectEntries(db, {
        subaccounts,
        beforeId: cursor,
        limit: limit + 1,
      });
      return toPage(entries, limit);
    },
  },
];
