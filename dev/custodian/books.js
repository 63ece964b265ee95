import { formatUnits, parseUnits } from "@tare/rules";
import { newTxHash } from "./addresses.js";

const toUnits = (amount) => parseUnits(amount.replace(/(\.\d{8})\d+$/, "$1"));

/** The custodian's books. Each change is one journal entry, so it happens whole or not at all. */
export function openBooks(journal, onEvent) {
  const events = [];
  const balances = new Map();
  const confirming = new Map();
  const withdrawals = new Map();
  let withdrawalMode = "complete";

  const balanceOf = (asset) => balances.get(asset) ?? 0n;

  function apply({ event, change, deposit, withdrawal, mode }) {
    if (event) events.push({ id: String(events.length + 1), ...event });
    if (change)
      balances.set(
        change.asset,
        balanceOf(change.asset) + toUnits(change.amount),
      );
    if (withdrawal) withdrawals.set(withdrawal.id, withdrawal);
    if (mode) withdrawalMode = mode;

    if (deposit?.status === "pending") confirming.set(deposit.txHash, deposit);
    else confirming.delete(deposit?.txHash);
  }

  function record(entry) {
    journal.append(entry);
    apply(entry);
    if (entry.event) onEvent();
  }

  function reportDeposit({ blocksToConfirm, ...seen }) {
    const isConfirmed = seen.confirmations >= blocksToConfirm;
    const data = { ...seen, status: isConfirmed ? "confirmed" : "pending" };

    record({
      deposit: { ...data, blocksToConfirm },
      event: { type: "deposit.updated", data },
      change: isConfirmed && { asset: data.asset, amount: data.amount },
    });
  }

  function outcomeOf({ asset, network }) {
    if (withdrawalMode === "fail")
      return { status: "failed", reason: "The custodian refused it." };
    if (balanceOf(asset) < 0n)
      return { status: "failed", reason: "The custodian lacks the funds." };

    return { status: "completed", txHash: newTxHash(network) };
  }

  function finish(withdrawal) {
    if (withdrawalMode === "hang" || withdrawal.status !== "processing") return;

    const { id, asset, amount } = withdrawal;
    const outcome = outcomeOf(withdrawal);
    record({
      withdrawal: { ...withdrawal, ...outcome },
      event: { type: "withdrawal.updated", data: { id, ...outcome } },
      change: outcome.status === "failed" && { asset, amount },
    });
  }

  /** The coins leave the balance at once, before any event says so. */
  function withdraw(id, request) {
    if (!withdrawals.has(id)) {
      const withdrawal = { ...request, id, status: "processing", txHash: null };
      record({
        withdrawal,
        change: { asset: request.asset, amount: `-${request.amount}` },
      });
      finish(withdrawal);
    }

    return withdrawals.get(id);
  }

  const controls = {
    deposit({
      asset,
      network,
      address,
      memo = null,
      amount,
      blocksToConfirm = 0,
    }) {
      if (toUnits(amount) < 0n)
        throw new RangeError("A deposit cannot be negative");

      const txHash = newTxHash(network);
      reportDeposit({
        asset,
        network,
        address,
        memo,
        amount,
        txHash,
        outputIndex: 0,
        confirmations: 0,
        blocksToConfirm,
      });
      return { txHash };
    },

    mineBlock() {
      for (const deposit of confirming.values()) {
        reportDeposit({ ...deposit, confirmations: deposit.confirmations + 1 });
      }
    },

    /** "complete", "fail" or "hang". It also ends the withdrawals that are waiting. */
    setWithdrawalMode(mode) {
      record({ mode });
      withdrawals.forEach(finish);
    },

    withdrawalMode: () => withdrawalMode,
    withdrawals: () => [...withdrawals.values()],

    /** An event with no coins behind it, and coins with no event. */
    emit: (type, data) => record({ event: { type, data } }),
    changeBalance: (asset, amount) => record({ change: { asset, amount } }),
  };

  journal.entries.forEach(apply);
  withdrawals.forEach(finish);

  const totals = () =>
    Object.fromEntries(
      [...balances].map(([asset, units]) => [asset, formatUnits(units)]),
    );

  return { events, totals, withdraw, controls };
}
