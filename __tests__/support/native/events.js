// What the system tells the app, under the names that native code sends.

import { act } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { phone } from "../../../dev/app/phone";

export const emitNative = (name, event) =>
  act(() => DeviceEventEmitter.emit(name, event));

/** Only Android has a verdict of its own on whether the internet can be reached. */
export function setNetwork(isConnected, isInternetReachable = isConnected) {
  phone.network = {
    isConnected,
    ...(Platform.OS === "android" && { isInternetReachable }),
  };
  emitNative("netInfo.networkStatusDidChange", phone.network);
}

export const setAppState = (state) =>
  emitNative("appStateDidChange", { app_state: state });

/** The app is frozen as it leaves, so none of its timers runs. */
export function leaveFor(timeMs, meanwhile) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() - timeMs);
  setAppState("background");
  clock.mockRestore();

  meanwhile?.();
  setAppState("active");
}
