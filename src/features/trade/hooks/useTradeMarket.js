import { MODE_NAMES, modesOf, parseUnits, tradesIn } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { marketName } from "../../../helpers/marketName";
import { peekTicker, useInstruments, useSelectedMarket } from "../../../hooks";
import { showToast } from "../../../services";
import { isOnOffer } from "../../markets";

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

  const instruments = (query.data ?? []).filter(
    (each) => modesOf(each).length > 0,
  );
  const offered = instruments.filter(isOnOffer);
  const offeredIn = (mode) => offered.filter((each) => tradesIn(each, mode));

  // A market that closes under the form stays, to say so.
  const instrument =
    instruments.find((listed) => listed.symbol === symbol) ?? offered[0];
  const ownModes = instrument ? modesOf(instrument) : MODE_NAMES;

  function changeMode(mode) {
    const candidates = ownModes.includes(mode) ? [instrument] : offeredIn(mode);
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
    modes: MODE_NAMES.filter(
      (mode) => ownModes.includes(mode) || offeredIn(mode).length > 0,
    ),
    changeMode,
    changeSymbol: (chosen) => selectMarket({ symbol: chosen }),
  };
}
