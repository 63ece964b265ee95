import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { screens as accountScreens } from "../features/account";
import { screens as alertsScreens } from "../features/alerts";
import { signedInScreens as authScreens } from "../features/auth";
import { screens as convertScreens } from "../features/convert";
import { screens as inboxScreens } from "../features/inbox";
import { screens as marketDetailScreens } from "../features/marketDetail";
import { screens as marketsScreens } from "../features/markets";
import { screens as performanceScreens } from "../features/performance";
import { screens as positionsScreens } from "../features/positions";
import { screens as solvencyScreens } from "../features/solvency";
import { screens as stakingScreens } from "../features/staking";
import { screens as tradeScreens } from "../features/trade";
import { screens as walletScreens } from "../features/wallet";
import { HAIRLINE, textStyles, useTheme } from "../theme";
import { TABS, tabWithRoot } from "../routes";
import { ScreenStack } from "./ScreenStack";

const BAR_HEIGHT = 54;

const SCREENS = [
  ...accountScreens,
  ...alertsScreens,
  ...convertScreens,
  ...authScreens,
  ...inboxScreens,
  ...marketDetailScreens,
  ...marketsScreens,
  ...performanceScreens,
  ...positionsScreens,
  ...solvencyScreens,
  ...stakingScreens,
  ...tradeScreens,
  ...walletScreens,
];

// Every stack holds every inner screen, so Deposit opens over Trade as well as over Wallet.
const INNER_SCREENS = SCREENS.filter(({ name }) => !tabWithRoot(name));

const TabIcon = memo(({ name, color }) => (
  <Ionicons aria-hidden name={name} size={22} color={color} />
));

/** The library's own button runs a fade from full opacity to full opacity, just as the new tab needs the thread. */
const TabButton = ({ android_ripple: ripple, href, ...props }) => {
  const { colors } = useTheme();

  return (
    <Pressable {...props} android_ripple={{ ...ripple, color: colors.track }} />
  );
};

const tabBarButton = (props) => <TabButton {...props} />;

const TAB_SCREENS = TABS.map(({ name, root, icon }) => {
  const screens = [
    SCREENS.find((screen) => screen.name === root),
    ...INNER_SCREENS,
  ];

  return {
    name,
    TabStack: () => (
      <ScreenStack isInTab screens={screens} initialRouteName={root} />
    ),
    tabBarIcon: ({ color }) => <TabIcon name={icon} color={color} />,
  };
});

function hidesTabBar(tabRoute) {
  const focusedName = getFocusedRouteNameFromRoute(tabRoute);
  return SCREENS.find(({ name }) => name === focusedName)?.hidesTabBar;
}

const Tab = createBottomTabNavigator();

export const MainTabs = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // No `freezeOnBlur`: a sheet that leads to another tab would be frozen before it had closed, and on
  // Android its modal window would then swallow every touch.
  const screenOptions = ({ route }) => ({
    headerShown: false,
    tabBarButton,
    tabBarHideOnKeyboard: true,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: styles.label,
    tabBarStyle: hidesTabBar(route)
      ? styles.hidden
      : [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
  });

  return (
    <Tab.Navigator backBehavior="history" screenOptions={screenOptions}>
      {TAB_SCREENS.map(({ name, TabStack, tabBarIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TabStack}
          options={{
            title: t(`tabs.${name}`),
            // The library's own, on iOS, is in English.
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon,
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: HAIRLINE, elevation: 0 },
  // It takes back the item's padding, which a long name needs on a small phone.
  label: { ...textStyles.micro, marginHorizontal: -5, maxWidth: "120%" },
  hidden: { display: "none" },
});
