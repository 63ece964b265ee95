import { StyleSheet, View } from "react-native";

import { Logo } from "../../../shared/components";
import { gutter } from "../../../theme";

export const LogoRow = ({ children }) => (
  <View style={styles.row}>
    <Logo size={44} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: gutter.form,
    paddingVertical: 10,
  },
});
