import { Refusal } from "@tare/rules";
import { TOTP } from "otpauth";
import { z } from "zod";
import { input, output } from "../../http/index.js";

import { distrustDevices, trustSessionDevice } from "../../users/devices.js";
import { sendSecurityMail } from "../../users/mails.js";
import { confirmOwner } from "../../users/passwords.js";
import { issueRecoveryCodes } from "../../users/recovery-codes.js";
import { turnOffTwoFactor } from "../../users/safeguards.js";
import { fields } from "../../users/schemas.js";
import {
  loadTwoFactor,
  spendCode,
  spendTwoFactorCode,
  twoFactorNotSetUp,
} from "../../users/two-factor-codes.js";

const RecoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });

const alreadyOn = () => new Refusal("two_factor_already_on");

const setUpAgain = () => new Refusal("two_factor_not_started");

async function beginSetUp({ db, vault }, userId) {
  const authenticator = new TOTP({ issuer: "Tare" });
  const secret = authenticator.secret.base32;

  const user = await db.row(
    "UPDATE users SET two_factor_secret = $2 WHERE id = $1 AND NOT two_factor_enabled RETURNING email",
    [userId, vault.encrypt(secret, userId)],
  );
  if (!user) throw alreadyOn();

  authenticator.label = user.email;
  return { secret, uri: authenticator.toString() };
}

async function finishSetUp(context, { userId, sessionId }, code) {
  const { isOn, sealedSecret } = await loadTwoFactor(context.db, userId);
  if (isOn) throw alreadyOn();
  if (!sealedSecret) throw setUpAgain();

  await spendCode(context, { userId, sealedSecret, code }, "code");

  return context.db.transaction(async (tx) => {
    const { rowCount } = await tx.query(
      "UPDATE users SET two_factor_enabled = true WHERE id = $1 AND two_factor_secret = $2 AND NOT two_factor_enabled",
      [userId, sealedSecret],
    );
    if (rowCount === 0) throw setUpAgain();

    await distrustDevices(tx, { userId });
    await trustSessionDevice(context, tx, sessionId);
    await sendSecurityMail(context, tx, {
      userId,
      subject: "Two-factor authentication is on",
      text: "Withdrawals, and signing in on a new device, now need a code from your authenticator app.",
    });
    return { recoveryCodes: await issueRecoveryCodes(context, tx, userId) };
  });
}

async function renewRecoveryCodes(context, userId, code) {
  await spendTwoFactorCode(context, { userId, code });

  return context.db.transaction(async (tx) => {
    // Under the lock, two renewals leave one set of codes, and turning 2FA off leaves none.
    const { rowCount } = await tx.query(
      "SELECT FROM users WHERE id = $1 AND two_factor_enabled FOR NO KEY UPDATE",
      [userId],
    );
    if (rowCount === 0) throw twoFactorNotSetUp();

    await sendSecurityMail(context, tx, {
      userId,
      subject: "You have new recovery codes",
      text: "New recovery codes were made for your account. The old ones no longer work.",
    });
    return { recoveryCodes: await issueRecoveryCodes(context, tx, userId) };
  });
}

export const twoFactorRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/2fa/setup",
    summary: "Get a new secret for an authenticator app",
    access: "session",
    response: z.object({ secret: z.string(), uri: z.string() }),
    handler: ({ caller }) => beginSetUp(context, caller.userId),
  },
  {
    method: "POST",
    path: "/auth/2fa/verify",
    summary: "Turn 2FA on with a first code, and get the recovery codes",
    access: "session",
    body: z.object({ code: fields.code }),
    response: RecoveryCodes,
    handler: ({ caller, body }) => finishSetUp(context, caller, body.code),
  },
  {
    method: "POST",
    path: "/auth/2fa/recovery-codes",
    summary: "Get new recovery codes, which end the old ones",
    access: "session",
    rateLimit: "heavy",
    body: z.object({ twoFactorCode: input.optionalCode }),
    response: RecoveryCodes,
    handler: ({ caller, body }) =>
      renewRecoveryCodes(context, caller.userId, body.twoFactorCode),
  },
  {
    method: "POST",
    path: "/auth/2fa/disable",
    summary: "Turn 2FA off",
    access: "session",
    rateLimit: "heavy",
    body: z.object({
      password: fields.password,
      twoFactorCode: input.optionalCode,
    }),
    response: output.nothing,
    async handler({ caller, body }) {
      await confirmOwner(context, { ...body, userId: caller.userId });
      await turnOffTwoFactor(context, caller);
    },
  },
];
