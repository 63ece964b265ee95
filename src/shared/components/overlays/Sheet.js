import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gutter, radius, useTheme } from "../../../theme";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { IconDisc } from "../display/IconDisc";
import { OverlayTurn } from "./OverlayTurn";
import { useSheetMotion } from "./useSheetMotion";

const SheetHeader = ({ title, drag, onClose }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <GestureDetector gesture={drag}>
      <View style={styles.header}>
        <View style={[styles.handle, { backgroundColor: colors.track }]} />

        <Row>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <Touchable label={t("close")} onPress={onClose} style={styles.close}>
            <IconDisc icon="x" size={32} />
          </Touchable>
        </Row>
      </View>
    </GestureDetector>
  );
};

const SheetModal = ({
  visible,
  onShow,
  onClose,
  title,
  tall,
  gap,
  footer,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { drag, fade, slide, measure } = useSheetMotion({ visible, onClose });
  const close = () => onClose();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={close}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim },
            fade,
          ]}
        >
          <Pressable tabIndex={-1} onPress={close} style={styles.fill} />
        </Animated.View>

        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, { paddingTop: insets.top + 24 }]}
        >
          <Animated.View
            onLayout={measure}
            onAccessibilityEscape={close}
            style={[
              styles.panel,
              tall && styles.tall,
              {
                backgroundColor: colors.surface,
                paddingBottom: Math.max(insets.bottom, 12),
              },
              slide,
            ]}
          >
            <SheetHeader title={title} drag={drag} onClose={close} />

            {tall ? (
              <View style={[styles.fill, { gap }]}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { gap }]}
              >
                {children}
              </ScrollView>
            )}

            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>

        {/* A second tap on Confirm must not land while the sheet slides away. */}
        {!visible && (
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
};

/** As high as its content, which scrolls. A `tall` sheet has a fixed height and no gutter, for a list. */
export const Sheet = ({ visible, ...props }) => (
  <OverlayTurn visible={visible}>
    <SheetModal {...props} />
  </OverlayTurn>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { height: 640 },
  header: { paddingHorizontal: gutter.form, paddingVertical: 8 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginBottom: 2,
    borderRadius: radius.pill,
  },
  title: { flex: 1, paddingVertical: 8 },
  close: { alignItems: "flex-end" },
  content: { paddingHorizontal: gutter.form, paddingBottom: 8 },
  footer: { gap: 8, paddingHorizontal: gutter.form, paddingTop: 12 },
});
