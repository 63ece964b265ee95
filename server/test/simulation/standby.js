// A standby beside a run. It learns what has changed from the batches' keys alone, as a real one does.

import { Engine, FOLLOWED_TABLES, Restorer } from "../../engine/index.js";
import { batchKeysOf, ChangedKeys } from "../../sequencer/batch-keys.js";
import { LIVE_TABLES } from "../engine/support/described-rows.js";
import { Random } from "../engine/support/random.js";
import { Tables } from "../engine/support/tables.js";
import { ensureSameState } from "./checks/same-state.js";
import { ensure } from "./checks/violation.js";

/** That of a takeover which is only compared, and thrown away. */
const TRIAL_CHANCE = 0.005;

export class FollowedTables extends Tables {
  /** The keys written since the standby's last round, if there is one. */
  changed = null;

  store(changes) {
    super.store(changes);
    this.changed?.add(batchKeysOf(changes.records));
  }

  /** As they would be read. */
  changedLiveRows(name) {
    const { keyOf, inKeyOrder, reload } = LIVE_TABLES.find(
      (table) => table.name === name,
    );
    const rowOf = (key) =>
      name === "balances"
        ? this.balances.get(key.asset).get(key.accountId)
        : this[name].get(keyOf(key));

    const rows = this.changed.of(name).map(rowOf).filter(Boolean);
    return rows.sort(inKeyOrder).map(reload);
  }
}

export class Standby {
  #tables;
  #counts;
  #random;
  #roundChance;
  #restorer;
  #steps;

  /** It has random numbers of its own, so that a seed gives the same run without it. */
  constructor(tables, seed, counts) {
    this.#tables = tables;
    this.#counts = counts;
    this.#random = new Random(-seed);
    this.#load();
  }

  step() {
    if (this.#random.chance(TRIAL_CHANCE)) this.takeOver();
    else if (this.#random.chance(this.#roundChance)) this.#catchUp();
  }

  /** Gives its engine, and starts again as another standby. */
  takeOver() {
    this.#catchUp();

    const warm = new Engine(this.#tables.snapshot(), this.#restorer);
    const cold = new Engine(this.#tables.snapshot());
    ensureSameState(warm, cold, "a warm standby equals a cold load");
    this.#counts.standbysCompared += 1;

    this.#load();
    return warm;
  }

  #describeSteps() {
    const { instruments, marketRisks } = this.#tables;

    return [...instruments.values()]
      .map(({ symbol, tickSize, lotSize }) => [
        marketRisks.get(symbol)?.formerTickSize ?? tickSize,
        marketRisks.get(symbol)?.formerLotSize ?? lotSize,
      ])
      .join();
  }

  #load() {
    this.#tables.changed = new ChangedKeys();
    this.#restorer = Restorer.of(this.#tables.snapshot());
    this.#roundChance = this.#random.pick([1, 0.3, 0.03]);
    this.#steps = this.#describeSteps();
  }

  #catchUp() {
    const tables = this.#tables;
    const stepsBefore = this.#steps;

    for (const name of FOLLOWED_TABLES) {
      const live = tables.changedLiveRows(name);
      this.#restorer.drop(name, tables.changed.of(name, live));
      this.#restorer.put(name, live);
    }
    tables.changed = new ChangedKeys();
    this.#steps = this.#describeSteps();
    this.#counts.standbyRounds += 1;
    if (this.#restorer.settle()) return;

    ensure(
      this.#steps !== stepsBefore,
      "only a new tick or lot makes a standby load afresh",
    );
    this.#load();
  }
}
