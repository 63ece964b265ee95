import { setTimeout as delay } from "node:timers/promises";
import { HOUR_MS, Refusal, SECOND_MS } from "@tare/rules";

export const SENDING_JOB = "withdrawals";

const BATCH_SIZE = 50;
const FIRST_RETRY_SECONDS = 5;
const MAX_RETRY_DOUBLINGS = 6;
const PATIENCE_MS = 2 * SECOND_MS;
const STUCK_AFTER_MS = HOUR_MS;

/** A withdrawal is `processing` before the custodian hears of it. From then on only the custodian can end it. */
async function commitPending({ db, engine }) {
  const pending = await db.rows(
    `SELECT id FROM withdrawals JOIN assets USING (asset) JOIN traders USING (user_id)
     WHERE status = 'pending' AND NOT under_review AND NOT withdrawals_paused AND NOT frozen
     ORDER BY id LIMIT $1`,
    [BATCH_SIZE],
  );

  // A refusal means that an operator or another process came first.
  const commit = ({ id }) =>
    engine
      .submit({ type: "sendWithdrawal", withdrawalId: id })
      .catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });
  await Promise.all(pending.map(commit));
}

/** Those that the custodian has yet to acknowledge. The next try is booked now, in case this one never ends. */
const claimUnacknowledged = ({ db, clock }) =>
  db.rows(
    `WITH due AS (
       SELECT id, asset, network, address, memo, amount, coalesce(count, 0) AS attempts
       FROM withdrawals
       JOIN assets USING (asset)
       LEFT JOIN withdrawal_attempts ON withdrawal_id = id
       WHERE status = 'processing' AND NOT withdrawals_paused AND (count IS NULL OR retry_at <= $1)
       ORDER BY attempts, id LIMIT $2
     ),
     booked AS (
       INSERT INTO withdrawal_attempts (withdrawal_id, count, retry_at)
       SELECT id, attempts + 1, $1 + make_interval(secs => $3 * 2 ^ least(attempts, $4)) FROM due
       ON CONFLICT (withdrawal_id) DO UPDATE SET count = excluded.count, retry_at = excluded.retry_at
     )
     SELECT id, asset, network, address, memo, amount FROM due`,
    [
      new Date(clock.now()),
      BATCH_SIZE,
      FIRST_RETRY_SECONDS,
      MAX_RETRY_DOUBLINGS,
    ],
  );

/** The answer's status is not read: the event feed alone says how a withdrawal ended. */
async function send({ db, custody, log }, { id, ...request }) {
  try {
    await custody.putWithdrawal(id, request);
    await db.query(
      "UPDATE withdrawal_attempts SET retry_at = NULL WHERE withdrawal_id = $1",
      [id],
    );
  } catch (err) {
    log.warn(
      { err, withdrawalId: id },
      "Withdrawal not acknowledged; it will be sent again",
    );
  }
}

export async function sendWithdrawals(context) {
  await commitPending(context);
  const batch = await claimUnacknowledged(context);

  // A request that hangs is left to time out by itself, so that later withdrawals do not wait for it.
  const sending = Promise.all(
    batch.map((withdrawal) => send(context, withdrawal)),
  );
  await Promise.race([sending, delay(PATIENCE_MS, null, { ref: false })]);

  if (batch.length === BATCH_SIZE) context.jobs.runNow(SENDING_JOB);
}

export async function reportWaitingWithdrawals({ db, clock, alertOperator }) {
  const { underReview, stuck } = await db.row(
    `SELECT count(*) FILTER (WHERE under_review) AS under_review,
       count(*) FILTER (WHERE status = 'processing' AND updated_at <= $1) AS stuck
     FROM withdrawals WHERE status IN ('pending', 'processing')`,
    [new Date(clock.now() - STUCK_AFTER_MS)],
  );
  const alert = (kind, subject, count) =>
    alertOperator({
      kind,
      subject,
      text: `${subject}: ${count}. See them with: tare admin withdrawals list`,
    });

  if (underReview > 0)
    await alert(
      "withdrawal_review",
      "Withdrawals wait for review",
      underReview,
    );
  if (stuck > 0)
    await alert(
      "withdrawal_stuck",
      "Withdrawals have been processing for over an hour",
      stuck,
    );
}
