import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS, SECOND_MS } from "@tare/rules";
import { PRIORITY } from "./mail.js";

const QUIET_MS = HOUR_MS;
const DATABASE_PATIENCE_MS = 5 * SECOND_MS;

/**
 * Gives `alertOperator({ kind, subject, text })`. A lasting condition may be reported at every check: each is counted,
 * but one subject is mailed once an hour. It never rejects, so that an alert cannot break the work that raised it.
 * It goes straight to the mail server if it is marked `direct`, or cannot be stored.
 */
export function createAlerts({ config, clock, log, mail, metrics }) {
  const alertedAtMs = new Map();

  const tryToQueue = (letter) =>
    Promise.race([
      mail.queue(letter).then(
        () => true,
        () => false,
      ),
      sleep(DATABASE_PATIENCE_MS, false, { ref: false }),
    ]);

  return async ({ kind, subject, text, direct }) => {
    metrics.noteAlert(kind);

    for (const [earlier, timeMs] of alertedAtMs) {
      if (clock.now() - timeMs >= QUIET_MS) alertedAtMs.delete(earlier);
    }
    if (alertedAtMs.has(subject)) return;

    alertedAtMs.set(subject, clock.now());
    log.warn({ alert: kind }, subject);

    const letter = {
      to: config.OPERATOR_EMAIL,
      subject: `Tare alert: ${subject}`,
      text,
      priority: PRIORITY.security,
    };
    try {
      if (direct || !(await tryToQueue(letter))) await mail.sendNow(letter);
    } catch (err) {
      alertedAtMs.delete(subject);
      log.error({ err, alert: kind }, "Alert not sent");
    }
  };
}
