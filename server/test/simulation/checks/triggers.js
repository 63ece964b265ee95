import { UNIT } from "./arithmetic.js";
import { ensure } from "./violation.js";

export const triggersCheck =
  (tables) =>
  ({ records, latestPrices, nowMs }) => {
    const marks = new Map();
    for (const { symbol, markPrice, indexUpdatedAt } of latestPrices.values()) {
      const isFresh =
        indexUpdatedAt !== null && nowMs - indexUpdatedAt <= 30_000;

      if (isFresh && tables.instruments.get(symbol).status === "trading")
        marks.set(symbol, markPrice);
    }

    for (const order of tables.orders.values()) {
      if (order.triggerPrice === null || order.triggeredAt !== null) continue;

      const { mode, symbol } = order;
      const price =
        mode === "spot"
          ? latestPrices.get(symbol).lastPrice
          : marks.get(symbol);
      if (price) checkWaitingStop(order, price);
    }

    for (const position of tables.positions.values()) {
      const mark = marks.get(position.symbol);

      ensure(
        !mark || !isReached(position, mark),
        "no liquidation is left waiting",
        position,
      );
    }

    for (const position of records.positions) {
      if (position.status === "open" && position.userId !== null)
        checkLiquidationPrice(tables, position);
    }

    for (const {
      positionId,
      liquidationPrice,
      markPrice,
    } of records.liquidations) {
      const { side } = records.positions.find(({ id }) => id === positionId);

      // A short with no liquidation price has nothing left at any price.
      const wasDue =
        liquidationPrice === null
          ? side === "short"
          : isReached({ side, liquidationPrice }, markPrice);
      ensure(wasDue, "nobody is liquidated early", {
        positionId,
        liquidationPrice,
        markPrice,
      });
    }
  };

function checkWaitingStop(stop, price) {
  const { side, triggerDirection, triggerPrice, peakPrice } = stop;

  ensure(
    triggerDirection === "rising" ? price < triggerPrice : price > triggerPrice,
    "no crossed stop is left waiting",
    stop,
  );
  ensure(
    peakPrice === null ||
      (side === "sell" ? peakPrice >= price : peakPrice <= price),
    "a trailing stop follows the best price",
    stop,
  );
}

const isReached = ({ side, liquidationPrice }, mark) =>
  liquidationPrice !== null &&
  (side === "long" ? mark <= liquidationPrice : mark >= liquidationPrice);

/** Equity less 0.5% of the cost, scaled up so that nothing is rounded. */
function spareEquity({ side, size, cost, margin }, price) {
  const longsGain = size * price - cost * UNIT;

  return (
    200n * (margin * UNIT + (side === "long" ? longsGain : -longsGain)) -
    cost * UNIT
  );
}

function checkLiquidationPrice(tables, position) {
  const { tickSize } = tables.instruments.get(position.symbol);
  const { side, liquidationPrice: price } = position;
  const rule =
    "the liquidation price is the last tick with the maintenance margin";

  if (price === null) {
    ensure(
      side === "long"
        ? spareEquity(position, 0n) >= 0n
        : spareEquity(position, tickSize) < 0n,
      rule,
      position,
    );
  } else {
    const beyond = side === "long" ? price - tickSize : price + tickSize;
    ensure(
      spareEquity(position, price) >= 0n && spareEquity(position, beyond) < 0n,
      rule,
      position,
    );
  }
}
