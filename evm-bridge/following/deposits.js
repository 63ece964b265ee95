import { getAddress } from "viem/utils";
import { addEvents } from "../events.js";

// However many confirmations a network needs, a deposit gives about this many events.
const PROGRESS_REPORTS = 12;

async function report(db, update, values) {
  const changed = await db.rows(
    `WITH changed AS (${update} RETURNING *)
     SELECT network, tx_hash, output_index, asset, address, amount, confirmations, status FROM changed
     ORDER BY block_number, tx_hash, output_index`,
    values,
  );

  await addEvents(
    db,
    "deposit.updated",
    changed.map((deposit) => ({
      ...deposit,
      address: getAddress(deposit.address),
      memo: null,
    })),
  );
}

export const advanceDeposits = ({ db, network }, tipNumber, finalNumber) =>
  report(
    db,
    `UPDATE evm_bridge.deposits
     SET confirmations = least($2 - block_number + 1, $4),
       status = CASE WHEN block_number <= $3 THEN 'confirmed' ELSE 'pending' END
     WHERE network = $1 AND status = 'pending'
       AND (block_number <= $3 OR confirmations = 0 OR least($2 - block_number + 1, $4) >= confirmations + $5)`,
    [
      network.name,
      tipNumber,
      finalNumber,
      network.confirmations,
      Math.ceil(network.confirmations / PROGRESS_REPORTS),
    ],
  );

export const dropDeposits = ({ db, network }, afterNumber) =>
  report(
    db,
    `UPDATE evm_bridge.deposits SET status = 'failed', confirmations = 0
     WHERE network = $1 AND status = 'pending' AND block_number > $2`,
    [network.name, afterNumber],
  );
