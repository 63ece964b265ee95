import "./locales";

import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import BootSplash from "react-native-bootsplash";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider, useSelector } from "react-redux";

import { AppLock } from "./features/auth";
import { usePreference } from "./hooks";
import { ROUTES } from "./routes";
import RootNavigator from "./navigation/RootNavigator";
import { queryClient, reportError } from "./services";
import { restoreApp, startServices } from "./services/lifecycle";
import { NO_PUSH_SERVICE } from "./services/notices/PushService";
import { CrashBoundary, RootedWarning } from "./shared/status";
import { store } from "./store";
import { ThemeProvider } from "./theme";

const WELCOME_OVER_MARKETS = {
  routes: [
    {
      name: "markets",
      state: { routes: [{ name: ROUTES.MARKETS }, { name: ROUTES.WELCOME }] },
    },
  ],
};

const Screens = () => {
  const { status, userId, isNewAccount } = useSelector(
    (state) => state.session,
  );
  const [onboardingSeen] = usePreference("onboardingSeen");

  // An expired session keeps its user, so their place is kept until they or someone else signs in.
  const place = useRef({ userId });
  if (place.current.userId !== userId) place.current = { userId };

  return (
    <RootNavigator
      signedIn={status === "signedIn"}
      signedOutRoute={onboardingSeen ? ROUTES.SIGN_IN : ROUTES.ONBOARDING}
      initialState={isNewAccount ? WELCOME_OVER_MARKETS : place.current.state}
      onStateChange={(state) => {
        place.current.state = state;
      }}
    />
  );
};

const Launch = ({ pushService }) => {
  const [theme] = usePreference("theme");
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreApp()
      .catch(reportError)
      .then(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (!isRestored) return undefined;

    BootSplash.hide({ fade: true });
    return startServices(pushService);
  }, [isRestored, pushService]);

  if (!isRestored) return null;

  return (
    <ThemeProvider preference={theme}>
      <AppLock>
        <CrashBoundary>
          <Screens />
        </CrashBoundary>
        <RootedWarning />
      </AppLock>
    </ThemeProvider>
  );
};

const App = ({ pushService = NO_PUSH_SERVICE }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <Launch pushService={pushService} />
        </QueryClientProvider>
      </Provider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
