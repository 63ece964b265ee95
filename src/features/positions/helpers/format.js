import { abs, ONE } from "@tare/rules";
import i18next from "i18next";

import { CENT } from "../../../helpers/amounts";
import { formatPrice, formatRounded } from "../../../helpers/formatNumber";

const withMoreDigitsBelow = (limit) => (units, options) => {
  const isSmall = units !== 0n && abs(units) < limit;
  return formatRounded(units, { decimals: isSmall ? 4 : 2, ...options });
};

/** Fees, funding and interest are often a few cents or less, so a small one gets four decimals. */
export const formatCharge = withMoreDigitsBelow(ONE);

/** In cents, unless that would show a gain or a loss as nothing. */
export const formatPnl = (units) =>
  withMoreDigitsBelow(CENT)(units, { signed: true });

/** A long whose margin covers its whole cost has no liquidation price. */
export const formatLiquidation = ({ liquidationPrice }, instrument) =>
  liquidationPrice === null
    ? i18next.t("positions:figures.none")
    : formatPrice(liquidationPrice, instrument);
