import { max } from "@tare/rules";
import { numberToHex } from "viem/utils";
import { tokenTransfers } from "./contracts.js";
import { readGains } from "./traces.js";

async function getBlock({ node }, which, withTransactions) {
  const tag = typeof which === "number" ? numberToHex(which) : which;
  const block = await node("eth_getBlockByNumber", tag, withTransactions);
  if (!block) throw new Error(`The node does not have block ${which}.`);

  return {
    number: Number(block.number),
    hash: block.hash,
    parentHash: block.parentHash,
    timeSeconds: Number(block.timestamp),
    baseFeePerGas: BigInt(block.baseFeePerGas),
    validator: block.miner.toLowerCase(),
    transactions: block.transactions,
  };
}

/** `which` is a number or a tag. */
export const readHeader = (network, which) => getBlock(network, which, false);

export async function requireChainId({ node, chainId }) {
  const found = Number(await node("eth_chainId"));
  if (found !== chainId)
    throw new Error(`The node is on chain ${found}, not on ${chainId}.`);
}

/**
 * Logs come with a block's receipts, never by range. Nodes limit ranges and the logs in them, and one that is behind or
 * on another fork answers a range with too few logs and no error.
 */
async function readReceipts({ node }, block) {
  const receipts = await node("eth_getBlockReceipts", block.hash);

  return block.transactions.map(({ hash }, index) => {
    if (receipts?.[index]?.transactionHash !== hash)
      throw new Error(`The node has no receipt for ${hash}.`);

    return receipts[index];
  });
}

/** The transaction's own value, and then whatever else an address gained but for the validator's tip. That has no `from`. */
function coinTransfers({ coin: asset }, block, sent, receipt, gains) {
  const { sender, target, value, isReverted } = sent;
  const paid = isReverted ? 0n : value;
  const tipPerGas =
    BigInt(receipt.effectiveGasPrice ?? 0) - block.baseFeePerGas;
  const tip = BigInt(receipt.gasUsed) * max(tipPerGas, 0n);

  const explained = (address) =>
    (address === target ? paid : 0n) + (address === block.validator ? tip : 0n);

  return [
    { asset, from: sender, to: target, amount: paid },
    ...[...gains].map(([to, gain]) => ({
      asset,
      to,
      amount: gain - explained(to),
    })),
  ];
}

/** A header with its transactions, each with the transfers of listed assets that it made. */
export async function readBlock(network, number) {
  const block = await getBlock(network, number, true);
  if (block.transactions.length === 0) return block;

  const [receipts, gains] = await Promise.all([
    readReceipts(network, block),
    readGains(network, block),
  ]);

  function describe({ hash, from, nonce, to, value, input }, index) {
    const receipt = receipts[index];
    const sent = {
      hash,
      sender: from.toLowerCase(),
      nonce: Number(nonce),
      target: to?.toLowerCase(),
      value: BigInt(value),
      data: input,
      isReverted: Number(receipt.status) === 0,
    };
    const transfers = [
      ...coinTransfers(network, block, sent, receipt, gains[index]),
      ...tokenTransfers(network, receipt.logs),
    ].filter((each) => each.amount > 0n && each.from !== each.to);

    return { ...sent, transfers };
  }

  return { ...block, transactions: block.transactions.map(describe) };
}
