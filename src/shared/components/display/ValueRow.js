import { StyleSheet } from "react-native";

import { Row } from "../basics/Row";
import { Text } from "../basics/Text";

/** A muted label with its value at the right. */
export const ValueRow = ({ label, value, color, small, right, style }) => {
  const variant = small ? "caption" : "body";

  return (
    <Row gap={0} style={style}>
      <Row
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={[styles.pair, small && styles.small]}
      >
        <Text variant={variant} color="muted" style={styles.label}>
          {label}
        </Text>
        <Text
          variant={variant}
          weight="medium"
          color={color}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      </Row>

      {right}
    </Row>
  );
};

const styles = StyleSheet.create({
  pair: { flex: 1, alignItems: "flex-start", paddingVertical: 6 },
  small: { paddingVertical: 3 },
  label: { maxWidth: "68%", flexShrink: 0 },
  value: { flex: 1 },
});
