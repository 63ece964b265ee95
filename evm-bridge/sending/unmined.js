import { max } from "@tare/rules";
import { keccak256 } from "viem/utils";
import { sign } from "../chain/signer.js";
import { estimateGas, maxCostOf, outbid } from "./fees.js";
import { spareCoins } from "./funds.js";
import { emptyCall } from "./rehearsal.js";
import { provideGas } from "./transactions.js";

export const selectUnmined = ({ db, network }) =>
  db.rows(
    `SELECT *, signed_at <= now() - make_interval(secs => $2) AS is_overdue FROM evm_bridge.transactions
     WHERE network = $1 AND NOT is_final AND block_number IS NULL ORDER BY nonce`,
    [network.name, network.replaceAfterSeconds],
  );

/** A new version keeps the nonce, so at most one version is ever mined. */
async function replace(pass, old, changes) {
  const { db, network, log } = pass;
  const { sender, nonce, isVoid } = old;
  const prices = outbid(network, await pass.prices(), old);
  const next = { ...old, ...changes, ...prices };

  const maxCost = max(await maxCostOf(network, next), old.maxCost);
  if (!(await provideGas(pass, sender, maxCost - old.maxCost))) return;

  await db.rows(
    `UPDATE evm_bridge.transactions
     SET gas = $4, max_fee_per_gas = $5, max_priority_fee_per_gas = $6, max_cost = $7, raw = $8,
       is_void = $9, is_cancelled = $9, signed_at = now()
     WHERE (network, sender, nonce) = ($1, $2, $3)`,
    [
      network.name,
      sender,
      nonce,
      next.gas,
      next.maxFeePerGas,
      next.maxPriorityFeePerGas,
      maxCost,
      await sign(network, next),
      isVoid,
    ],
  );
  log.info({ sender, nonce }, isVoid ? "Cancelled" : "Fee raised");
}

async function cancel(pass, transaction) {
  const call = emptyCall(transaction.sender);
  const gas = await estimateGas(pass.network, call);

  await replace(pass, { ...transaction, isVoid: true }, { ...call, gas });
}

/** A fee is raised only to what the network asks now, so one that is stuck for another reason does not climb. */
async function raiseFee(pass, transaction) {
  const { network } = pass;
  const call = transaction.isVoid ? emptyCall(transaction.sender) : {};

  // One that would revert by now has no estimate, and must still be mined to free its nonce.
  const estimate = await estimateGas(network, {
    ...transaction,
    ...call,
  }).catch(() => 0n);
  const gas = max(estimate, transaction.gas);
  const wanted = { ...transaction, ...call, ...(await pass.prices()), gas };
  wanted.maxCost = await maxCostOf(network, wanted);

  const fields = ["gas", "maxFeePerGas", "maxPriorityFeePerGas", "maxCost"];
  if (fields.some((field) => wanted[field] > transaction[field]))
    await replace(pass, transaction, { ...call, gas });
}

/** Only a reorganisation of final blocks brings back a void transaction, or leaves a sweep without its coins. */
export async function unstick(pass, transaction) {
  const { purpose, sender, asset, isVoid, isCancelled } = transaction;
  if (isVoid && !isCancelled) return cancel(pass, transaction);
  if (!transaction.isOverdue) return;

  const isBaseless =
    purpose === "sweep" &&
    !isVoid &&
    (await spareCoins(pass, sender, asset)) < 0n;
  return isBaseless ? cancel(pass, transaction) : raiseFee(pass, transaction);
}

/** The stored transactions that the node has not had, or has dropped. */
export async function selectUnsent(pass) {
  const sendable = (await selectUnmined(pass)).filter(
    ({ isVoid, isCancelled }) => isCancelled || !isVoid,
  );
  const known = await Promise.all(
    sendable.map(({ raw }) =>
      pass.network.node("eth_getTransactionByHash", keccak256(raw)),
    ),
  );

  return sendable.filter((transaction, index) => !known[index]);
}

export const broadcast = ({ network }, { raw }) =>
  network.node("eth_sendRawTransaction", raw);
