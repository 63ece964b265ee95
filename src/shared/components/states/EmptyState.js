import { StyleSheet, View } from "react-native";

import { gutter } from "../../../theme";
import { Text } from "../basics/Text";
import { Button } from "../controls/Button";
import { Drawing } from "../drawings/Drawing";

/** `action` holds the props of a button. `compact` suits a section of a page. */
export const EmptyState = ({
  drawing = "emptyList",
  title,
  hint,
  action,
  compact,
}) => (
  <View style={[styles.state, compact && styles.compact]}>
    <Drawing name={drawing} width={compact ? 112 : 160} />

    <Text
      variant={compact ? "body" : "subtitle"}
      weight="semibold"
      align="center"
      style={styles.words}
    >
      {title}
    </Text>
    {Boolean(hint) && (
      <Text variant="label" color="muted" align="center" style={styles.words}>
        {hint}
      </Text>
    )}

    {action && (
      <Button
        size={compact ? "small" : "regular"}
        style={[styles.action, compact && styles.compactAction]}
        {...action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: 6,
    paddingHorizontal: gutter.form,
    paddingVertical: 40,
  },
  compact: { paddingVertical: 16 },
  words: { maxWidth: 280 },
  action: { minWidth: 220, marginTop: 12 },
  compactAction: { minWidth: 150 },
});
