-- Up Migration

-- The engine writes these tables, a batch at a time, and is rebuilt from them. It numbers their rows from one
-- counter and keeps their references whole, so the busy ones go without foreign keys.

CREATE DOMAIN amount AS numeric CHECK (VALUE <> 'NaN');

-- Every batch advances this row in its own statement, which fences out a stale writer.
CREATE TABLE engine_state (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  epoch bigint NOT NULL,
  sequence bigint NOT NULL,
  next_id bigint NOT NULL
);

-- Lower ids are kept for house accounts.
INSERT INTO engine_state (epoch, sequence, next_id) VALUES (0, 0, 1000);

CREATE TABLE cursors (
  name text PRIMARY KEY,
  value text NOT NULL
);

CREATE TABLE settings (
  name text PRIMARY KEY,
  value amount NOT NULL
);

-- What a user or, with no user, the operator has yet to be told by mail.
CREATE TABLE notices (
  id bigint PRIMARY KEY,
  user_id uuid,
  kind text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);

-- Markets

CREATE TABLE instruments (
  symbol text PRIMARY KEY,
  type text NOT NULL,
  base text NOT NULL,
  quote text NOT NULL,
  tick_size amount NOT NULL,
  lot_size amount NOT NULL,
  min_notional amount NOT NULL,
  max_leverage integer NOT NULL,
  max_position_size amount,
  listing_price amount,
  status text NOT NULL
);

CREATE TABLE market_prices (
  symbol text PRIMARY KEY,
  last_price amount,
  index_price amount,
  mark_price amount,
  premium_sum amount NOT NULL,
  premium_samples integer NOT NULL,
  sampled_at timestamptz
);

CREATE TABLE fundings (
  id bigint NOT NULL,
  symbol text NOT NULL,
  rate amount NOT NULL,
  mark_price amount NOT NULL,
  funded_at timestamptz NOT NULL,
  PRIMARY KEY (symbol, id)
);

-- Accounts. An account id is that of a subaccount, a position, a user's stake or a house account.

CREATE TABLE traders (
  user_id uuid PRIMARY KEY,
  stake_account_id bigint NOT NULL,
  staked amount NOT NULL,
  unstaking amount NOT NULL,
  unstake_available_at timestamptz,
  frozen boolean NOT NULL,
  free_withdrawal_day date,
  free_withdrawals_used integer NOT NULL,
  closed_at timestamptz
);

