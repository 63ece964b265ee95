import { StyleSheet } from "react-native";

import { Card } from "../../../shared/components";

/** A grey box for the value rows that matter most. */
export const Totals = (props) => (
  <Card variant="filled" style={styles.totals} {...props} />
);

const styles = StyleSheet.create({
  totals: { paddingHorizontal: 12, paddingVertical: 6 },
});
