// A trusted device has signed in before, with every proof that the account then asked for. It needs no 2FA code, and
// is not reported as new.

import { DAY_MS } from "@tare/rules";
import { hashToken } from "../secrets.js";

const TRUST_MS = 180 * DAY_MS;

export async function isTrustedDevice({ db, clock }, userId, deviceToken) {
  if (!deviceToken) return false;

  const { rowCount } = await db.query(
    "SELECT FROM trusted_devices WHERE user_id = $1 AND token_hash = $2 AND expires_at > $3",
    [userId, hashToken(deviceToken), new Date(clock.now())],
  );
  return rowCount > 0;
}

export const trustSessionDevice = ({ clock }, tx, sessionId) =>
  tx.query(
    `INSERT INTO trusted_devices (user_id, token_hash, expires_at)
     SELECT user_id, device_token_hash, $2 FROM sessions WHERE id = $1
     ON CONFLICT (user_id, token_hash) DO UPDATE SET expires_at = $2`,
    [sessionId, new Date(clock.now() + TRUST_MS)],
  );

export const distrustSessionDevice = (tx, sessionId) =>
  tx.query(
    `DELETE FROM trusted_devices
     WHERE (user_id, token_hash) IN (SELECT user_id, device_token_hash FROM sessions WHERE id = $1)`,
    [sessionId],
  );

export const distrustDevices = (tx, { userId, exceptSessionId }) =>
  tx.query(
    `DELETE FROM trusted_devices
     WHERE user_id = $1 AND token_hash NOT IN (SELECT device_token_hash FROM sessions WHERE id = $2)`,
    [userId, exceptSessionId],
  );
