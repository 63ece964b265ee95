import { compare, parseUnits } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { useAssets, useBalances } from "../../../hooks";
import {
  CoinIcon,
  OptionSheet,
  SelectField,
  Text,
} from "../../../shared/components";

const heldFirst = (a, b) =>
  compare(b.available > 0n, a.available > 0n) || compare(a.asset, b.asset);

function useAssetOptions(subaccountId) {
  const { data: assets = [] } = useAssets();
  const { data: balances = [] } = useBalances(subaccountId);

  const availableOf = (asset) =>
    parseUnits(balances.find((row) => row.asset === asset)?.available ?? "0");

  return assets
    .map(({ asset, name }) => ({ asset, name, available: availableOf(asset) }))
    .sort(heldFirst)
    .map(({ asset, name, available }) => ({
      value: asset,
      label: asset,
      description: name,
      left: <CoinIcon asset={asset} />,
      right: available > 0n && (
        <Text weight="medium">{formatAmount(available)}</Text>
      ),
    }));
}

/** Picks an asset. Those that the subaccount holds come first, with their amounts. */
export const AssetField = ({ value, subaccountId, onChange, style }) => {
  const { t } = useTranslation("wallet");
  const [isOpen, setIsOpen] = useState(false);
  const options = useAssetOptions(subaccountId);

  return (
    <>
      <SelectField
        label={t("asset")}
        value={value}
        left={<CoinIcon asset={value} size={24} />}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <OptionSheet
        searchable
        visible={isOpen}
        title={t("chooseAsset")}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
