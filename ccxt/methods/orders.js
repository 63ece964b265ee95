// Reading orders and fills.

import { ArgumentsRequired, InvalidOrder, OrderNotFound } from "ccxt";
import { dated, marketIdOf } from "./fields.js";
import {
  pickByCreation,
  readEnded,
  readHistory,
  spanOf,
  withoutAccountType,
} from "./history.js";
import { CLOSING_TRIGGERS, TIMES_IN_FORCE } from "./order-terms.js";

const ORDER_ID = /^[1-9]\d{0,14}$/;

const STATUSES = {
  new: "open",
  triggered: "open",
  partially_filled: "open",
  filled: "closed",
  cancelled: "canceled",
  rejected: "rejected",
};

const UNIFIED_TIMES_IN_FORCE = Object.fromEntries(
  Object.entries(TIMES_IN_FORCE).map((pair) => pair.toReversed()),
);

/** An id goes into a path, where an empty one would name the route that cancels every order. */
export function checkOrderId(id) {
  if (ORDER_ID.test(id)) return String(id);

  throw id
    ? new OrderNotFound(`tare has no order with the id "${id}"`)
    : new ArgumentsRequired("tare needs an order's id or its clientOrderId");
}

/** An id finds any order, so the params that say elsewhere which list it is in say nothing. */
export function withoutOrderHints(params) {
  const { clientOrderId, stop, trigger, trailing, ...rest } = params;

  return withoutAccountType(rest);
}

/** A stop that closes shows its trigger under the name of its role. Any other order shows the stops that it carries. */
function closingPrice(info, name, attached) {
  const closes =
    info.reduceOnly || (info.mode === "spot" && info.side === "sell");
  const hasRole = info.triggerDirection === CLOSING_TRIGGERS[name][info.side];

  return closes && hasRole ? info.triggerPrice : attached;
}

/** Stops are listed with the other orders. ccxt's `trigger` and `trailing` params ask for them alone. */
async function orderList(exchange, symbol, params) {
  const { stop, trigger = stop, trailing, ...rest } = params;
  const id = await marketIdOf(exchange, symbol);

  const read = (query) =>
    exchange.privateGet("orders", { symbol: id, ...query });
  const isOfKind = ({ triggerPrice, trailDelta }) =>
    (!trigger || triggerPrice !== null) && (!trailing || trailDelta !== null);

  return {
    params: rest,

    async open({ query }) {
      const { items } = await read({ ...query, state: "open" });

      return items.filter(isOfKind);
    },

    ended: (span, status) =>
      readEnded(
        {
          read: (query) => read({ status, ...query, state: "closed" }),
          keep: isOfKind,
        },
        span,
      ),
  };
}

const fetchEnded = (status) =>
  async function (symbol, since, limit, params = {}) {
    const list = await orderList(this, symbol, params);
    const span = spanOf(since, limit, list.params);

    return this.parseOrders(await list.ended(span, status));
  };

export const orderMethods = {
  /** Of several orders that have had a client id, it gives the open one, or else the newest. */
  async fetchOrder(id, symbol, params = {}) {
    const marketId = await marketIdOf(this, symbol);
    const { clientOrderId } = params;
    const query = withoutOrderHints(params);

    if (id || !clientOrderId) {
      query.id = checkOrderId(id);
      return this.parseOrder(await this.privateGet("orders/{id}", query));
    }

    const { items } = await this.privateGet("orders", {
      ...query,
      symbol: marketId,
      clientOrderId,
    });
    if (items.length === 0)
      throw new OrderNotFound(`tare has no order named "${clientOrderId}"`);

    // Orders that another program sent in one batch may all show its key.
    const [open, rival] = items.filter(
      ({ status }) => STATUSES[status] === "open",
    );
    if (rival) {
      throw new InvalidOrder(
        `tare has several open orders named "${clientOrderId}": use their ids`,
      );
    }

    return this.parseOrder(open ?? items[0]);
  },

  async fetchOpenOrders(symbol, since, limit, params = {}) {
    const list = await orderList(this, symbol, params);
    const span = spanOf(since, limit, list.params, Infinity);

    return this.parseOrders(pickByCreation(await list.open(span), span));
  },

  fetchClosedOrders: fetchEnded("filled"),
  fetchCanceledOrders: fetchEnded("cancelled"),
  fetchCanceledAndClosedOrders: fetchEnded(),

  async fetchOrders(symbol, since, limit, params = {}) {
    const list = await orderList(this, symbol, params);
    const span = spanOf(since, limit, list.params);

    // In this order, one that ends between the two reads is in both and not in neither.
    const both = [...(await list.open(span)), ...(await list.ended(span))];
    const latest = Object.values(this.indexBy(both, "id"));

    return this.parseOrders(pickByCreation(latest, span));
  },

  parseOrder(info) {
    const market = this.safeMarket(info.symbol);
    const fee = { cost: this.parseNumber(info.fee), currency: market.quote };
    const isLeveraged = info.mode !== "spot";

    const order = {
      id: info.id,
      clientOrderId: info.clientOrderId,
      symbol: market.symbol,
      ...dated(info.createdAt),
      lastUpdateTimestamp: Date.parse(info.updatedAt),
      status: STATUSES[info.status] ?? info.status,
      type: info.price === null ? "market" : "limit",
      side: info.side,
      timeInForce: UNIFIED_TIMES_IN_FORCE[info.timeInForce],
      price: info.price,
      amount: info.quantity,
      filled: info.filledQty,
      cost: info.filledNotional,
      average: info.averagePrice,
      triggerPrice: info.triggerPrice,
      stopLossPrice: closingPrice(info, "stopLossPrice", info.stopLoss),
      takeProfitPrice: closingPrice(info, "takeProfitPrice", info.takeProfit),
      reduceOnly: info.reduceOnly,
      marginMode: isLeveraged ? "isolated" : undefined,
      leverage: isLeveraged ? this.parseNumber(info.leverage) : undefined,
      fee,
      fees: [fee],
      info,
    };

    return this.safeOrder(order, market);
  },

  async fetchMyTrades(symbol, since, limit, params = {}) {
    const id = await marketIdOf(this, symbol);
    const read = (query) => this.privateGet("fills", { symbol: id, ...query });

    return this.parseTrades(
      await readHistory({ read, time: "ts" }, spanOf(since, limit, params)),
    );
  },

  async fetchOrderTrades(id, symbol, since, limit, params = {}) {
    return this.fetchMyTrades(symbol, since, limit, {
      orderId: checkOrderId(id),
      paginate: true,
      ...params,
    });
  },
};
