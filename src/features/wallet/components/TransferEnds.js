import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SwapCard, SwapEnd, Text } from "../../../shared/components";
import { SubaccountSheet } from "../../../shared/subaccounts";

const End = ({ label, subaccount, asset, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = subaccount?.name ?? t("subaccount.choose");

  return (
    <>
      <SwapEnd label={label} value={name} onPress={() => setIsOpen(true)}>
        <Text
          variant="row"
          weight="semibold"
          color={subaccount ? "text" : "downText"}
          numberOfLines={1}
          style={styles.fill}
        >
          {name}
        </Text>
      </SwapEnd>
      <SubaccountSheet
        visible={isOpen}
        title={label}
        asset={asset}
        value={subaccount?.id}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export const TransferEnds = ({ transfer }) => {
  const { t } = useTranslation("wallet");
  const { asset, from, to } = transfer;

  return (
    <SwapCard
      from={
        <End
          label={t("from")}
          subaccount={from}
          asset={asset}
          onChange={transfer.setFrom}
        />
      }
      to={
        <End
          label={t("to")}
          subaccount={to}
          asset={asset}
          onChange={transfer.setTo}
        />
      }
      swapLabel={t("transfer.swap")}
      onSwap={transfer.swap}
    />
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
