import { StyleSheet, View } from "react-native";

import { Text } from "../../../../shared/components";

export const MenuGroup = ({ title, children }) => (
  <View>
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  title: { marginVertical: 4 },
});
