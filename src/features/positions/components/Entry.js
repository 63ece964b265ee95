import { StyleSheet, View } from "react-native";

import { Touchable } from "../../../shared/components";
import { HAIRLINE, useTheme } from "../../../theme";

/** One position, order or trade of a list. */
export const Entry = (props) => {
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;

  return (
    <Surface
      style={[styles.entry, { borderColor: colors.hairline }]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  entry: { gap: 10, paddingVertical: 14, borderBottomWidth: HAIRLINE },
});
