// Finds the addresses in a list, however it was saved. An address is a long run of letters and digits, so columns,
// quotes, headers and the prose of a sanctions list need no rules of their own.

import { setImmediate as letOthersRun } from "node:timers/promises";
import { formatOf, NETWORKS, Refusal } from "@tare/rules";

const MOST_ADDRESSES = 100_000;

/** About a millisecond's work. */
const ADDRESSES_PER_TURN = 20;
const LINES_PER_TURN = 500;

const UNSEEN = /[\0\p{Default_Ignorable_Code_Point}]/gu;
const LINE = /([^\r\n]*)(?:\r*\n|\r|$)/g;
// "#12,0x…" is a numbered row.
const COMMENT = /^[\s"]*(?:#(?!\d+\b)|\/\/)/;
// The short ones are the start of an address that was cut off or broken in two.
const CANDIDATE = /(?<![a-z\d])(?:[a-z\d]{20,}|(?:0x|bc1)[a-z\d]+)/gi;
const LONG_WORD = /^[a-z]{20,24}$|^\d+$/i;
const LONGEST_ADDRESS = 100;

const EVM = /^0x[\da-f]{40}$/i;
const HEXADECIMAL = /^(?:0x)?[\da-f]+$/i;
const BECH32 = /^bc1/i;
// The shapes of Bitcoin's, XRP's, Tron's and Solana's Base58.
const BASE58 = /^(?:[13r][a-z1-9]{32,33}|t[a-z1-9]{33}|[a-z1-9]{43,44})$/i;

const OTHER_FORMATS = NETWORKS.map((network) => formatOf({ network })).filter(
  ({ family }) => family !== "evm",
);

/** Its checksum went with its letter case, but it still matches the address that it was. */
const isFlattened = (text) =>
  BASE58.test(text) &&
  !HEXADECIMAL.test(text) &&
  !BECH32.test(text) &&
  [text.toLowerCase(), text.toUpperCase()].includes(text);

/** Gives `{ address }` or `{ problem }`. */
function readCandidate(text) {
  if (text.length > LONGEST_ADDRESS) return { problem: "unknown_format" };
  if (EVM.test(text) || isFlattened(text)) return { address: text };

  // An X-address of XRP has the usual one inside.
  const { recipient = text } = formatOf({ network: "xrp" }).readRequest(
    BECH32.test(text) ? text.toLowerCase() : text,
    new Map(),
  );
  const readings = OTHER_FORMATS.map(({ decode }) => decode(recipient));
  const isMistyped = readings.some(({ problem }) => problem === "checksum");

  return (
    readings.find(({ address }) => address) ?? {
      problem: isMistyped ? "checksum" : "unknown_format",
    }
  );
}

/**
 * Gives the distinct `addresses`, how many were `repeated`, how many `linesWithout` had text but nothing like an
 * address, and as `skipped` each `{ line, text, problem }` that looks like one and is left out.
 */
export async function readAddressList(list) {
  const byFolded = new Map();
  const skipped = [];
  let line = 0;
  let linesWithout = 0;
  let seen = 0;

  for (const [, saved] of list.matchAll(LINE)) {
    const content = saved.replace(UNSEEN, "").normalize("NFKC");
    const isComment = COMMENT.test(content);
    const seenBefore = seen;
    line += 1;

    for (const [text] of content.matchAll(CANDIDATE)) {
      if (LONG_WORD.test(text)) continue;

      seen += 1;
      if (seen > MOST_ADDRESSES)
        throw new Refusal("list_too_long", { limit: MOST_ADDRESSES });
      if (seen % ADDRESSES_PER_TURN === 0) await letOthersRun();

      const { address, problem } = isComment
        ? { problem: "comment" }
        : readCandidate(text);
      if (problem)
        skipped.push({ line, text: text.slice(0, LONGEST_ADDRESS), problem });
      else if (!byFolded.has(address.toLowerCase()))
        byFolded.set(address.toLowerCase(), address);
    }

    if (seen === seenBefore && /[\p{L}\d]/u.test(content)) linesWithout += 1;
    if (line % LINES_PER_TURN === 0) await letOthersRun();
  }

  return {
    addresses: [...byFolded.values()],
    repeated: seen - skipped.length - byFolded.size,
    linesWithout,
    skipped,
  };
}
