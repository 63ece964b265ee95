import assert from "node:assert/strict";
import { test } from "node:test";
import { listed } from "../../wallet/support.js";
import { context, db, exchange, operator } from "./scene.js";

test("an announcement reaches each inbox once and as written, though a step fails on the way", async (t) => {
  const ben = await exchange.createUser();
  await db.query(
    `INSERT INTO users (id, email, password_hash, country, referral_code, created_at)
     SELECT gen_random_uuid(), n || '@example.com', '', 'PT', n, 'epoch' FROM generate_series(1, 450) AS n`,
  );
  const { send } = context.notices;
  t.mock.method(context.log, "error", () => {});
  t.mock
    .method(context.notices, "send")
    .mock.mockImplementationOnce(async (...sent) => {
      await send(...sent);
      throw new Error("Cut off");
    }, 1);

  const words = {
    title: "stETH {{message}}",
    text: "<b>$t(words:x)</b> $& 100%\nBye",
  };
  await operator.post("/admin/announcements", words);
  await context.jobs.runNow("announcements");
  await context.jobs.runNow("announcements");

  const { users, ...sent } = await db.row(
    `SELECT count(*) AS notices, count(DISTINCT user_id) AS readers, (SELECT count(*) FROM users WHERE closed_at IS NULL) AS users
     FROM notices WHERE kind = 'announcement'`,
  );
  assert.deepEqual(sent, { notices: users, readers: users });
  assert.deepEqual(
    await listed(operator, "/admin/announcements", "delivered"),
    [[users]],
  );
  assert.deepEqual(await listed(ben, "/notices?topic=news", "title", "body"), [
    [words.title, words.text],
  ]);
});

test("an announcement's mail waits behind mail about money", async () => {
  const ben = await exchange.createUser();
  await db.query(
    `UPDATE users SET notifications = '{"news":{"mail":true}}' WHERE id = $1`,
    [ben.id],
  );
  const notices = ["news", "funds"].map((topic) => ({
    userId: ben.id,
    kind: "announcement",
    topic,
    params: { headline: topic, message: "Hello" },
  }));

  const queued = await db.transaction(async (tx) => {
    await context.notices.send(notices, tx);
    return tx.rows(
      "SELECT subject FROM mail_outbox WHERE subject IN ('news', 'funds') ORDER BY priority, id",
    );
  });
  assert.deepEqual(queued, [{ subject: "funds" }, { subject: "news" }]);
});
