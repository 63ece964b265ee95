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
