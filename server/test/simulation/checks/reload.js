import { Engine } from "../../../engine/index.js";
import { Violation } from "./violation.js";

const sizeOf = (value) => (Array.isArray(value) ? value.length : 0);

/**
 * Where two plain values first differ, or null. A field that is missing counts as null. Node's own comparison is too
 * slow to run on every step.
 */
function difference(left = null, right = null) {
  if (left === right) return null;

  const areAlike =
    left instanceof Object &&
    right instanceof Object &&
    sizeOf(left) === sizeOf(right);
  if (!areAlike) return { path: [], left, right };

  for (const key of Array.isArray(left) ? left.keys() : Object.keys(left)) {
    const found = difference(left[key], right[key]);
    if (found) return { ...found, path: [key, ...found.path] };
  }

  return null;
}

export function ensureSame(left, right, rule) {
  const found = difference(left, right);

  if (found) throw new Violation(rule, found);
}

const sortedIds = (items) =>
  [...items].map(({ id }) => id).sort((a, b) => a - b);

function describeBalances(account, assets) {
  const figures = [];

  for (const asset of assets) {
    const balance = account.balances.get(asset);
    figures.push(
      balance ? balance.available + balance.quoted : 0n,
      balance?.locked ?? 0n,
    );
  }

  return figures;
}

function describeQueues(bookSide) {
  const queue = [];

  for (const level of bookSide.levels()) {
    for (let order = level.first; order !== null; order = order.next) {
      if (!order.isQuote)
        queue.push(order.id, level.priceTicks, order.remainingLots);
    }
  }

  return queue;
}

const describeMarket = (market) => ({
  instrument: market.instrument,
  lastPrice: market.lastPrice,
  premium: [market.premiumSum, market.premiumSamples, market.sampledAt],
  bids: describeQueues(market.book.bids),
  asks: describeQueues(market.book.asks),
  watched: [
    market.stopsOnMark,
    market.stopsOnLastPrice,
    market.liquidations,
    market.marginWarnings,
  ].map(({ size }) => size),
  retryingStops: sortedIds(market.retryingStops),
  takeovers: sortedIds(market.takeovers.values()),
});

/** All of an engine's memory but quotes and live prices. */
function describe({ state }, { traders, balances }) {
  const assets = [...balances.keys()];

  const describeSubaccount = (subaccount) => ({
    record: subaccount.toRecord(),
    balances: describeBalances(subaccount, assets),
    orders: [...subaccount.orders].map((order) => order.toRecord()),
  });
  const describeTrader = (trader) => ({
    record: trader.toRecord(),
    tier: trader.tier,
    stake: describeBalances(trader.stakeAccount, assets),
    subaccounts: trader.subaccounts.map(describeSubaccount),
  });
  const describePosition = (position) => ({
    record: position.toRecord(),
    balances: describeBalances(position, assets),
    exits: sortedIds(position.exits),
  });

  return {
    counts: [
      state.nextId,
      state.orders.size,
      state.traders.size,
      state.subaccounts.size,
    ],
    settings: state.settings,
    checkpoints: [...state.checkpoints].sort(),
    markets: [...state.markets.values()].map(describeMarket),
    house: Object.values(state.house).map((account) =>
      describeBalances(account, assets),
    ),
    traders: [...traders.keys()].map((userId) =>
      describeTrader(state.traders.get(userId)),
    ),
    positions: [...state.positions.values()].map(describePosition),
    withdrawals: [...state.withdrawals.values()],
    unstakes: [...state.unstakes],
  };
}

export function checkReload(engine, tables) {
  ensureSame(
    describe(engine, tables),
    describe(new Engine(tables.snapshot()), tables),
    "a reloaded engine equals the one in memory",
  );
}
