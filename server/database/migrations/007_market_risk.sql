-- Up Migration

ALTER TABLE instruments
  ADD delist_at timestamptz,
  ADD settlement_price amount;

-- What a market has begun and not finished, and what it has cost the insurance fund in the last day.
CREATE TABLE market_risks (
  symbol text PRIMARY KEY,
  breaches jsonb NOT NULL,
  charges jsonb NOT NULL,
  funding_in_clearing amount NOT NULL,
  losses jsonb NOT NULL,
  reopens_at timestamptz,
  index_sum amount NOT NULL,
  index_summed_to timestamptz,
  announcement text,
  announced_to bigint NOT NULL,
  former_tick_size amount,
  former_lot_size amount,
  is_winding_up boolean NOT NULL,
  suspended_from timestamptz
);

ALTER TABLE positions
  -- The last hour whose funding or interest it has paid.
  ADD carried_to timestamptz,
  -- The engine's counter at its last change. Only a later mark can liquidate it.
  ADD changed_sequence bigint NOT NULL DEFAULT 0,
  -- Of the insurance fund's: whether the mark had passed the bankruptcy price when it was taken over.
  ADD after_gap boolean NOT NULL DEFAULT false;

-- Account 3 is the insurance fund. What it holds already, the book has refused once.
UPDATE positions SET after_gap = true WHERE subaccount_id = 3 AND closing_sequence IS NULL;

-- The users, such as providers, whose cap the operator has raised. Null is the usual cap.
CREATE TABLE position_caps (
  user_id uuid PRIMARY KEY,
  cap amount
);

-- The fund's USDT at the end of each day on which it changed.
CREATE TABLE insurance_days (
  date date PRIMARY KEY,
  balance amount NOT NULL
);

INSERT INTO insurance_days (date, balance)
SELECT date, sum(sum(change)) OVER (ORDER BY date)
FROM (
  SELECT (created_at AT TIME ZONE 'UTC')::date AS date,
         CASE to_account_id WHEN 3 THEN amount ELSE -amount END AS change
  FROM ledger WHERE 3 IN (from_account_id, to_account_id) AND asset = 'USDT'
) changes
GROUP BY date;
