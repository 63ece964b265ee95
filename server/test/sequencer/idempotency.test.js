import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { inParallel } from "../support/index.js";
import {
  assertHas,
  fund,
  orderOf,
  place,
  startTrading,
} from "../support/trading.js";

const KEY = { idempotencyKey: 'a "quoted" \\ {key},NULL' };

const openOrders = async (user) =>
  (await user.get(`/orders?subaccountId=${user.subaccountId}`)).items;

test("the same key and body give one order, at once and after a restart", async (t) => {
  const { exchange, ana } = await startTrading(t);
  const send = () => ana.post("/orders", orderOf(ana, "buy", "1", "99"), KEY);

  const [first, ...repeats] = await Promise.all(
    Array.from({ length: 10 }, send),
  );
  await exchange.restart();

  assert.equal(first.clientOrderId, KEY.idempotencyKey);
  assert.deepEqual([...repeats, await send()], Array(10).fill(first));
  assert.deepEqual(await openOrders(ana), [first]);
});

test("a retry shows the order as it is now", async (t) => {
  const { ana, ben } = await startTrading(t);
  const { id } = await ana.post("/orders", orderOf(ana, "buy", "1", "99"), KEY);
  await place(ben, "sell", "1");

  assertHas(
    await ana.post("/orders", orderOf(ana, "buy", "1.0", "99.00"), KEY),
    { id, status: "filled" },
  );
});

test("a key serves one body, and one user's keys are not another's", async (t) => {
  const { ana, ben } = await startTrading(t);

  const tally = await inParallel(5, (index) =>
    ana.request("POST", "/orders", orderOf(ana, "buy", "1", `9${index}`), KEY),
  );
  await ben.post("/orders", orderOf(ben, "buy", "2", "99"), KEY);

  assert.deepEqual(tally, { 200: 1, "409 idempotency_conflict": 4 });
  assert.equal((await openOrders(ben)).length, 1);
});

test("commands apply in the order of the calls, with a key or without", async (t) => {
  const { exchange, ana } = await startTrading(t);

  const made = await Promise.all(
    ["a", "b", "c", "d"].map((name, at) =>
      exchange.context.engine.submit(
        { type: "createSubaccount", userId: ana.id, name },
        { idempotency: { key: at % 2 === 0 ? name : undefined } },
      ),
    ),
  );

  assert.deepEqual(
    made.toSorted((a, b) => a.id - b.id),
    made,
  );
});

test("a refusal does not use up its key", async (t) => {
  const { exchange, ana } = await startTrading(t);
  const order = orderOf(ana, "buy", "200", "99");

  assertHas(await ana.refused.post("/orders", order, KEY), {
    code: "insufficient_funds",
  });
  await fund(exchange, ana, { USDT: "10000" });
  assertHas(await ana.post("/orders", order, KEY), { status: "new" });
});

test("a repeated batch gives the same outcomes", async (t) => {
  const { ana } = await startTrading(t);
  const { id } = await place(ana, "buy", "1", "98");
  const batch = {
    cancel: [id, "1"],
    place: [orderOf(ana, "buy", "1", "99"), orderOf(ana, "buy", "900", "99")],
  };

  const first = await ana.post("/orders/batch", batch, KEY);

  assert.deepEqual(await ana.post("/orders/batch", batch, KEY), first);
  assert.deepEqual(await openOrders(ana), [first.place[0].order]);
});

test("a key is kept for 24 hours and then pruned", async (t) => {
  const { exchange, ana } = await startTrading(t);

  async function ordersAfter(waitMs) {
    exchange.clock.advance(waitMs);
    await exchange.runDueWork();
    await ana.post("/orders", orderOf(ana, "buy", "1", "99"), KEY);
    return (await openOrders(ana)).length;
  }

  assert.deepEqual(
    [await ordersAfter(0), await ordersAfter(DAY_MS), await ordersAfter(1)],
    [1, 1, 2],
  );
});

test("a rooted device needs a code to trade, but not to retry or cancel", async (t) => {
  const { exchange } = await startTrading(t);
  const user = await exchange.createUser({
    twoFactor: true,
    device: { rooted: true },
  });
  await fund(exchange, user, { USDT: "1000" });
  const order = orderOf(user, "buy", "1", "99");
  const confirmed = { ...order, twoFactorCode: user.currentCode() };

  assertHas(await user.refused.post("/orders", order), {
    code: "two_factor_required",
  });
  assertHas(await user.refused.post("/orders/batch", { place: [order] }), {
    code: "two_factor_required",
  });
  const { id } = await user.post("/orders", confirmed, KEY);

  exchange.clock.advance(10 * MINUTE_MS);
  assertHas(await user.post("/orders", confirmed, KEY), { id });
  assertHas(await user.refused.post("/orders", confirmed), {
    code: "two_factor_invalid",
  });
  assertHas(
    (await user.post("/orders/batch", { cancel: [id] })).cancel[0].order,
    { status: "cancelled" },
  );
});
