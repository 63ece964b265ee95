// What the schemes are made of.

import { ONE } from "@tare/rules";
import { publishEverywhere } from "../actions/surroundings.js";
import { fund } from "../actions/wallet.js";
import { CONNECTIONS, FIRST_PRICES, worth } from "../world.js";

const LEVERAGED_MARKETS = [
  { symbol: "PERP_SOL_USDT", base: "SOL", mode: "perp", leverage: 20 },
  { symbol: "PERP_SOL_USDT", base: "SOL", mode: "perp", leverage: 20 },
  { symbol: "SPOT_SOL_USDT", base: "SOL", mode: "margin", leverage: 5 },
  { symbol: "SPOT_XRP_USDT", base: "XRP", mode: "margin", leverage: 5 },
];

/**
 * A market, and a direction in which its price will go: back towards where it began. `loserSide` opens the position
 * that loses by that, and `winnerSide` the one that gains.
 */
export function pickStage(run) {
  const market = run.random.pick(LEVERAGED_MARKETS);
  const falls = run.outsidePrices[market.base] >= FIRST_PRICES[market.base];

  return {
    ...market,
    loserSide: falls ? "buy" : "sell",
    winnerSide: falls ? "sell" : "buy",
    /** The price so many ten-thousandths further in that direction. */
    beyond: (price, bps) =>
      (price * BigInt(10_000 + (falls ? -bps : bps))) / 10_000n,
  };
}

export const quantityWorth = (run, { base }, usdt) =>
  (BigInt(usdt) * ONE * ONE) / run.outsidePrices[base];

export const orderFor = (run, userId, { symbol, mode, leverage }, order) => ({
  subaccountId: run.mainIds.get(userId),
  symbol,
  mode,
  leverage,
  type: order.price ? "limit" : "market",
  ...order,
});

export const place = (run, userId, stage, order) =>
  run.send({
    type: "placeOrder",
    userId,
    order: orderFor(run, userId, stage, order),
  });

export function positionOf(run, userId, { symbol }) {
  const { positions } = run.exchange.markets.get(symbol);
  const mainId = run.mainIds.get(userId);

  return [...positions.values()].find(
    ({ subaccountId }) => subaccountId === mainId,
  );
}

/** Clears what earlier steps left a user with, and gives them the USDT that they will need. */
export function prepare(run, userId, stage, usdt) {
  const subaccountId = run.mainIds.get(userId);
  const positionId = positionOf(run, userId, stage)?.id;

  run.send({ type: "cancelAllOrders", userId, subaccountId });
  if (positionId) run.send({ type: "closePosition", userId, positionId });
  topUp(run, subaccountId, "USDT", usdt);
}

export function topUp(run, accountId, asset, usdt) {
  const amount = worth(usdt, asset);

  if (run.tables.balance(accountId, asset).available < amount)
    fund(run, accountId, asset, amount);
}

export function setPrice(run, { base }, price) {
  run.outsidePrices[base] = price;
  publishEverywhere(run);
}

export function endAllQuotes(run) {
  for (const connectionId of CONNECTIONS)
    run.demand({ type: "endQuotes", connectionId });
}

/** Lets time pass in ticks. `meanwhile` is called before each. */
export function* wait(run, seconds, meanwhile) {
  const untilMs = run.nowMs + seconds * 1000;

  while (run.nowMs < untilMs) {
    run.nowMs += run.random.pick([1000, 3000, 4000]);
    meanwhile?.();
    run.demand({ type: "tick" });
    yield;
  }
}
