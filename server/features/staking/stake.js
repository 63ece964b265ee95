import { freeWithdrawalsLeft, parseUnits, tierFor, utcDay } from "@tare/rules";
import { z } from "zod";
import { presenterOf } from "../../formats.js";
import { input, output } from "../../http/index.js";
import { totalsSince } from "./fill-totals.js";

const { decimal, time } = output;

const Unstake = z.object({ id: output.id, amount: decimal, availableAt: time });

const Standing = z.object({
  staked: decimal,
  unstaking: decimal,
  unstakeAvailableAt: time.nullable(),
  tier: z.int(),
});

const Stake = Standing.extend({
  userId: output.uuid,
  apr: decimal,
  makerFeeRate: decimal,
  takerFeeRate: decimal,
  rebateRate: decimal,
  freeWithdrawalsLeft: z.int(),
  rebatesToday: decimal.meta({ description: "Their value in USDT" }),
  unstakes: z.array(Unstake),
}).meta({ id: "Stake" });

export const presentStanding = (trader) =>
  presenterOf(Standing)({ ...trader, tier: tierFor(trader.staked).level });

async function describeStake({ db, clock, markets }, userId) {
  const rows = await db.rows(
    `SELECT traders.*, id, amount, available_at FROM traders
     LEFT JOIN stake_changes ON stake_changes.user_id = traders.user_id AND kind = 'unstake' AND released_at IS NULL
     WHERE traders.user_id = $1 ORDER BY id`,
    [userId],
  );
  const trader = { ...rows[0], staked: parseUnits(rows[0].staked) };
  const tier = tierFor(trader.staked);
  const today = await totalsSince(db, userId, utcDay(clock.now()));

  return presenterOf(Stake)({
    ...trader,
    ...tier,
    tier: tier.level,
    apr: markets.settings().stakingApr,
    freeWithdrawalsLeft: freeWithdrawalsLeft(trader, clock.now()),
    rebatesToday: today.rebates,
    unstakes: rows.filter(({ id }) => id).map(presenterOf(Unstake)),
  });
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
