import { DECIMALS, formatUnits, parseUnits } from "../decimal.js";
import { asciiDigits } from "./digits.js";

const MAX_WHOLE_DIGITS = 13;
const SPACING = /[\s'’]/g;
const WESTERN_OR_INDIAN_GROUPS =
  /^[1-9]\d{0,2}(?:(?:,\d{3})+|(?:,\d{2})+,\d{3})$/;

const isGrouped = (whole, mark) =>
  WESTERN_OR_INDIAN_GROUPS.test(whole.split(mark).join(","));

/** Full-width, Arabic and Persian keypads send their own digits and marks. */
const toAscii = (text) =>
  asciiDigits(text).replace(/[．٫]/g, ".").replace(/[，٬]/g, ",");

function toAmount(whole, fraction) {
  const digits = whole.replace(/^0+/, "");
  const decimals = fraction.replace(/0+$/, "");

  if (!/^\d+$/.test(whole + fraction)) return { problem: "not_a_number" };
  if (digits.length > MAX_WHOLE_DIGITS) return { problem: "too_large" };
  if (decimals.length > DECIMALS) return { problem: "too_precise" };

  return { units: parseUnits(`${digits || "0"}.${decimals || "0"}`) };
}

/**
 * Reads an amount as people type or paste it. The answer is `{ units }`, or a `problem`: `empty`,
 * `not_a_number`, `too_large`, `too_precise`, or `ambiguous` with both `readings`.
 *
 * `point` is the language's decimal mark, and alone it is always that. The other mark, alone before three digits
 * ("1,800" in English), could be either, and is never guessed.
 */
export function readAmount(input, { point = "." } = {}) {
  const text = toAscii(input).replace(SPACING, "");
  if (/^[.,]?$/.test(text)) return { problem: "empty" };

  const markAt = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  if (markAt < 0) return toAmount(text, "");

  const mark = text[markAt];
  const otherMark = mark === "." ? "," : ".";
  const whole = text.slice(0, markAt);
  const fraction = text.slice(markAt + 1);

  if (whole.includes(otherMark)) {
    if (whole.includes(mark) || !isGrouped(whole, otherMark)) {
      return { problem: "not_a_number" };
    }
    return toAmount(whole.split(otherMark).join(""), fraction);
  }

  if (whole.includes(mark)) {
    if (!isGrouped(text, mark)) return { problem: "not_a_number" };
    return toAmount(text.split(mark).join(""), "");
  }

  if (mark !== toAscii(point) && isGrouped(text, mark)) {
    const readings = [
      toAmount(whole, fraction),
      toAmount(whole + fraction, ""),
    ];
    return {
      problem: "ambiguous",
      readings: readings.map(({ units }) =>
        formatUnits(units).replace(".", point),
      ),
    };
  }

  return toAmount(whole, fraction);
}
