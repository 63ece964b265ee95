-- Up Migration

-- `stage` is null unless the order waits outside the book to trade. `original_quantity` is null unless it was cut down.
ALTER TABLE orders
  ADD COLUMN reason_params jsonb,
  ADD COLUMN worst_price amount,
  ADD COLUMN original_quantity amount,
  ADD COLUMN stage text;

UPDATE orders SET stage = 'retrying' WHERE is_open AND position_id IS NOT NULL AND triggered_at IS NOT NULL;

-- A take-profit among them waits for its trigger again.
UPDATE orders SET triggered_at = NULL, status = CASE status WHEN 'triggered' THEN 'new' ELSE status END
WHERE stage = 'retrying' AND (side = 'sell') = (trigger_direction = 'rising');

-- A reason was a sentence beside its code. These say more than the code, which now goes into the params.
UPDATE orders SET reason_params = regexp_replace(reason, '^' || sentence || '$', params)::jsonb
FROM (VALUES
  ('account_frozen', 'The account was frozen.', '{"case": "order"}'),
  ('below_min_notional', 'An order must be worth at least (\S+) (\w+).', '{"least": "\1", "asset": "\2"}'),
  ('below_min_notional', 'The quantity must be at least (\S+) (\w+).', '{"case": "lot", "leastQuantity": "\1", "asset": "\2"}'),
  ('insufficient_funds', 'Not enough (\w+): this needs (\S+) and (\S+) is available.', '{"asset": "\1", "needed": "\2", "available": "\3"}'),
  ('invalid_mode', 'This market does not trade in (\w+) mode.', '{"case": "\1"}'),
  ('leverage_too_high', 'Leverage can be (\d+)x at most here.', '{"most": \1}'),
  ('loan_unavailable', 'There is not enough (\w+) to lend .*', '{"asset": "\1"}'),
  ('no_liquidity', 'Nobody is selling .*', '{"case": "buy"}'),
  ('no_liquidity', 'Nobody is buying .*', '{"case": "sell"}'),
  ('nothing_to_reduce', 'Other orders .*', '{"case": "covered"}'),
  ('position_too_large', 'A position in this market can be (\S+) (\w+) at most.', '{"most": "\1", "asset": "\2"}'),
  ('price_out_of_band', '.*: a (buy|sell) cannot be \w+ (\S+) now.', '{"case": "\1", "edge": "\2"}')
) AS reasons (code, sentence, params)
WHERE reason_code = code AND reason ~ ('^' || sentence || '$');

ALTER TABLE orders DROP COLUMN reason;

-- The refusals in the kept answer of a batch.
UPDATE idempotency_keys SET result = replace(result, '{"error":{', '{"error":{"params":{},') WHERE result LIKE '[[%"error"%';

DROP INDEX closed_orders;
CREATE INDEX closed_orders ON orders (subaccount_id, updated_at, id) WHERE NOT is_open;

-- The trailing stops with an id below `sequence` have seen `price`. `watch` is the price that they follow: last or mark.
CREATE TABLE trailing_peaks (
  symbol text NOT NULL,
  watch text NOT NULL,
  side text NOT NULL,
  depth integer NOT NULL,
  sequence bigint NOT NULL,
  price amount NOT NULL,
  PRIMARY KEY (symbol, watch, side, depth)
) WITH (fillfactor = 50);

-- The prices that stops with a priority below `sequence` have yet to act on. A row is emptied, and used again.
CREATE TABLE pending_prices (
  symbol text NOT NULL,
  watch text NOT NULL,
  place integer NOT NULL,
  sequence bigint NOT NULL,
  price amount,
  PRIMARY KEY (symbol, watch, place)
) WITH (fillfactor = 50);

ALTER TABLE fills ADD COLUMN origin text NOT NULL DEFAULT 'user';

UPDATE fills SET origin = orders.origin FROM orders WHERE orders.id = order_id AND orders.origin <> 'user';

ALTER TABLE positions
  ADD COLUMN posted_margin amount NOT NULL DEFAULT 0,
  ADD COLUMN opened_cost amount NOT NULL DEFAULT 0;

-- What the closed part cost follows from what it fetched and what it made.
UPDATE positions
SET opened_cost = cost + closed_notional + CASE side WHEN 'long' THEN -realized_pnl ELSE realized_pnl END;

UPDATE positions SET entry_price = div(opened_cost * 1e8, closed_size) * 1e-8 WHERE status = 'closed';

-- Going back through an open position's history, each reduction shrinks the share that is left of earlier postings.
DO $$
DECLARE
  held record;
  step record;
  size_then numeric;
  share numeric;
  posted numeric;
BEGIN
  FOR held IN SELECT * FROM positions WHERE closing_sequence IS NULL LOOP
    size_then := held.size;
    share := 1;
    posted := 0;

    FOR step IN
      SELECT id, amount AS margin, 0 AS growth FROM ledger
      WHERE to_account_id = held.id AND cause = 'margin_posted'
      UNION ALL
      SELECT id, 0, CASE WHEN (side = 'buy') = (held.side = 'long') THEN qty ELSE -qty END FROM fills
      WHERE subaccount_id = held.subaccount_id AND id > held.id AND symbol = held.symbol AND mode = held.mode
      ORDER BY id DESC
    LOOP
      posted := posted + step.margin * share;
      IF step.growth < 0 THEN
        share := trunc(trunc(share, 30) * size_then / (size_then - step.growth), 30);
      END IF;
      size_then := size_then - step.growth;
    END LOOP;

    UPDATE positions SET posted_margin = ceil(round(posted, 16) * 1e8) * 1e-8 WHERE id = held.id;
  END LOOP;
END
$$;

UPDATE positions SET leverage = greatest(1, round(cost / posted_margin)) WHERE posted_margin > 0;
