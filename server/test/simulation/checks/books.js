import { isBetter } from "../observer.js";
import { ensure } from "./violation.js";

const PRIORITY = "fills respect price and time";

/** A customer's position passes to the fund, which has no fill for it. */
export const isTakeover = ({ liquidity, userId }) =>
  liquidity === "takeover" && userId !== null;

const hasTwoSides = ({ fill }) =>
  !isTakeover(fill) && fill.liquidity !== "settlement";

export const isResting = ({ type, price, triggeredAt, stage }) =>
  price !== null && !stage && (type === "limit" || triggeredAt !== null);

export const booksCheck =
  ({ markets }) =>
  ({ levels, trades }) => {
    for (const { symbol } of levels) {
      const { buy, sell } = markets.get(symbol).levels;

      ensure(!(buy[0]?.price >= sell[0]?.price), "no book is crossed", {
        buy,
        sell,
      });
    }

    // A better level may be there after a fill only if it came in the same command.
    for (const [at, { fill, market }] of trades.entries()) {
      if (trades[at + 1]?.fill.liquidity !== "taker") continue;

      for (const { price } of market.levels[fill.side]) {
        if (!isBetter(fill.side, price, fill.price)) break;

        const { bids, asks } = levels.find(
          ({ symbol }) => symbol === fill.symbol,
        );
        ensure(
          [...bids, ...asks].some(([changed]) => changed === price),
          PRIORITY,
          fill,
        );
      }
    }
  };

export function tradesCheck() {
  const edited = new Set();

  return ({ command, trades, earlier }) => {
    if (command.type === "amendOrder") edited.add(command.orderId);

    const sides = trades.filter(hasTwoSides);

    for (let at = 0; at < sides.length; at += 2) {
      const [maker, taker] = [sides[at], sides[at + 1]];

      ensure(
        maker.order && taker?.order && areOpposite(maker.fill, taker.fill),
        "a trade has two equal sides",
        [maker.fill, taker?.fill],
      );
      if (maker.fill.liquidity === "deleverage") continue;

      checkTrade(maker.fill, maker.order, taker.order);

      // Without a gap the fund passes over customers, and trades with a provider off the tape.
      if (taker.fill.liquidity === "taker") checkQueue(maker, earlier, edited);
      else ensure(maker.order.origin === "quote", PRIORITY, maker.order);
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
function checkQueue({ order: maker, market }, earlier, edited) {
  for (const other of market.orders.values()) {
    if (other.side !== maker.side || !isResting(other)) continue;

    const before = earlier.has(other.id) ? earlier.get(other.id) : other;
    if (before?.priority !== other.priority || !isResting(before)) continue;

    // A quote is stored only when it fills, so its age is unknown.
    const isOlder = maker.origin !== "quote" && cameFirst(other, maker, edited);
    const isAhead =
      other.price === maker.price
        ? isOlder
        : isBetter(maker.side, other.price, maker.price);

    ensure(!isAhead, PRIORITY, { maker, other });
  }
}

/** A stop takes its place when it fires, ahead of the orders that are then in line. */
const cameFirst = (a, b, edited) =>
  [a, b].every(({ id, type }) => type === "limit" && !edited.has(id))
    ? a.id < b.id
    : a.priority < b.priority;
