import { holdAsset, MODES } from "@tare/rules";
import { useMemo } from "react";

import { availableIn } from "../../../helpers/amounts";
import {
  useBalances,
  useExchange,
  useOpenOrdersIn,
  useOpenPositions,
  useStake,
  useSubaccounts,
} from "../../../hooks";
import {
  toRulesLimits,
  toRulesOrder,
  toRulesPosition,
} from "../helpers/rulesInput";
import { useLimits } from "../queries";

/** The rules' `openOrders`. */
export function useOwnOrders({ symbol }) {
  const orders = useOpenOrdersIn(symbol);

  return useMemo(() => orders.map(toRulesOrder), [orders]);
}

/** What a subaccount brings to an order in this market and mode. */
export function useTradingAccount(instrument, mode, subaccountId) {
  const subaccounts = useSubaccounts();
  const { tierAt } = useExchange();
  const stake = useStake();
  const balances = useBalances(subaccountId);
  const positions = useOpenPositions(subaccountId);
  const openOrders = useOwnOrders(instrument);
  const { data: limits } = useLimits(MODES[mode].hasPositions && subaccountId, {
    select: toRulesLimits,
  });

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
      limits,
    };
  }

  return {
    subaccount: subaccounts.data?.find(({ id }) => id === subaccountId),
    tier,
    position,
    limits,
    fundsFor,
    isLoaded: missing.length === 0,
    error: failed[0]?.error,
    retry: () => failed.forEach((query) => query.refetch()),
  };
}
