-- Up Migration

CREATE TABLE assets (
  asset text PRIMARY KEY,
  name text NOT NULL,
  withdrawals_paused boolean NOT NULL DEFAULT false
);

CREATE TABLE asset_networks (
  asset text NOT NULL REFERENCES assets,
  network text NOT NULL,
  withdrawal_fee amount NOT NULL,
  min_withdrawal amount NOT NULL,
  needs_memo boolean NOT NULL,
  contract text,
  decimals integer NOT NULL,
  confirmations integer NOT NULL,
  PRIMARY KEY (asset, network)
);

-- Custody

CREATE TABLE deposit_addresses (
  account_id bigint NOT NULL, -- a subaccount or a house account
  asset text NOT NULL,
  network text NOT NULL,
  address text NOT NULL,
  memo text,
  PRIMARY KEY (account_id, asset, network)
);

CREATE UNIQUE INDEX deposit_addresses_by_destination ON deposit_addresses (network, address, coalesce(memo, ''));

CREATE TABLE withdrawal_attempts (
  withdrawal_id bigint PRIMARY KEY,
  count integer NOT NULL,
  retry_at timestamptz -- null once the custodian has answered
);

-- Events that could not be applied. The content is text because jsonb refuses some JSON.
CREATE TABLE unusable_custody_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  content text NOT NULL,
  problem text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX unusable_custody_events_by_content ON unusable_custody_events (md5(content));

-- The last reconciliation.
CREATE TABLE custody_balances (
  asset text PRIMARY KEY,
  owed amount NOT NULL,
  in_flight amount NOT NULL,
  held amount NOT NULL,
  shortfall amount GENERATED ALWAYS AS (greatest(0, owed - in_flight - held)) STORED,
  checked_at timestamptz NOT NULL
);

-- Histories

CREATE INDEX deposits_by_account ON deposits (account_id, id);
CREATE INDEX deposits_by_asset ON deposits (user_id, asset, id);
CREATE INDEX deposits_in_suspense ON deposits (id) WHERE status = 'held';
CREATE INDEX withdrawals_by_subaccount ON withdrawals (subaccount_id, id);
CREATE INDEX withdrawals_by_asset ON withdrawals (user_id, asset, id);
CREATE INDEX withdrawals_by_time ON withdrawals (user_id, created_at);
CREATE INDEX completed_withdrawals ON withdrawals (user_id, network, id) WHERE status = 'completed';
CREATE INDEX transfers_by_payer ON transfers (from_subaccount_id);
CREATE INDEX transfers_by_payee ON transfers (to_subaccount_id);
CREATE INDEX transfers_by_asset ON transfers (user_id, asset, id);

-- Staking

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

CREATE INDEX stake_changes_by_time ON stake_changes (created_at);
CREATE INDEX due_rewards ON rewards (kind, id) WHERE status = 'due';

-- An exact quotient, cut off at 8 decimals. The / operator would round it first.
CREATE FUNCTION divide_down(dividend numeric, divisor numeric) RETURNS numeric
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN div(dividend * 100000000, divisor) * 0.00000001;
