import { KeyboardAwareScrollView } from "@codler/react-native-keyboard-aware-scroll-view";
import { createContext, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gutter as gutters, HAIRLINE, useTheme } from "../../../theme";
import { Divider } from "./Divider";
import { usePullToRefresh } from "./usePullToRefresh";

/** True where the tab bar already keeps a page clear of the home bar. */
export const AboveTabBarContext = createContext(false);

const END_SPACE = 24;

/** Once scrolled, it draws the edge that its content passes under. */
const ScrollingBody = ({ onRefresh, style, children }) => {
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.fill}>
      <KeyboardAwareScrollView
        enableResetScrollToCoords={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > 0)
        }
        contentContainerStyle={[styles.scrollContent, style]}
      >
        {children}
      </KeyboardAwareScrollView>

      {isScrolled && <Divider style={styles.edge} />}
    </View>
  );
};

/** The inner half of a `Page`: its content over a pinned `footer`. With no `gutter` the content runs edge to edge. */
export const PageBody = ({
  footer,
  scroll,
  onRefresh,
  gutter,
  gap,
  contentStyle,
  children,
}) => {
  const { colors } = useTheme();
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
  const footerStyle = {
    borderColor: colors.hairline,
    paddingBottom: Math.max(bottomInset, 12),
  };

  return (
    <>
      {scroll ? (
        <ScrollingBody onRefresh={onRefresh} style={bodyStyle}>
          {children}
        </ScrollingBody>
      ) : (
        <View style={[styles.fill, bodyStyle]}>{children}</View>
      )}

      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  edge: { position: "absolute", top: 0, left: 0, right: 0 },
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: gutters.form,
    borderTopWidth: HAIRLINE,
  },
});
