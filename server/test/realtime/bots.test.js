import assert from "node:assert/strict";
import { after, test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { MINUTE_MS } from "@tare/rules";
import {
  HANDSHAKE_TIMEOUT_MS,
  MAX_MESSAGE_BYTES,
} from "../../realtime/client.js";
import { PING_MS } from "../../realtime/plain-socket.js";
import { MAX_UNANSWERED } from "../../realtime/requests.js";
import { waitFor } from "../support/index.js";
import { connectPlainSocket, TRANSPORTS } from "../support/plain-socket.js";
import { connectSocket } from "../support/sockets.js";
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
import { times } from "../wallet/support.js";

const { exchange, ana, ben } = await startTrading({ after });

const bid = (price = "96") => orderOf({}, "buy", "1", price);

async function createBot(connect, options) {
  const user = await exchange.createUser({ twoFactor: true });
  await fund(exchange, user, { USDT: "100", SOL: "10" });
  const key = await exchange.createApiKey(user, options);

  return { user, key, ...(await connect(exchange, key)) };
}

async function letTimePass(durationMs) {
  exchange.clock.advance(durationMs);
  await setIndex(exchange, { SOL: "100" });
}

async function trade(quantity, price) {
  await place(ben, "sell", quantity, price);
  await place(ana, "buy", quantity, price);
}

// It comes first, since it needs an exchange that nobody else listens to.
test("a candle channel shows the trades that were made while nobody listened", async () => {
  const { ask, messages } = await connectPlainSocket(exchange);
  const channel = `candles:${SPOT}:1m`;

  for (const price of ["101", "100"]) {
    await trade("1", price);
    await ask("subscribe", channel);
    await ask("unsubscribe", channel);
  }

  assertHas(messages(channel).at(-1).items[0], { close: "100", volume: "2" });
});

for (const [transport, connect] of TRANSPORTS) {
  test(`${transport} trades as REST does, under the same idempotency keys`, async () => {
    const { key, ask } = await createBot(connect);

    const { ok, ...order } = await ask("place", bid(), "first");
    const { id } = order;
    assert.deepEqual(
      await key.post("/orders", bid(), { idempotencyKey: "first" }),
      order,
    );
    assertHas(await ask("place", bid("97"), "first"), {
      code: "idempotency_conflict",
    });

    const { status, ...refusal } = await key.refused.post("/orders", bid());
    assert.deepEqual(await ask("place", bid()), { ok: false, ...refusal });

    assertHas(await ask("amend", { id, price: "97" }), { id, price: "97" });
    assertHas(await ask("cancel", { id: 7 }), {
      code: "invalid_request",
      field: "id",
    });
    assertHas(await ask("cancel", { id }), { id, status: "cancelled" });

    const { place: placed } = await ask("batch", { place: [bid()] });
    const { items } = await ask("cancelAll", { keepStops: true });
    assertHas(items[0], { id: placed[0].order.id, status: "cancelled" });
    assertHas(await ask("cancelAfter", { timeoutMs: 0 }), { cancelAt: null });
  });

  test(`${transport} applies writes in the order sent, with keys or without`, async () => {
    const { ask } = await createBot(connect);

    // The funds cover one order, so each needs the cancel before it.
    const pairs = await Promise.all(
      times(150, (at) =>
        Promise.all([
          ask("place", bid(), at % 2 ? `place ${at}` : undefined),
          ask("cancelAll", {}, at % 3 ? undefined : `cancel ${at}`),
        ]),
      ),
    );

    assert.deepEqual(
      pairs.map(([, { items }]) => items.map(({ id }) => id)),
      pairs.map(([{ id }]) => [id]),
    );
  });

  test(`${transport} takes no order with an expired token, or once frozen, and ends with its key`, async () => {
    const { user, key, ask, closed } = await createBot(connect);

    await letTimePass(15 * MINUTE_MS);
    assertHas(await ask("place", bid()), { code: "unauthorized" });

    const [, order] = await Promise.all([
      ask("authenticate", key.freshToken()),
      ask("place", bid()),
    ]);
    assertHas(order, { status: "new" });

    await exchange.context.engine.submit({
      type: "freezeUser",
      userId: user.id,
      frozen: true,
    });
    assertHas(await ask("place", bid()), { code: "account_frozen" });

    await user.delete(`/api-keys/${key.id}`);
    await closed();
  });

  test(`${transport} is not read while 1,000 requests wait, and then answers them all`, async (t) => {
    const { ask } = await createBot(connect);
    const { engine } = exchange.context;
    const { submit } = engine;
    let waitingCount = 0;
    let release;
    const released = new Promise((resolve) => (release = resolve));

    t.mock.method(engine, "submit", async (command, options) => {
      if (command.type !== "cancelAllOrders") return submit(command, options);

      waitingCount += 1;
      await released;
      return [];
    });
    const answers = Promise.all(
      times(2 * MAX_UNANSWERED, () => ask("cancelAll", {}, "k".repeat(128))),
    );
    await waitFor(() => waitingCount >= MAX_UNANSWERED);
    await exchange.api.get("/time");

    assert.ok(waitingCount < 1.5 * MAX_UNANSWERED, `${waitingCount} wait`);
    release();
    assert.ok((await answers).every(({ ok }) => ok));
  });
}

test("the OpenAPI document describes the socket, apart from its paths", async () => {
  const { paths, "x-socket": socket } = await exchange.api.get("/openapi.json");
  const fieldsOf = ({ requestBody }) =>
    Object.keys(requestBody.content["application/json"].schema.properties);

  assert.deepEqual(fieldsOf(socket.operations.amend), [
    "id",
    ...fieldsOf(paths["/orders/{id}"].patch),
  ]);
  assert.equal(socket.channels.orders["x-access"], "read");
  assert.doesNotMatch(Object.keys(paths).join(), /socket/);
});

test("the OpenAPI document requires a subaccount only where a key cannot call", async () => {
  const { paths, "x-socket": socket } = await exchange.api.get("/openapi.json");
  const bodyOf = ({ requestBody }) =>
    requestBody.content["application/json"].schema;
  const needsIt = ({ required }) => required.includes("subaccountId");

  assertHas(paths["/orders"].get.parameters[0], {
    name: "subaccountId",
    required: false,
  });
  assert.ok(!needsIt(bodyOf(paths["/orders"].post)));
  assert.ok(!needsIt(bodyOf(socket.operations.batch).properties.place.items));
  assert.ok(needsIt(bodyOf(paths["/api-keys"].post)));
});

test("the longest batch fits in a frame, also indented and with escaped text", () => {
  const decimal = "123456789012.12345678";
  const decimals = [
    "quantity",
    "price",
    "triggerPrice",
    "worstPrice",
    "takeProfit",
    "stopLoss",
  ];
  const order = {
    ...orderOf(ana, "sell", "1", "1"),
    ...Object.fromEntries(decimals.map((name) => [name, decimal])),
    triggerDirection: "falling",
    timeInForce: "post_only",
    reduceOnly: false,
    leverage: 20,
    clientOrderId: "x".repeat(64 * "\\ud83d\\ude00".length),
  };
  const frame = { op: "batch", data: { place: times(20, () => order) } };

  assert.ok(JSON.stringify(frame, null, 2).length < MAX_MESSAGE_BYTES);
});

test("a rooted device's writes need its code, and keep their order", async () => {
  const user = await exchange.createUser({
    twoFactor: true,
    device: { rooted: true },
  });
  await fund(exchange, user, { USDT: "100" });
  const { ask } = await connectPlainSocket(exchange, user);
  const order = orderOf(user, "buy", "1", "96");

  const [refused, placed, cancelled] = await Promise.all([
    ask("place", order),
    ask("place", { ...order, twoFactorCode: user.currentCode() }),
    ask("cancelAll", { subaccountId: user.subaccountId }),
  ]);

  assertHas(refused, { code: "two_factor_required" });
  assertHas(cancelled.items[0], { id: placed.id, status: "cancelled" });
});

test("the error names the part of a frame that is of the wrong type", async () => {
  const { socket, frames } = await createBot(connectPlainSocket);

  for (const [frame, reason] of [
    ['{"op":"subscribe","data":["ticker"]}', /^data must be a string/],
    ['{"op":"authenticate","data":{"token":"x"}}', /^data must be a string/],
    ['{"op":"cancelAll","key":5}', /^key must be a string/],
    // It would come back rounded, and match no request.
    ['{"op":"ping","id":1736308800123456789}', /^A frame’s id/],
  ]) {
    frames.length = 0;
    socket.send(frame);
    assert.match((await waitFor(() => frames[0])).reason, reason);
  }
});

test("frames may follow authenticate without waiting for it", async () => {
  const { key } = await createBot(connectPlainSocket);
  const { ask, frames } = await connectPlainSocket(exchange);

  await Promise.all([
    ask("authenticate", key.freshToken()),
    ask("subscribe", "orders"),
    ask("place", bid(), "mine"),
  ]);

  const [order] = (await key.get("/orders?clientOrderId=mine")).items;
  assert.deepEqual(frames, [
    { id: 1, ok: true },
    { id: 2, ok: true },
    { channel: "orders", data: { orders: [order], fills: [] } },
    { id: 3, ok: true, data: order },
  ]);
});

test("a malformed frame gets a clear error, and the socket goes on", async () => {
  const { socket, frames, ask, closed } = await connectPlainSocket(exchange);
  const deep = "[".repeat(9000) + "]".repeat(9000);
  const cases = [
    ["", null, /one JSON object/],
    ['{"id":7,', null, /one JSON object/],
    [Buffer.of(0, 255), null, /one JSON object/],
    ["null", null, /one JSON object/],
    ["[]", null, /one JSON object/],
    ['{"id":"a"}', "a", /op is required/],
    ['{"id":"b","op":"toString"}', "b", /op must be one of authenticate/],
    [`{"id":${deep},"op":"ping"}`, null, /id must be a number/],
    ['{"id":"c","op":"ping","Key":"k"}', "c", /no field named Key/],
    [`{"id":"d","op":"ping","data":${deep}}`, "d", /nested more than 8/],
  ];

  for (const [frame] of cases) socket.send(frame);
  assertHas(await ask("ping"), { ok: true });

  cases.forEach(([, id, reason], at) => {
    assertHas(frames[at], { id, ok: false, code: "invalid_request" });
    assert.match(frames[at].reason, reason);
  });

  socket.send("x".repeat(MAX_MESSAGE_BYTES + 1));
  assert.equal(await closed(), 1009);
});

test("both transports carry the same messages on every channel", async () => {
  const channels = [
    ...["ticker", "instruments", "orders", "account"],
    ...[
      `ticker:${SPOT}`,
      `book:${SPOT}`,
      `trades:${SPOT}`,
      `candles:${SPOT}:1h`,
    ],
  ];
  const sockets = await Promise.all(
    TRANSPORTS.map(([, connect]) => connect(exchange, ana)),
  );
  await Promise.all(
    sockets.map((socket) => socket.subscribe(...channels, `ticker:${PERP}`)),
  );

  await trade("1", "101");

  const book = await exchange.api.get(`/book/${SPOT}`);
  const lastMessages = [];
  for (const { next, messages } of sockets) {
    await next(`trades:${SPOT}`);
    await next(
      `book:${SPOT}`,
      ({ seq, ts }) => seq === book.seq && ts === book.ts,
    );
    await next(`ticker:${SPOT}`, ({ items }) => items[0].last === "101");

    for (const { items } of messages(`ticker:${PERP}`))
      assert.deepEqual(
        items.map(({ symbol }) => symbol),
        [PERP],
      );
    lastMessages.push(channels.map((channel) => messages(channel).at(-1)));
  }

  assert.equal(Date.parse(book.ts), exchange.clock.now());
  assert.ok(lastMessages[0].every(Boolean));
  assert.deepEqual(...lastMessages);
});

test("the candles of a channel are those of REST, whenever it is joined", async () => {
  const socket = await connectSocket(exchange);
  const intervals = ["1m", "5m", "1w"];

  async function assertAsRest(limit) {
    for (const interval of intervals) {
      const { items } = await exchange.api.get(
        `/candles/${SPOT}?interval=${interval}&limit=${limit}`,
      );

      await waitFor(() => {
        const sent = socket
          .messages(`candles:${SPOT}:${interval}`)
          .flatMap((message) => message.items);
        const chart = [
          ...new Map(sent.map((each) => [each.time, each])).values(),
        ];
        const shown = (candles) =>
          JSON.stringify(candles.slice(-Math.min(limit, chart.length)));

        return shown(chart) === shown(items);
      }, `the ${interval} candles`);
    }
  }

  await trade("1", "100");
  await Promise.all([
    socket.subscribe(...intervals.map((each) => `candles:${SPOT}:${each}`)),
    trade("2", "102"),
  ]);
  await trade("0.5", "99");
  await assertAsRest(1);

  await letTimePass(MINUTE_MS);
  await assertAsRest(2);
  await trade("1", "103");
  await letTimePass(MINUTE_MS);
  await trade("1", "101");
  await assertAsRest(3);

  for (const channel of [
    `candles:${SPOT}`,
    `candles:${SPOT}:2m`,
    `book:${SPOT}:1m`,
    "ticker:{symbol}",
  ])
    assertHas(await socket.ask("subscribe", channel), { code: "not_found" });
});

test("a trade that is committed after the next candle has begun corrects its own", async () => {
  const { ask, messages } = await connectPlainSocket(exchange);
  const channel = `candles:${SPOT}:15m`;

  exchange.clock.advance(15 * MINUTE_MS);
  await ask("subscribe", channel);
  exchange.clock.advance(-15 * MINUTE_MS);
  await trade("1", "100.5");
  await letTimePass(15 * MINUTE_MS);

  const { items } = await exchange.api.get(
    `/candles/${SPOT}?interval=15m&limit=2`,
  );
  const sent = () => messages(channel).flatMap((message) => message.items);

  assertHas(items[1], { close: "100.5", volume: "0" });
  await waitFor(() => isDeepStrictEqual(sent().slice(-2), items));
});

test("a provider that stops answering pings loses its socket and its quotes", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const deaf = await createBot(
    (...given) => connectPlainSocket(...given, { autoPong: false }),
    { grant: ["quote"] },
  );
  const asks = async () => (await exchange.api.get(`/book/${SPOT}`)).asks;

  await deaf.ask("quote", {
    symbol: SPOT,
    ttlMs: 5000,
    bids: [],
    asks: [["104", "2"]],
  });
  t.mock.timers.tick(PING_MS);
  assert.deepEqual(await asks(), [["104", "2"]]);

  t.mock.timers.tick(PING_MS);
  await deaf.closed();
  await waitFor(async () => (await asks()).length === 0);
});

