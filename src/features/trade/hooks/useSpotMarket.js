import { parseUnits, roundUpTo, symbolOf } from "@tare/rules";

import { toTyped } from "../../../helpers/amounts";
import {
  useActiveSubaccount,
  useInstrument,
  useSelectedMarket,
} from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { isOnOffer } from "../../markets";
import { BLANK_DRAFT } from "../helpers/draft";
import { useOrderDraft } from "./useOrderForm";

/** Whether an asset trades against USDT, and the ways to that market's order form in a subaccount. */
export function useSpotMarket(asset) {
  const symbol = symbolOf("spot", asset);
  const { data: instrument } = useInstrument(symbol);
  const { selectMarket } = useSelectedMarket();
  const active = useActiveSubaccount();
  const [, changeDraft] = useOrderDraft(symbol, "spot");

  function open(subaccountId = active.subaccountId) {
    active.activate(subaccountId);
    selectMarket({ symbol, mode: "spot" });
    openScreen(ROUTES.TRADE);
  }

  /** With at least `quantity` units filled in, if that is given. */
  function openToBuy({ subaccountId, quantity } = {}) {
    const size = quantity && {
      type: "market",
      quantity: toTyped(roundUpTo(quantity, parseUnits(instrument.lotSize))),
    };

    changeDraft({ ...BLANK_DRAFT, ...size });
    open(subaccountId);
  }

  return {
    isListed: Boolean(instrument) && isOnOffer(instrument),
    open,
    openToBuy,
  };
}
