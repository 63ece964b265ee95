import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../theme";
import { Text } from "../basics/Text";
import { TONES } from "./tones";

export const Tag = ({ label, tone = "info", large, style }) => {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];

  return (
    <View
      style={[
        styles.tag,
        large && styles.large,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <Text
        variant={large ? "label" : "micro"}
        weight="semibold"
        color={ink}
        align="center"
        numberOfLines={1}
      >
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: radius.tag },
  large: { minWidth: 72, paddingVertical: 6 },
});
