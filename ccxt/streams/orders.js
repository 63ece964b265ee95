// The user's orders and fills. From the first call on, a dropped link loses no fill and no order's last state.

import { isDeepStrictEqual } from "node:util";
import { symbolFilter } from "../methods/fields.js";
import { readHistory } from "../methods/history.js";
import { Feed } from "./feed.js";
import { lastOf, streamOf, watchItems, watchStreams } from "./watching.js";

/** An engine that takes over may have a clock that is a little behind. */
const OVERLAP_MS = 5000;

const idOf = ({ id }) => id;

function orderStream(exchange) {
  const orders = new Feed(idOf, exchange.options.ordersLimit);
  const fills = new Feed(idOf, exchange.options.tradesLimit);
  exchange.orders = orders.items;
  exchange.myTrades = fills.items;

  /** By the exchange's clock. Nothing before it can have been missed. */
  let heardToMs;
  let lastFillId = 0;

  const readSince = (path, query) =>
    readHistory(
      { read: (page) => exchange.privateGet(path, page) },
      { from: heardToMs, limit: Infinity, query },
    );

  return {
    isPrivate: true,
    orders,
    fills,

    async begin() {
      if (heardToMs !== undefined) return;

      const nowMs = await exchange.fetchTime();
      heardToMs ??= nowMs;
    },

    // The open ones come first, so that an order which ends meanwhile is in both lists and not in neither.
    async catchUp() {
      const { items } = await exchange.privateGet("orders");
      const changed = items.filter(
        ({ updatedAt }) => Date.parse(updatedAt) >= heardToMs,
      );
      const ended = await readSince("orders", { state: "closed" });

      return {
        orders: [...changed.reverse(), ...ended],
        fills: await readSince("fills"),
      };
    },

    receive(message) {
      for (const order of message.orders ?? []) {
        const changedAtMs = Date.parse(order.updatedAt);
        heardToMs = Math.max(heardToMs, changedAtMs - OVERLAP_MS);

        if (!isDeepStrictEqual(order, orders.get(order.id)?.info))
          orders.add(exchange.parseOrder(order));
      }

      for (const fill of message.fills) {
        if (Number(fill.id) <= lastFillId) continue;

        lastFillId = Number(fill.id);
        fills.add(exchange.parseTrade(fill));
      }
    },
  };
}

const ordersOf = (exchange) =>
  streamOf(exchange, "orders", () => orderStream(exchange));

const watchFeed = (feedName) =>
  async function (symbol, since, limit) {
    const stream = ordersOf(this);
    const [isWanted] = await Promise.all([
      symbolFilter(this, symbol ? [symbol] : []),
      stream.begin(),
    ]);

    const items = await watchItems(this, {
      name: `${feedName} ${symbol ?? ""}`,
      streams: [stream],
      feeds: [stream[feedName]],
      isWanted,
    });
    return lastOf(this, items, since, limit);
  };

export const orderStreamMethods = {
  watchOrders: watchFeed("orders"),
  watchMyTrades: watchFeed("fills"),

  /** Resolves once the stream is live, so that a history which is read after it leaves no gap. */
  async subscribeOrders() {
    const stream = ordersOf(this);
    await Promise.all([this.loadMarkets(), stream.begin()]);

    const watch = { name: "subscribed", streams: [stream], take: () => true };
    await watchStreams(this, watch);
  },
};
