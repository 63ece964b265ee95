import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Card,
  Divider,
  Icon,
  IconDisc,
  Text,
  Touchable,
} from "../../../shared/components";
import { SubaccountSheet } from "../../../shared/subaccounts";

const End = ({ label, subaccount, asset, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = subaccount?.name ?? t("subaccount.choose");

  return (
    <>
      <Touchable
        label={`${label}, ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.end}
      >
        <Text color="muted" style={styles.label}>
          {label}
        </Text>
        <Text
          variant="row"
          weight="semibold"
          color={subaccount ? "text" : "downText"}
          numberOfLines={1}
          style={styles.fill}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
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
    <Card variant="filled" gap={10} style={styles.card}>
      <View style={styles.fill}>
        <End
          label={t("from")}
          subaccount={from}
          asset={asset}
          onChange={transfer.setFrom}
        />
        <Divider />
        <End
          label={t("to")}
          subaccount={to}
          asset={asset}
          onChange={transfer.setTo}
        />
      </View>

      <Touchable
        label={t("transfer.swap")}
        onPress={transfer.swap}
        style={styles.swap}
      >
        <IconDisc icon="repeat" size={36} fill="primary" color="onPrimary" />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 0,
    paddingRight: 10,
  },
  end: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 8 },
  label: { minWidth: 42 },
  swap: { alignItems: "center", transform: [{ rotate: "90deg" }] },
});
