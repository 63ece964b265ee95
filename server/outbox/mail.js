import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@tare/rules";
import nodemailer from "nodemailer";
import { groupBy } from "../group-by.js";
import { hasNoMailbox, isAboutOneMail } from "./smtp-failures.js";

/** Price alerts and news go last, since one trade or announcement can make a great many. */
export const PRIORITY = {
  code: 0,
  security: 1,
  risk: 2,
  routine: 3,
  prices: 4,
  news: 5,
};

const JOB_NAME = "mail";
const BATCH_SIZE = 5;
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
const CLAIM_MS = MINUTE_MS;

const MAX_DELAY_AFTER_OUTAGE_MS = MINUTE_MS;
const MAX_DELAY_AFTER_REFUSAL_MS = 15 * MINUTE_MS;

const lifetimeMs = (priority) =>
  priority === PRIORITY.code ? HOUR_MS : 3 * DAY_MS;

const byRecipient = (a, b) => (a.to > b.to) - (a.to < b.to);

const INSERT = `
  INSERT INTO mail_outbox (recipient, subject, body, digest_lines, priority, due_at, expires_at)
  SELECT * FROM unnest(
    $1::text[], $2::text[], $3::text[], $4::text[], $5::int[], $6::timestamptz[], $7::timestamptz[]
  )
  ON CONFLICT (recipient, subject) WHERE digest_lines IS NOT NULL AND attempts = 0
  DO UPDATE SET digest_lines = mail_outbox.digest_lines || E'\\n' || excluded.digest_lines`;

// Moving the due time keeps other processes off these rows without holding a connection during SMTP.
const CLAIM = `
  WITH due AS (
    SELECT id FROM mail_outbox WHERE due_at <= $1
    ORDER BY priority, due_at, id LIMIT $3 FOR UPDATE SKIP LOCKED
  )
  UPDATE mail_outbox SET due_at = $2, attempts = attempts + 1
  WHERE id IN (SELECT id FROM due)
  RETURNING id, recipient AS "to", subject, concat_ws(E'\\n\\n', body, digest_lines) AS text, attempts,
    expires_at <= $1 AS is_last_attempt`;

/** Mail is stored in the transaction of its cause and sent afterwards, at least once. */
export function createMail({ config, clock, log, db, jobs, metrics }) {
  const from = { name: "Tare", address: config.MAIL_FROM };
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    pool: true,
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  const sendNow = ({ to, subject, text }) =>
    transport.sendMail({
      from,
      replyTo: config.SUPPORT_EMAIL,
      to: { address: to },
      subject,
      text,
    });

  /**
   * A letter is `{ to, subject, text, priority?, dueAt?, digestLines? }`. Digest lines join those of a waiting letter
   * with the same recipient and subject.
   */
  async function queue(oneOrMany, tx = db) {
    // Two transactions that met the same digests in different orders would deadlock.
    const letters = [oneOrMany].flat().sort(byRecipient);
    if (letters.length === 0) return;

    const now = clock.now();
    await tx.query(INSERT, [
      ...["to", "subject", "text", "digestLines"].map((field) =>
        letters.map((letter) => letter[field]),
      ),
      letters.map(({ priority = PRIORITY.security }) => priority),
      letters.map(({ dueAt = now }) => new Date(dueAt)),
      letters.map(({ priority }) => new Date(now + lifetimeMs(priority))),
    ]);
    tx.afterCommit(() => void jobs.runNow(JOB_NAME));
  }

  const remove = (ids) =>
    db.query("DELETE FROM mail_outbox WHERE id = ANY($1)", [ids]);

  async function drop(letter, err, reason) {
    await remove([letter.id]);
    metrics.noteDroppedMail(reason);
    log.warn({ err, mailId: letter.id, reason }, "Mail dropped");
  }

  function settleFailure(letter, err) {
    if (hasNoMailbox(err)) return drop(letter, err, "no_mailbox");
    if (letter.isLastAttempt) return drop(letter, err, "expired");

    const delayMs = Math.min(
      2 ** letter.attempts * SECOND_MS,
      isAboutOneMail(err)
        ? MAX_DELAY_AFTER_REFUSAL_MS
        : MAX_DELAY_AFTER_OUTAGE_MS,
    );

    log.warn({ err, mailId: letter.id, delayMs }, "Mail not sent yet");
    return db.query("UPDATE mail_outbox SET due_at = $2 WHERE id = $1", [
      letter.id,
      new Date(clock.now() + delayMs),
    ]);
  }

  async function deliverDue() {
    const batch = await db.rows(CLAIM, [
      new Date(clock.now()),
      new Date(clock.now() + CLAIM_MS),
      BATCH_SIZE,
    ]);
    const sentIds = [];
    const failures = new Map();
    let outage;

    async function deliver(letter) {
      try {
        if (outage) throw outage;

        await sendNow(letter);
        sentIds.push(letter.id);
      } catch (err) {
        if (!isAboutOneMail(err)) outage = err;
        failures.set(letter, err);
      }
    }

    // One person's mails keep their order, since only the newest code works.
    batch.sort((a, b) => a.id - b.id);
    await Promise.all(
      [...groupBy(batch, ({ to }) => to).values()].map(async (letters) => {
        for (const letter of letters) await deliver(letter);
      }),
    );
    if (sentIds.length > 0) await remove(sentIds);
    for (const [letter, err] of failures) await settleFailure(letter, err);

    // A backlog is sent as further runs, so that neither a code nor a stop waits for more than one batch.
    if (batch.length === BATCH_SIZE && !outage) jobs.runNow(JOB_NAME);
  }

  return {
    queue,
    sendNow,
    backlog: async () =>
      (await db.row("SELECT count(*) FROM mail_outbox")).count,
    job: { name: JOB_NAME, everyMs: 2 * SECOND_MS, run: deliverDue },
    close: () => transport.close(),
  };
}
