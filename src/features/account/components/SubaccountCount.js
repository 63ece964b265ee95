import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useExchange } from "../../../hooks";
import { Row, Text } from "../../../shared/components";
import { radius, useTheme } from "../../../theme";

export const SubaccountCount = ({ used }) => {
  const { t } = useTranslation("account");
  const { colors } = useTheme();
  const limit = useExchange().limits.maxSubaccounts;

  const slotColors = Array.from({ length: limit }, (_, index) =>
    index < used ? colors.series[index % colors.series.length] : colors.field,
  );

  return (
    <View style={styles.count}>
      <Row gap={12}>
        <Text variant="subtitle">
          {t("subaccounts.count", { used, limit })}
        </Text>
        <Row aria-hidden gap={3} style={styles.slots}>
          {slotColors.map((backgroundColor, index) => (
            <View key={index} style={[styles.slot, { backgroundColor }]} />
          ))}
        </Row>
      </Row>
      <Text variant="label" color="muted">
        {t("subaccounts.lead")}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  count: { gap: 6, marginBottom: 6 },
  slots: { flex: 1 },
  slot: { flex: 1, height: 4, borderRadius: radius.pill },
});
