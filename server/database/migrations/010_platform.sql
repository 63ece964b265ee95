-- Up Migration

CREATE TABLE keyring (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  sealed bytea NOT NULL, -- with ENCRYPTION_KEY
  needs_resealing boolean NOT NULL DEFAULT false
);

CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);
CREATE INDEX closed_users ON users (closed_at) WHERE closed_at IS NOT NULL;
