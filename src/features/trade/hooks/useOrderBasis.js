import { MODES } from "@tare/rules";

import {
  useActiveSubaccount,
  useDraftChanger,
  useRestriction,
} from "../../../hooks";
import { NO_SIZE, NO_STOPS } from "../helpers/draft";
import { useLeveragePrimer } from "./useLeveragePrimer";
import { useOrderSubmission } from "./useOrderSubmission";
import { usePeekMarket } from "./useRulesMarket";
import { useTradingAccount } from "./useTradingAccount";

/** All that the order form needs beside what is typed in it. A keystroke does not repaint its caller. */
export function useOrderBasis({ instrument, mode }) {
  const draftName = `order:${instrument.symbol}:${mode}`;
  const changeDraft = useDraftChanger(draftName);
  const { subaccountId } = useActiveSubaccount();
  const account = useTradingAccount(instrument, mode, subaccountId);
  const activity = MODES[mode].hasPositions ? "leverage" : "spot";

  const onPlaced = () =>
    changeDraft({
      ...NO_SIZE,
      ...NO_STOPS,
      keepsPrice: false,
      reduceOnly: false,
    });

  return {
    instrument,
    mode,
    draftName,
    subaccountId,
    account,
    activity,
    isRestricted: useRestriction(activity) !== null,
    peekMarket: usePeekMarket(instrument),
    primer: useLeveragePrimer(mode, account.position),
    submission: useOrderSubmission({ onPlaced }),
  };
}
