// What a pasted text may stand for. It comes out of mails, chats and explorers, with whatever stood around it.

import { asciiDigits, normalizeCode, normalizeEmail } from "@tare/rules";
import { ID_PATTERN } from "../../records/index.js";

const UUID_DIGITS = 32;

const AROUND = /^[\s"'“”‘’`<([#]+|[\s"'“”‘’`>)\].,;:]+$/g;
// In a payment request, a chain's number follows the @.
const EMAIL = /[^\s<>()[\]:;,"“”]+@(?!\d+(?:[/?]|$))[^\s<>()[\]:;,"“”?]*/;
const UUID = /\b[\da-f]{8}(?:-?[\da-f]{4}){3}-?[\da-f]{12}\b/;
// The start of one or, as the app shortens it, "1b9d6bcd…4bed".
const PART_OF_UUID = /^([\da-f]{8}[\da-f-]{0,23})(?:\.{3}([\da-f]+))?$/;
const LONG_RUN = /[a-z\d]{25,}/g;

function idRangeOf(text) {
  const [whole] = UUID.exec(text) ?? [];
  const [, start = whole, end = ""] = PART_OF_UUID.exec(text) ?? [];
  const digits = start?.replaceAll("-", "");

  return (
    digits && [
      digits.padEnd(UUID_DIGITS, "0"),
      digits.padEnd(UUID_DIGITS, "f"),
      end,
    ]
  );
}

/** An address or a hash may be in a link, written in groups, or lack its 0x. */
function runsOf(text) {
  const runs = [...(text.match(LONG_RUN) ?? []), text.replace(/\s/g, "")];
  const bare = runs.map((run) => run.replace(/^0x/, ""));

  return [...new Set([...bare, ...bare.map((run) => `0x${run}`)])];
}

/** Each reading of the text, or nothing where it cannot be read that way. */
export function readTerms(pasted) {
  const text = asciiDigits(pasted.normalize("NFKC"))
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .replace(AROUND, "")
    .toLowerCase();
  const [email] = EMAIL.exec(text) ?? [];
  if (email) return { emailStart: normalizeEmail(email.replace(AROUND, "")) };
  if (text === "") return {};

  return {
    emailStart: text,
    idRange: idRangeOf(text),
    recordId: ID_PATTERN.test(text) && text,
    referralCode: normalizeCode(text),
    runs: runsOf(text),
    name: text,
  };
}
