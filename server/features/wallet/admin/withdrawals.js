import { z } from "zod";
import { idParams, input, queueRoute } from "../../../http/index.js";
import { Withdrawal } from "../schemas.js";

const UnfinishedWithdrawal = Withdrawal.omit({
  subaccountId: true,
  fee: true,
  free: true,
  txHash: true,
  reasonCode: true,
  reason: true,
  updatedAt: true,
}).extend({ custodyId: z.string(), email: z.string() });

export const withdrawalAdminRoutes = (context) => [
  queueRoute(context, {
    path: "/admin/withdrawals",
    summary: "List the withdrawals that are pending or processing",
    roles: ["support", "compliance", "treasury"],
    schema: UnfinishedWithdrawal,
    select: `SELECT withdrawals.*, email FROM withdrawals JOIN users ON users.id = user_id
             WHERE status IN ('pending', 'processing')`,
  }),
  {
    method: "POST",
    path: "/admin/withdrawals/{id}/release",
    summary: "Let a withdrawal under review go to the custodian",
    access: "operator",
    roles: ["compliance", "treasury"],
    params: idParams,
    response: Withdrawal,
    handler: ({ params: { id } }) =>
      context.engine.submit({
        type: "releaseWithdrawal",
        withdrawalId: id,
      }),
  },
  {
    method: "POST",
    path: "/admin/withdrawals/{id}/reject",
    summary: "Fail a pending withdrawal and return its funds",
    access: "operator",
    roles: ["compliance", "treasury"],
    params: idParams,
    body: z.object({ reason: input.text(500).trim().min(1) }),
    response: Withdrawal,
    handler: ({ params: { id }, body: { reason } }) =>
      context.engine.submit({
        type: "rejectWithdrawal",
        withdrawalId: id,
        reason,
      }),
  },
];
