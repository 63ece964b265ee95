import { SECOND_MS } from "@tare/rules";

import { availableIn } from "../../helpers/amounts";
import { useBalances, useRead } from "../../hooks";
import { api, queryKeys } from "../../services";

// The server values everything at one moment, open PnL included, so the parts always add up to the total.
const FOLLOWS_PRICES = { refetchInterval: 4 * SECOND_MS };

export const usePortfolio = () =>
  useRead(queryKeys.portfolio(), () => api.get("/portfolio"), FOLLOWS_PRICES);

/** What a subaccount can spend of an asset, in units. Undefined until it is known. */
export function useAvailable(subaccountId, asset) {
  const { data: balances } = useBalances(subaccountId);

  return balances && availableIn(balances, asset);
}
