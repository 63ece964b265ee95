import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { percentOf } from "../../../../helpers/amounts";
import {
  directionColor,
  formatPrice,
  formatQuantity,
  formatSignedPercent,
} from "../../../../helpers/formatNumber";
import { formatDateTime } from "../../../../helpers/formatTime";
import { Card, Text, ValueRow } from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";

const PRICE_FIELDS = ["open", "high", "low", "close"];

const CandleCard = ({ candle, instrument, style }) => {
  const { t } = useTranslation("markets");
  const open = parseUnits(candle.open);
  const changePercent = percentOf(parseUnits(candle.close) - open, open);

  return (
    <Card style={[styles.card, style]}>
      <Text variant="caption" weight="semibold">
        {formatDateTime(candle.time)}
      </Text>

      {PRICE_FIELDS.map((field) => (
        <ValueRow
          key={field}
          small
          label={t(`chart.${field}`)}
          value={formatPrice(candle[field], instrument)}
        />
      ))}
      <ValueRow
        small
        label={t("chart.change")}
        value={formatSignedPercent(changePercent)}
        color={directionColor(changePercent)}
      />
      <ValueRow
        small
        label={t("chart.volume")}
        value={formatQuantity(candle.volume, instrument)}
      />
    </Card>
  );
};

/** Marks one candle's close, and lists its figures on the side that the finger leaves free. */
export const Crosshair = ({ candle, x, layout, instrument }) => {
  const { colors } = useTheme();
  const { width, floor } = layout;
  const y = layout.yOf(candle.close);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={floor}>
        <Path
          d={`M${x} 0V${floor}M0 ${y}H${width}`}
          stroke={colors.outline}
          strokeDasharray="4 3"
        />
        <Circle
          cx={x}
          cy={y}
          r={3}
          fill={colors.primary}
          stroke={colors.page}
        />
      </Svg>

      <View style={[styles.stage, { width }]}>
        <CandleCard
          candle={candle}
          instrument={instrument}
          style={x < width / 2 && styles.atRight}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
  stage: { position: "absolute", alignItems: "flex-start", padding: 6 },
  card: { minWidth: 140, padding: 8, borderRadius: radius.chip },
  atRight: { alignSelf: "flex-end" },
});
