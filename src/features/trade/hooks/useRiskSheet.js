import { MODES } from "@tare/rules";

import { useSheet } from "../../../hooks";
import { mostLeverage } from "../helpers/draft";
import { riskProblem, sizeTypedRisk } from "../helpers/riskSize";
import { useLiveMarket } from "./useRulesMarket";

export const RISK_SHEET = "sizeByRisk";

/** Tries a risk and a stop against the live book. `apply` hands them to the order form, which goes on following it. */
export function useRiskSheet(form) {
  const { instrument, mode, typedTerms, funds } = form;
  const sheet = useSheet(RISK_SHEET, { risk: "", stopLoss: "" });
  const market = useLiveMarket(sheet.visible ? instrument : null);

  const sized =
    market &&
    sizeTypedRisk(sheet.values, mostLeverage(form), typedTerms, market, funds);

  function apply() {
    form.edit({
      ...sheet.values,
      hasStops: true,
      stopUnit: "price",
      ...(MODES[mode].hasPositions && { leverage: sized.terms.leverage }),
    });
    sheet.close();
  }

  return {
    ...sheet,
    sized: sized?.terms && sized,
    problem: riskProblem(sized, typedTerms, instrument),
    apply,
  };
}
