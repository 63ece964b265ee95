import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../theme";

export const ProgressBar = ({ label, percent, color = "gold" }) => {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: "hidden" },
});
