import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { findLiveSubaccounts } from "../../users/index.js";
import { Balance } from "./schemas.js";

export const balanceRoutes = ({ db }) => [
  {
    method: "GET",
    path: "/balances",
    summary: "List the balances of one subaccount, or of all",
    access: "read",
    query: z.object({ subaccountId: input.id.optional() }),
    response: output.list(Balance),
    async handler({ caller, query }) {
      const subaccounts = await findLiveSubaccounts(
        db,
        caller.userId,
        query.subaccountId,
      );
      const balances = await db.rows(
        "SELECT * FROM balances WHERE account_id = ANY($1) ORDER BY account_id, asset",
        [subaccounts.map(({ id }) => id)],
      );
      return toList(balances);
    },
  },
];
