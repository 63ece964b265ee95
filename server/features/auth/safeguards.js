import { HOUR_MS, Refusal } from "@tare/rules";
import { TimedRefusal } from "../../http/index.js";
import { distrustDevices } from "./devices.js";
import { endSessions } from "./ending.js";
import { sendSecurityMail } from "./mails.js";
import { twoFactorNotSetUp } from "./two-factor-codes.js";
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

export async function requireWithdrawalsAllowed(context, userId) {
  const { kycStatus, twoFactorEnabled, withdrawalsHeldUntil } = await loadUser(
    context,
    userId,
  );

  if (kycStatus !== "approved")
    throw new Refusal(
      "kyc_required",
      "Verify your identity before you withdraw.",
    );
  if (!twoFactorEnabled) throw twoFactorNotSetUp();
  if (withdrawalsHeldUntil) {
    throw new TimedRefusal(
      "withdrawals_held",
      `Withdrawals are on hold for ${WITHDRAWAL_HOLD_HOURS} hours after a change to your password or 2FA.`,
      Date.parse(withdrawalsHeldUntil),
    );
  }
}
