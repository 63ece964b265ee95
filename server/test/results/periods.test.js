import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import fc from "fast-check";
import { startExchange } from "../support/index.js";
import { countRowsRead } from "../support/plans.js";

const COUNT = 4000;
const STEP_MS = 10 * MINUTE_MS;

const exchange = await startExchange();
after(() => exchange.stop());

const { db } = exchange;
const user = await exchange.createUser();
const own = `subaccountId=${user.subaccountId}`;
const startMs = exchange.clock.now() - 30 * DAY_MS;
const timeAt = (step) => new Date(startMs + step * STEP_MS).toISOString();

// The ids have gaps, and every seventh row was written by a clock that was 50 minutes behind.
await db.query(
  `WITH past AS (
     SELECT 1000000000 + n * n AS id, $3::timestamptz + interval '10 minutes' * (n - 5 * (n % 7 = 0)::int) AS at
     FROM generate_series(1, ${COUNT}) AS n
   ),
   a AS (INSERT INTO transfers SELECT id, $1, $2, $2, 'USDT', 1, at FROM past),
   b AS (INSERT INTO position_charges SELECT id, $2, id, at, 'PERP_SOL_USDT', 'funding', 1 FROM past),
   c AS (
     INSERT INTO conversions (id, user_id, subaccount_id, from_asset, to_asset, spent, received, leftover, fee, created_at)
     SELECT id, $1, $2, 'USDT', 'SOL', 1, 1, 0, 0, at FROM past
   ),
   d AS (DELETE FROM notices)
   INSERT INTO notices (user_id, kind, topic, params, created_at) SELECT $1, 'many_fills', 'fills', '{}', at FROM past`,
  [user.id, user.subaccountId, timeAt(0)],
);
await db.query("ANALYZE transfers, position_charges, conversions, notices");

test("a period has exactly its rows, though clocks disagree", async () => {
  const all = await db.rows(
    "SELECT id::text, created_at FROM transfers ORDER BY transfers.id DESC",
  );

  async function readIds(query, cursor) {
    const { items, next } = await user.get(
      `/transfers?${query}&limit=9${cursor ? `&cursor=${cursor}` : ""}`,
    );
    const ids = items.map(({ id }) => id);

    return next ? [...ids, ...(await readIds(query, next))] : ids;
  }

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: COUNT }),
      fc.nat(25),
      async (first, length) => {
        const [from, to] = [first, first + length].map(timeAt);
        const isInside = ({ createdAt }) =>
          createdAt >= Date.parse(from) && createdAt < Date.parse(to);

        assert.deepEqual(
          await readIds(`from=${from}&to=${to}`),
          all.filter(isInside).map(({ id }) => id),
        );
      },
    ),
    {
      seed: 1,
      numRuns: 25,
      examples: [
        [-30, 10],
        [-10, 25],
        [COUNT - 5, 25],
        [COUNT + 10, 5],
      ],
    },
  );
});

test("a filter that matches little reads little of a long history", async (t) => {
  const periods = [`from=${timeAt(COUNT - 2)}`, `to=${timeAt(COUNT / 2)}`];
  const filters = {
    "/transfers?": periods,
    [`/conversions?${own}&`]: periods,
    [`/funding-payments?${own}&`]: [...periods, "symbol=PERP_BTC_USDT"],
    "/notices?": [
      ...periods,
      "limit=50",
      "topic=risk",
      "unread=true&kind=liquidation",
    ],
  };
  const paths = Object.entries(filters).flatMap(([path, each]) =>
    each.map((filter) => path + filter),
  );

  for (const path of paths) {
    const count = await countRowsRead(t, db, /ORDER BY \w+ DESC LIMIT/, () =>
      user.get(path),
    );

    assert.ok(count > 0 && count < 200, `${path} read ${count} rows`);
  }
});
