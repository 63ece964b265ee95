import { dated, marketsOf } from "../methods/fields.js";
import { Feed } from "./feed.js";
import { streamOf, unWatchChannels, watchStreams } from "./watching.js";

const channelOf = ({ id }) => `book:${id}`;

function bookStream(exchange, { symbol }) {
  const book = exchange.orderBook();
  const feed = new Feed(() => symbol);

  /** Null while a snapshot is awaited. */
  let epoch = null;

  function applyDelta({ bids, asks, seq, ts }) {
    exchange.handleDeltasWithKeys(book.bids, bids);
    exchange.handleDeltasWithKeys(book.asks, asks);
    Object.assign(book, dated(ts), { nonce: seq });
    feed.add(book);
  }

  function applySnapshot(snapshot) {
    epoch = snapshot.epoch;
    book.reset(exchange.parseBook(snapshot, symbol));
    exchange.orderbooks[symbol] = book;
    feed.add(book);
  }

  return {
    feed,
    takenAtMs: 0,

    reset() {
      epoch = null;
      feed.clear();
      delete exchange.orderbooks[symbol];
    },

    receive(message, subscription) {
      if (message.type === "snapshot") return applySnapshot(message);
      if (epoch === null) return;

      const hasGap = message.epoch !== epoch || message.seq > book.nonce + 1;
      if (hasGap) subscription.start();
      else if (message.seq > book.nonce) applyDelta(message);
    },
  };
}

/** The book that has waited longest goes first, so that a busy market cannot hide a quiet one. */
function takeChanged(streams, name) {
  const inTurn = streams.toSorted((a, b) => a.takenAtMs - b.takenAtMs);

  for (const stream of inTurn) {
    const [book] = stream.feed.take(name);
    if (!book) continue;

    stream.takenAtMs = performance.now();
    return book;
  }
}

/** A copy, since the levels beyond the limit are needed when nearer ones go. */
function topOf(exchange, book, limit) {
  const best = (side) =>
    Array.from({ length: Math.min(limit, side.length) }, (_, at) => side[at]);

  return exchange.orderBook({
    ...book,
    bids: best(book.bids),
    asks: best(book.asks),
  });
}

export const bookStreamMethods = {
  watchOrderBook(symbol, limit) {
    return this.watchOrderBookForSymbols([symbol], limit);
  },

  async watchOrderBookForSymbols(symbols, limit) {
    const streams = (await marketsOf(this, symbols)).map((market) =>
      streamOf(this, channelOf(market), () => bookStream(this, market)),
    );
    const name = `books ${symbols}`;
    const take = () => takeChanged(streams, name);

    const book = await watchStreams(this, { name, streams, take });
    return limit ? topOf(this, book, limit) : book;
  },

  unWatchOrderBook(symbol) {
    return this.unWatchOrderBookForSymbols([symbol]);
  },

  async unWatchOrderBookForSymbols(symbols) {
    const markets = await marketsOf(this, symbols);

    return unWatchChannels(this, markets.map(channelOf));
  },
};
