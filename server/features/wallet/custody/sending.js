import { setTimeout as delay } from "node:timers/promises";
import { HOUR_MS, Refusal, SECOND_MS } from "@tare/rules";
import {
  isBlockedAddress,
  isBlockedCountry,
  refuseBlockedAddress,
} from "../../../compliance/index.js";
import { findOwner } from "../../../custody/address-owners.js";

export const SENDING_JOB = "withdrawals";

const BATCH_SIZE = 50;
const FIRST_RETRY_SECONDS = 5;
const MAX_RETRY_DOUBLINGS = 6;
const PATIENCE_MS = 2 * SECOND_MS;
const STUCK_AFTER_MS = HOUR_MS;

const TO_BLOCKED_ADDRESS = isBlockedAddress("withdrawals.address");

/** What keeps a withdrawal from the custodian for as long as it lasts. */
const IS_BARRED = `(
  withdrawals_paused OR frozen OR locked_at IS NOT NULL OR kyc_status IN ('rejected', 'pending')
  OR ${isBlockedCountry("users.country")} OR ${TO_BLOCKED_ADDRESS}
)`;

const WITH_OWNERS =
  "withdrawals JOIN assets USING (asset) JOIN traders USING (user_id) JOIN users ON users.id = user_id";

// A hold is for the owner to hear of a change in time, so it also keeps back what was requested before it.
const selectDuePending = ({ db, clock }) =>
  db.rows(
    `SELECT withdrawals.*, locked_at IS NOT NULL AS is_locked_out, ${TO_BLOCKED_ADDRESS} AS is_blocked
     FROM ${WITH_OWNERS}
     WHERE status = 'pending' AND (
       locked_at IS NOT NULL OR ${TO_BLOCKED_ADDRESS}
       OR NOT (under_review OR coalesce(withdrawals_held_until > $2, false) OR ${IS_BARRED})
     )
     ORDER BY withdrawals.id LIMIT $1`,
    [BATCH_SIZE, new Date(clock.now())],
  );

/** What a locked account had waiting may be a thief's, and must not leave when the account is unlocked. */
async function nextStepOf(context, withdrawal) {
  const { id: withdrawalId, isLockedOut, internal } = withdrawal;
  if (withdrawal.isBlocked) {
    const { code } = await refuseBlockedAddress(context, withdrawal);
    return { type: "cancelWithdrawal", withdrawalId, reasonCode: code };
  }
  if (isLockedOut)
    return {
      type: "cancelWithdrawal",
      withdrawalId,
      reasonCode: "withdrawal_locked_out",
    };

  const recipient = internal ? await findOwner(context.db, withdrawal) : null;
  return { type: "sendWithdrawal", withdrawalId, recipient };
}

/** A withdrawal is `processing` before the custodian hears of it. From then on only the custodian can end it. */
async function commitPending(context) {
  let count = 0;

  async function commit(withdrawal) {
    try {
      await context.engine.submit(await nextStepOf(context, withdrawal));
      count += 1;
    } catch (error) {
      // A refusal means that its owner, an operator or another process came first.
      if (!(error instanceof Refusal)) throw error;
    }
  }

  await Promise.all((await selectDuePending(context)).map(commit));
  return count;
}

/** Those that the custodian has yet to acknowledge. The next try is booked now, in case this one never ends. */
const claimUnacknowledged = ({ db, clock }) =>
  db.rows(
    `WITH due AS (
       SELECT withdrawals.id, custody_id, asset, network, address, memo, amount, coalesce(count, 0) AS attempts
       FROM ${WITH_OWNERS}
       LEFT JOIN withdrawal_attempts ON withdrawal_id = withdrawals.id
       WHERE status = 'processing' AND (count IS NULL OR retry_at <= $1) AND NOT ${IS_BARRED}
       ORDER BY attempts, id LIMIT $2
     ),
     booked AS (
       INSERT INTO withdrawal_attempts (withdrawal_id, count, retry_at)
       SELECT id, attempts + 1, $1 + make_interval(secs => $3 * 2 ^ least(attempts, $4)) FROM due
       ON CONFLICT (withdrawal_id) DO UPDATE SET count = excluded.count, retry_at = excluded.retry_at
     )
     SELECT id, custody_id, asset, network, address, memo, amount FROM due`,
    [
      new Date(clock.now()),
      BATCH_SIZE,
      FIRST_RETRY_SECONDS,
      MAX_RETRY_DOUBLINGS,
    ],
  );

/** The answer's status is not read: the event feed alone says how a withdrawal ended. */
async function send({ db, custody, log }, { id, custodyId, ...request }) {
  try {
    await custody.putWithdrawal(custodyId, request);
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
  const committed = await commitPending(context);
  const batch = await claimUnacknowledged(context);

  // A request that hangs is left to time out by itself, so that later withdrawals do not wait for it.
  const sending = Promise.all(
    batch.map((withdrawal) => send(context, withdrawal)),
  );
  await Promise.race([sending, delay(PATIENCE_MS, null, { ref: false })]);

  if (Math.max(committed, batch.length) === BATCH_SIZE)
    context.jobs.runNow(SENDING_JOB);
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
