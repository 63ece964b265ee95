// A use of a code is `{ userId, code }`, with whatever else the security log should know of its actor.

import {
  codeProblem,
  MINUTE_MS,
  RECOVERY_CODE_LENGTH,
  Refusal,
} from "@tare/rules";
import { TOTP } from "otpauth";
import { countLock, limitGuesses } from "./attempts.js";
import { digestOfCode, takeRecoveryCode } from "./recovery-codes.js";
import { reportSecurityEvent } from "./security-log.js";

// Longer than any code stays valid. It is also how long a retry may repeat one.
const REMEMBER_SPENT_MS = 10 * MINUTE_MS;

export const twoFactorCounter = (userId) => ({
  kind: "two_factor",
  subject: userId,
});

export const twoFactorNotSetUp = () =>
  new Refusal("two_factor_required", { case: "not_set_up" });

export const loadTwoFactor = (db, userId) =>
  db.row(
    "SELECT two_factor_enabled AS is_on, two_factor_secret AS sealed_secret FROM users WHERE id = $1",
    [userId],
  );

/** -1, 0 or 1 for the authenticator's previous, current or next code; otherwise null. */
export function stepOffsetOf({ clock, vault }, { userId, sealedSecret, code }) {
  if (codeProblem(code)) return null;

  const secret = vault.decrypt(sealedSecret, userId).toString();
  return new TOTP({ secret }).validate({
    token: code,
    timestamp: clock.now(),
    window: 1,
  });
}

async function judgeCode(context, tx, use) {
  const { userId, code, requestDigest, servesWholeStep } = use;
  const nowMs = context.clock.now();
  const codeDigest = digestOfCode(context.vault, userId, code);
  const stepOffset = stepOffsetOf(context, use);

  const earlierUse = await tx.row(
    `SELECT request_digest = $3 AS is_same_request FROM spent_two_factor_codes
     WHERE user_id = $1 AND code_digest = $2 AND expires_at > $4`,
    [userId, codeDigest, requestDigest, new Date(nowMs)],
  );
  if (earlierUse) {
    const stillServes =
      servesWholeStep && stepOffset !== null && stepOffset >= 0;
    return earlierUse.isSameRequest || stillServes ? "repeated" : "spent";
  }

  const isRight =
    stepOffset !== null ||
    (await takeRecoveryCode(context, tx, use, codeDigest));
  if (!isRight) return "wrong";

  await tx.query(
    `INSERT INTO spent_two_factor_codes (user_id, code_digest, request_digest, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, code_digest) DO UPDATE SET request_digest = $3, expires_at = $4`,
    [userId, codeDigest, requestDigest, new Date(nowMs + REMEMBER_SPENT_MS)],
  );
  return "right";
}

/** Only someone with a session, the password or the mailbox is asked for a code, so the owner must hear of this. */
async function beginLock(context, tx, actor) {
  await reportSecurityEvent(context, tx, actor, "two_factor_locked");
  return countLock(context, tx, twoFactorCounter(actor.userId));
}

/** One user's codes are judged one at a time, which is what makes a code work only once. */
export async function spendCode(context, use, field = "twoFactorCode") {
  if (!use.code) throw new Refusal("two_factor_required", {}, field);

  const verdict = await limitGuesses(
    context,
    twoFactorCounter(use.userId),
    (tx) => judgeCode(context, tx, use),
    (tx) => beginLock(context, tx, use),
  );
  if (verdict === "right" || verdict === "repeated") return;

  const isRecoveryCode = use.code.length === RECOVERY_CODE_LENGTH;
  throw new Refusal(
    "two_factor_invalid",
    { case: isRecoveryCode ? "recovery" : verdict },
    field,
  );
}

async function requireCode(context, use) {
  const { isOn, sealedSecret } = await loadTwoFactor(context.db, use.userId);
  if (!isOn) throw twoFactorNotSetUp();
  await spendCode(context, { ...use, sealedSecret });
}

/** For actions that need 2FA to be on. The same `idempotencyKey` and `request` may repeat their code. */
export function spendTwoFactorCode(
  context,
  { idempotencyKey, request, ...use },
) {
  const described = JSON.stringify([idempotencyKey, request], (_, value) =>
    typeof value === "bigint" ? String(value) : value,
  );
  const requestDigest = idempotencyKey && context.vault.digest(described);
  return requireCode(context, { ...use, requestDigest });
}

/** For actions that users without 2FA may take too. */
export async function spendTwoFactorCodeIfOn(context, use) {
  const { isOn, sealedSecret } = await loadTwoFactor(context.db, use.userId);
  if (isOn) await spendCode(context, { ...use, sealedSecret });
}

/** A session on a rooted device confirms every trade, with a code that serves until its time step ends. */
export async function confirmRootedTrade(context, caller, code) {
  if (caller.rooted)
    await requireCode(context, {
      ...caller,
      code,
      servesWholeStep: true,
    });
}
