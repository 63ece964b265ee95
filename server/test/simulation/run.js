import { attempt } from "@tare/rules";
import { Engine } from "../../engine/index.js";
import { allLevels } from "../../engine/markets/levels.js";
import { Random } from "../engine/support/random.js";
import { indexReports } from "./actions/surroundings.js";
import { checkBatch } from "./checks/batches.js";
import { createChecks } from "./checks/index.js";
import { checkReload, ensureSame } from "./checks/reload.js";
import { ensure } from "./checks/violation.js";
import { checkAwake } from "./checks/work.js";
import { countRecords } from "./counts.js";
import { Observer } from "./observer.js";
import { FollowedTables, Standby } from "./standby.js";
import { FIRST_PRICES } from "./world.js";

const REPEATABLE_COMMANDS = 30;
const TWIN_STEPS = 100;
const MOST_SLICES_IN_A_ROW = 10_000;

/** Has no effect but that of the time that it brings. */
const PASS_TIME = { type: "moveCheckpoint" };

function applyTo(engine, command, nowMs) {
  const { result, refusal } = attempt(() => engine.apply(command, nowMs));

  return { result, refusal, changes: engine.takeChanges() };
}

function storesNothing({ records }) {
  for (const table in records) if (records[table].length > 0) return false;

  return true;
}

/** An outcome as far as it is answered or stored. The order of rows within a statement means nothing. */
function comparable({ result, refusal, changes: { nextId, records } }) {
  const orders = records.orders.toSorted((a, b) => a.id - b.id);

  return {
    ...records,
    orders,
    result,
    nextId,
    refusal: refusal && [refusal.code, refusal.params],
  };
}

/** One engine, the tables that it writes, and the world around it. A step is one command from outside. */
export class Run {
  steps = 0;
  nowMs = Date.UTC(2027, 0, 6, 23, 58);
  tables = new FollowedTables();
  exchange = new Observer(this.tables);
  outsidePrices = { ...FIRST_PRICES };
  mainIds = new Map();
  recentCommands = [];
  lastCommand = null;

  /** How much a command or a slice may do. The small ones stretch a little work over many commands. */
  sliceSteps;

  /** The chance that the next command comes before the next slice of due work. */
  haste;

  #options;
  #engine = new Engine(this.tables.snapshot());
  #checks;
  #standby = null;
  #twin = null;
  #twinEndsAtStep = 0;

  constructor(seed, options) {
    this.random = new Random(seed);
    this.sliceSteps = this.random.pick([1, 1, 2, 5, 200]);
    this.haste = this.random.pick([0, 0.2, 0.6]);
    this.#options = options;
    this.#checks = createChecks(this.exchange, options.counts);
    if (options.reloadEvery < Infinity)
      this.#standby = new Standby(this.tables, seed, options.counts);
  }

  anyRow(table) {
    return this.random.row(this.tables[table]);
  }

