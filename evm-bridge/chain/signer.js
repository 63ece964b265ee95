import {
  keccak256,
  numberToHex,
  parseTransaction,
  recoverAddress,
  serializeTransaction,
} from "viem/utils";

export const listAccounts = async ({ signer }) =>
  (await signer("eth_accounts")).map((account) => account.toLowerCase());

/** Without a signature, these are the bytes that get signed. */
export const serialize = ({ chainId }, transaction, signature) =>
  serializeTransaction(
    {
      type: "eip1559",
      chainId,
      nonce: transaction.nonce,
      to: transaction.target,
      value: transaction.value,
      data: transaction.data,
      gas: transaction.gas,
      maxFeePerGas: transaction.maxFeePerGas,
      maxPriorityFeePerGas: transaction.maxPriorityFeePerGas,
    },
    signature,
  );

export const toRpcCall = ({ sender, target, value, data, gas }) => ({
  from: sender,
  to: target,
  value: numberToHex(value),
  data,
  gas: numberToHex(gas),
});

async function isSignedAsAsked(network, transaction, raw) {
  const { r, s, yParity } = parseTransaction(raw);
  const signature = { r, s, yParity };
  const hash = keccak256(serialize(network, transaction));
  const sender = await recoverAddress({ hash, signature });

  return (
    sender.toLowerCase() === transaction.sender &&
    raw.toLowerCase() === serialize(network, transaction, signature)
  );
}

/** Gives the signed bytes, once they prove to be exactly this transaction from this sender. */
export async function sign(network, transaction) {
  const answer = await network.signer("eth_signTransaction", {
    ...toRpcCall(transaction),
    chainId: numberToHex(network.chainId),
    nonce: numberToHex(transaction.nonce),
    maxFeePerGas: numberToHex(transaction.maxFeePerGas),
    maxPriorityFeePerGas: numberToHex(transaction.maxPriorityFeePerGas),
  });

  // Geth and Clef answer `{ raw, tx }`, and others the bytes alone.
  const raw = answer?.raw ?? answer;
  if (await isSignedAsAsked(network, transaction, raw).catch(() => false))
    return raw;

  throw new Error(
    "The signer returned another transaction than it was asked for. It was not sent.",
  );
}
