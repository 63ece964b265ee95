import { AccessibilityInfo, Platform } from "react-native";
import Toast from "react-native-simple-toast";

/** Has a screen reader say it, after what it is saying now. */
export const speak = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });

/** For confirmations. A refusal belongs in its form, where it stays to be read. */
export function showToast(message) {
  Toast.show(message, Toast.LONG);

  // Android's toasts are the system's, which speaks them.
  if (Platform.OS === "ios") speak(message);
}
