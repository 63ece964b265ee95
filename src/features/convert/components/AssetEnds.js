import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  CoinIcon,
  OptionSheet,
  SwapCard,
  SwapEnd,
  Text,
} from "../../../shared/components";
import { useAssetOptions } from "../../../shared/subaccounts";

const End = ({ label, asset, options, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SwapEnd label={label} value={asset} onPress={() => setIsOpen(true)}>
        <CoinIcon asset={asset} size={24} />
        <Text variant="row" weight="semibold">
          {asset}
        </Text>
        <Text
          variant="label"
          color="muted"
          numberOfLines={1}
          style={styles.name}
        >
          {options.find(({ value }) => value === asset)?.description}
        </Text>
      </SwapEnd>
      <OptionSheet
        searchable
        visible={isOpen}
        title={label}
        options={options}
        value={asset}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export const AssetEnds = ({ form }) => {
  const { t } = useTranslation("convert");
  const options = useAssetOptions(form.subaccountId).filter(({ value }) =>
    form.assets.includes(value),
  );

  return (
    <SwapCard
      from={
        <End
          label={t("from")}
          asset={form.from}
          options={options}
          onChange={form.setFrom}
        />
      }
      to={
        <End
          label={t("to")}
          asset={form.to}
          options={options}
          onChange={form.setTo}
        />
      }
      swapLabel={t("swap")}
      onSwap={form.swap}
    />
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
});
