import { symbolOf } from "@tare/rules";

import {
  useActiveSubaccount,
  useInstrument,
  useSelectedMarket,
} from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { isOnOffer } from "../../markets";

/** Whether an asset trades against USDT, and the way to that market's order form in a subaccount. */
export function useSpotMarket(asset) {
  const symbol = symbolOf("spot", asset);
  const { data: instrument } = useInstrument(symbol);
  const { selectMarket } = useSelectedMarket();
  const active = useActiveSubaccount();

  function open(subaccountId = active.subaccountId) {
    active.activate(subaccountId);
    selectMarket({ symbol, mode: "spot" });
    openScreen(ROUTES.TRADE);
  }

  return {
    isListed: Boolean(instrument) && isOnOffer(instrument),
    open,
  };
}
