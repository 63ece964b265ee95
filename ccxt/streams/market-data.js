import { marketOf, marketsOf } from "../methods/fields.js";
import { Feed } from "./feed.js";
import { lastOf, streamOf, unWatchChannels, watchItems } from "./watching.js";

const ALL_TICKERS = "ticker";

const tradeChannel = ({ id }) => `trades:${id}`;
const candleChannel = ({ id }, timeframe) => `candles:${id}:${timeframe}`;

async function tickerChannels(exchange, symbols) {
  await exchange.loadMarkets();
  if (!symbols?.length) return [ALL_TICKERS];

  return symbols.map((symbol) => `ticker:${exchange.market(symbol).id}`);
}

function tickerStream(exchange) {
  const feed = new Feed(({ symbol }) => symbol);

  return {
    feed,
    reset: () => feed.clear(),

    receive({ items }) {
      for (const ticker of items.map((item) => exchange.parseTicker(item))) {
        exchange.tickers[ticker.symbol] = ticker;
        feed.add(ticker);
      }
    },
  };
}

function tradeStream(exchange, { symbol }) {
  const feed = new Feed(({ id }) => id, exchange.options.tradesLimit);
  exchange.trades[symbol] = feed.items;

  return {
    feed,
    receive({ items }) {
      for (const trade of exchange.parseTrades(items.reverse()))
        feed.add(trade);
    },
  };
}

function candleStream(exchange, { symbol }, timeframe) {
  const feed = new Feed(([time]) => time, exchange.options.OHLCVLimit);
  (exchange.ohlcvs[symbol] ??= {})[timeframe] = feed.items;

  return {
    feed,
    receive({ items }) {
      for (const candle of items) feed.add(exchange.parseOHLCV(candle));
    },
  };
}

export const marketStreamMethods = {
  async watchTicker(symbol) {
    const [ticker] = Object.values(await this.watchTickers([symbol]));

    return ticker;
  },

  async watchTickers(symbols) {
    const channels = await tickerChannels(this, symbols);
    const streams = channels.map((channel) =>
      streamOf(this, channel, () => tickerStream(this)),
    );

    const tickers = await watchItems(this, { name: `${channels}`, streams });
    return this.indexBy(tickers, "symbol");
  },

  unWatchTicker(symbol) {
    return this.unWatchTickers([symbol]);
  },

  async unWatchTickers(symbols) {
    return unWatchChannels(this, await tickerChannels(this, symbols));
  },

  watchTrades(symbol, since, limit) {
    return this.watchTradesForSymbols([symbol], since, limit);
  },

  async watchTradesForSymbols(symbols, since, limit) {
    const streams = (await marketsOf(this, symbols)).map((market) =>
      streamOf(this, tradeChannel(market), () => tradeStream(this, market)),
    );

    const trades = await watchItems(this, {
      name: `trades ${symbols}`,
      streams,
    });
    return lastOf(this, this.sortBy(trades, "timestamp"), since, limit);
  },

  unWatchTrades(symbol) {
    return this.unWatchTradesForSymbols([symbol]);
  },

  async unWatchTradesForSymbols(symbols) {
    const markets = await marketsOf(this, symbols);

    return unWatchChannels(this, markets.map(tradeChannel));
  },

  async watchOHLCV(symbol, timeframe = "1m", since, limit) {
    const market = await marketOf(this, symbol);
    const name = candleChannel(market, timeframe);
    const stream = streamOf(this, name, () =>
      candleStream(this, market, timeframe),
    );

    const candles = await watchItems(this, { name, streams: [stream] });
    return lastOf(this, candles, since, limit, 0);
  },

  async unWatchOHLCV(symbol, timeframe = "1m") {
    const market = await marketOf(this, symbol);

    return unWatchChannels(this, [candleChannel(market, timeframe)]);
  },
};
