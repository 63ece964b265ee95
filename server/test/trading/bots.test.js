import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@tare/rules";
import {
  PERP,
  SPOT,
  assertHas,
  fund,
  orderOf,
  place,
  setIndex,
  startTrading,
} from "../support/trading.js";

const { exchange, ben } = await startTrading({ after });

/** A funded user's key. It never names its subaccount. */
async function createBot(options) {
  const user = await exchange.createUser({ twoFactor: true });
  await fund(exchange, user, { USDT: "10000" });

  return { ...(await exchange.createApiKey(user, options)), user };
}

const bid = (bot, clientOrderId) =>
  orderOf(bot, "buy", "1", "96", { clientOrderId });
const idsAt = async (client, path) =>
  (await client.get(path)).items.map(({ id }) => id);

test("a client id is unique among a subaccount's open orders, also after a restart", async () => {
  const bot = await createBot();
  const first = await bot.post("/orders", bid(bot, "bid-1"));
  await ben.delete(
    `/orders/${(await ben.post("/orders", bid(ben, "bid-1"))).id}`,
  );
  await exchange.restart();

  assertHas(await bot.refused.post("/orders", bid(bot, "bid-1")), {
    status: 422,
    code: "duplicate_client_order_id",
    field: "clientOrderId",
  });

  const path = "/orders?clientOrderId=bid-1";
  await bot.post("/orders", bid(bot, "bid-2"));
  assert.deepEqual(
    (await bot.delete(path)).items.map(({ id }) => id),
    [first.id],
  );
  const second = await bot.post("/orders", bid(bot, "bid-1"));

  assert.deepEqual(await idsAt(bot, path), [second.id, first.id]);
  assert.deepEqual(await idsAt(bot, `${path}&state=open`), [second.id]);
  assert.deepEqual(await idsAt(bot, `${path}&state=closed`), [first.id]);
  assert.deepEqual(await idsAt(bot, `${path}&side=sell`), []);

  const { next } = await bot.get(`${path}&limit=1`);
  assert.deepEqual(await idsAt(bot, `${path}&cursor=${next}`), [first.id]);
});

test("closed orders are found by how they ended", async () => {
  const bot = await createBot();
  const cancelled = await bot.post("/orders", bid(bot, "same"));
  await bot.delete(`/orders/${cancelled.id}`);
  await place(ben, "sell", "1", "100");
  const filled = await bot.post("/orders", {
    ...bid(bot, "same"),
    price: "100",
  });
  await bot.post("/orders", bid(bot, "same"));

  for (const [query, orders] of [
    ["status=filled", [filled]],
    ["status=filled&clientOrderId=same", [filled]],
    [`status=cancelled&state=closed&symbol=${SPOT}`, [cancelled]],
    ["status=filled&state=open", []],
    ["state=closed&side=buy", [filled, cancelled]],
  ])
    assert.deepEqual(
      await idsAt(bot, `/orders?${query}`),
      orders.map(({ id }) => id),
    );
});

test("a client id has 1 to 64 characters", async () => {
  const bot = await createBot();
  const longest = `"{é,NULL}\\`.padEnd(64, "x");

  for (const wrong of ["", `${longest}x`, "a\0", 7])
    assertHas(await bot.refused.post("/orders", bid(bot, wrong)), {
      status: 400,
      field: "clientOrderId",
    });

  const { id } = await bot.post("/orders", bid(bot, longest));
  assert.equal((await bot.get(`/orders/${id}`)).clientOrderId, longest);
});

test("a batch's orders have their own ids, or else share its key, however long", async () => {
  const bot = await createBot();
  const idempotencyKey = "k".repeat(128);
  const orders = ["a", "a", undefined, undefined].map((id) => bid(bot, id));

  const send = () =>
    bot.post("/orders/batch", { place: orders }, { idempotencyKey });
  const answer = await send();

  assert.deepEqual(
    answer.place.map(({ order, error }) => order?.clientOrderId ?? error.code),
    ["a", "duplicate_client_order_id", idempotencyKey, idempotencyKey],
  );
  assert.deepEqual(await send(), answer);
});

test("a fill shows its order's client id", async () => {
  const bot = await createBot();
  const { id } = await place(bot, "buy", "1", "99", { clientOrderId: "mine" });
  await place(ben, "sell", "1", "99");

  assertHas((await bot.get(`/fills?orderId=${id}`)).items[0], {
    clientOrderId: "mine",
  });
});

