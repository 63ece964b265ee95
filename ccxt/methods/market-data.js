import { MAX_CANDLES } from "../description.js";
import { dated, marketOf, soleMarketId, symbolFilter } from "./fields.js";
import { readHistory, spanOf, timesOf, withoutAccountType } from "./history.js";

/** The exchange gives the first candles from `from` or, without one, the last before `to`. */
export async function readCandles(read, span) {
  const isForward = span.from !== undefined;
  const pages = [];
  let { from, to, limit: left } = span;

  while (left > 0 && !(from >= to)) {
    const limit = Math.min(left, MAX_CANDLES);
    const { items } = await read({ ...timesOf({ from, to }), limit });
    pages.push(items);
    if (items.length < limit) break;

    left -= limit;
    if (isForward) from = Date.parse(items.at(-1).time) + 1;
    else to = Date.parse(items[0].time);
  }

  return (isForward ? pages : pages.reverse()).flat();
}

export const marketDataMethods = {
  async fetchTickers(symbols, params = {}) {
    const isWanted = await symbolFilter(this, symbols);
    const { items } = await this.publicGet("tickers", {
      symbol: soleMarketId(this, symbols),
      ...withoutAccountType(params),
    });
    const tickers = items.map((ticker) => this.parseTicker(ticker));

    return this.indexBy(tickers.filter(isWanted), "symbol");
  },

  fetchBidsAsks(symbols, params) {
    return this.fetchTickers(symbols, params);
  },

  fetchMarkPrices(symbols, params) {
    return this.fetchTickers(symbols, params);
  },

  parseTicker(info) {
    const market = this.safeMarket(info.symbol);
    const ticker = {
      symbol: market.symbol,
      ...dated(info.ts),
      bid: info.bid,
      ask: info.ask,
      open: info.open24h,
      high: info.high24h,
      low: info.low24h,
      last: info.last,
      baseVolume: info.baseVolume24h,
      quoteVolume: info.volume24h,
      indexPrice: info.indexPrice,
      markPrice: info.markPrice,
      info,
    };

    return this.safeTicker(ticker, market);
  },

  async fetchOrderBook(symbol, limit, params = {}) {
    const market = await marketOf(this, symbol);
    const book = await this.publicGet("book/{symbol}", {
      symbol: market.id,
      depth: limit ?? undefined,
      ...params,
    });

    return this.parseBook(book, market.symbol);
  },

  parseBook(book, symbol) {
    const timestamp = this.parse8601(book.ts);

    return { ...this.parseOrderBook(book, symbol, timestamp), nonce: book.seq };
  },

  async fetchOHLCV(symbol, timeframe = "1m", since, limit, params = {}) {
    const { id } = await marketOf(this, symbol);
    const span = spanOf(since, limit, params, MAX_CANDLES);
    const query = { symbol: id, interval: timeframe, ...span.query };

    const candles = await readCandles(
      (page) => this.publicGet("candles/{symbol}", { ...query, ...page }),
      span,
    );
    return candles.map((candle) => this.parseOHLCV(candle));
  },

  parseOHLCV({ time, open, high, low, close, volume }) {
    const figures = [open, high, low, close, volume];

    return [Date.parse(time), ...figures.map((each) => this.parseNumber(each))];
  },

  async fetchTrades(symbol, since, limit, params = {}) {
    const { id } = await marketOf(this, symbol);
    const read = (query) =>
      this.publicGet("trades/{symbol}", { symbol: id, ...query });

    return this.parseTrades(
      await readHistory({ read, time: "ts" }, spanOf(since, limit, params)),
    );
  },

  /** They stay in the order given. The base class would compare the ids of one millisecond as text. */
  parseTrades(trades) {
    return trades.map((trade) => this.parseTrade(trade));
  },

  /** A public trade, or one of the user's fills. */
  parseTrade(info) {
    const market = this.safeMarket(info.symbol);
    const trade = {
      id: info.id,
      order: info.orderId,
      symbol: market.symbol,
      ...dated(info.ts),
      type: undefined,
      side: info.side,
      takerOrMaker: info.liquidity === "maker" ? "maker" : "taker",
      price: info.price,
      amount: info.qty,
      fee: info.feeAsset && {
        cost: info.fee,
        currency: this.safeCurrencyCode(info.feeAsset),
      },
      info,
    };

    return this.safeTrade(trade, market);
  },
};
