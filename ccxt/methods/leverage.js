// Tare takes leverage with each order, so the instance keeps the one that is set and sends it with its orders.

import { BadRequest, NotSupported } from "ccxt";
import { marketOf } from "./fields.js";

export function requireIsolated(marginMode) {
  if (String(marginMode).toLowerCase() !== "isolated")
    throw new NotSupported(`tare has isolated margin only, not ${marginMode}`);
}

export const leverageMethods = {
  async setLeverage(leverage, symbol) {
    const market = await marketOf(this, symbol);
    const most = market.info.maxLeverage;
    const wanted = Number(leverage);

    if (!Number.isInteger(wanted) || wanted < 1 || wanted > most) {
      throw new BadRequest(
        `tare takes leverage in ${market.symbol} as a whole number from 1 to ${most}`,
      );
    }

    this.options.leverages[market.symbol] = wanted;
    return this.fetchLeverage(symbol);
  },

  /** That of the next order. A position shows its own. */
  async fetchLeverage(symbol) {
    const mode = await this.fetchMarginMode(symbol);
    const leverage = this.options.leverages[mode.symbol] ?? 1;

    return { ...mode, longLeverage: leverage, shortLeverage: leverage };
  },

  async setMarginMode(marginMode, symbol, { leverage } = {}) {
    requireIsolated(marginMode);
    if (this.valueIsDefined(leverage)) await this.setLeverage(leverage, symbol);

    return { marginMode: "isolated" };
  },

  async fetchMarginMode(symbol) {
    const market = await marketOf(this, symbol);

    return { symbol: market.symbol, marginMode: "isolated", info: market.info };
  },
};
