import { noop } from "@tanstack/react-query";
import { compare, parseUnits, SECOND_MS } from "@tare/rules";

import { availableIn } from "../../helpers/amounts";
import {
  useActiveSubaccount,
  useBalances,
  useEverySubaccount,
  useRead,
  useSubaccounts,
} from "../../hooks";
import { api, queryClient, queryKeys } from "../../services";

// The server values everything at one moment, open PnL included, so the parts always add up to the total.
const FOLLOWS_PRICES = { refetchInterval: 4 * SECOND_MS };

const readPortfolio = () => api.get("/portfolio");

export const usePortfolio = () =>
  useRead(queryKeys.portfolio(), readPortfolio, FOLLOWS_PRICES);

/** Only if this phone has none, however old. After a failure, the screen that shows it asks again. */
export const readPortfolioAhead = () =>
  queryClient
    .query({
      queryKey: queryKeys.portfolio(),
      queryFn: readPortfolio,
      staleTime: "static",
    })
    .catch(noop);

/** What a subaccount can spend of an asset, in units. Undefined until it is known. */
export function useAvailable(subaccountId, asset) {
  const { data: balances } = useBalances(subaccountId);

  return balances && availableIn(balances, asset);
}

/** Undefined once it has been deleted. */
export const useLiveSubaccount = (subaccountId) =>
  useSubaccounts().data?.find(({ id }) => id === subaccountId);

export function useDeletedSubaccounts() {
  const live = useSubaccounts();
  const every = useEverySubaccount();
  if (!live.data) return live;

  const isDeleted = ({ id }) => !live.data.some((each) => each.id === id);
  return { ...every, data: every.data?.filter(isDeleted) };
}

/** Gives a function from an asset to where it is best spent from: the active subaccount if that has any, else the one with most. */
export function useHolderOf() {
  const { subaccountId: activeId } = useActiveSubaccount();
  const { data: balances = [] } = useRead(queryKeys.portfolio("balances"), () =>
    api.getAll("/balances"),
  );

  return (asset) => {
    const holderIds = balances
      .filter((row) => row.asset === asset && row.available !== "0")
      .sort((a, b) => compare(parseUnits(b.available), parseUnits(a.available)))
      .map(({ subaccountId }) => subaccountId);

    return holderIds.includes(activeId) ? activeId : (holderIds[0] ?? activeId);
  };
}
