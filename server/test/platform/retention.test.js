import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { audit } from "../../audit/index.js";
import { deleteInSteps, ROWS_PER_STEP } from "../../database/pruning.js";
import { PASSWORD } from "../support/index.js";
import { place, startTrading } from "../support/trading.js";

test("users' records stay until the operator sets a time, and then only the old and idle ones go", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const stored = async (statement) =>
    (await exchange.db.rows(statement)).map(({ id }) => String(id)).sort();
  const orders = () => stored("SELECT id FROM orders");
  const pictured = () =>
    stored(
      "SELECT DISTINCT user_id AS id FROM kyc_photos JOIN kyc_submissions ON id = submission_id",
    );
  const idsOf = (...records) => records.map(({ id }) => id).sort();

  async function leave() {
    const user = await exchange.createUser({ kyc: true });
    await user.delete("/me", { password: PASSWORD });
    return user;
  }

  const [stayer, earlyLeaver] = [
    await exchange.createUser({ kyc: true }),
    await leave(),
  ];
  const [unfilled, partlyFilled, open, cancelledLate] = await Promise.all(
    ["98", "99", "97", "96"].map((price) => place(ana, "buy", "2", price)),
  );
  const filled = await place(ben, "sell", "1");
  for (const { id } of [unfilled, partlyFilled])
    await ana.delete(`/orders/${id}`);

  exchange.clock.advance(20 * DAY_MS);
  await ana.delete(`/orders/${cancelledLate.id}`);
  const lateLeaver = await leave();
  await exchange.runDueWork();

  const lasting = [partlyFilled, open, cancelledLate, filled];
  assert.deepEqual(await orders(), idsOf(unfilled, ...lasting));
  assert.deepEqual(await pictured(), idsOf(stayer, earlyLeaver, lateLeaver));

  Object.assign(exchange.environment, {
    ORDER_RETENTION_DAYS: "19",
    IDENTITY_RETENTION_DAYS: "19",
  });
  await exchange.restart();
  await exchange.runDueWork();

  assert.deepEqual(await orders(), idsOf(...lasting));
  assert.deepEqual(await pictured(), idsOf(stayer, lateLeaver));
  assert.deepEqual((await audit(exchange.db)).problems, []);

  await t.test(
    "rows are deleted in bounded steps, and a stop waits for one at most",
    async () => {
      const { db } = exchange;
      const stopping = new AbortController();
      const counts = [];
      const job = {
        table: "numbers",
        where: "n > $1",
        values: [3],
      };

      async function query(...statement) {
        const result = await db.query(...statement);
        counts.push(result.rowCount);
        stopping.abort();
        return result;
      }
      await db.query(
        `CREATE TABLE numbers AS SELECT generate_series(1, ${2 * ROWS_PER_STEP + 8}) AS n`,
      );

      await assert.rejects(
        deleteInSteps({ query }, { ...job, signal: stopping.signal }),
        { name: "AbortError" },
      );
      assert.deepEqual(counts, [ROWS_PER_STEP]);

      await deleteInSteps({ query }, job);
      assert.deepEqual(counts, [ROWS_PER_STEP, ROWS_PER_STEP, 5]);
    },
  );
});
