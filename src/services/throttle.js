/**
 * Runs `work` at once, then at most once an interval. The last call is never lost.
 * `flush` does any waiting work now, and leaves no timer behind.
 */
export function throttle(work, intervalMs) {
  let restTimer = null;
  let isDue = false;

  function run() {
    isDue = restTimer !== null;
    if (isDue) return;

    restTimer = setTimeout(() => {
      restTimer = null;
      if (isDue) run();
    }, intervalMs);
    work();
  }

  function flush() {
    clearTimeout(restTimer);
    restTimer = null;
    if (!isDue) return;

    isDue = false;
    work();
  }

  return Object.assign(run, { flush });
}
