import { useTranslation } from "react-i18next";

import { useTradingBlock } from "../../../../hooks";
import { FieldError } from "../../../../shared/components";
import { AwaitedPrices, WriteButton } from "../../../../shared/status";
import { hasFigures } from "../../helpers/estimates";
import { sideName } from "../../helpers/orderWords";
import { useFormPreview } from "../../hooks/useFormPreview";

// Each of these has a notice of its own above the form.
const TOLD_ABOVE = ["market_halted", "index_stale"];

/** Goes on to the confirm sheet, or says why the order would be refused. */
export const ReviewButton = ({ form }) => {
  const { t } = useTranslation("trade");
  const { instrument, mode, draft, submission } = form;
  const preview = useFormPreview(form);
  const block = useTradingBlock(instrument.symbol, {
    needsBook: draft.type === "market",
  });
  const refusal = submission.refusal ?? preview?.refusal;

  return (
    <>
      {refusal && !TOLD_ABOVE.includes(refusal.code) && (
        <FieldError message={refusal.reason} />
      )}
      {form.request && <AwaitedPrices block={block} />}
      <WriteButton
        write={submission.write}
        variant={draft.side}
        label={t("form.submit", {
          side: sideName({ mode, side: draft.side }),
          base: instrument.base,
        })}
        disabled={!hasFigures(preview) || block !== null}
        onPress={form.review}
      />
    </>
  );
};
