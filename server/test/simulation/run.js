import { attempt } from "@tare/rules";
import { Engine } from "../../engine/index.js";
import { Random } from "../engine/support/random.js";
import { Tables } from "../engine/support/tables.js";
import { createChecks } from "./checks/index.js";
import { checkReload, ensureSame } from "./checks/reload.js";
import { ensure } from "./checks/violation.js";
import { countRecords } from "./counts.js";
import { FIRST_PRICES } from "./world.js";

const REPEATABLE_COMMANDS = 30;
const TWIN_STEPS = 100;

/** Has no effect but that of the time that it brings. */
const PASS_TIME = { type: "moveCheckpoint" };

function applyTo(engine, command, nowMs) {
  const { result, refusal } = attempt(() => engine.apply(command, nowMs));
  while (engine.hasDueWork) engine.apply({ type: "work" }, nowMs);

  return { result, refusal, changes: engine.takeChanges() };
}

const storesNothing = ({ records }) =>
  Object.values(records).every((rows) => rows.length === 0);

/** An outcome as far as it is answered or stored. The order of rows within a statement means nothing. */
function comparable({ result, refusal, changes: { nextId, records } }) {
  const orders = records.orders.toSorted((a, b) => a.id - b.id);

  return { result, reason: refusal?.reason, nextId, ...records, orders };
}

/** One engine, the tables that it writes, and the world around it. A step is one command. */
export class Run {
  steps = 0;
  nowMs = Date.UTC(2027, 0, 6, 23, 58);
  tables = new Tables();
  outsidePrices = { ...FIRST_PRICES };
  mainIds = new Map();
  recentCommands = [];
  lastCommand = null;

  #options;
  #engine = new Engine(this.tables.snapshot());
  #isFirstAfterStart = false;
  #checks = createChecks(this.tables);
  #latestPrices = new Map();
  #twin = null;
  #twinEndsAtStep = 0;

  constructor(seed, options) {
    this.random = new Random(seed);
    this.#options = options;
  }

  anyRow(table) {
    return this.random.row(this.tables[table]);
  }

  /** Applies a command, checks everything, and gives `{ result, refusal }`. */
  send(command) {
    const { counts, reloadEvery } = this.#options;
    this.recentCommands[this.steps % REPEATABLE_COMMANDS] = command;
    this.lastCommand = command;
    this.steps += 1;
    counts.steps += 1;

    // Timed work goes first and apart, so that all that follows is the command's own doing.
    if (this.nowMs > this.#engine.state.now) this.#apply(PASS_TIME);
    const outcome = this.#apply(command);

    if (this.steps <= this.#twinEndsAtStep) counts.twinSteps += 1;
    if (this.steps % reloadEvery === 0) {
      checkReload(this.#engine, this.tables);
      counts.reloadsCompared += 1;
    }

    return outcome;
  }

  /** Sends a command that must be accepted, and gives its result. */
  demand(command) {
    const { result, refusal } = this.send(command);
    ensure(!refusal, "a sound request is accepted", refusal?.reason);

    return result;
  }

  restart() {
    this.#engine = new Engine(this.tables.snapshot());
    this.#isFirstAfterStart = true;
    this.#twinEndsAtStep = 0;
    this.#options.counts.restarts += 1;
  }

  /** For a while, a second engine made from the tables and the live prices gets every command too. */
  startTwin() {
    const snapshot = this.tables.snapshot();
    const marketPrices = snapshot.marketPrices.map((stored) => {
      const { markPrice, indexPrice } = this.#latestPrices.get(stored.symbol);

      return this.#isFirstAfterStart
        ? stored
        : { ...stored, markPrice, indexPrice };
    });

    this.#twin = new Engine({ ...snapshot, marketPrices });
    this.#twinEndsAtStep = this.steps + TWIN_STEPS;
  }

  #apply(command) {
    const outcome = applyTo(this.#engine, command, this.nowMs);

    if (outcome.refusal) this.#checkRefusal(command, outcome.changes);
    this.#commit(outcome.changes);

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
      changes.levels.length === 0 || command.type === "replaceQuotes";

    ensure(
      storesNothing(changes) &&
        keepsBooks &&
        changes.nextId === this.tables.nextId,
      "a refusal changes nothing",
      changes,
    );
    this.#options.counts.refusals += 1;
  }

  #commit(changes) {
    const { records, levels, prices } = changes;

    this.tables.store(changes);
    for (const latest of prices) this.#latestPrices.set(latest.symbol, latest);
    countRecords(this.#options.counts, records);

    const committed = {
      records,
      levels,
      latestPrices: this.#latestPrices,
      isFirstAfterStart: this.#isFirstAfterStart,
      nowMs: this.nowMs,
      step: this.steps,
    };
    for (const check of this.#checks) check(committed);
    this.#isFirstAfterStart = false;
  }
}
