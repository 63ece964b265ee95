import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startExchange } from "../support/index.js";
import { countRowsRead } from "../support/plans.js";
import { listSolMarkets, PERP } from "../support/trading.js";

const exchange = await startExchange();
after(() => exchange.stop());

const { db } = exchange;
const maker = await exchange.addUser();

// Half of all rows are the maker's, and have ended but for three. The other half are open, and others'.
const EACH = `(
  SELECT 1000000 + n AS id, CASE WHEN n % 2 = 0 THEN $1 ELSE 1000000 + n END AS owner, n % 2 = 0 AND n > 6 AS has_ended
  FROM generate_series(1, 6000) AS n
) AS each`;

const INSERTS = {
  orders: `INSERT INTO orders (id, subaccount_id, priority, created_at, updated_at, leverage, reduce_only, symbol, mode, side,
      type, time_in_force, price, quantity, filled_qty, filled_notional, fee, hold, loan_hold, status, origin)
    SELECT id, owner, id, now(), now(), 2, false, '${PERP}', 'perp', 'buy',
      'limit', 'gtc', 10, 1, 0, 0, 0, 0, 0, CASE WHEN has_ended THEN 'cancelled' ELSE 'new' END, 'user' FROM ${EACH}`,
  positions: `INSERT INTO positions (id, subaccount_id, symbol, mode, side, size, cost, entry_price, margin, leverage, loan,
      closed_size, closed_notional, realized_pnl, fees_paid, funding_paid, interest_paid, warned, status, closing_sequence,
      created_at, updated_at)
    SELECT id, owner, '${PERP}', 'perp', 'long', 1, 10, 10, 5, 2, 0,
      0, 0, 0, 0, 0, 0, false, CASE WHEN has_ended THEN 'closed' ELSE 'open' END, CASE WHEN has_ended THEN id END,
      now(), now() FROM ${EACH}`,
};

await listSolMarkets(exchange);

for (const [table, insert] of Object.entries(INSERTS)) {
  test(`a busy maker's open ${table} are read without anyone else's, or its past`, async (t) => {
    await db.query(insert, [Number(maker.subaccountId)]);
    await db.query(`VACUUM ANALYZE ${table}`);

    let items;
    const count = await countRowsRead(
      t,
      db,
      RegExp(`FROM ${table} `),
      async () => {
        ({ items } = await maker.get(
          `/${table}?subaccountId=${maker.subaccountId}`,
        ));
      },
    );

    assert.deepEqual(
      items.map(({ id }) => id),
      ["1000006", "1000004", "1000002"],
    );
    assert.ok(count > 0 && count < 20, `${count} rows were read`);
  });
}
