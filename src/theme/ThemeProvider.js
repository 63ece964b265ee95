import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { darkColors, lightColors } from "./colors";

const LIGHT = { colors: lightColors, isDark: false };
const DARK = { colors: darkColors, isDark: true };

const ThemeContext = createContext(LIGHT);

/** `preference` is `system`, `light` or `dark`. */
export const ThemeProvider = ({ preference, children }) => {
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;

  return (
    <ThemeContext value={scheme === "dark" ? DARK : LIGHT}>
      {children}
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);
