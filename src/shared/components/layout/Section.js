import { StyleSheet, View } from "react-native";

import { Text } from "../basics/Text";

export const Section = ({ title, explanation, gap = 4, children }) => (
  <View style={{ gap }}>
    <View style={styles.head}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      {Boolean(explanation) && (
        <Text variant="label" color="muted">
          {explanation}
        </Text>
      )}
    </View>

    {children && <View>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  head: { gap: 4, paddingTop: 8 },
});