CREATE TABLE subaccounts (
  id bigint PRIMARY KEY,
  user_id uuid NOT NULL,
  name text NOT NULL,
  is_main boolean NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE INDEX subaccounts_by_user ON subaccounts (user_id);

CREATE TABLE balances (
  account_id bigint NOT NULL,
  asset text NOT NULL,
  available amount NOT NULL,
  locked amount NOT NULL,
  PRIMARY KEY (account_id, asset)
) WITH (fillfactor = 50);

-- A row is both entries of one movement: the debit of one account and the credit of another.
CREATE TABLE ledger (
  id bigint NOT NULL,
  from_account_id bigint NOT NULL,
  to_account_id bigint NOT NULL,
  reference_id bigint NOT NULL,
  created_at timestamptz NOT NULL,
  asset text NOT NULL,
  amount amount NOT NULL CHECK (amount > 0),
  cause text NOT NULL,
  PRIMARY KEY (from_account_id, id)
);

CREATE INDEX ledger_by_payee ON ledger (to_account_id, id);

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only';
END
$$;

CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();

-- Trading

CREATE TABLE orders (
  id bigint PRIMARY KEY,
  subaccount_id bigint NOT NULL,
  position_id bigint,
  priority bigint NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  triggered_at timestamptz,
  leverage integer NOT NULL,
  reduce_only boolean NOT NULL,
  symbol text NOT NULL,
  mode text NOT NULL,
  side text NOT NULL,
  type text NOT NULL,
  time_in_force text NOT NULL,
  price amount,
  trigger_price amount,
  trigger_direction text,
  trail_delta amount,
  peak_price amount,
  quantity amount NOT NULL,
  filled_qty amount NOT NULL,
  filled_notional amount NOT NULL,
  fee amount NOT NULL,
  hold amount NOT NULL,
  loan_hold amount NOT NULL,
  status text NOT NULL,
  reason_code text,
  reason text,
  origin text NOT NULL,
  client_order_id text,
  is_open boolean GENERATED ALWAYS AS (status IN ('new', 'triggered', 'partially_filled')) STORED
);

CREATE INDEX open_orders ON orders (subaccount_id, id) WHERE is_open;
CREATE INDEX closed_orders ON orders (subaccount_id, id) WHERE NOT is_open;

-- The takers' fills are also the public trades.
CREATE TABLE fills (
  id bigint NOT NULL,
  order_id bigint NOT NULL,
  subaccount_id bigint NOT NULL,
  ts timestamptz NOT NULL,
  symbol text NOT NULL,
  mode text NOT NULL,
  side text NOT NULL,
  liquidity text NOT NULL,
  price amount NOT NULL,
  qty amount NOT NULL,
  fee amount NOT NULL,
  fee_asset text NOT NULL,
  rebate amount NOT NULL,
  realized_pnl amount NOT NULL,
  PRIMARY KEY (subaccount_id, id)
);

CREATE INDEX fills_by_order ON fills (order_id);
CREATE INDEX public_trades ON fills (symbol, ts, id) WHERE liquidity = 'taker';
CREATE INDEX fills_by_time ON fills USING brin (ts);

CREATE TABLE positions (
  id bigint PRIMARY KEY,
  subaccount_id bigint NOT NULL,
  symbol text NOT NULL,
  mode text NOT NULL,
  side text NOT NULL,
  size amount NOT NULL,
  cost amount NOT NULL,
  entry_price amount NOT NULL,
  margin amount NOT NULL,
  leverage integer NOT NULL,
  liquidation_price amount,
  loan amount NOT NULL,
  closed_size amount NOT NULL,
  closed_notional amount NOT NULL,
  realized_pnl amount NOT NULL,
  fees_paid amount NOT NULL,
  funding_paid amount NOT NULL,
  interest_paid amount NOT NULL,
  warned boolean NOT NULL,
  status text NOT NULL,
  -- Null while it is open; afterwards its place in the history.
  closing_sequence bigint,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
) WITH (fillfactor = 80);

CREATE INDEX positions_by_subaccount ON positions (subaccount_id, closing_sequence);
CREATE INDEX open_positions ON positions (id) WHERE closing_sequence IS NULL;

CREATE TABLE liquidations (
  position_id bigint PRIMARY KEY,
  order_id bigint NOT NULL,
  size amount NOT NULL,
  entry_price amount NOT NULL,
  margin amount NOT NULL,
  liquidation_price amount,
  mark_price amount NOT NULL,
  index_price amount NOT NULL,
  index_sources jsonb NOT NULL,
  trading_loss amount NOT NULL,
  to_insurance amount NOT NULL,
  taken_over_size amount NOT NULL,
  taken_over_margin amount NOT NULL,
  created_at timestamptz NOT NULL
);

-- Beside the engine

-- Written in the batch of their effect. The id is a hash of the user and the key, the fingerprint one of the request.
CREATE TABLE idempotency_keys (
  id uuid PRIMARY KEY,
  fingerprint uuid NOT NULL,
  created_at timestamptz NOT NULL,
  result text NOT NULL
);

-- Written in the batch of their trades. A period without trades has no row.
CREATE TABLE candles (
  symbol text NOT NULL,
  minutes integer NOT NULL,
  time timestamptz NOT NULL,
  open amount NOT NULL,
  high amount NOT NULL,
  low amount NOT NULL,
  close amount NOT NULL,
  volume amount NOT NULL,
  quote_volume amount NOT NULL,
  PRIMARY KEY (symbol, minutes, time)
) WITH (fillfactor = 80);

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users,
  symbol text NOT NULL REFERENCES instruments,
  PRIMARY KEY (user_id, symbol)
);

-- Fills before this time have been mailed to the users who want them.
CREATE TABLE fill_digests (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  mailed_until timestamptz NOT NULL
);

INSERT INTO fill_digests (mailed_until) VALUES ('epoch');
