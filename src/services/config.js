import { Platform } from "react-native";

// Build settings: Babel writes their values into the bundle.

// An Android emulator knows the computer that runs it as 10.0.2.2.
const SANDBOX_URL = Platform.select({
  android: "http://10.0.2.2:4000",
  ios: "http://127.0.0.1:4000",
});

export const API_URL = (process.env.TARE_API_URL || SANDBOX_URL).replace(
  /\/+$/,
  "",
);

export const CRASH_REPORTS_ON = Boolean(process.env.BUGSNAG_API_KEY);

if (!__DEV__ && !API_URL.startsWith("https://")) {
  throw new Error("A release build needs an https:// address in TARE_API_URL.");
}
