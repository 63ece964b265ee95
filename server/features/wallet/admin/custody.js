import { z } from "zod";
import { output, queueRoute, toList } from "../../../http/index.js";

const { decimal, time } = output;

const CustodyBalance = z.object({
  asset: z.string(),
  owed: decimal,
  inFlight: decimal,
  held: decimal,
  shortfall: decimal,
  checkedAt: time,
});

export const custodyAdminRoutes = (context) => [
  {
    method: "GET",
    path: "/admin/custody/balances",
    summary: "Show the last comparison of the ledger with the custodian",
    access: "operator",
    roles: ["treasury"],
    response: output.list(CustodyBalance),
    handler: () =>
      context.db
        .rows("SELECT * FROM custody_balances ORDER BY asset")
        .then(toList),
  },
  queueRoute(context, {
    path: "/admin/custody/events",
    summary: "List the custodian's events that could not be applied",
    roles: ["treasury"],
    schema: z.object({
      id: output.id,
      problem: z.string(),
      content: z.string(),
      createdAt: time,
    }),
    select: "SELECT * FROM unusable_custody_events",
  }),
];
