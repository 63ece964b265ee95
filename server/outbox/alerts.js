import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@tare/rules";
import { PRIORITY } from "./mail.js";

const QUIET_MS = HOUR_MS;
const DIGEST_MS = 5 * MINUTE_MS;
const DATABASE_PATIENCE_MS = 5 * SECOND_MS;
const MAX_KEPT_CHARACTERS = 10_000;

const KEEP_OPEN = `
  INSERT INTO operator_alerts AS known (kind, subject, text, first_at, last_at) VALUES ($1, $2, $3, $4, $4)
  ON CONFLICT (subject) WHERE closed_at IS NULL DO UPDATE SET count = known.count + 1, last_at = $4,
    text = CASE WHEN $5 THEN left($3 || E'\\n' || known.text, ${MAX_KEPT_CHARACTERS}) ELSE $3 END`;

const isStored = (writing) =>
  Promise.race([
    writing.then(
      () => true,
      () => false,
    ),
    sleep(DATABASE_PATIENCE_MS, false, { ref: false }),
  ]);

function forgetUpTo(timesBySubject, lastMs) {
  for (const [subject, timeMs] of timesBySubject) {
    if (timeMs <= lastMs) timesBySubject.delete(subject);
  }
}

/** Keeps one alert a subject open until an operator closes it. A lasting condition costs a write a minute. */
function createKeeper({ clock, db }) {
  const keptAtMs = new Map();

  return async ({ kind, subject, text, isNews = false }) => {
    forgetUpTo(keptAtMs, clock.now() - MINUTE_MS);
    if (keptAtMs.has(subject) && !isNews) return;

    keptAtMs.set(subject, clock.now());
    await isStored(
      db.query(KEEP_OPEN, [
        kind,
        subject,
        text.slice(0, MAX_KEPT_CHARACTERS),
        new Date(clock.now()),
        isNews,
      ]),
    );
  };
}

/**
 * Gives `alertOperator({ kind, subject, text })`. A lasting condition may be reported at every check: each is counted,
 * but one subject is mailed once an hour. It never rejects, so that an alert cannot break the work that raised it.
 * It goes straight to the mail server if it is marked `direct`, or cannot be stored. One that `isNews` is never
 * left out: within the hour it joins a digest.
 */
export function createAlerts(context) {
  const { config, clock, log, mail, metrics } = context;
  const keepOpen = createKeeper(context);
  const alertedAtMs = new Map();

  async function sendMail({ kind, subject, text, direct, isNews }) {
    forgetUpTo(alertedAtMs, clock.now() - QUIET_MS);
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
      if (direct || !(await isStored(mail.queue(letter))))
        await mail.sendNow({ ...letter, text });
    } catch (err) {
      alertedAtMs.delete(subject);
      log.error({ err, alert: kind }, "Alert not sent");
    }
  }

  return async (alert) => {
    metrics.noteAlert(alert.kind);
    await Promise.all([keepOpen(alert), sendMail(alert)]);
  };
}
