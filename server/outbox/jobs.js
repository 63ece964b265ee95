// The engine stores its notices in the batch of their effect. Their mail is made here, afterwards.

import { DAY_MS, HOUR_MS, SECOND_MS } from "@tare/rules";
import { alertsOf, lettersOf } from "./letters.js";

/** Where the `feature_notice_ids` sequence starts. */
const FIRST_FEATURE_NOTICE_ID = 500_000_000_000_000;

const MAIL_JOB = "mail-notices";
const PRUNE_JOB = "prune-notices";
const PAGE_SIZE = 500;
const KEPT_MS = 90 * DAY_MS;

/** The engine commits its ids in order, so no notice can appear below the last one that was mailed. */
async function mailNextPage(context) {
  const { db, jobs, mail, alertOperator } = context;

  const notices = await db.rows(
    `SELECT notices.*, (SELECT last_id FROM mailed_notices) FROM notices
     WHERE id > (SELECT last_id FROM mailed_notices) AND id < $1 ORDER BY id LIMIT $2`,
    [FIRST_FEATURE_NOTICE_ID, PAGE_SIZE],
  );
  if (notices.length === 0) return;

  const forOperator = notices.filter(({ topic }) => topic === "operator");
  for (const alert of alertsOf(forOperator)) await alertOperator(alert);

  const letters = await lettersOf(context, db, notices);
  await db.transaction(async (tx) => {
    const { rowCount: isOurs } = await tx.query(
      "UPDATE mailed_notices SET last_id = $2 WHERE last_id = $1",
      [notices[0].lastId, notices.at(-1).id],
    );
    if (isOurs) await mail.queue(letters, tx);
  });

  if (notices.length === PAGE_SIZE) jobs.runNow(MAIL_JOB);
}

/** Ids rise with time, so the oldest notices are at the start of each of the two ranges. */
async function pruneNextPage({ db, clock, jobs }) {
  const { rowCount } = await db.query(
    `DELETE FROM notices WHERE created_at < $1 AND id = ANY(ARRAY(
       (SELECT id FROM notices WHERE id <= (SELECT last_id FROM mailed_notices) ORDER BY id LIMIT $3)
       UNION ALL
       (SELECT id FROM notices WHERE id >= $2 ORDER BY id LIMIT $3)
     ))`,
    [new Date(clock.now() - KEPT_MS), FIRST_FEATURE_NOTICE_ID, PAGE_SIZE],
  );

  if (rowCount >= PAGE_SIZE) jobs.runNow(PRUNE_JOB);
}

export function noticeJobs(context) {
  // Fills come with nearly every batch, and their mail waits minutes anyway.
  context.engine.onCommit(({ records }) => {
    if (records.notices.some(({ topic }) => topic !== "fills"))
      context.jobs.nudge(MAIL_JOB);
  });

  return [
    {
      name: MAIL_JOB,
      everyMs: 5 * SECOND_MS,
      besideEngine: true,
      run: () => mailNextPage(context),
    },
    {
      name: PRUNE_JOB,
      everyMs: HOUR_MS,
      besideEngine: true,
      run: () => pruneNextPage(context),
    },
  ];
}
