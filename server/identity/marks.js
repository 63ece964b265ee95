// A mark is a keyed digest of something in a document. Equal things have equal marks, and without the key a mark
// tells nothing.

import anyAscii from "any-ascii";

const MARK_BYTES = 16;
const MOST_WORDS = 8;

const WRITTEN_WITHOUT_SPACES = /[\p{Script=Han}\p{Script=Hangul}]/gu;

/** It changes with the key, so that a former key opens nothing. */
export const markOf = (vault, ...parts) =>
  vault
    .formsOf(vault.digest(`identity ${parts.join(" ")}`))
    .at(-1)
    .toString("hex", 0, MARK_BYTES);

/** In plain Latin letters: "Łukasz O’Brien-Müller" has lukasz, obrien and muller. */
function wordsOf(name) {
  const plain = anyAscii(
    name.normalize().replace(WRITTEN_WITHOUT_SPACES, " $& "),
  )
    .toLowerCase()
    .replace(/['`]/g, "");
  const words = [...new Set(plain.match(/[a-z\d]+/g))];

  return words.toSpliced(MOST_WORDS - 1, words.length - MOST_WORDS);
}

const endsOf = (words) => words.toSpliced(1, words.length - 2);

const pairsOf = (words) =>
  words.flatMap((word, at) => words.slice(at + 1).map((next) => [word, next]));

const nameMark = (vault, words) => markOf(vault, "name", ...words.toSorted());

/**
 * A name has a mark for each word and each pair of words, so that two common words are found as fast as a rare one.
 * A person is a date of birth with the whole name, or with its first and last word, in any order.
 */
export async function marksOf(vault, { legalName, dateOfBirth, photos }) {
  const words = wordsOf(legalName);
  const marks = [
    ...[...words.map((word) => [word]), ...pairsOf(words)].map((some) => ({
      kind: "name",
      mark: nameMark(vault, some),
    })),
    ...[words, endsOf(words)].map((some) => ({
      kind: "person",
      mark: markOf(vault, "person", dateOfBirth, ...some.toSorted()),
    })),
  ];

  for (const { image } of photos) {
    const hash = Buffer.from(await crypto.subtle.digest("SHA-256", image));
    const mark = markOf(vault, "photo", hash.toString("hex"));
    marks.push({ kind: "photo", mark });
  }
  return marks;
}

/** The marks that a name with all these words has. */
export function marksOfSearch(vault, text) {
  const words = wordsOf(text);

  return (words.length > 2 ? pairsOf(words) : [words]).map((some) =>
    nameMark(vault, some),
  );
}
