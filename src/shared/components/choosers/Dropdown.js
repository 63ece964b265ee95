import { useState } from "react";
import { StyleSheet } from "react-native";

import { radius, TOUCH_TARGET, useTheme } from "../../../theme";
import { Icon } from "../basics/Icon";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { OptionSheet } from "./OptionSheet";

const FILLS = { field: "field", chip: "soft" };

/**
 * The trading screens' dense selector, as a `field`, a `chip` or `bare` words. Its owner opens the sheet. A filter that
 * `isUnset` shows its label instead of its value.
 */
export const Dropdown = ({
  label,
  value,
  icon,
  iconColor = "muted",
  variant = "field",
  isUnset,
  style,
  onPress,
}) => {
  const { colors } = useTheme();

  return (
    <Touchable label={`${label}, ${value}`} onPress={onPress} style={style}>
      <Row
        gap={4}
        style={[styles[variant], { backgroundColor: colors[FILLS[variant]] }]}
      >
        {icon && <Icon name={icon} size={13} color={iconColor} />}
        <Text
          variant={variant === "chip" ? "caption" : "label"}
          weight="semibold"
          color={isUnset ? "muted" : "text"}
          numberOfLines={1}
          style={styles.value}
        >
          {isUnset ? label : value}
        </Text>
        <Icon name="chevron-down" size={14} color="muted" />
      </Row>
    </Touchable>
  );
};

/** A dropdown with its own sheet of `options`. It shows the chosen one's `shortLabel`, if that has one. */
export const OptionDropdown = ({
  label,
  options,
  value,
  onChange,
  ...dropdownProps
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <>
      <Dropdown
        label={label}
        value={chosen.shortLabel ?? chosen.label}
        onPress={() => setIsOpen(true)}
        {...dropdownProps}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: radius.chip,
  },
  chip: {
    minHeight: 28,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: radius.chip,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
