import { memo } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { DISABLED_OPACITY, HAIRLINE, radius, useTheme } from "../../../theme";
import { Icon } from "../basics/Icon";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";

const VARIANTS = {
  main: { fill: "primary", ink: "onPrimary" },
  secondary: { border: "track", ink: "text" },
  soft: { fill: "soft", ink: "text" },
  buy: { fill: "upText", ink: "onDirection" },
  sell: { fill: "downText", ink: "onDirection" },
  danger: { border: "downText", ink: "downText" },
};

export const Button = memo(
  ({
    label,
    icon,
    variant = "main",
    size = "regular",
    busy = false,
    disabled = false,
    ...props
  }) => {
    const { colors } = useTheme();
    const { fill, border, ink } = VARIANTS[variant];
    const isSmall = size === "small";

    return (
      <Touchable
        label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        {...props}
      >
        <Row
          style={[
            styles.face,
            styles[size],
            fill && { backgroundColor: colors[fill] },
            border && { borderWidth: HAIRLINE, borderColor: colors[border] },
            disabled && !busy && styles.disabled,
          ]}
        >
          <Row gap={6} style={[styles.content, busy && styles.hidden]}>
            {icon && <Icon name={icon} size={isSmall ? 14 : 18} color={ink} />}
            <Text
              variant={isSmall ? "label" : "subtitle"}
              weight="semibold"
              color={ink}
              align="center"
              style={styles.content}
            >
              {label}
            </Text>
          </Row>

          {busy && (
            <ActivityIndicator
              aria-hidden
              color={colors[ink]}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Row>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  face: {
    justifyContent: "center",
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
  regular: { minHeight: 50 },
  large: { minHeight: 54 },
  small: { minHeight: 36, paddingHorizontal: 10, borderRadius: radius.chip },
  content: { flexShrink: 1 },
  // The label stays in place under the spinner, so the button keeps its width.
  hidden: { opacity: 0 },
  disabled: { opacity: DISABLED_OPACITY },
});
