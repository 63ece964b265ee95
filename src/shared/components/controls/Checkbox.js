import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../theme";
import { Icon } from "../basics/Icon";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";

export const Checkbox = memo(({ label, checked, onChange, ...props }) => {
  const { colors } = useTheme();
  const boxColors = checked
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.outline };

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      {...props}
    >
      <Row>
        <View style={[styles.box, boxColors]}>
          {checked && <Icon name="check" size={13} color="onPrimary" />}
        </View>
        <Text variant="label" weight="medium" style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  box: {
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
