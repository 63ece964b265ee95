import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@tare/rules";
import { pruneKeys } from "./idempotency.js";

export {
  readCheckpoint,
  takeGuard,
  yieldToOtherProcess,
} from "./checkpoints.js";
export { closeEngineKey, recallResult } from "./idempotency.js";
export { createCommitListeners } from "./listeners.js";
export { createSequencer, unavailable } from "./sequencer.js";

export function sequencerJobs(context) {
  return [
    {
      name: "tick",
      everyMs: SECOND_MS,
      besideEngine: true,
      run: () => context.engine.submit({ type: "tick" }),
    },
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
      run: (signal) => pruneKeys(context, signal),
    },
  ];
}
