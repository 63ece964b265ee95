import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../theme";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { OptionStrip } from "./OptionStrip";

/** Keeps the chosen chip in the middle of its strip, as far as the strip's ends allow. */
function useCentredChip(value) {
  const ref = useRef(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [centres, setCentres] = useState({});
  const centre = centres[value];

  useEffect(() => {
    if (centre && stripWidth)
      ref.current.scrollTo({ x: Math.max(0, centre - stripWidth / 2) });
  }, [centre, stripWidth]);

  return {
    strip: {
      ref,
      onLayout: ({ nativeEvent }) => setStripWidth(nativeEvent.layout.width),
    },
    measure: (option, { x, width }) =>
      setCentres((known) => ({ ...known, [option.value]: x + width / 2 })),
  };
}

/** `inset` is the space before the first chip and after the last. */
export const Chips = ({ options, value, onChange, inset = 0 }) => {
  const { colors } = useTheme();
  const { strip, measure } = useCentredChip(value);

  return (
    <OptionStrip
      {...strip}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
    >
      {options.map((option) => {
        const isActive = option.value === value;

        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => measure(option, nativeEvent.layout)}
          >
            <View
              style={[
                styles.chip,
                isActive && { backgroundColor: colors.soft },
              ]}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isActive ? "text" : "muted"}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </OptionStrip>
  );
};

const styles = StyleSheet.create({
  chips: { gap: 4 },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
});
