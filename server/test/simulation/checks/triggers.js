// Follows each waiting stop through every price that it watches, and so knows when it is to fire.

import { isBetter } from "../observer.js";
import { ceiling, UNIT } from "./arithmetic.js";
import { ensure } from "./violation.js";

const WHOLE = 100n * UNIT;

export const isWaiting = ({ triggerPrice, triggeredAt, stage }) =>
  triggerPrice !== null && triggeredAt === null && !stage;

function triggerOf({ order: { triggerPrice, trailDelta, side }, peak }) {
  if (trailDelta === null) return triggerPrice;

  return side === "sell"
    ? (peak * (WHOLE - trailDelta)) / WHOLE
    : ceiling(peak * (WHOLE + trailDelta), WHOLE);
}

/** `sequence` places the price among the ids, for the stops that were placed in the same command. */
function observe(stops, price, sequence = Infinity) {
  for (const stop of stops.values()) {
    const { id, side, triggerDirection } = stop.order;

    if (
      stop.peak !== null &&
      (id > sequence || isBetter(side, stop.peak, price))
    )
      stop.peak = price;
    if (id > sequence) continue;

    const trigger = triggerOf(stop);
    stop.isTouched ||=
      triggerDirection === "rising" ? price >= trigger : price <= trigger;
  }
}

export function triggersCheck(exchange) {
  /** By market: the waiting stops that watch its last price, and those that watch its mark. */
  const watches = new Map();
  const unsettled = new Set();

  function stopsOf(market) {
    if (!watches.has(market))
      watches.set(market, { last: new Map(), mark: new Map() });

    return watches.get(market);
  }
  const watchOf = ({ symbol, mode }) =>
    stopsOf(exchange.markets.get(symbol))[mode === "spot" ? "last" : "mark"];

  /** A fill may set a stop anew, and the price of that moment counts for it. */
  function followEntry(stop, order, trades) {
    const market = exchange.markets.get(order.symbol);
    const prices =
      order.mode === "spot"
        ? trades
            .filter(({ fill }) => fill.orderId === order.entryId)
            .map(({ fill }) => fill.price)
            .concat(market.prices.lastPrice)
        : [market.mark];
    if (order.priority !== stop.order.priority && isWaiting(order))
      stop.isTouched = false;

    stop.order = order;
    for (const price of prices.filter(Boolean)) observe([stop], price);
  }

  function checkNoneLeft(market) {
    const { last, mark } = stopsOf(market);
    const active = [market.trades && last, market.mark && mark].filter(Boolean);

    for (const stops of active) {
      for (const stop of stops.values())
        ensure(
          !stop.isTouched,
          "a stop fires when its price is touched, and only then",
          stop,
        );
    }
  }

  return ({ records, earlier, trades, remarked, isIdle }) => {
    const changed = records.orders.filter(
      ({ triggerPrice }) => triggerPrice !== null,
    );

    for (const order of changed) {
      if (!earlier.get(order.id))
        watchOf(order).set(order.id, {
          order,
          peak: order.peakPrice,
          isTouched: false,
        });
    }

    for (const { market } of remarked) {
      if (market.mark) observe(stopsOf(market).mark, market.mark);
      unsettled.add(market);
    }
    for (const { fill, market } of trades) {
      if (fill.liquidity === "taker")
        observe(stopsOf(market).last, fill.price, fill.id);
      unsettled.add(market);
    }

    for (const order of changed) {
      const stop = watchOf(order).get(order.id);
      if (!stop) continue;

      if (order.entryId) followEntry(stop, order, trades);
      ensure(
        isWaiting(order) || stop.isTouched,
        "a stop fires when its price is touched, and only then",
        { stop, order },
      );
      // An edit sets a stop anew.
      if (order.priority !== stop.order.priority) stop.isTouched = false;
      stop.order = order;
      if (!isWaiting(order) || !exchange.tables.orders.has(order.id))
        watchOf(order).delete(order.id);
    }

    if (!isIdle || unsettled.size === 0) return;
    unsettled.forEach(checkNoneLeft);
    unsettled.clear();
  };
}
