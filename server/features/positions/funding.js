import { z } from "zod";
import { idParams, input, output, paging } from "../../http/index.js";
import { pageOfPeriod } from "../../periods.js";
import { loadOwn, requireOwnSubaccount } from "../../trading/index.js";
import { FundingPayment } from "./schemas.js";

const PageQuery = z.object({ ...input.period, ...paging() });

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

      return pageOfPeriod(context.db, query, {
        columns:
          "id, created_at, CASE from_account_id WHEN $1 THEN amount ELSE -amount END AS paid",
        rows: "ledger WHERE reference_id = $1 AND cause = 'funding'",
        owner: id,
      });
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

      return pageOfPeriod(context.db, query, {
        columns: "*, -amount AS paid",
        rows: "position_charges WHERE subaccount_id = $1",
        owner: query.subaccountId,
        filter: "cause = 'funding' AND ($2::text IS NULL OR symbol = $2)",
        values: [query.symbol],
      });
    },
  },
];
