import assert from "node:assert/strict";
import { test } from "node:test";
import {
  PERP,
  assertHas,
  orderOf,
  place,
  startTrading,
} from "../support/trading.js";

const idsOf = ({ items }) => items.map(({ id }) => id);

test("a market order sweeps the book and shows its average price, fee and fills", async (t) => {
  const { ana, ben } = await startTrading(t);
  await place(ben, "sell", "1", "100");
  await place(ben, "sell", "1", "100.5");

  const order = await place(ana, "buy", "3");
  const { items: fills } = await ana.get(`/fills?orderId=${order.id}`);

  assertHas(order, {
    status: "cancelled",
    reasonCode: "no_liquidity",
    filledQty: "2",
    averagePrice: "100.25",
    fee: "0.10025",
  });
  assert.deepEqual(await ana.get(`/orders/${order.id}`), order);
  assert.deepEqual(
    fills.map(({ price, fee, liquidity }) => `${liquidity} ${price} ${fee}`),
    ["taker 100.5 0.05025", "taker 100 0.05"],
  );
});

test("cancelling twice succeeds, and cancelling a filled order is refused", async (t) => {
  const { ana, ben } = await startTrading(t);
  const resting = await place(ana, "buy", "1", "98");
  const filled = await place(ana, "buy", "1", "99");
  await place(ben, "sell", "1");

  const cancelled = await ana.delete(`/orders/${resting.id}`);

  assert.deepEqual(cancelled, { ...resting, status: "cancelled" });
  assert.deepEqual(await ana.delete(`/orders/${resting.id}`), cancelled);
  assertHas(await ana.refused.delete(`/orders/${filled.id}`), {
    status: 422,
    reason: "That order is already filled.",
  });
});

test("a batch cancels first and gives an outcome for each item", async (t) => {
  const { ana } = await startTrading(t);
  const large = orderOf(ana, "buy", "100", "99");
  const { id } = await ana.post("/orders", large);
  const summary = ({ order, error }) => order?.status ?? error.code;

  const outcomes = await ana.post("/orders/batch", {
    cancel: [id, id, "1"],
    place: [large, large],
  });

  assert.deepEqual(outcomes.cancel.map(summary), [
    "cancelled",
    "cancelled",
    "not_found",
  ]);
  assert.deepEqual(outcomes.place.map(summary), ["new", "insufficient_funds"]);
  assertHas(
    await ana.refused.post("/orders/batch", {
      cancel: [id],
      place: Array(20).fill(large),
    }),
    { status: 400 },
  );
});

test("cancel-all takes one market or all of them", async (t) => {
  const { ana } = await startTrading(t);
  const spot = await place(ana, "buy", "1", "99");
  const perp = await place(ana, "buy", "1", "99", { mode: "perp" });
  const all = `/orders?subaccountId=${ana.subaccountId}`;

  assert.deepEqual(idsOf(await ana.delete(`${all}&symbol=${PERP}`)), [perp.id]);
  assert.deepEqual(idsOf(await ana.delete(all)), [spot.id]);
  assert.deepEqual(idsOf(await ana.get(all)), []);
});

test("a repeated cancel-all, edit or cancel acts once", async (t) => {
  const { ana } = await startTrading(t);
  const stopAt = (triggerPrice) =>
    place(ana, "sell", "1", undefined, { type: "stop", triggerPrice });
  const all = `/orders?subaccountId=${ana.subaccountId}`;
  const cancelAll = () => ana.delete(all, undefined, { idempotencyKey: "all" });

  const old = await stopAt("95");
  const answer = await cancelAll();
  const { id } = await stopAt("94");
  assert.deepEqual(idsOf(answer), [old.id]);
  assert.deepEqual(await cancelAll(), answer);
  assert.deepEqual(idsOf(await ana.get(all)), [id]);

  const moveTo = (triggerPrice) =>
    ana.patch(
      `/orders/${id}`,
      { triggerPrice },
      { idempotencyKey: triggerPrice },
    );
  await moveTo("96");
  await moveTo("97");
  assert.equal((await moveTo("96")).triggerPrice, "97");

  assertHas(
    await ana.refused.delete(`/orders/${id}`, undefined, {
      idempotencyKey: "all",
    }),
    { status: 409 },
  );
});

