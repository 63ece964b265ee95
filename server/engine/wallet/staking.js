import {
  MAX_UNSTAKES,
  Refusal,
  TOKEN,
  UNSTAKE_COOLDOWN_MS,
  tierFor,
} from "@tare/rules";
import { requirePositive, requireSpendable } from "../accounts/ledger.js";
import { findSubaccount, findTrader, requireNotFrozen } from "../lookup.js";
import { refitHoldsOf } from "../orders/refitting.js";
import { moveAtPrice } from "../valuation.js";

export function stake(state, command) {
  const { amount, subaccountId } = command;
  const trader = findTrader(state, command.userId);
  const from = findSubaccount(state, command, subaccountId ?? trader.main.id);
  requireNotFrozen(trader);
  requireSpendable(from, TOKEN, amount);

  const { id } = changeStake(state, trader, {
    kind: "stake",
    amount,
    availableAt: null,
  });
  moveAtPrice(state, {
    from,
    to: trader.stakeAccount,
    asset: TOKEN,
    amount,
    cause: "stake",
    referenceId: id,
  });

  return trader.toRecord();
}

export function unstake(state, { userId, amount }) {
  const trader = findTrader(state, userId);
  requireNotFrozen(trader);
  requirePositive(amount);

  if (amount > trader.staked) {
    throw new Refusal(
      "insufficient_funds",
      { case: "staked", asset: TOKEN, staked: trader.staked },
      "amount",
    );
  }
  if (trader.unstakes.length >= MAX_UNSTAKES) {
    throw new Refusal("unstake_limit", { limit: MAX_UNSTAKES });
  }

  const availableAt = state.now + UNSTAKE_COOLDOWN_MS;
  startCooldown(
    state,
    changeStake(state, trader, { kind: "unstake", amount, availableAt }),
  );

  return trader.toRecord();
}

export function startCooldown(state, unstaked) {
  findTrader(state, unstaked.userId).unstakes.push(unstaked);
  state.unstakes.add(unstaked);
}

export function releaseNextUnstake(state) {
  const [unstaked] = state.unstakes;
  if (!unstaked || unstaked.availableAt > state.now) return false;

  const { id, userId, amount } = unstaked;
  const trader = findTrader(state, userId);
  moveAtPrice(state, {
    from: trader.stakeAccount,
    to: trader.main,
    asset: TOKEN,
    amount,
    cause: "unstake",
    referenceId: id,
  });

  state.unstakes.delete(unstaked);
  trader.unstakes.shift();
  state.changes.touch(trader);
  state.changes.put("stakeChanges", id, {
    ...unstaked,
    releasedAt: state.now,
  });
  state.notify({
    userId,
    kind: "unstake_returned",
    topic: "funds",
    screen: "Staking",
    params: { subaccountId: trader.main.id, asset: TOKEN, amount },
  });

  return true;
}

function changeStake(state, trader, { kind, amount, availableAt }) {
  const feeRateBefore = trader.tier.takerFeeRate;

  trader.staked += kind === "stake" ? amount : -amount;
  trader.tier = tierFor(trader.staked);
  state.changes.touch(trader);
  if (trader.tier.takerFeeRate !== feeRateBefore) refitHoldsOf(state, trader);

  const change = {
    id: state.newId(),
    userId: trader.userId,
    kind,
    amount,
    stakedAfter: trader.staked,
    createdAt: state.now,
    availableAt,
    releasedAt: null,
  };
  state.changes.put("stakeChanges", change.id, change);

  return change;
}
