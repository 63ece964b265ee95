// An authenticator opens withdrawals, so adding one takes the password and the mailbox as well as a session.

import { DAY_MS, Refusal } from "@tare/rules";
import { Secret, TOTP } from "otpauth";
import { countMailRequest } from "../../users/attempts.js";
import { changeAccount } from "../../users/changes.js";
import { distrustDevices, trustSessionDevice } from "../../users/devices.js";
import { checkCode, consumeCode, mailCode } from "../../users/mailed-codes.js";
import { confirmPassword } from "../../users/passwords.js";
import { issueRecoveryCodes } from "../../users/recovery-codes.js";
import { reportSecurityEvent } from "../../users/security-log.js";
import { spendCode } from "../../users/two-factor-codes.js";
import { loadUser } from "../../users/users.js";

const PURPOSE = "set_up_two_factor";
const SECRET_LIFETIME_MS = 7 * DAY_MS;

async function emailOfUserWithout2fa(context, userId) {
  const { email, twoFactorEnabled } = await loadUser(context, userId);
  if (twoFactorEnabled) throw new Refusal("two_factor_already_on");
  return email;
}

/**
 * A device gets the same secret each time, since its authenticator may have it already. Another device gets another:
 * whoever once knew the password must not hold the secret that the owner later confirms.
 */
async function secretOfDevice({ clock, vault }, tx, { userId, sessionId }) {
  const { secret } = await tx.row(
    `INSERT INTO two_factor_setups (user_id, device_token_hash, secret, expires_at)
     SELECT user_id, device_token_hash, $2, $3 FROM sessions WHERE id = $1
     ON CONFLICT (user_id, device_token_hash) DO UPDATE SET expires_at = $3
     RETURNING secret`,
    [
      sessionId,
      vault.encrypt(new Secret().base32, userId),
      new Date(clock.now() + SECRET_LIFETIME_MS),
    ],
  );
  return vault.decrypt(secret, userId).toString();
}

export async function beginSetUp(context, call) {
  const { userId } = call.caller;
  const email = await emailOfUserWithout2fa(context, userId);
  await confirmPassword(context, { userId, password: call.body.password });

  return changeAccount(call, async (tx, actor) => {
    await countMailRequest(context, tx, userId);
    await mailCode(context, tx, { email, purpose: PURPOSE });

    const secret = await secretOfDevice(context, tx, actor);
    const uri = new TOTP({ issuer: "Tare", label: email, secret }).toString();
    return { secret, uri };
  });
}

/** Other devices must show a code at their next sign-in. */
export async function turnOnTwoFactor(context, tx, actor, sealedSecret) {
  const { userId, sessionId } = actor;
  const { rowCount } = await tx.query(
    "UPDATE users SET two_factor_enabled = true, two_factor_secret = $2 WHERE id = $1 AND NOT two_factor_enabled",
    [userId, sealedSecret],
  );
  if (rowCount === 0) throw new Refusal("two_factor_already_on");

  await tx.query("DELETE FROM two_factor_setups WHERE user_id = $1", [userId]);
  await distrustDevices(tx, { userId });
  await trustSessionDevice(context, tx, sessionId);
  await reportSecurityEvent(context, tx, actor, "two_factor_on");
  return { recoveryCodes: await issueRecoveryCodes(context, tx, userId) };
}

export async function finishSetUp(context, call) {
  const { userId, sessionId } = call.caller;
  const { code, emailCode } = call.body;
  const email = await emailOfUserWithout2fa(context, userId);

  const setUp = await context.db.row(
    `SELECT secret AS sealed_secret FROM two_factor_setups JOIN sessions USING (user_id, device_token_hash)
     WHERE sessions.id = $1`,
    [sessionId],
  );
  if (!setUp) throw new Refusal("two_factor_not_started");

  const mailed = {
    email,
    purpose: PURPOSE,
    code: emailCode,
    field: "emailCode",
  };
  await checkCode(context, mailed);
  await spendCode(context, { ...setUp, userId, sessionId, code }, "code");

  return changeAccount(call, async (tx, actor) => {
    await consumeCode(context, tx, mailed);
    return turnOnTwoFactor(context, tx, actor, setUp.sealedSecret);
  });
}
