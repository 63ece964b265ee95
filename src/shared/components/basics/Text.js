import { memo } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { fonts, MAX_FONT_SCALE, textStyles, useTheme } from "../../../theme";

// Inter's tabular figures also widen hyphens, which would pull apart a word such as "TRC-20".
const wantsTabularFigures = (text) =>
  /\d/.test(text) && !/[a-z]-|-[a-z]/i.test(text);

/** `variant` names a text style of the theme, and `color` one of its colours. */
export const Text = memo(
  ({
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
          wantsTabularFigures(String(children)) && styles.tabular,
          style,
        ]}
        {...props}
      >
        {children}
      </NativeText>
    );
  },
);

const styles = StyleSheet.create({
  ...textStyles,
  tabular: { fontVariant: ["tabular-nums"] },
});
