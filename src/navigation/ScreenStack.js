import { createStackNavigator } from "@react-navigation/stack";
import { screensEnabled } from "react-native-screens";

import { ROUTES } from "../routes";
import { AboveTabBarContext } from "../shared/components";
import { UpdateGate } from "../shared/status";

const Stack = createStackNavigator();

// A card that may grow with its content would make a list draw every row.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** An app that is too old still lets its user get out of the market, which on a rooted phone needs 2FA, and sign out. */
const OPEN_WHEN_OUTDATED = [
  ROUTES.POSITIONS,
  ROUTES.OPEN_ORDERS,
  ROUTES.ORDER_DETAIL,
  ROUTES.ACCOUNT,
  ROUTES.TWO_FACTOR,
];

const inTab =
  (hidesTabBar) =>
  ({ route, children }) => (
    <AboveTabBarContext value={!hidesTabBar}>
      {OPEN_WHEN_OUTDATED.includes(route.name) ? (
        children
      ) : (
        <UpdateGate>{children}</UpdateGate>
      )}
    </AboveTabBarContext>
  );

export const ScreenStack = ({ screens, initialRouteName, isInTab }) => (
  <Stack.Navigator
    initialRouteName={initialRouteName}
    screenOptions={SCREEN_OPTIONS}
    // Without native screens this is `display: none`, under which a list finds its rows 0 high and draws them all.
    detachInactiveScreens={screensEnabled()}
  >
    {screens.map(({ name, component, hidesTabBar }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component}
        layout={isInTab ? inTab(hidesTabBar) : undefined}
      />
    ))}
  </Stack.Navigator>
);
