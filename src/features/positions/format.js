import { abs, ONE } from "@tare/rules";
import i18next from "i18next";

import { formatPrice, formatRounded } from "../../helpers/formatNumber";
import { formatDate, formatTime } from "../../helpers/formatTime";

/** Fees, funding and interest are often under a cent, so a small one gets four decimals. */
export function formatCharge(units, options) {
  const isSmall = units !== 0n && abs(units) < ONE;
  return formatRounded(units, { decimals: isSmall ? 4 : 2, ...options });
}

/** A long whose margin covers its whole cost has no liquidation price. */
export const formatLiquidation = ({ liquidationPrice }, instrument) =>
  liquidationPrice === null
    ? i18next.t("positions:figures.none")
    : formatPrice(liquidationPrice, instrument);

/** `7 Jan 2027, 18:49:24` */
export const formatMoment = (time) =>
  `${formatDate(time)}, ${formatTime(time)}`;
