import { ensure } from "./violation.js";

const PRIORITY = "fills respect price and time";

export const isResting = ({ type, price, triggeredAt }) =>
  price !== null && (type === "limit" || triggeredAt !== null);

const isBetter = (side, price, other) =>
  side === "buy" ? price > other : price < other;
const sideName = (side) => (side === "buy" ? "bids" : "asks");

/** Follows the books as a subscriber does, from the announced levels. Quotes show only there. */
export function booksCheck() {
  const books = new Map();

  return ({ records, levels, isFirstAfterStart }) => {
    if (isFirstAfterStart) books.clear();

    for (const changed of levels) {
      const { symbol } = changed;
      if (!books.has(symbol)) books.set(symbol, { bids: [], asks: [] });
      const book = books.get(symbol);

      for (const side of ["buy", "sell"]) {
        const name = sideName(side);
        const untouched = book[name].filter(
          (price) => !changed[name].some((level) => level[0] === price),
        );
        checkNoLevelSkipped(records.fills, symbol, side, untouched);

        book[name] = untouched;
        for (const [price, size] of changed[name])
          if (size > 0n) untouched.push(price);
      }

      const bestBid = book.bids.reduce(
        (best, price) => (price > best ? price : best),
        0n,
      );
      ensure(
        book.asks.every((price) => price > bestBid),
        "no book is crossed",
        book,
      );
    }
  };
}

function checkNoLevelSkipped(fills, symbol, side, untouchedPrices) {
  for (const fill of fills) {
    if (
      fill.liquidity !== "maker" ||
      fill.symbol !== symbol ||
      fill.side !== side
    )
      continue;

    ensure(
      !untouchedPrices.some((price) => isBetter(side, price, fill.price)),
      PRIORITY,
      fill,
    );
  }
}

export function tradesCheck(tables) {
  /** The step in which each order came to rest. */
  const restedAt = new Map();

  return ({ records, step }) => {
    const { fills, orders } = records;

    for (const order of orders) {
      if (isResting(order) && !restedAt.has(order.id))
        restedAt.set(order.id, step);
    }

    for (let at = 0; at < fills.length; at += 2) {
      const pair = [fills[at], fills[at + 1]];
      const [maker, taker] = pair.map((fill) =>
        orders.find(({ id }) => id === fill?.orderId),
      );

      ensure(
        maker && taker && areOpposite(...pair),
        "a trade has two equal sides",
        pair,
      );
      if (pair[0].liquidity === "deleverage") continue;

      checkTrade(pair[0], maker, taker);
      checkQueue(tables, restedAt, maker, pair[0].id);
    }
  };
}

const areOpposite = (a, b) =>
  a.symbol === b.symbol &&
  a.price === b.price &&
  a.qty === b.qty &&
  a.qty > 0n &&
  a.side !== b.side;

function checkTrade({ price }, maker, taker) {
  const evidence = { price, maker, taker };

  ensure(
    maker.userId !== taker.userId,
    "no user trades with themself",
    evidence,
  );
  ensure(price === maker.price, "a fill is at the resting price", evidence);
  ensure(
    taker.price === null || !isBetter(taker.side, price, taker.price),
    "no fill passes a limit",
    evidence,
  );
}

/** Nothing that was ahead of the maker at the time of its fill may still be resting. */
function checkQueue(tables, restedAt, maker, fillId) {
  for (const other of tables.orders.values()) {
    const wasInQueue =
      other.symbol === maker.symbol &&
      other.side === maker.side &&
      isResting(other) &&
      other.priority < fillId;
    if (!wasInQueue) continue;

    // A quote is stored only when it fills, so its age is unknown.
    const lead =
      restedAt.get(maker.id) - restedAt.get(other.id) ||
      maker.priority - other.priority;
    const isOlder = maker.origin !== "quote" && lead > 0;
    const isAhead =
      other.price === maker.price
        ? isOlder
        : isBetter(maker.side, other.price, maker.price);

    ensure(!isAhead, PRIORITY, { maker, other });
  }
}
