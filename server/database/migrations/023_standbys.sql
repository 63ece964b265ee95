-- Up Migration

-- When a standby last said that it was there, and when one last said that it was warm.
CREATE TABLE standby_watch (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  present_at timestamptz NOT NULL DEFAULT '-infinity',
  warm_at timestamptz NOT NULL DEFAULT '-infinity'
);

INSERT INTO standby_watch DEFAULT VALUES;

-- The keys of the rows that recent batches wrote, for standbys. It is a ring, in which a batch replaces an old one.
CREATE TABLE batch_keys (
  slot bigint PRIMARY KEY,
  sequence bigint NOT NULL,
  lease_id uuid NOT NULL,
  keys text NOT NULL
);
