import { ScrollView, StyleSheet } from "react-native";

/** One line of tabs or chips that scrolls sideways when they don't fit. */
export const OptionStrip = ({ style, ...props }) => (
  <ScrollView
    horizontal
    role="tablist"
    alwaysBounceHorizontal={false}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={[styles.strip, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
});
