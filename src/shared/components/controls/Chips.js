import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../theme";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { OptionStrip } from "./OptionStrip";

/** `inset` is the space before the first chip and after the last. */
export const Chips = ({ options, value, onChange, inset = 0 }) => {
  const { colors } = useTheme();
  const [centres, setCentres] = useState({});

  const measure = (option, { x, width }) =>
    setCentres((known) => ({ ...known, [option.value]: x + width / 2 }));

  return (
    <OptionStrip
      centre={centres[value]}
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
