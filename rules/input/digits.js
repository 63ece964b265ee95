const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode keeps each script's digits in a run from 0 to 9. Some runs follow each other without a gap. */
function valueOf(digit) {
  const codePoint = digit.codePointAt(0);
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) before += 1;

  return before % 10;
}

/** The text with every script's decimal digits, such as ٤٢, ۴۲, ४२ or ４２, written as 0 to 9. */
export const asciiDigits = (text) => text.replace(FOREIGN_DIGITS, valueOf);
