import { ONE } from "@tare/rules";
import { closingSide } from "../checks/arithmetic.js";
import { INSTRUMENTS, QUOTERS } from "../world.js";
import { ladderOf } from "./provider.js";

const ORDER_TYPES = [
  "limit",
  "limit",
  "limit",
  "limit",
  "market",
  "market",
  "stop",
  "trailing_stop",
];
const LEVERAGES = {
  spot: [1],
  margin: [1, 2, 3, 5, 5, 5],
  perp: [1, 3, 7, 13, 20, 20, 20],
};

/** Mostly near the outside price and on the passive side of it; sometimes anywhere. */
function limitPrice({ random, outsidePrices }, { base }, side) {
  const price = outsidePrices[base];
  if (random.chance(0.15)) return random.percentOf(price, 70, 130);

  // Coarse steps make queues at one price.
  const halfPercents = BigInt(random.integer(-2, 5));
  return (
    (price * (200n + (side === "buy" ? -halfPercents : halfPercents))) / 200n
  );
}

function quantity({ random, outsidePrices }, { base }) {
  const usdt = BigInt(random.pick([30, 100, 300, 1500]));

  return random.percentOf((usdt * ONE * ONE) / outsidePrices[base], 30, 100);
}

function trigger({ random, outsidePrices, tables }, symbol, type) {
  const price = outsidePrices[tables.instruments.get(symbol).base];

  return type === "stop"
    ? { triggerPrice: random.percentOf(price, 95, 105) }
    : { trailDelta: random.percentOf(ONE, 5, 600) };
}

/** The limit that the app would show for a market order: 1% beyond the best price. */
export function confirmedLimit({ exchange }, symbol, side) {
  const best = exchange.markets.get(symbol).levelsFor(side)[0]?.price;

  return best && (best * (side === "buy" ? 101n : 99n)) / 100n;
}

/** As confirmed against a book that may since have moved. */
export function someLimit(run, symbol, side) {
  const limit = confirmedLimit(run, symbol, side);

  return limit && run.random.chance(0.5)
    ? run.random.percentOf(limit, 98.5, 101.5)
    : undefined;
}

export function orderRequest(run, subaccountId) {
  const { random } = run;
  const instrument = random.pick(INSTRUMENTS);
  const { symbol } = instrument;
  const isMargin = instrument.maxLeverage === 5 && random.chance(0.6);
  const mode = isMargin ? "margin" : instrument.type;
  const side = random.pick(["buy", "sell"]);
  const type = random.pick(ORDER_TYPES);
  const hasPrice = type === "limit" || (type === "stop" && random.chance(0.5));
  const stop = type.endsWith("stop") ? trigger(run, symbol, type) : {};

  return {
    subaccountId,
    symbol,
    mode,
    side,
    type,
    quantity: quantity(run, instrument),
    price: hasPrice ? limitPrice(run, instrument, side) : undefined,
    timeInForce: hasPrice
      ? random.pick(["gtc", "gtc", "gtc", "ioc", "post_only"])
      : undefined,
    triggerPrice: stop.triggerPrice,
    trailDelta: stop.trailDelta,
    triggerDirection:
      type === "stop" && random.chance(0.2)
        ? random.pick(["rising", "falling"])
        : undefined,
    worstPrice: type === "market" ? someLimit(run, symbol, side) : undefined,
    leverage: random.pick(LEVERAGES[mode]),
    reduceOnly: mode !== "spot" && random.chance(0.15),
  };
}

export function placeOrder(run) {
  const { id, userId } = run.anyRow("subaccounts");

  run.send({ type: "placeOrder", userId, order: orderRequest(run, id) });
}

/** A sound order with one field at an extreme. */
export function placeOddOrder(run) {
  const { random } = run;
  const { id, userId } = run.anyRow("subaccounts");
  const extreme = random.pick([-ONE, 0n, 1n, 10n ** 20n]);
  const oddity = random.pick([
    { price: extreme },
    { quantity: extreme },
    { triggerPrice: extreme },
    { trailDelta: extreme },
    { leverage: random.pick([-1, 0, 1.5, 21]) },
    {
      mode: random.pick(["spot", "margin", "perp"]),
      reduceOnly: random.chance(0.5),
    },
    { subaccountId: run.anyRow("subaccounts").id },
  ]);

  run.send({
    type: "placeOrder",
    userId,
    order: { ...orderRequest(run, id), ...oddity },
  });
}

export function cancelOrder(run) {
  const order = run.anyRow("orders");

  if (order)
    run.send({ type: "cancelOrder", userId: order.userId, orderId: order.id });
}

export function cancelAllOrders(run) {
  const { id, userId } = run.anyRow("subaccounts");

  run.send({
    type: "cancelAllOrders",
    userId,
    subaccountId: id,
    keepStops: run.random.chance(0.5),
  });
}

export function cancelAfter(run) {
  const { id, userId } = run.anyRow("subaccounts");

  run.send({
    type: "cancelAfter",
    userId,
    subaccountId: id,
    timeoutMs: run.random.pick([0, 1000, 30_000, 600_000]),
  });
}

export function batchOrders(run) {
  const order = run.anyRow("orders");
  if (!order) return;

  const batch = {
    userId: order.userId,
    cancel: [order.id, run.anyRow("orders").id],
    place: Array.from({ length: 3 }, () =>
      orderRequest(run, order.subaccountId),
    ),
  };

  if (run.random.chance(0.1)) run.sendBatch(batch);
  else run.send({ type: "batchOrders", ...batch });
}

export function editStop(run) {
  const stops = [...run.tables.orders.values()].filter(
    (order) => order.triggerPrice,
  );
  const stop = run.random.pick(stops);
  if (!stop) return;

  run.send({
    type: "amendOrder",
    userId: stop.userId,
    orderId: stop.id,
    ...trigger(run, stop.symbol, stop.type),
  });
}

export const onPosition = (type, fieldsFor) => (run) => {
  const position = run.anyRow("positions");
  if (!position?.userId) return;

  run.send({
    type,
    userId: position.userId,
    positionId: position.id,
    ...fieldsFor(run, position),
  });
};

export const closePosition = onPosition("closePosition", (run, position) => ({
  quantity: run.random.chance(0.5)
    ? run.random.percentOf(position.size, 10, 120)
    : undefined,
  worstPrice: someLimit(run, position.symbol, closingSide(position)),
}));

export const changeMargin = onPosition(
  "changeMargin",
  ({ random }, { margin }) => ({
    amount: random.percentOf(margin, -40, 60),
  }),
);

export const attachStop = onPosition("attachStop", (run, { symbol }) => {
  const type = run.random.pick(["stop", "stop", "trailing_stop"]);

  return { stop: { type, ...trigger(run, symbol, type) } };
});

export function replaceQuotes(run) {
  const { random } = run;
  const { symbol, type } = random.pick(INSTRUMENTS);
  const ladder = ladderOf(run, random.pick(QUOTERS), symbol, {
    usdt: random.pick([150, 1500]),
    permilles: [1n, 5n, 25n],
    ttlMs: random.pick([2000, 60_000, 600_000]),
  });

  run.send({ ...ladder, leverage: random.pick(LEVERAGES[type]) });
}

export function endQuotes(run) {
  run.send({ type: "endQuotes", connectionId: run.random.pick(QUOTERS) });
}
