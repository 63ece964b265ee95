import i18next from "i18next";
import * as Keychain from "react-native-keychain";

import { preferencesChanged, store } from "../../store";
import { eraseEntry, readEntry, writeEntry } from "./keychain";

// The lock is a keychain entry that holds nothing of worth: reading it makes the system ask for the phone's owner.
const entryOptions = () => ({
  service: "tare.appLock",
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  authenticationPrompt: {
    title: i18next.t("auth:appLock.prompt"),
    cancel: i18next.t("common:cancel"),
  },
});

const remember = (appLock) => store.dispatch(preferencesChanged({ appLock }));

/** Resolves with "owner", "refused", or "gone" once the phone's own screen lock has been removed. */
export async function askForOwner() {
  try {
    const entry = await readEntry(entryOptions());
    return entry ? "owner" : "gone";
  } catch ({ code }) {
    return code === Keychain.ERROR_CODE.AUTH_INVALIDATED ? "gone" : "refused";
  }
}

/** Without a code or biometrics, Android would store an entry that opens for anyone. */
export const canLockApp = async () =>
  (await Keychain.isPasscodeAuthAvailable()) ||
  (await Keychain.getSupportedBiometryType()) !== null;

/** Resolves with whether it is on. It is tried first, so that nobody is shut out by a lock that does not open. */
export async function turnOnAppLock() {
  const isStored = await writeEntry(entryOptions(), "appLock", "on").catch(
    () => false,
  );

  const isOn = Boolean(isStored) && (await askForOwner()) === "owner";
  remember(isOn);
  return isOn;
}

export async function turnOffAppLock() {
  remember(false);
  await eraseEntry(entryOptions());
}
