import { StyleSheet } from "react-native";

import { Row } from "../basics/Row";
import { Text } from "../basics/Text";

/** A muted label with its value at the right. */
export const ValueRow = ({ label, value, color, small, right, style }) => {
  const variant = small ? "caption" : "body";

  const pair = (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.pair, small && styles.small, right ? styles.fill : style]}
    >
      <Text variant={variant} color="muted" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={variant}
        weight="medium"
        color={color}
        align="right"
        style={styles.fill}
      >
        {value}
      </Text>
    </Row>
  );
  if (!right) return pair;

  return (
    <Row gap={0} style={style}>
      {pair}
      {right}
    </Row>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start", paddingVertical: 6 },
  small: { paddingVertical: 3 },
  label: { maxWidth: "68%", flexShrink: 0 },
  fill: { flex: 1 },
});
