import assert from "node:assert/strict";
import { test } from "node:test";
import { migrate } from "../../database/migrate.js";
import { openDatabase } from "../../database/pool.js";
import { createLog } from "../../log.js";
import { lettersOf } from "../../outbox/letters.js";
import { createTestDatabase } from "../support/index.js";
import { restoreDump } from "../upgrades/dumps.js";

test("whatever release 1.0 had not mailed yet becomes a notice that reads well", async (t) => {
  const log = createLog({ LOG_LEVEL: "silent" });
  const database = await createTestDatabase();
  await restoreDump("format-1", "exchange", database.url);
  const db = openDatabase({ DATABASE_URL: database.url }, log);
  t.after(() => db.close().then(database.drop));

  await db.query(`
    UPDATE deposits SET is_mailed = false;
    UPDATE withdrawals SET is_mailed = false;
    UPDATE rewards SET is_mailed = false;
    UPDATE fill_digests SET mailed_until = 'epoch';
    UPDATE users SET notifications = notifications || '{"fills": {"mail": true}, "rewards": {"mail": true}}'`);
  const waiting = await db.row(`SELECT
    (SELECT count(*) FROM deposits WHERE status = 'completed' AND user_id IS NOT NULL) AS deposit,
    (SELECT count(*) FROM withdrawals WHERE status IN ('completed', 'failed')) AS withdrawal,
    (SELECT count(*) FROM rewards WHERE status = 'paid') AS reward`);

  await migrate(db, log);

  const notices = await db.rows("SELECT * FROM notices");
  for (const [prefix, count] of Object.entries(waiting)) {
    assert.notEqual(count, 0);
    assert.equal(
      notices.filter(({ kind }) => kind.startsWith(prefix)).length,
      count,
    );
  }

  const { nextId } = await db.row("SELECT next_id FROM engine_state");
  assert.ok(notices.every(({ id }) => id < nextId));

  const letters = await lettersOf({ log }, db, notices);
  assert.ok(letters.some(({ digestLines }) => /Bought/.test(digestLines)));
  for (const { subject, text, digestLines = "" } of letters)
    assert.doesNotMatch(
      subject + text + digestLines,
      /\{\{|undefined|null|News about/,
    );
});
