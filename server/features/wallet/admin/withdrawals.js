import { notFound } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, queueRoute } from "../../../http/index.js";
import { Withdrawal } from "../schemas.js";
import { describeWithdrawer, WithdrawerHistory } from "./withdrawer.js";

const UnfinishedWithdrawal = Withdrawal.omit({
  subaccountId: true,
  fee: true,
  free: true,
  txHash: true,
  reasonCode: true,
  reason: true,
  updatedAt: true,
}).extend({
  custodyId: z.string(),
  userId: output.uuid,
  email: z.string(),
  valueUsd: output.decimal.nullable(),
});

const WITH_EMAIL =
  "SELECT *, (SELECT email FROM users WHERE id = user_id) FROM withdrawals";
const READERS = ["support", "compliance", "treasury"];

export const withdrawalAdminRoutes = (context) => [
  queueRoute(context, {
    path: "/admin/withdrawals",
    summary: "List the withdrawals that are pending or processing",
    roles: READERS,
    schema: UnfinishedWithdrawal,
    select: WITH_EMAIL,
    filters: { underReview: z.stringbool().optional().describe("Only those") },
    where: ({ underReview }) =>
      underReview ? "under_review" : "status IN ('pending', 'processing')",
  }),
  {
    method: "GET",
    path: "/admin/withdrawals/{id}",
    summary: "Show a withdrawal with its user's history",
    access: "operator",
    roles: READERS,
    params: idParams,
    response: UnfinishedWithdrawal.extend({ history: WithdrawerHistory }),
    async handler({ params: { id } }) {
      const withdrawal = await context.db.row(`${WITH_EMAIL} WHERE id = $1`, [
        id,
      ]);
      if (!withdrawal) throw notFound("withdrawal");

      return {
        ...withdrawal,
        history: await describeWithdrawer(context, withdrawal),
      };
    },
  },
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
