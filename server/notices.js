import { HOUR_MS } from "@tare/rules";

const ALERT_QUIET_MS = HOUR_MS;
const URGENT_TOPICS = ["security", "risk"];

export function createNotices({ config, clock, log, db, mail, metrics }) {
  const alertedAtMs = new Map();

  /** Mails a user, if their settings allow mail on `topic`. The topic "security" always goes. */
  async function notifyUser({ userId, topic, subject, text }, tx = db) {
    const user = await tx.row(
      "SELECT email, notifications FROM users WHERE id = $1",
      [userId],
    );
    if (topic !== "security" && !user.notifications[topic].mail) return;

    await mail.queue(
      { to: user.email, subject, text, bulk: !URGENT_TOPICS.includes(topic) },
      tx,
    );
  }

  /**
   * A lasting condition may be reported at every check: each is counted, but one `subject` is mailed once an hour.
   * It never rejects, so that an alert cannot break the work that raised it.
   */
  async function alertOperator({ kind, subject, text }) {
    metrics.noteAlert(kind);

    for (const [earlier, timeMs] of alertedAtMs) {
      if (clock.now() - timeMs >= ALERT_QUIET_MS) alertedAtMs.delete(earlier);
    }
    if (alertedAtMs.has(subject)) return;

    alertedAtMs.set(subject, clock.now());
    log.warn({ alert: kind }, subject);
    try {
      await mail.queue({
        to: config.OPERATOR_EMAIL,
        subject: `Tare alert: ${subject}`,
        text,
      });
    } catch (err) {
      alertedAtMs.delete(subject);
      log.error({ err, alert: kind }, "Alert not sent");
    }
  }

  return { notifyUser, alertOperator };
}
