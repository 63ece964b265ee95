// Works out the reward entries of finished UTC days. All rounding is down.

import { COLLATERAL, REFERRAL_SHARE, symbolOf, TOKEN } from "@tare/rules";
import { sumMinutePrices } from "../../market-data/average-price.js";

const DAYS_A_YEAR = 365;

const INSERT =
  "INSERT INTO rewards (user_id, kind, date, asset, amount, status, review_reason)";

// What was staked at the end of a day is what is staked now, with every later change undone.
const STAKES_AT_END_OF_DATE = `
  SELECT user_id, sum(staked) AS staked
  FROM (
    SELECT user_id, staked FROM traders WHERE staked > 0
    UNION ALL
    SELECT user_id, CASE kind WHEN 'stake' THEN -amount ELSE amount END FROM stake_changes
    WHERE created_at >= (date + 1)::timestamp AT TIME ZONE 'UTC'
  ) AS parts
  GROUP BY user_id`;

const STAKING_REWARDS = `
  ${INSERT}
  SELECT user_id, 'staking', date, $3, amount, 'due', NULL
  FROM (SELECT $1::date + generate_series(0, $2::date - $1::date) AS date) AS days,
    LATERAL (${STAKES_AT_END_OF_DATE}) AS stakes,
    divide_down(staked * $4, $5) AS amount
  WHERE amount > 0`;

const TOKEN_PRICES_OF_DATE = sumMinutePrices({
  symbol: "$4",
  startsAt: "date::timestamp AT TIME ZONE 'UTC'",
  priceBefore: "$5",
});

// Stakers can trade with each other at no cost, so a rebate waits for review if it is large for its stake and was
// mostly earned that way. A day's rebates are summed from the smallest up, so it is the largest that pass the daily
// threshold.
const TRADE_REBATES = `
  WITH earned AS (SELECT * FROM fill_totals WHERE date BETWEEN $1 AND $2 AND rebates > 0),
  days AS (SELECT DISTINCT date FROM earned),
  prices AS MATERIALIZED (SELECT * FROM days, LATERAL (${TOKEN_PRICES_OF_DATE}) AS sums),
  stakes AS MATERIALIZED (SELECT * FROM days, LATERAL (${STAKES_AT_END_OF_DATE}) AS at_end),
  converted AS (
    SELECT user_id, date, divide_down(rebates * samples, price_sum) AS amount, coalesce(staked, 0) AS staked,
      2 * fee_free_notional > spot_notional AS is_mostly_fee_free
    FROM earned JOIN prices USING (date) LEFT JOIN stakes USING (user_id, date)
  ),
  judged AS (
    SELECT user_id, date, amount,
      CASE
        WHEN is_mostly_fee_free AND amount > staked * $8 THEN 'fee_free_trading'
        WHEN amount > $6 OR sum(amount) OVER (PARTITION BY date ORDER BY amount, user_id) > $7 THEN 'large'
      END AS review_reason
    FROM converted
    WHERE amount > 0
  )
  ${INSERT}
  SELECT user_id, 'trade_rebate', date, $3, amount,
    CASE WHEN review_reason IS NULL THEN 'due' ELSE 'under_review' END, review_reason
  FROM judged`;

const REFERRAL_REBATES = `
  ${INSERT}
  SELECT referred_by, 'referral_rebate', date, $3, amount, 'due', NULL
  FROM (
    SELECT referred_by, date, trunc(sum(referred_fees) * $4, 8) AS amount
    FROM fill_totals JOIN users ON users.id = user_id
    WHERE date BETWEEN $1 AND $2 AND referred_fees > 0
    GROUP BY referred_by, date
  ) AS earned
  WHERE amount > 0`;

/** TARE's price in the minutes before its first trade. Without a listing price the present one has to do. */
export function priceBeforeTrading(markets) {
  const market = markets
    .all()
    .find(({ instrument }) => instrument.symbol === symbolOf("spot", TOKEN));

  return (
    market && (market.instrument.listingPrice ?? market.prices.valuationPrice)
  );
}

/** By kind. Each adds the entries of `days`, which is `[first, last]`. */
export const ENTRY_MAKERS = {
  staking: (tx, days, markets) =>
    tx.query(STAKING_REWARDS, [
      ...days,
      TOKEN,
      markets.settings().stakingApr,
      DAYS_A_YEAR,
    ]),

  trade_rebate: (tx, days, markets) =>
    tx.query(TRADE_REBATES, [
      ...days,
      TOKEN,
      symbolOf("spot", TOKEN),
      priceBeforeTrading(markets),
      markets.settings().userRebateReview,
      markets.settings().dailyRebateReview,
      markets.settings().rebateStakeReviewRate,
    ]),

  referral_rebate: (tx, days) =>
    tx.query(REFERRAL_REBATES, [...days, COLLATERAL, REFERRAL_SHARE]),
};
