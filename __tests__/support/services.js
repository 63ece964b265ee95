import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { render, renderHook } from "@testing-library/react-native";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import { localPushService } from "../../dev/app/push";
import { navigationRef } from "../../src/routes";
import { queryClient } from "../../src/services";
import { startServices } from "../../src/services/lifecycle";
import { store } from "../../src/store";
import { ThemeProvider } from "../../src/theme";

const Services = ({ children }) => {
  useEffect(() => startServices(localPushService), []);

  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider preference="light">
            <NavigationContainer ref={navigationRef}>
              {children}
            </NavigationContainer>
          </ThemeProvider>
        </QueryClientProvider>
      </Provider>
    </GestureHandlerRootView>
  );
};

// A part of the app, with the real store, cache and socket running beside it.

export const renderWithServices = (element) =>
  render(element, { wrapper: Services });

export const renderHookWithServices = (useHook) =>
  renderHook(useHook, { wrapper: Services });
