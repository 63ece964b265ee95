import { notFound } from "@tare/rules";
import { z } from "zod";
import { idParams, output, queueRoute, toList } from "../../http/index.js";
import { Counterparty, findCounterparties } from "./counterparties.js";
import { CREDITS_JOB } from "./daily-credits.js";
import { reviewNotice, RewardEntry } from "./rewards.js";

const RebateUnderReview = RewardEntry.pick({
  id: true,
  userId: true,
  date: true,
  asset: true,
  amount: true,
  reviewReason: true,
}).extend({
  email: z.string(),
  spotVolumeUsd: output.decimal,
  feeFreeVolumeUsd: output.decimal.describe(
    "With other customers who paid no fee",
  ),
});

export function rebateReviewRoutes(context) {
  const { db, jobs, notices } = context;

  const decide = (status) => ({
    method: "POST",
    access: "operator",
    roles: ["compliance", "treasury"],
    params: idParams,
    response: RewardEntry,
    async handler({ params: { id } }) {
      await db.transaction(async (tx) => {
        const rebate = await tx.row(
          "UPDATE rewards SET status = $2 WHERE id = $1 AND status = 'under_review' RETURNING *",
          [id, status],
        );
        if (!rebate) throw notFound("rebate under review");
        if (status === "refused")
          await notices.send(reviewNotice("rebate_refused", rebate), tx);
      });

      if (status === "due") await jobs.runNow(CREDITS_JOB);
      return db.row("SELECT * FROM rewards WHERE id = $1", [id]);
    },
  });

  return [
    queueRoute(context, {
      path: "/admin/rebates",
      summary: "List the rebates under review",
      roles: ["compliance", "treasury"],
      schema: RebateUnderReview,
      select: `SELECT rewards.*, email, spot_notional AS spot_volume_usd, fee_free_notional AS fee_free_volume_usd
               FROM rewards, LATERAL (
                 SELECT * FROM fill_totals JOIN users ON id = user_id
                 WHERE user_id = rewards.user_id AND date = rewards.date OFFSET 0
               ) AS day
               WHERE status = 'under_review'`,
    }),
    {
      method: "GET",
      path: "/admin/rebates/{id}/counterparties",
      summary: "List with whom a rebate was earned, the largest first",
      access: "operator",
      roles: ["compliance", "treasury"],
      params: idParams,
      response: output.list(Counterparty),
      handler: ({ params }) => findCounterparties(db, params.id).then(toList),
    },
    {
      path: "/admin/rebates/{id}/pay",
      summary: "Pay a rebate under review",
      alerts: true,
      ...decide("due"),
    },
    {
      path: "/admin/rebates/{id}/refuse",
      summary: "Refuse a rebate under review as wash trading",
      ...decide("refused"),
    },
  ];
}
