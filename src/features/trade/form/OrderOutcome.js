import { previewOrder } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { Button } from "../../../shared/components";
import { useLiveMarket } from "../hooks/useRulesMarket";
import { sideName } from "../orderWords";
import { EstimateRows } from "./EstimateRows";
import { isSound } from "./estimates";
import { Problem } from "./Problem";

// Each of these has a notice of its own above the form.
const TOLD_ABOVE = ["market_halted", "index_stale"];

/** What the order would do, and the button that goes on to confirm it. The form's only part that follows the market. */
export const OrderOutcome = ({ form }) => {
  const { t } = useTranslation("trade");
  const { instrument, mode, draft, request, account, funds } = form;
  const { write, refusal: serverRefusal } = form.submission;

  const canPreview = request && account.isLoaded && write.isOnline;
  const market = useLiveMarket(canPreview ? instrument : null);
  const preview = market && previewOrder(request, market, funds);

  const refusal = serverRefusal ?? preview?.refusal;
  const order = { mode, side: draft.side };

  return (
    <>
      <EstimateRows
        small
        order={order}
        preview={preview}
        instrument={instrument}
      />
      {refusal && !TOLD_ABOVE.includes(refusal.code) && (
        <Problem message={refusal.reason} />
      )}

      <Button
        variant={draft.side}
        label={t("form.submit", {
          side: sideName(order),
          base: instrument.base,
        })}
        busy={write.isSending}
        disabled={!write.canSubmit || !isSound(preview)}
        onPress={form.review}
      />
    </>
  );
};
