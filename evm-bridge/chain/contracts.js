import {
  decodeFunctionResult,
  encodeFunctionData,
  parseAbi,
  toEventSelector,
} from "viem/utils";

const WORD = /^0x[\da-f]{64}/i;
const ADDRESS_DIGITS = 40;

// ERC-20's, and those of the OP Stack's gas price oracle.
const abi = parseAbi([
  "function balanceOf(address) view returns (uint256)",
  "function decimals() view returns (uint8)",
  "function transfer(address, uint256)",
  "function getL1Fee(bytes) view returns (uint256)",
  "function getOperatorFee(uint256) view returns (uint256)",
]);

const TRANSFER_TOPIC = toEventSelector("Transfer(address,address,uint256)");

/** `block` is a tag or `{ blockHash }`. */
export async function readContract(node, block, to, functionName, ...args) {
  const call = { to, data: encodeFunctionData({ abi, functionName, args }) };
  const data = await node("eth_call", call, block).catch((error) => {
    error.message += ` It was ${functionName} of ${to}.`;
    throw error;
  });
  if (!WORD.test(data))
    throw new Error(`No contract at ${to} answers ${functionName}.`);

  return decodeFunctionResult({ abi, functionName, data });
}

export const readBalance = async (node, block, { contract }, address) =>
  contract
    ? readContract(node, block, contract, "balanceOf", address)
    : BigInt(await node("eth_getBalance", address, block));

/** The `{ target, value, data }` of a transaction that pays an asset. */
export function callToPay({ contract }, recipient, amount) {
  if (!contract) return { target: recipient, value: amount, data: "0x" };

  const args = [recipient, amount];
  const data = encodeFunctionData({ abi, functionName: "transfer", args });
  return { target: contract, value: 0n, data };
}

const addressIn = (topic) => `0x${topic.slice(-ADDRESS_DIGITS).toLowerCase()}`;

/** The transfers of listed tokens in some logs. A token is known by its contract alone. */
export const tokenTransfers = ({ tokens }, logs) =>
  logs.flatMap(({ address, topics = [], data }) => {
    const token = tokens.find(
      ({ contract }) => contract === address.toLowerCase(),
    );
    const [word] = WORD.exec(data) ?? [];
    const [topic, from, to] = topics;
    if (!token || !word || topic !== TRANSFER_TOPIC || topics.length !== 3)
      return [];

    return {
      asset: token.asset,
      from: addressIn(from),
      to: addressIn(to),
      amount: BigInt(word),
    };
  });
