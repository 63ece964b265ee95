import { useIsFocused } from "@react-navigation/native";
import { SECOND_MS } from "@tare/rules";
import { useEffect, useReducer } from "react";

import { serverNow } from "../services";

/** Counts down to a time on the server's clock (ISO text or milliseconds), and stops at 0. */
export function useSecondsUntil(time) {
  const isFocused = useIsFocused();
  const [, repaint] = useReducer((count) => count + 1, 0);

  const leftMs = time ? new Date(time).getTime() - serverNow() : 0;
  const isCounting = isFocused && leftMs > 0;

  useEffect(() => {
    if (!isCounting) return undefined;

    const timer = setInterval(repaint, SECOND_MS);
    return () => clearInterval(timer);
  }, [isCounting]);

  return Math.max(0, Math.ceil(leftMs / SECOND_MS));
}
