import { isDeepStrictEqual } from "node:util";
import { SECOND_MS } from "@tare/rules";
import { figuresOf, stampTickers } from "../market-data/tickers.js";

/** Clients are promised a message every 5 s, by which they tell a quiet market from a dead link. */
const MAX_SILENCE_MS = 4 * SECOND_MS;

const channelOf = (symbol) => `ticker:${symbol}`;
const symbolOf = ({ instrument }) => instrument.symbol;

/** Works out the messages of `ticker` and `ticker:{symbol}`. */
export function createTickerNews({ markets, clock }, audiences, publish) {
  const touchedSymbols = new Set();
  const sentBySymbol = new Map();
  const sentAtMsByChannel = new Map();

  const figuresIn = (symbol) => figuresOf(markets.find(symbol));
  const isOverdue = (channel) =>
    performance.now() - sentAtMsByChannel.get(channel) >= MAX_SILENCE_MS;

  function send(channel, figures) {
    if (!audiences.has(channel)) return;

    sentAtMsByChannel.set(channel, performance.now());
    publish(channel, { items: stampTickers(figures, clock) });
  }

  function takeChanged() {
    const changed = [...touchedSymbols]
      .filter(
        (symbol) => audiences.has("ticker") || audiences.has(channelOf(symbol)),
      )
      .map(figuresIn)
      .filter(
        (figures) =>
          !isDeepStrictEqual(figures, sentBySymbol.get(figures.symbol)),
      );

    touchedSymbols.clear();
    for (const figures of changed) sentBySymbol.set(figures.symbol, figures);

    return changed;
  }

  return {
    note({ prices, days }) {
      for (const { symbol } of prices) touchedSymbols.add(symbol);
      for (const { symbol } of days) touchedSymbols.add(symbol);
    },

    snapshot(channel, symbols = markets.all().map(symbolOf)) {
      // The newcomer may see a value that is taken back before the next message.
      for (const symbol of symbols) sentBySymbol.delete(symbol);
      if (!audiences.has(channel))
        sentAtMsByChannel.set(channel, performance.now());

      return { items: stampTickers(symbols.map(figuresIn), clock) };
    },

    publishDue() {
      const changed = takeChanged();

      if (changed.length > 0 || isOverdue("ticker")) send("ticker", changed);
      for (const figures of changed) send(channelOf(figures.symbol), [figures]);

      for (const symbol of markets.all().map(symbolOf)) {
        const channel = channelOf(symbol);
        if (audiences.has(channel) && isOverdue(channel))
          send(channel, [figuresIn(symbol)]);
      }
    },
  };
}
