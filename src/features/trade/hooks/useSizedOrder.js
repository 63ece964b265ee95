import { canSizeByRisk, requestOf, stopsOf, termsOf } from "../helpers/draft";
import { riskProblem, sizeTypedRisk } from "../helpers/riskSize";
import { sizeOf } from "../helpers/sizing";
import { asText } from "./useFormPreview";
import { useRepaintWith } from "./useRulesMarket";

/** The order that a draft comes to. The market renders the caller only by changing a size that follows it. */
export function useSizedOrder(typed, desk, funds, peekMarket) {
  const { instrument, position } = desk;
  const typedTerms = termsOf(typed, desk);
  const isByRisk =
    typed.sizedBy === "risk" && canSizeByRisk(typed, typedTerms, position);

  function workOut() {
    const market = peekMarket();
    const { leverage = 1 } = typedTerms;
    const risk = isByRisk
      ? sizeTypedRisk(typed, leverage, typedTerms, market, funds)
      : null;
    const terms = { ...typedTerms, ...risk?.terms };

    return { risk, terms, size: sizeOf(typed, terms, market, funds) };
  }

  useRepaintWith(instrument, () => {
    if (typed.sizedBy === "quantity") return false;

    const { risk, size } = workOut();
    return isByRisk ? asText(risk?.terms ?? risk) : size.quantity;
  });

  const { risk, terms, size } = workOut();
  const draft = { ...typed, ...size };
  const stops = stopsOf(draft, terms, position);

  return {
    draft,
    typedTerms,
    terms,
    stops,
    isByRisk,
    risk,
    riskProblem: riskProblem(risk, terms, instrument),
    request: requestOf(draft, terms, stops),
  };
}
