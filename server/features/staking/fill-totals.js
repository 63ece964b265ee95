// Fills are summed by user and day as they come in, so that neither the daily credits nor a screen reads them all.

import { REFERRAL_DAYS } from "@tare/rules";

const FILL_DATE = "(ts AT TIME ZONE 'UTC')::date";

const SUMS = `
  coalesce(sum(price * qty) FILTER (WHERE liquidity = 'maker'), 0),
  coalesce(sum(price * qty) FILTER (WHERE liquidity = 'taker'), 0),
  coalesce(sum(price * qty) FILTER (WHERE mode = 'spot'), 0),
  coalesce(sum(rebate), 0)`;

// The referral period is counted in hours, because the length of a day would follow the session's time zone.
const ADD_FILLS = `
  WITH new_fills AS (SELECT * FROM fills WHERE id > $1),
  added AS (
    INSERT INTO fill_totals AS totals
      (user_id, date, maker_notional, taker_notional, spot_notional, rebates, referred_fees)
    SELECT user_id, ${FILL_DATE}, ${SUMS},
      coalesce(sum(fee) FILTER (WHERE referred_by IS NOT NULL AND ts < users.created_at + $2 * interval '24 hours'), 0)
    FROM new_fills
    JOIN subaccounts ON subaccounts.id = subaccount_id
    JOIN users ON users.id = user_id
    GROUP BY user_id, ${FILL_DATE}
    ON CONFLICT (user_id, date) DO UPDATE SET
      maker_notional = totals.maker_notional + excluded.maker_notional,
      taker_notional = totals.taker_notional + excluded.taker_notional,
      spot_notional = totals.spot_notional + excluded.spot_notional,
      rebates = totals.rebates + excluded.rebates,
      referred_fees = totals.referred_fees + excluded.referred_fees
  )
  UPDATE fill_totals_state SET last_fill_id = (SELECT coalesce(max(id), $1) FROM new_fills)`;

/** The engine commits its ids in order, so no fill can appear below the last one that was added. */
export const addNewFills = (db) =>
  db.transaction(async (tx) => {
    const { lastFillId } = await tx.row(
      "SELECT last_fill_id FROM fill_totals_state FOR UPDATE",
    );
    await tx.query(ADD_FILLS, [lastFillId, REFERRAL_DAYS]);
  });

/** A user's totals from the start of `firstDay` to this moment. */
export const totalsSince = (db, userId, firstDay) =>
  db.row(
    `SELECT sum(maker_notional) AS maker_notional, sum(taker_notional) AS taker_notional,
       sum(spot_notional) AS spot_notional, sum(rebates) AS rebates
     FROM (
       SELECT maker_notional, taker_notional, spot_notional, rebates FROM fill_totals
       WHERE user_id = $1 AND date >= $2
       UNION ALL
       SELECT not_yet_added.*
       FROM subaccounts,
         LATERAL (
           SELECT ${SUMS} FROM fills
           WHERE subaccount_id = subaccounts.id
             AND fills.id > (SELECT last_fill_id FROM fill_totals_state)
             AND ${FILL_DATE} >= $2
         ) AS not_yet_added
       WHERE user_id = $1
     ) AS parts`,
    [userId, firstDay],
  );
