import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { z } from "zod";
import { answerOnce } from "../../http/kept-answers.js";
import { assertHas, orderOf, startTrading } from "../support/trading.js";

const { exchange, ana, ben } = await startTrading({ after });

const wasApplied = async (user, key) =>
  (await user.post("/outcomes", { key })).applied;

const buy = (idempotencyKey, quantity = "0.2") =>
  ana.request("POST", "/orders", orderOf(ana, "buy", quantity, "99"), {
    idempotencyKey,
  });

test("an applied order is owned up to, to its owner alone, and still answers a repeat", async () => {
  const key = randomUUID();
  const { body } = await buy(key);

  assert.equal(await wasApplied(ben, key), false);
  assert.equal(await wasApplied(ana, key), true);
  assert.deepEqual((await buy(key)).body, body);
});

test("a refused order was not applied", async () => {
  const key = randomUUID();

  assertHas((await buy(key, "900")).body, { code: "insufficient_funds" });
  assert.equal(await wasApplied(ana, key), false);
});

test("a request that comes after the question is turned away, also after a restart", async () => {
  const key = randomUUID();
  assert.equal(await wasApplied(ana, key), false);
  await exchange.restart();

  const { status, body } = await buy(key);
  assert.deepEqual([status, body.code], [409, "key_closed"]);
  assert.equal(await wasApplied(ana, key), false);
});

test("when requests race their questions, the orders are exactly those called applied", async () => {
  const keys = Array.from({ length: 40 }, () => randomUUID());

  const answers = await Promise.all(
    keys.map(async (key, index) => {
      const asking = wasApplied(ana, key);
      for (let lag = 0; lag < index % 4; lag += 1) await ana.get("/me");

      await buy(key);
      return asking;
    }),
  );

  const { items } = await ana.get(`/orders?subaccountId=${ana.subaccountId}`);
  const placed = items.map(({ clientOrderId }) => clientOrderId);
  assert.deepEqual(
    answers,
    keys.map((key) => placed.includes(key)),
  );
});

/** A write outside the engine, which stars a market and answers with a secret. */
function star(idempotencyKey, symbol, beforeCommit) {
  const request = { method: "POST", url: "/star", body: { symbol } };
  const call = { caller: { userId: ben.id }, idempotencyKey };
  const response = z.object({ secret: z.string() });

  async function handler({ commit }) {
    await beforeCommit?.();

    return commit(async (tx) => {
      await tx.query("INSERT INTO stars VALUES ($1)", [symbol]);
      return { secret: randomUUID() };
    });
  }

  return answerOnce(exchange.context, { handler, response }, request, call);
}

await exchange.db.query("CREATE TABLE stars (symbol text)");

const starsOf = async (symbol) =>
  (await exchange.db.rows("SELECT FROM stars WHERE symbol = $1", [symbol]))
    .length;

test("repeats of a write outside the engine get its one answer, which is stored encrypted", async () => {
  const key = randomUUID();
  const [first, ...repeats] = await Promise.all(
    Array.from({ length: 4 }, () => star(key, "once")),
  );

  assert.equal(await wasApplied(ben, key), true);
  assert.deepEqual([...repeats, await star(key, "once")], Array(4).fill(first));
  assert.equal(await starsOf("once"), 1);
  await assert.rejects(star(key, "other"), { code: "idempotency_conflict" });

  const rows = await exchange.db.rows("SELECT result FROM idempotency_keys");
  const showsSecret = ({ result }) =>
    Buffer.from(result, "base64").includes(first.secret);
  assert.deepEqual(rows.filter(showsSecret), []);
});

test("a value as large as a photo is a repeat only with the same length and end", async () => {
  const key = randomUUID();
  const photo = "x".repeat(100_000);
  const first = await star(key, `${photo}a`);

  assert.deepEqual(await star(key, `${photo}a`), first);
  for (const other of [`${photo}b`, `x${photo}a`])
    await assert.rejects(star(key, other), { code: "idempotency_conflict" });
});

test("a write outside the engine is undone if the question overtakes it", async () => {
  const key = randomUUID();
  const ask = async () => assert.equal(await wasApplied(ben, key), false);

  await assert.rejects(star(key, "late", ask), { code: "key_closed" });
  assert.equal(await starsOf("late"), 0);
});
