import * as Keychain from "react-native-keychain";

import { reportError } from "../crashReports/reporter";

const serviceOf = (name) => `tare.${name}`;

/** A secret that the system can no longer decrypt, as after a restore, reads as missing. */
export async function readSecret(name) {
  try {
    const entry = await Keychain.getGenericPassword({
      service: serviceOf(name),
    });
    return entry ? JSON.parse(entry.password) : undefined;
  } catch (error) {
    reportError(error);
    return undefined;
  }
}

export const writeSecret = (name, value) =>
  Keychain.setGenericPassword(name, JSON.stringify(value), {
    service: serviceOf(name),
    // A refresh may finish just after the screen locks.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  }).catch(reportError);

export const eraseSecret = (name) =>
  Keychain.resetGenericPassword({ service: serviceOf(name) }).catch(
    reportError,
  );
