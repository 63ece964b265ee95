import { useWindowDimensions } from "react-native";
import {
  SafeAreaInsetsContext,
  SafeAreaProvider as MeasuringProvider,
} from "react-native-safe-area-context";

export * from "react-native-safe-area-context";

const NOTCHED_MIN_HEIGHT = 800;
const NOTCHED = { top: 47, right: 0, bottom: 34, left: 0 };
const CLASSIC = { top: 20, right: 0, bottom: 0, left: 0 };

/** A browser has no insets, so this gives those of a phone of the window's size. */
export const SafeAreaProvider = ({ children }) => {
  const { height } = useWindowDimensions();

  return (
    <MeasuringProvider>
      <SafeAreaInsetsContext
        value={height >= NOTCHED_MIN_HEIGHT ? NOTCHED : CLASSIC}
      >
        {children}
      </SafeAreaInsetsContext>
    </MeasuringProvider>
  );
};
