import { max, parseUnits, roundToDecimals } from "@tare/rules";

const toCents = (units) => roundToDecimals(units, 2);

/**
 * What consecutive days come to, in units. The four figures are in cents and add up as they are shown. `capital` is
 * the most that was ever put in, on which a rate is fair. `curve` is the PnL at the start and after each day.
 */
export function sumDays(days) {
  const closing = parseUnits(days.at(-1).totalUsd);
  const curve = [0n];
  let netDeposits = 0n;
  let mostDeposited = 0n;

  for (const day of days) {
    const deposited = netDeposits + parseUnits(day.depositsUsd);

    mostDeposited = max(mostDeposited, deposited);
    netDeposits += parseUnits(day.netDepositsUsd);
    curve.push(curve.at(-1) + parseUnits(day.pnlUsd));
  }
  const opening = closing - netDeposits - curve.at(-1);

  // The PnL and the closing value also stand elsewhere, so the odd cent of rounding goes to the other two.
  const pnl = toCents(curve.at(-1));
  const putIn = toCents(closing) - pnl;
  const shownDeposits = toCents(opening) === 0n ? putIn : toCents(netDeposits);

  return {
    opening: putIn - shownDeposits,
    netDeposits: shownDeposits,
    pnl,
    closing: toCents(closing),
    capital: opening + mostDeposited,
    curve,
  };
}

export const hasHeldAnything = (days) =>
  days.some((day) =>
    [day.totalUsd, day.netDepositsUsd, day.pnlUsd].some((usd) => usd !== "0"),
  );
