// Users' records stay for ever, unless the operator sets a number of days for them.

import { DAY_MS, HOUR_MS } from "@tare/rules";
import { ROWS_PER_STEP } from "./database/pruning.js";

// Ids rise with time, so this walks the old orders along the primary key, and placing one pays for no further index.
const DELETE_UNFILLED_ORDERS = `
  WITH walked AS (SELECT id, created_at FROM orders WHERE id > $1 ORDER BY id LIMIT ${ROWS_PER_STEP}),
  deleted AS (
    DELETE FROM orders
    WHERE id > $1 AND id <= (SELECT max(id) FROM walked)
      AND NOT is_open AND filled_qty = 0 AND updated_at < $2 AND origin <> 'liquidation'
  )
  SELECT max(id) AS last_id FROM walked HAVING min(created_at) < $2`;

async function deleteUnfilledOrders(db, endedBefore, signal) {
  let step = { lastId: 0 };

  while (step) {
    signal.throwIfAborted();
    step = await db.row(DELETE_UNFILLED_ORDERS, [step.lastId, endedBefore]);
  }
}

// All the pieces of a submission go together, so that nobody is shown half a photo.
const DELETE_A_SUBMISSIONS_PHOTOS = `
  DELETE FROM kyc_photos WHERE submission_id = (
    SELECT submission_id FROM kyc_photos
    JOIN kyc_submissions ON kyc_submissions.id = submission_id JOIN users ON users.id = user_id
    WHERE closed_at <= $1 LIMIT 1
  )
  RETURNING submission_id`;

async function deletePhotos(db, closedBefore, signal) {
  while (await db.row(DELETE_A_SUBMISSIONS_PHOTOS, [closedBefore]))
    signal.throwIfAborted();
}

const RETENTIONS = [
  {
    name: "prune-orders",
    setting: "ORDER_RETENTION_DAYS",
    everyMs: DAY_MS,
    prune: deleteUnfilledOrders,
  },
  {
    name: "prune-photos",
    setting: "IDENTITY_RETENTION_DAYS",
    everyMs: HOUR_MS,
    prune: deletePhotos,
  },
];

export const retentionJobs = ({ config, clock, db }) =>
  RETENTIONS.filter(({ setting }) => config[setting] !== undefined).map(
    ({ setting, prune, ...job }) => ({
      ...job,
      besideEngine: true,
      run: (signal) =>
        prune(db, new Date(clock.now() - config[setting] * DAY_MS), signal),
    }),
  );
