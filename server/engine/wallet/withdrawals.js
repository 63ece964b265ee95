import { INTERNAL_HASH_PREFIX, Refusal } from "@tare/rules";
import { lock } from "../accounts/ledger.js";
import { findTrader, requireNotFrozen } from "../lookup.js";
import { moveAtPrice } from "../valuation.js";
import { recipientOf, recordDeposit } from "./deposits.js";
import {
  checkWithdrawal,
  countWithdrawal,
  returnFreeWithdrawal,
} from "./withdrawal-terms.js";

const NEXT_STATUSES = {
  pending: ["processing", "completed", "failed"],
  processing: ["completed", "failed"],
};

/** Holds the amount and the fee until the withdrawal has ended. */
export function requestWithdrawal(state, command) {
  const { userId, subaccountId, asset, amount, custodyId } = command;
  const { network, address, memo = null, internal = false } = command;
  const { free, fee, valueUsd, underReview } = checkWithdrawal(state, command);
  const subaccount = state.subaccounts.get(subaccountId);

  lock(state, subaccount.balanceOf(asset), amount + fee);
  countWithdrawal(state, subaccount.trader, { free, valueUsd });

  const withdrawal = store(state, {
    id: state.newId(),
    custodyId,
    userId,
    subaccountId,
    asset,
    network,
    address,
    memo,
    internal,
    amount,
    valueUsd,
    fee,
    free,
    status: "pending",
    underReview,
    txHash: null,
    reasonCode: null,
    reason: null,
    createdAt: state.now,
  });
  notifyOfWithdrawal(state, withdrawal, "withdrawal_requested", "security");

  return withdrawal;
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

export function cancelWithdrawal(state, { withdrawalId, reasonCode }) {
  return finish(state, findPending(state, withdrawalId), {
    status: "failed",
    reasonCode,
  });
}

/**
 * Committed before custody is asked, so that a withdrawal that may have been sent is never refunded by hand.
 * An internal one needs its `recipient`, as a deposit to that address would name them, and ends at once.
 */
export function sendWithdrawal(state, { withdrawalId, recipient }) {
  const pending = findPending(state, withdrawalId);

  requireNotFrozen(findTrader(state, pending.userId));
  if (pending.underReview) throw new Refusal("under_review");

  const sent = advance(state, pending, { status: "processing" });
  return sent.internal ? settleInside(state, sent, recipient) : sent;
}

/** The coins leave the custody account and return to it in one step, so the custodian has nothing to do. */
function settleInside(state, withdrawal, recipient) {
  if (!recipientOf(state, recipient))
    return finish(state, withdrawal, {
      status: "failed",
      reasonCode: "recipient_gone",
    });

  const { id, asset, network, address, memo, amount } = withdrawal;
  const txHash = `${INTERNAL_HASH_PREFIX}${id}`;
  const payment = { asset, network, address, memo, amount, txHash };
  const completed = finish(state, withdrawal, { status: "completed", txHash });

  recordDeposit(state, {
    deposit: { ...payment, ...recipient, outputIndex: 0, confirmations: 0 },
    isConfirmed: true,
  });
  return completed;
}

/**
 * Custody's last word: `completed` or `failed`. A repeat of it gives null and changes nothing.
 * It also ends a pending withdrawal: a restored backup does not know that it was sent.
 */
export function settleWithdrawal(
  state,
  { withdrawalId, status, txHash, reason },
) {
  const withdrawal = state.withdrawals.get(withdrawalId);

  return withdrawal
    ? finish(state, withdrawal, { status, txHash, reason })
    : null;
}

function findPending(state, withdrawalId) {
  const withdrawal = state.withdrawals.get(withdrawalId);
  if (withdrawal?.status !== "pending") throw new Refusal("not_pending");

  return withdrawal;
}

function finish(state, withdrawal, ending) {
  const { status, txHash = null, reasonCode = null, reason = null } = ending;
  const { id: referenceId, asset, amount, fee } = withdrawal;
  const from = state.subaccounts.get(withdrawal.subaccountId);
  lock(state, from.balanceOf(asset), -(amount + fee));

  if (status === "completed") {
    moveAtPrice(state, {
      from,
      to: state.house.custody,
      asset,
      amount,
      cause: "withdrawal",
      referenceId,
    });
    moveAtPrice(state, {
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

  const ended = advance(state, withdrawal, {
    status,
    txHash,
    reasonCode,
    reason,
    underReview: false,
  });
  notifyOfWithdrawal(state, ended, `withdrawal_${status}`, "funds");

  return ended;
}

function notifyOfWithdrawal(state, withdrawal, kind, topic) {
  const { id, userId, subaccountId, asset, amount, fee } = withdrawal;
  const { network, address, memo, txHash, reasonCode, reason } = withdrawal;

  state.notify({
    userId,
    kind,
    topic,
    screen: "WithdrawalDetail",
    params: {
      id,
      subaccountId,
      asset,
      amount,
      fee,
      network,
      address,
      memo,
      txHash,
      cause: reasonCode,
      reason,
    },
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
