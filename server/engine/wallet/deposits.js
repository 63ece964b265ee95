// Deposits are not kept in memory. The caller reads a deposit's row together with a checkpoint, and the checkpoint on the
// command proves that the row is still as it was read.

import { notFound } from "@tare/rules";
import { moveAtPrice } from "../valuation.js";
import { payableAccount } from "./transfers.js";

/**
 * Stores what custody reports of a deposit that is not credited yet, and credits it once it is confirmed. With no
 * account to go to, it is `held` in suspense.
 */
export function recordDeposit(state, { deposit, isConfirmed }) {
  const { custody, suspense } = state.house;
  const account = recipientOf(state, deposit);

  if (!isConfirmed) return store(state, deposit, account, "pending");

  const record = store(state, deposit, account, account ? "completed" : "held");
  credit(state, record, custody, account ?? suspense);

  return record;
}

/** Ends a `pending` deposit whose transaction has left the chain. */
export const dropDeposit = (state, { deposit }) =>
  store(state, deposit, recipientOf(state, deposit), "failed");

/** Credits a `held` deposit to the account that the operator found it belongs to. */
export function resolveDeposit(state, { deposit, accountId }) {
  const account = payableAccount(state, accountId);
  if (!account) throw notFound("account", "accountId");

  const record = store(state, deposit, account, "completed");
  credit(state, record, state.house.suspense, account);

  return record;
}

export const recipientOf = (state, { accountId, userId }) =>
  payableAccount(state, accountId) ?? state.traders.get(userId)?.main;

function store(state, deposit, account, status) {
  const record = {
    ...deposit,
    id: deposit.id ?? state.newId(),
    accountId: account?.id ?? null,
    userId: account?.customerId ?? null,
    status,
    createdAt: deposit.createdAt ?? state.now,
    updatedAt: state.now,
  };
  state.changes.put("deposits", record.id, record);
  if (status === "completed" && record.userId) notifyOfArrival(state, record);

  return record;
}

function notifyOfArrival(state, deposit) {
  const { id, userId, accountId, asset, amount, network, txHash } = deposit;

  state.notify({
    userId,
    kind: "deposit_completed",
    topic: "funds",
    screen: "DepositDetail",
    params: { id, subaccountId: accountId, asset, amount, network, txHash },
  });
}

function credit(state, { id, asset, amount }, from, to) {
  moveAtPrice(state, {
    from,
    to,
    asset,
    amount,
    cause: "deposit",
    referenceId: id,
  });
}
