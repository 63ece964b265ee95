import { StyleSheet, View } from "react-native";

import { Text } from "../../../shared/components";
import { radius, useTheme } from "../../../theme";

const DIGIT_WIDTH = 6.8;
const LABEL_PADDING = 4;

export const PRICE_LABEL_HEIGHT = 18;
export const TIME_LABEL_WIDTH = 44;

/** The room that the price axis needs for this text. */
export const priceLabelWidth = (text) =>
  text.length * DIGIT_WIDTH + 3 * LABEL_PADDING;

/** A price on the right-hand axis. With a `fill` it is a flag that covers the plain ones. */
export const PriceLabel = ({ text, x, y, fill, color = "muted" }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.price, { left: x, top: y, backgroundColor: colors[fill] }]}
    >
      <Text
        variant="micro"
        weight={fill ? "semibold" : "regular"}
        color={color}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  );
};

export const TimeLabel = ({ text, x, y }) => (
  <Text
    variant="micro"
    weight="regular"
    color="muted"
    align="center"
    allowFontScaling={false}
    style={[styles.time, { left: x, top: y }]}
  >
    {text}
  </Text>
);

const styles = StyleSheet.create({
  price: {
    position: "absolute",
    height: PRICE_LABEL_HEIGHT,
    justifyContent: "center",
    marginTop: -PRICE_LABEL_HEIGHT / 2,
    paddingHorizontal: LABEL_PADDING,
    borderRadius: radius.tag,
  },
  time: {
    position: "absolute",
    width: TIME_LABEL_WIDTH,
    marginTop: 5,
    marginLeft: -TIME_LABEL_WIDTH / 2,
  },
});
