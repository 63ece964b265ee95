import { HOUSE_ACCOUNT_IDS as HOUSE } from "../../../engine/index.js";
import { Sums, UNIT, ceiling } from "./arithmetic.js";
import { isResting } from "./books.js";
import { ensure } from "./violation.js";

const MAY_OWE = [HOUSE.custody, HOUSE.clearing, HOUSE.insurance];
const ZERO_FEE_STAKE = 1800n * UNIT;

export function balancesCheck(tables) {
  const entrySums = new Sums();

  const checkAgainstEntries = (accountId, asset) =>
    ensure(
      tables.total(accountId, asset) === entrySums.get(asset, accountId),
      "a balance equals its ledger entries",
      { accountId, asset },
    );

  return ({ records }) => {
    for (const asset of new Set(records.balances.map((row) => row.asset)))
      checkAsset(tables, asset);

    for (const entry of records.ledger) {
      ensure(entry.amount > 0n, "a ledger entry moves something", entry);
      entrySums.add(entry.asset, entry.fromAccountId, -entry.amount);
      entrySums.add(entry.asset, entry.toAccountId, entry.amount);
    }
    for (const { fromAccountId, toAccountId, asset } of records.ledger) {
      checkAgainstEntries(fromAccountId, asset);
      checkAgainstEntries(toAccountId, asset);
    }
    for (const { accountId, asset } of records.balances)
      checkAgainstEntries(accountId, asset);
  };
}

function checkAsset(tables, asset) {
  let sum = 0n;

  for (const balance of tables.balances.get(asset).values()) {
    const { accountId, available, locked } = balance;
    sum += available + locked;

    ensure(
      available >= 0n ||
        MAY_OWE.includes(accountId) ||
        tables.positions.get(accountId)?.mode === "perp",
      "no balance is negative",
      balance,
    );
  }

  ensure(sum === 0n, "each asset sums to zero", { asset, sum });
}

export const holdsCheck =
  (tables) =>
  ({ records }) => {
    const { balances, orders, withdrawals, traders } = records;
    if (
      balances.length + orders.length + withdrawals.length + traders.length ===
      0
    )
      return;

    const holds = openHolds(tables);
    const rule = "locked funds equal open holds";

    holds.forEach((asset, accountId, held) =>
      ensure(tables.balance(accountId, asset).locked === held, rule, {
        accountId,
        asset,
        held,
      }),
    );
    for (const ofAsset of tables.balances.values()) {
      for (const row of ofAsset.values()) {
        ensure(
          row.locked === 0n || holds.of(row.asset).has(row.accountId),
          rule,
          row,
        );
      }
    }

    for (const order of traders.length > 0 ? tables.orders.values() : orders)
      checkHold(tables, order);
  };

function openHolds(tables) {
  const holds = new Sums();

  for (const {
    symbol,
    mode,
    side,
    subaccountId,
    hold,
    loanHold,
  } of tables.orders.values()) {
    const givenAsset =
      side === "sell" ? tables.instruments.get(symbol).base : "USDT";

    if (hold !== 0n)
      holds.add(mode === "spot" ? givenAsset : "USDT", subaccountId, hold);
    if (loanHold !== 0n) holds.add(givenAsset, HOUSE.lending, loanHold);
  }
  for (const {
    asset,
    subaccountId,
    amount,
    fee,
  } of tables.withdrawals.values()) {
    holds.add(asset, subaccountId, amount + fee);
  }

  return holds;
}

function checkHold(tables, order) {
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

export const stakesCheck =
  (tables) =>
  ({ nowMs }) => {
    for (const trader of tables.traders.values()) {
      ensure(
        tables.balance(trader.stakeAccountId, "TARE").available ===
          trader.staked + trader.unstaking,
        "a stake's account holds what is staked and unstaking",
        trader,
      );
    }
    for (const unstaked of tables.stakeChanges.values()) {
      ensure(unstaked.availableAt > nowMs, "a cooldown ends on time", unstaked);
    }
  };
