import { StyleSheet, View } from "react-native";

/** Children side by side. `spread` pushes them to both ends. */
export const Row = ({ gap = 8, spread, style, ...props }) => (
  <View
    style={[styles.row, spread && styles.spread, { gap }, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
});
