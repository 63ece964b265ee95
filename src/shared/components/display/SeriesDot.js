import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../theme";

/** The colour of the `index`th subaccount, or slice of a chart. */
export const SeriesDot = ({ index }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.dot, { backgroundColor: colors.series[index] }]} />
  );
};

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
