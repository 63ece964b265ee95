import { modesOf, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { marketName } from "../../../helpers/marketName";
import { peekTicker, useInstruments, useSelectedMarket } from "../../../hooks";
import { showToast } from "../../../shared/components";

const MODES = ["spot", "margin", "perp"];

const tradesIn = (mode) => (instrument) => modesOf(instrument).includes(mode);

const volumeOf = ({ symbol }) =>
  parseUnits(peekTicker(symbol)?.volume24h ?? "0");

const mostTraded = (instruments) =>
  instruments.reduce((most, next) =>
    volumeOf(next) > volumeOf(most) ? next : most,
  );

/** The Trade tab's instrument and mode, which always fit each other. */
export function useTradeMarket() {
  const { t } = useTranslation("trade");
  const { symbol, mode: chosenMode, selectMarket } = useSelectedMarket();
  const query = useInstruments();

  const instruments = query.data ?? [];
  const instrument =
    instruments.find((listed) => listed.symbol === symbol) ?? instruments[0];
  const ownModes = instrument ? modesOf(instrument) : MODES;

  function changeMode(mode) {
    const candidates = instruments.filter(tradesIn(mode));
    const next =
      candidates.find(({ base }) => base === instrument.base) ??
      mostTraded(candidates);

    if (next.base !== instrument.base) {
      showToast(
        t("otherMarket", {
          mode: t(`modes.${mode}`),
          base: instrument.base,
          market: marketName(next.symbol),
        }),
      );
    }
    selectMarket({ symbol: next.symbol, mode });
  }

  return {
    query,
    instrument,
    mode: ownModes.includes(chosenMode) ? chosenMode : ownModes[0],
    modes: MODES.filter((mode) => instruments.some(tradesIn(mode))),
    changeMode,
    changeSymbol: (chosen) => selectMarket({ symbol: chosen }),
  };
}
