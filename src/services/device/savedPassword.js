import i18next from "i18next";
import * as Keychain from "react-native-keychain";

import { preferencesChanged, store } from "../../store";

const SERVICE = "tare.password";

const promptFor = (action) => ({
  title: i18next.t(`status:biometrics.${action}`),
  cancel: i18next.t("common:cancel"),
});

const owner = () => store.getState().preferences.savedPasswordEmail;

const rememberOwner = (savedPasswordEmail) =>
  store.dispatch(preferencesChanged({ savedPasswordEmail }));

/** "FaceID", "TouchID", "Fingerprint" and so on, or null when none is set up. */
export const findBiometry = () => Keychain.getSupportedBiometryType();

/** Resolves with whether it was saved: Android asks for biometrics here, and the user may decline. */
export async function savePassword({ email, password }) {
  const saved = await Keychain.setGenericPassword(email, password, {
    service: SERVICE,
    // A finger or face that is enrolled later does not open it.
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    authenticationPrompt: promptFor("save"),
  }).catch(() => false);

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
  await Keychain.resetGenericPassword({ service: SERVICE });
}

/** Resolves with null when biometrics are cancelled, fail or are gone. */
export async function unlockPassword() {
  try {
    const entry = await Keychain.getGenericPassword({
      service: SERVICE,
      accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      authenticationPrompt: promptFor("unlock"),
    });
    if (entry) return { email: owner(), password: entry.password };
  } catch (error) {
    if (error.code !== Keychain.ERROR_CODE.AUTH_INVALIDATED) return null;
  }

  // The system destroys the entry when the enrolled biometrics change.
  await forgetPassword(owner());
  return null;
}
