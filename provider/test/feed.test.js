import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { MINUTE_MS } from "@tare/rules";
import { Feed } from "../venues/feed.js";

test("a busy stream that falls behind is stale until it catches up, whatever the venue's clock says", async (t) => {
  const stream = new EventEmitter();
  const exchange = {
    has: { watchOrderBook: true },
    watchOrderBook: async () => (await once(stream, "book"))[0],
  };
  const feed = new Feed({ symbol: "SOL/USDT", staleMs: MINUTE_MS });
  const stopping = new AbortController();
  feed.follow(exchange, stopping.signal);
  t.after(() => stopping.abort());

  const problems = [];
  for (const minute of [10, 8, 11]) {
    stream.emit("book", { timestamp: minute * MINUTE_MS });
    await once(feed, "move");
    problems.push(feed.read().problem);
  }

  assert.deepEqual(problems, [undefined, "Its book is stale.", undefined]);
});

test("a silent book is stale as soon as a snapshot contradicts it", async (t) => {
  const bookAt = (price) => ({ bids: [[price, 1]], asks: [[price + 1, 1]] });
  const stream = new EventEmitter();
  const exchange = {
    has: { watchOrderBook: true },
    watchOrderBook: async () => (await once(stream, "book"))[0],
    fetchOrderBook: async () => bookAt(110),
  };
  const clock = t.mock.method(performance, "now", () => 0);
  const feed = new Feed({ symbol: "SOL/USDT", staleMs: 300 });
  const stopping = new AbortController();
  feed.follow(exchange, stopping.signal);
  t.after(() => stopping.abort());

  stream.emit("book", bookAt(100));
  await once(feed, "move");
  clock.mock.mockImplementation(() => 150);
  await once(feed, "move");
  assert.deepEqual(feed.read(), { problem: "Its book is stale." });

  stream.emit("book", bookAt(110));
  await once(feed, "move");
  assert.deepEqual(feed.read(), { book: bookAt(110) });
});
