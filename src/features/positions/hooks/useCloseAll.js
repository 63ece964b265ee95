import {
  bandCentre,
  bandEdge,
  closingSide,
  formatUnits,
  Refusal,
} from "@tare/rules";
import differenceBy from "lodash/differenceBy";
import { useTranslation } from "react-i18next";

import {
  peekTicker,
  useExchange,
  useInstruments,
  useSettings,
  useSheet,
  useSheetForm,
  useSheetOpener,
  useTradingBlock,
} from "../../../hooks";
import { CHANGED_BY_TRADING, showToast } from "../../../services";
import { endReason, toRulesMarket, useTradeCode } from "../../trade";
import { closePositions } from "../api";

const sheetName = (subaccountId) => `closeAll:${subaccountId}`;

/** Gives `review(positions)`, which fixes the positions to close, as many as one request takes, and the price limit of each. */
export function useCloseAllOpener(subaccountId) {
  const open = useSheetOpener(sheetName(subaccountId));
  const { data: instruments = [] } = useInstruments();
  const { data: settings } = useSettings();
  const { limits } = useExchange();
  const block = useTradingBlock(null, { needsBook: false });

  // Old prices must keep nobody in a position, so without live ones the exchange's own limit is the only one.
  function limitOf(position) {
    const { symbol } = position;
    const instrument = instruments.find((each) => each.symbol === symbol);
    const ticker = peekTicker(symbol);
    if (block || !instrument || !ticker?.isWatched) return undefined;

    const market = toRulesMarket({ instrument, settings, ticker });
    const centre = bandCentre(market);
    return centre
      ? formatUnits(bandEdge(market, centre, closingSide(position)))
      : undefined;
  }

  return (positions) =>
    open({
      closes: positions.slice(0, limits.maxPositionsClosed).map((position) => ({
        id: position.id,
        worstPrice: limitOf(position),
      })),
    });
}

/** Why a position is still open, or null. One that had ended already is no problem. */
function problemOf({ order, error }) {
  if (order) return order.reason && endReason(order);

  return error.code === "not_found" ? null : Refusal.from(error).reason;
}

/** `positions` are those open now. Any beyond the limit, or opened since the review, are left out. */
export function useCloseAll(subaccountId, positions) {
  const { t } = useTranslation("positions");
  const sheet = useSheet(sheetName(subaccountId), { closes: [] });
  const countLeftOut = (closes) => differenceBy(positions, closes, "id").length;

  function outcomeOf(items, leftOutCount) {
    const problems = items.map(problemOf).filter(Boolean);
    const rest = t("closeAll.rest", { count: leftOutCount });

    if (problems.length > 0) {
      const stillOpen = t("closeAll.doneInPart", {
        count: problems.length,
        reason: problems[0],
      });
      return leftOutCount > 0 ? `${stillOpen} ${rest}` : stillOpen;
    }

    return leftOutCount > 0
      ? `${t("closeAll.doneSoFar", { count: items.length })} ${rest}`
      : t("closeAll.done", { count: items.length });
  }

  const form = useSheetForm(sheet, closePositions, {
    name: sheetName(subaccountId),
    invalidates: CHANGED_BY_TRADING,
    describe: (sent) => t("closeAll.submit", { count: sent.positions.length }),
    onSuccess: ({ items }, sent) =>
      showToast(outcomeOf(items, countLeftOut(sent.positions))),
  });
  const code = useTradeCode(form.write, sheet.visible);
  const { closes } = sheet.values;

  return {
    ...form,
    code,
    closes,
    leftOutCount: countLeftOut(closes),
    submit: () => form.write.submit({ positions: closes, ...code.body }),
  };
}
