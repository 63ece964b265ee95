import {
  Refusal,
  formatUnits,
  freeWithdrawalsLeft,
  multiplyUp,
  utcDay,
} from "@tare/rules";
import {
  lock,
  move,
  requireFunds,
  requirePositive,
} from "../accounts/ledger.js";
import {
  findSubaccount,
  findTrader,
  requireNotFrozen,
  usdPriceOf,
} from "../lookup.js";

const NEXT_STATUSES = {
  pending: ["processing", "failed"],
  processing: ["completed", "failed"],
};

/** Refuses as `requestWithdrawal` would, or gives the fee. It changes nothing, so it needs no 2FA code. */
export function checkWithdrawal(state, command) {
  const { subaccountId, asset, amount, networkFee } = command;
  const subaccount = findSubaccount(state, command, subaccountId);
  const { trader } = subaccount;
  requireNotFrozen(trader);
  requirePositive(amount);

  const free = freeWithdrawalsLeft(trader, state.now) > 0;
  const fee = free ? 0n : networkFee;
  if (fee > (command.maxFee ?? fee)) {
    throw new Refusal(
      "fee_changed",
      `The fee is now ${formatUnits(fee)} ${asset}. Please check it and try again.`,
      "maxFee",
    );
  }
  requireFunds(subaccount, asset, amount + fee);

  return { free, fee };
}

/** Holds the amount and the fee until custody reports how the withdrawal ended. */
export function requestWithdrawal(state, command) {
  const {
    userId,
    subaccountId,
    asset,
    network,
    address,
    memo = null,
    amount,
  } = command;
  const { free, fee } = checkWithdrawal(state, command);
  const subaccount = state.subaccounts.get(subaccountId);

  lock(state, subaccount.balanceOf(asset), amount + fee);
  if (free) countFreeWithdrawal(state, subaccount.trader);

  return store(state, {
    id: state.newId(),
    userId,
    subaccountId,
    asset,
    network,
    address,
    memo,
    amount,
    fee,
    free,
    status: "pending",
    underReview: needsReview(state, asset, amount),
    txHash: null,
    reason: null,
    createdAt: state.now,
  });
}

export function releaseWithdrawal(state, { withdrawalId }) {
  return store(state, {
    ...findPending(state, withdrawalId),
    underReview: false,
  });
}

/** Only before custody is asked: afterwards the coins may already have left. */
export function rejectWithdrawal(state, { withdrawalId, reason }) {
  return finish(state, findPending(state, withdrawalId), {
    status: "failed",
    reason,
  });
}

/** Committed before custody is asked, so that a withdrawal that may have been sent is never refunded by hand. */
export function sendWithdrawal(state, { withdrawalId }) {
  const withdrawal = findPending(state, withdrawalId);

  requireNotFrozen(findTrader(state, withdrawal.userId));
  if (withdrawal.underReview)
    throw new Refusal("under_review", "That withdrawal is waiting for review.");

  return advance(state, withdrawal, { status: "processing" });
}

/** Custody's last word: `completed` or `failed`. A repeat of it gives null and changes nothing. */
export function settleWithdrawal(state, command) {
  const withdrawal = state.withdrawals.get(command.withdrawalId);

  return withdrawal?.status === "processing"
    ? finish(state, withdrawal, command)
    : null;
}

function findPending(state, withdrawalId) {
  const withdrawal = state.withdrawals.get(withdrawalId);
  if (withdrawal?.status !== "pending")
    throw new Refusal("not_pending", "That withdrawal is not pending.");

  return withdrawal;
}

function finish(state, withdrawal, { status, txHash = null, reason = null }) {
  const { id: referenceId, asset, amount, fee } = withdrawal;
  const from = state.subaccounts.get(withdrawal.subaccountId);
  lock(state, from.balanceOf(asset), -(amount + fee));

  if (status === "completed") {
    move(state, {
      from,
      to: state.house.custody,
      asset,
      amount,
      cause: "withdrawal",
      referenceId,
    });
    move(state, {
      from,
      to: state.house.fees,
      asset,
      amount: fee,
      cause: "withdrawal_fee",
      referenceId,
    });
  } else if (withdrawal.free) {
    returnFreeWithdrawal(state, from.trader, withdrawal);
  }

  return advance(state, withdrawal, {
    status,
    txHash,
    reason,
    underReview: false,
  });
}

function advance(state, withdrawal, update) {
  if (!NEXT_STATUSES[withdrawal.status].includes(update.status)) {
    throw new Error(
      `A ${withdrawal.status} withdrawal cannot become ${update.status}`,
    );
  }

  return store(state, { ...withdrawal, ...update });
}

function store(state, fields) {
  const withdrawal = { ...fields, updatedAt: state.now };

  if (withdrawal.status in NEXT_STATUSES)
    state.withdrawals.set(withdrawal.id, withdrawal);
  else state.withdrawals.delete(withdrawal.id);
  state.changes.put("withdrawals", withdrawal.id, withdrawal);

  return withdrawal;
}

function needsReview(state, asset, amount) {
  const price = usdPriceOf(state, asset);

  return (
    !price || multiplyUp(amount, price) > state.settings.withdrawalReviewUsd
  );
}

function countFreeWithdrawal(state, trader) {
  const today = utcDay(state.now);

  if (trader.freeWithdrawalDay !== today) trader.freeWithdrawalsUsed = 0;
  trader.freeWithdrawalDay = today;
  trader.freeWithdrawalsUsed += 1;
  state.changes.touch(trader);
}

/** An allowance belongs to its day, so one from an earlier day adds nothing to today's. */
function returnFreeWithdrawal(state, trader, { createdAt }) {
  if (trader.freeWithdrawalDay !== utcDay(createdAt)) return;

  trader.freeWithdrawalsUsed -= 1;
  state.changes.touch(trader);
}
