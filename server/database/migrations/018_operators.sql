-- An operator is a token, or a person with an email. Every token so far could do everything.
ALTER TABLE operators
  ALTER token_hash DROP NOT NULL,
  ADD id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  ADD roles text[] NOT NULL DEFAULT '{owner}',
  ADD tied_to text[] NOT NULL DEFAULT '{}', -- the operators who may know this one's credentials
  ADD expires_at timestamptz, -- of a token, or of an invitation
  ADD email text,
  ADD invitation_hash bytea UNIQUE,
  ADD password_hash text,
  ADD two_factor_secret bytea,
  ADD last_code_step bigint NOT NULL DEFAULT 0,
  ADD CHECK ((email IS NULL) <> (token_hash IS NULL));

ALTER TABLE operators
  ALTER roles DROP DEFAULT,
  ADD maker_id uuid REFERENCES operators (id) ON DELETE CASCADE; -- of a token that another operator made

CREATE UNIQUE INDEX people_by_name ON operators (lower(name)) WHERE email IS NOT NULL;

CREATE TABLE operator_sessions (
  secret_hash bytea PRIMARY KEY, -- of the cookie and the header together
  operator_id uuid NOT NULL REFERENCES operators (id) ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  used_at timestamptz NOT NULL
);

CREATE TABLE approvals (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  route text NOT NULL,
  input jsonb NOT NULL,
  roles text[] NOT NULL,
  kind text NOT NULL,
  summary text NOT NULL,
  params jsonb NOT NULL,
  user_id uuid,
  maker_id uuid NOT NULL,
  requested_by text NOT NULL,
  party text[] NOT NULL, -- the maker, and those that the maker is tied to
  engine_key uuid NOT NULL DEFAULT gen_random_uuid(),
  status text NOT NULL DEFAULT 'waiting',
  is_announced boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  decided_by text,
  decided_at timestamptz,
  failure text
);

CREATE INDEX approvals_by_status ON approvals (status, id);
CREATE UNIQUE INDEX approvals_waiting ON approvals (route, md5(params::text)) WHERE status = 'waiting';

-- An entry is never changed, so a write's outcome is a second entry that concludes the first.
ALTER TABLE operator_actions
  ALTER id DROP IDENTITY,
  ADD user_id uuid,
  ADD address text,
  ADD concludes bigint,
  ADD digest bytea; -- of this entry and the digest of the one before

CREATE TABLE operator_log_end (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  id bigint NOT NULL,
  digest bytea NOT NULL
);

CREATE FUNCTION operator_action_digest(before bytea, entry operator_actions) RETURNS bytea LANGUAGE sql AS $$
  SELECT sha256(before || convert_to(jsonb_build_array(
    entry.id, entry.operator, entry.action, entry.input::text, entry.outcome,
    entry.user_id, entry.address, entry.concludes, (extract(epoch FROM entry.created_at) * 1000000)::bigint
  )::text, 'UTF8'))
$$;

DO $$
DECLARE
  entry operator_actions;
  last_id bigint := 0;
  last_digest bytea := '';
BEGIN
  FOR entry IN SELECT * FROM operator_actions ORDER BY id LOOP
    last_id := entry.id;
    last_digest := operator_action_digest(last_digest, entry);
    UPDATE operator_actions SET digest = last_digest WHERE id = last_id;
  END LOOP;
  INSERT INTO operator_log_end (id, digest) VALUES (last_id, last_digest);
END $$;

CREATE INDEX operator_actions_by_time ON operator_actions (created_at, id);
CREATE INDEX operator_actions_by_operator ON operator_actions (operator, created_at, id);
CREATE INDEX operator_actions_by_user ON operator_actions (user_id, created_at, id) WHERE user_id IS NOT NULL;
CREATE UNIQUE INDEX operator_actions_concluded ON operator_actions (concludes) WHERE concludes IS NOT NULL;

CREATE FUNCTION chain_operator_action() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT id + 1, digest INTO STRICT NEW.id, NEW.digest FROM operator_log_end FOR UPDATE;
  NEW.digest := operator_action_digest(NEW.digest, NEW);
  UPDATE operator_log_end SET id = NEW.id, digest = NEW.digest;
  RETURN NEW;
END $$;

CREATE FUNCTION refuse_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The operators'' log cannot be changed';
END $$;

CREATE TRIGGER chained BEFORE INSERT ON operator_actions FOR EACH ROW EXECUTE FUNCTION chain_operator_action();
CREATE TRIGGER unchangeable BEFORE UPDATE OR DELETE OR TRUNCATE ON operator_actions EXECUTE FUNCTION refuse_log_change();
CREATE TRIGGER unchangeable BEFORE DELETE OR TRUNCATE ON operator_log_end EXECUTE FUNCTION refuse_log_change();
