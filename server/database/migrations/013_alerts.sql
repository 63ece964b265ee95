-- Up Migration

-- Only alerts that wait. One that fires is deleted in the transaction of its notice.
CREATE TABLE price_alerts (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  symbol text NOT NULL, -- no foreign key, which would lock a row that the engine writes
  price amount NOT NULL,
  direction text NOT NULL CHECK (direction IN ('rising', 'falling')),
  from_fill_id bigint NOT NULL, -- the engine's next id when the alert was set
  created_at timestamptz NOT NULL
);

CREATE INDEX price_alerts_by_user ON price_alerts (user_id);
CREATE INDEX price_alerts_by_price ON price_alerts (symbol, direction, price);

-- For each market that has had an alert: no trade up to this one reaches an alert that still waits.
CREATE TABLE watched_trades (
  symbol text PRIMARY KEY,
  last_id bigint NOT NULL,
  last_ts timestamptz NOT NULL
);
