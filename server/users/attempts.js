import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tare/rules";
import { TimedRefusal } from "../http/index.js";

const MAX_WRONG_GUESSES = 5;
const LOCK_MS = 15 * MINUTE_MS;
const FORGET_GUESSES_MS = DAY_MS;
const MAX_MAILS_AN_HOUR = 5;

const REFUSAL_CODES = {
  password: "sign_in_locked",
  two_factor: "two_factor_locked",
  mail: "too_many_mails",
};

function tooMany(kind, untilMs, nowMs) {
  const minutes = Math.ceil((untilMs - nowMs) / MINUTE_MS);
  return new TimedRefusal(REFUSAL_CODES[kind], { minutes }, untilMs);
}

/** Holds the counter's row until the transaction ends, so that parallel attempts take turns. */
async function lockCounter(tx, { kind, subject }, nowMs) {
  const { count, expiresAt } = await tx.row(
    `INSERT INTO attempts (kind, subject, count, expires_at) VALUES ($1, $2, 0, $3)
     ON CONFLICT (kind, subject) DO UPDATE
       SET count = CASE WHEN attempts.expires_at > $3 THEN attempts.count ELSE 0 END
     RETURNING count, expires_at`,
    [kind, subject, new Date(nowMs)],
  );
  return { count, untilMs: expiresAt };
}

const countOneMore = (tx, { kind, subject }, untilMs) =>
  tx.query(
    "UPDATE attempts SET count = count + 1, expires_at = $3 WHERE kind = $1 AND subject = $2",
    [kind, subject, new Date(untilMs)],
  );

export const clearGuesses = (tx, { kind, subject }) =>
  tx.query("UPDATE attempts SET count = 0 WHERE kind = $1 AND subject = $2", [
    kind,
    subject,
  ]);

/**
 * Gives the verdict of `judge(tx)`, unless the subject is locked. "right" clears the count, and the fifth
 * "wrong" in a row starts the lock. Any other verdict leaves the count as it is.
 */
export async function limitGuesses({ db, clock }, counter, judge) {
  const nowMs = clock.now();

  const { verdict, lockedUntilMs } = await db.transaction(async (tx) => {
    const { count, untilMs } = await lockCounter(tx, counter, nowMs);
    if (count >= MAX_WRONG_GUESSES) return { lockedUntilMs: untilMs };

    const verdict = await judge(tx);
    if (verdict === "right") await clearGuesses(tx, counter);
    if (verdict !== "wrong") return { verdict };

    const lockedUntilMs =
      count + 1 === MAX_WRONG_GUESSES ? nowMs + LOCK_MS : undefined;
    await countOneMore(tx, counter, lockedUntilMs ?? nowMs + FORGET_GUESSES_MS);
    return { verdict, lockedUntilMs };
  });

  if (lockedUntilMs) throw tooMany(counter.kind, lockedUntilMs, nowMs);
  return verdict;
}

/** Requests count whether or not a mail follows, or the limit would show which addresses have accounts. */
export async function countMailRequest({ clock }, tx, email) {
  const nowMs = clock.now();
  const counter = { kind: "mail", subject: email };

  const { count, untilMs } = await lockCounter(tx, counter, nowMs);
  if (count >= MAX_MAILS_AN_HOUR) throw tooMany("mail", untilMs, nowMs);
  await countOneMore(tx, counter, count === 0 ? nowMs + HOUR_MS : untilMs);
}
