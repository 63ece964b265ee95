import { formatUnits, stopRole } from "@tare/rules";
import i18next from "i18next";
import { useTranslation } from "react-i18next";

import { positiveUnits } from "../../../helpers/amounts";
import { formatPrice } from "../../../helpers/formatNumber";
import { useOpenOrders } from "../../../hooks";
import {
  cancelOrder,
  describeStopChange,
  editStop,
  orderNotes,
  useTradeCode,
} from "../../trade";
import { attachStop } from "../api";
import {
  triggerDirectionOf,
  previewStop,
  stopAtDistance,
  stopField,
  stopKind,
  stopsOf,
} from "../helpers/exits";
import { useExitContext } from "./useExitContext";
import { usePositionForm } from "./usePositionForm";

const REQUESTS = {
  attached: attachStop,
  edited: editStop,
  removed: ({ id }, options) => cancelOrder(id, options),
};

const send = ({ change, ...variables }, options) =>
  REQUESTS[change](variables, options);

function describe({ change, triggerPrice, trailDelta }) {
  if (change === "removed") return i18next.t("positions:stops.requestRemoval");

  return describeStopChange({ triggerPrice, trailDelta });
}

export function useStopForm(sheet) {
  const { t } = useTranslation("positions");
  const { position, instrument, visible } = sheet;

  const form = usePositionForm(sheet, {
    blank: { role: sheet.values.firstRole ?? "stop_loss" },
    send,
    describe,
    announce: (stop, { change }) =>
      t(`stops.done.${change}`, { name: t(`stops.${stopRole(stop)}.name`) }),
  });
  const code = useTradeCode(form.write, visible);
  const { data: orders } = useOpenOrders(position.subaccountId);

  const { role } = form.draft;
  const field = stopField(role);
  const existing = stopsOf(position, orders)[role];
  const context = { ...useExitContext(sheet), role, existing };
  const markPrice = context.market?.markPrice;

  const text = form.draft[role] ?? existing?.[field] ?? "";
  const units = positiveUnits(text);
  const { refusal, ...preview } =
    context.market && units ? previewStop(units, context) : {};
  const isValid = refusal === null;

  function explainRefusal() {
    if (refusal?.code !== "would_trigger" || role === "trailing_stop")
      return refusal?.reason;

    return t(`stops.${role}.wrongSide.${triggerDirectionOf(position, role)}`, {
      mark: formatPrice(markPrice, instrument),
    });
  }

  function submit() {
    const target = existing
      ? { change: "edited", id: existing.id }
      : { change: "attached", id: position.id, ...stopKind(position, role) };

    form.write.submit({
      ...target,
      [field]: formatUnits(preview[field]),
      ...code.body,
    });
  }

  const changeText = (typed) => form.edit({ [role]: typed });

  return {
    ...form,
    code,
    role,
    field,
    existing,
    text,
    preview,
    isValid,
    submit,
    changeText,
    error: form.write.errorOf(field) ?? explainRefusal(),
    notes: isValid
      ? orderNotes(
          { quantity: preview.quantity, [field]: units },
          preview,
          instrument,
        )
      : [],
    canPickDistance: Boolean(markPrice) && !form.isLocked,
    pickDistance: (percent) =>
      changeText(formatUnits(stopAtDistance(percent, context))),
    remove: () => form.write.submit({ change: "removed", id: existing.id }),
  };
}
