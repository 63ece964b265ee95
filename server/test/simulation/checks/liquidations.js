import { UNIT } from "./arithmetic.js";
import { ensure } from "./violation.js";

const OWNERS_MOVES = ["margin_added", "margin_removed"];

export function liquidationsCheck({ markets, tables }, counts) {
  /** By id, the customers' positions whose liquidation price a mark has touched. Only a halt calls that off. */
  const due = new Map();

  function noteIfDue(position, mark) {
    if (position.userId !== null && mark && isReached(position, mark))
      due.set(position.id, position);
  }

  function checkNoEscape(
    { id, subaccountId, symbol, mode },
    { records, trades },
  ) {
    const isOwnersTrade = ({ fill, order }) =>
      fill.subaccountId === subaccountId &&
      fill.symbol === symbol &&
      fill.mode === mode &&
      ["user", "close", "quote"].includes(order.origin);
    const isOwnersMove = ({ cause, fromAccountId, toAccountId }) =>
      OWNERS_MOVES.includes(cause) && [fromAccountId, toAccountId].includes(id);

    // What its owner does after the liquidation is no escape.
    const receipt = records.liquidations.find(
      ({ positionId }) => positionId === id,
    );
    const escape =
      trades.find(isOwnersTrade)?.fill ?? records.ledger.find(isOwnersMove);

    ensure(
      !escape || escape.id > receipt?.orderId,
      "a position that is due for liquidation cannot escape",
      escape,
    );
  }

  return (commit) => {
    const { command, records, earlier, remarked, isIdle } = commit;

    for (const { market } of remarked) {
      for (const position of market.positions.values())
        noteIfDue(position, market.mark);
    }

    for (const receipt of records.liquidations) {
      const { symbol, side } = records.positions.find(
        ({ id }) => id === receipt.positionId,
      );
      const market = markets.get(symbol);
      const mark = market.instrument.settlementPrice ?? market.mark;

      ensure(
        due.has(receipt.positionId) ||
          (mark && isReached({ ...receipt, side }, mark)),
        "nobody is liquidated early",
        { receipt, mark },
      );
    }

    for (const position of due.values()) {
      checkNoEscape(position, commit);
      if (command.userId === position.userId) counts.commandsWhileDue += 1;
      if (
        !tables.positions.has(position.id) ||
        markets.get(position.symbol).instrument.status === "halted"
      )
        due.delete(position.id);
    }

    for (const position of records.positions) {
      if (position.status !== "open" || position.userId === null) continue;

      const awaitsNewTick =
        tables.marketRisks.get(position.symbol)?.formerTickSize &&
        position.changedSequence === earlier.get(position.id).changedSequence;
      if (!awaitsNewTick) checkLiquidationPrice(tables, position);
      noteIfDue(position, markets.get(position.symbol).mark);
    }

    if (!isIdle) return;
    for (const position of due.values())
      ensure(
        !markets.get(position.symbol).mark,
        "no liquidation is left waiting",
        position,
      );
  };
}

/** A short with no liquidation price has nothing left at any price. */
function isReached({ side, liquidationPrice }, mark) {
  if (liquidationPrice === null) return side === "short";

  return side === "long" ? mark <= liquidationPrice : mark >= liquidationPrice;
}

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
