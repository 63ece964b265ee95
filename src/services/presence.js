import { focusManager } from "@tanstack/react-query";
import { SECOND_MS } from "@tare/rules";
import { AppState, Platform } from "react-native";

import { setConnection } from "../store";
import { onAnyMessage } from "./socket/connection";
import { stopAll } from "./stopAll";

// Android also says "background" under a share sheet or a permission prompt, where iOS says "inactive".
const SHORT_PAUSE_MS = Platform.OS === "android" ? 10 * SECOND_MS : 0;

/** Keeps the store and react-query told of whether the app is on screen. */
export function watchPresence() {
  let leftAtMs = null;

  function review() {
    const isForeground =
      leftAtMs === null || Math.abs(Date.now() - leftAtMs) < SHORT_PAUSE_MS;

    setConnection("isForeground", isForeground);
    focusManager.setFocused(isForeground);
  }

  function onAppState(appState) {
    // An app that was frozen learns only now that it has been away, and that its socket is dead.
    if (leftAtMs !== null) review();

    leftAtMs = appState === "background" ? Date.now() : null;
    review();
  }

  // Android's JavaScript outlives an activity, and the next one is active before it has any screens.
  onAppState(AppState.currentState);
  const subscription = AppState.addEventListener("change", onAppState);

  // Android runs no timers during a pause. Messages still come, at least every 5 s.
  return stopAll(() => subscription.remove(), onAnyMessage(review));
}
