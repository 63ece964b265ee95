import { HEDGERS } from "../world.js";
import { bankruptcyPrice, signed, UNIT } from "./arithmetic.js";
import { breakEvenOf, fundsLimit, fundsPositions } from "./fund.js";
import { ensure } from "./violation.js";

const isFundsSale = ({ fill }) =>
  fill.userId === null && fill.liquidity !== "settlement";

const isPassed = (position, mark) =>
  signed(position, mark - bankruptcyPrice(position)) < 0n;

/** What the budget does not pay of a sale stays in the position, which may leave its loan uncovered for the next. */
function wasLeftUncovered({ fill, order }, mark, { records, trades }) {
  const left = records.positions.find(({ id }) => id === order.positionId);

  return (
    left.margin < 0n &&
    isPassed(left, mark) &&
    trades.some(
      (sale) => sale.order.positionId === left.id && sale.fill.id < fill.id,
    )
  );
}

/** A gap is a mark beyond the bankruptcy price of a position that the fund has yet to be rid of. */
export function salesCheck(exchange, counts) {
  const gapped = new Set();

  return (commit) => {
    const { records, earlier, trades, remarked } = commit;

    for (const { market } of remarked) {
      if (
        market.mark &&
        fundsPositions(market).some((held) => isPassed(held, market.mark))
      )
        gapped.add(market);
    }
    for (const {
      positionId,
      entryPrice,
      size,
      margin,
    } of records.liquidations) {
      const { symbol, side } = records.positions.find(
        ({ id }) => id === positionId,
      );
      const market = exchange.markets.get(symbol);
      const cost = earlier.get(positionId)?.cost ?? (entryPrice * size) / UNIT;

      if (isPassed({ side, size, cost, margin }, market.prices.markPrice))
        gapped.add(market);
      else counts.liquidationsWithoutGap += 1;
    }

    trades.forEach((sale, at) => {
      if (!isFundsSale(sale)) return;

      const { fill, order, market } = sale;
      const mark = market.instrument.settlementPrice ?? market.mark;
      ensure(mark, "the fund sells only near the mark", fill);

      const breakEven = breakEvenOf(order, commit);
      if (
        signed(fill, mark - breakEven) > 0n ||
        wasLeftUncovered(sale, mark, commit)
      )
        gapped.add(market);

      const worseThan = (price) =>
        signed(fill, fill.price - price) > market.instrument.tickSize;
      const evidence = {
        fill,
        breakEven,
        mark,
        buyer: trades[fill.liquidity === "deleverage" ? at + 1 : at - 1]?.fill,
      };

      ensure(
        gapped.has(market) ||
          !HEDGERS.includes(evidence.buyer?.userId) ||
          !worseThan(breakEven),
        "a hedged group gains nothing from the fund without a gap",
        evidence,
      );
      ensure(
        !worseThan(fundsLimit(fill.side, breakEven, mark)),
        "the fund sells only near the mark",
        evidence,
      );
    });

    if (records.positions.length === 0) return;
    for (const market of gapped) {
      if (fundsPositions(market).length === 0) gapped.delete(market);
    }
  };
}
