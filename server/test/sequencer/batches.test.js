import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { ONE } from "@tare/rules";
import { STEPS_PER_SLICE } from "../../engine/index.js";
import { SLOW_SLICE_MS } from "../../sequencer/due-work.js";
import { MAX_WAITING_COMMANDS } from "../../sequencer/sequencer.js";
import { untilItHoldsUpAnother } from "../support/index.js";
import { SPOT, place, startTrading } from "../support/trading.js";

const batchesStored = async ({ db }) =>
  (await db.row("SELECT sequence FROM engine_state")).sequence;

const createSubaccount = ({ context }, user, name) =>
  context.engine.submit({ type: "createSubaccount", userId: user.id, name });

/** Without jobs, nothing but the test sends commands. */
async function startIdle(t) {
  const scene = await startTrading(t);
  await scene.exchange.context.jobs.stop();

  return { ...scene, engine: scene.exchange.context.engine };
}

test("commands that arrive together are stored in one batch", async (t) => {
  const { exchange, ana } = await startIdle(t);
  const names = ["NULL", 'a,"b"', "{c}\\", " ünï 😀"];
  const before = await batchesStored(exchange);

  await Promise.all(names.map((name) => createSubaccount(exchange, ana, name)));

  const stored = await exchange.db.rows(
    "SELECT name FROM subaccounts WHERE NOT is_main ORDER BY id",
  );
  assert.deepEqual(
    stored.map(({ name }) => name),
    names,
  );
  assert.equal(await batchesStored(exchange), before + 1);
});

test("nothing is written when only quotes move", async (t) => {
  const { exchange, engine, ana } = await startIdle(t);
  const before = await batchesStored(exchange);

  await engine.submit({
    type: "replaceQuotes",
    userId: ana.id,
    subaccountId: Number(ana.subaccountId),
    symbol: SPOT,
    ttlMs: 1000,
    bids: [[99n * ONE, ONE]],
    asks: [],
  });

  assert.deepEqual((await exchange.api.get(`/book/${SPOT}`)).bids, [
    ["99", "1"],
  ]);
  assert.equal(await batchesStored(exchange), before);
});

test("answers, refusals and events wait for the commit", async (t) => {
  const { exchange, engine, ana } = await startIdle(t);
  const told = [];
  let answers;
  engine.onCommit(() => told.push("event"));

  await exchange.db.transaction(async (tx) => {
    await tx.query("SELECT FROM engine_state FOR UPDATE");
    answers = ["Bots", "Bots"].map((name) =>
      createSubaccount(exchange, ana, name).then(
        () => told.push("answer"),
        ({ code }) => told.push(code),
      ),
    );

    await untilItHoldsUpAnother(tx);
    assert.deepEqual(told, []);
  });

  await Promise.all(answers);
  assert.deepEqual(told, ["event", "answer", "name_taken"]);
});

test("whoever has waited for a slow slice does not wait for another", async (t) => {
  const { exchange, engine, ana, ben } = await startIdle(t);
  const asks = 2 * STEPS_PER_SLICE + 50;
  const order = (user, side, count) =>
    engine.submit({
      type: "placeOrder",
      userId: user.id,
      order: {
        subaccountId: Number(user.subaccountId),
        symbol: SPOT,
        mode: "spot",
        type: "limit",
        side,
        price: 100n * ONE,
        quantity: (BigInt(count) * ONE) / 10n,
      },
    });
  await Promise.all(Array.from({ length: asks }, () => order(ana, "sell", 1)));

  const batches = [];
  let answers;
  engine.onCommit(({ records }) => batches.push(records));
  await exchange.db.transaction(async (tx) => {
    await tx.query("SELECT FROM engine_state FOR UPDATE");
    const sweeping = order(ben, "buy", asks);

    await untilItHoldsUpAnother(tx);
    answers = [sweeping, createSubaccount(exchange, ana, "Bystander")];
    await delay(2 * SLOW_SLICE_MS);
  });
  await Promise.all(answers);
  await engine.submit({ type: "finishWork" });

  const contents = batches
    .map((records) =>
      ["fills", "subaccounts"].filter((table) => records[table].length > 0),
    )
    .filter((tables) => tables.length > 0);
  assert.deepEqual(contents, [["fills"], ["subaccounts"], ["fills"]]);
  assert.equal(batches.flatMap(({ fills }) => fills).length, 2 * asks);
});

test("events are plain data, numbered without gaps", async (t) => {
  const { exchange, engine, ana, ben } = await startIdle(t);
  const events = [];
  engine.onCommit((event) => events.push(event));

  await place(ana, "sell", "2", "100", { mode: "perp" });
  await place(ben, "buy", "1", "100", { mode: "perp" });
  const feed = await exchange.context.engine.submit({ type: "readFeed" });

  assert.deepEqual(structuredClone([events, feed]), [events, feed]);
  assert.equal(feed.sequence, events[0].sequence + events.length - 1);
});

test("a full queue refuses before anything is applied", async (t) => {
  const { exchange, engine, ana } = await startIdle(t);
  const queued = Array.from({ length: MAX_WAITING_COMMANDS }, () =>
    engine.submit({ type: "tick" }),
  );

  await assert.rejects(createSubaccount(exchange, ana, "Bots"), {
    code: "unavailable",
  });
  await Promise.all(queued);

  assert.equal((await createSubaccount(exchange, ana, "Bots")).name, "Bots");
});

test("stopping commits what was accepted and accepts no more", async (t) => {
  const { exchange, engine, ana } = await startIdle(t);

  const accepted = createSubaccount(exchange, ana, "Early");
  const stopped = engine.stop();
  await assert.rejects(createSubaccount(exchange, ana, "Late"), {
    code: "unavailable",
  });
  await stopped;

  assert.deepEqual(
    await exchange.db.rows("SELECT id FROM subaccounts WHERE NOT is_main"),
    [{ id: (await accepted).id }],
  );
});
