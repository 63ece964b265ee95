import { numberToHex } from "viem/utils";
import { tokenTransfers, TRANSFER_TOPIC } from "./contracts.js";
import { coinTransfers } from "./traces.js";

const FALSE = /^0x0{64}$/;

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
 * Logs are asked for by block hash, never by range. Nodes limit ranges, and one that is behind or on another fork
 * answers a range with too few logs and no error.
 */
async function readLogs({ node, tokens }, blockHash) {
  if (tokens.length === 0) return [];

  try {
    const address = tokens.map(({ contract }) => contract);
    const topics = [TRANSFER_TOPIC];
    return await node("eth_getLogs", { blockHash, address, topics });
  } catch (error) {
    // Anyone can fill a block with more logs than a node gives at once. Receipts have no such limit.
    const receipts = await node("eth_getBlockReceipts", blockHash);
    if (!receipts) throw error;

    return receipts.flatMap(({ logs }) => logs);
  }
}

/** A header with its transactions, each with the transfers of listed assets that it made. */
export async function readBlock(network, number) {
  const block = await getBlock(network, number, true);
  if (block.transactions.length === 0) return block;

  const [logs, traces] = await Promise.all([
    readLogs(network, block.hash),
    network.node("debug_traceBlockByHash", block.hash, {
      tracer: "callTracer",
    }),
  ]);
  const logsByHash = new Map(block.transactions.map(({ hash }) => [hash, []]));
  for (const log of logs) logsByHash.get(log.transactionHash).push(log);

  function describe({ hash, from, nonce, to, value, input }, index) {
    const { txHash, result: trace } = traces[index] ?? {};
    if (txHash !== hash || !trace)
      throw new Error(`The node could not trace ${hash}.`);

    return {
      hash,
      sender: from.toLowerCase(),
      nonce: Number(nonce),
      target: to?.toLowerCase(),
      value: BigInt(value),
      data: input,
      isReverted: Boolean(trace.error),
      returnedFalse: FALSE.test(trace.output),
      transfers: [
        ...coinTransfers(network, trace),
        ...tokenTransfers(network, logsByHash.get(hash)),
      ].filter((each) => each.amount > 0n && each.from !== each.to),
    };
  }

  return { ...block, transactions: block.transactions.map(describe) };
}
