import { StyleSheet, View } from "react-native";

import { Row } from "../basics/Row";
import { Text } from "../basics/Text";

/** A value under its muted label. */
export const Figure = ({ label, value, color, align }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={align === "right" ? styles.last : styles.column}
  >
    <Text variant="caption" color="muted" align={align}>
      {label}
    </Text>
    <Text variant="label" weight="semibold" color={color} align={align}>
      {value}
    </Text>
  </View>
);

/** Three figures to a line, in equal columns. A long number widens its column, so that it never breaks. */
export const FigureRow = ({ style, ...props }) => (
  <Row spread gap={6} style={[styles.row, style]} {...props} />
);

const styles = StyleSheet.create({
  column: { minWidth: "34%", flexShrink: 1 },
  last: { flexGrow: 1, flexShrink: 1 },
  row: { flexWrap: "wrap", alignItems: "flex-start" },
});
