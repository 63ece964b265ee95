import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

import { speak } from "../../../services";

// A message that follows each key or each tick is said only once it stands still.
const SETTLE_MS = 600;

/** Has a screen reader say a message once, when its screen is in view. `aria-live` does nothing on iOS, or on a `Text`. */
export function useSpoken(message) {
  const screen = useContext(NavigationContext);

  useEffect(() => {
    if (!message) return undefined;

    let timer;
    const stopListening = screen?.addListener("focus", start);

    function start() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        if (screen && !screen.isFocused()) return;

        stopListening?.();
        speak(message);
      }, SETTLE_MS);
    }

    start();
    return () => {
      clearTimeout(timer);
      stopListening?.();
    };
  }, [message, screen]);
}
