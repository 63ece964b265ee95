import { symbolOf } from "@tare/rules";

import { useInstrument, useSelectedMarket } from "../hooks";
import { openScreen, ROUTES } from "../routes";

/** Whether an asset trades against USDT, and the way to that market's order form. */
export function useSpotMarket(asset) {
  const symbol = symbolOf("spot", asset);
  const { data: instrument } = useInstrument(symbol);
  const { selectMarket } = useSelectedMarket();

  function open() {
    selectMarket({ symbol, mode: "spot" });
    openScreen(ROUTES.TRADE);
  }

  return { isListed: Boolean(instrument), open };
}
