import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

import { speak } from "../../../services";

// A message that follows each key or each tick is said only once it stands still.
const SETTLE_MS = 600;

/** Has a screen reader say a message that appears on the screen in view. `aria-live` does nothing on iOS, or on a `Text`. */
export function useSpoken(message) {
  const screen = useContext(NavigationContext);

  useEffect(() => {
    if (!message) return undefined;

    const timer = setTimeout(() => {
      if (!screen || screen.isFocused()) speak(message);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [message, screen]);
}
