import { Engine } from "../../../engine/index.js";
import { Violation } from "./violation.js";

const isObject = (value) => typeof value === "object" && value !== null;

const valuesOf = (value) =>
  Array.isArray(value) ? value : Object.values(value);

/** Whether two plain values are the same, with their fields in the same order. Node's own comparison is too slow. */
function isSame(left, right) {
  if (!isObject(left) || !isObject(right)) return left === right;

  const lefts = valuesOf(left);
  const rights = valuesOf(right);
  if (lefts.length !== rights.length) return false;

  for (let at = 0; at < lefts.length; at += 1) {
    if (lefts[at] !== rights[at] && !isSame(lefts[at], rights[at]))
      return false;
  }

  return true;
}

/** Where two plain values first differ, or null. A field that is missing counts as null. */
function difference(left = null, right = null) {
  if (isSame(left, right)) return null;
  if (!isObject(left) || !isObject(right)) return { path: [], left, right };

  for (const key of new Set([...Object.keys(left), ...Object.keys(right)])) {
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
    const balance = account.findBalance(asset);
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

function describeMarket(market) {
  const { risk, stopsOnMark, stopsOnLastPrice, liquidations, marginWarnings } =
    market;

  return {
    instrument: market.instrument,
    lastPrice: market.lastPrice,
    longSize: market.longSize,
    premium: [market.premiumSum, market.premiumSamples, market.sampledAt],
    risk: risk.toRecord(),
    // Work that is under way may keep these elsewhere.
    queues:
      !risk.isRefitting &&
      [market.book.bids, market.book.asks].map(describeQueues),
    liquidations: !risk.isBehind && liquidations.size,
    watched: [stopsOnMark.size, stopsOnLastPrice.size, marginWarnings.size],
  };
}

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
    record: !position.market.risk.isRefitting && position.toRecord(),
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

const SHARED_ROWS = new WeakMap();

export function checkReload(engine, tables) {
  ensureSame(
    describe(engine, tables),
    describe(new Engine(tables.snapshot(SHARED_ROWS)), tables),
    "a reloaded engine equals the one in memory",
  );
}
