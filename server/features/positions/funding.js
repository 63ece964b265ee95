import { z } from "zod";
import { idParams, input, output, paging, toPage } from "../../http/index.js";
import { loadOwn, requireOwnSubaccount } from "../../trading/index.js";
import { FundingPayment } from "./schemas.js";

const PageQuery = z.object({ ...input.period, ...paging() });

/** `select` takes its values from $5 on. */
async function pageOfPayments(db, { from, to, cursor, limit }, select, values) {
  const payments = await db.rows(
    `${select} AND cause = 'funding' AND id < $1 AND created_at >= $2 AND created_at < $3 ORDER BY id DESC LIMIT $4`,
    [cursor, new Date(from), new Date(to), limit + 1, ...values],
  );

  return toPage(payments, limit);
}

export const fundingRoutes = (context) => [
  {
    method: "GET",
    path: "/positions/{id}/funding",
    summary: "List a position's funding payments, newest first",
    access: "read",
    params: idParams,
    query: PageQuery,
    response: output.list(FundingPayment),
    async handler({ caller, params, query }) {
      const { id } = await loadOwn(context, caller, "position", params.id);

      return pageOfPayments(
        context.db,
        query,
        `SELECT id, created_at, CASE from_account_id WHEN $5 THEN amount ELSE -amount END AS paid FROM ledger
         WHERE reference_id = $5`,
        [id],
      );
    },
  },
  {
    method: "GET",
    path: "/funding-payments",
    summary: "List a subaccount's funding payments, newest first",
    access: "read",
    query: z.object({
      subaccountId: input.id,
      symbol: input.symbol.optional(),
      ...PageQuery.shape,
    }),
    response: output.list(
      z.object({
        ...FundingPayment.shape,
        positionId: output.id,
        symbol: z.string(),
      }),
    ),
    async handler({ caller, query }) {
      await requireOwnSubaccount(context, caller, query.subaccountId);

      return pageOfPayments(
        context.db,
        query,
        "SELECT *, -amount AS paid FROM position_charges WHERE subaccount_id = $5 AND symbol = coalesce($6, symbol)",
        [query.subaccountId, query.symbol],
      );
    },
  },
];
