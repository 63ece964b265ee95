import { toPlainParams } from "@tare/rules";
import { formatJson } from "../formats.js";
import { letterOf, lettersOf } from "./letters.js";
import { PRIORITY } from "./mail.js";

export { createAlerts } from "./alerts.js";
export { noticeJobs } from "./jobs.js";
export { createMail } from "./mail.js";

/** The bus topic for records that were stored beside the engine, and that their users' sockets should hear of. */
export const USER_RECORDS = "userRecords";

const INSERT = `
  INSERT INTO notices (user_id, kind, topic, screen, params, created_at)
  SELECT "userId", kind, topic, screen, coalesce(params, '{}'), $2
  FROM jsonb_to_recordset($1) AS sent ("userId" uuid, kind text, topic text, screen text, params jsonb)
  RETURNING *`;

/** How a feature tells a user. The engine's `state.notify` takes the same notices. */
export function createNotices(context) {
  const { bus, clock, db, mail } = context;

  /**
   * Takes `{ userId, kind, topic, screen?, params? }`, or a list of them, and the transaction of their cause. Each goes
   * to the inbox, to the user's sockets and, if their settings allow, by mail. `screen` names a route of the app.
   */
  async function send(oneOrMany, tx) {
    if (!tx) return db.transaction((own) => send(oneOrMany, own));

    const notices = await tx.rows(INSERT, [
      formatJson([oneOrMany].flat()),
      new Date(clock.now()),
    ]);
    await mail.queue(await lettersOf(context, tx, notices), tx);
    return tx.afterCommit(() => bus.publish(USER_RECORDS, { notices }));
  }

  /**
   * For codes, which a stolen session must not be able to read: mail alone, ahead of all other. It has the language
   * and anti-phishing phrase of the user whom `userId` names, or else of the one whose address it is.
   * `language` is for a reader who has no account yet.
   */
  async function mailTo({ to, userId, language, kind, params = {} }, tx = db) {
    const user = await tx.row(
      `SELECT language, anti_phishing_phrase FROM users
       WHERE ${userId ? "id = $1" : "email = $1 AND closed_at IS NULL"}`,
      [userId ?? to],
    );
    const letter = letterOf(context, {
      notice: { kind, params: toPlainParams(params) },
      reader: { language, ...user, email: to },
    });

    await mail.queue({ ...letter, priority: PRIORITY.code }, tx);
  }

  return { send, mailTo };
}
