import { previewOrder } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useMask, useTradingBlock } from "../../../hooks";
import { CODE_FIELD } from "../../../services";
import { Notice, Sheet } from "../../../shared/components";
import {
  AwaitedPrices,
  WriteButton,
  WriteStatus,
} from "../../../shared/status";
import { OrderReview } from "./OrderReview";
import { TradeCodeStep } from "./TradeCodeStep";
import { boundsOf, isPricedFromBook } from "../helpers/draft";
import { wordRefusal } from "../helpers/orderWords";
import { useLiveMarket } from "../hooks/useRulesMarket";
import { useTradeCode } from "../hooks/useTradeCode";

/** The review stands still. Only this follows the market, to warn once it has moved beyond the order's bounds. */
const Footer = ({ submission: { shown, write, visible, confirm, close } }) => {
  const { t } = useTranslation("trade");
  const { request, preview, instrument, funds } = shown;

  const mask = useMask();
  const code = useTradeCode(write, visible);
  const block = useTradingBlock(instrument.symbol, {
    needsBook: isPricedFromBook(request),
  });
  const { refusal } = previewOrder(
    { ...request, ...boundsOf(request, preview) },
    useLiveMarket(instrument),
    funds,
  );

  return (
    <>
      {write.canSubmit && (
        <Notice tone="error" message={wordRefusal(refusal, mask)} />
      )}
      <WriteStatus write={write} ownFields={[CODE_FIELD]} />
      {!write.isChecking && !write.canRetry && (
        <>
          <AwaitedPrices block={block} />
          <TradeCodeStep code={code} onLeave={close} />
          <WriteButton
            write={write}
            variant={request.side}
            label={t("confirm.submit")}
            disabled={!code.isReady || block !== null}
            onPress={() => confirm(code.body)}
          />
        </>
      )}
    </>
  );
};

export const ConfirmOrderSheet = ({ submission }) => {
  const { t } = useTranslation("trade");

  return (
    <Sheet
      visible={submission.visible}
      title={t("confirm.title")}
      gap={10}
      footer={<Footer submission={submission} />}
      onClose={submission.close}
    >
      <OrderReview {...submission.shown} />
    </Sheet>
  );
};
