// Values stored holdings at each day's closing prices, and at the live ones for a day that has not been closed.

import { OPEN_DAY } from "../../engine/index.js";
import { NO_MARKET } from "./booking.js";

// $1 are the accounts, $2 and $3 the period's first and last day, and $4 to $6 the live prices.
const HELD = `
  SELECT * FROM holding_days WHERE account_id = ANY($1) AND until >= $2 AND date <= $3`;

const FLOWS = `
  SELECT account_id, symbol, date, deposits, deposited, moved_in, paid, fees, funding, interest, rewards
  FROM held WHERE date >= $2
  UNION ALL
  SELECT account_id, symbol, date, worth, greatest(worth, 0), 0, 0, 0, 0, 0, 0
  FROM (
    SELECT account_id, symbol, sum(unpriced) AS unpriced FROM holding_days
    WHERE account_id = ANY($1) AND unpriced <> 0 GROUP BY 1, 2
  ) AS early
  JOIN first_prices USING (symbol), multiply_down(unpriced, price) AS worth
  WHERE date BETWEEN $2 AND $3`;

// A position is isolated: it loses its margin at most.
const valuesOn = (days) => `
  SELECT account_id, held.symbol, day AS date, is_estimate AND (quantity <> 0 OR size <> 0) AS is_estimate,
    CASE held.symbol WHEN '${NO_MARKET}' THEN quantity ELSE coalesce(multiply_down(quantity, price), 0) END
      + greatest(0, margin + coalesce(multiply_down(size, mark_price) - entry_cost, 0)) AS worth
  FROM held CROSS JOIN LATERAL (${days}) AS days (day)
  LEFT JOIN LATERAL (
    SELECT price, mark_price, is_estimate FROM day_prices WHERE symbol = held.symbol AND date = day
    UNION ALL
    SELECT ($5::numeric[])[place], ($6::numeric[])[place], false FROM array_position($4::text[], held.symbol) AS place
    WHERE day >= (SELECT value::date FROM checkpoints WHERE name = '${OPEN_DAY}')
  ) AS prices ON true`;

const EVERY_DAY = `
  SELECT since + generate_series(0, least(until - 1, $3) - since) FROM greatest(held.date, $2 - 1) AS since`;

const BOTH_ENDS = `
  SELECT day FROM (VALUES ($2 - 1), ($3)) AS ends (day) WHERE day >= held.date AND day < until`;

const DAYS = `
  WITH held AS (${HELD})
  SELECT date, coalesce(total_usd, 0) AS total_usd, coalesce(estimated, false) AS estimated,
    coalesce(deposits, 0) AS net_deposits_usd, coalesce(deposited, 0) AS deposited, coalesce(moved_in, 0) AS moved_in
  FROM (SELECT $2 + generate_series(-1, $3 - $2) AS date) AS days
  LEFT JOIN (
    SELECT date, sum(worth) AS total_usd, bool_or(is_estimate) AS estimated
    FROM (${valuesOn(EVERY_DAY)}) AS valued GROUP BY date
  ) AS totals USING (date)
  LEFT JOIN (
    SELECT date, sum(deposits) AS deposits, sum(deposited) AS deposited, sum(moved_in) AS moved_in
    FROM (${FLOWS}) AS flows GROUP BY date
  ) AS sums USING (date)
  ORDER BY date`;

const RESULTS = `
  WITH held AS (${HELD})
  SELECT account_id, symbol, coalesce(growth, 0) - coalesce(invested, 0) AS pnl_usd,
    coalesce(fees, 0) AS fees_usd, coalesce(funding, 0) AS funding_usd,
    coalesce(interest, 0) AS interest_usd, coalesce(rewards, 0) AS rewards_usd
  FROM (
    SELECT account_id, symbol, sum(CASE date WHEN $3 THEN worth ELSE -worth END) AS growth
    FROM (${valuesOn(BOTH_ENDS)}) AS valued GROUP BY 1, 2
  ) AS changes
  FULL JOIN (
    SELECT account_id, symbol, sum(deposits + paid) AS invested,
      sum(fees) AS fees, sum(funding) AS funding, sum(interest) AS interest, sum(rewards) AS rewards
    FROM (${FLOWS}) AS flows GROUP BY 1, 2
  ) AS sums USING (account_id, symbol)`;

const selectWith =
  (sql) =>
  async ({ db, markets }, { accountIds, from, to }) => {
    if (from > to) return [];

    const prices = markets.all().map((market) => market.prices);
    const live = ["symbol", "valuationPrice", "markPrice"].map((name) =>
      prices.map((ofMarket) => ofMarket[name]),
    );

    return db.rows(sql, [accountIds, from, to, ...live]);
  };

/** The value and the deposits of each day of a period, led by the day before it. */
export const selectDays = selectWith(DAYS);

/** What each holding made over a period. */
export const selectResults = selectWith(RESULTS);
