// Rebuilds live state from stored records. Each list comes oldest first.

import { addSubaccount } from "./accounts/subaccounts.js";
import { Trader } from "./accounts/trader.js";
import { restoreLimits } from "./limits/limits.js";
import { addMarket } from "./markets/listing.js";
import { startNewBook } from "./markets/refitting.js";
import { restoreCancelTimers } from "./orders/cancel-timers.js";
import {
  restoreBooks,
  restoreOrder,
  restoreStopWatches,
} from "./orders/restoring.js";
import { addPosition, watchPosition } from "./positions/position.js";
import { State } from "./state.js";
import { startCooldown } from "./wallet/staking.js";

/** Orders may follow the snapshot a page at a time, so that a million records need not be in memory at once. */
export class Restorer {
  #state;
  #instruments;
  #resting = [];

  constructor(snapshot) {
    this.#state = stateWithoutOrders(snapshot);
    this.#instruments = snapshot.instruments;
    this.addOrders(snapshot.orders);
  }

  addOrders(records) {
    for (const record of records) {
      const resting = restoreOrder(this.#state, record);
      if (resting) this.#resting.push(resting);
    }
  }

  /** Queues the orders, which takes all of them: a stop that has fired stands behind later orders. */
  finish() {
    restoreBooks(this.#resting.splice(0));

    for (const instrument of this.#instruments) {
      const market = this.#state.markets.get(instrument.symbol);
      if (market.risk.isRefitting) startNewBook(market);
      market.instrument = instrument;
    }

    return this.#state;
  }
}

function stateWithoutOrders(snapshot) {
  const state = new State(snapshot.nextId);

  for (const { name, value } of snapshot.settings) state.settings[name] = value;
  for (const record of snapshot.compliance) state.compliance.set(record);
  for (const { name, value } of snapshot.checkpoints)
    state.checkpoints.set(name, value);
  for (const withdrawal of snapshot.withdrawals)
    state.withdrawals.set(withdrawal.id, withdrawal);

  restoreMarkets(state, snapshot);
  restoreAccounts(state, snapshot);
  restoreLimits(state, snapshot);
  restoreStopWatches(state, snapshot);
  restoreCancelTimers(state, snapshot);

  return state;
}

function restoreMarkets(state, { instruments, marketPrices, marketRisks }) {
  for (const instrument of instruments) addMarket(state, instrument);

  for (const { symbol, indexPrice, ...prices } of marketPrices) {
    const market = Object.assign(state.markets.get(symbol), prices);
    market.index.price ??= indexPrice;
  }

  for (const record of marketRisks) {
    const market = state.markets.get(record.symbol);
    const { formerTickSize: tickSize, formerLotSize: lotSize } = record;
    market.risk.restore(record);

    // Its orders all still fit the terms that they were being moved from, so that move starts again.
    if (market.risk.isRefitting)
      market.instrument = { ...market.instrument, tickSize, lotSize };
  }
}

function restoreAccounts(state, snapshot) {
  const accounts = Object.values(state.house);

  for (const record of snapshot.traders) {
    const trader = new Trader(record, state.compliance);
    state.traders.set(trader.userId, trader);
    accounts.push(trader.stakeAccount);
  }

  for (const { userId, cap } of snapshot.positionCaps) {
    if (state.traders.has(userId)) state.traders.get(userId).positionCap = cap;
  }

  for (const unstaked of snapshot.stakeChanges) startCooldown(state, unstaked);

  for (const record of snapshot.subaccounts) {
    accounts.push(
      addSubaccount(state, state.traders.get(record.userId), record),
    );
  }

  for (const record of snapshot.positions) {
    const owner =
      state.subaccounts.get(record.subaccountId) ?? state.house.insurance;
    const position = addPosition(
      state,
      owner,
      state.markets.get(record.symbol),
      record,
    );
    watchPosition(position);
    accounts.push(position);
  }

  const accountsById = new Map(
    accounts.map((account) => [account.id, account]),
  );
  for (const { accountId, asset, available, locked } of snapshot.balances) {
    Object.assign(accountsById.get(accountId).balanceOf(asset), {
      available,
      locked,
    });
  }
}
