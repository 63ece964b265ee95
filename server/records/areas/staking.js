import { describeTable } from "../table.js";
import { amount, day, id, oneOf, text, time, uuid, word } from "../types.js";

export const stakeChanges = describeTable("stakeChanges", {
  key: ["id"],
  live: "kind = 'unstake' AND released_at IS NULL",
  shown: { id, amount, availableAt: time },
  kept: {
    userId: uuid,
    kind: word,
    stakedAfter: amount,
    createdAt: time,
    releasedAt: time,
  },
});

export const rewards = describeTable("rewards", {
  title: "RewardEntry",
  key: ["id"],
  updates: ["status", "paidAt"],
  shown: {
    id,
    userId: uuid,
    // In the order in which they are paid.
    kind: oneOf(["staking", "trade_rebate", "referral_rebate"]),
    asset: text,
    amount,
    date: day,
    status: oneOf(["due", "under_review", "paid", "refused"]),
    reviewReason: oneOf(["large", "fee_free_trading"]).nullable(),
  },
  kept: { paidAt: time },
});
