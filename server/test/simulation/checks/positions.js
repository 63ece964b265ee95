import { HOUSE_ACCOUNT_IDS as HOUSE } from "../../../engine/index.js";
import { Sums, UNIT, ceiling } from "./arithmetic.js";
import { isResting } from "./books.js";
import { ensure } from "./violation.js";

const LOANS = "loans equal what was lent";
const CLEARING = "clearing equals open cost";

const signed = ({ side }, amount) =>
  side === "long" || side === "buy" ? amount : -amount;

export function backingCheck(tables) {
  const lent = new Sums();

  return ({ records }) => {
    if (records.ledger.length + records.positions.length === 0) return;

    for (const { cause, asset, amount } of records.ledger) {
      if (cause === "loan") lent.add(LOANS, asset, amount);
      if (cause === "loan_repayment") lent.add(LOANS, asset, -amount);
    }

    // Each rule is a sum that must come to zero.
    const gaps = new Sums();
    lent.forEach((rule, asset, amount) => gaps.add(rule, asset, amount));
    gaps.add(CLEARING, "USDT", tables.total(HOUSE.clearing, "USDT"));

    for (const position of tables.positions.values()) {
      const { symbol, mode, side, size, cost, loan } = position;

      if (mode === "perp") {
        gaps.add("perp longs equal shorts", symbol, signed(position, size));
        gaps.add(CLEARING, "USDT", signed(position, cost));
      } else {
        const asset =
          side === "long" ? "USDT" : tables.instruments.get(symbol).base;
        gaps.add(LOANS, asset, -loan);
      }
    }
    gaps.forEach((rule, subject, gap) =>
      ensure(gap === 0n, rule, { subject, gap }),
    );

    for (const position of records.positions) checkHoldings(tables, position);
    for (const { accountId } of records.balances) {
      if (tables.positions.has(accountId))
        checkHoldings(tables, tables.positions.get(accountId));
    }
  };
}

function expectedHoldings({ mode, side, size, cost, margin }) {
  if (mode === "perp") return { usdt: margin, coins: 0n, loan: 0n };
  if (side === "short") return { usdt: cost + margin, coins: 0n, loan: size };

  return cost > margin
    ? { usdt: 0n, coins: size, loan: cost - margin }
    : { usdt: margin - cost, coins: size, loan: 0n };
}

function checkHoldings(tables, position) {
  const { id, symbol, status, size, cost, margin } = position;
  const { usdt, coins, loan } = expectedHoldings(position);

  ensure(
    tables.total(id, "USDT") === usdt &&
      tables.total(id, tables.instruments.get(symbol).base) === coins &&
      position.loan === loan,
    "a position's account holds what its figures say",
    position,
  );
  ensure(
    status === "open" ? size > 0n : size === 0n && cost === 0n && margin === 0n,
    "a position is empty once it has ended, and only then",
    position,
  );
}

/** Ledger causes by which a user moves their own USDT. Every other debit must be explained by a fill. */
const OWN_DOING = ["transfer", "withdrawal", "withdrawal_fee", "margin_added"];

export function lossesCheck(tables) {
  const paid = new Sums();

  return ({ records }) => {
    const unexplained = new Sums();

    for (const {
      fromAccountId: from,
      toAccountId: to,
      asset,
      amount,
      cause,
    } of records.ledger) {
      if (asset !== "USDT") continue;

      if (cause !== "trade") paid.add(from, to, amount);
      if (!OWN_DOING.includes(cause)) {
        unexplained.add(asset, from, amount);
        unexplained.add(asset, to, -amount);
      }
    }
    for (const fill of records.fills) {
      const order = records.orders.find(({ id }) => id === fill.orderId);
      unexplained.add("USDT", fill.subaccountId, -greatestCost(fill, order));
    }

    unexplained.forEach((asset, accountId, loss) =>
      ensure(
        loss <= 0n || !tables.subaccounts.has(accountId),
        "a position never costs more than its margin",
        { accountId, loss },
      ),
    );

    for (const position of records.positions) {
      const {
        id,
        subaccountId,
        userId,
        margin,
        realizedPnl,
        fundingPaid,
        interestPaid,
      } = position;
      const takenOut = paid.get(id, subaccountId) - paid.get(subaccountId, id);

      ensure(
        userId === null ||
          takenOut + margin === realizedPnl - fundingPaid - interestPaid,
        "a position reports what its owner really made",
        { position, takenOut },
      );
    }
  };
}

function greatestCost(fill, { reduceOnly, leverage }) {
  const notional = (fill.price * fill.qty) / UNIT;
  if (fill.mode === "spot") return signed(fill, notional) + fill.fee;

  return reduceOnly ? 0n : ceiling(notional, BigInt(leverage)) + fill.fee;
}

export const exitsCheck =
  (tables) =>
  ({ records }) => {
    if (
      records.positions.length === 0 &&
      !records.orders.some((order) => order.reduceOnly)
    )
      return;

    const sizes = new Sums();
    for (const position of tables.positions.values()) {
      const { symbol, subaccountId, userId, size } = position;

      ensure(
        userId === null || sizes.get(symbol, subaccountId) === 0n,
        "a subaccount has one position in a market",
        position,
      );
      sizes.add(symbol, subaccountId, signed(position, size));
    }

    const offered = new Sums();
    for (const order of tables.orders.values()) {
      if (!order.reduceOnly) continue;

      const { symbol, subaccountId, positionId } = order;
      const closable = -signed(order, sizes.get(symbol, subaccountId));
      const unfilled = order.quantity - order.filledQty;
      if (isResting(order)) offered.add(symbol, subaccountId, unfilled);

      ensure(
        unfilled <= closable && offered.get(symbol, subaccountId) <= closable,
        "reduce-only orders fit their position",
        order,
      );
      ensure(
        positionId === null ||
          (tables.positions.has(positionId) && unfilled === closable),
        "a position's stop covers all of it",
        order,
      );
    }
  };
