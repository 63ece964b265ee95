import { StyleSheet, View } from "react-native";

import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { IconDisc } from "./IconDisc";

/** An icon beside a title and a line of explanation. */
export const Point = ({ title, text, right, ...disc }) => (
  <Row gap={12}>
    <IconDisc {...disc} />
    <View accessible style={styles.words}>
      <Text weight="semibold">{title}</Text>
      <Text variant="label" color="muted">
        {text}
      </Text>
    </View>
    {right}
  </Row>
);

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
