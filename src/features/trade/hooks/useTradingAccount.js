import { holdAsset } from "@tare/rules";
import { useMemo } from "react";

import { availableIn } from "../../../helpers/amounts";
import {
  useActiveSubaccount,
  useBalances,
  useExchange,
  useOpenOrdersIn,
  useOpenPositions,
  useStake,
  useSubaccounts,
} from "../../../hooks";
import { toRulesOrder, toRulesPosition } from "../helpers/rulesInput";

/** The rules' `openOrders`. */
export function useOwnOrders({ symbol }) {
  const orders = useOpenOrdersIn(symbol);

  return useMemo(() => orders.map(toRulesOrder), [orders]);
}

/** What the active subaccount brings to an order in this market and mode. */
export function useTradingAccount(instrument, mode) {
  const subaccounts = useSubaccounts();
  const { subaccount, subaccountId } = useActiveSubaccount();
  const { tierAt } = useExchange();
  const stake = useStake();
  const balances = useBalances(subaccountId);
  const positions = useOpenPositions(subaccountId);
  const openOrders = useOwnOrders(instrument);

  const missing = [subaccounts, stake, balances, positions].filter(
    ({ data }) => data === undefined,
  );
  const failed = missing.filter(({ isError }) => isError);

  const tier = stake.data && tierAt(stake.data.tier);
  const position = positions.data?.find(
    (open) => open.symbol === instrument.symbol && open.mode === mode,
  );

  /** The rules' `account` for an order on this side, with the `asset` that the order would spend. */
  function fundsFor(side) {
    const asset = holdAsset({ mode, side }, instrument);

    return {
      asset,
      available: availableIn(balances.data ?? [], asset),
      tier: tier ?? tierAt(0),
      position: position ? toRulesPosition(position) : null,
      openOrders,
    };
  }

  return {
    subaccount,
    tier,
    position,
    fundsFor,
    isLoaded: missing.length === 0,
    error: failed[0]?.error,
    retry: () => failed.forEach((query) => query.refetch()),
  };
}
