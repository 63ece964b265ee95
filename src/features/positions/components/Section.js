import { StyleSheet, View } from "react-native";

import { Text } from "../../../shared/components";

export const Section = ({ title, explanation, children }) => (
  <View style={styles.section}>
    <Text role="heading" variant="subtitle">
      {title}
    </Text>
    {Boolean(explanation) && (
      <Text variant="label" color="muted">
        {explanation}
      </Text>
    )}
    <View>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 4, paddingTop: 20 },
});
