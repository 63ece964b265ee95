import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  formatAmount,
  formatPrice,
  formatQuote,
} from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { Card, Icon, Text } from "../../../shared/components";
import { usePnl } from "../hooks/usePnl";

const LivePnl = ({ position, instrument }) => {
  const mask = useMask();
  const { pnl, color } = usePnl(useMemo(() => [position], [position]));

  return (
    <Text variant="label" weight="semibold" color={color}>
      {mask(formatQuote(pnl, instrument, { signed: true }))}
    </Text>
  );
};

/** The position that the form's orders would add to or reduce. */
export const PositionStrip = ({ position, instrument }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();

  return (
    <Card
      variant="filled"
      gap={6}
      onPress={() => openScreen(ROUTES.POSITIONS)}
      style={styles.strip}
    >
      <View style={styles.words}>
        <Text weight="semibold">
          {t(`position.${position.side}`, {
            size: mask(formatAmount(position.size, { asset: instrument.base })),
          })}
        </Text>
        <Text variant="caption" color="muted">
          {t("position.prices", {
            entry: formatPrice(position.entryPrice, instrument),
            liquidation: formatPrice(position.liquidationPrice, instrument),
          })}
        </Text>
      </View>

      <LivePnl position={position} instrument={instrument} />
      <Icon name="chevron-right" size={16} color="muted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", padding: 12 },
  words: { flex: 1 },
});
