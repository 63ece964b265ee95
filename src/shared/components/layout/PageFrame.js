import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../../theme";

/** The outer half of a `Page`: its ground, clear of the status bar. `scroll` says whether its body scrolls. */
export const PageFrame = ({ background = "page", scroll, children }) => {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A scrolling body makes room for the keyboard by itself, and so does the Android activity.
      enabled={Platform.OS === "ios" && !scroll}
      style={[
        styles.frame,
        { paddingTop: insets.top, backgroundColor: colors[background] },
      ]}
    >
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
