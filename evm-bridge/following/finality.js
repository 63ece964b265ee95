import { restSweep } from "../sending/sweeps.js";
import { endWithdrawal, voidTransactionsOf } from "../withdrawals.js";
import { advanceDeposits } from "./deposits.js";

/** How far below the newest final block a reorganisation can still be undone. */
const KEPT_BLOCKS = 10_000;

const REFUSED = {
  status: "failed",
  reason: "The token or the recipient refused the transfer.",
};

// A token's balance is all customers'. Of the network's own coin, theirs is what their transfers add up to, so fees
// of every kind come off the gas alone and need not be worked out.
const APPLY_READINGS = `
  WITH reading AS (
    SELECT address, asset, change, found.balance,
      coalesce(held.booked, 0) AS old_booked, coalesce(held.balance, 0) AS old_balance
    FROM evm_bridge.blocks
    CROSS JOIN jsonb_to_recordset(readings) AS found(address text, asset text, change numeric, balance numeric)
    LEFT JOIN LATERAL (
      SELECT booked, balance FROM evm_bridge.holdings
      WHERE (network, address, asset) = ($1, found.address, found.asset) LIMIT 1
    ) AS held ON true
    WHERE network = $1 AND number = $2
  ),
  applied AS (
    INSERT INTO evm_bridge.holdings (network, address, asset, booked, balance)
    SELECT $1, address, asset, CASE asset WHEN $3 THEN greatest(old_booked + change, 0) ELSE balance END, balance
    FROM reading
    ON CONFLICT (network, address, asset) DO UPDATE
    SET booked = excluded.booked, balance = excluded.balance, read_at = now()
  )
  UPDATE evm_bridge.blocks SET is_final = true, replaced = (SELECT coalesce(jsonb_agg(reading), '[]') FROM reading)
  WHERE network = $1 AND number = $2`;

async function concludeWithdrawal(db, transaction) {
  const { withdrawalId: id, outcome, minedHash } = transaction;

  if (outcome === "paid")
    return endWithdrawal(db, id, { status: "completed", txHash: minedHash });
  if (outcome === "unclear")
    return db.rows(
      "UPDATE evm_bridge.withdrawals SET problem = $2 WHERE id = $1",
      [id, `It is unclear whether ${minedHash} paid it.`],
    );

  await voidTransactionsOf(db, id);
  if (outcome === "refused" && (await endWithdrawal(db, id, REFUSED))) return;

  // A stranger took its nonce, or a deep reorganisation undid a payment that was reported. Either has halted the
  // network, so an operator has the last word before it is signed again.
  await db.rows(
    "UPDATE evm_bridge.withdrawals SET due_at = now() WHERE id = $1 AND status <> 'failed'",
    [id],
  );
}

async function concludeTransactions(pass, finalNumber) {
  const { db, network } = pass;
  const concluded = await db.rows(
    `UPDATE evm_bridge.transactions SET is_final = true
     WHERE network = $1 AND NOT is_final AND block_number <= $2 RETURNING *`,
    [network.name, finalNumber],
  );

  for (const transaction of concluded) {
    const { purpose, outcome, sender, asset, isVoid } = transaction;
    if (isVoid) continue;

    if (purpose === "withdrawal") await concludeWithdrawal(db, transaction);
    if (purpose === "sweep" && outcome !== "paid")
      await restSweep(pass, { address: sender, asset }, `It was ${outcome}.`);
  }
}

/** Applies what has become final. Balances and the events that explain them change in the caller's one transaction. */
export async function finalize(pass, tipNumber, settledNumber) {
  const { db, network } = pass;
  const finalNumber = Math.min(
    tipNumber - network.confirmations + 1,
    settledNumber,
  );

  const due = await db.rows(
    "SELECT number FROM evm_bridge.blocks WHERE network = $1 AND NOT is_final AND number <= $2 ORDER BY number",
    [network.name, finalNumber],
  );
  for (const { number } of due)
    await db.rows(APPLY_READINGS, [network.name, number, network.coin]);

  await concludeTransactions(pass, finalNumber);
  await advanceDeposits(pass, tipNumber, finalNumber);
  await db.rows(
    `DELETE FROM evm_bridge.blocks
     WHERE network = $1 AND number < (SELECT max(number) FROM evm_bridge.blocks WHERE network = $1 AND number <= $2)`,
    [network.name, finalNumber - KEPT_BLOCKS],
  );
}
