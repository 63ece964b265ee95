// An entry and the stops that it carries.

import { closingSide } from "./arithmetic.js";
import { ensure } from "./violation.js";

const remainingOf = ({ quantity, filledQty }) => quantity - filledQty;

const isStopLoss = ({ side, triggerDirection }) =>
  (side === "sell") === (triggerDirection === "falling");

const isSpotSell = ({ mode, side }) => mode === "spot" && side === "sell";

export function bracketsCheck({ markets, tables }, counts) {
  const stopsOf = ({ id, symbol }, changed = []) =>
    [...changed, ...markets.get(symbol).orders.values()].filter(
      ({ entryId }) => entryId === id,
    );

  function checkArmed({ fill, order, market }, { records, earlier }) {
    const position = records.positions.findLast(
      (held) =>
        held.subaccountId === order.subaccountId &&
        held.symbol === order.symbol &&
        held.mode === order.mode,
    );
    const isFirstToOpen =
      position?.status === "open" &&
      position.id < fill.id &&
      closingSide(position) !== order.side &&
      !earlier.get(order.id)?.filledQty;
    if (order.mode === "spot" ? isSpotSell(order) : !isFirstToOpen) return;

    const stops = position
      ? [...market.orders.values()].filter(
          (stop) => stop.positionId === position.id && stop.type === "stop",
        )
      : stopsOf(order, records.orders);

    ensure(
      (!order.stopLoss || stops.some(isStopLoss)) &&
        (!order.takeProfit || !stops.every(isStopLoss)),
      "an entry's fill arms its stops",
      { order, stops },
    );
    counts.bracketsArmed += 1;
  }

  function checkOverruled(stop) {
    const entry = tables.orders.get(stop.entryId);
    const others = stopsOf({ ...stop, id: stop.entryId }).filter(
      ({ id, mode }) => id !== stop.id && mode === "spot",
    );

    ensure(
      !entry?.stopLoss && others.length === 0,
      "a stop-loss that fires ends its entry",
      { stop, entry, others },
    );
  }

  function checkPaired(sell) {
    const [stop] = stopsOf(sell);
    if (!stop) return;

    ensure(
      remainingOf(stop) === remainingOf(sell),
      "a spot sell's stop-loss covers what is left of it",
      { sell, stop },
    );
  }

  return (commit) => {
    for (const trade of commit.trades) {
      if (trade.order.stopLoss || trade.order.takeProfit)
        checkArmed(trade, commit);
    }

    for (const order of commit.records.orders) {
      if (order.entryId && order.triggeredAt && isStopLoss(order))
        checkOverruled(order);
      if (order.stopLoss && isSpotSell(order) && order.status !== "cancelled")
        checkPaired(order);
    }
  };
}
