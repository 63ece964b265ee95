import { createStackNavigator } from "@react-navigation/stack";

import { AboveTabBarContext } from "../shared/components";

const Stack = createStackNavigator();

// A card that may grow with its content would make a list draw every row.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const aboveTabBar = ({ children }) => (
  <AboveTabBarContext value>{children}</AboveTabBarContext>
);

export const ScreenStack = ({ screens, initialRouteName, isInTab }) => (
  <Stack.Navigator
    initialRouteName={initialRouteName}
    screenOptions={SCREEN_OPTIONS}
  >
    {screens.map(({ name, component, hidesTabBar }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component}
        layout={isInTab && !hidesTabBar ? aboveTabBar : undefined}
      />
    ))}
  </Stack.Navigator>
);
