import { StyleSheet } from "react-native";

import { Row, Text } from "../../../shared/components";

const ALIGNMENTS = ["left", "center", "right"];

/** The names of three columns. */
export const ColumnHeads = ({ names }) => (
  <Row style={styles.heads}>
    {ALIGNMENTS.map((align, index) => (
      <Text
        key={align}
        variant="micro"
        weight="regular"
        color="muted"
        align={align}
        style={styles.head}
      >
        {names[index]}
      </Text>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  heads: { paddingTop: 10, paddingBottom: 6 },
  head: { flex: 1 },
});
