import { base58, bech32, bech32m } from "@scure/base";
import { decodeVersioned } from "./base58.js";

const SEGWIT_PREFIX = /^(?:bc|tb|bcrt)1/i;
const OUTSIDE_BECH32 = /[^02-9ac-hj-np-zAC-HJ-NP-Z]/u;
const LEGACY_SHAPE = /^[123mn].{24,34}$/;
const MAINNET_VERSIONS = [0x00, 0x05];
const TESTNET_VERSIONS = [0x6f, 0xc4];

// Any other parameter may offer several ways to pay, of which the payer takes one.
const SINGLE_PARAMETERS = ["amount", "label", "message", "pop"];

// Outputs of any other version or length are unspendable, or spendable by anyone.
const PROGRAM_BYTES_BY_VERSION = { 0: [20, 32], 1: [32] };

/** BIP 173 and BIP 350. */
function decodeSegwit(text) {
  const data = text.replace(SEGWIT_PREFIX, "");
  const [character] = OUTSIDE_BECH32.exec(data) ?? [];
  if (character) return { problem: "bad_character", character };

  const address = text.toLowerCase();
  if (text !== address && text !== text.toUpperCase()) {
    return { problem: "mixed_case" };
  }

  // "q" is witness version 0, the only one that keeps the older checksum.
  const coder = /^q/i.test(data) ? bech32 : bech32m;
  const decoded = coder.decodeUnsafe(address);
  if (!decoded) return { problem: "checksum" };
  if (decoded.prefix !== "bc") return { problem: "testnet" };

  const [version, ...programWords] = decoded.words;
  const program = coder.fromWordsUnsafe(programWords);
  if (!program?.length) return { problem: "malformed" };
  if (!PROGRAM_BYTES_BY_VERSION[version]?.includes(program.length)) {
    return { problem: "undefined_witness" };
  }

  return { address, account: program };
}

function decode(text) {
  if (SEGWIT_PREFIX.test(text)) return decodeSegwit(text);
  if (!LEGACY_SHAPE.test(text)) return { problem: "malformed" };

  const decoded = decodeVersioned(text, base58);
  if (decoded.problem || MAINNET_VERSIONS.includes(decoded.version)) {
    return decoded;
  }

  const isTestnet = TESTNET_VERSIONS.includes(decoded.version);
  return { problem: isTestnet ? "testnet" : "malformed" };
}

/** BIP 321. A request with no address can only be paid in another way, such as over Lightning. */
function readRequest(path, parameters) {
  const recipient = path || (parameters.get("bc") ?? parameters.get("tb"));
  if (!recipient) return { problem: "unsupported_request" };

  return { recipient, amount: parameters.get("amount") };
}

export const bitcoin = {
  name: "Bitcoin",
  coin: "BTC",
  family: "bitcoin",
  schemes: ["bitcoin"],
  burnAddresses: [
    "1BitcoinEaterAddressDontSendf59kuE",
    "1CounterpartyXXXXXXXXXXXXXXXUWLpVr",
  ],
  knownTokens: [],
  decode,
  readRequest,
  mayRepeat: (parameter) => !SINGLE_PARAMETERS.includes(parameter),
};
