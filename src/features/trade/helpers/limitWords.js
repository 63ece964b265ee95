import { COLLATERAL, HOUR_MS, LOOSENING_DELAY_MS } from "@tare/rules";
import i18next from "i18next";

import { formatAmount } from "../../../helpers/formatNumber";

export const LIMIT_NAMES = ["dailyLoss", "maxLeverage"];

export const LOOSENING_HOURS = LOOSENING_DELAY_MS / HOUR_MS;

/** The value of a subaccount's `dailyLoss` or `maxLeverage`. */
export function wordLimit(limit, value) {
  if (value === null) return i18next.t("trade:limits.none");

  return limit === "dailyLoss"
    ? formatAmount(value, { asset: COLLATERAL })
    : i18next.t("trade:leverage.value", { leverage: value });
}
