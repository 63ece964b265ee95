-- Up Migration

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users,
  symbol text NOT NULL REFERENCES instruments,
  PRIMARY KEY (user_id, symbol)
);
