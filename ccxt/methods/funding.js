// What only perpetuals have: funding and open interest.

import { BadSymbol, Precise } from "ccxt";
import { dated, marketIdOf, marketOf } from "./fields.js";
import { readHistory, spanOf } from "./history.js";

async function perpetualOf(exchange, symbol) {
  const market = await marketOf(exchange, symbol);
  if (!market.swap)
    throw new BadSymbol(`tare ${market.symbol} is not a perpetual`);

  return market;
}

/** By symbol, what `parse` makes of each perpetual's ticker. */
async function fromTickers(exchange, symbols, params, parse) {
  for (const symbol of symbols ?? []) await perpetualOf(exchange, symbol);

  const parsed = Object.values(await exchange.fetchTickers(symbols, params))
    .filter(({ symbol }) => exchange.markets[symbol]?.swap)
    .map(({ info }) => parse.call(exchange, info));

  return exchange.indexBy(parsed, "symbol");
}

export const fundingMethods = {
  fetchFundingRates(symbols, params) {
    return fromTickers(this, symbols, params, this.parseFundingRate);
  },

  /** To ccxt the `funding…` fields are those of the coming payment, and `next…` those of the one after it. */
  parseFundingRate(info) {
    return {
      symbol: this.safeSymbol(info.symbol),
      ...dated(info.ts),
      markPrice: this.safeNumber(info, "markPrice"),
      indexPrice: this.safeNumber(info, "indexPrice"),
      fundingRate: this.safeNumber(info, "fundingRate"),
      fundingTimestamp: this.parse8601(info.nextFundingAt),
      fundingDatetime: this.safeString(info, "nextFundingAt"),
      interval: "8h",
      info,
    };
  },

  async fetchFundingRateHistory(symbol, since, limit, params = {}) {
    const market = await perpetualOf(this, symbol);
    const read = (query) =>
      this.publicGet("funding/{symbol}", { symbol: market.id, ...query });

    const fundings = await readHistory(
      { read, time: "fundedAt" },
      spanOf(since, limit, params),
    );
    return fundings.map((info) => ({
      symbol: market.symbol,
      ...dated(info.fundedAt),
      fundingRate: this.parseNumber(info.rate),
      info,
    }));
  },

  /** An amount is negative if it was paid. */
  async fetchFundingHistory(symbol, since, limit, params = {}) {
    const id = await marketIdOf(this, symbol);
    const read = (query) =>
      this.privateGet("funding-payments", { symbol: id, ...query });

    const payments = await readHistory(
      { read, time: "createdAt" },
      spanOf(since, limit, params),
    );
    return payments.map((payment) => this.parseIncome(payment));
  },

  parseIncome(info) {
    const { symbol, settle } = this.safeMarket(info.symbol);

    return {
      id: info.id,
      symbol,
      code: settle,
      ...dated(info.createdAt),
      amount: this.parseNumber(Precise.stringNeg(info.paid)),
      info,
    };
  },

  fetchOpenInterests(symbols, params) {
    return fromTickers(this, symbols, params, this.parseOpenInterest);
  },

  parseOpenInterest(info) {
    const amount = this.safeString(info, "openInterest");
    const markPrice = this.safeString(info, "markPrice");

    return this.safeOpenInterest({
      symbol: this.safeSymbol(info.symbol),
      ...dated(info.ts),
      openInterestAmount: amount,
      openInterestValue: Precise.stringMul(amount, markPrice),
      info,
    });
  },
};
