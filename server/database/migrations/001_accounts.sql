-- Up Migration

-- A row appears once its email is verified. A closed account keeps its history and frees its address.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  password_hash text NOT NULL,
  country text NOT NULL,
  referral_code text NOT NULL UNIQUE,
  referred_by uuid REFERENCES users,
  kyc_status text NOT NULL DEFAULT 'none'
    CHECK (kyc_status IN ('none', 'pending', 'approved', 'rejected')),
  onboarding_done boolean NOT NULL DEFAULT false,
  notifications jsonb NOT NULL,
  two_factor_enabled boolean NOT NULL DEFAULT false,
  two_factor_secret bytea, -- encrypted; set from the start of set-up
  withdrawals_held_until timestamptz,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX users_by_email ON users (email) WHERE closed_at IS NULL;
CREATE INDEX users_by_referrer ON users (referred_by) WHERE referred_by IS NOT NULL;

-- An address may have several: the mailed code proves the address, and the password picks the sign-up.
CREATE TABLE signups (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  password_hash text NOT NULL,
  country text NOT NULL,
  referred_by uuid REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX signups_by_email ON signups (email);

CREATE TABLE mailed_codes (
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('verify_email', 'reset_password')),
  code_digest bytea NOT NULL,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);

-- Wrong passwords, wrong 2FA codes and mails asked for. An expired row counts as zero.
CREATE TABLE attempts (
  kind text NOT NULL,
  subject text NOT NULL,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (kind, subject)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  device_name text,
  device_os text,
  device_token_hash bytea NOT NULL,
  rooted boolean NOT NULL,
  address text,
  refresh_generation integer NOT NULL DEFAULT 0,
  refreshed_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX sessions_by_user ON sessions (user_id) WHERE ended_at IS NULL;
CREATE INDEX sessions_by_end ON sessions (ended_at) WHERE ended_at IS NOT NULL;

-- Devices that have shown a 2FA code, and so sign in without one.
CREATE TABLE trusted_devices (
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, token_hash)
);

CREATE TABLE recovery_codes (
  user_id uuid NOT NULL REFERENCES users,
  code_digest bytea NOT NULL,
  PRIMARY KEY (user_id, code_digest)
);

CREATE TABLE spent_two_factor_codes (
  user_id uuid NOT NULL REFERENCES users,
  code_digest bytea NOT NULL,
  request_digest bytea, -- of the idempotent request that may repeat the code
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code_digest)
);

CREATE TABLE api_keys (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  subaccount_id bigint NOT NULL,
  name text NOT NULL,
  scopes text[] NOT NULL CHECK (scopes <@ ARRAY['read', 'trade', 'quote', 'index']),
  secret_hash bytea NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz,
  ended_at timestamptz
);
CREATE INDEX api_keys_by_user ON api_keys (user_id) WHERE ended_at IS NULL;
CREATE INDEX api_keys_by_end ON api_keys (ended_at) WHERE ended_at IS NOT NULL;

CREATE TABLE kyc_submissions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  document_type text NOT NULL,
  person bytea NOT NULL, -- encrypted legal name and date of birth
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  rejection_reason text,
  submitted_at timestamptz NOT NULL,
  reviewed_by text,
  reviewed_at timestamptz
);
CREATE INDEX kyc_submissions_by_user ON kyc_submissions (user_id, id);
CREATE INDEX kyc_submissions_by_status ON kyc_submissions (status, id);

CREATE TABLE kyc_photos (
  submission_id bigint NOT NULL REFERENCES kyc_submissions,
  kind text NOT NULL,
  image bytea NOT NULL, -- encrypted
  PRIMARY KEY (submission_id, kind)
);

-- A row is deleted once the SMTP server has taken it.
CREATE TABLE mail_outbox (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  bulk boolean NOT NULL DEFAULT false, -- waits behind codes and security mail
  attempts integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL
);
CREATE INDEX mail_outbox_by_turn ON mail_outbox (bulk, due_at, id);

CREATE TABLE operators (
  name text PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE operator_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  operator text NOT NULL,
  action text NOT NULL,
  input json,
  outcome text NOT NULL DEFAULT 'unknown', -- then 'done' or the refusal's code
  created_at timestamptz NOT NULL
);
