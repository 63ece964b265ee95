import { memo } from "react";
import { StyleSheet } from "react-native";

import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";

export const TextLink = memo(
  ({ label, color = "text", underline, ...props }) => (
    <Touchable label={label} {...props}>
      <Text
        variant="label"
        weight="semibold"
        color={color}
        align="center"
        style={underline && styles.underline}
      >
        {label}
      </Text>
    </Touchable>
  ),
);

const styles = StyleSheet.create({
  underline: { textDecorationLine: "underline" },
});
