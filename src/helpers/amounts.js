import {
  formatUnits,
  isGiven,
  min,
  ONE,
  parseUnits,
  ratioDown,
  readAmount,
  separatorsOf,
} from "@tare/rules";

export const CENT = ONE / 100n;

/** Reads an amount field, in the app's language. */
export const readTyped = (text) => readAmount(text, separatorsOf());

/** What to put in an amount field, for units or a decimal string. */
export const toTyped = (value) =>
  (typeof value === "bigint" ? formatUnits(value) : value)?.replace(
    ".",
    separatorsOf().point,
  );

/** The units of a typed amount, or undefined unless it is above zero. */
export const positiveUnits = (text) => readTyped(text).units || undefined;

/** The units of a decimal string that the API may leave null. */
export const unitsOrNull = (text) => (isGiven(text) ? parseUnits(text) : null);

export const sumOf = (amounts) =>
  amounts.reduce((sum, amount) => sum + amount, 0n);

/** In units: a quarter is 25. */
export const percentOf = (part, whole) =>
  whole > 0n ? ratioDown(part * 100n, whole) : 0n;

/** A whole number up to 100, for a slider or a bar. */
export const wholePercentOf = (part, whole) =>
  whole > 0n ? Number((min(part, whole) * 100n) / whole) : 0;

/** What a subaccount with these balances can spend of an asset, in units. */
export const availableIn = (balances, asset) =>
  parseUnits(balances.find((row) => row.asset === asset)?.available ?? "0");
