import { sessionOver } from "./access-tokens.js";

/**
 * Commits `change(tx, actor)` for a route's signed-in caller. One user's changes take turns, and a session that was
 * ended while its request was under way changes nothing: so no intruder slips a key in behind a reset or a lock.
 */
export const changeAccount = ({ caller, address, commit }, change) =>
  commit(async (tx) => {
    await tx.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [
      caller.userId,
    ]);
    const { rowCount } = await tx.query(
      "SELECT FROM sessions WHERE id = $1 AND ended_at IS NULL",
      [caller.sessionId],
    );
    if (rowCount === 0) throw sessionOver();

    return change(tx, { ...caller, address });
  });
