import { StyleSheet } from "react-native";

import { radius } from "../../../theme";
import { Text } from "../basics/Text";
import { Card } from "../layout/Card";

/** A figure over its label. Tiles in one row share its width and height. */
export const StatTile = ({ label, value, color }) => (
  <Card
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    variant="filled"
    gap={4}
    style={styles.tile}
  >
    <Text variant="title" color={color}>
      {value}
    </Text>
    <Text variant="caption" color="muted">
      {label}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: "stretch", borderRadius: radius.panel },
});
