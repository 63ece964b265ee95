// Sending a hedge, and learning what became of it. An outcome is `{ filled, orderId?, reason? }`, in coins. Whatever is
// thrown means that the outcome is still unknown.

import { Tare } from "@tare/ccxt";
import {
  MINUTE_MS,
  SECOND_MS,
  formatUnits,
  multiplyDown,
  ratioDown,
} from "@tare/rules";
import { errors } from "ccxt";
import { findListed } from "../venues/listing.js";
import { toUnits } from "../venues/numbers.js";

/** Venues refuse a signed request that is older than some seconds, so by then an order can no longer arrive. */
const LOST_AFTER_MS = MINUTE_MS;
const SEND_WITHIN_MS = 15 * SECOND_MS;
const CLOCK_ERROR_MS = MINUTE_MS;

const NEVER_PLACED = { filled: 0n, reason: "It never reached the venue." };

const FINAL_STATUSES = ["closed", "canceled", "expired", "rejected"];

const REFUSALS = [
  "ArgumentsRequired",
  "AuthenticationError",
  "BadRequest",
  "InsufficientFunds",
  "InvalidOrder",
  "NotSupported",
  "OperationRejected",
  "RateLimitExceeded",
];

const LISTS = [
  "fetchOpenOrders",
  "fetchClosedOrders",
  "fetchCanceledOrders",
  "fetchCanceledAndClosedOrders",
  "fetchOrders",
];

// These are kinds of InvalidOrder too. Some classes fetch the order that they have just placed, and may miss it.
const DOUBTS = ["DuplicateOrderId", "OrderNotFound"];

function isRefusal(error) {
  const isOfKind = (name) => error instanceof errors[name];

  return REFUSALS.some(isOfKind) && !DOUBTS.some(isOfKind);
}

/** An order that has not ended gives only its `orderId`. A fee that is taken in the coin changes what was hedged. */
function outcomeOf(exchange, hedge, { id: orderId, status, filled, fees }) {
  if (!FINAL_STATUSES.includes(status) || filled === undefined)
    return { orderId };

  const { base } = exchange.market(hedge.venueSymbol);
  const traded = multiplyDown(toUnits(filled), hedge.contractSize);
  const fee = (fees ?? [])
    .filter(({ currency, cost }) => currency === base && cost)
    .reduce((sum, { cost }) => sum + toUnits(cost), 0n);

  return {
    orderId,
    filled: hedge.side === "buy" ? traded - fee : traded + fee,
  };
}

export async function sendHedge(exchange, hedge) {
  const { id, venueSymbol, side, quantity, contractSize, price } = hedge;
  if (Date.now() - hedge.createdAtMs > SEND_WITHIN_MS)
    return { filled: 0n, reason: "It took too long to store." };

  try {
    const order = await exchange.createOrder(
      venueSymbol,
      "limit",
      side,
      Number(formatUnits(ratioDown(quantity, contractSize))),
      Number(price),
      {
        clientOrderId: id,
        timeInForce: "IOC",
        ...(exchange instanceof Tare && { idempotencyKey: id }),
      },
    );
    return outcomeOf(exchange, hedge, order);
  } catch (error) {
    if (!isRefusal(error)) throw error;

    return { filled: 0n, reason: error.message };
  }
}

/** Many of ccxt's classes cannot fetch by a client id, and say so in any number of ways. So a miss proves nothing. */
async function findOrder(exchange, { id, orderId, venueSymbol, createdAtMs }) {
  const since = createdAtMs - CLOCK_ERROR_MS;
  const fetchOne = async () => [
    await (orderId
      ? exchange.fetchOrder(orderId, venueSymbol)
      : exchange.fetchOrderWithClientOrderId(id, venueSymbol)),
  ];
  const fetchLists = LISTS.filter((list) => exchange.has[list]).map(
    (list) => () => exchange[list](venueSymbol, since),
  );

  for (const fetchSome of [fetchOne, ...fetchLists]) {
    const orders = await fetchSome().catch((error) => {
      if (error instanceof errors.NetworkError) throw error;
      return [];
    });
    const found = orders.find((order) =>
      orderId ? order.id === orderId : order.clientOrderId === id,
    );
    if (found) return found;
  }
}

