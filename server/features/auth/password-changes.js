import { z } from "zod";
import { input, output } from "../../http/index.js";
import { clearGuesses, countMailRequest } from "../../users/attempts.js";
import {
  checkCode,
  codeInvalid,
  consumeCode,
  issueCode,
} from "../../users/mailed-codes.js";
import { resetPasswordMail } from "../../users/mails.js";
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

async function replacePassword(
  context,
  tx,
  { userId, exceptSessionId, passwordHash },
) {
  await tx.query("UPDATE users SET password_hash = $2 WHERE id = $1", [
    userId,
    passwordHash,
  ]);
  await safeguardAccount(context, tx, {
    userId,
    exceptSessionId,
    change: "Your password was changed",
  });
}

const mailResetCode = (context, email) =>
  context.db.transaction(async (tx) => {
    await countMailRequest(context, tx, email);
    if (!(await findLogin(tx, email))) return;

    const code = await issueCode(context, tx, { email, purpose: PURPOSE });
    await context.mail.queue({ to: email, ...resetPasswordMail(code) }, tx);
  });

async function resetPassword(
  context,
  { email, code, newPassword, twoFactorCode },
) {
  const mailed = { email, code, purpose: PURPOSE };
  await checkCode(context, mailed);

  const login = await findLogin(context.db, email);
  if (!login) throw codeInvalid();
  await spendTwoFactorCodeIfOn(context, {
    userId: login.id,
    code: twoFactorCode,
  });

  const passwordHash = await hashPassword(newPassword);
  await context.db.transaction(async (tx) => {
    await consumeCode(context, tx, mailed);
    await clearGuesses(tx, passwordCounter(email));
    await replacePassword(context, tx, { userId: login.id, passwordHash });
  });
}

async function changePassword(
  context,
  { userId, sessionId },
  { currentPassword, newPassword, twoFactorCode },
) {
  await confirmOwner(
    context,
    { userId, password: currentPassword, twoFactorCode },
    "currentPassword",
  );

  const passwordHash = await hashPassword(newPassword);
  await context.db.transaction((tx) =>
    replacePassword(context, tx, {
      userId,
      exceptSessionId: sessionId,
      passwordHash,
    }),
  );
}

export const passwordRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/password/forgot",
    summary: "Get a password reset code by mail",
    access: "public",
    rateLimit: "signIn",
    body: z.object({ email: fields.email }),
    response: output.nothing,
    handler: ({ body }) => mailResetCode(context, body.email),
  },
  {
    method: "POST",
    path: "/auth/password/reset",
    summary: "Choose a new password with the mailed code",
    access: "public",
    rateLimit: "signIn",
    body: z.object({
      email: fields.email,
      code: fields.code,
      newPassword: fields.newPassword,
      twoFactorCode: input.optionalCode,
    }),
    response: output.nothing,
    handler: ({ body }) => resetPassword(context, body),
  },
  {
    method: "POST",
    path: "/auth/password/change",
    summary: "Change the password",
    access: "session",
    rateLimit: "heavy",
    body: z.object({
      currentPassword: fields.password,
      newPassword: fields.newPassword,
      twoFactorCode: input.optionalCode,
    }),
    response: output.nothing,
    handler: ({ caller, body }) => changePassword(context, caller, body),
  },
  {
    method: "POST",
    path: "/auth/password/check",
    summary: "Check the password, before a device saves it",
    access: "session",
    rateLimit: "heavy",
    body: z.object({ password: fields.password }),
    response: output.nothing,
    handler: ({ caller, body }) =>
      confirmPassword(context, { ...body, userId: caller.userId }),
  },
];
