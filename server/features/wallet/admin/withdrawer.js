// What a reviewer should know of the user behind a withdrawal.

import { z } from "zod";
import { isBlockedAddress } from "../../../compliance/index.js";
import { output } from "../../../http/index.js";
import { loadUser, User } from "../../../users/index.js";

const MOST_SENDERS = 10;

export const WithdrawerHistory = User.pick({
  kycStatus: true,
  frozen: true,
  countryBlocked: true,
}).extend({
  signedUpAt: output.time,
  addressBlocked: z.boolean(),
  sentHereBefore: z.int().describe("Completed withdrawals to this destination"),
  otherSenders: z
    .array(z.object({ userId: output.uuid, email: z.string() }))
    .describe("Other users who have asked to withdraw to this address"),
  lastSecurityChange: z
    .object({ kind: z.string(), createdAt: output.time })
    .nullable(),
  totals: z.array(
    z.object({
      asset: z.string(),
      deposited: output.decimal,
      withdrawn: output.decimal,
    }),
  ),
});

export async function describeWithdrawer(context, withdrawal) {
  const { db } = context;
  const { id, userId, network, address, memo } = withdrawal;

  const [user, destination, otherSenders, change, totals] = await Promise.all([
    loadUser(context, userId),
    db.row(
      `SELECT count(*) AS sent_here_before, ${isBlockedAddress("$3::text")} AS address_blocked FROM withdrawals
       WHERE user_id = $1 AND network = $2 AND address = $3 AND memo IS NOT DISTINCT FROM $4
         AND status = 'completed' AND id < $5`,
      [userId, network, address, memo, id],
    ),
    db.rows(
      `SELECT user_id, (SELECT email FROM users WHERE id = user_id) FROM (
         SELECT DISTINCT user_id FROM withdrawals WHERE lower(address) = lower($2) AND user_id <> $1
         ORDER BY user_id LIMIT $3
       ) AS senders`,
      [userId, address, MOST_SENDERS],
    ),
    db.row(
      "SELECT kind, created_at FROM security_events WHERE user_id = $1 AND NOT is_sign_in ORDER BY id DESC LIMIT 1",
      [userId],
    ),
    db.rows(
      `SELECT asset, sum(deposited) AS deposited, sum(withdrawn) AS withdrawn FROM (
         SELECT asset, amount AS deposited, 0 AS withdrawn FROM deposits WHERE user_id = $1 AND status = 'completed'
         UNION ALL
         SELECT asset, 0, amount FROM withdrawals WHERE user_id = $1 AND status = 'completed'
       ) AS moved GROUP BY asset ORDER BY asset`,
      [userId],
    ),
  ]);

  return {
    ...user,
    ...destination,
    signedUpAt: user.createdAt,
    otherSenders,
    lastSecurityChange: change ?? null,
    totals,
  };
}
