import { isDeepStrictEqual } from "node:util";
import { SECOND_MS } from "@tare/rules";
import { figuresOf, stampTickers } from "../market-data/tickers.js";

/** Clients are promised a message every 5 s, by which they tell a quiet market from a dead link. */
const MAX_SILENCE_MS = 4 * SECOND_MS;

const channelOf = (symbol) => `ticker:${symbol}`;
const symbolOf = ({ instrument }) => instrument.symbol;

/** Works out the messages of `ticker`, `ticker:{symbol}` and `watchlist`. */
export function createTickerNews(
  { markets, clock },
  audiences,
  { present, broadcast, publish },
) {
  const touchedSymbols = new Set();
  const sentBySymbol = new Map();
  const sentAtMsByChannel = new Map();
  const watchedByClient = new WeakMap();

  const figuresIn = (symbol) => figuresOf(markets.find(symbol));
  const watchedBy = (client) => watchedByClient.get(client) ?? new Set();
  const isFollowed = (symbol) =>
    ["ticker", "watchlist", channelOf(symbol)].some((channel) =>
      audiences.has(channel),
    );
  const isOverdue = (channel) =>
    performance.now() - sentAtMsByChannel.get(channel) >= MAX_SILENCE_MS;

  const messageOf = (figures) => ({
    ts: clock.now(),
    items: stampTickers(figures, clock),
  });

  function send(channel, figures) {
    if (!audiences.has(channel)) return;

    sentAtMsByChannel.set(channel, performance.now());
    publish(channel, messageOf(figures));
  }

  /** Each socket has a message of its own, and all get one when a sign of life is due. */
  function sendWatched(changed) {
    const isDue = isOverdue("watchlist");
    if (!audiences.has("watchlist") || !(isDue || changed.length > 0)) return;
    if (isDue) sentAtMsByChannel.set("watchlist", performance.now());

    const news = present("watchlist", messageOf(changed));
    const bySymbol = new Map(news.items.map((item) => [item.symbol, item]));

    broadcast(audiences.of("watchlist"), "watchlist", (client) => {
      const items = [...watchedBy(client)].flatMap(
        (symbol) => bySymbol.get(symbol) ?? [],
      );
      return isDue || items.length > 0 ? { ...news, items } : null;
    });
  }

  function takeChanged() {
    const changed = [...touchedSymbols]
      .filter(isFollowed)
      .map(figuresIn)
      .filter(
        (figures) =>
          !isDeepStrictEqual(figures, sentBySymbol.get(figures.symbol)),
      );

    touchedSymbols.clear();
    for (const figures of changed) sentBySymbol.set(figures.symbol, figures);

    return changed;
  }

  function snapshot(channel, symbols = markets.all().map(symbolOf)) {
    // The newcomer may see a value that is taken back before the next message.
    for (const symbol of symbols) sentBySymbol.delete(symbol);
    if (!audiences.has(channel))
      sentAtMsByChannel.set(channel, performance.now());

    return messageOf(symbols.map(figuresIn));
  }

  return {
    note({ prices, days }) {
      for (const { symbol } of prices) touchedSymbols.add(symbol);
      for (const { symbol } of days) touchedSymbols.add(symbol);
    },

    snapshot,

    /** A symbol that is not listed is left out, so that it costs its sender none of the others. */
    watch(client, symbols) {
      const before = watchedBy(client);
      const listed = new Set(symbols.filter((each) => markets.prices(each)));
      watchedByClient.set(client, listed);

      return snapshot(
        "watchlist",
        [...listed].filter((symbol) => !before.has(symbol)),
      );
    },

    publishDue() {
      const changed = takeChanged();

      if (changed.length > 0 || isOverdue("ticker")) send("ticker", changed);
      sendWatched(changed);
      for (const figures of changed) send(channelOf(figures.symbol), [figures]);

      for (const symbol of markets.all().map(symbolOf)) {
        const channel = channelOf(symbol);
        if (audiences.has(channel) && isOverdue(channel))
          send(channel, [figuresIn(symbol)]);
      }
    },
  };
}
