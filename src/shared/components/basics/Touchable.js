import { Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "../../../theme";

/** Anything that can be tapped: it has a role, fits a thumb and dims while pressed. */
export const Touchable = ({ label, role = "button", style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
  },
  pressed: { opacity: 0.7 },
});
