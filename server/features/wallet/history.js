import { notFound } from "@tare/rules";
import { z } from "zod";
import {
  idParams,
  input,
  output,
  paging,
  requireKeyCovers,
} from "../../http/index.js";
import { pageOfPeriod } from "../../periods.js";
import { TABLES } from "../../records/index.js";
import { findSubaccounts } from "../../users/index.js";

// Deposits, withdrawals and transfers are read alike. Each is described by `{ table, noun, subaccountColumns }`,
// and served at the name of its table.

export const historyRoute = (context, { table, subaccountColumns }) => ({
  method: "GET",
  path: `/${table}`,
  summary: `List your ${table}, newest first`,
  access: "read",
  query: z.object({
    subaccountId: input.id.optional(),
    asset: input.asset.optional(),
    ...input.period,
    ...paging(),
  }),
  response: output.list(TABLES[table].schema),

  async handler({ caller, query }) {
    const { subaccountId, asset } = query;
    if (subaccountId)
      await findSubaccounts(context.db, caller.userId, subaccountId);

    return pageOfPeriod(context.db, query, {
      rows: `${table} WHERE user_id = $1`,
      owner: caller.userId,
      filter: `($2::bigint IS NULL OR $2 IN (${subaccountColumns})) AND ($3::text IS NULL OR asset = $3)`,
      values: [subaccountId, asset],
    });
  },
});

export async function findOwnItem(
  db,
  caller,
  { table, noun, subaccountColumns },
  id,
) {
  const row = await db.row(
    `SELECT *, ${subaccountColumns} AS owner_id FROM ${table} WHERE id = $1 AND user_id = $2`,
    [id, caller.userId],
  );
  if (!row) throw notFound(noun);

  requireKeyCovers(caller, row.ownerId);
  return row;
}

export const historyItemRoute = ({ db }, history) => ({
  method: "GET",
  path: `/${history.table}/{id}`,
  summary: `Show a ${history.noun}`,
  access: "read",
  params: idParams,
  response: TABLES[history.table].schema,
  handler: ({ caller, params }) => findOwnItem(db, caller, history, params.id),
});
