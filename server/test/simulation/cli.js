import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { InvalidArgumentError, program } from "commander";
import { noCounts } from "./counts.js";

const WORKER = new URL("worker.js", import.meta.url);

function wholeNumber(text) {
  if (!/^[1-9]\d*$/.test(text))
    throw new InvalidArgumentError("Give a whole number above zero.");

  return Number(text);
}

const options = program
  .name("npm run simulate --")
  .description(
    "Runs the seeded simulation of the engine. To repeat a failure, give its seed and --steps 1.",
  )
  .option(
    "--steps <count>",
    "commands to apply, rounded up to whole runs",
    wholeNumber,
    100_000,
  )
  .option("--seed <number>", "the seed of the first run", wholeNumber, 1)
  .option(
    "--reload-every <steps>",
    "how often to compare with a reloaded engine, the slowest check",
    wholeNumber,
    20,
  )
  .option("--threads <count>", "how many runs to make at once", wholeNumber, 1)
  .parse()
  .opts();

const { seed, steps, threads, reloadEvery } = options;

async function simulateShare(_, thread) {
  const worker = new Worker(WORKER, {
    workerData: {
      seed: seed + thread,
      seedStep: threads,
      steps: steps / threads,
      reloadEvery,
    },
    resourceLimits: { maxYoungGenerationSizeMb: 192 },
  });
  const [share] = await once(worker, "message");

  return share;
}

const totals = noCounts();
let failedRuns = 0;
for (const { counts, failures } of await Promise.all(
  Array.from({ length: threads }, simulateShare),
)) {
  for (const name in totals) totals[name] += counts[name];
  failedRuns += failures;
}

const { user, system } = process.cpuUsage();
console.table(totals);
console.log(
  failedRuns > 0 ? `Runs that failed: ${failedRuns}.` : "No rule was broken.",
  `It took ${Math.round((user + system) / 1e6)} s of CPU time.`,
);
if (failedRuns > 0) process.exitCode = 1;
