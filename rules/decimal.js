// Every amount, price, quantity and rate is a BigInt count of 10^-8 "units".

export const DECIMALS = 8;
export const ONE = 100_000_000n;

const PLAIN_DECIMAL = /^(-?\d{1,30})(?:\.(?=\d)(\d{0,8})0{0,30})?$/;

/** Whether `parseUnits` can read the text: no exponent, and exact at 8 decimals. */
export const isDecimal = (text) =>
  typeof text === "string" && PLAIN_DECIMAL.test(text);

export function parseUnits(text) {
  const parts = typeof text === "string" && PLAIN_DECIMAL.exec(text);
  if (!parts) throw new RangeError(`Not a decimal string: ${text}`);

  const [, whole, fraction = ""] = parts;
  return BigInt(whole + fraction.padEnd(DECIMALS, "0"));
}

/** The API's form of a decimal: no exponent and no trailing zeros. */
export function formatUnits(units) {
  if (units === 0n) return "0";
  if (units < 0n) return `-${formatUnits(-units)}`;

  const digits = units.toString().padStart(DECIMALS + 1, "0");
  const point = digits.length - DECIMALS;
  let end = digits.length;
  while (end > point && digits[end - 1] === "0") end -= 1;

  const whole = digits.slice(0, point);
  return end === point ? whole : `${whole}.${digits.slice(point, end)}`;
}

export const min = (a, b) => (a < b ? a : b);
export const max = (a, b) => (a > b ? a : b);
export const abs = (value) => (value < 0n ? -value : value);
export const compare = (a, b) => Number(a > b) - Number(a < b);
export const clamp = (value, low, high) => min(max(value, low), high);

// "Down" is towards minus infinity and "up" towards plus infinity, for negative values too.
// Divisors and steps are positive.

export const divideDown = (value, divisor) =>
  value >= 0n ? value / divisor : (value - divisor + 1n) / divisor;

export const divideUp = (value, divisor) =>
  value > 0n ? (value + divisor - 1n) / divisor : value / divisor;

export const multiplyDown = (a, b) => divideDown(a * b, ONE);
export const multiplyUp = (a, b) => divideUp(a * b, ONE);

/** a ÷ b where both are units, as units. */
export const ratioDown = (a, b) => divideDown(a * ONE, b);
export const ratioUp = (a, b) => divideUp(a * ONE, b);

// Most values are on their step already, and then no new BigInt is made.

export const roundDownTo = (value, step) =>
  value % step === 0n ? value : divideDown(value, step) * step;

export const roundUpTo = (value, step) =>
  value % step === 0n ? value : divideUp(value, step) * step;
