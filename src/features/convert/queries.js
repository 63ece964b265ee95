import { SECOND_MS } from "@tare/rules";

import { usePagedList, useRead } from "../../hooks";
import { api, CHANGED_BY_TRADING, queryKeys } from "../../services";

export const CHANGED_BY_CONVERTING = [
  ...CHANGED_BY_TRADING,
  queryKeys.conversions(),
  queryKeys.portfolio(),
];

export const useConversions = (subaccountId) =>
  usePagedList(queryKeys.conversions(subaccountId), "/conversions", {
    subaccountId,
  });

/** The server prices them, so that the app need not follow a book for each. */
export const useSmallBalances = (subaccountId) =>
  useRead(
    queryKeys.portfolio("small", subaccountId),
    () => api.getAll("/conversions/small-balances", { subaccountId }),
    { staleTime: 0, refetchInterval: 5 * SECOND_MS },
  );

export const useRecurringBuys = () =>
  useRead(queryKeys.recurringBuys(), () => api.getAll("/recurring-buys"));
