import { keccak_256 } from "@noble/hashes/sha3.js";
import { ascii, hex } from "@scure/base";

const SHAPE = /^0x[0-9a-z]{40}$/i;
const REQUEST_PATH =
  /^(?:pay-)?([^@/]*)(?:@(\d{1,20}|0x[0-9a-f]{1,16}))?(?:\/(.*))?$/i;
const ETHER_DECIMALS = 18;

/** ERC-55: a letter is a capital where the same digit of the address's hash is 8 or more. */
function withChecksum(digits) {
  const hash = hex.encode(keccak_256(ascii.decode(digits)));

  return digits.replace(/[a-f]/g, (letter, index) =>
    hash[index] >= "8" ? letter.toUpperCase() : letter,
  );
}

function decode(text) {
  if (!SHAPE.test(text)) return { problem: "malformed" };

  const typed = text.slice(2);
  const [character] = /[^0-9a-f]/i.exec(typed) ?? [];
  if (character) return { problem: "bad_character", character };

  // An address all in one letter case carries no checksum.
  const digits = typed.toLowerCase();
  const checksummed = withChecksum(digits);
  if (![checksummed, digits, digits.toUpperCase()].includes(typed)) {
    return { problem: "checksum" };
  }

  return {
    address: `0x${checksummed}`,
    account: hex.decode(digits),
    doubt: typed === checksummed ? null : "typed_without_checksum",
  };
}

function readTokenTransfer(contract, parameters) {
  const alsoSendsEther = Number(parameters.get("value") ?? 0) !== 0;
  if (alsoSendsEther) return { problem: "unsupported_request" };
  if (!parameters.has("address")) return { problem: "malformed_request" };

  return {
    recipient: parameters.get("address"),
    token: contract,
    atomicAmount: parameters.get("uint256"),
  };
}

/** ERC-681. In a token transfer the path names the contract, and `address` the recipient. */
function readRequest(ownChainId, path, parameters) {
  const [, target, chainId = ownChainId, method] =
    REQUEST_PATH.exec(path) ?? [];
  if (!target) return { problem: "malformed_request" };

  if (Number(chainId) !== ownChainId) {
    return { problem: "wrong_chain", chainId: String(BigInt(chainId)) };
  }

  if (method === "transfer") return readTokenTransfer(target, parameters);

  const callsContract = ["address", "uint256", "data"].some((name) =>
    parameters.has(name),
  );
  if (method || callsContract) return { problem: "unsupported_request" };

  // Wallets older than ERC-681 write `amount`, in ether.
  return {
    recipient: target,
    atomicAmount: parameters.get("value"),
    amount: parameters.get("amount"),
  };
}

export const evmFormat = ({
  name,
  chainId,
  coin,
  tokenStandard = "ERC-20",
  knownTokens = [],
}) => ({
  name,
  chainId,
  coin,
  coinDecimals: ETHER_DECIMALS,
  tokenStandard,
  family: "evm",
  schemes: ["ethereum"],
  burnAddresses: [
    "0xdEad000000000000000000000000000000000000",
    "0xdEAD000000000000000042069420694206942069",
  ],
  knownTokens,
  decode,
  readRequest: (path, parameters) => readRequest(chainId, path, parameters),
});
