import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { gutter, TOUCH_TARGET } from "../../../theme";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { IconButton } from "../controls/IconButton";

// An icon button's own padding makes up the rest of the gutter.
const EDGE = 4;

const BackButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevron-left"
      label={t("back")}
      size={24}
      onPress={() => navigation.goBack()}
    />
  );
};

/** Shows a centred `title`, or `children` from the left. */
export const Header = ({ title, back = true, right, children }) => {
  const sideStyle = !children && styles.balanced;

  return (
    <Row gap={0} style={styles.header}>
      <Row style={sideStyle}>{back && <BackButton />}</Row>

      {children ? (
        <Row style={[styles.content, !back && styles.contentAtEdge]}>
          {children}
        </Row>
      ) : (
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}

      <Row gap={0} style={[sideStyle, styles.actions]}>
        {right}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: EDGE },
  balanced: { flex: 1, minWidth: TOUCH_TARGET },
  title: { flexShrink: 1 },
  content: { flex: 1 },
  contentAtEdge: { paddingLeft: gutter.list - EDGE },
  actions: { justifyContent: "flex-end" },
});