test("orders and closes keep to the limit and the direction that were confirmed", async (t) => {
  const { ana, ben } = await startTrading(t);
  const perp = { mode: "perp" };
  await place(ben, "sell", "1", "100", perp);
  await place(ben, "buy", "1", "99", perp);
  const refused = (side, terms) =>
    ana.refused.post(
      "/orders",
      orderOf(ana, side, "1", undefined, { ...perp, ...terms }),
    );

  assertHas(await refused("buy", { worstPrice: "99.99" }), {
    status: 422,
    code: "no_liquidity",
  });
  assertHas(
    await refused("sell", {
      type: "stop",
      triggerPrice: "101",
      triggerDirection: "falling",
    }),
    { status: 422, code: "would_trigger" },
  );

  await place(ana, "buy", "1", undefined, { ...perp, worstPrice: "100" });
  const [id] = idsOf(
    await ana.get(`/positions?subaccountId=${ana.subaccountId}`),
  );
  const close = `/positions/${id}/close`;

  assertHas(await ana.refused.post(close, { worstPrice: "99.01" }), {
    code: "no_liquidity",
  });
  assertHas(await ana.post(close, { worstPrice: "99" }), {
    status: "filled",
    worstPrice: "99",
  });
});

test("a sweep that takes several slices is answered when it has ended", async (t) => {
  const { ana, ben } = await startTrading(t);
  const asks = Array(20).fill(orderOf(ben, "sell", "0.1", "100"));
  for (let count = 0; count < 25; count += 1)
    await ben.post("/orders/batch", { place: asks });

  assertHas(await place(ana, "buy", "50"), {
    status: "filled",
    stage: null,
    fee: "2.5",
  });
});

test("closed orders are listed by when they ended", async (t) => {
  const { exchange, ana } = await startTrading(t);
  const ids = [];
  for (const price of ["97", "98", "99"])
    ids.push((await place(ana, "buy", "1", price)).id);

  await ana.post("/orders/batch", { cancel: ids.slice(1) });
  exchange.clock.advance(1);
  await ana.delete(`/orders/${ids[0]}`);

  const query = `/orders?subaccountId=${ana.subaccountId}&state=closed&limit=2`;
  const first = await ana.get(query);
  const second = await ana.get(`${query}&cursor=${first.next}`);
  assert.deepEqual([first, second].map(idsOf), [[ids[0], ids[2]], [ids[1]]]);
});

test("histories page newest first and hold only their own subaccount's rows", async (t) => {
  const { ana, ben } = await startTrading(t);
  const orderIds = [];
  for (let count = 0; count < 3; count += 1) {
    await place(ben, "sell", "1", "100");
    orderIds.unshift((await place(ana, "buy", "1")).id);
  }

  for (const [path, field] of [
    ["/orders?state=closed&", "id"],
    ["/fills?", "orderId"],
  ]) {
    const query = `${path}subaccountId=${ana.subaccountId}&limit=2`;
    const first = await ana.get(query);
    const second = await ana.get(`${query}&cursor=${first.next}`);

    assert.deepEqual(
      [...first.items, ...second.items].map((item) => item[field]),
      orderIds,
    );
    assert.equal(second.next, null);
  }
});

test("a waiting stop can be edited, and an ended one cannot", async (t) => {
  const { ana } = await startTrading(t);
  const { id } = await place(ana, "sell", "1", undefined, {
    type: "stop",
    triggerPrice: "95",
  });

  assertHas(await ana.patch(`/orders/${id}`, { triggerPrice: "96" }), {
    triggerPrice: "96",
    triggerDirection: "falling",
  });
  await ana.delete(`/orders/${id}`);
  assertHas(await ana.refused.patch(`/orders/${id}`, { triggerPrice: "97" }), {
    code: "order_not_open",
  });
});

test("a malformed order is refused with its field", async (t) => {
  const { ana } = await startTrading(t);
  const reasonFor = async (terms) =>
    (await ana.refused.post("/orders", orderOf(ana, "buy", "1", "99", terms)))
      .reason;

  assert.equal(await reasonFor({ quantity: 1 }), "quantity must be a string.");
  assert.equal(
    await reasonFor({ symbol: "SOL\0" }),
    "symbol must be a market such as SPOT_BTC_USDT.",
  );
  assert.equal(
    await reasonFor({ reduceonly: true }),
    "The request has no field named reduceonly.",
  );
  assert.equal(
    await reasonFor({ price: null }),
    "A limit order needs a price.",
  );
});

test("another user's orders are not found, and a key is held to its subaccount", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const { id } = await place(ana, "buy", "1", "99");
  const bots = await ana.post("/subaccounts", { name: "Bots" });
  const key = await exchange.createApiKey(ana, { subaccountId: bots.id });
  const filter = `?subaccountId=${ana.subaccountId}`;

  for (const [caller, status] of [
    [ben, 404],
    [key, 403],
  ]) {
    for (const path of [
      `/orders/${id}`,
      `/fills?orderId=${id}`,
      `/orders${filter}`,
      `/fills${filter}`,
      `/positions${filter}`,
    ]) {
      assertHas(await caller.refused.get(path), { status });
    }
    assertHas(await caller.refused.delete(`/orders/${id}`), { status });
    assertHas(await caller.refused.delete(`/orders${filter}`), { status });
    assertHas(
      await caller.refused.post("/orders", orderOf(ana, "buy", "1", "99")),
      { status },
    );
  }
});
