-- Up Migration

-- `secret` makes the salts and splits, and is erased with the trees.
CREATE TABLE solvency_snapshots (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  taken_at timestamptz NOT NULL,
  next_id bigint NOT NULL,
  marks jsonb NOT NULL,
  insurance_balance amount NOT NULL,
  insurance_paid amount NOT NULL,
  insurance_paid_lately amount NOT NULL,
  secret text,
  is_published boolean NOT NULL DEFAULT false
);

CREATE TABLE solvency_totals (
  snapshot_id bigint NOT NULL REFERENCES solvency_snapshots ON DELETE CASCADE,
  asset text NOT NULL,
  liabilities amount NOT NULL,
  reserves amount NOT NULL,
  in_flight amount NOT NULL,
  root text NOT NULL,
  PRIMARY KEY (snapshot_id, asset)
);

-- Only the newest snapshot keeps its rows in the next two tables. They are written by the million, so go without
-- foreign keys.

-- A holding is two leaves of its asset's tree.
CREATE TABLE solvency_holdings (
  snapshot_id bigint NOT NULL,
  user_id uuid NOT NULL,
  even_place integer NOT NULL,
  odd_place integer NOT NULL,
  asset text NOT NULL,
  owner bytea NOT NULL,
  amount amount NOT NULL CHECK (amount > 0),
  in_positions amount NOT NULL,
  PRIMARY KEY (snapshot_id, user_id, asset)
);

-- Up to 16 neighbouring nodes of every fourth level. Tier 0 is the leaves.
CREATE TABLE solvency_tiles (
  snapshot_id bigint NOT NULL,
  tier integer NOT NULL,
  place integer NOT NULL,
  asset text NOT NULL,
  nodes bytea NOT NULL,
  PRIMARY KEY (snapshot_id, asset, tier, place)
);

-- A liquidity provider's public name, and when they were first allowed to quote.
CREATE TABLE providers (
  user_id uuid PRIMARY KEY REFERENCES users,
  name text,
  quotes_since timestamptz
);

INSERT INTO providers (user_id, quotes_since)
SELECT user_id, min(created_at) FROM api_keys WHERE 'quote' = ANY (scopes) GROUP BY user_id;
