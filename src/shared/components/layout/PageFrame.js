import { useEffect, useMemo, useState } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../../theme";
import { FieldHost } from "../basics/FieldHost";

/** Knows the field of this page that has raised the keyboard. Android's activity makes room by itself. */
function useFieldHost() {
  const [field, setField] = useState(null);

  useEffect(() => {
    const hiding = Keyboard.addListener("keyboardDidHide", () =>
      setField((input) => (input?.isFocused() ? input : null)),
    );
    return () => hiding.remove();
  }, []);

  return useMemo(
    () => (Platform.OS === "ios" ? { field, onFieldFocus: setField } : {}),
    [field],
  );
}

/** The outer half of a `Page`: its ground, clear of the status bar and of the keyboard. */
export const PageFrame = ({ background = "page", children }) => {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const host = useFieldHost();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(host.field)}
      style={[
        styles.frame,
        { paddingTop: insets.top, backgroundColor: colors[background] },
      ]}
    >
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      <FieldHost value={host}>{children}</FieldHost>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
