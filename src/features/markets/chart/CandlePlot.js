import moment from "moment";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { formatPrice } from "../../../helpers/formatNumber";
import { useTheme } from "../../../theme";
import {
  PRICE_LABEL_HEIGHT,
  PriceLabel,
  TIME_LABEL_WIDTH,
  TimeLabel,
} from "./AxisLabels";
import { candlePaths, directionOf } from "./geometry";
import { RANGES } from "./ranges";

function timeMarks(candles, { xOf }, { markEveryMs, markFormat }) {
  return candles
    .map(({ time }, index) => ({ time, x: xOf(index) }))
    .filter(
      ({ time, x }) =>
        Date.parse(time) % markEveryMs === 0 && x > TIME_LABEL_WIDTH / 2,
    )
    .map(({ time, x }) => ({ x, text: moment(time).format(markFormat) }));
}

/** Candles and volume on their grid, with both axes and the last price. */
export const CandlePlot = memo(({ candles, layout, instrument, range }) => {
  const { colors } = useTheme();
  const { width, floor, gridPrices, yOf } = layout;

  const last = candles.at(-1);
  const lastY = yOf(last.close);
  const lastDirection = directionOf(last);
  const isClearOfLast = (price) =>
    Math.abs(yOf(price) - lastY) >= PRICE_LABEL_HEIGHT;

  const marks = timeMarks(candles, layout, RANGES[range]);
  const rows = [...gridPrices.map(yOf), floor].map((y) => `M0 ${y}H${width}`);
  const columns = marks.map(({ x }) => `M${x} 0V${floor}`);

  return (
    <View style={styles.plot}>
      <Svg width={width} height={floor + 1}>
        <Path
          d={[...rows, ...columns].join("")}
          stroke={colors.hairline}
          strokeOpacity={0.6}
        />

        {Object.entries(candlePaths(candles, layout)).map(
          ([direction, paths]) => (
            <G key={direction} stroke={colors[direction]}>
              <Path
                d={paths.volumes}
                strokeWidth={layout.bodyWidth}
                strokeOpacity={0.4}
              />
              <Path d={paths.wicks} strokeWidth={0.8} />
              <Path d={paths.bodies} strokeWidth={layout.bodyWidth} />
            </G>
          ),
        )}

        <Path
          d={`M0 ${lastY}H${width}`}
          stroke={colors[lastDirection]}
          strokeDasharray="2 3"
        />
      </Svg>

      {marks.map((mark) => (
        <TimeLabel key={mark.x} y={floor} {...mark} />
      ))}
      {gridPrices.filter(isClearOfLast).map((price) => (
        <PriceLabel
          key={price}
          text={formatPrice(price, instrument)}
          x={width}
          y={yOf(price)}
        />
      ))}
      <PriceLabel
        text={formatPrice(last.close, instrument)}
        x={width}
        y={lastY}
        fill={`${lastDirection}Text`}
        color="onDirection"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { flex: 1, pointerEvents: "none" },
});
