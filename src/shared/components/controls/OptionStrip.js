import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

/** One line of tabs or chips. When they don't fit it scrolls sideways, towards the chosen one's `centre`. */
export const OptionStrip = ({ centre, style, ...props }) => {
  const strip = useRef(null);
  const width = useRef(0);

  function showChosen() {
    if (centre && width.current)
      strip.current?.scrollTo({ x: Math.max(0, centre - width.current / 2) });
  }
  useEffect(showChosen, [centre]);

  function measure({ nativeEvent }) {
    width.current = nativeEvent.layout.width;
    showChosen();
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={measure}
      style={[styles.strip, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
});
