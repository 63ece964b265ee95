import { formatOf, FORMATS } from "./networks/index.js";
import { cleanPasted } from "./pasted.js";
import { explain } from "./problems.js";
import { findToken } from "./tokens.js";

// Any other problem means that the text has the chosen network's form, and is no other network's.
const FOREIGN_PROBLEMS = ["malformed", "bad_character"];

/** Nobody holds a key to one repeated byte, or to a small number such as 0x0…dEaD. */
const isKeyless = (account) =>
  account.every((byte) => byte === account[0]) ||
  account.slice(0, -2).every((byte) => byte === 0);

function decodeAs(format, text) {
  if (text === "") return { problem: "empty" };
  if (/\s/.test(text)) return { problem: "inner_space" };

  const decoded = format.decode(text);
  if (!FOREIGN_PROBLEMS.includes(decoded.problem)) return decoded;

  const other = Object.values(FORMATS).find(
    ({ decode }) => decode(text).address,
  );
  return other ? { problem: "wrong_network", otherName: other.name } : decoded;
}

/**
 * Checks a withdrawal address. The answer is `{ address }` in canonical form, or `{ problem, refusal }`.
 * `terms` name the `network`. Their `tokens` are the listed `{ asset, network, contract }`, whose contracts are refused.
 */
export function readAddress(input, terms) {
  const format = formatOf(terms);
  const decoded = decodeAs(format, cleanPasted(input));
  if (decoded.problem) return explain(decoded, format);

  const { address, account } = decoded;
  if (
    (account && isKeyless(account)) ||
    format.burnAddresses.includes(address)
  ) {
    return explain({ problem: "burn_address" }, format);
  }

  const token = findToken(address, terms);
  if (token)
    return explain({ problem: "token_contract", asset: token.asset }, format);

  return { address };
}

/** Why a good address, as it was typed, may still hold a typing mistake: a code, or null if it has a checksum. */
export const doubtAbout = (input, terms) =>
  formatOf(terms).decode(cleanPasted(input)).doubt ?? null;
