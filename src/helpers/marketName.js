import { splitSymbol } from "@tare/rules";
import i18next from "i18next";

/** `BTC/USDT` for SPOT_BTC_USDT, and `BTC/USDT Perp` for PERP_BTC_USDT. */
export function marketName(symbol) {
  const { type, base, quote } = splitSymbol(symbol);
  return i18next.t(`markets:names.${type}`, { base, quote });
}
