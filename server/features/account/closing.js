import {
  COLLATERAL,
  DUST_LIMIT_USD,
  formatUnits,
  REFERRAL_SHARE,
  Refusal,
} from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import {
  confirmPassword,
  endApiKeys,
  endSessions,
  fields,
  loadUser,
  reportSecurityEvent,
  spendTwoFactorCodeIfOn,
  User,
} from "../../users/index.js";

const Amounts = z.array(
  z.object({ asset: z.string(), amount: output.decimal }),
);

/** Money that is on its way to the user, and so in no balance yet. */
async function findIncoming({ db }, userId) {
  const confirmingDeposits = await db.rows(
    "SELECT asset, sum(amount) AS amount FROM deposits WHERE user_id = $1 AND status IN ('pending', 'held') GROUP BY asset ORDER BY asset",
    [userId],
  );

  // A referral rebate has no entry until its day is over.
  const unpaidRewards = await db.rows(
    `SELECT asset, sum(amount) AS amount
     FROM (
       SELECT asset, amount FROM rewards WHERE user_id = $1 AND status IN ('due', 'under_review')
       UNION ALL
       SELECT $2, trunc(sum(referred_fees) * $3, 8)
       FROM users JOIN fill_totals ON user_id = users.id
       WHERE referred_by = $1
         AND date > (SELECT coalesce(last_date, '-infinity') FROM reward_progress WHERE kind = 'referral_rebate')
       GROUP BY date
     ) AS unpaid
     WHERE amount > 0
     GROUP BY asset ORDER BY asset`,
    [userId, COLLATERAL, REFERRAL_SHARE],
  );
  return { confirmingDeposits, unpaidRewards };
}

const rewardsUnpaid = ([first, other]) =>
  new Refusal(
    "rewards_unpaid",
    {
      ...first,
      ...(other && {
        case: "two_assets",
        otherAsset: other.asset,
        otherAmount: other.amount,
      }),
    },
    "forfeitRewards",
  );

async function closeLogin(context, tx, actor) {
  const { userId } = actor;

  await tx.query("UPDATE users SET closed_at = $2 WHERE id = $1", [
    userId,
    new Date(context.clock.now()),
  ]);
  await endSessions(context, tx, { userId });
  await endApiKeys(context, tx, { userId });
  await tx.query("DELETE FROM price_alerts WHERE user_id = $1", [userId]);
  await reportSecurityEvent(context, tx, actor, "account_closed");
  return loadUser(context, userId, tx);
}

/** The 2FA code is spent last, so that it is still good when the user comes back to give something up. */
async function closeAccount(context, { caller, body, address, commit }) {
  const { engine } = context;
  const { userId } = caller;
  const { password, twoFactorCode, forfeitDust, forfeitRewards } = body;

  await confirmPassword(context, { userId, password });

  const {
    confirmingDeposits: [deposit],
    unpaidRewards,
  } = await findIncoming(context, userId);
  if (deposit) throw new Refusal("deposit_confirming", deposit);
  await engine.submit({ type: "checkClosing", userId, forfeitDust });
  if (unpaidRewards.length > 0 && !forfeitRewards)
    throw rewardsUnpaid(unpaidRewards);

  await spendTwoFactorCodeIfOn(context, { ...caller, code: twoFactorCode });

  await engine.submit({ type: "closeAccount", userId, forfeitDust });
  return commit((tx) => closeLogin(context, tx, { ...caller, address }));
}

export const closingRoutes = (context) => [
  {
    method: "GET",
    path: "/me/incoming",
    summary:
      "Show the deposits and rewards that closing the account would have to wait for",
    access: "session",
    response: z.object({ confirmingDeposits: Amounts, unpaidRewards: Amounts }),
    handler: ({ caller }) => findIncoming(context, caller.userId),
  },
  {
    method: "DELETE",
    path: "/me",
    summary: "Close an account that is empty, or holds only dust",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({
      password: fields.password,
      twoFactorCode: input.optionalCode,
      forfeitDust: z
        .boolean()
        .default(false)
        .describe(
          `Gives the exchange the remaining balances, if all have a price and are worth less than ${formatUnits(DUST_LIMIT_USD)} USD together`,
        ),
      forfeitRewards: z
        .boolean()
        .default(false)
        .describe("Gives up the rewards and rebates that are not paid yet"),
    }),
    response: User,
    handler: (call) => closeAccount(context, call),
  },
];
