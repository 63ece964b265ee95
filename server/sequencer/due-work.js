// Drives the engine's sliced work. Each batch carries one slice, and batches go on for as long as work is due.

import { setImmediate as endOfTurn } from "node:timers/promises";
import { LaneFault, STEPS_PER_SLICE } from "../engine/index.js";

/** Asks for a batch, and so for a slice. */
const NEXT_SLICE = { type: "nextSlice" };

/** A whole slice that takes longer has met a slow disk or a busy machine. */
export const SLOW_SLICE_MS = 40;

/**
 * One batch's share of the due work. While a fault is being looked for, it is one lane's, in a batch of its own.
 * After a slow slice it is empty, so that whoever has waited for that one does not wait for two.
 */
export function createSlice(engine, nowMs, { isIsolated, followsSlow }) {
  const beganAtMs = performance.now();
  const lanes = new Set();
  let stepsLeft = followsSlow ? 0 : STEPS_PER_SLICE;

  return {
    wasSlow: () =>
      !followsSlow &&
      stepsLeft <= 0 &&
      performance.now() - beganAtMs > SLOW_SLICE_MS,

    /** What a command sets off is done before the next one, as far as the slice lasts. */
    workAfter(command) {
      if (stepsLeft <= 0 || !engine.hasDueWork) return;
      if (isIsolated && command !== NEXT_SLICE) return;

      const done = engine.apply(
        { type: "work", steps: stepsLeft, alone: isIsolated },
        nowMs,
      );
      stepsLeft -= done.steps;
      for (const lane of done.lanes) lanes.add(lane);
    },

    /** Who failed the batch: `{ lane }`, `{ command }`, or neither if it may have been any of several. */
    culpritOf(error, commands) {
      if (error instanceof LaneFault) return { lane: error.lane };

      const suspects = [
        ...[...lanes].map((lane) => ({ lane })),
        ...commands
          .filter((command) => command !== NEXT_SLICE)
          .map((command) => ({ command })),
      ];

      return suspects.length === 1 ? suspects[0] : {};
    },
  };
}

/** Gives a function that resolves once a batch has ended with nothing due. It rejects if the engine is lost first. */
export function createWorkDriver(enqueue, hasDueWork) {
  let driving = null;

  async function drive() {
    try {
      do {
        // A slice that writes nothing would otherwise keep requests from being read.
        await endOfTurn();
        await enqueue(NEXT_SLICE);
      } while (hasDueWork());
    } finally {
      driving = null;
    }

    return null;
  }

  return () => (driving ??= drive());
}