async function listTrades(exchange, venueSymbol, since) {
  const trades = new Map();

  for (let known = -1; trades.size > known;) {
    known = trades.size;

    for (const trade of await exchange.fetchMyTrades(venueSymbol, since)) {
      trades.set(trade.id, trade);
      since = Math.max(since, trade.timestamp);
    }
  }

  return [...trades.values()];
}

const listTradesAround = (exchange, { venueSymbol, createdAtMs }) =>
  listTrades(exchange, venueSymbol, createdAtMs - CLOCK_ERROR_MS);

const orderIdsOf = (trades) => trades.map(({ order }) => order);

/** A restored backup has forgotten the newest hedges, and would make them again. */
export async function requireTradesOnRecord({ ledger, venues }, market) {
  const since = await ledger.accountedUntilMs(market.symbol);

  for (const [name, venueSymbol] of market.listings) {
    const { exchange, hasKeys } = venues.get(name);
    if (!hasKeys) continue;

    await exchange.loadMarkets();
    const { symbol } = findListed(exchange, venueSymbol);
    const trades = await listTrades(exchange, symbol, since);
    if (!(await ledger.areKnownHedges(name, orderIdsOf(trades)))) {
      throw new Error(
        `${name} has trades that are not on record, so the inventory may be hedged already. See \`tare-provider set-inventory\`.`,
      );
    }
  }
}

/** Throws unless it is certain that an order which was not found has not traded, and never will. */
async function requireNeverPlaced(exchange, hedge, ledger) {
  if (hedge.orderId)
    throw new Error("The venue took it, but does not show it.");
  if (Date.now() - hedge.createdAtMs < LOST_AFTER_MS)
    throw new Error("The venue does not show it, but it may still arrive.");

  const trades = (await listTradesAround(exchange, hedge)).filter(
    ({ side }) => (side ?? hedge.side) === hedge.side,
  );
  if (!(await ledger.areKnownHedges(hedge.venue, orderIdsOf(trades)))) {
    throw new Error(
      "The venue does not show it, but has a trade that could be it. See `tare-provider settle`.",
    );
  }
}

/** Asking Tare about a key closes it, so what it shows after that is final. */
async function lookUpOnTare(tare, hedge) {
  await tare.privatePost("outcomes", { key: hedge.id });

  return tare.fetchOrderWithClientOrderId(hedge.id, hedge.venueSymbol).then(
    (order) => outcomeOf(tare, hedge, order),
    (error) => {
      if (error instanceof errors.OrderNotFound) return NEVER_PLACED;
      throw error;
    },
  );
}

/** An order that is looked up often comes without its fees, which its trades have. */
async function withFees(exchange, hedge, order) {
  const hasFees = order.fees?.some(({ cost }) => cost !== undefined);
  if (hasFees || !order.filled) return order;

  const fees = (await listTradesAround(exchange, hedge))
    .filter((trade) => trade.order === order.id)
    .flatMap((trade) => trade.fees);
  return { ...order, fees };
}

export async function lookUpHedge(exchange, hedge, ledger) {
  if (exchange instanceof Tare) return lookUpOnTare(exchange, hedge);

  const order = await findOrder(exchange, hedge);
  if (!order) {
    await requireNeverPlaced(exchange, hedge, ledger);
    return NEVER_PLACED;
  }

  // Not every venue honours immediate-or-cancel.
  if (order.status === "open")
    await exchange.cancelOrder(order.id, hedge.venueSymbol);
  return outcomeOf(exchange, hedge, await withFees(exchange, hedge, order));
}
