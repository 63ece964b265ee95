import { Refusal } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import { countMailRequest } from "../../users/attempts.js";
import { changeAccount } from "../../users/changes.js";
import {
  checkCode,
  consumeCode,
  mailCode,
  mailCodeToNewAddress,
} from "../../users/mailed-codes.js";
import { confirmPassword } from "../../users/passwords.js";
import { replaceEmail } from "../../users/safeguards.js";
import { fields, User } from "../../users/schemas.js";
import { spendTwoFactorCode } from "../../users/two-factor-codes.js";
import { loadUser } from "../../users/users.js";

/**
 * The mailbox can reset the password and set up 2FA, so the password alone must not replace it. The second proof is
 * a 2FA code or, without 2FA, a code sent to the current address.
 */
function codesFor(user, newEmail) {
  const about = `${user.id} ${newEmail}`;

  return {
    toNew: {
      email: newEmail,
      purpose: "confirm_new_email",
      about,
      language: user.language,
    },
    toCurrent: !user.twoFactorEnabled && {
      email: user.email,
      purpose: "approve_new_email",
      about,
      field: "currentEmailCode",
    },
  };
}

async function mailCodes(context, { caller: { userId }, body, commit }) {
  const { newEmail, password } = body;
  const user = await loadUser(context, userId);
  if (newEmail === user.email)
    throw new Refusal("email_unchanged", {}, "newEmail");

  await confirmPassword(context, { userId, password });
  const { toNew, toCurrent } = codesFor(user, newEmail);

  await commit(async (tx) => {
    await countMailRequest(context, tx, userId);
    await countMailRequest(context, tx, newEmail);
    await mailCodeToNewAddress(context, tx, toNew);
    if (toCurrent)
      await mailCode(context, tx, { ...toCurrent, params: { newEmail } });
  });
}

async function changeEmail(context, call) {
  const { newEmail, code, currentEmailCode, twoFactorCode } = call.body;
  const user = await loadUser(context, call.caller.userId);
  const { toNew, toCurrent } = codesFor(user, newEmail);

  const shown = [{ ...toNew, code }];
  if (toCurrent) shown.push({ ...toCurrent, code: currentEmailCode });

  for (const mailed of shown) await checkCode(context, mailed);
  if (!toCurrent)
    await spendTwoFactorCode(context, { ...call.caller, code: twoFactorCode });

  return changeAccount(call, async (tx, actor) => {
    for (const mailed of shown) await consumeCode(context, tx, mailed);
    await replaceEmail(context, tx, actor, { newEmail });
    return loadUser(context, user.id, tx);
  });
}

export const emailRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/email/request",
    summary:
      "Start changing the email: a code goes to the new address and, without 2FA, another to the current one",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({ newEmail: fields.email, password: fields.password }),
    response: output.nothing,
    handler: (call) => mailCodes(context, call),
  },
  {
    method: "POST",
    path: "/auth/email/change",
    summary: "Change the email, with the mailed codes",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({
      newEmail: fields.email,
      code: fields.code,
      currentEmailCode: input.optionalCode,
      twoFactorCode: input.optionalCode,
    }),
    response: User,
    handler: (call) => changeEmail(context, call),
  },
];
