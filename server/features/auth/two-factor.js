import { z } from "zod";
import { input, output } from "../../http/index.js";
import { changeAccount } from "../../users/changes.js";
import { confirmOwner } from "../../users/passwords.js";
import { issueRecoveryCodes } from "../../users/recovery-codes.js";
import { turnOffTwoFactor } from "../../users/safeguards.js";
import { fields } from "../../users/schemas.js";
import { reportSecurityEvent } from "../../users/security-log.js";
import {
  loadTwoFactor,
  spendTwoFactorCode,
  twoFactorNotSetUp,
} from "../../users/two-factor-codes.js";
import { beginSetUp, finishSetUp } from "./two-factor-setup.js";

const RecoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });

async function renewRecoveryCodes(context, call) {
  const { caller, body } = call;
  await spendTwoFactorCode(context, { ...caller, code: body.twoFactorCode });

  return changeAccount(call, async (tx, actor) => {
    // 2FA may have been turned off meanwhile, which leaves no codes.
    const { isOn } = await loadTwoFactor(tx, caller.userId);
    if (!isOn) throw twoFactorNotSetUp();

    await reportSecurityEvent(context, tx, actor, "recovery_codes_renewed");
    return {
      recoveryCodes: await issueRecoveryCodes(context, tx, caller.userId),
    };
  });
}

export const twoFactorRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/2fa/setup",
    summary: "Get a secret for an authenticator app, and a code by mail",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({ password: fields.password }),
    response: z.object({ secret: z.string(), uri: z.string() }),
    handler: (call) => beginSetUp(context, call),
  },
  {
    method: "POST",
    path: "/auth/2fa/verify",
    summary:
      "Turn 2FA on with the authenticator's code and the mailed one, and get the recovery codes",
    access: "session",
    keepsAnswer: true,
    body: z.object({ code: fields.code, emailCode: fields.code }),
    response: RecoveryCodes,
    handler: (call) => finishSetUp(context, call),
  },
  {
    method: "POST",
    path: "/auth/2fa/recovery-codes",
    summary: "Get new recovery codes, which end the old ones",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({ twoFactorCode: input.optionalCode }),
    response: RecoveryCodes,
    handler: (call) => renewRecoveryCodes(context, call),
  },
  {
    method: "POST",
    path: "/auth/2fa/disable",
    summary: "Turn 2FA off",
    access: "session",
    rateLimit: "heavy",
    keepsAnswer: true,
    body: z.object({
      password: fields.password,
      twoFactorCode: input.optionalCode,
    }),
    response: output.nothing,
    async handler(call) {
      await confirmOwner(context, { ...call.body, ...call.caller });
      await changeAccount(call, (tx, actor) =>
        turnOffTwoFactor(context, tx, actor),
      );
    },
  },
];
