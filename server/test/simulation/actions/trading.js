import { ONE } from "@tare/rules";
import { INSTRUMENTS, QUOTERS } from "../world.js";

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

function orderRequest(run, subaccountId) {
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

  run.send({ type: "cancelAllOrders", userId, subaccountId: id });
}

export function batchOrders(run) {
  const order = run.anyRow("orders");
  if (!order) return;

  run.send({
    type: "batchOrders",
    userId: order.userId,
    cancel: [order.id, run.anyRow("orders").id],
    place: Array.from({ length: 3 }, () =>
      orderRequest(run, order.subaccountId),
    ),
  });
}

export function editStop(run) {
  const stops = [...run.tables.orders.values()].filter(
    (order) => order.triggerPrice,
  );
  const stop = run.random.pick(stops);
  if (!stop) return;

  run.send({
    type: "editStop",
    userId: stop.userId,
    orderId: stop.id,
    ...trigger(run, stop.symbol, stop.type),
  });
}

const onPosition = (type, fieldsFor) => (run) => {
  const position = run.anyRow("positions");
  if (!position?.userId) return;

  run.send({
    type,
    userId: position.userId,
    positionId: position.id,
    ...fieldsFor(run, position),
  });
};

export const closePosition = onPosition(
  "closePosition",
  ({ random }, { size }) => ({
    quantity: random.chance(0.5) ? random.percentOf(size, 10, 120) : undefined,
  }),
);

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
  const { random, outsidePrices } = run;
  const userId = random.pick(QUOTERS);
  const { symbol, base } = random.pick(INSTRUMENTS);
  const price = outsidePrices[base];
  const size = (random.pick([150n, 1500n]) * ONE * ONE) / price;
  const levelsAt = (permilles) =>
    permilles.map((permille) => [(price * permille) / 1000n, size]);

  run.send({
    type: "replaceQuotes",
    userId,
    subaccountId: run.mainIds.get(userId),
    connectionId: userId,
    symbol,
    ttlMs: random.pick([2000, 60_000, 600_000]),
    leverage: symbol.startsWith("PERP") ? random.pick(LEVERAGES.perp) : 1,
    bids: levelsAt([999n, 995n, 975n]),
    asks: levelsAt([1001n, 1005n, 1025n]),
  });
}

export function endQuotes(run) {
  run.send({ type: "endQuotes", connectionId: run.random.pick(QUOTERS) });
}
