import { HOUR_MS, NETWORKS, readAddress } from "@tare/rules";

const HEXADECIMAL = /^(0x)?[\da-f]+$/i;

/** The reports that can still change a deposit, by the status that it has. */
const ACCEPTED_REPORTS = {
  unseen: ["pending", "confirmed"],
  pending: ["pending", "confirmed", "failed"],
  failed: ["pending", "confirmed"],
  held: [],
  completed: [],
};

const heldBecause = (reason) => ({ accountId: null, userId: null, reason });

/** Hexadecimal and Bech32 mean the same in either letter case, and one output must never count as two. */
function canonical({ network, address, txHash }) {
  const known =
    NETWORKS.includes(network) && readAddress(address, { network }).address;

  return {
    address: known || address,
    txHash: HEXADECIMAL.test(txHash) ? txHash.toLowerCase() : txHash,
  };
}

/** An address that was given out with no memo has one owner, whatever memo a sender adds. */
async function findOwner(db, { asset, network, address, memo }) {
  const { accountId, userId, closedAt, isListed, isOurAddress } = await db.row(
    `SELECT given.account_id, subaccounts.user_id, traders.closed_at,
       EXISTS (SELECT FROM asset_networks WHERE asset = $1 AND network = $2) AS is_listed,
       EXISTS (SELECT FROM deposit_addresses WHERE network = $2 AND address = $3) AS is_our_address
     FROM (SELECT) AS always_one_row
     LEFT JOIN deposit_addresses AS given ON network = $2 AND address = $3 AND coalesce(memo, '') IN ('', $4)
     LEFT JOIN subaccounts ON subaccounts.id = given.account_id
     LEFT JOIN traders USING (user_id)
     ORDER BY memo NULLS LAST LIMIT 1`,
    [asset, network, address, memo],
  );

  if (!isOurAddress) return heldBecause("unknown_address");
  if (!accountId) return heldBecause(memo ? "unknown_memo" : "missing_memo");
  if (!isListed) return heldBecause("unknown_asset");
  if (closedAt) return heldBecause("account_closed");

  return { accountId, userId, reason: null };
}

/** Only recent ones count, since coins that nobody claims stay in suspense for good. */
export async function reportHeldDeposits({ db, clock, alertOperator }) {
  const held = await db.row(
    "SELECT FROM deposits WHERE status = 'held' AND updated_at > $1 LIMIT 1",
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
