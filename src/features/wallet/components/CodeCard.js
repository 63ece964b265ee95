import { StyleSheet, View } from "react-native";

import { Card, CopyButton, Text } from "../../../shared/components";

const END_LENGTH = 6;
const ONE_LINE_LENGTH = 20;
const WIDE_CHARACTER_WIDTH = 10;

/** Every character, with the ends that people compare first picked out. */
const Code = ({ value }) => {
  const middle = value.slice(END_LENGTH, -END_LENGTH);
  // Two even lines are easier to check than a full one and a stub.
  const lineLength = Math.max(ONE_LINE_LENGTH, value.length / 2);

  return (
    <Text
      selectable
      weight="medium"
      style={{ maxWidth: lineLength * WIDE_CHARACTER_WIDTH }}
    >
      <Text weight="bold" color="goldText">
        {value.slice(0, END_LENGTH)}
      </Text>
      {middle}
      <Text weight="bold" color="goldText">
        {value.slice(END_LENGTH + middle.length)}
      </Text>
    </Text>
  );
};

/** An address, memo or hash in full. With a `copyLabel` it can be copied. */
export const CodeCard = ({ label, value, copyLabel }) => (
  <Card style={[styles.card, copyLabel && styles.withButton]}>
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.words}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Code value={value} />
    </View>

    {copyLabel && <CopyButton value={value} label={copyLabel} />}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  withButton: { paddingRight: 4 },
  words: { flex: 1, gap: 4 },
});
