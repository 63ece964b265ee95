import {
  closingSide,
  COLLATERAL,
  formatUnits,
  limitBeyond,
  liquidationPrice,
  parseUnits,
  removableMargin,
  roundDownTo,
  staleIndexRefusal,
} from "@tare/rules";
import { useTranslation } from "react-i18next";

import { CENT, positiveUnits, toTyped } from "../../../helpers/amounts";
import {
  formatAmount,
  formatBrief,
  formatQuote,
} from "../../../helpers/formatNumber";
import { useIsIndexStale, useMask } from "../../../hooks";
import { useAvailable } from "../../../shared/subaccounts";
import {
  lateStopWarning,
  toRulesPosition,
  useMarkPrice,
  useOwnOrders,
  waitingStops,
} from "../../trade";
import { changeMargin } from "../api";
import { usePositionForm } from "./usePositionForm";

const MARK_DRIFT_RATE = parseUnits("0.002");

/** What can be removed at this mark, and the `most` to offer: what still can once the mark has drifted the wrong way. */
function removalLimits(held, markPrice) {
  if (!markPrice) return { limit: 0n, most: 0n };

  const mark = parseUnits(markPrice);
  const drifted = limitBeyond(mark, MARK_DRIFT_RATE, closingSide(held), 1n);

  return {
    limit: removableMargin(held, mark),
    most: roundDownTo(removableMargin(held, drifted), CENT),
  };
}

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
  const mask = useMask();

  const form = usePositionForm(sheet, {
    blank: { direction: "add", text: "" },
    send: changeMargin,
    describe: (sent) =>
      t("margin.request", {
        amount: formatAmount(sent.amount, { asset: COLLATERAL, signed: true }),
      }),
    announce: ({ margin }) =>
      t("margin.done", { margin: mask(formatQuote(margin, instrument)) }),
  });
  const available = useAvailable(position.subaccountId, COLLATERAL);
  const markPrice = useMarkPrice(position);
  const isIndexStale = useIsIndexStale(position.symbol);
  const stops = waitingStops(useOwnOrders(instrument), position);

  const { direction, text } = form.draft;
  const isAdding = direction === "add";
  const held = toRulesPosition(position);
  const { limit, most } = isAdding
    ? { limit: available, most: available }
    : removalLimits(held, markPrice);
  const amount = positiveUnits(text) ?? 0n;
  const change = isAdding ? amount : -amount;

  function findProblem() {
    if (!isAdding && isIndexStale) return staleIndexRefusal().reason;
    if (amount > limit)
      return t(`margin.${direction}.tooMuch`, {
        most: mask(formatBrief(most, { asset: COLLATERAL })),
      });
    return undefined;
  }

  const problem = findProblem();
  const isValid = amount > 0n && !problem;

  // While a request is unsettled the position may already hold its amount, which must not count twice.
  const preview =
    isValid && !form.isLocked ? previewChange(held, change, instrument) : null;

  return {
    ...form,
    most,
    isValid,
    preview,
    warning:
      preview && lateStopWarning(stops, { ...held, ...preview }, instrument),
    error: form.isLocked
      ? undefined
      : (form.write.errorOf("amount") ?? problem),
    fillMost: () => form.edit({ text: toTyped(most) }),
    submit: () =>
      form.write.submit({ id: position.id, amount: formatUnits(change) }),
  };
}
