import { StyleSheet, View } from "react-native";

import { HAIRLINE, radius, useTheme } from "../../../theme";
import { Touchable } from "../basics/Touchable";

export const Card = ({ variant = "outlined", gap, style, ...props }) => {
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;

  const look =
    variant === "filled"
      ? { backgroundColor: colors.card }
      : {
          backgroundColor: colors.surface,
          borderColor: colors.hairline,
          borderWidth: HAIRLINE,
        };

  return <Surface style={[styles.card, look, { gap }, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: radius.card },
});
