import { moveAtPrice } from "../valuation.js";

const LEDGER_CAUSES = {
  staking: "staking_reward",
  trade_rebate: "trade_rebate",
  referral_rebate: "referral_rebate",
};

/**
 * Pays reward entries in the order given, and gives the ids of those that the rewards account cannot cover. The
 * caller reads them together with a checkpoint, and the checkpoint on the command proves that none is paid yet.
 */
export function payRewards(state, { rewards }) {
  const from = state.house.rewards;
  const waiting = [];

  for (const reward of rewards) {
    const { id, userId, kind, date, asset, amount } = reward;
    const to = state.traders.get(userId)?.main;

    if (!to) {
      state.changes.records.rewards.push({
        ...reward,
        status: "refused",
        paidAt: null,
      });
    } else if (amount > from.balanceOf(asset).available) {
      waiting.push(id);
    } else {
      moveAtPrice(state, {
        from,
        to,
        asset,
        amount,
        cause: LEDGER_CAUSES[kind],
        referenceId: id,
      });
      state.changes.records.rewards.push({
        ...reward,
        status: "paid",
        paidAt: state.now,
      });
      state.notify({
        userId,
        kind: "reward_paid",
        topic: "rewards",
        screen: kind === "referral_rebate" ? "Referral" : "Staking",
        params: { subaccountId: to.id, rewardKind: kind, date, asset, amount },
      });
    }
  }

  return { waiting };
}
