import { BadRequest } from "ccxt";
import { marketOf, marketsOf } from "../methods/fields.js";
import { readHistory } from "../methods/history.js";
import { readCandles } from "../methods/market-data.js";
import { Feed, MAX_UNREAD } from "./feed.js";
import { lastOf, streamOf, unWatchChannels, watchItems } from "./watching.js";

const ALL_TICKERS = "ticker";

/** One more than a watcher can hold, so that it is told of a gap which is too long to fill. */
const MAX_MISSED = MAX_UNREAD + 1;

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

function tradeStream(exchange, market) {
  const feed = new Feed(({ id }) => id, exchange.options.tradesLimit);
  exchange.trades[market.symbol] = feed.items;

  const isNew = ({ id }) => Number(id) > Number(feed.items.at(-1)?.id ?? 0);
  const read = (query) =>
    exchange.publicGet("trades/{symbol}", { symbol: market.id, ...query });

  return {
    feed,

    async catchUp() {
      if (feed.items.length === 0) return { items: [] };

      const missed = await readHistory(
        { read, time: "ts", keep: isNew },
        { from: feed.items.at(-1).timestamp, limit: MAX_MISSED },
      );
      return { items: missed.reverse() };
    },

    receive({ items }) {
      for (const trade of items.filter(isNew).reverse())
        feed.add(exchange.parseTrade(trade));
    },
  };
}

function candleStream(exchange, { id, symbol }, timeframe) {
  const feed = new Feed(([time]) => time, exchange.options.OHLCVLimit);
  (exchange.ohlcvs[symbol] ??= {})[timeframe] = feed.items;

  const read = (query) =>
    exchange.publicGet("candles/{symbol}", {
      symbol: id,
      interval: timeframe,
      ...query,
    });

  return {
    feed,

    // The last candle that was heard of may have gone on changing.
    async catchUp([first]) {
      if (feed.items.length === 0) return { items: [] };

      const [from] = feed.items.at(-1);
      const to = Date.parse(first.items[0].time);
      return {
        items: await readCandles(read, { from, to, limit: MAX_MISSED }),
      };
    },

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
    if (!Object.hasOwn(this.timeframes, timeframe)) {
      throw new BadRequest(
        `tare takes a timeframe as one of ${Object.keys(this.timeframes).join(", ")}, not "${timeframe}"`,
      );
    }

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
