import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@tare/rules";
import { HANDSHAKE_TIMEOUT_MS } from "../../../realtime/client.js";
import { PING_MS } from "../../../realtime/plain-socket.js";
import { waitFor } from "../../support/index.js";
import { connectPlainSocket } from "../../support/plain-socket.js";
import { SPOT } from "../../support/trading.js";
import { times } from "../../wallet/support.js";
import { ana, createBot, exchange } from "./scene.js";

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
