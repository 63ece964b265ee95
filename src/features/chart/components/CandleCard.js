import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { percentOf } from "../../../helpers/amounts";
import {
  directionColor,
  formatPrice,
  formatQuantity,
  formatSignedPercent,
} from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import { Card, Row } from "../../../shared/components";
import { radius } from "../../../theme";
import { ChartText } from "./parts";

const PRICE_FIELDS = ["open", "high", "low", "close"];

/** A candle's figures, and the user's `fills` in it. */
export const CandleCard = ({ candle, fills, instrument, style }) => {
  const { t } = useTranslation("chart");
  const mask = useMask();
  const open = parseUnits(candle.open);
  const changePercent = percentOf(parseUnits(candle.close) - open, open);

  const rows = [
    ...PRICE_FIELDS.map((name) => ({
      name,
      value: formatPrice(candle[name], instrument),
    })),
    {
      name: "change",
      value: formatSignedPercent(changePercent),
      color: directionColor(changePercent),
    },
    { name: "volume", value: formatQuantity(candle.volume, instrument) },
    ...fills.map(({ side, quantity, price, isPartial }) => ({
      name: side,
      value: t(isPartial ? "candle.partOfFill" : "candle.fill", {
        quantity: mask(formatQuantity(quantity, instrument)),
        price: formatPrice(price, instrument),
      }),
    })),
  ];

  return (
    <Card style={[styles.card, style]}>
      {rows.map(({ name, value, color = "text" }) => {
        const label = t(`candle.${name}`);

        return (
          <Row
            key={name}
            spread
            gap={12}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
          >
            <ChartText>{label}</ChartText>
            <ChartText weight="semibold" color={color}>
              {value}
            </ChartText>
          </Row>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    gap: 2,
    minWidth: 124,
    padding: 8,
    borderRadius: radius.chip,
    pointerEvents: "none",
  },
});
