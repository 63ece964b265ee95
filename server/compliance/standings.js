// A user's standing is their country and whether their identity is verified. It is changed in `users`, and the engine
// needs it too, so each change leaves a row in `standing_reviews` until the engine has acted on it.

import { SECOND_MS } from "@tare/rules";
import { takeGuard } from "../sequencer/checkpoints.js";

export const STANDINGS_JOB = "standings";

/** So many are before the engine at once. */
const USERS_PER_TURN = 50;

// New rules bind at once. These are the users who must also be told, or have orders to end or deposits to credit.
const QUEUE_AFFECTED_USERS = `
  WITH caught_up AS (UPDATE compliance_progress SET revision = (SELECT revision FROM compliance))
  INSERT INTO standing_reviews (user_id)
  SELECT user_id FROM traders, compliance
  WHERE closed_at IS NULL AND knows_of_block <> (blocked_countries ? country)
  UNION
  SELECT user_id FROM orders JOIN subaccounts ON subaccounts.id = subaccount_id JOIN traders USING (user_id)
  WHERE (SELECT identity_before_leverage FROM compliance)
    AND is_open AND mode <> 'spot' AND NOT reduce_only AND NOT is_verified
  UNION
  SELECT user_id FROM deposits WHERE status = 'held' AND user_id IS NOT NULL`;

/** Goes in the transaction that changes a user's country or identity. */
export async function reviewStanding({ jobs }, tx, userId) {
  await tx.query("INSERT INTO standing_reviews (user_id) VALUES ($1)", [
    userId,
  ]);
  await tx.afterCommit(() => jobs.runNow(STANDINGS_JOB));
}

async function creditHeldDeposits({ db, engine }, userIds) {
  let deposits = [{ id: 0 }];

  do {
    const checkpoint = await takeGuard(db, "suspense");
    deposits = await db.rows(
      "SELECT * FROM deposits WHERE status = 'held' AND user_id = ANY($1) AND id > $2 ORDER BY id LIMIT $3",
      [userIds, deposits.at(-1).id, USERS_PER_TURN],
    );
    if (deposits.length > 0)
      await engine.submit({ type: "releaseDeposits", deposits, checkpoint });
  } while (deposits.length === USERS_PER_TURN);
}

/** The newest go first, so that one user's approval does not wait behind a whole country. */
async function reviewNext(context) {
  const { db, engine, jobs } = context;
  const reviews = await db.rows(
    `SELECT review.id, user_id, country, kyc_status = 'approved' AS is_verified
     FROM standing_reviews AS review JOIN users ON users.id = user_id
     ORDER BY review.id DESC LIMIT $1`,
    [USERS_PER_TURN],
  );
  if (reviews.length === 0) return;

  await Promise.all(
    reviews.map(({ userId, country, isVerified }) =>
      engine.submit({ type: "setStanding", userId, country, isVerified }),
    ),
  );
  await creditHeldDeposits(
    context,
    reviews.map(({ userId }) => userId),
  );
  await db.query("DELETE FROM standing_reviews WHERE id = ANY($1)", [
    reviews.map(({ id }) => id),
  ]);

  if (reviews.length === USERS_PER_TURN) jobs.runNow(STANDINGS_JOB);
}

export const standingsJob = (context) => ({
  name: STANDINGS_JOB,
  everyMs: 5 * SECOND_MS,
  besideEngine: true,
  async run() {
    const areRulesNew = await context.db.row(
      "SELECT FROM compliance WHERE revision <> (SELECT revision FROM compliance_progress)",
    );
    if (areRulesNew) await context.db.query(QUEUE_AFFECTED_USERS);

    await reviewNext(context);
  },
});
