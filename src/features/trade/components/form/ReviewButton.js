import { BRACKET_FIELDS, isReduceOnly, statusOf } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { positiveUnits } from "../../../../helpers/amounts";
import { formatAmount, formatQuote } from "../../../../helpers/formatNumber";
import { useMask, useTradingBlock } from "../../../../hooks";
import { FieldError } from "../../../../shared/components";
import { AwaitedPrices, WriteButton } from "../../../../shared/status";
import { isPricedFromBook, zeroField } from "../../helpers/draft";
import { canReview } from "../../helpers/estimates";
import { sideCommand, wordRefusal } from "../../helpers/orderWords";
import { smallestOrder } from "../../helpers/sizing";
import { useFormPreview } from "../../hooks/useFormPreview";

/** Why the order cannot go as it is typed, unless a notice above the form says so. */
const Problem = ({ form, refusal }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const { instrument, draft, terms, peekMarket } = form;

  function findProblem() {
    const zero = zeroField(draft, form.stops);
    if (zero) return t("problems.zero", { name: t(`fields.${zero}`) });

    // A stop's own message stands under its field, which may be out of sight.
    const blamed = (form.riskProblem ?? refusal)?.field;
    if (BRACKET_FIELDS.includes(blamed)) return t(`problems.check.${blamed}`);
    if (form.riskProblem) return form.riskProblem.message;
    if (form.isByRisk && !form.risk) return t("risk.needsStop");

    const least = smallestOrder(terms, peekMarket());
    const comesToNothing =
      draft.quantity === "" && positiveUnits(draft.total) < least.total;
    if (comesToNothing || refusal?.code === "below_min_notional") {
      return t("problems.tooSmall", {
        quantity: formatAmount(least.quantity, { asset: instrument.base }),
        total: formatQuote(least.total, instrument),
      });
    }

    const toldAbove = [
      statusOf(instrument).refusesAll,
      "index_stale",
      "loss_limit_reached",
    ];
    return toldAbove.includes(refusal?.code)
      ? undefined
      : wordRefusal(refusal, mask);
  }

  return <FieldError message={findProblem()} />;
};

/** Goes on to the confirm sheet, or says why the order would be refused. */
export const ReviewButton = ({ form }) => {
  const { instrument, terms, funds, submission } = form;
  const preview = useFormPreview(form);
  const block = useTradingBlock(instrument.symbol, {
    needsBook: isPricedFromBook(terms),
  });
  const reduceOnly = isReduceOnly(terms, funds.position);

  return (
    <>
      <Problem form={form} refusal={submission.refusal ?? preview?.refusal} />
      {form.request && <AwaitedPrices block={block} />}
      <WriteButton
        write={submission.write}
        variant={terms.side}
        label={sideCommand({ ...terms, reduceOnly }, instrument.base)}
        disabled={
          !canReview(preview) ||
          block !== null ||
          (form.isRestricted && !reduceOnly)
        }
        onPress={form.review}
      />
    </>
  );
};
