import { StyleSheet, View } from "react-native";

import { Text, TextLink } from "../../../shared/components";

/** The centred line under a form that leads somewhere else. */
export const OtherWay = ({ question, label, onPress }) => (
  <View style={styles.line}>
    <Text color="muted">{question}</Text>
    <TextLink underline label={label} onPress={onPress} />
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
  },
});
