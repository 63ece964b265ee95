import { attempt, formatUnits, planTrigger, stopReference } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { positiveUnits, toTyped } from "../../../helpers/amounts";
import { useOpenPositions, useSheet, useSheetForm } from "../../../hooks";
import { queryKeys } from "../../../services";
import { showToast } from "../../../shared/components";
import { editStop } from "../api";
import { takes } from "../helpers/draft";
import { triggerNote } from "../helpers/orderNotes";
import { describeStopChange } from "../helpers/orderWords";
import { toRulesPosition } from "../helpers/rulesInput";
import { lateStopWarning } from "../helpers/warnings";
import { useLiveMarket } from "./useRulesMarket";
import { useTradeCode } from "./useTradeCode";

export const stopEditName = (order) => `editStop:${order.id}`;

export function useStopEdit({ order, instrument }) {
  const { t } = useTranslation("trade");
  const { id, type, mode, side, triggerDirection } = order;
  const field = takes(type, "trailDelta") ? "trailDelta" : "triggerPrice";
  const name = stopEditName(order);

  const sheet = useSheet(name, { text: toTyped(order[field]) });
  const { visible, values, write, change, close } = useSheetForm(
    sheet,
    editStop,
    {
      name,
      invalidates: [queryKeys.openOrders()],
      describe: describeStopChange,
      onSuccess: () => showToast(t("editStop.done")),
    },
  );
  const code = useTradeCode(write, visible);
  const market = useLiveMarket(visible ? instrument : null);
  const { data: positions } = useOpenPositions(order.subaccountId);
  const position = positions?.find(
    (open) => open.symbol === order.symbol && open.mode === mode,
  );

  const units = positiveUnits(values.text);
  const edited = { type, mode, side, triggerDirection, [field]: units };
  const { refusal, result: planned } =
    market && units ? attempt(() => planTrigger(edited, market)) : {};

  return {
    field,
    visible,
    text: values.text,
    write,
    code,
    close,
    watchedPrice: market && stopReference(market, mode),
    error: write.errorOf(field) ?? refusal?.reason,
    note: planned && triggerNote(edited, planned, instrument),
    warning:
      planned &&
      position &&
      lateStopWarning(
        [{ side, ...planned }],
        toRulesPosition(position),
        instrument,
      ),
    canSave: code.isReady && Boolean(planned),
    save: () =>
      write.submit({ id, [field]: formatUnits(planned[field]), ...code.body }),
    changeText: (text) => change({ text }),
  };
}
