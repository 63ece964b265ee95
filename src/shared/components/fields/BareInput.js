import { StyleSheet, TextInput } from "react-native";

import { fonts, MAX_FONT_SCALE, useTheme } from "../../../theme";

/** A text input in the theme's type and colours that fills the row around it. */
export const BareInput = ({ label, style, ...props }) => {
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      // The number pads of iOS have no return key. With this they get a Done bar.
      enterKeyHint="done"
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      selectionColor={colors.gold}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: 15,
  },
});
