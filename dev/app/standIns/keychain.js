import { nativeError, outcomeOf, phone } from "../phone";

export const ACCESSIBLE = {
  WHEN_UNLOCKED: "AccessibleWhenUnlocked",
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: "AccessibleWhenPasscodeSetThisDeviceOnly",
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "AccessibleWhenUnlockedThisDeviceOnly",
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    "AccessibleAfterFirstUnlockThisDeviceOnly",
};

export const ACCESS_CONTROL = {
  BIOMETRY_ANY: "BiometryAny",
  BIOMETRY_ANY_OR_DEVICE_PASSCODE: "BiometryAnyOrDevicePasscode",
  BIOMETRY_CURRENT_SET: "BiometryCurrentSet",
};

export const STORAGE_TYPE = {
  AES_GCM_NO_AUTH: "KeystoreAESGCM_NoAuth",
  AES_GCM: "KeystoreAESGCM",
};

export const BIOMETRY_TYPE = {
  TOUCH_ID: "TouchID",
  FACE_ID: "FaceID",
  FINGERPRINT: "Fingerprint",
};

export const ERROR_CODE = {
  BIOMETRIC_NOT_ENROLLED: "E_BIOMETRIC_NOT_ENROLLED",
  AUTH_INVALIDATED: "E_AUTH_INVALIDATED",
  AUTH_CANCELED: "E_AUTH_CANCELED",
  AUTH_ERROR: "E_AUTH_ERROR",
};

const REFUSALS = {
  absent: [ERROR_CODE.BIOMETRIC_NOT_ENROLLED, "No biometrics are enrolled."],
  cancel: [ERROR_CODE.AUTH_CANCELED, "User canceled the operation."],
  fail: [ERROR_CODE.AUTH_ERROR, "Authentication failed."],
};

const keyOf = (service = "") => `keychain:${service}`;

export const getSupportedBiometryType = async () =>
  phone.biometrics === "absent" ? null : BIOMETRY_TYPE.FACE_ID;

export const isPasscodeAuthAvailable = async () =>
  phone.biometrics !== "absent";

export async function setGenericPassword(
  username,
  password,
  { service, accessControl } = {},
) {
  if (accessControl && phone.biometrics === "absent") {
    throw nativeError(...REFUSALS.absent);
  }

  phone.keychain[keyOf(service)] = JSON.stringify({
    username,
    password,
    accessControl,
  });
  return { service, storage: "keychain" };
}

export async function getGenericPassword({
  service,
  authenticationPrompt,
} = {}) {
  const stored = phone.keychain[keyOf(service)];
  if (!stored) return false;

  const { username, password, accessControl } = JSON.parse(stored);
  if (accessControl) {
    const outcome = await outcomeOf(
      "biometrics",
      authenticationPrompt?.title ?? "Authenticate to retrieve secret",
      { succeed: "Matching face", fail: "Another face", cancel: "Cancel" },
    );
    if (outcome !== "succeed") throw nativeError(...REFUSALS[outcome]);
  }

  return { username, password, service, storage: "keychain" };
}

export const hasGenericPassword = async ({ service } = {}) =>
  keyOf(service) in phone.keychain;

export const resetGenericPassword = async ({ service } = {}) =>
  delete phone.keychain[keyOf(service)];
