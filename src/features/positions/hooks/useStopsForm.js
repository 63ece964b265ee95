import { closingSide, formatUnits, positionStopTerms } from "@tare/rules";
import i18next from "i18next";
import { useTranslation } from "react-i18next";

import { positiveUnits, toTyped, unitsOrNull } from "../../../helpers/amounts";
import {
  formatAmount,
  formatPercent,
  formatPrice,
} from "../../../helpers/formatNumber";
import { useOpenOrders } from "../../../hooks";
import {
  lateStopWarning,
  toRulesPosition,
  triggerNote,
  useTradeCode,
} from "../../trade";
import { setStops } from "../api";
import {
  breakEvenPrice,
  previewStop,
  STOP_FIELDS,
  stopAtDistance,
  stopsOf,
} from "../helpers/exits";
import { useExitContext } from "./useExitContext";
import { usePositionForm } from "./usePositionForm";

const describe = (sent) =>
  STOP_FIELDS.filter((field) => field in sent)
    .map((field) =>
      i18next.t(sent[field] ? "positions:stops.set" : "positions:stops.none", {
        name: i18next.t(`positions:stops.${field}.name`),
        value: (field === "trailDelta" ? formatPercent : formatAmount)(
          sent[field],
        ),
      }),
    )
    .join(" · ");

function explain(refusal, field, { position, market }) {
  if (refusal?.code !== "would_trigger" || field === "trailDelta")
    return refusal?.reason;

  const { triggerDirection } = positionStopTerms(position, field);
  return i18next.t(`positions:stops.${field}.wrongSide.${triggerDirection}`, {
    mark: formatPrice(market.markPrice, market.instrument),
  });
}

/** One field of the form. Its `change` is what to send: a decimal, null to remove the stop, or undefined. */
function readField(field, typed, existing, context) {
  const saved = unitsOrNull(existing?.trailDelta ?? existing?.triggerPrice);
  const text = typed ?? toTyped(saved) ?? "";
  const units = positiveUnits(text);
  const { refusal, ...figures } =
    context.market && units ? previewStop(field, units, existing, context) : {};
  const preview = refusal === null ? figures : null;
  const read = { field, text, existing, preview, isValid: true };

  if (text.trim() === "") return { ...read, change: existing && null };
  if (units === saved) return read;
  if (!preview)
    return {
      ...read,
      isValid: false,
      problem: explain(refusal, field, context),
    };

  const terms = positionStopTerms(context.position, field, units);
  return {
    ...read,
    change: formatUnits(preview.trailDelta ?? preview.triggerPrice),
    note: triggerNote(terms, preview, context.market.instrument),
  };
}

/** All of a position's stops, saved together. Only those that the user has changed are sent. */
export function useStopsForm(sheet) {
  const { t } = useTranslation("positions");
  const { position, instrument, visible } = sheet;
  const { data: orders } = useOpenOrders(position.subaccountId);
  const context = useExitContext(sheet);

  const form = usePositionForm(sheet, {
    send: setStops,
    describe,
    announce: () => t("stops.done"),
  });
  const code = useTradeCode(form.write, visible);

  const existing = stopsOf(position, orders);
  const stops = STOP_FIELDS.map((field) =>
    readField(field, form.draft[field], existing[field], context),
  );
  const changed = stops.filter(({ change }) => change !== undefined);
  const planned = stops
    .filter(({ preview }) => preview)
    .map(({ preview }) => ({ ...preview, side: closingSide(position) }));

  const fill = (field, units) => form.edit({ [field]: toTyped(units) });

  return {
    ...form,
    code,
    stops,
    changed,
    isValid: changed.length > 0 && stops.every(({ isValid }) => isValid),
    warning: lateStopWarning(planned, toRulesPosition(position), instrument),
    canPick: Boolean(context.market?.markPrice) && !form.isLocked,
    pickDistance: (field, percent) =>
      fill(field, stopAtDistance(field, percent, context)),
    pickBreakEven: () => fill("stopLoss", breakEvenPrice(context)),
    submit: () =>
      form.write.submit({
        id: position.id,
        ...Object.fromEntries(
          changed.map(({ field, change }) => [field, change]),
        ),
        ...code.body,
      }),
  };
}
