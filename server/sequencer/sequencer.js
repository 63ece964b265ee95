import { setTimeout as delay } from "node:timers/promises";
import { Refusal } from "@tare/rules";
import { createBatcher } from "./batcher.js";
import { loadEpoch } from "./epoch.js";
import { createKeyGate } from "./idempotency.js";
import { isLeaseLost, takeLease } from "./lease.js";
import { createCommitListeners } from "./listeners.js";
import { createQuarantine, setAsideRefusal } from "./quarantine.js";

export const MAX_WAITING_COMMANDS = 10_000;
const MAX_BATCH_COMMANDS = 500;
const TAKEOVER_POLL_MS = 250;

export const unavailable = (state) =>
  new Refusal(
    "unavailable",
    `The exchange is ${state}. Try again in a moment.`,
  );

/**
 * The only way to the engine. It applies commands in order, stores each batch in one statement, and only then
 * answers and announces. Commands, results and events are plain data that `structuredClone` can copy.
 */
export function createSequencer(context) {
  const { db, clock, log, metrics } = context;
  const quarantine = createQuarantine(context);
  const listeners = createCommitListeners(log);

  /** Null while this process is a standby, or is reloading. */
  let epoch = null;
  let takingOver = null;
  let isStopping = false;
  let waiting = 0;
  let onDrained = null;

  async function tryToTakeOver() {
    const lease = await takeLease(context);
    if (!lease) return;

    try {
      epoch = await loadEpoch(lease, clock, listeners.announce);
    } catch (error) {
      lease.release();
      throw error;
    }

    epoch.open();
    log.info({ epoch: lease.epoch }, "Engine loaded");
  }

  async function keepTryingToTakeOver() {
    let lastProblem;

    while (!epoch && !isStopping) {
      await tryToTakeOver().catch((err) => {
        if (err.message !== lastProblem)
          log.error({ err }, "Engine not loaded");
        lastProblem = err.message;
      });
      if (!epoch) await delay(TAKEOVER_POLL_MS);
    }
  }

  async function commit(tasks) {
    if (!epoch) throw unavailable("restarting");

    try {
      await epoch.commit(tasks);
      metrics.noteBatch(tasks.length);
    } catch (err) {
      log.error({ err, commands: tasks.length }, "Batch failed; reloading");
      epoch.end();
      epoch = null;
      takingOver = keepTryingToTakeOver();

      if (isLeaseLost(err)) throw unavailable("restarting");

      quarantine.suspect(
        tasks.map(({ command }) => command),
        err,
      );
      throw tasks.length === 1 ? setAsideRefusal() : unavailable("restarting");
    }
  }

  const addTask = createBatcher(commit, () =>
    quarantine.isOn() ? 1 : MAX_BATCH_COMMANDS,
  );
  const enqueue = (command, claim) => addTask({ command, claim });
  const enqueueOnce = createKeyGate(db, enqueue);

  return {
    /** Gives the result, or throws the Refusal, once this command and all before it are committed. */
    async submit(command, { idempotency } = {}) {
      if (!epoch || isStopping) throw unavailable("restarting");
      if (waiting >= MAX_WAITING_COMMANDS) throw unavailable("very busy");
      if (quarantine.holds(command)) throw setAsideRefusal();
      if (command.type === "readFeed") return epoch.readFeed();

      const startedAtMs = performance.now();
      waiting += 1;
      try {
        return await (idempotency?.key
          ? enqueueOnce(command, idempotency)
          : enqueue(command, null));
      } finally {
        metrics.noteAnswer(command, startedAtMs);
        waiting -= 1;
        if (waiting === 0) onDrained?.();
      }
    },

    /** `listener({ epoch, sequence, records, markets })` hears of each batch before its callers do. */
    onCommit: listeners.add,

    /** Whether the active engine is in this process. Work that must be done once is done only there. */
    isActive: () => epoch !== null,
    isReachable: () => epoch !== null,
    queueDepth: () => waiting,

    /** Resolves as the active engine or, if another process has the lease, as its standby. */
    async start() {
      await tryToTakeOver();
      if (!epoch) log.info("Another engine is active; standing by");

      takingOver = keepTryingToTakeOver();
    },

    async stop() {
      isStopping = true;
      if (waiting > 0) await new Promise((resolve) => (onDrained = resolve));
      await takingOver;

      await epoch?.end();
      epoch = null;
    },
  };
}
