import { createContext, useContext, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";

import { darkColors, lightColors } from "./colors";

const LIGHT = { colors: lightColors, isDark: false };
const DARK = { colors: darkColors, isDark: true };

const ThemeContext = createContext(LIGHT);

/** `preference` is `system`, `light` or `dark`. */
export const ThemeProvider = ({ preference, children }) => {
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;

  // The system draws the navigation bar, share sheets and prompts.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === "system" ? "unspecified" : preference,
    );
  }, [preference]);

  return (
    <ThemeContext value={scheme === "dark" ? DARK : LIGHT}>
      {children}
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);
