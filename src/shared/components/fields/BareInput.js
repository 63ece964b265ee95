import { useContext, useEffect, useImperativeHandle, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";

import { fonts, MAX_FONT_SCALE, useTheme } from "../../../theme";
import { FieldHost } from "../basics/FieldHost";

/** A text input in the theme's type and colours that fills the row around it. */
export const BareInput = ({
  ref,
  label,
  autoFocus,
  onFocus,
  style,
  ...props
}) => {
  const { colors, isDark } = useTheme();
  const { isOpening, onFieldFocus } = useContext(FieldHost);
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);

  const takesFocus = autoFocus && !isOpening;
  useEffect(() => {
    if (takesFocus) input.current.focus();
  }, [takesFocus]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      autoFocus={takesFocus}
      onFocus={(event) => {
        onFieldFocus?.(input.current);
        onFocus?.(event);
      }}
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
