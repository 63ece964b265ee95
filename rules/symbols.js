import { COLLATERAL } from "./trading/index.js";

export const SYMBOL_PATTERN = /^(SPOT|PERP)_[A-Z\d]+_[A-Z\d]+$/;

/** `SPOT_BTC_USDT` for the type "spot" and the base "BTC". */
export const symbolOf = (type, base, quote = COLLATERAL) =>
  `${type.toUpperCase()}_${base}_${quote}`;

export function splitSymbol(symbol) {
  const [type, base, quote] = symbol.split("_");

  return { type: type.toLowerCase(), base, quote };
}
