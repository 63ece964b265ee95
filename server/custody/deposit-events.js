import { HOUR_MS, readAddress } from "@tare/rules";
import { findOwner } from "./address-owners.js";

const HEXADECIMAL = /^(0x)?[\da-f]+$/i;

/** The reports that can still change a deposit, by the status that it has. */
const ACCEPTED_REPORTS = {
  unseen: ["pending", "confirmed"],
  pending: ["pending", "confirmed", "failed"],
  failed: ["pending", "confirmed"],
  held: [],
  completed: [],
};

/** Hexadecimal and Bech32 mean the same in either letter case, and one output must never count as two. */
const canonical = ({ network, address, txHash }) => ({
  address: readAddress(address, { network }).address ?? address,
  txHash: HEXADECIMAL.test(txHash) ? txHash.toLowerCase() : txHash,
});

/** Only recent ones count, since coins that nobody claims stay in suspense for good. An identity is its owner's to mend. */
export async function reportHeldDeposits({ db, clock, alertOperator }) {
  const held = await db.row(
    "SELECT FROM deposits WHERE status = 'held' AND reason IS DISTINCT FROM 'identity_needed' AND updated_at > $1 LIMIT 1",
    [new Date(clock.now() - HOUR_MS)],
  );
  if (!held) return;

  await alertOperator({
    kind: "deposit_held",
    subject: "A deposit waits in suspense",
    text: "No account could be credited with it. See it, and any others, with: tare admin deposits list",
  });
}

export async function readDepositEvent({ db }, { status, ...data }) {
  const reported = { ...data, ...canonical(data) };
  if (reported.amount === 0n) return null;

  const known = await db.row(
    "SELECT id, status, created_at FROM deposits WHERE network = $1 AND tx_hash = $2 AND output_index = $3",
    [reported.network, reported.txHash, reported.outputIndex],
  );
  if (!ACCEPTED_REPORTS[known?.status ?? "unseen"].includes(status))
    return null;

  const deposit = {
    ...reported,
    ...(await findOwner(db, reported)),
    ...(known && { id: known.id, createdAt: known.createdAt }),
  };
  if (status === "failed") return { type: "dropDeposit", deposit };

  return {
    type: "recordDeposit",
    deposit,
    isConfirmed: status === "confirmed",
  };
}
