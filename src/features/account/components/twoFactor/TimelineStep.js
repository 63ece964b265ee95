import { StyleSheet, View } from "react-native";

import { Text } from "../../../../shared/components";
import { radius, useTheme } from "../../../../theme";

const LINE_WIDTH = 1.5;

export const TimelineStep = ({ number, title, text, isLast, children }) => {
  const { colors } = useTheme();

  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.disc, { borderColor: colors.primary }]}>
          <Text variant="caption" weight="semibold" allowFontScaling={false}>
            {number}
          </Text>
        </View>
        {!isLast && (
          <View style={[styles.line, { backgroundColor: colors.primary }]} />
        )}
      </View>
      <View style={[styles.body, !isLast && styles.followed]}>
        <View style={styles.words}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text variant="label" color="muted">
            {text}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center" },
  disc: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: LINE_WIDTH,
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: LINE_WIDTH },
  body: { flex: 1, gap: 12 },
  followed: { paddingBottom: 20 },
  words: { gap: 4 },
});
