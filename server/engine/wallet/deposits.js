// Deposits are not kept in memory. The caller reads a deposit's row together with a checkpoint, and the checkpoint on the
// command proves that the row is still as it was read.

import { notFound, Refusal } from "@tare/rules";
import { moveAtPrice } from "../valuation.js";
import { payableAccount } from "./transfers.js";

const NOTICES = { completed: "deposit_completed", held: "deposit_waiting" };

/**
 * Stores what custody reports of a deposit that is not credited yet, and credits it once it is confirmed. With no
 * account to go to, or one that may take no deposits, it is `held` in suspense.
 */
export function recordDeposit(state, { deposit, isConfirmed }) {
  const { custody, suspense } = state.house;
  const account = recipientOf(state, deposit);

  if (!isConfirmed) return store(state, deposit, account, "pending");

  const reason = account?.trader.depositBar;
  const isHeld = !account || reason;
  const record = store(
    state,
    reason ? { ...deposit, reason } : deposit,
    account,
    isHeld ? "held" : "completed",
  );
  credit(state, record, custody, isHeld ? suspense : account);

  return record;
}

/** Ends a `pending` deposit whose transaction has left the chain. */
export const dropDeposit = (state, { deposit }) =>
  store(state, deposit, recipientOf(state, deposit), "failed");

/** Credits a `held` deposit to the account that the operator found it belongs to. */
export function resolveDeposit(state, { deposit, accountId }) {
  const account = payableAccount(state, accountId);
  if (!account) throw notFound("account", "accountId");

  const { customerId, trader } = account;
  if (trader.depositBar)
    throw new Refusal("deposit_barred", { case: trader.depositBar }, "to");
  if (customerId && customerId !== (deposit.userId ?? customerId))
    throw new Refusal("deposit_barred", { case: "owned" }, "to");

  return creditHeld(state, deposit, account);
}

/** Credits those of these `held` deposits whose owners may now take them. The others wait, maybe for another reason. */
export function releaseDeposits(state, { deposits }) {
  for (const deposit of deposits) {
    const account = recipientOf(state, deposit);
    const reason = account ? account.trader.depositBar : "account_closed";

    if (reason === null) creditHeld(state, deposit, account);
    else if (reason !== deposit.reason)
      store(state, { ...deposit, reason }, account, "held");
  }

  return null;
}

function creditHeld(state, deposit, account) {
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
  if (status in NOTICES && record.userId) notifyOfArrival(state, record);

  return record;
}

function notifyOfArrival(state, deposit) {
  const { id, userId, accountId, asset, amount, network, txHash } = deposit;

  state.notify({
    userId,
    kind: NOTICES[deposit.status],
    topic: "funds",
    screen: "DepositDetail",
    params: {
      id,
      subaccountId: accountId,
      asset,
      amount,
      network,
      txHash,
      ...(deposit.status === "held" && { heldFor: deposit.reason }),
    },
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
