import { StyleSheet, View } from "react-native";

import { Card, CopyButton, Text } from "../../../shared/components";

const END_LENGTH = 6;

/** Every character, with the ends that people compare first picked out. */
const Code = ({ value }) => {
  const middle = value.slice(END_LENGTH, -END_LENGTH);

  return (
    <Text selectable weight="medium">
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
