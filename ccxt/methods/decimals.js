import { BadRequest, Precise } from "ccxt";

const DECIMAL = /^(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;
export const EXCHANGE_DECIMALS = 8;

/** 0.3 − 0.1 is 0.19999999999999998, which would be cut down to one lot less than was meant. */
function withoutNoise(number) {
  if (Number(number.toFixed(EXCHANGE_DECIMALS)) === number) return number;

  return Number(Number(number.toFixed(12)).toPrecision(15));
}

/** A number or a numeric string as a decimal string with no exponent. Undefined if none is given. */
export function toDecimal(value, name) {
  if (value === undefined || value === null) return undefined;

  const text = String(
    typeof value === "number" ? withoutNoise(value) : value,
  ).trim();
  if (!DECIMAL.test(text)) {
    throw new BadRequest(
      `tare needs ${name} as a number such as 12.5, with no sign or comma, not "${text}"`,
    );
  }

  return new Precise(text).toString();
}

/** The same, cut down to what a balance can hold. */
export const toMoney = (value, name) =>
  Precise.stringDiv(toDecimal(value, name), "1", EXCHANGE_DECIMALS);
