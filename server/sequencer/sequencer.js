import { setTimeout as delay } from "node:timers/promises";
import { Refusal } from "@tare/rules";
import { createBackOff } from "./back-off.js";
import { createBatcher } from "./batcher.js";
import { createWorkDriver } from "./due-work.js";
import { loadEpoch } from "./epoch.js";
import { claimOf, createKeyGate } from "./idempotency.js";
import { isLeaseLost, takeLease } from "./lease.js";
import { createCommitListeners } from "./listeners.js";
import { createQuarantine, setAsideRefusal } from "./quarantine.js";
import { createStandby } from "./standby.js";
import { createStandbyWatch } from "./standby-watch.js";

export const MAX_WAITING_COMMANDS = 10_000;
const MAX_BATCH_COMMANDS = 500;
const TAKEOVER_POLL_MS = 100;

/** How long a process that would have to load leaves a free lease to a warm standby. */
const HEAD_START_MS = 5 * TAKEOVER_POLL_MS;

/** They pass the look-ups of keys, so that a slow one holds up neither time nor liquidations. */
const OWN_COMMANDS = new Set(["tick", "nextSlice"]);

export const unavailable = (state) =>
  new Refusal("unavailable", { case: state });

/**
 * The only way to the engine. It applies commands in order, stores each batch in one statement, and only then
 * answers and announces. Commands, results and events are plain data that `structuredClone` can copy.
 * While `mayLead()` is false, this process leaves the lease to others.
 */
export function createSequencer(context, mayLead = () => true) {
  const { db, log, metrics } = context;
  const quarantine = createQuarantine(context);
  const backOff = createBackOff(context);
  const listeners = createCommitListeners(log);
  const standby = createStandby(context);
  const standbyWatch = createStandbyWatch(context, standby.isWarm);

  /** Null while this process is a standby, or is reloading. */
  let epoch = null;
  let takingOver = null;
  let isStopping = false;
  let waiting = 0;
  let onDrained = null;

  // Only this process knows which lanes the next engine must suspend, and another would meet their faults again.
  async function giveWayToWarmStandby() {
    if (standby.isLoaded()) return;

    const { isAnyWarm } = await standbyWatch.look();
    if (isAnyWarm && quarantine.faults.length === 0) await delay(HEAD_START_MS);
  }

  async function tryToTakeOver() {
    if (!mayLead() || backOff.isWaiting()) return;
    await backOff.requireRoom();
    await giveWayToWarmStandby();
    if (isStopping) return;

    const lease = await takeLease(context, standbyWatch.isAnyPresent);
    if (lease) await load(lease);
    backOff.noteSuccess();
  }

  async function takeOverOrFollow() {
    await tryToTakeOver();
    if (epoch || isStopping || backOff.isWaiting()) return;

    standbyWatch.join();
    await standby.follow();

    // Another engine works, so what ended this one's last life is that engine's to find.
    if (standby.isWarm()) quarantine.faults.length = 0;
  }

  async function load(lease) {
    standbyWatch.leave();

    try {
      epoch = await loadEpoch(context, {
        lease,
        loadEngine: () => standby.loadEngine(lease),
        announce: listeners.announce,
        faults: quarantine.faults,
      });
    } catch (error) {
      lease.release();
      throw error;
    }

    quarantine.faults.length = 0;
    epoch.open();
    keepWorking();
    log.info({ epoch: lease.epoch }, "Engine loaded");
  }

  async function keepTryingToTakeOver() {
    while (!epoch && !isStopping) {
      await takeOverOrFollow().catch(backOff.noteFailedLoad);
      if (!epoch) await delay(TAKEOVER_POLL_MS);
    }
  }

  function endEpoch() {
    epoch.end();
    epoch = null;
    takingOver = keepTryingToTakeOver();
  }

  async function commit(tasks) {
    if (epoch && !mayLead()) {
      log.warn("Cut off from the gateways; giving the lease up");
      endEpoch();
    }
    if (!epoch) throw unavailable("restarting");

    try {
      await epoch.commit(tasks, quarantine.isOn());
      metrics.noteBatch(tasks.length);
      keepWorking();
    } catch (err) {
      const commands = tasks.map(({ command }) => command);
      const culprit = epoch.culpritOf(err, commands);

      log.error({ err, commands: tasks.length }, "Batch failed; reloading");
      backOff.note(err);
      endEpoch();

      if (isLeaseLost(err)) throw unavailable("restarting");

      quarantine.suspect(culprit, err);
      throw culprit.command ? setAsideRefusal() : unavailable("restarting");
    }
  }

  const addTask = createBatcher(commit, () =>
    quarantine.isOn() ? 1 : MAX_BATCH_COMMANDS,
  );
  const enqueue = (command, claim) => addTask({ command, claim });
  const enqueueOnce = createKeyGate(
    db,
    enqueue,
    (id) => !epoch || epoch.mayHaveKey(id),
  );

  const hasDueWork = () => epoch?.hasDueWork();
  const finishWork = createWorkDriver(submitClaimed, hasDueWork);

  // A slice that fails has been logged, and the next engine takes its work up.
  function keepWorking() {
    if (hasDueWork()) finishWork().catch(() => {});
  }

  async function submitClaimed(command, claim) {
    if (!epoch || isStopping) throw unavailable("restarting");
    if (waiting >= MAX_WAITING_COMMANDS) throw unavailable("busy");
    if (quarantine.holds(command)) throw setAsideRefusal();
    if (command.type === "readFeed") return epoch.readFeed();
    if (command.type === "finishWork") return finishWork();

    waiting += 1;
    try {
      return await (OWN_COMMANDS.has(command.type)
        ? enqueue(command, null)
        : enqueueOnce(command, claim));
    } finally {
      waiting -= 1;
      if (waiting === 0) onDrained?.();
    }
  }

  return {
    /**
     * Gives the result, or throws the Refusal, once this command and all before it are committed. Commands are
     * applied in the order of the calls.
     */
    async submit(command, { idempotency } = {}) {
      const startedAtMs = performance.now();

      try {
        return await submitClaimed(command, claimOf(command, idempotency));
      } finally {
        metrics.noteAnswer(command, startedAtMs);
      }
    },

    /** The same for another process's command, whose key that process has hashed. */
    submitClaimed,

    /** `listener({ epoch, sequence, records, markets })` hears of each batch before its callers do. */
    onCommit: listeners.add,

    /** The number of the epoch, if the active engine is in this process. */
    activeEpoch: () => epoch?.number,
    isActive: () => epoch !== null,
    isReachable: () => epoch !== null,
    isWarm: standby.isWarm,
    isWriting: () => !backOff.isOn(),
    queueDepth: () => waiting,

    /** Resolves as the active engine or, if another process has the lease, as its standby. */
    async start() {
      standbyWatch.start();
      await tryToTakeOver().catch((error) => {
        if (!backOff.note(error)) throw error;
      });
      if (!epoch) log.info("Standing by");

      takingOver = keepTryingToTakeOver();
    },

    async stop() {
      isStopping = true;
      standby.stop();
      standbyWatch.stop();
      if (waiting > 0) await new Promise((resolve) => (onDrained = resolve));
      await takingOver;

      await epoch?.end();
      epoch = null;
    },
  };
}
