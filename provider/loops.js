import { setTimeout as delay } from "node:timers/promises";

/** Ends early at the signal. */
export const pause = (ms, signal) =>
  delay(ms, null, { signal }).catch(() => {});

/** Does the work again and again until the signal, with a pause after each time. */
export async function repeat({ signal, pauseMs, onError }, work) {
  while (!signal.aborted) {
    await work().catch((error) => signal.aborted || onError(error));
    await pause(pauseMs, signal);
  }
}

/** Wakes one loop. However often it rings while the loop is busy, that makes one more round. */
export function createBell(signal) {
  let hasRung = false;
  let wake;

  function ring() {
    hasRung = true;
    wake?.();
  }

  async function wait(longestMs) {
    const timer = setTimeout(ring, longestMs);

    if (!hasRung) await new Promise((resolve) => (wake = resolve));
    clearTimeout(timer);
    hasRung = false;
  }

  signal.addEventListener("abort", ring);
  return { ring, wait };
}
