import { maxQuantity, min, parseUnits, previewOrder } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { CODE_FIELD } from "../../../services";
import { Notice, Sheet } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { OrderReview } from "../components/OrderReview";
import { TradeCodeStep } from "../components/TradeCodeStep";
import { bodyOf } from "../helpers/draft";
import { hasFigures } from "../helpers/estimates";
import { useLiveMarket } from "../hooks/useRulesMarket";
import { useTradeCode } from "../hooks/useTradeCode";

function quantityToShow(
  { draft, funds, submission: { request, write } },
  market,
) {
  if (write.isUnsettled) return parseUnits(write.variables.quantity);
  if (draft.sizedBy !== "percent") return request.quantity;

  // Without this, an order for 100% would be refused whenever the price moved against it while the sheet was open.
  return min(request.quantity, maxQuantity(request, market, funds));
}

export const ConfirmOrderSheet = ({ form }) => {
  const { t } = useTranslation("trade");
  const { instrument, account, funds } = form;
  const { request, write, close } = form.submission;

  const isOpen = request !== null;
  const code = useTradeCode(write, isOpen);
  const market = useLiveMarket(isOpen ? instrument : null);
  const preview =
    market &&
    previewOrder(
      { ...request, quantity: quantityToShow(form, market) },
      market,
      funds,
    );

  function confirm() {
    write.submit({
      subaccountId: account.subaccount.id,
      symbol: instrument.symbol,
      ...bodyOf(request, preview),
      ...code.body,
    });
  }

  const footer = (
    <>
      {write.canSubmit && (
        <Notice tone="error" message={preview?.refusal?.reason} />
      )}
      <WriteStatus write={write} ownFields={[CODE_FIELD]} />
      {!write.isChecking && (
        <>
          <TradeCodeStep code={code} onLeave={close} />
          <WriteButton
            write={write}
            variant={form.draft.side}
            label={t("confirm.submit")}
            disabled={!code.isReady || !hasFigures(preview)}
            onPress={confirm}
          />
        </>
      )}
    </>
  );

  return (
    <Sheet
      visible={isOpen}
      title={t("confirm.title")}
      gap={10}
      footer={footer}
      onClose={close}
    >
      <OrderReview
        request={request}
        preview={preview}
        instrument={instrument}
        subaccount={account.subaccount}
      />
    </Sheet>
  );
};
