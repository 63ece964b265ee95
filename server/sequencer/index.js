import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@tare/rules";
import { pruneKeys } from "./idempotency.js";

export {
  readCheckpoint,
  takeGuard,
  yieldToOtherProcess,
} from "./checkpoints.js";
export { claimOf, closeEngineKey, recallResult } from "./idempotency.js";
export { createCommitListeners } from "./listeners.js";
export {
  createSequencer,
  MAX_WAITING_COMMANDS,
  unavailable,
} from "./sequencer.js";

/** The one job that runs on the engine's own thread. */
export const tickJob = (context) => ({
  name: "tick",
  everyMs: SECOND_MS,
  inEachProcess: true,
  run: () =>
    context.engine.isActive() && context.engine.submit({ type: "tick" }),
});

export const sequencerJobs = (context, keysInUse) => [
  tickJob(context),
  // The sequencer needs no job to go on. This makes a round of all jobs wait for what the tick has set off.
  {
    name: "finish-work",
    everyMs: HOUR_MS,
    besideEngine: true,
    run: () => context.engine.submit({ type: "finishWork" }),
  },
  {
    name: "prune-idempotency-keys",
    everyMs: MINUTE_MS,
    besideEngine: true,
    run: (signal) => pruneKeys(context, keysInUse, signal),
  },
];
