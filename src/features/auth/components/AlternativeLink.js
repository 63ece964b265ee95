import { StyleSheet } from "react-native";

import { Row, Text, TextLink } from "../../../shared/components";

/** The centred line under a form that leads somewhere else. */
export const AlternativeLink = ({ question, label, onPress }) => (
  <Row gap={6} style={styles.line}>
    <Text color="muted">{question}</Text>
    <TextLink underline label={label} onPress={onPress} />
  </Row>
);

const styles = StyleSheet.create({
  line: { flexWrap: "wrap", justifyContent: "center" },
});
