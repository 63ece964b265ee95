import { notFound, PUBLISHED_DEPTH } from "@tare/rules";
import { Book, Instrument, Trade } from "../features/markets/index.js";
import { isPublicTrade } from "../market-data/candles.js";
import { presenterOf } from "../records/index.js";
import { Audiences } from "./audiences.js";
import { createBroadcaster } from "./broadcast.js";
import { createTickerNews } from "./ticker-news.js";

/** Tickers and trades are gathered for this long. Book deltas come merged from the feed. */
const GATHER_MS = 200;

const OF_ONE_MARKET = /^(book|trades):(\w+)$/;

const presentBook = presenterOf(Book);
const presentTrade = presenterOf(Trade);
const presentInstruments = (instruments) => ({
  items: instruments.map(presenterOf(Instrument)),
});

/** The public channels: `ticker`, `instruments`, `book:{symbol}` and `trades:{symbol}`. */
export function createMarketChannels(context, io) {
  const { engine, markets } = context;
  const audiences = new Audiences();
  const broadcast = createBroadcaster(io);
  const tickerNews = createTickerNews(context);
  const tradesByChannel = new Map();
  let timer = null;

  const publish = (channel, message) =>
    broadcast(audiences.of(channel), channel, message);

  function publishGathered() {
    timer = null;

    const tickers = tickerNews.take();
    if (tickers) publish("ticker", tickers);

    for (const [channel, trades] of tradesByChannel)
      publish(channel, { items: trades.reverse().map(presentTrade) });
    tradesByChannel.clear();
  }

  // The engine's tick brings an update every second. Without an engine the ticker falls silent, as it should.
  markets.onUpdate((update, epoch) => {
    if (audiences.isEmpty) return;
    if (audiences.has("ticker")) tickerNews.note(update);
    if (audiences.has("instruments") && update.instruments.length > 0)
      publish("instruments", presentInstruments(update.instruments));

    for (const delta of update.books) {
      const channel = `book:${delta.symbol}`;
      if (audiences.has(channel))
        publish(channel, {
          type: "delta",
          ...presentBook({ epoch, ...delta }),
        });
    }

    timer ??= setTimeout(publishGathered, GATHER_MS).unref();
  });

  engine.onCommit(({ records }) => {
    if (audiences.isEmpty) return;

    for (const trade of records.fills.filter(isPublicTrade)) {
      const channel = `trades:${trade.symbol}`;
      if (!audiences.has(channel)) continue;

      if (!tradesByChannel.has(channel)) tradesByChannel.set(channel, []);
      tradesByChannel.get(channel).push(trade);
    }
  });

  function firstMessage(channel) {
    if (channel === "ticker") return tickerNews.snapshot();
    if (channel === "instruments")
      return presentInstruments(markets.all().map((each) => each.instrument));

    const [, kind, symbol] = OF_ONE_MARKET.exec(channel) ?? [];
    if (!markets.prices(symbol)) throw notFound("channel");

    return (
      kind === "book" && {
        type: "snapshot",
        ...presentBook(markets.book(symbol, PUBLISHED_DEPTH)),
      }
    );
  }

  return {
    join(channel, socket) {
      markets.requireLive();

      const message = firstMessage(channel);
      if (message) socket.emit(channel, message);

      return audiences.join(channel, socket);
    },
  };
}
