// Brackets, edits, all-or-nothing orders and personal limits.

import { DAY_MS, ONE } from "@tare/rules";
import { closingSide, signed } from "../checks/arithmetic.js";
import { onPosition, orderRequest, someLimit } from "./trading.js";

const sometimes = (random, value) => (random.chance(0.7) ? value : undefined);

const outsidePriceOf = ({ outsidePrices, tables }, { symbol }) =>
  outsidePrices[tables.instruments.get(symbol).base];

/** Up to 4% from `price`, each on its own side. */
function bracketAround(random, price, holder) {
  const away = () => signed(holder, random.percentOf(price, 0, 4));

  return {
    takeProfit: sometimes(random, price + away()),
    stopLoss: sometimes(random, price - away()),
  };
}

const placeWith = (termsFor) => (run) => {
  const { id, userId } = run.anyRow("subaccounts");
  const request = orderRequest(run, id);

  run.send({
    type: "placeOrder",
    userId,
    order: { ...request, ...termsFor(run, request) },
  });
};

export const placeBracket = placeWith((run, request) => {
  const { mode, side, price, triggerPrice } = request;
  const entry = price ?? triggerPrice ?? outsidePriceOf(run, request);

  return mode === "spot" && side === "sell"
    ? { stopLoss: run.random.percentOf(entry, 95, 100) }
    : bracketAround(run.random, entry, request);
});

export const placeFillOrKill = placeWith(() => ({ timeInForce: "fok" }));

export function amendOrder(run) {
  const { random } = run;
  const order = run.anyRow("orders");
  if (!order) return;

  run.send({
    type: "amendOrder",
    userId: order.userId,
    orderId: order.id,
    price: sometimes(
      random,
      order.price && random.percentOf(order.price, 98, 102),
    ),
    quantity: sometimes(random, random.percentOf(order.quantity, 40, 160)),
  });
}

export const closeAtLimit = onPosition("closePosition", (run, position) => ({
  quantity: run.random.percentOf(position.size, 10, 120),
  price: run.random.percentOf(outsidePriceOf(run, position), 98, 102),
}));

export const reversePosition = onPosition(
  "reversePosition",
  (run, position) => ({
    size: position.size,
    worstPrice: someLimit(run, position.symbol, closingSide(position)),
  }),
);

export const setStops = onPosition("setStops", (run, position) => ({
  ...bracketAround(run.random, outsidePriceOf(run, position), position),
  trailDelta: run.random.pick([undefined, null, ONE]),
}));

export const closePositions = onPosition(
  "closePositions",
  ({ tables }, { subaccountId }) => ({
    positions: [...tables.positions.values()]
      .filter((position) => position.subaccountId === subaccountId)
      .map(({ id }) => ({ id })),
  }),
);

/** Not for the provider or the hedgers, whose orders the schemes rely on. */
export function setLimits(run) {
  const { random } = run;
  const { id, userId } = run.anyRow("subaccounts");
  if (!userId.startsWith("user-")) return;

  run.send({
    type: "setLimits",
    userId,
    subaccountId: id,
    dailyLoss: random.pick([undefined, null, 2n * ONE, 20n * ONE, 200n * ONE]),
    maxLeverage: random.pick([undefined, null, 3, 13]),
  });
  if (random.chance(0.03)) run.nowMs += DAY_MS;
}
