// iOS opens the saved password only for the faces or fingers that were enrolled when it was saved. Android also opens it
// for one enrolled later, and for five seconds after the phone's PIN. So it only ever stands in for typing the password:
// whatever moves money out needs a 2FA code, and turning 2FA on needs a mailed one.

import i18next from "i18next";
import * as Keychain from "react-native-keychain";

import { preferencesChanged, store } from "../../store";
import { eraseEntry, readEntry, writeEntry } from "./keychain";

const ENTRY = { service: "tare.password" };

const guardedEntry = (action) => ({
  ...ENTRY,
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  authenticationPrompt: {
    title: i18next.t(`status:biometrics.${action}`),
    cancel: i18next.t("common:cancel"),
  },
});

const owner = () => store.getState().preferences.savedPasswordEmail;

const rememberOwner = (savedPasswordEmail) =>
  store.dispatch(preferencesChanged({ savedPasswordEmail }));

/** "FaceID", "TouchID", "Fingerprint" and so on, or null when none is set up. */
export const findBiometry = () => Keychain.getSupportedBiometryType();

/** Resolves with whether it was saved: Android asks for biometrics here, and the user may decline. */
export async function savePassword({ email, password }) {
  const saved = await writeEntry(guardedEntry("save"), email, password).catch(
    () => false,
  );

  if (saved) rememberOwner(email);
  return Boolean(saved);
}

export function movePassword(oldEmail, newEmail) {
  if (owner() === oldEmail) rememberOwner(newEmail);
}

/** Removes the saved password if it belongs to `email`. */
export async function forgetPassword(email) {
  if (owner() !== email) return;

  rememberOwner(null);
  await eraseEntry(ENTRY);
}

/** Resolves with null when biometrics are cancelled, fail or are gone. */
export async function unlockPassword() {
  try {
    const entry = await readEntry(guardedEntry("unlock"));
    if (entry) return { email: owner(), password: entry.password };
  } catch (error) {
    if (error.code !== Keychain.ERROR_CODE.AUTH_INVALIDATED) return null;
  }

  // iOS destroys the entry when the enrolled biometrics change, and Android when the screen lock goes.
  await forgetPassword(owner());
  return null;
}
