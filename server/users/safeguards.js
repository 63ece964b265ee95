import { HOUR_MS, Refusal } from "@tare/rules";
import { TimedRefusal } from "../http/index.js";
import { clearGuesses } from "./attempts.js";
import { distrustDevices } from "./devices.js";
import { endSessions } from "./ending.js";
import { sendSecurityMail } from "./mails.js";
import { deleteRecoveryCodes } from "./recovery-codes.js";
import { twoFactorCounter, twoFactorNotSetUp } from "./two-factor-codes.js";
import { loadUser } from "./users.js";

const WITHDRAWAL_HOLD_HOURS = 24;

/** Follows a change that a thief would also make, so that the owner hears of it while the money is still there. */
export async function safeguardAccount(
  context,
  tx,
  { userId, exceptSessionId, change },
) {
  const heldUntil = new Date(
    context.clock.now() + WITHDRAWAL_HOLD_HOURS * HOUR_MS,
  );
  await tx.query("UPDATE users SET withdrawals_held_until = $2 WHERE id = $1", [
    userId,
    heldUntil,
  ]);

  await endSessions(context, tx, { userId, exceptSessionId });
  await distrustDevices(tx, { userId, exceptSessionId });
  await sendSecurityMail(context, tx, {
    userId,
    subject: change,
    text: `${change}. Your other devices were signed out, and withdrawals are on hold for ${WITHDRAWAL_HOLD_HOURS} hours.`,
  });
}

/** `sessionId`, if given, is the session that stays signed in. */
export const turnOffTwoFactor = (context, { userId, sessionId }) =>
  context.db.transaction(async (tx) => {
    const { rowCount } = await tx.query(
      "UPDATE users SET two_factor_enabled = false, two_factor_secret = NULL WHERE id = $1 AND two_factor_enabled",
      [userId],
    );
    if (rowCount === 0) throw new Refusal("two_factor_already_off");

    await clearGuesses(tx, twoFactorCounter(userId));
    await deleteRecoveryCodes(tx, userId);
    await safeguardAccount(context, tx, {
      userId,
      exceptSessionId: sessionId,
      change: "Two-factor authentication was turned off",
    });
  });

export async function requireWithdrawalsAllowed(context, userId) {
  const { kycStatus, twoFactorEnabled, withdrawalsHeldUntil } = await loadUser(
    context,
    userId,
  );

  if (kycStatus !== "approved") throw new Refusal("kyc_required");
  if (!twoFactorEnabled) throw twoFactorNotSetUp();
  if (withdrawalsHeldUntil) {
    throw new TimedRefusal(
      "withdrawals_held",
      { hours: WITHDRAWAL_HOLD_HOURS },
      withdrawalsHeldUntil,
    );
  }
}
