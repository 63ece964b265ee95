import { Refusal } from "@tare/rules";
import { HANDLERS } from "./commands.js";
import { STEPS_PER_SLICE } from "./lanes.js";
import { takeChangedLevels } from "./markets/levels.js";
import { Restorer } from "./restore.js";
import { recordFundBalance } from "./risk/fund.js";
import { noteWhatIsDue } from "./timed-work.js";

/**
 * Owns every balance, order and position. It runs one command at a time, has no clock or I/O and decides nothing by
 * chance, so the same snapshot and commands always give the same records.
 */
export class Engine {
  /** `snapshot` has `nextId` and each table's live rows, less those that `restorer` has been given. */
  constructor(snapshot, restorer = Restorer.of(snapshot)) {
    this.state = restorer.finish(snapshot);
    this.state.wakeAll();
  }

  /** Whether a `work` command may find anything to do. */
  get hasDueWork() {
    return this.state.awake.size > 0;
  }

  /**
   * Gives the command's result or throws a Refusal. After any other error the engine must be rebuilt.
   *
   * A command made from rows that its sender read carries `checkpoint: { name, from, to }`. It applies only if that
   * checkpoint is still at `from`, and moves it in the same step, so it cannot apply twice.
   */
  apply(command, nowMs) {
    const { state } = this;
    const { checkpoint } = command;

    if (nowMs > state.now) state.now = nowMs;

    // A lane is suspended first, since its fault may lie in what has fallen due.
    if (state.now > state.notedTo && command.type !== "suspendLane")
      noteWhatIsDue(state);
    if (
      checkpoint &&
      (state.checkpoints.get(checkpoint.name) ?? null) !== checkpoint.from
    ) {
      throw new Refusal("checkpoint_moved");
    }

    state.stepsLeft = command.steps ?? STEPS_PER_SLICE;
    const result = HANDLERS[command.type](state, command);

    if (checkpoint) state.setCheckpoint(checkpoint.name, checkpoint.to);

    return result;
  }

  /** What has changed since the last call: `records` to store, and `levels` and `prices` only to announce. */
  takeChanges() {
    const { changes, markets, nextId } = this.state;
    const levels = [];
    const prices = [];

    for (const market of markets.values()) {
      const changedLevels = takeChangedLevels(market);
      if (changedLevels) levels.push(changedLevels);
      if (market.pricesChanged || changedLevels)
        prices.push(market.describePrices());
      market.pricesChanged = false;
    }
    recordFundBalance(this.state);

    return { nextId, records: changes.take(), levels, prices };
  }
}
