-- Up Migration

-- `notifications` holds only what a user has chosen; every other switch has its default.
ALTER TABLE users
  ALTER notifications SET DEFAULT '{}',
  ADD language text NOT NULL DEFAULT 'en',
  ADD anti_phishing_phrase text,
  ADD notices_read_up_to bigint NOT NULL DEFAULT 0; -- a position in notices

-- Notices stay, as the inbox. The engine numbers its own, and features number theirs from far above its counter.
CREATE SEQUENCE feature_notice_ids START 500000000000000;

ALTER TABLE notices RENAME details TO params;
ALTER TABLE notices
  ALTER id SET DEFAULT nextval('feature_notice_ids'),
  ADD topic text,
  ADD screen text,
  ADD position bigint GENERATED ALWAYS AS IDENTITY,
  ADD is_read boolean NOT NULL DEFAULT false;

CREATE INDEX notices_by_user ON notices (user_id, position);

-- The mail of the engine's notices has been queued up to this one.
CREATE TABLE mailed_notices (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  last_id bigint NOT NULL
);

INSERT INTO mailed_notices (last_id) VALUES (0);

ALTER TABLE mail_outbox
  ADD priority integer, -- the lowest goes first
  ADD expires_at timestamptz, -- a failure after this is the last
  ADD digest_lines text; -- follow the body, and grow until the first attempt

UPDATE mail_outbox SET priority = CASE WHEN bulk THEN 3 ELSE 2 END, expires_at = due_at + interval '3 days';
ALTER TABLE mail_outbox DROP bulk, ALTER priority SET NOT NULL, ALTER expires_at SET NOT NULL;

CREATE INDEX mail_outbox_by_turn ON mail_outbox (priority, due_at, id);
CREATE UNIQUE INDEX open_digests ON mail_outbox (recipient, subject) WHERE digest_lines IS NOT NULL AND attempts = 0;

-- Whatever still waited for its mail becomes a notice.

UPDATE notices SET
  topic = 'risk',
  screen = CASE
    WHEN kind = 'liquidation' THEN 'LiquidationReceipt'
    WHEN params ? 'orderId' THEN 'OrderDetail'
    ELSE 'Positions'
  END
WHERE user_id IS NOT NULL;

UPDATE notices SET topic = 'operator' WHERE user_id IS NULL;
ALTER TABLE notices ALTER topic SET NOT NULL;

-- These have their reason as a sentence, and no figures to say more with.
UPDATE notices SET params = (params - 'reasonCode') || jsonb_build_object('cause', params -> 'reasonCode') || CASE
  WHEN params ->> 'status' = 'rejected' THEN '{"stopKind": "stop", "outcome": "rejected"}'
  ELSE '{"stopKind": "stop"}'
END::jsonb
WHERE params ? 'orderId';

UPDATE notices SET params = params || jsonb_build_object(
  'entryPrice', trim_scale(entry_price)::text,
  'liquidationPrice', trim_scale(liquidation_price)::text,
  'indexPrice', trim_scale(index_price)::text,
  'tradingLoss', trim_scale(trading_loss)::text,
  'toInsurance', trim_scale(to_insurance)::text
)
FROM liquidations WHERE kind = 'liquidation' AND position_id = (params ->> 'positionId')::bigint;

INSERT INTO notices (id, user_id, kind, topic, screen, params, created_at)
SELECT id, user_id, 'deposit_completed', 'funds', 'DepositDetail',
  jsonb_build_object(
    'id', id, 'subaccountId', account_id, 'asset', asset, 'amount', trim_scale(amount)::text,
    'network', network, 'txHash', tx_hash
  ),
  updated_at
FROM deposits WHERE status = 'completed' AND NOT is_mailed AND user_id IS NOT NULL;

INSERT INTO notices (id, user_id, kind, topic, screen, params, created_at)
SELECT id, user_id, 'withdrawal_' || status, 'funds', 'WithdrawalDetail',
  jsonb_build_object(
    'id', id, 'subaccountId', subaccount_id, 'asset', asset, 'amount', trim_scale(amount)::text,
    'fee', trim_scale(fee)::text, 'network', network, 'address', address, 'memo', memo, 'txHash', tx_hash,
    'reason', reason
  ),
  updated_at
FROM withdrawals WHERE status IN ('completed', 'failed') AND NOT is_mailed;

INSERT INTO notices (id, user_id, kind, topic, screen, params, created_at)
SELECT max(fills.id), user_id, CASE status WHEN 'filled' THEN 'order_filled' ELSE 'order_partly_filled' END,
  'fills', 'OrderDetail',
  jsonb_build_object(
    'orderId', orders.id, 'subaccountId', orders.subaccount_id, 'symbol', orders.symbol, 'side', orders.side,
    'quantity', trim_scale(sum(qty))::text,
    'averagePrice', trim_scale(divide_down(sum(fills.price * qty), sum(qty)))::text
  ),
  max(ts)
FROM fills
  JOIN orders ON orders.id = order_id
  JOIN subaccounts ON subaccounts.id = orders.subaccount_id
  JOIN users ON users.id = user_id
WHERE ts >= (SELECT mailed_until FROM fill_digests) AND notifications @> '{"fills": {"mail": true}}'
GROUP BY orders.id, user_id;

WITH added AS (
  INSERT INTO notices (id, user_id, kind, topic, screen, params, created_at)
  SELECT (SELECT next_id FROM engine_state) + row_number() OVER (ORDER BY rewards.id) - 1,
    user_id, 'reward_paid', 'rewards', CASE kind WHEN 'referral_rebate' THEN 'Referral' ELSE 'Staking' END,
    jsonb_build_object(
      'subaccountId', subaccounts.id, 'rewardKind', kind, 'date', date, 'asset', asset,
      'amount', trim_scale(amount)::text
    ),
    paid_at
  FROM rewards JOIN subaccounts USING (user_id)
  WHERE status = 'paid' AND NOT is_mailed AND is_main
  RETURNING id
)
UPDATE engine_state SET next_id = next_id + (SELECT count(*) FROM added);

ALTER TABLE deposits DROP is_mailed;
ALTER TABLE withdrawals DROP is_mailed;
ALTER TABLE rewards DROP is_mailed;
DROP TABLE fill_digests;
