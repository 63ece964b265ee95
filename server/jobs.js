/**
 * Recurring work: `{ name, everyMs, run(signal), besideEngine? }`. A job never overlaps itself, and a failure is
 * logged and tried again at its next turn. `signal` fires when the process is stopping. Of all an exchange's
 * processes, only the active engine's runs the `besideEngine` ones.
 */
export function createJobRunner(log, isEngineActive) {
  const jobs = new Map();
  let isRunning = false;
  let stopping;

  async function attempt(job) {
    job.waiting = null;
    if (!isRunning || (job.besideEngine && !isEngineActive())) return;

    try {
      await job.run(stopping.signal);
    } catch (err) {
      if (err !== stopping.signal.reason)
        log.error({ err, job: job.name }, "Job failed");
    }
  }

  /** Resolves after a run that began after this call. Callers that arrive during one run share the next. */
  function runNow(name) {
    const job = jobs.get(name);
    job.waiting ??= job.latest.then(() => attempt(job));
    job.latest = job.waiting;
    return job.latest;
  }

  return {
    runNow,

    add(job) {
      jobs.set(job.name, { ...job, latest: Promise.resolve(), waiting: null });
    },

    start() {
      isRunning = true;
      stopping = new AbortController();
      for (const job of jobs.values()) {
        job.timer = setInterval(runNow, job.everyMs, job.name);
        runNow(job.name);
      }
    },

    async runAll() {
      for (const name of jobs.keys()) await runNow(name);
    },

    async stop() {
      isRunning = false;
      stopping?.abort();
      for (const job of jobs.values()) clearInterval(job.timer);
      await Promise.all([...jobs.values()].map((job) => job.latest));
    },
  };
}
