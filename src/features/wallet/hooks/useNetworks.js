import { describeNetwork } from "@tare/rules";
import uniqBy from "lodash/uniqBy";

import { useAssets } from "../../../hooks";

/** An asset's networks and the `terms` of the chosen one. Where there are several, none is assumed. */
export function useNetworks(asset, network) {
  const { data: assets = [] } = useAssets();
  const { networks = [], withdrawalsPaused } =
    assets.find((listed) => listed.asset === asset) ?? {};

  const terms =
    networks.length === 1
      ? networks[0]
      : networks.find((listed) => listed.network === network);

  return { networks, terms, withdrawalsPaused };
}

/** Each network on which some asset is offered, with the listed `tokens` there. */
export function useAllNetworks() {
  const { data: assets = [] } = useAssets();
  const tokens = assets.flatMap(({ asset, networks }) =>
    networks.map((terms) => ({ asset, ...terms })),
  );

  return uniqBy(tokens, "network").map((terms) => ({
    network: terms.network,
    needsMemo: terms.needsMemo,
    ...describeNetwork(terms),
    tokens,
  }));
}

export const useNetwork = (network) =>
  useAllNetworks().find((terms) => terms.network === network) ?? { network };
