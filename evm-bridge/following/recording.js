import { toJson } from "../database/index.js";
import { halt } from "../networks.js";

// A log's index changes when its transaction is mined again, and would then be credited again. So a transfer gets its
// number here, once, and a deposit that is confirmed already stays as it is.
const ADD_DEPOSITS = `
  INSERT INTO evm_bridge.deposits AS known (network, tx_hash, address, asset, ordinal, output_index, amount, block_number)
  SELECT $1, "txHash", address, asset, ordinal,
    (SELECT coalesce(max(output_index), -1) FROM evm_bridge.deposits WHERE network = $1 AND tx_hash = "txHash")
      + row_number() OVER (PARTITION BY "txHash" ORDER BY address, asset, ordinal),
    amount, $2
  FROM jsonb_to_recordset($3) AS found("txHash" text, address text, asset text, ordinal integer, amount text)
  ON CONFLICT (network, tx_hash, address, asset, ordinal) DO UPDATE
  SET block_number = excluded.block_number,
    amount = CASE known.status WHEN 'confirmed' THEN known.amount ELSE excluded.amount END,
    status = CASE known.status WHEN 'confirmed' THEN 'confirmed' ELSE 'pending' END`;

/** Only `paid` and `unclear` may have moved coins. What a token returns counts for less than what it logs. */
function outcomeOf(stored, mined) {
  const isSame = ["target", "value", "data"].every(
    (field) => stored[field] === mined[field],
  );
  const hasPaid = mined.transfers.some(
    ({ asset, from }) => asset === stored.asset && from === stored.sender,
  );

  if (!isSame) return hasPaid ? "unclear" : "displaced";
  if (hasPaid) return "paid";
  return mined.isRefused ? "refused" : "unclear";
}

/** A transaction is known by its sender and nonce, since any version that was signed may be the one that is mined. */
async function recordSent(pass, blockNumber, mined) {
  const { db, network } = pass;
  const key = [network.name, mined.sender, mined.nonce];
  const stored = await db.row(
    "SELECT * FROM evm_bridge.transactions WHERE (network, sender, nonce) = ($1, $2, $3)",
    key,
  );
  const outcome = stored ? outcomeOf(stored, mined) : "displaced";

  await db.rows(
    `UPDATE evm_bridge.transactions SET block_number = $4, mined_hash = $5, outcome = $6
     WHERE (network, sender, nonce) = ($1, $2, $3)`,
    [...key, blockNumber, mined.hash, outcome],
  );
  if (mined.sender !== network.wallet) return;

  const isOurCancel = stored?.isCancelled && mined.target === mined.sender;
  if (outcome === "displaced" && !isOurCancel)
    await halt(pass, `The wallet sent ${mined.hash}, which is not on record.`);
  if (outcome === "unclear")
    await halt(
      pass,
      `It is unclear whether ${mined.hash} paid withdrawal ${stored.withdrawalId}.`,
    );
  if (outcome === "paid" && stored.isVoid)
    await halt(
      pass,
      `${mined.hash} paid withdrawal ${stored.withdrawalId} after it had failed.`,
    );
}

export async function record(pass, findings) {
  const { db, network } = pass;

  for (const { number, hash, timeSeconds, ...found } of findings) {
    await db.rows(
      `INSERT INTO evm_bridge.blocks (network, number, hash, time_seconds, is_final, readings)
       VALUES ($1, $2, $3, $4, false, $5)`,
      [network.name, number, hash, timeSeconds, toJson(found.readings)],
    );
    if (found.deposits.length > 0)
      await db.rows(ADD_DEPOSITS, [
        network.name,
        number,
        toJson(found.deposits),
      ]);
    for (const mined of found.sent) await recordSent(pass, number, mined);
  }
}
