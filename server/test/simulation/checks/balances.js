import { HOUSE_ACCOUNT_IDS as HOUSE } from "../../../engine/index.js";
import { Sums, UNIT, ceiling } from "./arithmetic.js";
import { isResting } from "./books.js";
import { ensure } from "./violation.js";

const MAY_OWE = [HOUSE.custody, HOUSE.clearing, HOUSE.insurance];
const ZERO_FEE_STAKE = 1800n * UNIT;

/** Each entry has two equal sides, so an asset sums to zero if every balance equals its entries. */
export function balancesCheck({ tables }) {
  const entrySums = new Sums();

  const checkAgainstEntries = (accountId, asset) =>
    ensure(
      tables.total(accountId, asset) === entrySums.get(asset, accountId),
      "a balance equals its ledger entries",
      { accountId, asset },
    );

  return ({ records }) => {
    for (const entry of records.ledger) {
      ensure(entry.amount > 0n, "a ledger entry moves something", entry);
      entrySums.add(entry.asset, entry.fromAccountId, -entry.amount);
      entrySums.add(entry.asset, entry.toAccountId, entry.amount);
    }
    for (const { fromAccountId, toAccountId, asset } of records.ledger) {
      checkAgainstEntries(fromAccountId, asset);
      checkAgainstEntries(toAccountId, asset);
    }

    for (const balance of records.balances) {
      const { accountId, asset, available } = balance;

      checkAgainstEntries(accountId, asset);
      ensure(
        available >= 0n ||
          MAY_OWE.includes(accountId) ||
          tables.positions.get(accountId)?.mode === "perp",
        "no balance is negative",
        balance,
      );
    }
  };
}

/** What an open order locks, as `[asset, accountId, amount]`. */
function holdsOfOrder(
  { instruments },
  { symbol, mode, side, subaccountId, hold, loanHold },
) {
  const givenAsset = side === "sell" ? instruments.get(symbol).base : "USDT";

  return [
    [mode === "spot" ? givenAsset : "USDT", subaccountId, hold],
    [givenAsset, HOUSE.lending, loanHold],
  ];
}

export function holdsCheck({ tables }) {
  const sums = new Sums();
  const holdsById = new Map();
  const changed = [];

  function replaceHolds(id, holds) {
    const before = holdsById.get(id) ?? [];

    for (const [asset, accountId, amount] of before)
      sums.add(asset, accountId, -amount);
    for (const [asset, accountId, amount] of holds)
      sums.add(asset, accountId, amount);
    changed.push(...before, ...holds);
    holdsById.set(id, holds);
  }

  const checkLocked = (asset, accountId) =>
    ensure(
      tables.balance(accountId, asset).locked === sums.get(asset, accountId),
      "locked funds equal open holds",
      { accountId, asset },
    );

  let areAllChecked = true;

  return ({ command, records, earlier, isIdle }) => {
    // Rows may have been rewritten while no engine ran.
    const hasStarted = command.type === "reopenMarkets";

    for (const order of hasStarted
      ? [...tables.orders.values(), ...records.orders]
      : records.orders)
      replaceHolds(
        order.id,
        tables.orders.has(order.id) ? holdsOfOrder(tables, order) : [],
      );
    for (const { id, asset, subaccountId, amount, fee } of records.withdrawals)
      replaceHolds(
        id,
        tables.withdrawals.has(id) ? [[asset, subaccountId, amount + fee]] : [],
      );

    for (const [asset, accountId] of changed.splice(0))
      checkLocked(asset, accountId);
    for (const { asset, accountId } of records.balances)
      checkLocked(asset, accountId);
    for (const order of records.orders) {
      const awaitsNewFee =
        !areAllChecked &&
        tables.orders.has(order.id) &&
        order.hold === earlier.get(order.id)?.hold;
      if (!awaitsNewFee) checkHold(tables, order);
    }

    if (hasStarted || records.traders.length > 0) areAllChecked = false;
    if (areAllChecked || !isIdle) return;

    for (const order of tables.orders.values()) checkHold(tables, order);
    areAllChecked = true;
  };
}

/** An order that waits for its turn has no one price to hold funds for. */
function checkHold(tables, order) {
  if (order.stage === "trading" || order.stage === "queued") return;

  const holdsFunds =
    tables.orders.has(order.id) && isResting(order) && !order.reduceOnly;
  const needed = holdsFunds
    ? costAsTaker(order, tables.traders.get(order.userId))
    : 0n;

  ensure(order.hold === needed, "an order holds what it may cost", order);
}

function costAsTaker(
  { mode, side, price, quantity, filledQty, leverage },
  { staked },
) {
  const unfilled = quantity - filledQty;
  if (mode === "spot" && side === "sell") return unfilled;

  const notional = (unfilled * price) / UNIT;
  const fee = staked < ZERO_FEE_STAKE ? ceiling(notional * 5n, 10_000n) : 0n;

  return ceiling(notional, BigInt(leverage)) + fee;
}

export function stakesCheck({ tables }) {
  let tickedAtMs = 0;

  return ({ command, records, nowMs, isIdle }) => {
    const hasChanged =
      records.traders.length > 0 ||
      records.balances.some(({ asset }) => asset === "TARE");

    for (const trader of hasChanged ? tables.traders.values() : []) {
      ensure(
        tables.balance(trader.stakeAccountId, "TARE").available ===
          trader.staked + trader.unstaking,
        "a stake's account holds what is staked and unstaking",
        trader,
      );
    }

    if (command.type === "tick") tickedAtMs = nowMs;
    for (const unstaked of isIdle ? tables.stakeChanges.values() : [])
      ensure(
        unstaked.availableAt > tickedAtMs,
        "a cooldown ends on time",
        unstaked,
      );
  };
}
