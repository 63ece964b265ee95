-- Up Migration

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
