import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_MESSAGE_BYTES } from "../../../realtime/client.js";
import { waitFor } from "../../support/index.js";
import { connectPlainSocket } from "../../support/plain-socket.js";
import { assertHas, orderOf } from "../../support/trading.js";
import { times } from "../../wallet/support.js";
import { ana, bid, createBot, exchange } from "./scene.js";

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
