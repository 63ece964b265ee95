import { HOUR_MS, Refusal } from "@tare/rules";
import { TimedRefusal } from "../http/index.js";
import { clearGuesses } from "./attempts.js";
import { distrustDevices } from "./devices.js";
import { endApiKeys, endSessions } from "./ending.js";
import { deleteRecoveryCodes } from "./recovery-codes.js";
import { reportSecurityEvent } from "./security-log.js";
import { twoFactorCounter, twoFactorNotSetUp } from "./two-factor-codes.js";
import { findLogin, loadUser } from "./users.js";

const WITHDRAWAL_HOLD_HOURS = 24;

export const accountLocked = ({ config }) =>
  new Refusal("account_locked", { supportEmail: config.SUPPORT_EMAIL });

/** Whatever an intruder has begun ends with their session: no other device keeps its trust or its 2FA secret. */
async function shutOutOthers(context, tx, { userId, sessionId }) {
  const others = { userId, exceptSessionId: sessionId };

  await endSessions(context, tx, others);
  await distrustDevices(tx, others);
  await tx.query("DELETE FROM two_factor_setups WHERE user_id = $1", [userId]);
}

/**
 * Follows a change that a thief would also make, so that the owner hears of it while the money is still there.
 * Only the actor's own session stays.
 */
export async function safeguardAccount(context, tx, actor, kind, params) {
  const hours = WITHDRAWAL_HOLD_HOURS;

  await tx.query("UPDATE users SET withdrawals_held_until = $2 WHERE id = $1", [
    actor.userId,
    new Date(context.clock.now() + hours * HOUR_MS),
  ]);
  await shutOutOthers(context, tx, actor);
  await reportSecurityEvent(context, tx, actor, kind, { ...params, hours });
}

export async function turnOffTwoFactor(context, tx, actor) {
  const { userId } = actor;
  const { rowCount } = await tx.query(
    "UPDATE users SET two_factor_enabled = false, two_factor_secret = NULL WHERE id = $1 AND two_factor_enabled",
    [userId],
  );
  if (rowCount === 0) throw new Refusal("two_factor_already_off");

  await clearGuesses(tx, twoFactorCounter(userId));
  await deleteRecoveryCodes(tx, userId);
  await safeguardAccount(context, tx, actor, "two_factor_off");
}

export async function replaceEmail(context, tx, actor, { newEmail }) {
  if (await findLogin(tx, newEmail))
    throw new Refusal("email_taken", {}, "newEmail");

  const { oldEmail } = await tx.row(
    "SELECT email AS old_email FROM users WHERE id = $1 FOR NO KEY UPDATE",
    [actor.userId],
  );
  const params = { oldEmail, newEmail, hours: WITHDRAWAL_HOLD_HOURS };

  await context.notices.mailTo(
    { to: oldEmail, userId: actor.userId, kind: "email_replaced", params },
    tx,
  );
  await tx.query("UPDATE users SET email = $2 WHERE id = $1", [
    actor.userId,
    newEmail,
  ]);
  await safeguardAccount(context, tx, actor, "email_changed", params);
}

/** Orders and stops stay. The wallet cancels a locked user's withdrawals that the custodian does not have yet. */
export async function lockAccount(context, tx, actor) {
  const { userId } = actor;
  const { rowCount } = await tx.query(
    "UPDATE users SET locked_at = $2 WHERE id = $1 AND locked_at IS NULL",
    [userId, new Date(context.clock.now())],
  );
  if (rowCount === 0) return;

  await shutOutOthers(context, tx, { userId });
  await endApiKeys(context, tx, { userId });
  await reportSecurityEvent(context, tx, actor, "account_locked", {
    supportEmail: context.config.SUPPORT_EMAIL,
  });
}

/** Withdrawals are held afterwards, since it may be the intruder who has talked the operator round. */
export async function unlockAccount(context, tx, actor) {
  const { rowCount } = await tx.query(
    "UPDATE users SET locked_at = NULL WHERE id = $1 AND locked_at IS NOT NULL",
    [actor.userId],
  );
  if (rowCount === 0) throw new Refusal("account_not_locked");

  await safeguardAccount(context, tx, actor, "account_unlocked");
}

export async function requireDepositsAllowed(context, userId) {
  const user = await loadUser(context, userId);

  if (user.countryBlocked) throw new Refusal("country_blocked");
  if (user.identityNeededFor.includes("deposits"))
    throw new Refusal("kyc_required", { case: "deposits" });
}

export async function requireWithdrawalsAllowed(context, userId) {
  const user = await loadUser(context, userId);

  if (user.lockedAt) throw accountLocked(context);
  if (user.countryBlocked) throw new Refusal("country_blocked");
  if (user.kycStatus !== "approved") throw new Refusal("kyc_required");
  if (!user.twoFactorEnabled) throw twoFactorNotSetUp();
  if (user.withdrawalsHeldUntil) {
    throw new TimedRefusal(
      "withdrawals_held",
      { hours: WITHDRAWAL_HOLD_HOURS },
      user.withdrawalsHeldUntil,
    );
  }
}
