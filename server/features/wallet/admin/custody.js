import { z } from "zod";
import {
  CustodyBalance,
  selectCustodyBalances,
} from "../../../custody/balances.js";
import { output, queueRoute, toList } from "../../../http/index.js";

export const custodyAdminRoutes = (context) => [
  {
    method: "GET",
    path: "/admin/custody/balances",
    summary: "Show the last comparison of the ledger with the custodian",
    access: "operator",
    roles: ["treasury"],
    response: output.list(CustodyBalance),
    handler: () => selectCustodyBalances(context.db).then(toList),
  },
  queueRoute(context, {
    path: "/admin/custody/events",
    summary: "List the custodian's events that could not be applied",
    roles: ["treasury"],
    schema: z.object({
      id: output.id,
      problem: z.string(),
      content: z.string(),
      createdAt: output.time,
    }),
    select: "SELECT * FROM unusable_custody_events",
  }),
];
