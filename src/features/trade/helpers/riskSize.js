import { roundUpTo, sizeByRisk } from "@tare/rules";
import i18next from "i18next";

import { CENT, positiveUnits } from "../../../helpers/amounts";
import { formatPrice, formatQuote } from "../../../helpers/formatNumber";

/** The rules' answer to the typed `risk` and `stopLoss`, or null while one of them cannot be read. */
export function sizeTypedRisk(typed, mostLeverage, terms, market, funds) {
  const risk = positiveUnits(typed.risk);
  const stopLoss = positiveUnits(typed.stopLoss);
  if (!risk || !stopLoss) return null;

  return sizeByRisk(terms, { risk, stopLoss, mostLeverage }, market, funds);
}

const FIELD_OF_PROBLEM = {
  wrong_side: "stopLoss",
  liquidated_first: "stopLoss",
  too_small: "risk",
};

/** Why there is no size, as a `message` with the `field` to blame, if any. Undefined if there is a size. */
export function riskProblem(sized, { side }, instrument) {
  if (sized?.refusal) return { message: sized.refusal.reason };
  if (!sized?.problem) return undefined;

  const { problem, price, leastRisk = 0n } = sized;

  return {
    field: FIELD_OF_PROBLEM[problem],
    message: i18next.t(`trade:risk.problems.${problem}`, {
      context: side,
      price: formatPrice(price, instrument),
      least: formatQuote(roundUpTo(leastRisk, CENT), instrument),
    }),
  };
}

export const gapWarning = ({ mostLoss }, { mode }, instrument) =>
  i18next.t("trade:risk.gap", {
    context: mode,
    most: formatQuote(roundUpTo(mostLoss, CENT), instrument),
  });
