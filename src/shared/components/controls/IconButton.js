import { StyleSheet } from "react-native";

import { Icon } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";

export const IconButton = ({
  icon,
  size,
  color,
  disabled,
  style,
  ...props
}) => (
  <Touchable disabled={disabled} style={[styles.button, style]} {...props}>
    <Icon name={icon} size={size} color={disabled ? "outline" : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: "center" },
});
