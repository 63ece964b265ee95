import { formatUnits, parseUnits, roundDownTo } from "@tare/rules";
import { useTranslation } from "react-i18next";

import {
  positiveUnits,
  wholePercentOf,
  toTyped,
} from "../../../helpers/amounts";
import { formatAmount } from "../../../helpers/formatNumber";
import { useMask, useTradingBlock } from "../../../hooks";
import {
  endReason,
  orderNotes,
  restingOrderWarnings,
  useTradeCode,
  withPriceLimit,
} from "../../trade";
import { closePosition } from "../api";
import { previewClose } from "../helpers/exits";
import { useExitContext } from "./useExitContext";
import { usePositionForm } from "./usePositionForm";

/** The quantity as text and as a percent. 100% stays the whole position, whatever becomes of its size. */
function sizeOf({ text, percent, isTyped }, size) {
  if (!isTyped)
    return { text: percent === 100 ? toTyped(size) : text, percent };

  return { text, percent: wholePercentOf(positiveUnits(text) ?? 0n, size) };
}

export function useCloseForm(sheet) {
  const { t } = useTranslation("positions");
  const { position, instrument, visible } = sheet;
  const mask = useMask();

  const form = usePositionForm(sheet, {
    blank: { percent: 100, text: "", isTyped: false },
    send: closePosition,
    describe: (sent) =>
      withPriceLimit(
        t(sent.quantity ? "close.requestPart" : "close.requestAll", {
          size: formatAmount(sent.quantity, { asset: instrument.base }),
        }),
        sent,
      ),
    announce: (order) =>
      t(order.reason ? "close.doneInPart" : "close.done", {
        size: mask(formatAmount(order.filledQty, { asset: instrument.base })),
        reason: endReason(order),
      }),
  });
  const code = useTradeCode(form.write, visible);
  const context = useExitContext(sheet);
  const block = useTradingBlock(position.symbol, { needsBook: visible });

  const size = parseUnits(position.size);
  const toLots = (units) => roundDownTo(units, parseUnits(instrument.lotSize));
  const { text, percent } = sizeOf(form.draft, size);
  const quantity = positiveUnits(text);
  const { refusal, ...preview } =
    visible && !block && quantity ? previewClose(quantity, context) : {};

  // This phone's copy of the book may be missing or old, and must never keep anyone in a position. So only a
  // bad quantity blocks a close, and the server judges the rest.
  const quantityProblem =
    refusal?.field === "quantity" ? refusal.reason : undefined;

  function findWarning() {
    if (block === "silent") return t("close.unpriced");
    if (refusal === null)
      return [
        ...orderNotes({ quantity }, preview, instrument),
        ...restingOrderWarnings(preview, instrument),
      ].join("\n");
    return quantityProblem || form.write.error ? undefined : refusal?.reason;
  }

  function submit() {
    // With no quantity the server closes all of it, even if it has grown since.
    const part = quantity < size && { quantity: formatUnits(toLots(quantity)) };
    const limit = preview.limitPrice && {
      worstPrice: formatUnits(preview.limitPrice),
    };

    form.write.submit({ id: position.id, ...part, ...limit, ...code.body });
  }

  function changePercent(chosen) {
    const part = toLots((size * BigInt(chosen)) / 100n);
    form.edit({ percent: chosen, text: toTyped(part), isTyped: false });
  }

  return {
    ...form,
    code,
    text,
    percent,
    preview,
    submit,
    changePercent,
    isValid: Boolean(quantity) && !quantityProblem,
    error: form.write.errorOf("quantity") ?? quantityProblem,
    warning: findWarning(),
    changeText: (typed) => form.edit({ text: typed, isTyped: true }),
  };
}
