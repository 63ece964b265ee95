import { DECIMALS, ONE } from "../decimal.js";

const DECIMAL = /^(?=\.?\d)(\d*)(?:\.(\d*))?$/;
const SCIENTIFIC = /^(?=\.?\d)(\d*)(?:\.(\d+))?(?:e[+ ]?(\d{1,2}))?$/i;
const MAX_AMOUNT = 1_000_000_000_000n * ONE;

/** The digits times 10^places, or null if that would drop anything but zeros. */
function shiftDigits(digits, places) {
  if (places >= 0) return digits + "0".repeat(places);

  return /[1-9]/.test(digits.slice(places))
    ? null
    : `0${digits.slice(0, places)}`;
}

function toUnits(digits, decimals) {
  const units = shiftDigits(digits, DECIMALS - decimals);
  if (units === null) return { problem: "too_precise" };

  const amount = BigInt(units);
  if (amount > MAX_AMOUNT) return { problem: "bad_amount" };

  // Wallets write 0 when the payee named no amount.
  return { amount: amount === 0n ? null : amount };
}

/** An amount in whole coins, such as BIP 21's `0.01`. */
export function readCoinAmount(text) {
  const [matched, whole, fraction = ""] = DECIMAL.exec(text) ?? [];
  if (!matched) return { problem: "bad_amount" };

  return toUnits(whole + fraction, fraction.length);
}

/** A count of an asset's smallest pieces, such as ERC-681's `2.5e7`. */
export function readAtomicAmount(text, decimals) {
  const [matched, whole, fraction = "", exponent = "0"] =
    SCIENTIFIC.exec(text) ?? [];
  if (!matched) return { problem: "bad_amount" };

  const pieces = shiftDigits(
    whole + fraction,
    Number(exponent) - fraction.length,
  );
  if (pieces === null) return { problem: "too_precise" };

  return toUnits(pieces, decimals);
}
