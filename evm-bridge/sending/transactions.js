import { max } from "@tare/rules";
import { callToPay } from "../chain/contracts.js";
import { Obstacle } from "../chain/rpc.js";
import { sign } from "../chain/signer.js";
import { estimateGas, maxCostOf, percentUp } from "./fees.js";
import { spareGas } from "./funds.js";

// Nodes keep only so many waiting transactions of one sender.
const MAX_UNMINED = 64;

// Gas may get dearer while a top-up becomes final.
const TOP_UP_PERCENT = 150n;

export const paymentOf = (listing, sender, recipient, amount) => ({
  asset: listing.asset,
  sender,
  recipient,
  amount,
  ...callToPay(listing, recipient, amount),
});

/** How many more transactions a sender may have waiting. */
export async function roomOf({ db, network }, sender) {
  const { count } = await db.row(
    `SELECT count(*) FROM evm_bridge.transactions
     WHERE (network, sender) = ($1, $2) AND NOT is_final AND block_number IS NULL`,
    [network.name, sender],
  );
  return Math.max(MAX_UNMINED - count, 0);
}

/** The lowest that neither the blocks we have read nor a stored transaction has used. */
async function nextNonce({ db, network, head }, sender) {
  const countAt = (block) =>
    network.node("eth_getTransactionCount", sender, block).then(Number);
  const [mined, pending] = await Promise.all(
    [{ blockHash: head.hash }, "pending"].map(countAt),
  );

  const { nonce } = await db.row(
    `WITH stored AS (SELECT nonce FROM evm_bridge.transactions WHERE (network, sender) = ($1, $2) AND nonce >= $3)
     SELECT $3 AS nonce UNION SELECT nonce + 1 FROM stored EXCEPT SELECT nonce FROM stored ORDER BY 1 LIMIT 1`,
    [network.name, sender, mined],
  );

  // After a backup is restored, it may be the very payment that is about to be signed.
  if (pending > nonce)
    throw new Obstacle(`${sender} has sent what is not on record.`);
  return nonce;
}

async function store(tx, network, transaction) {
  const { withdrawalId } = transaction;

  if (withdrawalId) {
    const taken = await tx.row(
      "UPDATE evm_bridge.withdrawals SET due_at = NULL, problem = NULL WHERE id = $1 AND due_at IS NOT NULL RETURNING id",
      [withdrawalId],
    );
    if (!taken) throw new Error(`Withdrawal ${withdrawalId} is not due.`);
  }

  await tx.rows(
    `INSERT INTO evm_bridge.transactions (network, sender, nonce, purpose, withdrawal_id, asset, amount,
       target, value, data, gas, max_fee_per_gas, max_priority_fee_per_gas, max_cost, raw)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
    [
      network.name,
      transaction.sender,
      transaction.nonce,
      transaction.purpose,
      withdrawalId,
      transaction.asset,
      transaction.amount,
      transaction.target,
      transaction.value,
      transaction.data,
      transaction.gas,
      transaction.maxFeePerGas,
      transaction.maxPriorityFeePerGas,
      transaction.maxCost,
      transaction.raw,
    ],
  );
}

/** Whether an account can pay `cost` without customers' coins. If not, gas is on its way when this returns. */
export async function provideGas(pass, address, cost) {
  const { db, network } = pass;
  const spare = await spareGas(pass, address);
  if (spare >= cost) return true;
  if (address === network.gasAccount)
    throw new Obstacle(`The gas account needs more ${network.coin}.`);

  const isOnItsWay = await db.row(
    "SELECT FROM evm_bridge.transactions WHERE (network, sender, target) = ($1, $2, $3) AND NOT is_final",
    [network.name, network.gasAccount, address],
  );
  if (isOnItsWay) return false;

  const float = address === network.wallet ? network.walletGas : 0n;
  const amount = max(percentUp(cost, TOP_UP_PERCENT), float) - spare;
  const coin = network.assets.get(network.coin);

  await provideGas(pass, network.gasAccount, amount);
  await issue(pass, {
    ...paymentOf(coin, network.gasAccount, address, amount),
    purpose: "top-up",
  });
  return false;
}

/**
 * Signs and stores a payment, or gives false while its sender waits for gas. It sends nothing: only what is read back
 * from the table goes to the node, so a crash before the commit leaves no trace.
 */
export async function issue(pass, payment) {
  const { db, network, log } = pass;
  const { sender, purpose, withdrawalId } = payment;
  const transaction = {
    ...payment,
    ...(await pass.prices()),
    gas: await estimateGas(network, payment),
    nonce: await nextNonce(pass, sender),
  };

  const maxCost = await maxCostOf(network, transaction);
  const gasSpent = maxCost + (purpose === "top-up" ? payment.value : 0n);
  if (!(await provideGas(pass, sender, gasSpent))) return false;

  const raw = await sign(network, transaction);
  await db.transaction((tx) =>
    store(tx, network, { ...transaction, maxCost, raw }),
  );
  log.info(
    { purpose, withdrawalId, sender, nonce: transaction.nonce },
    "Signed",
  );
  return true;
}
