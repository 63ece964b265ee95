import { passwordChangeProblem } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import { clearGuesses, countMailRequest } from "../../users/attempts.js";
import { changeAccount } from "../../users/changes.js";
import { endApiKeys } from "../../users/ending.js";
import {
  checkCode,
  codeInvalid,
  consumeCode,
  mailCode,
} from "../../users/mailed-codes.js";
import {
  confirmOwner,
  confirmPassword,
  hashPassword,
  passwordCounter,
} from "../../users/passwords.js";
import { safeguardAccount } from "../../users/safeguards.js";
import { fields } from "../../users/schemas.js";
import { spendTwoFactorCodeIfOn } from "../../users/two-factor-codes.js";
import { findLogin } from "../../users/users.js";

const PURPOSE = "reset_password";

const storePassword = (tx, userId, passwordHash) =>
  tx.query("UPDATE users SET password_hash = $2 WHERE id = $1", [
    userId,
    passwordHash,
  ]);

const mailResetCode = (context, { body: { email }, commit }) =>
  commit(async (tx) => {
    await countMailRequest(context, tx, email);
    if (await findLogin(tx, email))
      await mailCode(context, tx, { email, purpose: PURPOSE });
  });

/** What someone does who fears an intruder, so it also ends the API keys. */
async function resetPassword(context, { body, address, commit }) {
  const { email, code, newPassword, twoFactorCode } = body;
  const mailed = { email, code, purpose: PURPOSE };
  await checkCode(context, mailed);

  const login = await findLogin(context.db, email);
  if (!login) throw codeInvalid();

  const actor = { userId: login.id, address };
  await spendTwoFactorCodeIfOn(context, { ...actor, code: twoFactorCode });

  const passwordHash = await hashPassword(newPassword);
  await commit(async (tx) => {
    await consumeCode(context, tx, mailed);
    await clearGuesses(tx, passwordCounter(email));
    await storePassword(tx, login.id, passwordHash);
    await endApiKeys(context, tx, { userId: login.id });
    await safeguardAccount(context, tx, actor, "password_reset");
  });
}

async function changePassword(context, call) {
  const { currentPassword, newPassword, twoFactorCode } = call.body;
  const problem = passwordChangeProblem(call.body);
  if (problem) throw problem;

  await confirmOwner(
    context,
    { ...call.caller, password: currentPassword, twoFactorCode },
    "currentPassword",
  );

  const passwordHash = await hashPassword(newPassword);
  await changeAccount(call, async (tx, actor) => {
    await storePassword(tx, actor.userId, passwordHash);
    await safeguardAccount(context, tx, actor, "password_changed");
  });
}

export const passwordRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/password/forgot",
    summary: "Get a password reset code by mail",
    access: "public",
    rateLimit: "signIn",
    keepsAnswer: true,
    body: z.object({ email: fields.email }),
    response: output.nothing,
    handler: (call) => mailResetCode(context, call),
  },
  {
    method: "POST",
    path: "/auth/password/reset",
    summary:
      "Choose a new password with the mailed code, and end all sessions and API keys",
    access: "public",
    rateLimit: "signIn",
    keepsAnswer: true,
    body: z.object({
      email: fields.email,
      code: fields.code,
      newPassword: fields.newPassword,
      twoFactorCode: input.optionalCode,
    }),
    response: output.nothing,
    handler: (call) => resetPassword(context, call),
  },
  {
    method: "POST",
    path: "/auth/password/change",
    summary: "Change the password",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({
      currentPassword: fields.password,
      newPassword: fields.newPassword,
      twoFactorCode: input.optionalCode,
    }),
    response: output.nothing,
    handler: (call) => changePassword(context, call),
  },
  {
    method: "POST",
    path: "/auth/password/check",
    summary: "Check the password, before a device saves it",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({ password: fields.password }),
    response: output.nothing,
    handler: ({ caller, body }) =>
      confirmPassword(context, { ...body, userId: caller.userId }),
  },
];
