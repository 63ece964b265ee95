import { MINUTE_MS, SECOND_MS } from "@tare/rules";
import nodemailer from "nodemailer";

const JOB_NAME = "mail";
const BATCH_SIZE = 5;
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
const CLAIM_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Mail is stored in the transaction of its cause and sent afterwards, at least once. */
export function createMail({ config, clock, log, db, jobs }) {
  const from = { name: "Tare", address: config.MAIL_FROM };
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    pool: true,
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function queue({ to, subject, text, bulk = false }, tx = db) {
    await tx.query(
      "INSERT INTO mail_outbox (recipient, subject, body, bulk, due_at) VALUES ($1, $2, $3, $4, $5)",
      [to, subject, text, bulk, new Date(clock.now())],
    );
    tx.afterCommit(() => void jobs.runNow(JOB_NAME));
  }

  // Moving the due time keeps other processes off these rows without holding a connection during SMTP.
  const claimDue = () =>
    db.rows(
      `WITH due AS (
         SELECT id FROM mail_outbox WHERE due_at <= $1
         ORDER BY bulk, due_at, id LIMIT $3 FOR UPDATE SKIP LOCKED
       )
       UPDATE mail_outbox SET due_at = $2, attempts = attempts + 1
       WHERE id IN (SELECT id FROM due)
       RETURNING id, recipient, subject, body, attempts`,
      [new Date(clock.now()), new Date(clock.now() + CLAIM_MS), BATCH_SIZE],
    );

  function retryLater({ id, attempts }) {
    const delayMs = Math.min(2 ** attempts * SECOND_MS, MAX_RETRY_DELAY_MS);
    return db.query("UPDATE mail_outbox SET due_at = $2 WHERE id = $1", [
      id,
      new Date(clock.now() + delayMs),
    ]);
  }

  async function deliver(mail) {
    try {
      await transport.sendMail({
        from,
        to: { address: mail.recipient },
        subject: mail.subject,
        text: mail.body,
      });
    } catch (err) {
      const hasNoMailbox = err.command === "RCPT TO" && err.responseCode >= 550;
      log.warn(
        { err, mailId: mail.id, willRetry: !hasNoMailbox },
        "Mail not sent",
      );
      if (!hasNoMailbox) return retryLater(mail);
    }
    return db.query("DELETE FROM mail_outbox WHERE id = $1", [mail.id]);
  }

  // One person's mails keep their order, since only the newest code works.
  async function deliverInOrder(batch, recipient) {
    const mails = batch.filter((mail) => mail.recipient === recipient);
    for (const mail of mails.sort((a, b) => a.id - b.id)) await deliver(mail);
  }

  async function deliverDue() {
    const batch = await claimDue();
    const recipients = [...new Set(batch.map((mail) => mail.recipient))];
    await Promise.all(
      recipients.map((recipient) => deliverInOrder(batch, recipient)),
    );

    // A backlog is sent as further runs, so that stopping never waits for more than one batch.
    if (batch.length === BATCH_SIZE) jobs.runNow(JOB_NAME);
  }

  return {
    queue,
    backlog: async () =>
      (await db.row("SELECT count(*) FROM mail_outbox")).count,
    job: { name: JOB_NAME, everyMs: 2 * SECOND_MS, run: deliverDue },
    close: () => transport.close(),
  };
}
