import { CANDLE_INTERVALS, notFound, PUBLISHED_DEPTH } from "@tare/rules";
import { z } from "zod";
import {
  Book,
  Candle,
  Instrument,
  PriceTick,
  Trade,
} from "../features/markets/index.js";
import { groupBy } from "../group-by.js";
import { isPublicTrade } from "../market-data/candles.js";
import { presenterOf } from "../records/index.js";
import { Audiences } from "./audiences.js";
import { createBroadcaster } from "./broadcast.js";
import { createCandleNews } from "./candle-news.js";
import { createSummaryNews } from "./summary-news.js";
import { createTickerNews } from "./ticker-news.js";

/** Tickers, trades and candles are gathered for this long. Book deltas come merged from the feed. */
const GATHER_MS = 200;

const itemsOf = (item) => z.object({ items: z.array(item) });

const Summary = PriceTick.pick({
  symbol: true,
  last: true,
  change24h: true,
  volume24h: true,
});

/** The public channels. `first` gives what a new subscriber is sent, or the promise of it. */
export const MARKET_CHANNELS = {
  ticker: {
    summary: "Every market's ticker, and then those that changed",
    response: itemsOf(PriceTick),
    first: ({ tickerNews }, channel) => tickerNews.snapshot(channel),
  },
  "ticker:{symbol}": {
    summary: "One market's ticker: at each change, and at least every 5 s",
    response: itemsOf(PriceTick),
    first: ({ tickerNews }, channel, symbol) =>
      tickerNews.snapshot(channel, [symbol]),
  },
  watchlist: {
    summary:
      "Every market's ticker, and then those named in `watch` that changed",
    response: itemsOf(PriceTick).extend({ ts: PriceTick.shape.ts }),
    first: ({ tickerNews }, channel) => tickerNews.snapshot(channel),
  },
  summary: {
    summary: "What ranks a market: of all, and then of 100 in turn every 4 s",
    response: itemsOf(Summary),
    first: ({ summaryNews }) => summaryNews.snapshot(),
  },
  instruments: {
    summary: "Every instrument, and then those whose terms or status changed",
    response: itemsOf(Instrument),
    first: ({ markets }) => ({
      items: markets.all().map(({ instrument }) => instrument),
    }),
  },
  "book:{symbol}": {
    summary: "A snapshot of a book, and then the levels that changed",
    response: z.object({ type: z.enum(["snapshot", "delta"]), ...Book.shape }),
    first: ({ markets }, channel, symbol) => ({
      type: "snapshot",
      ...markets.book(symbol, PUBLISHED_DEPTH),
    }),
  },
  "trades:{symbol}": {
    summary: "A market's new trades, newest first",
    response: itemsOf(Trade),
    first: () => null,
  },
  "candles:{symbol}:{interval}": {
    summary: "The latest candle, and then those that changed, oldest first",
    response: itemsOf(Candle),
    first: ({ candleNews }, ...named) => candleNews.snapshot(...named),
  },
};

function declarationOf(channel) {
  const name = channel
    .replace(/:\w+/, ":{symbol}")
    .replace(/:\w+/, ":{interval}");

  return Object.hasOwn(MARKET_CHANNELS, name) && MARKET_CHANNELS[name];
}

const present = (channel, message) =>
  presenterOf(declarationOf(channel).response)(message);

/** `join` subscribes a socket to a public channel, and `watch` sets the markets of its `watchlist`. */
export function createMarketChannels(context) {
  const { engine, markets } = context;
  const audiences = new Audiences();
  const broadcast = createBroadcaster();
  const tickerNews = createTickerNews(context, audiences, {
    present,
    broadcast,
    publish,
  });
  const summaryNews = createSummaryNews(context, audiences, publish);
  const candleNews = createCandleNews(context, audiences, publish);
  const trades = [];
  let timer = null;

  function publish(channel, message) {
    if (audiences.has(channel))
      broadcast(audiences.of(channel), channel, present(channel, message));
  }

  function publishGathered() {
    const tradesBySymbol = groupBy(trades.splice(0), ({ symbol }) => symbol);
    timer = null;

    tickerNews.publishDue();
    summaryNews.publishDue();
    candleNews.publishDue(tradesBySymbol);
    for (const [symbol, items] of tradesBySymbol)
      publish(`trades:${symbol}`, { items: items.toReversed() });
  }

  // The engine's tick brings an update every second. Without an engine the ticker falls silent, as it should.
  markets.onUpdate((update, epoch) => {
    if (audiences.isEmpty) return;

    tickerNews.note(update);
    if (update.instruments.length > 0)
      publish("instruments", { items: update.instruments });
    for (const delta of update.books)
      publish(`book:${delta.symbol}`, { type: "delta", epoch, ...delta });

    timer ??= setTimeout(publishGathered, GATHER_MS).unref();
  });

  engine.onCommit(({ records }) => {
    if (audiences.isEmpty) return;

    for (const fill of records.fills)
      if (isPublicTrade(fill)) trades.push(fill);
  });

  function join(channel, client) {
    markets.requireLive();

    const { first } = declarationOf(channel);
    const [, symbol, interval] = channel.split(":");
    if (
      !first ||
      (symbol && !markets.prices(symbol)) ||
      (interval && !Object.hasOwn(CANDLE_INTERVALS, interval))
    )
      throw notFound("channel");

    const message = first(
      { markets, tickerNews, summaryNews, candleNews },
      channel,
      symbol,
      interval,
    );

    return {
      first: Promise.resolve(message).then((ready) => present(channel, ready)),
      leave: audiences.join(channel, client),
    };
  }

  function watch(client, symbols) {
    markets.requireLive();
    return tickerNews.watch(client, symbols);
  }

  return { join, watch };
}
