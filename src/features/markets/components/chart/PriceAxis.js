import { max, parseUnits } from "@tare/rules";
import { StyleSheet, View } from "react-native";

import { formatPrice } from "../../../../helpers/formatNumber";
import { Text } from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";
import { candleDirection } from "../../helpers/chartGeometry";

const DIGIT_WIDTH = 6.8;
const LABEL_PADDING = 4;
const LABEL_HEIGHT = 18;

export function priceAxisWidth(candles, instrument) {
  const highest = candles.map(({ high }) => parseUnits(high)).reduce(max);
  return (
    formatPrice(highest, instrument).length * DIGIT_WIDTH + 3 * LABEL_PADDING
  );
}

/** Of two labels that would overlap, the later one gives way. */
const withoutOverlaps = (labels) =>
  labels.filter((label, index) =>
    labels
      .slice(0, index)
      .every(({ y }) => Math.abs(y - label.y) >= LABEL_HEIGHT),
  );

/** The grid's prices, with a flag for the `last` candle's close and one for the `picked` candle's. */
export const PriceAxis = ({ last, picked, layout, instrument }) => {
  const { colors } = useTheme();

  const labels = [
    picked && { price: picked.close, fill: "primary", ink: "onPrimary" },
    {
      price: last.close,
      fill: `${candleDirection(last)}Text`,
      ink: "onDirection",
    },
    ...layout.gridPrices.map((price) => ({ price, ink: "muted" })),
  ]
    .filter(Boolean)
    .map((label) => ({ ...label, y: layout.yOf(label.price) }));

  return withoutOverlaps(labels).map(({ price, y, fill, ink }) => (
    <View
      key={price}
      style={[
        styles.label,
        { left: layout.width, top: y, backgroundColor: colors[fill] },
      ]}
    >
      <Text
        variant="micro"
        weight={fill ? "semibold" : "regular"}
        color={ink}
        allowFontScaling={false}
      >
        {formatPrice(price, instrument)}
      </Text>
    </View>
  ));
};

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    height: LABEL_HEIGHT,
    justifyContent: "center",
    marginTop: -LABEL_HEIGHT / 2,
    paddingHorizontal: LABEL_PADDING,
    borderRadius: radius.tag,
  },
});
