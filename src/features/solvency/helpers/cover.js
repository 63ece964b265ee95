import { backingOf, ONE, parseUnits, roundDownTo } from "@tare/rules";

import { formatPercent, UNKNOWN } from "../../../helpers/formatNumber";

export const shortfallOf = (total) =>
  parseUnits(total.liabilities) - backingOf(total);

export const isShort = (total) => shortfallOf(total) > 0n;

/** Rounded down, so that no shortfall reads 100%. */
export function formatCover(total) {
  const owed = parseUnits(total.liabilities);
  if (owed <= 0n) return UNKNOWN;

  const percent = (backingOf(total) * 100n * ONE) / owed;
  return formatPercent(roundDownTo(percent, ONE / 100n), { decimals: 2 });
}
