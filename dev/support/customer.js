// What a customer brings from outside the app: an authenticator, an identity document and their mail.

import { SECOND_MS } from "@tare/rules";
import { TOTP } from "otpauth";

export const TWO_FACTOR_STEP_MS = 30 * SECOND_MS;

/** A one-pixel PNG. */
export const PHOTO =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

export const IDENTITY = {
  legalName: "Test Customer",
  dateOfBirth: "1990-05-17",
  documentType: "passport",
  photos: { front: PHOTO, selfie: PHOTO },
};

export const codeInMail = ({ text }) => text.match(/\b\d{6}\b/)[0];

export const authenticatorCode = (secret, timeMs) =>
  new TOTP({ secret }).generate({ timestamp: timeMs });

/** It shows the previous step's code, which is still good, so that the current one stays unspent. */
export async function turnOnTwoFactor(api, clock) {
  const { secret } = await api.post("/auth/2fa/setup");
  const verify = () =>
    api.post("/auth/2fa/verify", {
      code: authenticatorCode(secret, clock.now() - TWO_FACTOR_STEP_MS),
    });

  // The first try fails if a step ends while its request is on the way.
  const { recoveryCodes } = await verify().catch(verify);
  return { secret, recoveryCodes };
}
