import { parseUnits } from "@tare/rules";

import { useStake } from "../../../hooks";
import { useAvailable } from "../../../shared/subaccounts";
import { useNetwork, useNetworks } from "./useNetworks";
import { useChosenSubaccountId, useWalletParams } from "./useWalletParams";

/** What is withdrawn, from where and at what cost. There is a `route` once the network is chosen. */
export function useWithdrawalRoute() {
  const { asset, network, choose } = useWalletParams();
  const subaccountId = useChosenSubaccountId();
  const { networks, terms, withdrawalsPaused } = useNetworks(asset, network);
  const available = useAvailable(subaccountId, asset);
  const { tokens } = useNetwork(terms?.network);
  const { freeWithdrawalsLeft: freeLeft = 0, tier } = useStake().data ?? {};

  const route = terms && {
    ...terms,
    asset,
    tokens,
    minWithdrawal: parseUnits(terms.minWithdrawal),
    fee: freeLeft > 0 ? 0n : parseUnits(terms.withdrawalFee),
    available: available ?? 0n,
  };

  return {
    asset,
    subaccountId,
    networks,
    withdrawalsPaused,
    available,
    freeLeft,
    hasAllowance: tier > 0,
    route,
    choose,
  };
}