test("a plain socket that stops reading is dropped", async () => {
  const { socket } = await connectPlainSocket(exchange);
  const frame = JSON.stringify({ op: "ping", ["x".repeat(30_000)]: 1 });

  socket.pause();
  await waitFor(() => {
    times(20, () => socket.send(frame, () => {}));
    return socket.readyState !== socket.OPEN;
  });
  socket.terminate();
});

test("a plain socket is closed if it never renews its token, or idles where visitors have no room", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const stale = await connectPlainSocket(exchange, ana);
  const idle = await connectPlainSocket(exchange);
  t.mock.method(exchange.context.rateLimits, "spend", () =>
    Promise.reject(new Error("Used up")),
  );

  t.mock.timers.tick(HANDSHAKE_TIMEOUT_MS);
  t.mock.timers.tick(16 * MINUTE_MS - HANDSHAKE_TIMEOUT_MS);
  t.mock.timers.reset();

  assert.deepEqual([await idle.closed(), await stale.closed()], [1013, 4408]);
});

test("a plain socket is told why it is closed", async () => {
  const { user, key, closed } = await createBot(connectPlainSocket);
  const visitor = await connectPlainSocket(exchange);

  await user.delete(`/api-keys/${key.id}`);
  assert.equal(await closed(), 4401);

  await exchange.restart();
  assert.equal(await visitor.closed(), 1012);
});
