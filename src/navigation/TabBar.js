import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { TABS } from "../routes";
import { Text, Touchable } from "../shared/components";
import { HAIRLINE, useTheme } from "../theme";

const BAR_HEIGHT = 54;

function useIsKeyboardUp() {
  const [isUp, setIsUp] = useState(false);

  useEffect(() => {
    // Android tells of its keyboard only afterwards.
    const when = Platform.OS === "ios" ? "Will" : "Did";
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setIsUp(false)),
    ];

    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return isUp;
}

const TabButton = memo(({ name, icon, isActive, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`tabs.${name}`);
  const ink = isActive ? "text" : "muted";

  return (
    <Touchable
      // iOS has no trait for a tab.
      role={Platform.OS === "ios" ? "button" : "tab"}
      label={label}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress(name)}
      style={styles.button}
    >
      <Ionicons aria-hidden name={icon} size={22} color={colors[ink]} />
      <Text
        variant="micro"
        color={ink}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** The library's own bar repaints all five tabs at each switch, and each with two icons. */
export const TabBar = ({ state, navigation, insets, isHidden }) => {
  const { colors } = useTheme();
  const isKeyboardUp = useIsKeyboardUp();
  const activeName = state.routes[state.index].name;

  const press = useLatestCallback((name) => {
    const route = state.routes.find((each) => each.name === name);
    if (name !== activeName) return navigation.navigate(name, route.params);

    // At this, its stack goes back to the first screen.
    return navigation.emit({
      type: "tabPress",
      target: route.key,
      canPreventDefault: true,
    });
  });
  if (isHidden || isKeyboardUp) return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          height: BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
          backgroundColor: colors.page,
          borderColor: colors.hairline,
        },
      ]}
    >
      {TABS.map(({ name, icon }) => (
        <TabButton
          key={name}
          name={name}
          icon={icon}
          isActive={name === activeName}
          onPress={press}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: HAIRLINE },
  button: { flex: 1, alignItems: "center", gap: 3, paddingTop: 2 },
});
