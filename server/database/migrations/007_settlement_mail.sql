-- Up Migration

-- A settled row is its own outbox entry: the flag is set in the transaction that queues its mail.
ALTER TABLE deposits ADD is_mailed boolean NOT NULL DEFAULT false;
ALTER TABLE withdrawals ADD is_mailed boolean NOT NULL DEFAULT false;
ALTER TABLE rewards ADD is_mailed boolean NOT NULL DEFAULT false;

UPDATE deposits SET is_mailed = true WHERE status = 'completed';
UPDATE withdrawals SET is_mailed = true WHERE status IN ('completed', 'failed');
UPDATE rewards SET is_mailed = true WHERE status = 'paid';

CREATE INDEX unmailed_deposits ON deposits (id) WHERE status = 'completed' AND NOT is_mailed;
CREATE INDEX unmailed_withdrawals ON withdrawals (id) WHERE status IN ('completed', 'failed') AND NOT is_mailed;
CREATE INDEX unmailed_rewards ON rewards (id) WHERE status = 'paid' AND NOT is_mailed;
