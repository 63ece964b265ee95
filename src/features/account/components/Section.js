import { StyleSheet, View } from "react-native";

import { Text } from "../../../shared/components";

export const Section = ({ title, gap, children }) => (
  <View style={{ gap }}>
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  title: { marginVertical: 4 },
});
