import { SECOND_MS } from "@tare/rules";
import { OPERATOR_ALERTS, USER_MAILS } from "./notice-texts.js";

const JOB_NAME = "mail-notices";
const PAGE_SIZE = 200;

async function alertOperatorOf(context, notices) {
  for (const [kind, describe] of Object.entries(OPERATOR_ALERTS)) {
    const ofKind = notices.filter((notice) => notice.kind === kind);

    if (ofKind.length > 0)
      await context.alertOperator({ kind, ...describe(ofKind) });
  }
}

// Only the process that deletes a notice mails it, in the same transaction.
const mailUsersOf = ({ db, notifyUser }, notices) =>
  db.transaction(async (tx) => {
    const taken = await tx.rows(
      `WITH taken AS (DELETE FROM notices WHERE id = ANY($1) RETURNING *)
       SELECT user_id, kind, details FROM taken WHERE user_id IS NOT NULL ORDER BY id`,
      [notices.map(({ id }) => id)],
    );

    for (const { userId, kind, details } of taken) {
      await notifyUser(
        { userId, ...(await USER_MAILS[kind](details, tx)) },
        tx,
      );
    }
  });

async function mailNotices(context) {
  while (context.engine.isActive()) {
    const notices = await context.db.rows(
      "SELECT id, kind, details FROM notices ORDER BY id LIMIT $1",
      [PAGE_SIZE],
    );
    if (notices.length === 0) return;

    await alertOperatorOf(context, notices);
    await mailUsersOf(context, notices);
  }
}

/** Turns the notices that the engine stored into mail. */
export function noticeJob(context) {
  context.engine.onCommit(({ records }) => {
    if (records.notices.length > 0) context.jobs.runNow(JOB_NAME);
  });

  return {
    name: JOB_NAME,
    everyMs: 10 * SECOND_MS,
    run: () => mailNotices(context),
  };
}
