import { StyleSheet, View } from "react-native";

import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";

/** A line of a settings list. It leads somewhere with `onPress`, or holds a control in `right`. */
export const MenuRow = ({
  label,
  description,
  value,
  color,
  right,
  onPress,
}) => {
  const Line = onPress ? Touchable : View;

  return (
    <Line onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="row" color={color}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>

      {Boolean(value) && (
        <Text color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {right}
      {onPress && <Icon name="chevron-right" size={16} color="muted" />}
    </Line>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 8 },
  words: { flex: 1, gap: 2, paddingVertical: 8 },
  value: { maxWidth: "50%" },
});
