-- Up Migration

-- An entry has `take_profit` and `stop_loss`, and then the position that it gave them to. Its stops have `entry_id`.
ALTER TABLE orders
  ADD COLUMN take_profit amount,
  ADD COLUMN stop_loss amount,
  ADD COLUMN armed_position_id bigint,
  ADD COLUMN entry_id bigint;

-- The `wanted` limits apply from `loosens_at`. Without that time they equal those in force.
CREATE TABLE personal_limits (
  subaccount_id bigint PRIMARY KEY,
  daily_loss amount,
  max_leverage integer,
  wanted_daily_loss amount,
  wanted_max_leverage integer,
  loosens_at timestamptz,
  locked_until timestamptz
);

-- Its net result before the day of `updated_at`, if it had one.
ALTER TABLE positions ADD COLUMN earlier_result amount;

UPDATE positions SET earlier_result = realized_pnl - fees_paid - funding_paid - interest_paid
WHERE closing_sequence IS NULL;

-- What the positions that ended on `day` made or lost on that day.
CREATE TABLE closed_results (
  subaccount_id bigint PRIMARY KEY,
  day timestamptz NOT NULL,
  result amount NOT NULL
) WITH (fillfactor = 80);

CREATE INDEX closed_orders_by_market ON orders (subaccount_id, symbol, side, updated_at, id) WHERE NOT is_open;
CREATE INDEX fills_by_market ON fills (subaccount_id, symbol, side, ts, id);
CREATE INDEX closed_positions_by_market ON positions (subaccount_id, symbol, side, updated_at, closing_sequence)
  WHERE closing_sequence IS NOT NULL;
CREATE INDEX funding_payments ON ledger (reference_id, id) WHERE cause = 'funding';
