import { StyleSheet, View } from "react-native";

import { Row, Text } from "../../../shared/components";

/** A title with its headline figure, which drops to a line of its own when the two don't fit. */
export const TitleRow = (props) => <Row style={styles.row} {...props} />;

export const Headline = ({
  label,
  value,
  color,
  note = label,
  noteColor = "muted",
}) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={styles.headline}
  >
    <Text variant="title" color={color} align="right">
      {value}
    </Text>
    <Text variant="caption" weight="medium" color={noteColor} align="right">
      {note}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexWrap: "wrap" },
  headline: { flexGrow: 1 },
});
