import { readHeader, requireChainId } from "../chain/blocks.js";
import { halt } from "../networks.js";
import { dropDeposits } from "./deposits.js";

// Each holding goes back to what it was before the first block that is undone.
const UNDO_BLOCKS = `
  WITH undone AS (DELETE FROM evm_bridge.blocks WHERE network = $1 AND number > $2 RETURNING number, replaced),
  earliest AS (
    SELECT DISTINCT ON (address, asset) was.*
    FROM undone, jsonb_to_recordset(replaced) AS was(address text, asset text, old_booked numeric, old_balance numeric)
    ORDER BY address, asset, number
  )
  UPDATE evm_bridge.holdings SET booked = old_booked, balance = old_balance FROM earliest
  WHERE (network, holdings.address, holdings.asset) = ($1, earliest.address, earliest.asset)`;

/** The newest stored block that is still on the node's chain. */
async function findFork({ db, network }) {
  const stored = await db.rows(
    "SELECT number, hash FROM evm_bridge.blocks WHERE network = $1 ORDER BY number DESC",
    [network.name],
  );

  for (const { number, hash } of stored) {
    if (hash === null || hash === (await readHeader(network, number)).hash)
      return number;
  }
  throw new Error("The node's chain has none of the blocks that were read.");
}

/** Forgets the blocks that the chain has dropped. Our transactions in them are open again, under the same nonces. */
export async function rewind(pass, tip) {
  const { db, network, log } = pass;
  await requireChainId(network);

  const forkNumber = await findFork(pass);
  if (forkNumber === tip.number)
    throw new Error(`The node disagrees with itself on block ${tip.number}.`);
  const after = [network.name, forkNumber];
  log.warn({ from: tip.number, to: forkNumber }, "Reorganisation");

  await db.transaction(async () => {
    const { wasFinal } = await db.row(
      `SELECT EXISTS (SELECT FROM evm_bridge.transactions WHERE network = $1 AND block_number > $2 AND is_final)
         OR EXISTS (SELECT FROM evm_bridge.deposits WHERE network = $1 AND block_number > $2 AND status = 'confirmed')
         AS was_final`,
      after,
    );
    if (wasFinal)
      await halt(
        pass,
        `A reorganisation back to block ${forkNumber} undid transfers that were final.`,
      );

    await db.rows(UNDO_BLOCKS, after);
    await db.rows(
      `UPDATE evm_bridge.transactions SET block_number = NULL, mined_hash = NULL, outcome = NULL, is_final = false
       WHERE network = $1 AND block_number > $2`,
      after,
    );
    await dropDeposits(pass, forkNumber);
  });
}
