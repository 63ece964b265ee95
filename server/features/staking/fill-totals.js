// Fills are summed by user and day as they come in, so that neither the daily credits nor a screen reads them all.

import { REFERRAL_DAYS } from "@tare/rules";

const FILL_DATE = "(ts AT TIME ZONE 'UTC')::date";

const SUMS = `
  coalesce(sum(price * qty) FILTER (WHERE liquidity = 'maker'), 0),
  coalesce(sum(price * qty) FILTER (WHERE liquidity = 'taker'), 0),
  coalesce(sum(price * qty) FILTER (WHERE mode = 'spot'), 0),
  coalesce(sum(rebate), 0)`;

// A trade is its maker's fill and, next in order, its taker's. A provider is whoever has a key that may quote.
const NEW_FILLS = `
  SELECT *,
    CASE liquidity WHEN 'maker' THEN lead(is_fee_free) OVER by_id ELSE lag(is_fee_free) OVER by_id END AS met_fee_free
  FROM (
    SELECT fills.*, user_id,
      fee = 0 AND user_id IS NOT NULL
        AND user_id NOT IN (SELECT user_id FROM api_keys WHERE 'quote' = ANY(scopes) AND ended_at IS NULL) AS is_fee_free
    FROM fills LEFT JOIN subaccounts ON subaccounts.id = subaccount_id
    WHERE fills.id > $1
  ) AS sides
  WINDOW by_id AS (ORDER BY id)`;

// The referral period is counted in hours, because the length of a day would follow the session's time zone.
const ADD_FILLS = `
  WITH new_fills AS (${NEW_FILLS}),
  added AS (
    INSERT INTO fill_totals AS totals
      (user_id, date, maker_notional, taker_notional, spot_notional, rebates, fee_free_notional, referred_fees)
    SELECT user_id, ${FILL_DATE}, ${SUMS},
      coalesce(sum(price * qty) FILTER (WHERE mode = 'spot' AND met_fee_free), 0),
      coalesce(sum(fee) FILTER (WHERE referred_by IS NOT NULL AND ts < users.created_at + $2 * interval '24 hours'), 0)
    FROM new_fills
    JOIN users ON users.id = user_id
    GROUP BY user_id, ${FILL_DATE}
    ON CONFLICT (user_id, date) DO UPDATE SET
      maker_notional = totals.maker_notional + excluded.maker_notional,
      taker_notional = totals.taker_notional + excluded.taker_notional,
      spot_notional = totals.spot_notional + excluded.spot_notional,
      rebates = totals.rebates + excluded.rebates,
      fee_free_notional = totals.fee_free_notional + excluded.fee_free_notional,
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
