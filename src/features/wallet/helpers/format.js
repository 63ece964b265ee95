import { describeNetwork, parseUnits } from "@tare/rules";
import i18next from "i18next";

import { formatPercent } from "../../../helpers/formatNumber";

const SMALLEST_SHARE = parseUnits("0.1");

export const formatShare = (percent) =>
  percent > 0n && percent < SMALLEST_SHARE
    ? `<${formatPercent(SMALLEST_SHARE)}`
    : formatPercent(percent, { decimals: 1 });

/** `Tron`, or `Tron (TRC-20)` for a token with a `contract` there. */
export function formatNetwork(terms) {
  const { name, tokenStandard } = describeNetwork(terms);

  return terms.contract && tokenStandard
    ? i18next.t("wallet:tokenNetwork", { name, tokenStandard })
    : name;
}
