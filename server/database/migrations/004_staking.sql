-- Up Migration

CREATE TABLE stake_changes (
  id bigint PRIMARY KEY,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  amount amount NOT NULL,
  staked_after amount NOT NULL,
  created_at timestamptz NOT NULL,
  available_at timestamptz,
  released_at timestamptz
);

CREATE INDEX stake_changes_by_user ON stake_changes (user_id, id);
CREATE INDEX unstakes_in_cooldown ON stake_changes (user_id) WHERE kind = 'unstake' AND released_at IS NULL;
CREATE INDEX stake_changes_by_time ON stake_changes (created_at);

-- The daily job adds these rows; the engine only pays them, setting status and paid_at.
CREATE TABLE rewards (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  date date NOT NULL,
  asset text NOT NULL,
  amount amount NOT NULL CHECK (amount > 0),
  status text NOT NULL CHECK (status IN ('due', 'under_review', 'paid', 'refused')),
  paid_at timestamptz,
  is_mailed boolean NOT NULL DEFAULT false, -- set in the transaction that queues its mail
  UNIQUE (user_id, date, kind)
);

CREATE INDEX unsettled_rewards ON rewards (status, id) WHERE status IN ('due', 'under_review');
CREATE INDEX due_rewards ON rewards (kind, id) WHERE status = 'due';
CREATE INDEX unmailed_rewards ON rewards (id) WHERE status = 'paid' AND NOT is_mailed;

-- Each user's fills, summed by UTC day, up to the fill that fill_totals_state names.
CREATE TABLE fill_totals (
  user_id uuid NOT NULL,
  date date NOT NULL,
  maker_notional amount NOT NULL,
  taker_notional amount NOT NULL,
  spot_notional amount NOT NULL,
  rebates amount NOT NULL,
  referred_fees amount NOT NULL, -- the fees of which the user's referrer has a share
  PRIMARY KEY (user_id, date)
) WITH (fillfactor = 80);

CREATE INDEX fill_totals_by_date ON fill_totals (date);

CREATE TABLE fill_totals_state (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  last_fill_id bigint NOT NULL
);

INSERT INTO fill_totals_state (last_fill_id) VALUES (0);

CREATE INDEX fills_by_id ON fills USING brin (id) WITH (autosummarize = on);

-- The last day for which the entries of each kind have been made.
CREATE TABLE reward_progress (
  kind text PRIMARY KEY,
  last_date date
);

INSERT INTO reward_progress (kind) VALUES ('staking'), ('trade_rebate'), ('referral_rebate');

-- An exact quotient, cut off at 8 decimals. The / operator would round it first.
CREATE FUNCTION divide_down(dividend numeric, divisor numeric) RETURNS numeric
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN div(dividend * 100000000, divisor) * 0.00000001;
