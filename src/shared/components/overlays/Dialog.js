import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
// Metro loads a named import at its first use, and a default one with this file.
import { ReactNativeModal as Modal } from "react-native-modal";

import { HAIRLINE, MOTION_MS, radius, useTheme } from "../../../theme";
import { Text } from "../basics/Text";
import { Button } from "../controls/Button";
import { OverlayTurn } from "./OverlayTurn";

const DialogModal = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onShow,
  onClose,
  busy,
  disabled,
  destructive,
  children,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const close = () => !busy && onClose();
  // A second tap must not land while the dialog fades away.
  const confirm = () => visible && onConfirm();

  return (
    <Modal
      isVisible={visible}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={MOTION_MS}
      animationOutTiming={MOTION_MS}
      backdropTransitionInTiming={MOTION_MS}
      backdropTransitionOutTiming={MOTION_MS}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          style={[styles.scrim, { backgroundColor: colors.scrim }]}
        />
      }
      onShow={onShow}
      onBackButtonPress={close}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={close}
          style={[
            styles.dialog,
            {
              backgroundColor: colors.surface,
              borderColor: colors.hairline,
              boxShadow: `0 12px 40px -12px ${colors.scrim}`,
            },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="hero" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {message}
            </Text>
            {children}
          </ScrollView>

          {onConfirm ? (
            <View style={styles.actions}>
              <Button
                variant="soft"
                label={cancelLabel ?? t("cancel")}
                onPress={close}
                style={styles.action}
              />
              <Button
                variant={destructive ? "sell" : "main"}
                label={confirmLabel}
                onPress={confirm}
                busy={busy}
                disabled={disabled}
                style={styles.action}
              />
            </View>
          ) : (
            <Button label={confirmLabel ?? t("close")} onPress={close} />
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

/** Asks before an action. Without `onConfirm` it only informs, and its one button closes it. */
export const Dialog = ({ visible, ...props }) => (
  <OverlayTurn visible={visible}>
    <DialogModal {...props} />
  </OverlayTurn>
);

const styles = StyleSheet.create({
  modal: { marginVertical: 0 },
  scrim: { flex: 1 },
  stage: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
  dialog: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 340,
    maxHeight: "90%",
    gap: 24,
    padding: 24,
    borderWidth: HAIRLINE,
    borderRadius: radius.sheet,
  },
  content: { gap: 10 },
  // Labels too long to sit side by side stack, with the action on top.
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: 10 },
  action: { flexGrow: 1, minWidth: "47%" },
});
