import { describeNetwork } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Card,
  CoinIcon,
  Icon,
  SelectField,
  Text,
} from "../../../shared/components";
import { formatNetwork } from "../helpers/format";

export const networkOption = (terms) => ({
  value: terms.network,
  label: formatNetwork(terms),
  left: <CoinIcon asset={describeNetwork(terms).coin} size={24} />,
});

const NetworkCard = ({ option, onPress }) => (
  <Card onPress={onPress} gap={12} style={styles.card}>
    {option.left}
    <View style={styles.words}>
      <Text variant="row" weight="semibold">
        {option.label}
      </Text>
      <Text variant="caption" color="muted">
        {option.description}
      </Text>
    </View>
    <Icon name="chevron-right" size={18} color="muted" />
  </Card>
);

/** Lays the networks out until one is chosen, then folds into a field. `describe` words a network's terms. */
export const NetworkField = ({ networks, value, describe, onChange }) => {
  const { t } = useTranslation("wallet");

  const options = networks.map((terms) => ({
    ...networkOption(terms),
    description: describe(terms),
  }));
  const chosen = options.find((option) => option.value === value);

  if (!chosen) {
    return (
      <View style={styles.cards}>
        <Text role="heading" variant="label" weight="semibold">
          {t("chooseNetwork")}
        </Text>
        {options.map((option) => (
          <NetworkCard
            key={option.value}
            option={option}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    );
  }

  return (
    <SelectField
      label={t("network")}
      sheetTitle={t("chooseNetwork")}
      options={options}
      value={value}
      left={chosen.left}
      onChange={onChange}
    />
  );
};

const styles = StyleSheet.create({
  cards: { gap: 8 },
  card: { flexDirection: "row", alignItems: "center", padding: 14 },
  words: { flex: 1, gap: 2 },
});
