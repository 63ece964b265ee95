import { NavigationContainer } from "@react-navigation/native";
import { render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ThemeProvider } from "../../src/theme";

const Providers = ({ children }) => (
  <GestureHandlerRootView>
    <ThemeProvider preference="light">
      <NavigationContainer>{children}</NavigationContainer>
    </ThemeProvider>
  </GestureHandlerRootView>
);

/** Renders with all that the shared components need. */
export const renderWithTheme = (element) =>
  render(element, { wrapper: Providers });
