import {
  DAY_MS,
  multiplyDown,
  multiplyUp,
  TIERS,
  TOKEN,
  usdPrice,
  utcDay,
} from "@tare/rules";
import { z } from "zod";
import { output } from "../../http/index.js";
import { totalsSince } from "./fill-totals.js";

const DAYS = 30;

const { decimal } = output;

const TierSavings = z.object({
  tier: z.int(),
  minStake: decimal,
  stakeCostUsd: decimal.nullable(),
  tradingFeesUsd: decimal,
  withdrawalFeesUsd: decimal,
  rebatesUsd: decimal,
  savedUsd: decimal.meta({ description: "Against having no stake" }),
});

const Savings = z
  .object({
    days: z.int(),
    volumeUsd: decimal,
    withdrawalCount: z.int(),
    tokenPriceUsd: decimal.nullable(),
    tiers: z.array(TierSavings),
  })
  .meta({ id: "Savings" });

/** Those that left the exchange, each with its place in its day. A free one would have cost today's network fee. */
async function loadWithdrawals(context, userId, firstDay) {
  const withdrawals = await context.db.rows(
    `SELECT asset, CASE WHEN free THEN withdrawal_fee ELSE fee END AS fee,
       row_number() OVER (PARTITION BY (created_at AT TIME ZONE 'UTC')::date ORDER BY id) AS place
     FROM withdrawals JOIN asset_networks USING (asset, network)
     WHERE user_id = $1 AND created_at >= $2 AND status <> 'failed' AND NOT internal`,
    [userId, new Date(firstDay)],
  );

  return withdrawals.map(({ asset, fee, place }) => ({
    place,
    feeUsd: multiplyDown(fee, usdPrice(asset, context.markets.prices) ?? 0n),
  }));
}

function outcomeAt(tier, totals, withdrawals) {
  const tradingFeesUsd =
    multiplyUp(totals.makerNotional, tier.makerFeeRate) +
    multiplyUp(totals.takerNotional, tier.takerFeeRate);
  const withdrawalFeesUsd = withdrawals
    .filter(({ place }) => place > tier.freeWithdrawals)
    .reduce((sum, { feeUsd }) => sum + feeUsd, 0n);
  const rebatesUsd = multiplyDown(totals.spotNotional, tier.rebateRate);

  return {
    tier: tier.level,
    minStake: tier.minStake,
    tradingFeesUsd,
    withdrawalFeesUsd,
    rebatesUsd,
    netCostUsd: tradingFeesUsd + withdrawalFeesUsd - rebatesUsd,
  };
}

async function describeSavings(context, userId) {
  const firstDay = utcDay(context.clock.now() - (DAYS - 1) * DAY_MS);
  const totals = await totalsSince(context.db, userId, firstDay);
  const withdrawals = await loadWithdrawals(context, userId, firstDay);
  const tokenPriceUsd = usdPrice(TOKEN, context.markets.prices);

  const outcomes = TIERS.map((tier) => outcomeAt(tier, totals, withdrawals));
  const tiers = outcomes.map((outcome) => ({
    ...outcome,
    stakeCostUsd: tokenPriceUsd && multiplyUp(outcome.minStake, tokenPriceUsd),
    savedUsd: outcomes[0].netCostUsd - outcome.netCostUsd,
  }));

  return {
    days: DAYS,
    volumeUsd: totals.makerNotional + totals.takerNotional,
    withdrawalCount: withdrawals.length,
    tokenPriceUsd,
    tiers,
  };
}

export const savingsRoutes = (context) => [
  {
    method: "GET",
    path: "/stake/savings",
    summary: `Show what each tier would have saved you in the last ${DAYS} days`,
    access: "session",
    response: Savings,
    handler: ({ caller }) => describeSavings(context, caller.userId),
  },
];