  /** Applies a command and some of the work that is due, checks each, and gives `{ result, refusal }`. */
  send(command) {
    const { counts, reloadEvery } = this.#options;
    this.recentCommands[this.steps % REPEATABLE_COMMANDS] = command;
    this.lastCommand = command;
    this.steps += 1;
    counts.steps += 1;

    // The time goes first and apart, so that all that follows is the command's own doing.
    if (this.nowMs > this.#engine.state.now) this.#apply(PASS_TIME);
    const outcome = this.#apply(command);
    this.#work(this.haste);
    checkAwake(this.#engine.state);

    if (this.steps <= this.#twinEndsAtStep) counts.twinSteps += 1;
    if (this.steps % reloadEvery === 0) {
      checkReload(this.#engine, this.tables);
      counts.reloadsCompared += 1;
    }
    this.#standby?.step();

    return outcome;
  }

  /** Sends a command that must be accepted, and gives its result. */
  demand(command) {
    const { result, refusal } = this.send(command);
    ensure(!refusal, "a sound request is accepted", refusal);

    return result;
  }

  /** First tries the batch on two copies of the engine, whole on one and order by order on the other. */
  sendBatch(fields) {
    const batch = { type: "batchOrders", ...fields };

    this.lastCommand = batch;
    checkBatch(this.tables, indexReports(this), batch, {
      nowMs: this.nowMs,
      steps: this.sliceSteps,
    });
    this.#options.counts.batchesCompared += 1;

    return this.send(batch);
  }

  finishWork() {
    this.#work(0);
  }

  /** As after `kill -9`: whatever was due and not yet done must follow from the tables. */
  restart() {
    const { counts } = this.#options;
    counts.restarts += 1;
    if (this.#engine.hasDueWork) counts.restartsAmidWork += 1;

    const warm = this.#standby?.takeOver();
    this.#engine = warm ?? new Engine(this.tables.snapshot());
    this.#twinEndsAtStep = 0;
    this.exchange.forgetWhatWasLive();

    // A standby has long since taken the changes that filled its books.
    for (const market of warm?.state.markets.values() ?? [])
      this.exchange.absorbLevels(allLevels(market.former ?? market));

    this.demand({ type: "reopenMarkets" });
  }

  /** For a while, a second engine made from the tables and what providers have said gets every command too. */
  startTwin() {
    // The twin reviews all limits as it starts, which decides at what prices it will look at them again.
    for (const { id, userId } of this.tables.subaccounts.values()) {
      if (this.tables.personalLimits.has(id))
        this.demand({ type: "setLimits", userId, subaccountId: id });
    }

    const snapshot = this.tables.snapshot();
    const marketPrices = snapshot.marketPrices.map((stored) => {
      const { markPrice, indexPrice } = this.exchange.markets.get(
        stored.symbol,
      ).prices;

      return { ...stored, markPrice, indexPrice };
    });

    this.#twin = new Engine({ ...snapshot, marketPrices });
    this.#twinEndsAtStep = this.steps + TWIN_STEPS;
    for (const { symbol, hasProviders } of this.#engine.state.markets.values())
      this.#twin.state.markets.get(symbol).hasProviders = hasProviders;
    while (this.#twin.hasDueWork)
      this.#twin.apply({ type: "work" }, this.nowMs);
  }

  #work(haste) {
    for (
      let slices = 0;
      this.#engine.hasDueWork && !this.random.chance(haste);
      slices += 1
    ) {
      ensure(slices < MOST_SLICES_IN_A_ROW, "due work comes to an end", slices);
      this.#apply({ type: "work" });
      this.#options.counts.slices += 1;
    }
  }

  #apply(command) {
    command.steps = this.sliceSteps;
    const outcome = applyTo(this.#engine, command, this.nowMs);

    if (outcome.refusal) this.#checkRefusal(command, outcome.changes);
    if (!outcome.refusal || outcome.changes.levels.length > 0)
      this.#commit(command, outcome);

    if (this.steps <= this.#twinEndsAtStep) {
      const twinsOutcome = applyTo(this.#twin, command, this.nowMs);
      ensureSame(
        comparable(outcome),
        comparable(twinsOutcome),
        "a reloaded engine acts the same",
      );
    }

    return outcome;
  }

  #checkRefusal(command, changes) {
    // A provider's old ladder goes even if the new one is refused.
    const keepsBooks =
      changes.levels.every(
        ({ bids, asks }) => bids.length + asks.length === 0,
      ) || command.type === "replaceQuotes";

    // A book's levels come with its best bid and ask.
    const hasOnlyBooksPrices = changes.prices.length === changes.levels.length;

    ensure(
      storesNothing(changes) &&
        keepsBooks &&
        hasOnlyBooksPrices &&
        changes.nextId === this.tables.nextId,
      "a refusal changes nothing",
      changes,
    );
    this.#options.counts.refusals += 1;
  }

  #commit(command, { result, changes }) {
    const { records, levels } = changes;
    const { nowMs } = this;
    const { earlier, trades, remarked } = this.exchange.absorb(changes, nowMs);
    const isIdle = !this.#engine.hasDueWork;
    const commit = {
      command,
      result,
      records,
      levels,
      earlier,
      trades,
      remarked,
      nowMs,
      isIdle,
    };

    countRecords(this.#options.counts, records);
    for (const check of this.#checks) check(commit);
  }
}
