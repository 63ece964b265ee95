import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { Text } from "../../../../shared/components";
import { useTheme } from "../../../../theme";
import { candlePaths, candleDirection } from "../../helpers/chartGeometry";
import { RANGES } from "../../helpers/chartRanges";

const TIME_LABEL_WIDTH = 44;

function timeMarks(candles, { xOf }, { markEveryMs, formatMark }) {
  return candles
    .map(({ time }, index) => ({ time, x: xOf(index) }))
    .filter(
      ({ time, x }) =>
        Date.parse(time) % markEveryMs === 0 && x > TIME_LABEL_WIDTH / 2,
    )
    .map(({ time, x }) => ({ x, text: formatMark(time) }));
}

/** Candles and volume on their grid, with the time axis and a line at the last price. */
export const CandlePlot = memo(({ candles, layout, range }) => {
  const { colors } = useTheme();
  const { width, floor, gridPrices, yOf } = layout;

  const last = candles.at(-1);
  const lastY = yOf(last.close);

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
          stroke={colors[candleDirection(last)]}
          strokeDasharray="2 3"
        />
      </Svg>

      {marks.map(({ x, text }) => (
        <Text
          key={x}
          variant="micro"
          weight="regular"
          color="muted"
          align="center"
          allowFontScaling={false}
          style={[styles.time, { left: x }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { flex: 1, pointerEvents: "none" },
  time: {
    position: "absolute",
    bottom: 3,
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
  },
});
