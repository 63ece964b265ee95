import { formatUnits, ONE, parseUnits } from "@tare/rules";

/** The exact price of a whole number of ticks, as a decimal string. */
export const priceOfTicks = (ticks, { tickSize }) =>
  formatUnits(BigInt(ticks) * parseUnits(tickSize));

/** An indicator's value in units, to be shown; null where it has none. */
export const unitsOfValue = (value) =>
  Number.isFinite(value) ? BigInt(Math.round(value * Number(ONE))) : null;
