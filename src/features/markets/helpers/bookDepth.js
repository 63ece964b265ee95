import {
  formatUnits,
  isRestingOrder,
  max,
  parseUnits,
  roundPrice,
} from "@tare/rules";

import { percentOf } from "../../../helpers/amounts";

/** The best `count` rows at this price step, each with the `total` size up to and including it. */
function groupLevels(levels, side, step, count) {
  const rows = [];
  let total = 0n;

  for (const [exactPrice, sizeText] of levels) {
    const price = parseUnits(exactPrice);
    const group = roundPrice(price, side, step);
    if (group !== rows.at(-1)?.group) {
      if (rows.length === count) break;
      rows.push({ group, size: 0n });
    }

    // Bids below the first step go by the lowest of them, since nobody bids zero.
    rows.at(-1).price = group || price;

    const size = parseUnits(sizeText);
    total += size;
    rows.at(-1).size += size;
    rows.at(-1).total = total;
  }

  return { rows, total };
}

const nearestPercentOf = (part, whole) =>
  Number((part * 100n + whole / 2n) / whole);

const groupsOf = (orders, side, step) =>
  new Set(
    orders
      .filter((order) => order.side === side && isRestingOrder(order))
      .map(({ price }) => roundPrice(parseUnits(price), side, step)),
  );

/**
 * A book as it is drawn. Both sides' bars share one scale, so that the thinner side looks thinner. A level `isOwn` if
 * one of `ownOrders` rests in it.
 */
export function depthOf(book, priceStep, count, ownOrders = []) {
  const step = parseUnits(priceStep);
  const bids = groupLevels(book.bids, "buy", step, count);
  const asks = groupLevels(book.asks, "sell", step, count);
  const deepest = max(bids.total, asks.total);

  function levelsOf({ rows }, side) {
    const ownGroups = groupsOf(ownOrders, side, step);

    return rows.map(({ group, price, size, total }) => ({
      price: formatUnits(price),
      size: formatUnits(size),
      depthPercent: nearestPercentOf(total, deepest),
      ...(ownGroups.has(group) && { isOwn: true }),
    }));
  }

  return {
    bids: levelsOf(bids, "buy"),
    asks: levelsOf(asks, "sell"),
    bidPercent:
      deepest > 0n
        ? nearestPercentOf(bids.total, bids.total + asks.total)
        : null,
  };
}

/** The gap between the best prices, also as a percent of the ask. Null while a side is empty. */
export function spreadOf({ bids, asks }) {
  if (bids.length === 0 || asks.length === 0) return null;

  const bestAsk = parseUnits(asks[0][0]);
  const amount = bestAsk - parseUnits(bids[0][0]);

  return { amount, percent: percentOf(amount, bestAsk) };
}
