import { ArgumentsRequired, OperationRejected, Precise } from "ccxt";
import { toDecimal, toMoney } from "./decimals.js";
import { dated, marketOf, soleMarketId, symbolFilter } from "./fields.js";
import { readEnded, spanOf, withoutAccountType } from "./history.js";
import { priceOf, quantityOf } from "./order-terms.js";

/** Of a position's cost. */
const MAINTENANCE_MARGIN_RATE = "0.005";

const OPPOSITE_SIDES = { long: "short", short: "long" };

async function requirePosition(exchange, symbol, side) {
  const position = await exchange.fetchPosition(symbol);
  if (!position.id || OPPOSITE_SIDES[position.side] === side)
    throw new OperationRejected(`tare has no such position in ${symbol}`);

  return position;
}

const changeMargin = (type, sign) =>
  async function (symbol, amount, params = {}) {
    const change = toMoney(amount, "amount");
    if (!change) throw new ArgumentsRequired("tare needs an amount of margin");

    const { id } = await requirePosition(this, symbol);
    const info = await this.privatePost("positions/{id}/margin", {
      ...params,
      id,
      amount: Precise.stringMul(change, sign),
    });

    const market = this.market(symbol);
    return {
      symbol: market.symbol,
      ...dated(info.updatedAt),
      type,
      marginMode: "isolated",
      amount: this.parseNumber(change),
      total: this.parseNumber(info.margin),
      code: market.quote,
      status: "ok",
      info,
    };
  };

export const positionMethods = {
  /** A margin position has its spot market's symbol. */
  async fetchPositions(symbols, params = {}) {
    const isWanted = await symbolFilter(this, symbols);
    const { items } = await this.privateGet("positions", {
      symbol: soleMarketId(this, symbols),
      ...withoutAccountType(params),
    });

    return this.parsePositions(items.reverse()).filter(isWanted);
  },

  /** With none open, it has no `id` and 0 `contracts`. */
  async fetchPosition(symbol, params) {
    const market = await marketOf(this, symbol);
    const [position] = await this.fetchPositions([symbol], params);

    return (
      position ??
      this.safePosition({
        symbol: market.symbol,
        side: undefined,
        contracts: this.parseNumber("0"),
        info: {},
      })
    );
  },

  async fetchPositionsHistory(symbols, since, limit, params = {}) {
    const isWanted = await symbolFilter(this, symbols);
    const symbol = soleMarketId(this, symbols);

    const history = {
      read: (query) =>
        this.privateGet("positions", { symbol, state: "closed", ...query }),
      keep: (position) => isWanted(this.safeMarket(position.symbol)),
    };
    return this.parsePositions(
      await readEnded(history, spanOf(since, limit, params)),
    );
  },

  parsePosition(info) {
    const number = (field) => this.safeNumber(info, field);

    return this.safePosition({
      id: info.id,
      symbol: this.safeSymbol(info.symbol),
      ...dated(info.createdAt),
      lastUpdateTimestamp: Date.parse(info.updatedAt),
      side: info.side,
      contracts: number("size"),
      contractSize: this.parseNumber("1"),
      entryPrice: number("entryPrice"),
      exitPrice: number("exitPrice"),
      markPrice: number("markPrice"),
      liquidationPrice: number("liquidationPrice"),
      leverage: number("leverage"),
      marginMode: "isolated",
      isolated: true,
      hedged: false,
      positionMargin: number("margin"),
      initialMargin: this.safeNumberOmitZero(info, "postedMargin"),
      maintenanceMargin: this.parseNumber(
        Precise.stringMul(info.cost, MAINTENANCE_MARGIN_RATE),
      ),
      maintenanceMarginPercentage: this.parseNumber(MAINTENANCE_MARGIN_RATE),
      unrealizedPnl: number("unrealizedPnl"),
      realizedPnl: number("realizedPnl"),
      info,
    });
  },

  /** All of it at market, unless `params` has an `amount` or a limit `price`. */
  async closePosition(symbol, side, { amount, price, ...params } = {}) {
    const position = await requirePosition(this, symbol, side);
    const order = await this.privatePost("positions/{id}/close", {
      quantity: quantityOf(this, position, amount),
      price: priceOf(this, position, price),
      ...params,
      worstPrice: toDecimal(params.worstPrice, "worstPrice"),
      id: position.id,
    });

    return this.parseOrder(order);
  },

  addMargin: changeMargin("add", "1"),
  reduceMargin: changeMargin("reduce", "-1"),
};
