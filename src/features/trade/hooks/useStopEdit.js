import { attempt, formatUnits, planTrigger, stopReference } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { positiveUnits } from "../../../helpers/amounts";
import { useDraft, useWrite } from "../../../hooks";
import { queryKeys } from "../../../services";
import { showToast } from "../../../shared/components";
import { editStop } from "../api";
import { describeStopChange } from "../helpers/orderWords";
import { useLiveMarket } from "./useRulesMarket";
import { useTradeCode } from "./useTradeCode";

export function useStopEdit({ order, instrument, visible, onClose }) {
  const { t } = useTranslation("trade");
  const { id, type, mode, side, triggerDirection } = order;
  const field = type === "trailing_stop" ? "trailDelta" : "triggerPrice";
  const [{ text }, changeDraft, clearDraft] = useDraft(`editStop:${id}`, {
    text: order[field],
  });

  function close() {
    onClose();
    clearDraft();
  }

  const write = useWrite(editStop, {
    name: `editStop:${id}`,
    invalidates: [queryKeys.openOrders()],
    describe: describeStopChange,
    onSuccess() {
      close();
      showToast(t("editStop.done"));
    },
  });
  const code = useTradeCode(write, visible);
  const market = useLiveMarket(visible ? instrument : null);

  const units = positiveUnits(text);
  const edited = { type, mode, side, triggerDirection, [field]: units };
  const { refusal } =
    market && units ? attempt(() => planTrigger(edited, market)) : {};

  return {
    field,
    text,
    write,
    code,
    close,
    watchedPrice: market && stopReference(market, mode),
    error: write.errorOf(field) ?? refusal?.reason,
    canSave: code.isReady && Boolean(units) && !refusal,
    save: () => write.submit({ id, [field]: formatUnits(units), ...code.body }),

    changeText(typed) {
      changeDraft({ text: typed });
      write.clearError();
    },
  };
}
