import {
  bandCentre,
  bandEdge,
  closingSide,
  formatUnits,
  Refusal,
} from "@tare/rules";
import { useTranslation } from "react-i18next";

import {
  peekTicker,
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

/** Gives `review(positions)`, which fixes the positions to close and the price limit of each. */
export function useCloseAllOpener(subaccountId) {
  const open = useSheetOpener(sheetName(subaccountId));
  const { data: instruments = [] } = useInstruments();
  const { data: settings } = useSettings();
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
      closes: positions.map((position) => ({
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

export function useCloseAll(subaccountId) {
  const { t } = useTranslation("positions");
  const sheet = useSheet(sheetName(subaccountId), { closes: [] });

  const form = useSheetForm(sheet, closePositions, {
    name: sheetName(subaccountId),
    invalidates: CHANGED_BY_TRADING,
    describe: ({ positions }) =>
      t("closeAll.submit", { count: positions.length }),
    onSuccess({ items }) {
      const problems = items.map(problemOf).filter(Boolean);

      showToast(
        problems.length === 0
          ? t("closeAll.done", { count: items.length })
          : t("closeAll.doneInPart", {
              count: problems.length,
              reason: problems[0],
            }),
      );
    },
  });
  const code = useTradeCode(form.write, sheet.visible);
  const { closes } = sheet.values;

  return {
    ...form,
    code,
    closes,
    submit: () => form.write.submit({ positions: closes, ...code.body }),
  };
}
