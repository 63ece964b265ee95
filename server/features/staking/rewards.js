import { DAY_MS, utcDay } from "@tare/rules";
import { z } from "zod";
import { input, output, paging, toPage } from "../../http/index.js";
import { TABLES } from "../../records/index.js";

const RECENT_DAYS = 30;

const { decimal } = output;

export const RewardEntry = TABLES.rewards.schema;

const rewardKind = RewardEntry.shape.kind;

/** In the order in which they are paid. */
export const REWARD_KINDS = rewardKind.options;

/** The notice of a step in a rebate's review. */
export const reviewNotice = (
  kind,
  { userId, date, asset, amount, reviewReason },
) => ({
  userId,
  kind,
  topic: "funds",
  screen: "Staking",
  params: { rewardKind: "trade_rebate", date, asset, amount, reviewReason },
});

/** A reward counts as of the start of its day. */
async function listRewards(db, userId, { kind, from, to, cursor, limit }) {
  const [beforeDate, beforeKind] = cursor;
  const rewards = await db.rows(
    `SELECT * FROM rewards
     WHERE user_id = $1 AND ($2::text IS NULL OR kind = $2) AND (date, kind) < ($3, $4)
       AND date >= $6::timestamptz AND date < $7::timestamptz
     ORDER BY date DESC, kind DESC LIMIT $5`,
    [
      userId,
      kind,
      beforeDate,
      beforeKind,
      limit + 1,
      new Date(from),
      new Date(to),
    ],
  );

  return toPage(rewards, limit, (last) => [last.date, last.kind]);
}

const sumRewards = (db, userId) =>
  db.row(
    `SELECT coalesce(sum(amount) FILTER (WHERE kind = 'staking'), 0) AS staking,
       coalesce(sum(amount) FILTER (WHERE kind = 'trade_rebate'), 0) AS trade_rebate,
       coalesce(sum(amount) FILTER (WHERE kind = 'referral_rebate'), 0) AS referral_rebate
     FROM rewards WHERE user_id = $1 AND status = 'paid'`,
    [userId],
  );

const describeReferral = ({ db, clock }, userId) =>
  db.row(
    `SELECT (SELECT referral_code FROM users WHERE id = $1) AS code,
       (SELECT count(*) FROM users WHERE referred_by = $1) AS invitee_count,
       coalesce(sum(amount), 0) AS rebate_total,
       coalesce(sum(amount) FILTER (WHERE date >= $2), 0) AS rebate_last_30_days
     FROM rewards WHERE user_id = $1 AND kind = 'referral_rebate' AND status = 'paid'`,
    [userId, utcDay(clock.now() - RECENT_DAYS * DAY_MS)],
  );

export const rewardRoutes = (context) => [
  {
    method: "GET",
    path: "/rewards",
    summary: "List your daily rewards and rebates, newest first",
    access: "read",
    query: z.object({
      kind: rewardKind.optional(),
      ...input.period,
      ...paging({
        start: ["infinity", ""],
        position: z.tuple([z.iso.date().regex(/^[1-9]/), rewardKind]),
      }),
    }),
    response: output.list(RewardEntry),
    handler: ({ caller, query }) =>
      listRewards(context.db, caller.userId, query),
  },
  {
    method: "GET",
    path: "/rewards/totals",
    summary: "Sum what you have been paid, by kind",
    access: "read",
    response: z.object({
      staking: decimal,
      tradeRebate: decimal,
      referralRebate: decimal,
    }),
    handler: ({ caller }) => sumRewards(context.db, caller.userId),
  },
  {
    method: "GET",
    path: "/referral",
    summary:
      "Show your referral code, your invitees and the USDT that they have earned you",
    access: "session",
    response: z.object({
      code: z.string(),
      inviteeCount: z.int(),
      rebateTotal: decimal,
      rebateLast30Days: decimal,
    }),
    handler: ({ caller }) => describeReferral(context, caller.userId),
  },
];
