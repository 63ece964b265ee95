-- Up Migration

-- An order enters the index once, when it ends: a subaccount's open ones are few enough to be read whole.
ALTER TABLE orders ALTER COLUMN client_order_id TYPE text COLLATE "C";
CREATE INDEX closed_orders_by_client_id ON orders (subaccount_id, client_order_id, id)
  WHERE NOT is_open AND client_order_id IS NOT NULL;

-- A market maker's few filled orders lie among millions of cancelled ones.
DROP INDEX closed_orders_by_market;
CREATE INDEX closed_orders_by_market ON orders (subaccount_id, symbol, side, status, updated_at, id) WHERE NOT is_open;

-- Dead man's switches. `cancel_at` is null once one has fired or is disarmed.
CREATE TABLE cancel_timers (
  subaccount_id bigint PRIMARY KEY,
  cancel_at timestamptz
) WITH (fillfactor = 50);
