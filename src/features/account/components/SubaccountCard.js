import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatUsd } from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import {
  Card,
  IconButton,
  Row,
  SeriesDot,
  Tag,
  Text,
  Touchable,
} from "../../../shared/components";
import { radius, useTheme } from "../../../theme";

export const SubaccountCard = ({
  subaccount,
  index,
  valueUsd,
  isActive,
  onActivate,
  onMenu,
}) => {
  const { t } = useTranslation("account");
  const mask = useMask();
  const { colors } = useTheme();
  const { name, isMain } = subaccount;
  const mainLabel = t("subaccounts.main");

  return (
    <Card style={[styles.card, isActive && { borderColor: colors.primary }]}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        onPress={onActivate}
        style={styles.choice}
      >
        <View
          style={[
            styles.ring,
            { borderColor: isActive ? colors.primary : colors.outline },
            isActive && styles.chosen,
          ]}
        />
        <View style={styles.words}>
          <Row gap={6} style={styles.title}>
            <Text variant="row" weight="semibold" style={styles.shrinking}>
              {name}
            </Text>
            {isMain && name !== mainLabel && <Tag label={mainLabel} />}
            {isActive && <Tag label={t("subaccounts.active")} tone="gold" />}
          </Row>
          <Row gap={6}>
            <SeriesDot index={index} />
            <Text color="muted" weight="medium" style={styles.shrinking}>
              {mask(formatUsd(valueUsd))}
            </Text>
          </Row>
        </View>
      </Touchable>
      <IconButton
        icon="more-vertical"
        label={t("subaccounts.manage", { name })}
        size={20}
        color="muted"
        onPress={onMenu}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 0 },
  choice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingLeft: 16,
    paddingVertical: 14,
  },
  ring: { width: 20, height: 20, borderWidth: 1.5, borderRadius: radius.pill },
  chosen: { borderWidth: 6 },
  words: { flex: 1, gap: 4 },
  title: { flexWrap: "wrap" },
  shrinking: { flexShrink: 1, minWidth: 0 },
});
