import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";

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
import { TABS, tabWithRoot } from "../routes";
import { IdlePart } from "../shared/components";
import { ScreenStack } from "./ScreenStack";
import { TabBar } from "./TabBar";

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

const TAB_SCREENS = TABS.map(({ name, root }) => {
  const screens = [
    SCREENS.find((screen) => screen.name === root),
    ...INNER_SCREENS,
  ];

  return {
    name,
    TabStack: () => (
      <IdlePart>
        <ScreenStack isInTab screens={screens} initialRouteName={root} />
      </IdlePart>
    ),
  };
});

function hidesTabBar({ routes, index }) {
  const focusedName = getFocusedRouteNameFromRoute(routes[index]);
  return SCREENS.find(({ name }) => name === focusedName)?.hidesTabBar;
}

const tabBar = (props) => (
  <TabBar {...props} isHidden={hidesTabBar(props.state)} />
);

// No `freezeOnBlur`: a sheet that leads to another tab would be frozen before it had closed, and on
// Android its modal window would then swallow every touch.
const SCREEN_OPTIONS = { headerShown: false };

const Tab = createBottomTabNavigator();

export const MainTabs = () => (
  <Tab.Navigator
    backBehavior="history"
    screenOptions={SCREEN_OPTIONS}
    tabBar={tabBar}
  >
    {TAB_SCREENS.map(({ name, TabStack }) => (
      <Tab.Screen key={name} name={name} component={TabStack} />
    ))}
  </Tab.Navigator>
);
