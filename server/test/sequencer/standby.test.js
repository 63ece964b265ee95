import assert from "node:assert/strict";
import { test } from "node:test";
import { parseUnits } from "@tare/rules";
import { audit } from "../../audit/index.js";
import { createSequencer } from "../../sequencer/index.js";
import { createStandby } from "../../sequencer/standby.js";
import { ensureSameState } from "../simulation/checks/same-state.js";
import { waitFor } from "../support/index.js";
import { SPOT, place, startTrading } from "../support/trading.js";

const PERP_5X = { mode: "perp", leverage: 5 };
const WARM = "Taking over warm";

/** A log that keeps each line's reason, or else its message. */
function keptLog() {
  const lines = [];
  const keep = (fields, message = fields) =>
    lines.push(fields.reason ?? message);

  return { lines, info: keep, warn: keep, error: keep };
}

test("a standby", async (t) => {
  const { exchange, ana, ben } = await startTrading(t, {
    env: { LOG_LEVEL: "silent" },
  });
  const { db, context } = exchange;
  await context.jobs.stop();

  const selectKeys = () => db.rows("SELECT * FROM batch_keys");

  async function loadedStandby(itsDb = db) {
    const log = keptLog();
    const standby = { ...createStandby({ db: itsDb, log }), log };
    await standby.follow();
    assert.deepEqual(log.lines.splice(0), ["Standby loaded"]);

    return standby;
  }

  /** Gives what it logged. Nothing is written meanwhile, so the pool can stand in for a lease. */
  async function compareWithColdLoad(standby) {
    const lease = { query: db.query, firstId: 0 };
    const cold = await createStandby({ db }).loadEngine(lease);
    ensureSameState(
      await standby.loadEngine(lease),
      cold,
      "equals a cold load",
    );

    return standby.log.lines;
  }

  await t.test("costs a batch nothing until there is one", async () => {
    await place(ana, "buy", "1", "98");
    assert.deepEqual(await selectKeys(), []);

    await db.query("UPDATE standby_watch SET present_at = 'infinity'");
    await waitFor(async () => {
      await context.engine.submit({ type: "tick" });
      return (await selectKeys()).length > 0;
    });
  });

  await t.test("takes in the batches that it never heard of", async () => {
    const first = await place(ana, "sell", "2", "100");
    const cancelled = await place(ana, "sell", "2", "100");
    await place(ana, "sell", "2", "100");
    const standby = await loadedStandby();

    await place(ben, "buy", "0.5");
    await place(ana, "sell", "3", "100", PERP_5X);
    assert.equal(standby.isWarm(), false);
    await standby.follow();
    assert.equal(standby.isWarm(), true);

    await place(ben, "buy", "0.5");
    await ana.delete(`/orders/${cancelled.id}`);
    await place(ben, "buy", "2", "100", PERP_5X);
    await place(ben, "sell", "1", "101", { ...PERP_5X, reduceOnly: true });
    await ben.post("/subaccounts", { name: "Bots" });

    assert.equal((await ana.get(`/orders/${first.id}`)).filledQty, "1");
    assert.deepEqual(await compareWithColdLoad(standby), [WARM]);
  });

  await t.test("misses nothing that is written while it reads", async () => {
    const tradeBefore = (tx) => async (statement, values) => {
      await place(ben, "buy", "0.101", "99.5");
      await place(ana, "sell", "0.102", "99.5");

      return tx.query(statement, values);
    };
    const standby = await loadedStandby({
      transaction: (work) =>
        db.transaction((tx) => work({ query: tradeBefore(tx) })),
    });
    await standby.follow();

    assert.deepEqual(await compareWithColdLoad(standby), [WARM]);
  });

  await t.test(
    "keeps what it has if the database fails amid a round",
    async () => {
      let isFailing = false;
      const failAtOrders = (tx) => (statement, values) =>
        isFailing && statement.text?.includes("FROM orders")
          ? tx.query("SELECT pg_terminate_backend(pg_backend_pid())")
          : tx.query(statement, values);
      const standby = await loadedStandby({
        transaction: (work) =>
          db.transaction((tx) => work({ query: failAtOrders(tx) })),
      });

      await place(ana, "buy", "1", "97");
      isFailing = true;
      await standby.follow();

      assert.deepEqual(await compareWithColdLoad(standby), [
        "Standby not updated",
        WARM,
      ]);
    },
  );

  const LAST = "(SELECT sequence FROM engine_state)";
  for (const [doubt, sql] of Object.entries({
    "a batch has no keys": `DELETE FROM batch_keys WHERE sequence = ${LAST} - 1`,
    "the last batch has none": `DELETE FROM batch_keys WHERE sequence = ${LAST}`,
    "another engine wrote the batch that it knows": `UPDATE batch_keys SET lease_id = gen_random_uuid()`,
  })) {
    await t.test(`loads cold if ${doubt}`, async () => {
      const standby = await loadedStandby();
      await place(ana, "buy", "1", "96");
      await place(ben, "buy", "1", "96");
      await db.query(sql);

      assert.deepEqual(await compareWithColdLoad(standby), ["batches missed"]);
      await place(ben, "buy", "1", "96");
    });
  }

  await t.test("loads afresh after a change of tick", async () => {
    const standby = await loadedStandby();
    await context.engine.submit({
      type: "saveInstrument",
      instrument: { symbol: SPOT, tickSize: parseUnits("1") },
    });
    await context.engine.submit({ type: "finishWork" });
    await standby.follow();
    await standby.follow();

    assert.deepEqual(await compareWithColdLoad(standby), [
      "book rebuilt",
      "Standby loaded",
      WARM,
    ]);
  });

  await t.test(
    "gets the lease after a failed write, and a second stays warm",
    async (t) => {
      await db.query("UPDATE standby_watch SET present_at = now()");
      const standbys = [keptLog(), keptLog()].map((log) => ({
        ...createSequencer({ ...context, log }),
        log,
      }));
      for (const standby of standbys) {
        t.after(standby.stop);
        await standby.start();
      }
      await waitFor(() => standbys.every((each) => each.isWarm()));
      await waitFor(() =>
        db.row("SELECT FROM standby_watch WHERE isfinite(warm_at)"),
      );

      await db.query("UPDATE engine_state SET epoch = epoch + 1");
      await assert.rejects(place(ana, "buy", "1", "95"), /gave 503/);

      for (const name of ["First", "Second"]) {
        const active = await waitFor(() =>
          [context.engine, ...standbys].find((each) => each.isActive()),
        );
        await active.submit({ type: "createSubaccount", userId: ana.id, name });
        assert.deepEqual(active.log.lines, [
          "Standing by",
          "Standby loaded",
          WARM,
          "Engine loaded",
        ]);

        await context.engine.stop();
        await active.stop();
      }
      assert.deepEqual(await audit(db), { ok: true, problems: [] });
    },
  );
});
