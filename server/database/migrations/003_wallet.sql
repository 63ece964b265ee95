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

-- Written by the engine

CREATE TABLE deposits (
  id bigint PRIMARY KEY,
  user_id uuid,
  account_id bigint,
  asset text NOT NULL,
  network text NOT NULL,
  address text NOT NULL,
  memo text,
  tx_hash text NOT NULL,
  output_index integer NOT NULL,
  amount amount NOT NULL,
  confirmations integer,
  status text NOT NULL,
  reason text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  is_mailed boolean NOT NULL DEFAULT false, -- set in the transaction that queues its mail
  UNIQUE (network, tx_hash, output_index)
);

CREATE INDEX deposits_by_user ON deposits (user_id, id);
CREATE INDEX deposits_by_account ON deposits (account_id, id);
CREATE INDEX deposits_by_asset ON deposits (user_id, asset, id);
CREATE INDEX deposits_in_suspense ON deposits (id) WHERE status = 'held';
CREATE INDEX unmailed_deposits ON deposits (id) WHERE status = 'completed' AND NOT is_mailed;

CREATE TABLE withdrawals (
  id bigint PRIMARY KEY,
  user_id uuid NOT NULL,
  subaccount_id bigint NOT NULL,
  asset text NOT NULL,
  network text NOT NULL,
  address text NOT NULL,
  memo text,
  amount amount NOT NULL,
  fee amount NOT NULL,
  free boolean NOT NULL,
  status text NOT NULL,
  under_review boolean NOT NULL,
  tx_hash text,
  reason text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  is_mailed boolean NOT NULL DEFAULT false -- set in the transaction that queues its mail
);

CREATE INDEX withdrawals_by_user ON withdrawals (user_id, id);
CREATE INDEX unfinished_withdrawals ON withdrawals (id) WHERE status IN ('pending', 'processing');
CREATE INDEX withdrawals_by_subaccount ON withdrawals (subaccount_id, id);
CREATE INDEX withdrawals_by_asset ON withdrawals (user_id, asset, id);
CREATE INDEX withdrawals_by_time ON withdrawals (user_id, created_at);
CREATE INDEX completed_withdrawals ON withdrawals (user_id, network, id) WHERE status = 'completed';
CREATE INDEX unmailed_withdrawals ON withdrawals (id) WHERE status IN ('completed', 'failed') AND NOT is_mailed;

CREATE TABLE transfers (
  id bigint NOT NULL,
  user_id uuid NOT NULL,
  from_subaccount_id bigint NOT NULL,
  to_subaccount_id bigint NOT NULL,
  asset text NOT NULL,
  amount amount NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE INDEX transfers_by_payer ON transfers (from_subaccount_id);
CREATE INDEX transfers_by_payee ON transfers (to_subaccount_id);
CREATE INDEX transfers_by_asset ON transfers (user_id, asset, id);
