/** Runs `work` at once, then at most once an interval. The last call is never lost. */
export function throttle(work, intervalMs) {
  let isResting = false;
  let isDue = false;

  function run() {
    isDue = isResting;
    if (isResting) return;

    isResting = true;
    setTimeout(() => {
      isResting = false;
      if (isDue) run();
    }, intervalMs);
    work();
  }

  return run;
}
