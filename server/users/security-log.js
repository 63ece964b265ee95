// An actor is whoever caused an event: `{ userId, sessionId?, address?, device?, byOperator? }`.

const SIGN_IN_KINDS = [
  "signed_in",
  "new_device",
  "wrong_password",
  "wrong_two_factor_code",
];

/** Adds a line to the user's security log. Without a `userId` it adds none, and takes as long. */
export const logSecurityEvent = ({ clock }, tx, actor, kind, params = {}) =>
  tx.query(
    `INSERT INTO security_events (user_id, kind, is_sign_in, params, device, address, by_operator, created_at)
     SELECT users.id, $3, $4, $5, coalesce($6, device_name), coalesce($7, address), $8, $9
     FROM users LEFT JOIN sessions ON sessions.id = $2
     WHERE users.id = $1`,
    [
      actor.userId,
      actor.sessionId,
      kind,
      SIGN_IN_KINDS.includes(kind),
      params,
      actor.device?.name,
      actor.address,
      actor.byOperator ?? false,
      new Date(clock.now()),
    ],
  );

/** Logs an event, and tells the user of it by a notice of the same kind, which opens `screen`. */
export async function reportSecurityEvent(
  context,
  tx,
  actor,
  kind,
  params,
  screen = "SecurityLog",
) {
  await logSecurityEvent(context, tx, actor, kind, params);
  await context.notices.send(
    {
      userId: actor.userId,
      kind,
      topic: "security",
      screen,
      params,
    },
    tx,
  );
}
