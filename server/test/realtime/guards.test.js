import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_MESSAGE_BYTES } from "../../realtime/client.js";
import { MAX_SUBSCRIPTIONS } from "../../realtime/subscriptions.js";
import { waitFor } from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import { assertHas, listMarket, startTrading } from "../support/trading.js";

async function listManyMarkets(exchange, count) {
  const symbols = Array.from({ length: count }, (_, at) => `SPOT_C${at}_USDT`);
  await Promise.all(symbols.map((symbol) => listMarket(exchange, symbol)));

  return symbols;
}

test("private channels and provider events need their token and scope", async (t) => {
  const { exchange, ana } = await startTrading(t);
  const nobody = await connectSocket(exchange);
  const session = await connectSocket(exchange, ana);

  await assert.rejects(
    connectSocket(exchange, { freshToken: () => "forged" }),
    ({ data }) => data.code === "unauthorized",
  );
  for (const channel of ["orders", "account"])
    assertHas(await nobody.ask("subscribe", channel), { code: "unauthorized" });
  for (const event of ["quote", "index"]) {
    assertHas(await nobody.ask(event, {}), { code: "unauthorized" });
    assertHas(await session.ask(event, {}), { code: "forbidden" });
  }
});

test("an ended session's or key's sockets stop, and no others", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const key = await exchange.createApiKey(ben);
  const [ofAna, ofBen, ofKey] = await Promise.all(
    [ana, ben, key].map((owner) => connectSocket(exchange, owner)),
  );

  await ana.post("/auth/logout");
  await ben.delete(`/api-keys/${key.id}`);

  await Promise.all([ofAna.closed(), ofKey.closed()]);
  assert.deepEqual(await ofBen.ask("subscribe", "orders"), { ok: true });
});

test("a socket renews its token but cannot change its owner", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const socket = await connectSocket(exchange, ana);

  assert.deepEqual(await socket.ask("authenticate", ana.freshToken()), {
    ok: true,
  });
  assertHas(await socket.ask("authenticate", ben.freshToken()), {
    code: "forbidden",
  });
  assertHas(await socket.ask("authenticate", { token: 1 }), {
    code: "invalid_request",
  });
  assertHas(await socket.ask("authenticate", "no token"), {
    code: "unauthorized",
  });
});

test("malformed messages get a reason, and an oversized one ends the socket", async (t) => {
  const { exchange } = await startTrading(t);
  const socket = await connectSocket(exchange);

  for (const channel of [null, 7, { channel: "ticker" }]) {
    assertHas(await socket.ask("subscribe", channel), {
      code: "invalid_request",
    });
  }
  for (const channel of ["book:SPOT_DOGE_USDT", "book:\0", "constructor"]) {
    assertHas(await socket.ask("subscribe", channel), {
      reason: "No such channel.",
    });
  }
  for (const event of ["error", "toString"])
    assertHas(await socket.ask(event, {}), { reason: "No such event." });

  socket.socket.emit("subscribe", "x".repeat(MAX_MESSAGE_BYTES));
  await socket.closed();
});

test("subscriptions and the rate of messages are limited", async (t) => {
  const { exchange } = await startTrading(t, { env: { RATE_LIMITS: "on" } });
  const symbols = await listManyMarkets(exchange, MAX_SUBSCRIPTIONS);
  const socket = await connectSocket(exchange);

  await socket.subscribe(...symbols.map((symbol) => `trades:${symbol}`));
  assertHas(await socket.ask("subscribe", "ticker"), {
    code: "subscription_limit",
  });

  const answers = await Promise.all(
    Array.from({ length: 2500 }, () => socket.ask("unsubscribe", "ticker")),
  );
  assert.deepEqual(
    new Set(answers.map(({ code }) => code)),
    new Set([undefined, "rate_limited"]),
  );
});

test("a reader that stops reading is dropped", async (t) => {
  const { exchange } = await startTrading(t);
  await listManyMarkets(exchange, 200);
  const { socket } = await connectSocket(exchange);

  socket.io.engine.transport.ws.pause();
  await waitFor(() => {
    for (let count = 0; count < 10; count += 1)
      socket.emit("subscribe", "ticker");
    return socket.disconnected;
  });

  const other = await connectSocket(exchange);
  assert.deepEqual(await other.ask("subscribe", "ticker"), { ok: true });
});
