import { HOUSE_ACCOUNT_IDS as HOUSE } from "../../../engine/index.js";
import { Sums, UNIT, ceiling, signed } from "./arithmetic.js";
import { isResting } from "./books.js";
import { ensure } from "./violation.js";

const LOANS = "loans equal what was lent";
const CLEARING = "clearing equals open cost";

export function backingCheck({ tables }) {
  /** Each rule is a running sum that must come to zero. */
  const gaps = new Sums();

  function count(position, sign) {
    const { symbol, mode, side, size, cost, loan } = position;

    if (mode === "perp") {
      gaps.add(
        "perp longs equal shorts",
        symbol,
        sign * signed(position, size),
      );
      gaps.add(CLEARING, "USDT", sign * signed(position, cost));
    } else {
      const asset =
        side === "long" ? "USDT" : tables.instruments.get(symbol).base;
      gaps.add(LOANS, asset, -sign * loan);
    }
  }

  let fundingInClearing = 0n;

  return ({ records, earlier, isIdle }) => {
    for (const {
      cause,
      asset,
      amount,
      fromAccountId,
      toAccountId,
    } of records.ledger) {
      if (cause === "loan") gaps.add(LOANS, asset, amount);
      if (cause === "loan_repayment") gaps.add(LOANS, asset, -amount);
      if (fromAccountId !== HOUSE.clearing && toAccountId !== HOUSE.clearing)
        continue;

      const cleared = toAccountId === HOUSE.clearing ? amount : -amount;
      if (cause === "funding") fundingInClearing += cleared;
      else gaps.add(CLEARING, asset, cleared);
    }
    ensure(
      !isIdle || fundingInClearing === 0n,
      "funding only passes through",
      fundingInClearing,
    );
    if (records.ledger.length + records.positions.length === 0) return;

    for (const position of records.positions) {
      if (earlier.get(position.id)) count(earlier.get(position.id), -1n);
      count(position, 1n);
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

export function lossesCheck({ tables }) {
  const paid = new Sums();

  return ({ records, trades }) => {
    if (records.ledger.length + records.positions.length === 0) return;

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
    for (const { fill, order } of trades) {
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
  ({ markets }) =>
  ({ records }) => {
    for (const row of records.positions)
      checkExits(markets.get(row.symbol), row);
    for (const row of records.orders) {
      if (row.reduceOnly) checkExits(markets.get(row.symbol), row);
    }
  };

/** Checks one subaccount's position in a market, and the orders that would close it. */
function checkExits(market, { subaccountId, userId }) {
  if (userId === null) return;

  let position = null;
  for (const held of market.positions.values()) {
    if (held.subaccountId !== subaccountId) continue;

    ensure(
      position === null,
      "a subaccount has one position in a market",
      held,
    );
    position = held;
  }

  let offered = 0n;
  for (const order of market.orders.values()) {
    if (!order.reduceOnly || order.subaccountId !== subaccountId) continue;

    const closable = position
      ? -signed(order, signed(position, position.size))
      : 0n;
    const unfilled = order.quantity - order.filledQty;
    if (isResting(order)) offered += unfilled;

    ensure(
      unfilled <= closable && offered <= closable,
      "reduce-only orders fit their position",
      order,
    );
    ensure(
      order.positionId === null ||
        (order.positionId === position.id &&
          (unfilled === closable || order.origin === "close")),
      "a position's stop covers all of it",
      order,
    );
  }
}
