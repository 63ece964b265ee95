import { KeyboardAwareScrollView } from "@codler/react-native-keyboard-aware-scroll-view";
import { createContext, useContext } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { gutter as gutters, HAIRLINE, useTheme } from "../../../theme";
import { usePullToRefresh } from "./usePullToRefresh";

/** True where the tab bar already keeps a page clear of the home bar. */
export const AboveTabBarContext = createContext(false);

const END_SPACE = 24;

const ScrollingBody = ({ onRefresh, style, children }) => (
  <KeyboardAwareScrollView
    enableResetScrollToCoords={false}
    keyboardDismissMode="interactive"
    keyboardShouldPersistTaps="handled"
    refreshControl={usePullToRefresh(onRefresh)}
    contentContainerStyle={[styles.scrollContent, style]}
  >
    {children}
  </KeyboardAwareScrollView>
);

/** The shell of every screen. `header` and `footer` stay put; with no `gutter` the body runs edge to edge. */
export const Page = ({
  header,
  footer,
  scroll,
  onRefresh,
  gutter,
  gap,
  background = "page",
  contentStyle,
  children,
}) => {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(AboveTabBarContext) ? 0 : insets.bottom;

  const bodyInset = footer ? 0 : bottomInset;
  const bodyStyle = [
    {
      gap,
      paddingHorizontal: gutters[gutter],
      paddingBottom: scroll ? bodyInset + END_SPACE : bodyInset,
    },
    contentStyle,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A scrolling body makes room for the keyboard by itself, and so does the Android activity.
      enabled={Platform.OS === "ios" && !scroll}
      style={[
        styles.fill,
        { paddingTop: insets.top, backgroundColor: colors[background] },
      ]}
    >
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {header}

      {scroll ? (
        <ScrollingBody onRefresh={onRefresh} style={bodyStyle}>
          {children}
        </ScrollingBody>
      ) : (
        <View style={[styles.fill, bodyStyle]}>{children}</View>
      )}

      {footer && (
        <View
          style={[
            styles.footer,
            {
              borderColor: colors.hairline,
              paddingBottom: Math.max(bottomInset, 12),
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: gutters.form,
    borderTopWidth: HAIRLINE,
  },
});
