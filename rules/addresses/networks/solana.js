import { base58 } from "@scure/base";
import { decodeBase58 } from "./base58.js";

const SHAPE = /^.{32,44}$/;
const KEY_BYTES = 32;
const MAX_MEMO_LENGTH = 120;

/** There is no checksum. Keys off the curve are accepted, because smart wallets have them. */
function decode(text) {
  if (!SHAPE.test(text)) return { problem: "malformed" };

  const decoded = decodeBase58(text, base58);
  if (decoded.problem) return decoded;
  if (decoded.bytes.length !== KEY_BYTES) return { problem: "malformed" };

  return {
    address: text,
    account: decoded.bytes,
    doubt: "network_without_checksum",
  };
}

function readMemo(text) {
  if (!text) return { memo: null };

  const hasControlCharacter = [...text].some((character) => character < " ");
  if (hasControlCharacter || text.length > MAX_MEMO_LENGTH) {
    return { problem: "bad_memo", maxLength: MAX_MEMO_LENGTH };
  }

  return { memo: text };
}

/**
 * Solana Pay. A link asks the wallet to sign a transaction. A merchant finds the payment by its
 * `reference`, which a withdrawal cannot carry.
 */
function readRequest(path, parameters) {
  if (/^https?[:%]/i.test(path) || parameters.has("reference")) {
    return { problem: "unsupported_request" };
  }

  return {
    recipient: path,
    token: parameters.get("spl-token"),
    amount: parameters.get("amount"),
    memo: parameters.get("memo"),
  };
}

export const solana = {
  name: "Solana",
  coin: "SOL",
  tokenStandard: "SPL",
  family: "solana",
  schemes: ["solana"],
  burnAddresses: [
    "1nc1nerator11111111111111111111111111111111",
    "TokenkegQfeZyiNwAJbNbGKPFXCWuBvf9Ss623VQ5DA",
    "TokenzQdBNbLqP5VEhdkAS6EPFLC1PHnBqCXEpPxuEb",
    "ATokenGPvbdGVxr1b2hvZbsiqW5xWH25efTNsLJA8knL",
  ],
  knownTokens: [
    { asset: "USDT", contract: "Es9vMFrzaCERmJfrF4H2FYD4KCoNkY11McCe8BenwNYB" },
    { asset: "USDC", contract: "EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v" },
    {
      asset: "wSOL",
      contract: "So11111111111111111111111111111111111111112",
    },
  ],
  decode,
  readMemo,
  readRequest,
};
