import { abs, DECIMALS, ONE, roundToDecimals } from "@tare/rules";
import i18next from "i18next";

import { CENT, sumOf } from "../../../helpers/amounts";
import { formatPrice, formatRounded } from "../../../helpers/formatNumber";

const moreDecimalsBelow = (limit) => (units) =>
  units !== 0n && abs(units) < limit ? 4 : 2;

/** Fees, funding and interest are often a few cents or less, so a small one gets four decimals. */
const chargeDecimals = moreDecimalsBelow(ONE);

/** In cents, unless that would show a gain or a loss as nothing. */
const pnlDecimals = moreDecimalsBelow(CENT);

export const formatCharge = (
  units,
  { decimals = chargeDecimals(units), signed } = {},
) => formatRounded(units, { decimals, signed });

export const formatPnl = (units, { decimals = pnlDecimals(units) } = {}) =>
  formatRounded(units, { decimals, signed: true });

/** The decimals with which a PnL and its charges, as shown, come to their net as shown. Undefined if their usual ones do. */
export function decimalsToAddUp(pnl, charges) {
  const net = pnl - sumOf(charges);
  const asNet = (units) => roundToDecimals(units, pnlDecimals(net));

  return [undefined, 4, DECIMALS].find((decimals) => {
    const shown = (units, usual) =>
      roundToDecimals(units, decimals ?? usual(units));
    const paid = sumOf(charges.map((charge) => shown(charge, chargeDecimals)));

    return asNet(shown(pnl, pnlDecimals) - paid) === asNet(net);
  });
}

/** A long whose margin covers its whole cost has no liquidation price. */
export const formatLiquidation = ({ liquidationPrice }, instrument) =>
  liquidationPrice === null
    ? i18next.t("positions:figures.none")
    : formatPrice(liquidationPrice, instrument);
