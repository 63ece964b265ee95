import {
  COLLATERAL,
  formatUnits,
  liquidationPrice,
  parseUnits,
  removableMargin,
  staleIndexRefusal,
} from "@tare/rules";
import { useTranslation } from "react-i18next";

import { positiveUnits } from "../../../helpers/amounts";
import { formatAmount, formatQuote } from "../../../helpers/formatNumber";
import { useIsIndexStale } from "../../../hooks";
import { useAvailable } from "../../../shared/subaccounts";
import { toRulesPosition, useMarkPrice } from "../../trade";
import { changeMargin } from "../api";
import { usePositionForm } from "./usePositionForm";

function previewChange(held, change, { tickSize }) {
  const margin = held.margin + change;
  return {
    margin,
    liquidationPrice: liquidationPrice(
      { ...held, margin },
      parseUnits(tickSize),
    ),
  };
}

export function useMarginForm(sheet) {
  const { t } = useTranslation("positions");
  const { position, instrument } = sheet;

  const form = usePositionForm(sheet, {
    blank: { direction: "add", text: "" },
    send: changeMargin,
    describe: (sent) =>
      t("margin.request", {
        amount: formatAmount(sent.amount, { asset: COLLATERAL, signed: true }),
      }),
    announce: ({ margin }) =>
      t("margin.done", { margin: formatQuote(margin, instrument) }),
  });
  const available = useAvailable(position.subaccountId, COLLATERAL);
  const markPrice = useMarkPrice(position);
  const isIndexStale = useIsIndexStale(position.symbol);

  const { direction, text } = form.draft;
  const isAdding = direction === "add";
  const held = toRulesPosition(position);
  const removable = markPrice
    ? removableMargin(held, parseUnits(markPrice))
    : 0n;
  const most = isAdding ? available : removable;
  const amount = positiveUnits(text) ?? 0n;
  const change = isAdding ? amount : -amount;

  function findProblem() {
    if (!isAdding && isIndexStale) return staleIndexRefusal().reason;
    if (amount > most)
      return t(`margin.${direction}.tooMuch`, {
        most: formatAmount(most, { asset: COLLATERAL }),
      });
    return undefined;
  }

  const problem = findProblem();
  const isValid = amount > 0n && !problem;

  return {
    ...form,
    most,
    isValid,
    // While a request is unsettled the position may already hold its amount, which must not count twice.
    preview:
      isValid && !form.isLocked
        ? previewChange(held, change, instrument)
        : null,
    error: form.isLocked
      ? undefined
      : (form.write.errorOf("amount") ?? problem),
    fillMost: () => form.edit({ text: formatUnits(most ?? 0n) }),
    submit: () =>
      form.write.submit({ id: position.id, amount: formatUnits(change) }),
  };
}
