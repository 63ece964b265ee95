import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  directionColor,
  formatPrice,
  formatQuantity,
  formatRounded,
} from "../../../helpers/formatNumber";
import { Row } from "../../../shared/components";
import { gutter } from "../../../theme";
import { INDICATORS } from "../helpers/indicators";
import { LEGEND_ROW_HEIGHT } from "../helpers/layout";
import { unitsOfValue } from "../helpers/prices";
import { ChartText } from "./parts";

function figuresOf({ name, lines }, { at, candle, instrument }) {
  if (name === "volume")
    return [{ text: formatQuantity(candle.volume, instrument), color: "text" }];

  return lines.map((line, index) => {
    const units = unitsOfValue(line[at]);

    return {
      text:
        name === "rsi" ? formatRounded(units) : formatPrice(units, instrument),
      color: INDICATORS[name].colors[index] ?? directionColor(units),
    };
  });
}

/** Names each study above its pane, with its values at the candle numbered `number`, if there is one. */
export const Legend = ({
  number,
  studies,
  series,
  history,
  layout,
  instrument,
}) => {
  const { t } = useTranslation("chart");
  const candle = number === null ? undefined : history.candleAt(number);

  return studies.map(({ name, periods }, row) => {
    const top = layout.panes[name]?.edge ?? row * LEGEND_ROW_HEIGHT;
    const figures = candle
      ? figuresOf(series.studies[row], {
          at: number - series.from,
          candle,
          instrument,
        })
      : [];

    return (
      <Row key={name} gap={6} style={[styles.row, { top }]}>
        <ChartText style={styles.name}>
          {t(`indicators.${name}.legend`, {
            periods: periods.join(" "),
            base: instrument.base,
          })}
        </ChartText>
        {figures.map(({ text, color }, index) => (
          <ChartText
            key={index}
            weight="medium"
            color={color}
            style={styles.figure}
          >
            {text}
          </ChartText>
        ))}
      </Row>
    );
  });
};

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    left: gutter.trade,
    right: 2,
    marginTop: 3,
    pointerEvents: "none",
  },
  name: { flexShrink: 1 },
  figure: { flexShrink: 0 },
});
