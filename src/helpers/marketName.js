import i18next from "i18next";

/** `BTC/USDT` for SPOT_BTC_USDT, and `BTC/USDT Perp` for PERP_BTC_USDT. */
export function marketName(symbol) {
  const [type, base, quote] = symbol.split("_");
  return i18next.t(`markets:names.${type.toLowerCase()}`, { base, quote });
}
