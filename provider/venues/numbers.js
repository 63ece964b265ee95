// ccxt speaks in floats. They become exact here, and go no further.

import { DECIMALS, divideDown } from "@tare/rules";

/** Reads the shortest decimal that gives this float, which is what the venue wrote. `divide` rounds what is too fine. */
export function toUnits(value, divide = divideDown) {
  const [mantissa, exponent] = Number(value).toExponential().split("e");
  const [whole, fraction = ""] = mantissa.split(".");
  const digits = BigInt(whole + fraction);
  const shift = BigInt(DECIMALS + Number(exponent) - fraction.length);

  return shift >= 0n ? digits * 10n ** shift : divide(digits, 10n ** -shift);
}
