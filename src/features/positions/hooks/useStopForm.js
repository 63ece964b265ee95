import { closingSide, formatUnits, stopRole } from "@tare/rules";
import i18next from "i18next";
import { useTranslation } from "react-i18next";

import { positiveUnits, toTyped } from "../../../helpers/amounts";
import { formatPrice } from "../../../helpers/formatNumber";
import { useOpenOrders } from "../../../hooks";
import {
  cancelOrder,
  describeChange,
  editOrder,
  lateStopWarning,
  toRulesPosition,
  triggerNote,
  useTradeCode,
} from "../../trade";
import { attachStop } from "../api";
import {
  triggerDirectionOf,
  previewStop,
  STOP_ROLES,
  stopAtDistance,
  stopField,
  stopKind,
  stopsOf,
} from "../helpers/exits";
import { useExitContext } from "./useExitContext";
import { usePositionForm } from "./usePositionForm";

const REQUESTS = {
  attached: attachStop,
  edited: editOrder,
  removed: ({ id }, options) => cancelOrder(id, options),
};

const send = ({ change, ...variables }, options) =>
  REQUESTS[change](variables, options);

function describe({ change, triggerPrice, trailDelta }) {
  if (change === "removed") return i18next.t("positions:stops.requestRemoval");

  return describeChange({ triggerPrice, trailDelta });
}

/** A role other than `shown` under which something has been typed and not saved. */
const unsavedRole = (typed, stops, shown) =>
  STOP_ROLES.find(
    (role) =>
      role !== shown &&
      typed[role]?.trim() &&
      typed[role] !== toTyped(stops[role]?.[stopField(role)]),
  );

/** One stop is saved at a time. The sheet then goes on to any other that was typed, and closes after the last. */
export function useStopForm(sheet) {
  const { t } = useTranslation("positions");
  const { position, instrument, visible } = sheet;
  const { data: orders } = useOpenOrders(position.subaccountId);
  const stops = stopsOf(position, orders);

  const form = usePositionForm(sheet, {
    blank: { role: sheet.values.firstRole ?? "stop_loss" },
    send,
    describe,
    announce: (stop, { change }) =>
      t(`stops.done.${change}`, { name: t(`stops.${stopRole(stop)}.name`) }),
    onSuccess(stop) {
      const saved = stopRole(stop);
      const next = unsavedRole(sheet.values, stops, saved);
      if (!next) return;

      sheet.open({ ...sheet.values, role: next, [saved]: undefined });
      code.field.onChangeText("");
    },
  });
  const code = useTradeCode(form.write, visible);

  const { role } = form.draft;
  const field = stopField(role);
  const existing = stops[role];
  const context = { ...useExitContext(sheet), role, existing };
  const markPrice = context.market?.markPrice;

  const text = form.draft[role] ?? toTyped(existing?.[field]) ?? "";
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

  function findWarnings() {
    const unsaved = unsavedRole(form.draft, stops, role);
    const stop = { ...preview, side: closingSide(position) };

    return [
      isValid && lateStopWarning([stop], toRulesPosition(position), instrument),
      unsaved && t(`stops.${unsaved}.unsaved`),
    ].filter(Boolean);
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
    note: isValid ? triggerNote({ [field]: units }, preview, instrument) : null,
    warning: findWarnings().join("\n"),
    canPickDistance: Boolean(markPrice) && !form.isLocked,
    pickDistance: (percent) =>
      changeText(toTyped(stopAtDistance(percent, context))),
    remove: () => form.write.submit({ change: "removed", id: existing.id }),
  };
}
