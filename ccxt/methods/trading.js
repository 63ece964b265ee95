// Placing, changing and cancelling orders, over REST and over the socket.

import { createHash, randomUUID } from "node:crypto";
import { NotSupported, Precise } from "ccxt";
import { MAX_BATCH } from "../description.js";
import { toDecimal, toMoney } from "./decimals.js";
import { dated } from "./fields.js";
import { amendedTerms, orderTerms } from "./order-terms.js";
import { checkOrderId, withoutOrderHints } from "./orders.js";

/** The route of each of the socket's operations. */
const ROUTES = {
  place: ["POST", "orders"],
  amend: ["PATCH", "orders/{id}"],
  cancel: ["DELETE", "orders/{id}"],
  cancelAll: ["DELETE", "orders"],
  batch: ["POST", "orders/batch"],
};

function overRest(exchange, op, fields) {
  const [method, path] = ROUTES[op];

  return exchange.request(path, "private", method, fields);
}

const overSocket = (exchange, op, fields) => exchange.writeWs(op, fields);

/** The id of the order that `params.clientOrderId` names. */
async function findOrderId(exchange, symbol, { clientOrderId }) {
  const { id } = await exchange.fetchOrder("", symbol, { clientOrderId });

  return id;
}

/** A conversion is the one order that the exchange itself holds to a cost, however the book moves. */
async function buyForCost(exchange, order) {
  const { cost, idempotencyKey, ...params } = order.params;
  const { symbol, mode, side, type, ...more } = orderTerms(exchange, {
    ...order,
    amount: undefined,
    params,
  });
  const isPlainBuy = mode === "spot" && side === "buy" && type === "market";
  if (!isPlainBuy || Object.values(more).some(Boolean)) {
    throw new NotSupported(
      "tare takes a cost only on a spot market buy, and with no other param",
    );
  }

  const market = exchange.market(symbol);
  const info = await exchange.privatePost("conversions", {
    from: market.quoteId,
    to: market.baseId,
    amount: toMoney(cost, "cost"),
    minReceive: "0",
    idempotencyKey,
  });

  return exchange.safeOrder({
    id: info.buyOrderId,
    symbol: market.symbol,
    ...dated(info.createdAt),
    type,
    side,
    timeInForce: "FOK",
    status: "closed",
    filled: info.received,
    cost: Precise.stringSub(info.spent, info.fee),
    fee: { cost: exchange.parseNumber(info.fee), currency: market.quote },
    info,
  });
}

/** Unnamed, a batch's orders would all show its key. The names come from that key, so that a repeat sends the same. */
const nameInBatch = (key, at) =>
  createHash("sha256").update(`${key} ${at}`).digest("hex").slice(0, 32);

/** A refused order of a batch has no id, and its refusal as `info.error`. */
const parseRefused = (exchange, terms, info) =>
  exchange.safeOrder({
    clientOrderId: terms.clientOrderId,
    symbol: exchange.safeSymbol(terms.symbol),
    side: terms.side,
    price: terms.price,
    amount: terms.quantity,
    filled: "0",
    status: "rejected",
    info,
  });

// Each waits once, for the markets, before it sends. So calls that are made together reach the socket in their order.
const methodsOver = (send) => ({
  async createOrder(symbol, type, side, amount, price, params = {}) {
    await this.loadMarkets();
    const order = { symbol, type, side, amount, price, params };
    if (this.valueIsDefined(params.cost)) return buyForCost(this, order);

    return this.parseOrder(await send(this, "place", orderTerms(this, order)));
  },

  async createOrders(
    orders,
    { idempotencyKey = randomUUID(), ...shared } = {},
  ) {
    await this.loadMarkets();
    const place = orders.map((order) =>
      orderTerms(this, { ...order, params: { ...shared, ...order.params } }),
    );
    for (const [at, terms] of place.entries())
      terms.clientOrderId ??= nameInBatch(idempotencyKey, at);

    const outcomes = await send(this, "batch", { place, idempotencyKey });
    return outcomes.place.map((outcome, at) =>
      outcome.order
        ? this.parseOrder(outcome.order)
        : parseRefused(this, place[at], outcome),
    );
  },

  async editOrder(id, symbol, type, side, amount, price, params = {}) {
    await this.loadMarkets();
    const order = await send(this, "amend", {
      ...amendedTerms(this, { symbol, type, amount, price, params }),
      id: checkOrderId(id || (await findOrderId(this, symbol, params))),
    });

    return this.parseOrder(order);
  },

  async cancelOrder(id, symbol, params = {}) {
    await this.loadMarkets();
    const order = await send(this, "cancel", {
      ...withoutOrderHints(params),
      id: checkOrderId(id || (await findOrderId(this, symbol, params))),
    });

    return this.parseOrder(order);
  },

  /** One that could not be cancelled has no status, and its refusal as `info.error`. */
  async cancelOrders(ids, symbol, params = {}) {
    await this.loadMarkets();

    // Cancelling twice is harmless, and one key could not serve several batches.
    const {
      idempotencyKey,
      clientOrderIds = [],
      ...fields
    } = withoutOrderHints(params);
    const waiting = (ids ?? []).map(checkOrderId);
    const orders = [];

    for (const clientOrderId of clientOrderIds)
      waiting.push(await findOrderId(this, symbol, { clientOrderId }));

    do {
      const cancel = waiting.splice(0, MAX_BATCH);
      const outcomes = await send(this, "batch", { ...fields, cancel });

      for (const [at, info] of outcomes.cancel.entries()) {
        orders.push(
          info.order
            ? this.parseOrder(info.order)
            : this.safeOrder({ id: cancel[at], info }),
        );
      }
    } while (waiting.length > 0);

    return orders;
  },

  async cancelAllOrders(symbol, params = {}) {
    await this.loadMarkets();
    const { items } = await send(this, "cancelAll", {
      symbol: this.marketOrNull(symbol ?? undefined)?.id,
      ...params,
    });

    return this.parseOrders(items);
  },
});

const socketTwins = Object.entries(methodsOver(overSocket)).map(
  ([name, method]) => [`${name}Ws`, method],
);

export const tradingMethods = {
  ...methodsOver(overRest),
  ...Object.fromEntries(socketTwins),

  createMarketBuyOrderWithCost(symbol, cost, params = {}) {
    return this.createMarketBuyOrder(symbol, undefined, { ...params, cost });
  },

  /** The dead man's switch. A timeout of 0 disarms it. */
  cancelAllOrdersAfter(timeout, params = {}) {
    return this.privatePost("orders/cancel-after", {
      timeoutMs: Number(toDecimal(timeout, "timeout")),
      ...params,
    });
  },
};
