import AsyncStorage from "@react-native-async-storage/async-storage";

import { reportError } from "./crashReports/reporter";

// Only preferences and caches live here, never secrets. The app can run without
// any of them, so a full or damaged disk is reported and stops nothing.

export async function readStored(name) {
  try {
    return JSON.parse(await AsyncStorage.getItem(`tare.${name}`));
  } catch (error) {
    reportError(error);
    return null;
  }
}

export const writeStored = (name, value) =>
  AsyncStorage.setItem(`tare.${name}`, JSON.stringify(value)).catch(
    reportError,
  );
