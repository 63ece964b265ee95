import { compare } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { availableIn } from "../../../helpers/amounts";
import { formatBrief } from "../../../helpers/formatNumber";
import { useAssets, useBalances, useMask } from "../../../hooks";
import { CoinIcon, SelectField, Text } from "../../../shared/components";

const heldFirst = (a, b) =>
  compare(b.available > 0n, a.available > 0n) || compare(a.asset, b.asset);

function useAssetOptions(subaccountId) {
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

/** Picks an asset. Those that the subaccount holds come first, with their amounts. */
export const AssetField = ({ value, subaccountId, onChange, style }) => {
  const { t } = useTranslation("wallet");
  const options = useAssetOptions(subaccountId);

  return (
    <SelectField
      searchable
      label={t("asset")}
      sheetTitle={t("chooseAsset")}
      options={options}
      value={value}
      left={<CoinIcon asset={value} size={24} />}
      onChange={onChange}
      style={style}
    />
  );
};
