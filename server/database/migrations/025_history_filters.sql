-- Up Migration

-- A program's inbox is nearly all fills. Either half of the condition lets a query that asks for anything else use this.
CREATE INDEX notices_besides_fills ON notices (user_id, position)
  WHERE topic <> 'fills' OR kind NOT IN ('order_filled', 'order_partly_filled', 'many_fills');

CREATE INDEX funding_payments_by_market ON position_charges (subaccount_id, symbol, id) WHERE cause = 'funding';
