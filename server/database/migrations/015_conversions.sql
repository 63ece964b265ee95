-- Up Migration

-- A summary for its user. The money moves in the fills of its orders.
CREATE TABLE conversions (
  id bigint NOT NULL,
  user_id uuid NOT NULL,
  subaccount_id bigint NOT NULL,
  from_asset text NOT NULL,
  to_asset text NOT NULL,
  spent amount NOT NULL,
  received amount NOT NULL,
  leftover amount NOT NULL,
  fee amount NOT NULL,
  sell_order_id bigint,
  buy_order_id bigint,
  recurring_buy_id bigint,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (subaccount_id, id)
);

CREATE INDEX conversions_by_recurring_buy ON conversions (recurring_buy_id, created_at)
  WHERE recurring_buy_id IS NOT NULL;

CREATE TABLE recurring_buys (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  subaccount_id bigint NOT NULL, -- no foreign key, which would lock a row that the engine writes
  asset text NOT NULL,
  amount amount NOT NULL, -- in USDT
  frequency text NOT NULL CHECK (frequency IN ('daily', 'weekly', 'monthly')),
  paused boolean NOT NULL DEFAULT false,
  due_at timestamptz NOT NULL, -- of the buy that is neither made nor skipped yet
  try_at timestamptz NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  last_outcome text CHECK (last_outcome IN ('made', 'skipped')),
  last_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE INDEX recurring_buys_by_user ON recurring_buys (user_id);
CREATE INDEX recurring_buys_by_time ON recurring_buys (try_at);
