import { compare } from "@tare/rules";

import { availableIn } from "../../helpers/amounts";
import { formatBrief } from "../../helpers/formatNumber";
import { useAssets, useBalances, useMask } from "../../hooks";
import { CoinIcon, Text } from "../components";

const heldFirst = (a, b) =>
  compare(b.available > 0n, a.available > 0n) || compare(a.asset, b.asset);

/** Every asset as an option. Those that the subaccount holds come first, with their amounts. */
export function useAssetOptions(subaccountId) {
  const mask = useMask();
  const { data: assets = [] } = useAssets();
  const { data: balances = [] } = useBalances(subaccountId);

  return assets
    .map(({ asset, name }) => ({
      asset,
      name,
      available: availableIn(balances, asset),
    }))
    .sort(heldFirst)
    .map(({ asset, name, available }) => ({
      value: asset,
      label: asset,
      description: name,
      left: <CoinIcon asset={asset} />,
      right: available > 0n && (
        <Text weight="medium">{mask(formatBrief(available))}</Text>
      ),
    }));
}
