import { parseUnits } from "@tare/rules";

import { useAssets, useStake } from "../../../hooks";
import { useAvailable } from "../../../shared/subaccounts";
import { useNetworks } from "./useNetworks";
import { useChosenSubaccountId, useWalletParams } from "./useWalletParams";

const tokensOf = (assets) =>
  assets.flatMap(({ asset, networks }) =>
    networks.map((terms) => ({ asset, ...terms })),
  );

/** What is withdrawn, from where and at what cost. There is a `route` once the network is chosen. */
export function useWithdrawalRoute() {
  const { asset, network, choose } = useWalletParams();
  const subaccountId = useChosenSubaccountId();
  const { networks, terms, withdrawalsPaused } = useNetworks(asset, network);
  const available = useAvailable(subaccountId, asset);
  const { data: assets = [] } = useAssets();
  const freeLeft = useStake().data?.freeWithdrawalsLeft ?? 0;

  const route = terms && {
    ...terms,
    asset,
    tokens: tokensOf(assets),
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
    route,
    choose,
  };
}
