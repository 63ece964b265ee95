import { createContext, useContext, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gutter as gutters, HAIRLINE, useTheme } from "../../../theme";
import { FieldHost } from "../basics/FieldHost";
import { Divider } from "./Divider";
import { usePullToRefresh } from "./usePullToRefresh";

/** True where the tab bar already keeps a page clear of the home bar. */
export const AboveTabBarContext = createContext(false);

const END_SPACE = 24;

// For its error or hint.
const SPACE_UNDER_FIELD = 48;

/** Scrolls the field that is being typed in out from under the footer, which has moved up with the keyboard. */
function useFieldInView(offset) {
  const { field } = useContext(FieldHost);
  const [height, setHeight] = useState(0);
  const ref = useRef(null);
  const innerViewRef = useRef(null);

  useEffect(() => {
    if (!field || !height) return;

    field.measureLayout(innerViewRef.current, (left, top, width, own) => {
      const y = Math.min(top, top + own + SPACE_UNDER_FIELD - height);
      if (y > offset.current) ref.current.scrollTo({ y });
    });
  }, [field, height, offset]);

  const onLayout = ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
  return { ref, innerViewRef, onLayout };
}

/** Once scrolled, it draws the edge that its content passes under. */
const ScrollingBody = ({ onRefresh, style, children }) => {
  const [isScrolled, setIsScrolled] = useState(false);
  const offset = useRef(0);

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    setIsScrolled(offset.current > 0);
  }

  return (
    <View style={styles.fill}>
      <ScrollView
        {...useFieldInView(offset)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.scrollContent, style]}
      >
        {children}
      </ScrollView>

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
