import { TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import { formatDateTime } from "../../../helpers/formatTime";
import { useMask } from "../../../hooks";
import { Card, IconDisc, Row, Text } from "../../../shared/components";

export const Cooldowns = ({ unstakes }) => {
  const { t } = useTranslation("staking");
  const mask = useMask();

  if (unstakes.length === 0) return null;

  return (
    <Card gap={12} style={styles.card}>
      {unstakes.map(({ id, amount, availableAt }) => (
        <Row key={id} accessible gap={12}>
          <IconDisc icon="clock" size={32} />
          <View style={styles.words}>
            <Text weight="semibold">
              {t("cooldown.amount", {
                amount: mask(formatAmount(amount, { asset: TOKEN })),
              })}
            </Text>
            <Text variant="caption" color="muted">
              {t("cooldown.ends", { time: formatDateTime(availableAt) })}
            </Text>
          </View>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  words: { flex: 1 },
});
