// Each function ends what matches all the filters given, and resolves with those.
// Their tokens have stopped by the time that the transaction resolves.

async function announce({ tokens }, tx, ended) {
  await tx.afterCommit(() => tokens.announceEnded(ended.map(({ id }) => id)));
  return ended;
}

export async function endSessions(
  context,
  tx,
  { userId, sessionId, exceptSessionId },
) {
  const ended = await tx.rows(
    `UPDATE sessions SET ended_at = $4
     WHERE user_id = $1 AND ended_at IS NULL AND id = coalesce($2, id) AND id IS DISTINCT FROM $3
     RETURNING id`,
    [userId, sessionId, exceptSessionId, new Date(context.clock.now())],
  );
  return announce(context, tx, ended);
}

export async function endApiKeys(context, tx, { userId, keyId, subaccountId }) {
  const ended = await tx.rows(
    `UPDATE api_keys SET ended_at = $4
     WHERE user_id = $1 AND ended_at IS NULL
       AND id = coalesce($2, id) AND subaccount_id = coalesce($3, subaccount_id)
     RETURNING id, name`,
    [userId, keyId, subaccountId, new Date(context.clock.now())],
  );
  return announce(context, tx, ended);
}

export const endSubaccountKeys = (context, { userId, subaccountId }) =>
  endApiKeys(context, context.db, { userId, subaccountId });
