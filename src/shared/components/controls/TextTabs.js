import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { HAIRLINE, radius, useTheme } from "../../../theme";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { OptionStrip } from "./OptionStrip";
import { useSlide } from "./useSlide";

const STUB_WIDTH = 22;
const TAB_PADDING = 10;

const Stub = ({ centre }) => {
  const { colors } = useTheme();
  const slide = useSlide(centre);

  return (
    <Animated.View
      style={[styles.stub, { backgroundColor: colors.primary }, slide]}
    />
  );
};

/** `inset` is the space before the first word, and `divider` draws a hairline under the tabs. */
export const TextTabs = ({
  options,
  value,
  onChange,
  small,
  divider,
  inset = 0,
}) => {
  const { colors } = useTheme();
  const [widthByValue, setWidthByValue] = useState({});

  const measure = (option, { width }) =>
    setWidthByValue((known) => ({ ...known, [option.value]: width }));

  const activeIndex = options.findIndex((option) => option.value === value);
  const widths = options
    .slice(0, activeIndex + 1)
    .map((option) => widthByValue[option.value]);
  const stubCentre =
    widths.reduce((sum, width) => sum + width, 0) - widths[activeIndex] / 2;

  return (
    <View
      style={[
        { paddingHorizontal: inset, borderColor: colors.hairline },
        divider && styles.divider,
      ]}
    >
      <OptionStrip centre={stubCentre} style={styles.strip}>
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={index === activeIndex}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => measure(option, nativeEvent.layout)}
            style={styles.tab}
          >
            <Text
              variant={small ? "body" : "subtitle"}
              weight="semibold"
              color={index === activeIndex ? "text" : "muted"}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}

        {Number.isFinite(stubCentre) && <Stub centre={stubCentre} />}
      </OptionStrip>
    </View>
  );
};

const styles = StyleSheet.create({
  divider: { borderBottomWidth: HAIRLINE },
  strip: { marginHorizontal: -TAB_PADDING },
  tab: { alignItems: "center", paddingHorizontal: TAB_PADDING },
  stub: {
    position: "absolute",
    left: -STUB_WIDTH / 2,
    bottom: 1,
    width: STUB_WIDTH,
    height: 3,
    borderRadius: radius.pill,
  },
});
