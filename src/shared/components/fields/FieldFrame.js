import { StyleSheet, View } from "react-native";

import { HAIRLINE, radius, useTheme } from "../../../theme";
import { Text } from "../basics/Text";
import { FieldError } from "./FieldError";

/** The grey box of a field, outlined while it has the focus or an error. */
export function useFieldBox({ isFocused, error }) {
  const { colors } = useTheme();
  const calmBorder = isFocused ? colors.primary : colors.field;

  return [
    styles.box,
    {
      backgroundColor: colors.field,
      borderColor: error ? colors.downText : calmBorder,
    },
  ];
}

/** A field's label above it, and its error or hint below. */
export const FieldFrame = ({ label, error, hint, style, children }) => (
  <View style={[styles.frame, style]}>
    {Boolean(label) && (
      <Text aria-hidden variant="label" weight="semibold">
        {label}
      </Text>
    )}

    {children}

    <FieldError message={error} />
    {!error && Boolean(hint) && (
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: HAIRLINE,
    borderRadius: radius.field,
  },
});
