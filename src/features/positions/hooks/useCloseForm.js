import { formatUnits, min, parseUnits, roundDownTo } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { orderNotes, positiveUnits, useTradeCode } from "../../trade";
import { closePosition } from "../api";
import { previewClose } from "../exits";
import { useExitContext } from "./useExitContext";
import { useSheetForm } from "./useSheetForm";

/** The quantity as text and as a percent. The one that the user set last stays, and the other follows it. */
function sizeOf(draft, size, lotSize) {
  if (draft.isTyped) {
    const quantity = min(positiveUnits(draft.text) ?? 0n, size);
    return { text: draft.text, percent: Number((quantity * 100n) / size) };
  }

  const quantity = roundDownTo((size * BigInt(draft.percent)) / 100n, lotSize);
  return { text: formatUnits(quantity), percent: draft.percent };
}

export function useCloseForm(sheet) {
  const { t } = useTranslation("positions");
  const { position, instrument, visible } = sheet;
  const inBase = (amount) => formatAmount(amount, { asset: instrument.base });

  const form = useSheetForm(sheet, {
    action: "close",
    blank: { percent: 100, text: "", isTyped: false },
    send: closePosition,
    announce: ({ filledQty, reason }) =>
      t(reason ? "close.doneInPart" : "close.done", {
        size: inBase(filledQty),
        reason,
      }),
  });
  const code = useTradeCode(form.write, visible);
  const context = useExitContext(sheet);

  const size = parseUnits(position.size);
  const { text, percent } = sizeOf(
    form.draft,
    size,
    parseUnits(instrument.lotSize),
  );
  const quantity = positiveUnits(text);
  const { refusal, ...preview } =
    context.market && quantity ? previewClose(quantity, context) : {};
  const isValid = refusal === null;

  function submit() {
    // With no quantity the server closes all of it, even if it has grown since.
    const part = preview.quantity < size && {
      quantity: formatUnits(preview.quantity),
    };
    form.write.submit({ id: position.id, ...part, ...code.body });
  }

  return {
    ...form,
    code,
    text,
    percent,
    preview,
    isValid,
    submit,
    error: form.refusalOf("quantity") ?? refusal?.reason,
    notes: isValid ? orderNotes({ quantity }, preview, instrument) : [],
    changeText: (typed) => form.edit({ text: typed, isTyped: true }),
    changePercent: (chosen) => form.edit({ percent: chosen, isTyped: false }),
  };
}
