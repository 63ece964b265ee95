import { StyleSheet } from "react-native";

import { Row } from "../basics/Row";
import { Text } from "../basics/Text";

// A value up to this long stays on one line, and its label wraps instead.
const SHORT_VALUE = 16;

/** A muted label with its value at the right. */
export const ValueRow = ({ label, value, color, small, right, style }) => {
  const variant = small ? "caption" : "body";
  const isShort = String(value).length <= SHORT_VALUE;

  const pair = (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.pair, small && styles.small, right ? styles.fill : style]}
    >
      <Text
        variant={variant}
        color="muted"
        style={isShort ? styles.fill : styles.whole}
      >
        {label}
      </Text>
      <Text
        variant={variant}
        weight="medium"
        color={color}
        align="right"
        style={isShort ? styles.whole : styles.fill}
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
  whole: { maxWidth: "68%", flexShrink: 0 },
  fill: { flex: 1 },
});
