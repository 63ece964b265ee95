import { parseUnits, roundToDecimals } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { percentOf } from "../../../helpers/amounts";
import {
  directionColor,
  formatSignedPercent,
  formatUsd,
} from "../../../helpers/formatNumber";
import { useMask, usePreference } from "../../../hooks";

/**
 * Gives `gainOf(usd, capital)`: the `value` and `color` in which to show a gain or loss, with its rate if it was made
 * on some capital. Hidden balances also hide which of the two it is.
 */
export function useGain() {
  const { t } = useTranslation("performance");
  const mask = useMask();
  const [isHidden] = usePreference("hideBalances");

  return (usd, capital) => {
    const units = typeof usd === "bigint" ? usd : parseUnits(usd);
    const amount = formatUsd(units, { signed: true });
    const rate = capital > 0n && formatSignedPercent(percentOf(units, capital));

    return {
      value: mask(rate ? t("withRate", { amount, rate }) : amount),
      color: isHidden ? "muted" : directionColor(roundToDecimals(units, 2)),
    };
  };
}
