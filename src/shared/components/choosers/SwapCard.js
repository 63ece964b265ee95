import { StyleSheet, View } from "react-native";

import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { IconDisc } from "../display/IconDisc";
import { Card } from "../layout/Card";
import { Divider } from "../layout/Divider";

/** One end of a `SwapCard`. `children` draw its `value`. */
export const SwapEnd = ({ label, value, onPress, children }) => (
  <Touchable label={`${label}, ${value}`} onPress={onPress} style={styles.end}>
    <Text color="muted" style={styles.label}>
      {label}
    </Text>
    {children}
    <Icon name="chevron-down" size={18} color="muted" />
  </Touchable>
);

/** Where something comes `from` and goes `to`, with a button that swaps the two. */
export const SwapCard = ({ from, to, swapLabel, onSwap }) => (
  <Card variant="filled" gap={10} style={styles.card}>
    <View style={styles.ends}>
      {from}
      <Divider />
      {to}
    </View>

    <Touchable label={swapLabel} onPress={onSwap} style={styles.swap}>
      <IconDisc icon="repeat" size={36} fill="primary" color="onPrimary" />
    </Touchable>
  </Card>
);

const styles = StyleSheet.create({
  ends: { flex: 1 },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 0,
    paddingRight: 10,
  },
  end: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 8 },
  label: { minWidth: 42 },
  swap: { alignItems: "center", transform: [{ rotate: "90deg" }] },
});
