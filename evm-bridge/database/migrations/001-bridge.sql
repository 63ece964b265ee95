-- Addresses and hashes are in lower case. Amounts are in the asset's smallest unit, unless they are text.

CREATE TABLE evm_bridge.networks (
  network text PRIMARY KEY,
  wallet text NOT NULL,
  gas_account text NOT NULL,
  -- Each asset that was ever listed, with its contract.
  contracts jsonb NOT NULL,
  -- Each reason why nothing new is sent until an operator resumes.
  halts text[] NOT NULL DEFAULT '{}',
  problems text[] NOT NULL DEFAULT '{}',
  passed_at timestamptz
);

CREATE TABLE evm_bridge.addresses (
  address text PRIMARY KEY,
  id text NOT NULL UNIQUE
);

CREATE TABLE evm_bridge.spare_addresses (
  network text NOT NULL,
  address text NOT NULL,
  PRIMARY KEY (network, address)
);
CREATE INDEX ON evm_bridge.spare_addresses (address);

-- The blocks that concern us, and the last of each batch. A network's first row has no hash: it is where reading began.
CREATE TABLE evm_bridge.blocks (
  network text NOT NULL,
  number bigint NOT NULL,
  hash text,
  time_seconds bigint NOT NULL,
  is_final boolean NOT NULL,
  -- The balances that the block left and, once it is final, the holdings that these replaced.
  readings jsonb NOT NULL DEFAULT '[]',
  replaced jsonb NOT NULL DEFAULT '[]',
  PRIMARY KEY (network, number)
);
CREATE INDEX ON evm_bridge.blocks (network, number) WHERE NOT is_final;

-- As of the newest final block. What a balance of the network's own coin has above `booked` is gas.
CREATE TABLE evm_bridge.holdings (
  network text NOT NULL,
  address text NOT NULL,
  asset text NOT NULL,
  booked numeric NOT NULL,
  balance numeric NOT NULL,
  coins numeric GENERATED ALWAYS AS (least(booked, balance)) STORED,
  read_at timestamptz NOT NULL DEFAULT now(),
  sweep_after timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (network, address, asset)
);
CREATE INDEX ON evm_bridge.holdings (network, asset, coins);

CREATE TABLE evm_bridge.deposits (
  network text NOT NULL,
  tx_hash text NOT NULL,
  address text NOT NULL,
  asset text NOT NULL,
  -- Counts the transaction's transfers of this asset to this address.
  ordinal integer NOT NULL,
  output_index integer NOT NULL,
  amount text NOT NULL,
  block_number bigint NOT NULL,
  -- As last reported.
  confirmations integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'pending',
  PRIMARY KEY (network, tx_hash, address, asset, ordinal),
  UNIQUE (network, tx_hash, output_index)
);
CREATE INDEX ON evm_bridge.deposits (network, block_number);
CREATE INDEX ON evm_bridge.deposits (network) WHERE status = 'pending';

CREATE TABLE evm_bridge.withdrawals (
  id text PRIMARY KEY,
  network text NOT NULL,
  request jsonb NOT NULL,
  status text NOT NULL DEFAULT 'processing',
  tx_hash text,
  -- Set only while it waits to be signed.
  due_at timestamptz DEFAULT now(),
  problem text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON evm_bridge.withdrawals (network, due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON evm_bridge.withdrawals (network) WHERE status = 'processing';

-- One row a nonce, with the newest version that was signed for it. `amount` is of customers' coins.
CREATE TABLE evm_bridge.transactions (
  network text NOT NULL,
  sender text NOT NULL,
  nonce bigint NOT NULL,
  purpose text NOT NULL,
  withdrawal_id text REFERENCES evm_bridge.withdrawals,
  asset text NOT NULL,
  amount numeric NOT NULL,
  target text NOT NULL,
  value numeric NOT NULL,
  data text NOT NULL,
  gas numeric NOT NULL,
  max_fee_per_gas numeric NOT NULL,
  max_priority_fee_per_gas numeric NOT NULL,
  max_cost numeric NOT NULL,
  raw text NOT NULL,
  signed_at timestamptz NOT NULL DEFAULT now(),
  -- A void one must no longer pay. It is cancelled once `raw` is an empty transaction with its nonce.
  is_void boolean NOT NULL DEFAULT false,
  is_cancelled boolean NOT NULL DEFAULT false,
  block_number bigint,
  mined_hash text,
  outcome text,
  is_final boolean NOT NULL DEFAULT false,
  PRIMARY KEY (network, sender, nonce)
);
CREATE UNIQUE INDEX ON evm_bridge.transactions (withdrawal_id) WHERE NOT is_void;
CREATE INDEX ON evm_bridge.transactions (network, sender) WHERE NOT is_final;
CREATE INDEX ON evm_bridge.transactions (network, block_number);
CREATE INDEX ON evm_bridge.transactions (network, target) WHERE outcome = 'refused';

-- The ids are random, so that a restored backup gives none out again.
CREATE TABLE evm_bridge.events (
  position bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  id text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  type text NOT NULL,
  data jsonb NOT NULL
);
