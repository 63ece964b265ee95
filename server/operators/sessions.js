// A browser sends a cookie to every port of its host. So a session is two secrets: an HttpOnly cookie, which no
// script can read, and a header's value, which only the console's own origin holds.

import { HOUR_MS, MINUTE_MS, Refusal } from "@tare/rules";
import { hashToken, randomToken } from "../secrets.js";

const IDLE_MS = 30 * MINUTE_MS;
const LIFETIME_MS = 12 * HOUR_MS;

// A host token comes from `tare operators add`, and so from someone who holds the database.
const CALLER = `name AS operator, operators.id AS operator_id, operators.roles, name || tied_to AS party,
  token_hash IS NOT NULL AND operators.maker_id IS NULL AS is_host_token`;

const hashOf = ({ cookie, csrfToken }) => hashToken(`${cookie} ${csrfToken}`);

export async function openSession({ clock }, tx, operatorId) {
  const secrets = { cookie: randomToken(), csrfToken: randomToken() };

  await tx.query("DELETE FROM operator_sessions WHERE created_at <= $1", [
    new Date(clock.now() - LIFETIME_MS),
  ]);
  await tx.query(
    "INSERT INTO operator_sessions (secret_hash, operator_id, created_at, used_at) VALUES ($1, $2, $3, $3)",
    [hashOf(secrets), operatorId, new Date(clock.now())],
  );
  return secrets;
}

const findByToken = ({ db, clock }, { token }) =>
  db.row(
    `SELECT ${CALLER} FROM operators WHERE token_hash = $1 AND (expires_at <= $2) IS NOT TRUE`,
    [hashToken(token), new Date(clock.now())],
  );

const findBySession = ({ db, clock }, { isActivity, ...secrets }) =>
  db.row(
    `UPDATE operator_sessions session SET used_at = CASE WHEN $2 THEN $3 ELSE used_at END
     FROM operators WHERE operators.id = operator_id AND secret_hash = $1 AND used_at > $4 AND session.created_at > $5
     RETURNING ${CALLER}, secret_hash AS session_hash`,
    [
      hashOf(secrets),
      isActivity,
      ...[0, IDLE_MS, LIFETIME_MS].map(
        (agoMs) => new Date(clock.now() - agoMs),
      ),
    ],
  );

/** The caller behind `{ token }` or `{ cookie, csrfToken, isActivity }`. */
export async function identify(context, credentials) {
  const find = credentials.token ? findByToken : findBySession;
  const caller = await find(context, credentials);

  if (!caller)
    throw new Refusal("unauthorized", {
      case: credentials.cookie ? "session_over" : "operator",
    });
  return caller;
}
