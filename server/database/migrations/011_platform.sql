-- Up Migration

CREATE TABLE keyring (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  sealed bytea NOT NULL, -- with ENCRYPTION_KEY
  needs_resealing boolean NOT NULL DEFAULT false
);

-- How many of the keyring's keys the digest has been through.
ALTER TABLE recovery_codes ADD COLUMN key_count smallint NOT NULL DEFAULT 1;

CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);
