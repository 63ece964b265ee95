import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";

import { screens as authScreens } from "../features/auth";
import { fonts, useTheme } from "../theme";
import { MainTabs } from "./MainTabs";
import { navigationRef } from "../routes";
import { ScreenStack } from "./ScreenStack";

const NAVIGATION_FONTS = {
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  bold: { fontFamily: fonts.semibold },
  heavy: { fontFamily: fonts.bold },
};

const toNavigationTheme = ({ colors, isDark }) => ({
  dark: isDark,
  fonts: NAVIGATION_FONTS,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.hairline,
  },
});

/** `initialState` and `onStateChange` concern the tabs only: they bring a user back after a session expires. */
const RootNavigator = ({
  signedIn,
  signedOutRoute,
  initialState,
  onStateChange,
}) => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      key={signedIn ? "tabs" : "auth"}
      ref={navigationRef}
      theme={navigationTheme}
      {...(signedIn && { initialState, onStateChange })}
    >
      {signedIn ? (
        <MainTabs />
      ) : (
        <ScreenStack screens={authScreens} initialRouteName={signedOutRoute} />
      )}
    </NavigationContainer>
  );
};

export default RootNavigator;
