import { AccessibilityInfo, Platform } from "react-native";
import Toast from "react-native-simple-toast";

const MOST_HELD = 10;

let held = null;

/** Has a screen reader say it, after what it is saying now. */
export const speak = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });

/** For words that anyone may read, also during a hold. */
export function showToastAtOnce(message) {
  Toast.show(message, Toast.LONG);

  // Android's toasts are the system's, which speaks them.
  if (Platform.OS === "ios") speak(message);
}

/** For confirmations. A refusal belongs in its form, where it stays to be read. */
export function showToast(message) {
  if (held) held = [...held, message].slice(-MOST_HELD);
  else showToastAtOnce(message);
}

/** The system draws toasts above any cover of the app's. Gives the function that ends the hold, and gives what it kept. */
export function holdToasts() {
  held = [];

  return () => {
    const messages = held;
    held = null;
    return messages;
  };
}
