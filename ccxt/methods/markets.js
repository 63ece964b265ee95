const INACTIVE_STATUSES = ["halted", "delisted"];

export const marketMethods = {
  async fetchTime(params = {}) {
    const { now } = await this.publicGet("time", params);

    return this.parse8601(now);
  },

  async fetchStatus(params = {}) {
    const info = await this.publicGet("health", params);
    const updated = this.parse8601(info.now);

    return { status: "ok", updated, eta: undefined, url: undefined, info };
  },

  /** Their fees are the lowest tier's. `fetchTradingFees` gives the user's own. */
  async fetchMarkets(params = {}) {
    const [{ items }, { tiers }] = await Promise.all([
      this.publicGet("instruments", params),
      this.publicGet("exchange"),
    ]);

    return items.map((instrument) => ({
      ...this.parseMarket(instrument),
      maker: this.parseNumber(tiers[0].makerFeeRate),
      taker: this.parseNumber(tiers[0].takerFeeRate),
    }));
  },

  parseMarket(info) {
    const number = (field) => this.safeNumber(info, field);
    const base = this.safeCurrencyCode(info.base);
    const quote = this.safeCurrencyCode(info.quote);
    const swap = info.type === "perp";
    const margin = !swap && info.maxLeverage > 1;

    return this.safeMarketStructure({
      id: info.symbol,
      symbol: swap ? `${base}/${quote}:${quote}` : `${base}/${quote}`,
      base,
      quote,
      baseId: info.base,
      quoteId: info.quote,
      type: swap ? "swap" : "spot",
      spot: !swap,
      margin,
      swap,
      future: false,
      option: false,
      contract: swap,
      ...(swap && {
        settle: quote,
        settleId: info.quote,
        linear: true,
        inverse: false,
        contractSize: this.parseNumber("1"),
      }),
      active: !INACTIVE_STATUSES.includes(info.status),
      marginModes: { cross: false, isolated: swap || margin },
      precision: { amount: number("lotSize"), price: number("tickSize") },
      limits: {
        leverage: { min: this.parseNumber("1"), max: number("maxLeverage") },
        amount: { min: number("lotSize"), max: undefined },
        price: { min: number("tickSize"), max: undefined },
        cost: { min: number("minNotional"), max: undefined },
      },
      info,
    });
  },

  async fetchTradingFees(params = {}) {
    await this.loadMarkets();
    const info = await this.privateGet("fees", params);

    const fees = this.symbols.map((symbol) => ({
      symbol,
      maker: this.parseNumber(info.makerRate),
      taker: this.parseNumber(info.takerRate),
      percentage: true,
      tierBased: true,
      info,
    }));
    return this.indexBy(fees, "symbol");
  },
};
