// Rebuilds live state from stored records. Each list comes oldest first.

import { RestoredAccounts } from "./accounts/restoring.js";
import { restoreLimits } from "./limits/limits.js";
import { RestoredMarkets } from "./markets/restoring.js";
import { restoreCancelTimers } from "./orders/cancel-timers.js";
import { RestoredOrders, restoreStopWatches } from "./orders/restoring.js";
import { addPosition, watchPosition } from "./positions/position.js";
import { State } from "./state.js";
import { startCooldown } from "./wallet/staking.js";

/**
 * The large tables and those that they need, each after those that it refers to. A standby follows these, and reads
 * any other whole when it takes over.
 */
export const FOLLOWED_TABLES = [
  "instruments",
  "marketRisks",
  "traders",
  "subaccounts",
  "closedResults",
  "positions",
  "balances",
  "orders",
];

const keptIn = (rows, keyField) => ({
  put: (record) => rows.set(record[keyField], record),
  drop: (key) => rows.delete(key[keyField]),
});

/**
 * Takes the followed tables in rounds: first all their live rows, and on a standby then those that have changed. A
 * round shows the tables at one moment, and ends with `settle`. `finish` gives the same state by whatever rounds the
 * same rows were reached.
 */
export class Restorer {
  #state = new State(0);
  #markets = new RestoredMarkets(this.#state);
  #orders = new RestoredOrders(this.#state, this.#markets);
  #accounts = new RestoredAccounts(this.#state, (trader) =>
    this.#orders.reviewHoldsOf(trader),
  );
  #closedResults = new Map();
  #positions = new Map();

  #tables = {
    instruments: keptIn(this.#markets.instruments, "symbol"),
    marketRisks: keptIn(this.#markets.risks, "symbol"),
    traders: this.#accounts.traders,
    subaccounts: this.#accounts.subaccounts,
    closedResults: keptIn(this.#closedResults, "subaccountId"),
    positions: keptIn(this.#positions, "id"),
    balances: this.#accounts.balances,
    orders: this.#orders,
  };

  static of(snapshot) {
    const restorer = new Restorer();
    for (const table of FOLLOWED_TABLES) restorer.put(table, snapshot[table]);
    restorer.settle();

    return restorer;
  }

  /** Rows may come a page at a time, so that a million need not be in memory at once. */
  put(table, records) {
    for (const record of records) this.#tables[table].put(record);
  }

  /** For rows that are not live, whether or not they ever were. */
  drop(table, keys) {
    for (const key of keys) this.#tables[table].drop(key);
  }

  /** Gives false if this round cannot follow the last, as when a book has moved to a new tick. The Restorer is then spoilt. */
  settle() {
    this.#markets.forgetChangedLevels();

    return this.#markets.keepTheirSteps && this.#orders.queue();
  }

  /** `snapshot` has `nextId` and the tables that are not followed. */
  finish(snapshot) {
    const state = this.#state;
    const closedResults = this.#closedResults.values();

    restoreSmallTables(state, snapshot);
    this.#markets.restore(snapshot);
    restorePositions(state, [...this.#positions.values()]);
    this.#accounts.finish();
    restoreLimits(state, { ...snapshot, closedResults });
    restoreStopWatches(state, snapshot);
    restoreCancelTimers(state, snapshot);
    this.#orders.finish();
    this.#markets.finish();

    return state;
  }
}

function restoreSmallTables(state, snapshot) {
  state.nextId = snapshot.nextId;

  for (const { name, value } of snapshot.settings) state.settings[name] = value;
  for (const record of snapshot.compliance) state.compliance.set(record);
  for (const { name, value } of snapshot.checkpoints)
    state.checkpoints.set(name, value);
  for (const withdrawal of snapshot.withdrawals)
    state.withdrawals.set(withdrawal.id, withdrawal);

  for (const { userId, cap } of snapshot.positionCaps) {
    if (state.traders.has(userId)) state.traders.get(userId).positionCap = cap;
  }

  for (const unstaked of snapshot.stakeChanges) startCooldown(state, unstaked);
}

function restorePositions(state, records) {
  for (const record of records.sort((a, b) => a.id - b.id)) {
    const owner =
      state.subaccounts.get(record.subaccountId) ?? state.house.insurance;
    const market = state.markets.get(record.symbol);

    watchPosition(addPosition(state, owner, market, record));
  }
}
