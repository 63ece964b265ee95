-- Up Migration

ALTER TABLE users
  ADD COLUMN locked_at timestamptz,
  ADD COLUMN accepted_terms jsonb; -- which documents, when and from where
CREATE INDEX users_by_closing ON users (closed_at) WHERE closed_at IS NOT NULL;

ALTER TABLE signups
  ADD COLUMN accepted_terms jsonb,
  ADD COLUMN language text NOT NULL DEFAULT 'en';

ALTER TABLE mailed_codes DROP CONSTRAINT mailed_codes_purpose_check;

-- refresh_generation counts the refresh tokens issued. The one used last still works, and so do its successors.
ALTER TABLE sessions
  ADD COLUMN used_generation integer NOT NULL DEFAULT -1,
  ADD COLUMN first_successor integer NOT NULL DEFAULT 0;
UPDATE sessions SET used_generation = refresh_generation - 1, first_successor = refresh_generation
WHERE ended_at IS NULL;
CREATE INDEX sessions_by_refresh ON sessions (refreshed_at);

-- A secret that has been shown but not confirmed. Each device has its own, so none learns another's.
CREATE TABLE two_factor_setups (
  user_id uuid NOT NULL REFERENCES users,
  device_token_hash bytea NOT NULL,
  secret bytea NOT NULL, -- encrypted
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, device_token_hash)
);

-- IP addresses and ranges. With none, the key works from anywhere.
ALTER TABLE api_keys ADD COLUMN addresses text[] NOT NULL DEFAULT '{}';

CREATE TABLE security_events (
  user_id uuid NOT NULL REFERENCES users,
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  is_sign_in boolean NOT NULL,
  params jsonb NOT NULL,
  device text,
  address text,
  by_operator boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX security_changes ON security_events (user_id, id) WHERE NOT is_sign_in;

CREATE INDEX attempts_by_expiry ON attempts (expires_at);
CREATE INDEX mailed_codes_by_expiry ON mailed_codes (expires_at);
CREATE INDEX signups_by_expiry ON signups (expires_at);
CREATE INDEX spent_two_factor_codes_by_expiry ON spent_two_factor_codes (expires_at);
CREATE INDEX trusted_devices_by_expiry ON trusted_devices (expires_at);
