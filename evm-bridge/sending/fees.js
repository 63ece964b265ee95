import { divideUp, max, min } from "@tare/rules";
import { readContract } from "../chain/contracts.js";
import { Obstacle } from "../chain/rpc.js";
import { serialize, toRpcCall } from "../chain/signer.js";

const OP_STACK_ORACLE = "0x420000000000000000000000000000000000000f";

const BASE_FEE_PERCENT = 150n;
const GAS_PERCENT = 125n;

// Filling an empty balance costs a token this much more, and a recipient may empty theirs after the estimate.
const NEW_HOLDER_GAS = 20_000n;

// No field of a transaction limits the OP Stack's fees, and they may rise before it is mined.
const ROLLUP_FEE_PERCENT = 300n;

// Nodes take a replacement only if both of its prices are 10% higher.
const REPLACEMENT_PERCENT = 113n;

export const percentUp = (value, percent) => divideUp(value * percent, 100n);

/** The prices of gas that a transaction should offer now. */
export async function readPrices({ node, maxFeePerGas: limit }, head) {
  const tip = BigInt(await node("eth_maxPriorityFeePerGas"));
  if (head.baseFeePerGas + tip > limit)
    throw new Error("Gas costs more than maxFeeGwei, so payments wait.");

  const wanted = percentUp(head.baseFeePerGas, BASE_FEE_PERCENT) + tip;
  return { maxFeePerGas: min(wanted, limit), maxPriorityFeePerGas: tip };
}

export function outbid(network, prices, old) {
  const raised = (field) =>
    max(prices[field], percentUp(old[field], REPLACEMENT_PERCENT) + 1n);

  if (raised("maxFeePerGas") > network.maxFeePerGas)
    throw new Obstacle("Its replacement would cost more than maxFeeGwei.");
  return {
    maxFeePerGas: raised("maxFeePerGas"),
    maxPriorityFeePerGas: raised("maxPriorityFeePerGas"),
  };
}

/** Even a plain payment is estimated: on Arbitrum, the gas includes the cost of its data on Ethereum. */
export async function estimateGas({ node, maxGas }, call) {
  const needed = BigInt(
    await node(
      "eth_estimateGas",
      toRpcCall({ ...call, gas: maxGas }),
      "latest",
    ),
  );
  const spare = call.data === "0x" ? 0n : NEW_HOLDER_GAS;

  return min(max(percentUp(needed, GAS_PERCENT), needed + spare), maxGas);
}

/** The most that a transaction can cost its sender, beside its value. */
export async function maxCostOf(network, transaction) {
  const gasCost = transaction.gas * transaction.maxFeePerGas;
  if (!network.isOpStack) return gasCost;

  const ask = (...call) =>
    readContract(network.node, "latest", OP_STACK_ORACLE, ...call);
  const [dataFee, operatorFee] = await Promise.all([
    ask("getL1Fee", serialize(network, transaction)),
    ask("getOperatorFee", transaction.gas),
  ]);
  return gasCost + percentUp(dataFee + operatorFee, ROLLUP_FEE_PERCENT);
}
