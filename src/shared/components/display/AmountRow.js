import { StyleSheet, View } from "react-native";

import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { Tag } from "./Tag";

// Past this many characters an amount is set smaller, to leave room for the title.
const LONG_AMOUNT = 17;

/** A line of a list: words at the left, and at the right an amount over its `note` or `tag`. */
export const AmountRow = ({
  left,
  title,
  badge,
  caption,
  captionLines = 1,
  amount,
  small = amount.length > LONG_AMOUNT,
  color,
  note,
  tag,
  ...press
}) => {
  const Line = press.onPress ? Touchable : View;

  return (
    <Line accessible style={styles.line} {...press}>
      {left}

      <View style={styles.lines}>
        <Row>
          <Row gap={6} style={styles.words}>
            <Text
              variant="row"
              weight="semibold"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {badge && <Tag {...badge} />}
          </Row>
          <Text
            variant={small ? "caption" : "row"}
            weight="semibold"
            color={color}
            align="right"
            style={styles.amount}
          >
            {amount}
          </Text>
        </Row>

        <Row>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={captionLines}
            style={styles.words}
          >
            {caption}
          </Text>
          {tag ? (
            <Tag {...tag} />
          ) : (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          )}
        </Row>
      </View>
    </Line>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 2 },
  words: { flex: 1 },
  title: { flexShrink: 1 },
  amount: { maxWidth: "78%" },
});
