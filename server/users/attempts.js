import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tare/rules";
import { TimedRefusal } from "../http/index.js";

const MAX_WRONG_GUESSES = 5;
const LOCK_MS = 15 * MINUTE_MS;
const FORGET_GUESSES_MS = DAY_MS;

const SHORT_LOCKS = 3;
const LONG_LOCK_MS = DAY_MS;
const FORGET_LOCKS_MS = 30 * DAY_MS;

// Each mail brings a code that can be guessed at, so the day's limit is what makes guessing hopeless.
const MAIL_LIMITS = [
  { kind: "mail", most: 5, periodMs: HOUR_MS },
  { kind: "daily_mail", most: 15, periodMs: DAY_MS },
];

const LOCK_CODES = {
  password: "sign_in_locked",
  two_factor: "two_factor_locked",
};

function tooMany(code, untilMs, nowMs) {
  const params =
    untilMs - nowMs > HOUR_MS
      ? { case: "long", until: new Date(untilMs) }
      : { count: Math.ceil((untilMs - nowMs) / MINUTE_MS) };

  return new TimedRefusal(code, params, untilMs);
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

const locksOf = ({ kind, subject }) => ({ kind: `${kind}_locks`, subject });

export const clearGuesses = (tx, counter) =>
  tx.query(
    "UPDATE attempts SET count = 0 WHERE kind IN ($1, $2) AND subject = $3",
    [counter.kind, locksOf(counter).kind, counter.subject],
  );

/** For a secret that months of patient guessing would find. Counts a lock, and gives its length in milliseconds. */
export async function countLock({ clock }, tx, counter) {
  const { count } = await lockCounter(tx, locksOf(counter), clock.now());
  await countOneMore(tx, locksOf(counter), clock.now() + FORGET_LOCKS_MS);

  return count < SHORT_LOCKS ? LOCK_MS : LONG_LOCK_MS;
}

/**
 * Gives the verdict of `judge(tx)`, unless the subject is locked. "right" clears the count, and the fifth
 * "wrong" in a row starts a lock, whose length `beginLock(tx)` gives. Any other verdict leaves the count as it is.
 */
export async function limitGuesses(
  { db, clock },
  counter,
  judge,
  beginLock = () => LOCK_MS,
) {
  const nowMs = clock.now();

  const { verdict, lockedUntilMs } = await db.transaction(async (tx) => {
    const { count, untilMs } = await lockCounter(tx, counter, nowMs);
    if (count >= MAX_WRONG_GUESSES) return { lockedUntilMs: untilMs };

    const verdict = await judge(tx);
    if (verdict === "right") await clearGuesses(tx, counter);
    if (verdict !== "wrong") return { verdict };

    const lockedUntilMs =
      count + 1 === MAX_WRONG_GUESSES
        ? nowMs + (await beginLock(tx))
        : undefined;
    await countOneMore(tx, counter, lockedUntilMs ?? nowMs + FORGET_GUESSES_MS);
    return { verdict, lockedUntilMs };
  });

  if (lockedUntilMs)
    throw tooMany(LOCK_CODES[counter.kind], lockedUntilMs, nowMs);
  return verdict;
}

/**
 * `subject` is an address or, for a signed-in user, their id, so that no stranger can use up their share.
 * Requests count whether or not a mail follows, or the limit would show which addresses have accounts.
 */
export async function countMailRequest({ clock }, tx, subject) {
  const nowMs = clock.now();

  for (const { kind, most, periodMs } of MAIL_LIMITS) {
    const counter = { kind, subject };
    const { count, untilMs } = await lockCounter(tx, counter, nowMs);
    if (count >= most) throw tooMany("too_many_mails", untilMs, nowMs);
    await countOneMore(tx, counter, count === 0 ? nowMs + periodMs : untilMs);
  }
}
