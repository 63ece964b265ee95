/**
 * Recurring work: `{ name, everyMs, run(signal), besideEngine?, inEachProcess? }`. A job never overlaps itself, and a
 * failure is logged and tried again at its next turn. `signal` fires when the process is stopping.
 *
 * Of all an exchange's processes, only the one for which `isBesideEngine()` holds runs the `besideEngine` jobs. One that
 * is given `runElsewhere(name)` runs only the `inEachProcess` jobs, and hands the others over.
 */
export function createJobRunner(log, isBesideEngine, runElsewhere) {
  const jobs = new Map();
  let isRunning = false;
  let stopping;

  async function attempt(job) {
    job.waiting = null;
    if (job.besideEngine && !(await isBesideEngine())) return;
    if (!isRunning) return;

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
    if (!job) return runElsewhere(name);

    job.waiting ??= job.latest.then(() => attempt(job));
    job.latest = job.waiting;
    return job.latest;
  }

  return {
    runNow,
    isBesideEngine,

    /** For news that every process hears: only the one that has the job acts on it. */
    nudge(name) {
      if (jobs.has(name)) runNow(name);
    },

    add(job) {
      if (runElsewhere && !job.inEachProcess) return;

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
