import { StyleSheet, View } from "react-native";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";

/** A value under its muted label. */
export const Figure = ({ label, value, color, align }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={styles.figure}
  >
    <Text variant="caption" color="muted" align={align}>
      {label}
    </Text>
    <Text variant="label" weight="semibold" color={color} align={align}>
      {value}
    </Text>
  </View>
);

/** Figures in equal columns. */
export const FigureRow = ({ style, ...props }) => (
  <Row gap={6} style={[styles.row, style]} {...props} />
);

const styles = StyleSheet.create({
  figure: { flex: 1 },
  row: { alignItems: "flex-start" },
});
