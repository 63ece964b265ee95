import { SECOND_MS, subaccountName } from "@tare/rules";
import {
  notifyManager,
  QueriesObserver,
  replaceEqualDeep,
} from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";

import { api, queryClient, queryKeys } from "../services";
import { selectionChanged } from "../store";
import { useStoreInView } from "./inView";
import { useLanguage } from "./useLanguage";
import { useRead } from "./useRead";

const OPEN = { state: "open", limit: 200 };
const NONE = [];

// The socket does not tell of a trailing stop's new peak.
const FOLLOWS_TRAILS = {
  refetchInterval: ({ state }) =>
    state.data?.some(({ trailDelta }) => trailDelta) ? 2 * SECOND_MS : false,
};

export const useMe = (options) =>
  useRead(queryKeys.me(), () => api.get("/me"), options);

export const useStake = () =>
  useRead(queryKeys.stake(), () => api.get("/stake"));

function useNamed(queryKey, read) {
  const language = useLanguage();
  const select = useCallback(
    (subaccounts) =>
      subaccounts.map((each) => ({
        ...each,
        name: subaccountName(each, language),
      })),
    [language],
  );
  return useRead(queryKey, read, { select });
}

export const useSubaccounts = () =>
  useNamed(queryKeys.subaccounts(), () => api.getAll("/subaccounts"));

/** Deleted ones too. */
export const useEverySubaccount = () =>
  useNamed(queryKeys.subaccounts("every"), () =>
    api.getAll("/subaccounts", { deleted: true }),
  );

/** Main stands in when none is chosen, or the chosen one has been deleted. */
export function useActiveSubaccount() {
  const dispatch = useDispatch();
  const chosenId = useSelector((state) => state.selection.subaccountId);
  const { data: subaccounts = [] } = useSubaccounts();

  const subaccount =
    subaccounts.find(({ id }) => id === chosenId) ??
    subaccounts.find(({ isMain }) => isMain);

  return {
    subaccount,
    subaccountId: subaccount?.id,
    activate: (subaccountId) => dispatch(selectionChanged({ subaccountId })),
  };
}

const useSubaccountList = (keyOf, path, query, options) =>
  useRead(keyOf(query.subaccountId), () => api.getAll(path, query), {
    enabled: Boolean(query.subaccountId),
    ...options,
  });

export const useBalances = (subaccountId) =>
  useSubaccountList(queryKeys.balances, "/balances", { subaccountId });

export const useOpenOrders = (subaccountId) =>
  useSubaccountList(
    queryKeys.openOrders,
    "/orders",
    { subaccountId, ...OPEN },
    FOLLOWS_TRAILS,
  );

/** The user's open orders in one market, from all their subaccounts. */
export function useOpenOrdersIn(symbol) {
  const { data: subaccounts = NONE } = useSubaccounts();
  const shown = useRef(NONE);

  const listen = useCallback(
    (repaint) => {
      const queries = subaccounts.map(({ id }) => ({
        queryKey: queryKeys.openOrders(id),
        queryFn: () => api.getAll("/orders", { subaccountId: id, ...OPEN }),
      }));

      repaint();
      return new QueriesObserver(queryClient, queries).subscribe(
        notifyManager.batchCalls(repaint),
      );
    },
    [subaccounts],
  );

  return useStoreInView(listen, () => {
    const orders = subaccounts
      .flatMap(
        ({ id }) => queryClient.getQueryData(queryKeys.openOrders(id)) ?? [],
      )
      .filter((order) => order.symbol === symbol);

    shown.current = replaceEqualDeep(shown.current, orders);
    return shown.current;
  });
}

export const useOpenPositions = (subaccountId) =>
  useSubaccountList(queryKeys.openPositions, "/positions", {
    subaccountId,
    ...OPEN,
  });
