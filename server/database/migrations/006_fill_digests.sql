-- Up Migration

-- Fills before this time have been mailed to the users who want them.
CREATE TABLE fill_digests (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  mailed_until timestamptz NOT NULL
);

INSERT INTO fill_digests (mailed_until) VALUES ('epoch');
