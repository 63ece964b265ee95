import { StyleSheet, View } from "react-native";

import { gutter, radius, useIsCramped, useTheme } from "../../../theme";
import { Icon } from "../basics/Icon";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { useSpoken } from "../basics/useSpoken";
import { TextLink } from "../controls/TextLink";
import { TONES } from "./tones";

const ICONS = {
  info: "info",
  gold: "gift",
  success: "check-circle",
  warning: "alert-triangle",
  error: "alert-circle",
};

// The others are a page's standing advice.
const NEWS_TONES = ["success", "warning", "error"];

/** A message in a tinted box, or across the whole screen as a `banner`. Draws nothing without a message. */
export const Notice = ({
  title,
  message,
  tone = "info",
  icon = ICONS[tone],
  action,
  banner,
  style,
}) => {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  const { fill, ink } = TONES[tone];
  const isUrgent = tone === "error" || banner;
  const isNews = message && NEWS_TONES.includes(tone);
  useSpoken(isNews && [title, message].filter(Boolean).join("\n"));

  if (!message) return null;

  // A message with a title is long, and would become a narrow column beside its link.
  const isStacked = isCramped && Boolean(title && action);

  return (
    <Row
      style={[
        banner ? styles.banner : styles.box,
        isStacked && styles.stacked,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <View
        accessible
        role={isUrgent ? "alert" : "note"}
        style={[styles.message, isStacked ? styles.wholeLine : styles.fill]}
      >
        <Icon name={icon} size={16} color={ink} style={styles.icon} />

        <View style={styles.words}>
          {Boolean(title) && (
            <Text variant="label" weight="semibold" color={ink}>
              {title}
            </Text>
          )}
          <Text variant="label" color={ink}>
            {message}
          </Text>
        </View>
      </View>

      {action && <TextLink underline color={ink} {...action} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: { paddingHorizontal: 12, borderRadius: radius.field },
  banner: { paddingHorizontal: gutter.list },
  stacked: { flexWrap: "wrap", justifyContent: "flex-end", gap: 0 },
  wholeLine: { width: "100%", paddingBottom: 0 },
  fill: { flex: 1 },
  message: { flexDirection: "row", gap: 8, paddingVertical: 10 },
  icon: { marginTop: 1 },
  words: { flex: 1, gap: 2 },
});
