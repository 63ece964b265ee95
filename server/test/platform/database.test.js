import assert from "node:assert/strict";
import { after, test } from "node:test";
import { migrate } from "../../database/migrate.js";
import { isOutage } from "../../database/outages.js";
import { openDatabase } from "../../database/pool.js";
import { createLog } from "../../log.js";
import { createTestDatabase, waitFor } from "../support/index.js";

const database = await createTestDatabase();
const log = createLog({ LOG_LEVEL: "silent" });
const open = () =>
  openDatabase({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 1 }, log);
const [db, otherProcess] = [open(), open()];

after(async () => {
  await Promise.all([db.close(), otherProcess.close()]);
  await database.drop();
});

async function cutConnectionOf(queries) {
  const { pid } = await queries.row("SELECT pg_backend_pid() AS pid");
  await otherProcess.query("SELECT pg_terminate_backend($1, 10000)", [pid]);
}

test("processes that migrate together apply each migration once", async () => {
  const applied = await Promise.all([
    migrate(db, log),
    migrate(otherProcess, log),
  ]);
  assert.equal(
    applied.flat().filter((name) => name === "001_accounts").length,
    1,
  );
});

test("a failed transaction leaves nothing and runs no follow-up, even if its error was swallowed", async (t) => {
  await db.query("CREATE TABLE notes (text text)");
  const followUp = t.mock.fn();
  const failures = [
    (tx) => tx.query("SELECT 1 / 0"),
    (tx) => tx.query("SELECT 1 / 0").catch(() => {}),
  ];

  for (const fail of failures) {
    await assert.rejects(
      db.transaction(async (tx) => {
        await tx.query("INSERT INTO notes VALUES ('lost')");
        tx.afterCommit(followUp);
        await fail(tx);
      }),
    );
  }
  assert.deepEqual(
    [await db.rows("SELECT * FROM notes"), followUp.mock.callCount()],
    [[], 0],
  );
});

test("the pool recovers from a connection cut while idle", async () => {
  await cutConnectionOf(db);
  await waitFor(() => db.pool.totalCount === 0);
  assert.deepEqual(await db.row("SELECT 1 AS one"), { one: 1 });
});

test("a connection cut inside a transaction is an outage, and the pool recovers", async () => {
  const interrupted = db.transaction(async (tx) => {
    await cutConnectionOf(tx);
    await tx.query("SELECT 1");
  });

  await assert.rejects(interrupted, isOutage);
  assert.deepEqual(await db.row("SELECT 1 AS one"), { one: 1 });
});
