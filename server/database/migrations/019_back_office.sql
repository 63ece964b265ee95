-- Up Migration

-- Overview

CREATE TABLE operator_alerts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  subject text NOT NULL,
  text text NOT NULL,
  count integer NOT NULL DEFAULT 1,
  first_at timestamptz NOT NULL,
  last_at timestamptz NOT NULL,
  closed_at timestamptz,
  closed_by text
);

CREATE UNIQUE INDEX open_alerts_by_subject ON operator_alerts (subject) WHERE closed_at IS NULL;
CREATE INDEX open_alerts ON operator_alerts (id) WHERE closed_at IS NULL;

-- In USDT. The row whose symbol is empty has what belongs to no market, and the traders of all.
CREATE TABLE day_figures (
  date date NOT NULL,
  symbol text NOT NULL,
  volume amount NOT NULL DEFAULT 0,
  trades bigint NOT NULL DEFAULT 0,
  trading_fees amount NOT NULL DEFAULT 0,
  rebates amount NOT NULL DEFAULT 0,
  interest amount NOT NULL DEFAULT 0,
  withdrawal_fees amount NOT NULL DEFAULT 0,
  traders integer NOT NULL DEFAULT 0,
  sign_ups integer NOT NULL DEFAULT 0,
  PRIMARY KEY (date, symbol)
) WITH (fillfactor = 80);

CREATE INDEX days_with_sign_ups ON day_figures (date) WHERE symbol = '';

-- Who has been counted already. A day's rows go once a later day has some.
CREATE TABLE day_traders (
  date date NOT NULL,
  symbol text NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (date, symbol, user_id)
);

-- The engine's records up to this id are in day_figures.
CREATE TABLE figures_progress (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  last_id bigint NOT NULL
);

INSERT INTO figures_progress (last_id) VALUES (0);

-- Support

CREATE TABLE user_notes (
  user_id uuid NOT NULL REFERENCES users,
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  text text NOT NULL,
  operator text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE INDEX users_by_age ON users (created_at, id);
CREATE INDEX users_by_email_start ON users (email text_pattern_ops);
CREATE INDEX deposit_addresses_by_address ON deposit_addresses (lower(address), account_id);
CREATE INDEX deposits_by_hash ON deposits (lower(tx_hash));
CREATE INDEX withdrawals_by_hash ON withdrawals (lower(tx_hash));
CREATE INDEX withdrawals_by_address ON withdrawals (lower(address), user_id);
CREATE INDEX withdrawals_under_review ON withdrawals (id) WHERE under_review;

-- Identity

ALTER TABLE kyc_submissions
  DROP CONSTRAINT kyc_submissions_status_check,
  ADD CHECK (status IN ('pending', 'approved', 'rejected', 'revoked'));

-- Keyed digests, by which encrypted documents are found and compared.
CREATE TABLE identity_marks (
  submission_id bigint NOT NULL REFERENCES kyc_submissions,
  mark uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('name', 'person', 'photo')),
  user_id uuid NOT NULL,
  PRIMARY KEY (submission_id, mark)
);

CREATE INDEX identity_marks_by_mark ON identity_marks (mark, user_id);

-- The submissions below this id have yet to be marked under the key that `key_mark` stands for.
CREATE TABLE marking_progress (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  key_mark uuid,
  below_id bigint NOT NULL
);

INSERT INTO marking_progress (below_id) SELECT coalesce(max(id) + 1, 0) FROM kyc_submissions;

-- Announcements go to users in the order of their ids.

CREATE TABLE announcements (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  title text NOT NULL,
  text text NOT NULL,
  operator text NOT NULL,
  created_at timestamptz NOT NULL,
  last_user_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  delivered integer NOT NULL DEFAULT 0,
  finished_at timestamptz
);

-- Compliance

-- Written by the engine. The countries are null until the operator has decided on them.
CREATE TABLE compliance (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  revision bigint NOT NULL DEFAULT 0,
  blocked_countries jsonb,
  identity_before_deposits boolean NOT NULL DEFAULT false,
  identity_before_leverage boolean NOT NULL DEFAULT false
);

INSERT INTO compliance DEFAULT VALUES;

-- The users whom this revision affects have been put in standing_reviews.
CREATE TABLE compliance_progress (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  revision bigint NOT NULL
);

INSERT INTO compliance_progress (revision) VALUES (0);

-- The users whose country and identity the engine has yet to hear of, or to act on.
CREATE TABLE standing_reviews (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL
);

ALTER TABLE traders
  ADD COLUMN country text,
  ADD COLUMN is_verified boolean NOT NULL DEFAULT false,
  ADD COLUMN knows_of_block boolean NOT NULL DEFAULT false;

UPDATE traders SET country = users.country, is_verified = kyc_status = 'approved' FROM users WHERE id = user_id;

CREATE INDEX users_by_country ON users (country) WHERE closed_at IS NULL;

CREATE TABLE blocked_addresses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  address text NOT NULL,
  folded text COLLATE "C" GENERATED ALWAYS AS (lower(address COLLATE "C")) STORED UNIQUE,
  label text,
  operator text NOT NULL,
  created_at timestamptz NOT NULL
);
