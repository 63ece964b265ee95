import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@tare/rules";
import { PRIORITY } from "./mail.js";

const QUIET_MS = HOUR_MS;
const DIGEST_MS = 5 * MINUTE_MS;
const DATABASE_PATIENCE_MS = 5 * SECOND_MS;

/**
 * Gives `alertOperator({ kind, subject, text })`. A lasting condition may be reported at every check: each is counted,
 * but one subject is mailed once an hour. It never rejects, so that an alert cannot break the work that raised it.
 * It goes straight to the mail server if it is marked `direct`, or cannot be stored. One that `isNews` is never
 * left out: within the hour it joins a digest.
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

  return async ({ kind, subject, text, direct, isNews }) => {
    metrics.noteAlert(kind);

    for (const [earlier, timeMs] of alertedAtMs) {
      if (clock.now() - timeMs >= QUIET_MS) alertedAtMs.delete(earlier);
    }
    const isRepeat = alertedAtMs.has(subject);
    if (isRepeat && !isNews) return;

    alertedAtMs.set(subject, clock.now());
    log.warn({ alert: kind }, subject);

    const letter = {
      to: config.OPERATOR_EMAIL,
      subject: `Tare alert: ${subject}`,
      text,
      priority: PRIORITY.security,
      ...(isRepeat && {
        text: "Since the last such mail:",
        digestLines: text,
        dueAt: clock.now() + DIGEST_MS,
      }),
    };
    try {
      if (direct || !(await tryToQueue(letter)))
        await mail.sendNow({ ...letter, text });
    } catch (err) {
      alertedAtMs.delete(subject);
      log.error({ err, alert: kind }, "Alert not sent");
    }
  };
}