test("a dead man's switch takes 1 s to 10 minutes, and survives a restart", async () => {
  const bot = await createBot();
  const { id } = await bot.post("/orders", bid(bot));

  for (const timeoutMs of [-1, 999, 600_001, "1000"])
    assertHas(
      await bot.refused.post("/orders/cancel-after", {
        timeoutMs,
      }),
      { status: 400, field: "timeoutMs" },
    );
  assert.deepEqual(
    await bot.post("/orders/cancel-after", { timeoutMs: 1000 }),
    {
      subaccountId: bot.user.subaccountId,
      cancelAt: new Date(exchange.clock.now() + 1000).toISOString(),
    },
  );

  await exchange.restart();
  exchange.clock.advance(1000);
  await exchange.runDueWork();

  assertHas(await bot.get(`/orders/${id}`), {
    status: "cancelled",
    reason: "The dead man’s switch was not renewed in time.",
  });
  const { items } = await bot.user.get("/notices?kind=orders_timed_out");
  assert.equal(items.length, 1);
});

test("a token says when it expires, and what it is for", async () => {
  const { id: keyId, secret, user } = await createBot({ scopes: ["read"] });
  const { accessToken, ...terms } = await exchange.api.post("/auth/token", {
    keyId,
    secret,
  });
  const reader = exchange.client(accessToken);

  assertHas(terms, {
    expiresIn: 900,
    scopes: ["read"],
    subaccountId: user.subaccountId,
  });

  exchange.clock.advance(
    Date.parse(terms.expiresAt) - exchange.clock.now() - 1,
  );
  assert.deepEqual(await reader.get("/rewards"), { items: [], next: null });
  assert.deepEqual(await reader.get("/fees"), {
    tier: 0,
    makerRate: "0.0003",
    takerRate: "0.0005",
    rebateRate: "0",
  });

  exchange.clock.advance(1);
  assertHas(await reader.refused.get("/fees"), { status: 401 });
});

test("every history is cut by time, and by market where it has one", async () => {
  const bot = await createBot();
  const { user } = bot;
  await fund(exchange, user, { TARE: "1000" });
  await fund(exchange, "rewards", { TARE: "1000" });
  await user.post("/stake", { amount: "1000" });

  for (let round = 0; round < 4; round += 1) {
    await setIndex(exchange, { SOL: "100" });
    await place(ben, "sell", "1", "100", { mode: "perp" });
    await place(bot, "buy", "1", "100", { mode: "perp" });
    await place(ben, "sell", "1", "100");
    await bot.post("/conversions", {
      from: "USDT",
      to: "SOL",
      amount: "50",
      minReceive: "0",
    });
    await fund(exchange, user, { USDT: "5" });

    for (const durationMs of [HOUR_MS, DAY_MS]) {
      await exchange.runDueWork();
      exchange.clock.advance(durationMs);
    }
  }

  const timeFields = {
    "/orders?state=closed&": "updatedAt",
    "/fills?": "ts",
    "/ledger?": "createdAt",
    "/deposits?": "createdAt",
    "/conversions?": "createdAt",
    "/funding-payments?": "createdAt",
    "/rewards?": "date",
    [`/trades/${SPOT}?`]: "ts",
    [`/funding/${PERP}?`]: "fundedAt",
  };

  async function readAll(path, cursor) {
    const { items, next } = await bot.get(
      `${path}&limit=3${cursor ? `&cursor=${cursor}` : ""}`,
    );

    return next ? [...items, ...(await readAll(path, next))] : items;
  }

  for (const [path, field] of Object.entries(timeFields)) {
    const timeOf = (item) => new Date(item[field]).toISOString();
    const all = await readAll(path);
    const [to, from, earlier] = new Set(all.map(timeOf));

    assert.ok(earlier, `${path} has too little to cut`);
    assert.deepEqual(
      await readAll(`${path}from=${from}&to=${to}`),
      all.filter((item) => timeOf(item) === from),
    );
  }

  for (const [path, name, value] of [
    ["/ledger?", "symbol", PERP],
    ["/ledger?", "asset", "SOL"],
    ["/funding-payments?", "symbol", SPOT],
  ]) {
    assert.deepEqual(
      await readAll(`${path}${name}=${value}`),
      (await readAll(path)).filter((item) => item[name] === value),
    );
  }

  const payments = await readAll("/funding-payments?");
  const ofPosition = await readAll(
    `/positions/${payments[0].positionId}/funding?`,
  );
  assert.deepEqual(
    payments.map(({ paid }) => paid),
    ofPosition.map(({ paid }) => paid),
  );
});
