import { sha256 } from "@noble/hashes/sha2.js";

const CHECKSUM_BYTES = 4;

// Bitcoin's and XRP's alphabets hold the same 58 characters, in different orders.
const OUTSIDE_ALPHABET = /[^1-9A-HJ-NP-Za-km-z]/u;

export function decodeBase58(text, coder) {
  const [character] = OUTSIDE_ALPHABET.exec(text) ?? [];
  if (character) return { problem: "bad_character", character };

  return { bytes: coder.decode(text) };
}

export function decodeBase58Check(text, coder) {
  const decoded = decodeBase58(text, coder);
  if (decoded.problem) return decoded;

  const bytes = decoded.bytes.slice(0, -CHECKSUM_BYTES);
  const checksum = decoded.bytes.slice(-CHECKSUM_BYTES);
  const hash = sha256(sha256(bytes));
  const matches = checksum.every((byte, index) => byte === hash[index]);

  return matches ? { bytes } : { problem: "checksum" };
}

/** The common form of an address: one version byte, a 20-byte account and a checksum. */
export function decodeVersioned(text, coder) {
  const decoded = decodeBase58Check(text, coder);
  if (decoded.problem) return decoded;
  if (decoded.bytes.length !== 21) return { problem: "malformed" };

  return {
    address: text,
    version: decoded.bytes[0],
    account: decoded.bytes.slice(1),
  };
}
