import { COLLATERAL, notFound } from "@tare/rules";
import { z } from "zod";
import { output } from "../../http/index.js";
import { findAccounts, findIdsOfDays } from "../../journal/index.js";

const MOST_SHOWN = 50;

export const Counterparty = z.object({
  userId: output.uuid.nullable().describe("Null for the house"),
  email: z.string().nullable(),
  trades: z.int(),
  boughtUsd: output.decimal.describe("From them"),
  soldUsd: output.decimal,
  isProvider: z.boolean(),
  isStaker: z.boolean(),
  isReferral: z.boolean().describe("One of the two invited the other"),
  sharesIdentity: z.boolean().describe("They showed the same person or photo"),
});

const marksOf = (userId) => `
  SELECT mark FROM kyc_submissions JOIN identity_marks ON submission_id = id
  WHERE kyc_submissions.user_id = ${userId} AND kind <> 'name'`;

// A fill does not name its other side, but the ledger's row of the payment does: a subaccount or a margin position.
const COUNTERPARTIES = `
  WITH payments AS (
    SELECT to_account_id AS other_id, id, cause, asset, amount AS bought, 0 AS sold
    FROM ledger WHERE from_account_id = ANY($1)
    UNION ALL
    SELECT from_account_id, id, cause, asset, 0, amount FROM ledger WHERE to_account_id = ANY($1)
  ),
  by_account AS (
    SELECT other_id, count(*) AS trades, sum(bought) AS bought, sum(sold) AS sold FROM payments
    WHERE id > $2 AND id < $3 AND cause = 'trade' AND asset = $4 GROUP BY other_id
  ),
  by_user AS (
    SELECT
      (SELECT user_id FROM subaccounts
       WHERE id = coalesce((SELECT subaccount_id FROM positions WHERE id = other_id), other_id)),
      sum(trades)::bigint AS trades, sum(bought) AS bought_usd, sum(sold) AS sold_usd
    FROM by_account GROUP BY 1 ORDER BY sum(bought + sold) DESC LIMIT ${MOST_SHOWN}
  )
  SELECT by_user.*, other.email,
    EXISTS (SELECT FROM providers WHERE user_id = other.id) AS is_provider,
    coalesce((SELECT staked > 0 FROM traders WHERE user_id = other.id), false) AS is_staker,
    coalesce(other.referred_by = $5 OR other.id = (SELECT referred_by FROM users WHERE id = $5), false) AS is_referral,
    EXISTS (${marksOf("$5")} INTERSECT ${marksOf("other.id")}) AS shares_identity
  FROM by_user LEFT JOIN users AS other ON other.id = user_id
  ORDER BY bought_usd + sold_usd DESC`;

/** With whom a rebate's user traded coins on its day, the largest first. */
export async function findCounterparties(db, rebateId) {
  const rebate = await db.row(
    "SELECT user_id, date FROM rewards WHERE id = $1 AND kind = 'trade_rebate'",
    [rebateId],
  );
  if (!rebate) throw notFound("rebate under review");

  const { userId, date } = rebate;
  const accounts = await findAccounts(db, userId);
  const { afterId, beforeId } = await findIdsOfDays(db, accounts, {
    from: date,
    to: date,
  });

  return db.rows(COUNTERPARTIES, [
    accounts.subaccountIds,
    afterId,
    beforeId,
    COLLATERAL,
    userId,
  ]);
}
