import { Text as NativeText, StyleSheet } from "react-native";
import { fonts, MAX_FONT_SCALE, textStyles, useTheme } from "../../../theme";

// Inter's tabular figures also widen spaces and hyphens, so text without a digit goes without them.
const hasDigit = (children) => /\d/.test(String(children));

/** `variant` names a text style of the theme, and `color` one of its colours. */
export const Text = ({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  children,
  ...props
}) => {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        hasDigit(children) && styles.tabular,
        style,
      ]}
      {...props}
    >
      {children}
    </NativeText>
  );
};

const styles = StyleSheet.create({
  ...textStyles,
  tabular: { fontVariant: ["tabular-nums"] },
});
