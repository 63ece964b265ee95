import { freeWithdrawalsLeft, tierFor, utcDay } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import { TABLES } from "../../records/index.js";
import { totalsSince } from "./fill-totals.js";

const { decimal } = output;

const Stake = TABLES.traders.schema
  .extend({
    userId: output.uuid,
    apr: decimal,
    makerFeeRate: decimal,
    takerFeeRate: decimal,
    rebateRate: decimal,
    freeWithdrawalsLeft: z.int(),
    rebatesToday: decimal.meta({ description: "Their value in USDT" }),
    unstakes: z.array(TABLES.stakeChanges.schema),
  })
  .meta({ id: "Stake" });

async function describeStake({ db, clock, markets }, userId) {
  const rows = await db.rows(
    `SELECT traders.*, id, amount, available_at FROM traders
     LEFT JOIN stake_changes ON stake_changes.user_id = traders.user_id AND kind = 'unstake' AND released_at IS NULL
     WHERE traders.user_id = $1 ORDER BY id`,
    [userId],
  );
  const [trader] = rows;
  const today = await totalsSince(db, userId, utcDay(clock.now()));

  return {
    ...trader,
    ...tierFor(trader.staked),
    apr: markets.settings().stakingApr,
    freeWithdrawalsLeft: freeWithdrawalsLeft(trader, clock.now()),
    rebatesToday: today.rebates,
    unstakes: rows.filter(({ id }) => id),
  };
}

async function describeFees({ db }, userId) {
  const { staked } = await db.row(
    "SELECT staked FROM traders WHERE user_id = $1",
    [userId],
  );
  const { level, makerFeeRate, takerFeeRate, rebateRate } = tierFor(staked);

  return {
    tier: level,
    makerRate: makerFeeRate,
    takerRate: takerFeeRate,
    rebateRate,
  };
}

export function stakeRoutes(context) {
  const changeStake = (type) => ({
    method: "POST",
    path: `/${type}`,
    access: "session",
    idempotent: true,
    response: Stake,
    async handler({ caller: { userId }, body, idempotencyKey }) {
      await context.engine.submit(
        { type, userId, ...body },
        { idempotency: { key: idempotencyKey } },
      );
      return describeStake(context, userId);
    },
  });

  return [
    {
      method: "GET",
      path: "/stake",
      summary: "Show your stake, and the fees and allowances of its tier",
      access: "read",
      response: Stake,
      handler: ({ caller }) => describeStake(context, caller.userId),
    },
    {
      method: "GET",
      path: "/fees",
      summary: "Show your fee rates, which are the same in every market",
      access: "read",
      response: z.object({
        tier: z.int(),
        makerRate: decimal,
        takerRate: decimal,
        rebateRate: decimal.describe("On spot trades"),
      }),
      handler: ({ caller }) => describeFees(context, caller.userId),
    },
    {
      ...changeStake("stake"),
      summary: "Stake TARE from a subaccount, main if none is named",
      body: z.object({
        amount: input.positiveDecimal,
        subaccountId: input.id.optional(),
      }),
    },
    {
      ...changeStake("unstake"),
      summary: "Unstake TARE; it returns to main after the cooldown",
      body: z.object({ amount: input.positiveDecimal }),
    },
  ];
}
