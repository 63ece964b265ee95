// Bulk work goes in small pieces with rests between them. An order then waits for one piece at most, and finds a core
// free in each process on its way.

import { setTimeout as delay } from "node:timers/promises";
import PQueue from "p-queue";

const MAX_BUSY_SHARE = 0.5;

/** So that bulk work goes on in a process that is never idle. */
const MAX_REST_MS = 4;

/** Resolves once this thread has been idle for as long as it has been busy since the call. */
export async function rest() {
  const start = performance.eventLoopUtilization();
  let since;

  do {
    await delay(1);
    since = performance.eventLoopUtilization(start);
  } while (
    since.utilization > MAX_BUSY_SHARE &&
    since.active + since.idle < MAX_REST_MS
  );
}

/** Gives a function to await before each piece. Its callers go on one at a time, with a rest after each. */
export function createPacer() {
  const queue = new PQueue({ concurrency: 1 });

  return () =>
    new Promise((goOn) => {
      queue.add(() => {
        goOn();
        return rest();
      });
    });
}
