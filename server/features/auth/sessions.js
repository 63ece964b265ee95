import { createHmac, randomUUID, timingSafeEqual } from "node:crypto";
import { DAY_MS, MINUTE_MS, Refusal } from "@tare/rules";
import { hashToken, randomToken } from "../../secrets.js";
import { sessionOver } from "../../users/access-tokens.js";
import { trustSessionDevice } from "../../users/devices.js";
import { endSessions } from "../../users/ending.js";
import { loadUser } from "../../users/users.js";

export const REFRESH_LIFETIME_MS = 30 * DAY_MS;
const PREVIOUS_TOKEN_GRACE_MS = MINUTE_MS;

export const invalidCredentials = () => new Refusal("invalid_credentials");

// A refresh token is a signed session id and generation. None is stored, yet any old one is recognised.
function signRefreshToken({ TOKEN_SECRET }, sessionId, generation) {
  const claim = `${sessionId}.${generation}`;
  const signature = createHmac("sha256", TOKEN_SECRET)
    .update(`refresh ${claim}`)
    .digest("base64url");
  return `${claim}.${signature}`;
}

function readRefreshToken(config, token) {
  const [sessionId, generation] = token.split(".");
  const genuine = signRefreshToken(config, sessionId, generation);

  if (!timingSafeEqual(hashToken(token), hashToken(genuine)))
    throw sessionOver();
  return { sessionId, generation: Number(generation) };
}

const issueTokens = ({ config, tokens }, caller, generation) => ({
  accessToken: tokens.issue(caller),
  refreshToken: signRefreshToken(config, caller.sessionId, generation),
});

/** For a login whose password, and 2FA code if one was due, have been checked. */
export async function startSession(
  context,
  login,
  { device, address, deviceToken = randomToken() },
) {
  const caller = {
    userId: login.id,
    sessionId: randomUUID(),
    rooted: device.rooted,
  };

  await context.db.transaction(async (tx) => {
    // The lock and conditions keep a sign-in from slipping past a password change that ends all sessions.
    const { rowCount } = await tx.query(
      `INSERT INTO sessions
         (id, user_id, device_name, device_os, rooted, device_token_hash, address, refreshed_at, created_at)
       SELECT $3, id, $4, $5, $6, $7, $8, $9, $9
       FROM users WHERE id = $1 AND password_hash = $2 AND closed_at IS NULL FOR SHARE`,
      [
        login.id,
        login.passwordHash,
        caller.sessionId,
        device.name,
        device.os,
        device.rooted,
        hashToken(deviceToken),
        address,
        new Date(context.clock.now()),
      ],
    );
    if (rowCount === 0) throw invalidCredentials();

    if (login.twoFactorEnabled)
      await trustSessionDevice(context, tx, caller.sessionId);
  });

  return {
    ...issueTokens(context, caller, 0),
    deviceToken,
    user: await loadUser(context, login.id),
  };
}

export async function refreshSession(context, { refreshToken, address }) {
  const { db, clock, config } = context;
  const { sessionId, generation } = readRefreshToken(config, refreshToken);
  const oldestRefresh = new Date(clock.now() - REFRESH_LIFETIME_MS);

  await db.query(
    `UPDATE sessions SET refresh_generation = $2 + 1, refreshed_at = $4, address = $5
     WHERE id = $1 AND refresh_generation = $2 AND refreshed_at > $3 AND ended_at IS NULL`,
    [sessionId, generation, oldestRefresh, new Date(clock.now()), address],
  );

  const session = await db.row(
    "SELECT user_id, rooted, refresh_generation, refreshed_at FROM sessions WHERE id = $1 AND ended_at IS NULL",
    [sessionId],
  );
  if (!session) throw sessionOver();

  // The token is now the previous one, whether this call rotated it or one whose reply was lost.
  // Anything else has expired, or is in the hands of two parties.
  const caller = { userId: session.userId, sessionId, rooted: session.rooted };
  const isPrevious = session.refreshGeneration === generation + 1;
  const isInGrace =
    clock.now() - session.refreshedAt <= PREVIOUS_TOKEN_GRACE_MS;
  if (isPrevious && isInGrace)
    return issueTokens(context, caller, session.refreshGeneration);

  await endSessions(context, db, caller);
  throw sessionOver();
}

export const listSessions = ({ db, clock }, { userId, sessionId }) =>
  db.rows(
    `SELECT id, json_build_object('name', device_name, 'os', device_os, 'rooted', rooted) AS device,
            address, id = $2 AS current, created_at, refreshed_at AS last_seen_at
     FROM sessions WHERE user_id = $1 AND ended_at IS NULL AND refreshed_at > $3
     ORDER BY current DESC, refreshed_at DESC`,
    [userId, sessionId, new Date(clock.now() - REFRESH_LIFETIME_MS)],
  );
