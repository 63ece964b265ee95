import assert from "node:assert/strict";
import { after, test } from "node:test";
import { migrate } from "../../database/migrate.js";
import { openDatabase } from "../../database/pool.js";
import { createLog } from "../../log.js";
import { selectRecords, storeRecords, TABLES } from "../../records/index.js";
import { createTestDatabase } from "../support/database.js";

const database = await createTestDatabase();
const log = createLog({ LOG_LEVEL: "silent" });
const db = openDatabase(
  { DATABASE_URL: database.url, DATABASE_POOL_SIZE: 1 },
  log,
);
await migrate(db, log);

after(async () => {
  await db.close();
  await database.drop();
});

test("a row has the types of the engine's records", async () => {
  const row = await db.row(
    `SELECT 95.50000000 AS entry_price, 100::numeric AS whole, 0.000 AS zero, -0.00000012 AS dust,
            1.50000000 * 2.00000000 AS product, 9007199254740991 AS id, date '2027-01-06' AS day,
            timestamptz '2027-01-06 13:00:00.5+01' AS time, NULL::numeric AS missing`,
  );

  assert.deepEqual(row, {
    entryPrice: 9_550_000_000n,
    whole: 10_000_000_000n,
    zero: 0n,
    dust: -12n,
    product: 300_000_000n,
    id: Number.MAX_SAFE_INTEGER,
    day: "2027-01-06",
    time: Date.parse("2027-01-06T12:00:00.500Z"),
    missing: null,
  });
});

test("an amount that was read can be sent back", async () => {
  const row = await db.row(
    "SELECT $1::numeric AS one, ($2::numeric[])[2] AS listed",
    [150n, [1n, 2n]],
  );

  assert.deepEqual(row, { one: 150n, listed: 2n });
});

test("an amount that SQL did not round is refused, not cut", async () => {
  await assert.rejects(db.row("SELECT 1 / 3.0 AS third"), RangeError);
});

test("equal rows share no object", async () => {
  const [first, second] = await db.rows(
    `SELECT '{"mail": true}'::jsonb AS choices FROM generate_series(1, 2)`,
  );
  first.choices.mail = false;

  assert.deepEqual(second, { choices: { mail: true } });
});

test("records come back as they were stored", async () => {
  const subaccounts = ["NULL", 'a,"b"', "{c}\\", " ünï 😀"].map((name, at) => ({
    id: at + 1,
    userId: "5f0c2a9e-7d1b-4c3e-8a6f-0b1c2d3e4f5a",
    name,
    isMain: at === 0,
    createdAt: 1_799_999_999_999,
    deletedAt: at === 2 ? 1_800_000_000_001 : null,
  }));

  await storeRecords(db, "subaccounts", subaccounts);

  assert.deepEqual(
    await selectRecords(db, "subaccounts", "ORDER BY id"),
    subaccounts,
  );
});

test("each table's description names all the columns that a batch writes", async () => {
  for (const table of Object.values(TABLES)) {
    const columns = await db.rows(
      `SELECT column_name AS sql_name FROM information_schema.columns
       WHERE table_schema = 'public' AND table_name = $1
         AND is_generated = 'NEVER' AND column_name NOT IN ('position', 'is_read')`,
      [table.sqlName],
    );
    const namesOf = (list) => list.map(({ sqlName }) => sqlName).sort();

    assert.deepEqual(namesOf(table.columns), namesOf(columns), table.name);
  }
});
