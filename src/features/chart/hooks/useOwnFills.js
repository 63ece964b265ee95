import range from "lodash/range";

import { useActiveSubaccount } from "../../../hooks";
import { pageOf } from "../helpers/pages";
import { useFillPages } from "../queries";

/** What the active subaccount bought and sold in each of a history's candles that are in sight. */
export function useOwnFills(symbol, history, isWanted) {
  const { subaccountId } = useActiveSubaccount();
  const { from, to, earliest, latest, lengthMs } = history;

  return useFillPages(
    { subaccountId, symbol, lengthMs, currentPage: pageOf(latest) },
    isWanted && subaccountId
      ? range(pageOf(Math.max(from, earliest)), pageOf(to - 1) + 1, 1)
      : [],
  );
}
