import { MINUTE_MS } from "@tare/rules";
import { useEffect, useState } from "react";
import { AppState, Keyboard } from "react-native";
import { useSelector } from "react-redux";

import { holdToasts, showToast } from "../../../services/device/toast";
import { selectIsSignedIn, store } from "../../../store";

// Long enough to fetch a code from the mail or the authenticator.
const GRACE_MS = MINUTE_MS;

const selectIsGuarded = (state) =>
  state.preferences.appLock && selectIsSignedIn(state);

/** The phone's clock can be set back, and the steady one stops while the phone sleeps. */
function startStopwatch() {
  const [wallMs, steadyMs] = [Date.now(), globalThis.performance.now()];
  return () =>
    Math.max(
      Math.abs(Date.now() - wallMs),
      globalThis.performance.now() - steadyMs,
    );
}

function onLongAbsence(listener) {
  let readAbsenceMs;

  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") readAbsenceMs ??= startStopwatch();
    if (appState !== "active") return;

    if (readAbsenceMs?.() >= GRACE_MS) listener();
    readAbsenceMs = undefined;
  });
  return () => subscription.remove();
}

/** Locks at launch and after an absence. Someone who has just signed in has shown who they are. */
export function useAppLock() {
  const isGuarded = useSelector(selectIsGuarded);
  const [isLocked, setIsLocked] = useState(isGuarded);
  if (isLocked && !isGuarded) setIsLocked(false);

  useEffect(() => {
    if (!isGuarded) return undefined;

    return onLongAbsence(() => {
      Keyboard.dismiss();
      setIsLocked(true);
    });
  }, [isGuarded]);

  useEffect(() => {
    if (!isLocked) return undefined;

    const endHold = holdToasts();
    return () => {
      const messages = endHold();
      if (selectIsSignedIn(store.getState())) messages.forEach(showToast);
    };
  }, [isLocked]);

  return { isLocked, unlock: () => setIsLocked(false) };
}
