import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { MINUTE_MS } from "@tare/rules";
import { waitFor } from "../../support/index.js";
import { connectPlainSocket, TRANSPORTS } from "../../support/plain-socket.js";
import { connectSocket } from "../../support/sockets.js";
import { PERP, SPOT, assertHas } from "../../support/trading.js";
import { ana, exchange, letTimePass, trade } from "./scene.js";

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
