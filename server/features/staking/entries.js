// Works out the reward entries of finished UTC days. All rounding is down.

import { COLLATERAL, REFERRAL_SHARE, symbolOf, TOKEN } from "@tare/rules";

const DAYS_A_YEAR = 365;

const INSERT =
  "INSERT INTO rewards (user_id, kind, date, asset, amount, status)";

// What was staked at the end of a day is what is staked now, with every later change undone.
const STAKING_REWARDS = `
  ${INSERT}
  SELECT user_id, 'staking', date, $3, amount, 'due'
  FROM (SELECT $1::date + generate_series(0, $2::date - $1::date) AS date) AS days,
    LATERAL (
      SELECT user_id, divide_down(sum(staked) * $4, $5) AS amount
      FROM (
        SELECT user_id, staked FROM traders WHERE staked > 0
        UNION ALL
        SELECT user_id, CASE kind WHEN 'stake' THEN -amount ELSE amount END FROM stake_changes
        WHERE created_at >= (date + 1)::timestamp AT TIME ZONE 'UTC'
      ) AS stakes
      GROUP BY user_id
    ) AS earned
  WHERE amount > 0`;

// The price of a minute is that of the last trade before its end. A day's rebates are summed from the smallest up,
// so it is the largest that pass the daily threshold and wait for review.
const TRADE_REBATES = `
  WITH earned AS (SELECT * FROM fill_totals WHERE date BETWEEN $1 AND $2 AND rebates > 0),
  prices AS MATERIALIZED (
    SELECT date, count(price) AS samples, sum(price) AS price_sum
    FROM (SELECT DISTINCT date FROM earned) AS days,
      generate_series(1, 24 * 60) AS minute,
      LATERAL (
        SELECT coalesce(max(price), $5) AS price
        FROM (
          SELECT price FROM fills
          WHERE symbol = $4 AND liquidity = 'taker' AND ts < (date + minute * interval '1 minute') AT TIME ZONE 'UTC'
          ORDER BY ts DESC, id DESC LIMIT 1
        ) AS last_trade
      ) AS sample
    GROUP BY date
  ),
  converted AS (
    SELECT user_id, date, divide_down(rebates * samples, price_sum) AS amount FROM earned JOIN prices USING (date)
  )
  ${INSERT}
  SELECT user_id, 'trade_rebate', date, $3, amount,
    CASE WHEN amount > $6 OR sum(amount) OVER (PARTITION BY date ORDER BY amount, user_id) > $7
      THEN 'under_review' ELSE 'due' END
  FROM converted
  WHERE amount > 0`;

const REFERRAL_REBATES = `
  ${INSERT}
  SELECT referred_by, 'referral_rebate', date, $3, amount, 'due'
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
    ]),

  referral_rebate: (tx, days) =>
    tx.query(REFERRAL_REBATES, [...days, COLLATERAL, REFERRAL_SHARE]),
};
