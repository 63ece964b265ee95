import { StyleSheet } from "react-native";

import { Card } from "../layout/Card";

/** A grey box for the value rows that matter most. */
export const ValueCard = (props) => (
  <Card variant="filled" style={styles.card} {...props} />
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 6 },
});
