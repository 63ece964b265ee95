-- One row for each subaccount on Tare. Its fills are counted up to last_fill_id.
CREATE TABLE provider.accounts (
  account text PRIMARY KEY,
  last_fill_id bigint NOT NULL,
  last_fill_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Coins bought less coins sold, on Tare and by hedges that have ended.
CREATE TABLE provider.inventories (
  account text NOT NULL REFERENCES provider.accounts,
  symbol text NOT NULL,
  amount numeric NOT NULL,
  -- When the operator last said what it is.
  set_at timestamptz,
  PRIMARY KEY (account, symbol)
);

-- id is the client order id, and order_id the venue's own. Quantities are coins, and the price is the venue's.
CREATE TABLE provider.hedges (
  id text PRIMARY KEY,
  account text NOT NULL REFERENCES provider.accounts,
  symbol text NOT NULL,
  venue text NOT NULL,
  venue_symbol text NOT NULL,
  side text NOT NULL CHECK (side IN ('buy', 'sell')),
  quantity numeric NOT NULL,
  contract_size numeric NOT NULL,
  price numeric NOT NULL,
  created_at timestamptz NOT NULL,
  order_id text,
  -- Null until the outcome is known.
  filled numeric
);

CREATE UNIQUE INDEX one_open_hedge ON provider.hedges (account, symbol) WHERE filled IS NULL;
CREATE INDEX hedges_by_time ON provider.hedges (account, symbol, created_at);
CREATE INDEX hedges_by_order ON provider.hedges (order_id);
