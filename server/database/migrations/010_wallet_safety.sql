-- Up Migration

-- Withdrawals

ALTER TABLE withdrawals
  ADD COLUMN custody_id text, -- its name at the custodian, which no restored backup can give out again
  ADD COLUMN internal boolean NOT NULL DEFAULT false, -- to an address of this exchange
  ADD COLUMN value_usd amount, -- when it was requested; null with no price
  ADD COLUMN reason_code text;

-- The custodian knows the earlier ones by their ids.
UPDATE withdrawals SET custody_id = id::text;
ALTER TABLE withdrawals ALTER COLUMN custody_id SET NOT NULL;
CREATE UNIQUE INDEX withdrawals_by_custody_id ON withdrawals (custody_id);

UPDATE withdrawals SET internal = true
WHERE status = 'pending' AND (network, address) IN (SELECT network, address FROM deposit_addresses);

-- Those of the last day count towards review.
UPDATE withdrawals
SET value_usd = CASE asset
  WHEN 'USDT' THEN amount
  ELSE (
    SELECT round(amount * greatest(last_price, index_price), 8) FROM market_prices
    WHERE symbol = 'SPOT_' || asset || '_USDT'
  )
END
WHERE created_at > (SELECT max(created_at) FROM withdrawals) - interval '24 hours';

-- A running total of value_usd. Only its growth between two moments means anything.
ALTER TABLE traders ADD COLUMN requested_usd amount NOT NULL DEFAULT 0;

-- The address book

CREATE TABLE saved_addresses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  network text NOT NULL,
  address text NOT NULL,
  memo text,
  created_at timestamptz NOT NULL,
  allowed_at timestamptz NOT NULL -- from when the allowlist lets withdrawals go there
);

CREATE UNIQUE INDEX saved_addresses_by_destination ON saved_addresses (user_id, network, address, coalesce(memo, ''));

-- A user's allowlist is on from when this row is made until it ends.
CREATE TABLE allowlists (
  user_id uuid PRIMARY KEY REFERENCES users,
  ends_at timestamptz
);

-- Rebate review

-- The spot volume with other customers who paid no fee and are not providers.
ALTER TABLE fill_totals ADD COLUMN fee_free_notional amount NOT NULL DEFAULT 0;
CREATE INDEX quoting_keys ON api_keys (user_id) WHERE 'quote' = ANY(scopes) AND ended_at IS NULL;

ALTER TABLE rewards ADD COLUMN review_reason text;
UPDATE rewards SET review_reason = 'large' WHERE status = 'under_review';
