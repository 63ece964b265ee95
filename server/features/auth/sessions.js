import { createHmac, randomUUID, timingSafeEqual } from "node:crypto";
import { DAY_MS, Refusal } from "@tare/rules";
import { hashToken, randomToken, tokenSecretsOf } from "../../secrets.js";
import { sessionOver } from "../../users/access-tokens.js";
import { trustSessionDevice } from "../../users/devices.js";
import { endSessions } from "../../users/ending.js";
import { accountLocked } from "../../users/safeguards.js";
import { loadUser } from "../../users/users.js";

export const REFRESH_LIFETIME_MS = 30 * DAY_MS;
const MAX_SESSIONS = 50;

export const invalidCredentials = () => new Refusal("invalid_credentials");

// A refresh token is a signed session id and generation. None is stored, yet any old one is recognised.
function signRefreshToken(secret, sessionId, generation) {
  const claim = `${sessionId}.${generation}`;
  const signature = createHmac("sha256", secret)
    .update(`refresh ${claim}`)
    .digest("base64url");
  return `${claim}.${signature}`;
}

function readRefreshToken(config, token) {
  const [sessionId, generation] = token.split(".");
  const isSignedWith = (secret) =>
    timingSafeEqual(
      hashToken(token),
      hashToken(signRefreshToken(secret, sessionId, generation)),
    );

  if (!tokenSecretsOf(config).some(isSignedWith)) throw sessionOver();
  return { sessionId, generation: Number(generation) };
}

const issueTokens = ({ config, tokens }, caller, generation) => ({
  accessToken: tokens.issue(caller),
  refreshToken: signRefreshToken(
    config.TOKEN_SECRET,
    caller.sessionId,
    generation,
  ),
});

/** Sign-in is never refused for this, or whoever had the password could keep its owner out. */
async function endSurplusSessions(context, tx, { userId, sessionId }) {
  const surplus = await tx.rows(
    `SELECT id FROM sessions WHERE user_id = $1 AND id <> $2 AND ended_at IS NULL
     ORDER BY refreshed_at DESC OFFSET $3`,
    [userId, sessionId, MAX_SESSIONS - 1],
  );

  for (const { id } of surplus)
    await endSessions(context, tx, { userId, sessionId: id });
}

/** For a login whose password, and 2FA code if one was due, have been checked. */
export async function startSession(
  context,
  tx,
  login,
  { device, address, deviceToken = randomToken() },
) {
  const caller = {
    userId: login.id,
    sessionId: randomUUID(),
    rooted: device.rooted,
  };

  // The row lock and conditions keep a sign-in from slipping past a change that would have stopped it.
  const { rowCount } = await tx.query(
    `INSERT INTO sessions
       (id, user_id, device_name, device_os, rooted, device_token_hash, address, refreshed_at, created_at)
     SELECT $4, id, $5, $6, $7, $8, $9, $10, $10
     FROM users
     WHERE id = $1 AND password_hash = $2 AND two_factor_enabled = $3 AND locked_at IS NULL AND closed_at IS NULL
     FOR SHARE`,
    [
      login.id,
      login.passwordHash,
      login.twoFactorEnabled,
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

  await endSurplusSessions(context, tx, caller);
  await trustSessionDevice(context, tx, caller.sessionId);
  return {
    ...issueTokens(context, caller, 0),
    deviceToken,
    user: await loadUser(context, login.id, tx),
  };
}

/**
 * An answer can be lost, so a token works until one of its successors is used. Each use gives another successor, and
 * using one ends the rest. Two parties who share a token therefore cannot both go on, and the second ends the session.
 */
export async function refreshSession(context, { refreshToken, address }) {
  const { db, clock, config } = context;
  const { sessionId, generation } = readRefreshToken(config, refreshToken);

  const session = await db.row(
    `UPDATE sessions
     SET first_successor = CASE used_generation WHEN $2 THEN first_successor ELSE refresh_generation + 1 END,
         used_generation = $2, refresh_generation = refresh_generation + 1, refreshed_at = $4, address = $5
     WHERE id = $1 AND ($2 = used_generation OR $2 BETWEEN first_successor AND refresh_generation)
       AND refreshed_at > $3 AND ended_at IS NULL
     RETURNING user_id, rooted, refresh_generation`,
    [
      sessionId,
      generation,
      new Date(clock.now() - REFRESH_LIFETIME_MS),
      new Date(clock.now()),
      address,
    ],
  );
  if (!session) throw await endWithCause(context, sessionId);

  const caller = { userId: session.userId, sessionId, rooted: session.rooted };
  return issueTokens(context, caller, session.refreshGeneration);
}

/** Gives the refusal that says why the session cannot go on. */
async function endWithCause(context, sessionId) {
  const owner = await context.db.row(
    "SELECT user_id, locked_at, closed_at FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1",
    [sessionId],
  );
  if (owner?.closedAt) return new Refusal("account_closed");
  if (owner?.lockedAt) return accountLocked(context);

  if (owner)
    await endSessions(context, context.db, { userId: owner.userId, sessionId });
  return sessionOver();
}

export const listSessions = ({ db, clock }, { userId, sessionId }) =>
  db.rows(
    `SELECT id, json_build_object('name', device_name, 'os', device_os, 'rooted', rooted) AS device,
            address, id = $2 AS current, created_at, refreshed_at AS last_seen_at
     FROM sessions WHERE user_id = $1 AND ended_at IS NULL AND refreshed_at > $3
     ORDER BY current DESC, refreshed_at DESC`,
    [userId, sessionId, new Date(clock.now() - REFRESH_LIFETIME_MS)],
  );
