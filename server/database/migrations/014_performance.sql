-- Up Migration

-- Written in the engine's batches

-- Each market's prices at the end of each UTC day. `price` is what a coin is worth, so a perpetual has none.
CREATE TABLE day_prices (
  symbol text NOT NULL,
  date date NOT NULL,
  price amount,
  mark_price amount,
  is_estimate boolean NOT NULL, -- the engine was not running then, so they are the last that it knew
  PRIMARY KEY (symbol, date)
);

-- The first price that each coin ever had here.
CREATE TABLE first_prices (
  symbol text PRIMARY KEY,
  date date NOT NULL,
  price amount NOT NULL
);

-- A coin's price at the moment of a ledger row that is no trade.
CREATE TABLE ledger_prices (
  id bigint PRIMARY KEY,
  price amount NOT NULL
);

-- What a position's margin gained or lost without a fill. The ledger has it under the position's own account.
CREATE TABLE position_charges (
  id bigint NOT NULL,
  subaccount_id bigint NOT NULL,
  position_id bigint NOT NULL,
  created_at timestamptz NOT NULL,
  symbol text NOT NULL,
  cause text NOT NULL,
  amount amount NOT NULL,
  PRIMARY KEY (subaccount_id, id)
);

-- Account 3 is the insurance fund.
INSERT INTO position_charges
SELECT charge.id, subaccount_id, positions.id, charge.created_at, symbol, cause, change
FROM positions,
  LATERAL (
    SELECT *, -amount AS change FROM ledger WHERE from_account_id = positions.id
    UNION ALL
    SELECT *, amount FROM ledger WHERE to_account_id = positions.id
  ) AS charge
WHERE cause IN ('funding', 'interest') AND subaccount_id <> 3;

-- Release 1.0 made no fill for the part of a liquidated margin position that the fund took over.
INSERT INTO position_charges
SELECT closing_sequence, subaccount_id, id, liquidations.created_at, symbol, 'liquidation', -taken_over_margin
FROM liquidations JOIN positions ON id = position_id
WHERE taken_over_size > 0;

-- Worked out from those and the ledger. `server/features/performance/holding-days.js` explains the columns.

CREATE TABLE holding_days (
  account_id bigint NOT NULL,
  symbol text NOT NULL,
  date date NOT NULL,
  until date NOT NULL,
  quantity amount NOT NULL,
  cost amount NOT NULL,
  uncosted amount NOT NULL,
  size amount NOT NULL,
  entry_cost amount NOT NULL,
  margin amount NOT NULL,
  deposits amount NOT NULL,
  deposited amount NOT NULL,
  moved_in amount NOT NULL,
  unpriced amount NOT NULL,
  paid amount NOT NULL,
  fees amount NOT NULL,
  funding amount NOT NULL,
  interest amount NOT NULL,
  rewards amount NOT NULL,
  PRIMARY KEY (account_id, symbol, date)
) WITH (fillfactor = 80);

CREATE INDEX holding_days_by_end ON holding_days (account_id, until);
CREATE INDEX unpriced_holding_days ON holding_days (account_id) WHERE unpriced <> 0;

-- How far each user's records have been entered in holding_days.
CREATE TABLE holding_progress (
  user_id uuid PRIMARY KEY,
  last_id bigint NOT NULL,
  last_date date NOT NULL DEFAULT '-infinity'
);

-- On an exchange that ran before prices were kept: the first id and day that can be valued.
CREATE TABLE performance_start (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  first_id bigint NOT NULL,
  first_date date NOT NULL
);

-- The prices with which the exchange stopped open that day.
WITH stop AS (
  SELECT last_hour, (last_hour AT TIME ZONE 'UTC')::date AS date
  FROM (SELECT value FROM checkpoints WHERE name = 'settled_hour' OFFSET 0) AS settled,
    to_timestamp(value::bigint / 1000) AS last_hour
),
started AS (INSERT INTO performance_start (first_id, first_date) SELECT next_id, date FROM engine_state, stop),
opened AS (INSERT INTO checkpoints (name, value) SELECT 'open_day', to_char(date, 'YYYY-MM-DD') FROM stop)
INSERT INTO day_prices
SELECT symbol, date - 1,
  CASE
    WHEN type <> 'spot' THEN NULL
    WHEN sampled_at >= last_hour THEN mark_price
    ELSE coalesce(last_price, mark_price, listing_price)
  END,
  mark_price, true
FROM stop, instruments LEFT JOIN market_prices USING (symbol);

INSERT INTO first_prices SELECT symbol, date, price FROM day_prices WHERE price IS NOT NULL;

-- As `multiplyDown` of the rules: towards minus infinity, at 8 decimals.
CREATE FUNCTION multiply_down(a numeric, b numeric) RETURNS numeric
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN floor(a * b * 100000000) * 0.00000001;
