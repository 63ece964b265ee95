// What a customer brings from outside the app: an authenticator, an identity document and their mail.

import { SECOND_MS } from "@tare/rules";
import { turnOnTwoFactor } from "@tare/server/features/auth/two-factor-setup.js";
import { Secret, TOTP } from "otpauth";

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

/** Turns 2FA on from inside the exchange, which waits for no mail and spends no code. */
export async function addAuthenticator(context, accessToken) {
  const caller = context.tokens.verify(accessToken);
  const secret = new Secret().base32;
  const sealedSecret = context.vault.encrypt(secret, caller.userId);

  const { recoveryCodes } = await context.db.transaction((tx) =>
    turnOnTwoFactor(context, tx, caller, sealedSecret),
  );
  return { secret, recoveryCodes };
}
