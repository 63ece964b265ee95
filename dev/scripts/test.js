// `npm test [-- stage...]`. It may run before anything is installed, so what needs a package is imported late.

import { ALL_WORKSPACES, installDependencies } from "./dependencies.js";
import { giveUp } from "./run.js";

await installDependencies(ALL_WORKSPACES);
const { default: PQueue } = await import("p-queue");
const { installPrograms } = await import("./programs.js");
const { JOBS_AT_ONCE, STAGES } = await import("./stages.js");

const FAILED_FILE = /(?<=^(✖|FAIL) )\S+\.test\.js/gm;
const FIRST_FAULT = /^(✖ failing tests:| {2}● (?!Console))[^]*/m;
const FAULT_LINES = 14;

const allNames = Object.keys(STAGES);
const names = process.argv.length > 2 ? process.argv.slice(2) : allNames;
const unknown = names.find((name) => !allNames.includes(name));
if (unknown)
  giveUp(
    `There is no stage named ${unknown}. The stages are ${allNames.join(", ")}.`,
  );

await installPrograms(names.flatMap((name) => STAGES[name].needs ?? []));

const pool = new PQueue({ concurrency: JOBS_AT_ONCE });
const secondsSince = (startMs) => (performance.now() - startMs) / 1000;
const sum = (results, field) =>
  results.reduce((total, result) => total + result[field], 0);

async function runJob({ name, ready, run }, stage) {
  const env = await ready;

  async function runTimed() {
    const startMs = performance.now();
    const { output, ...counts } = await run(env);
    const seconds = secondsSince(startMs);

    console.log(`=== ${name} (${seconds.toFixed(0)} s) ===\n${output}`);
    const culprits = new Set(output.match(FAILED_FILE) ?? [name]);
    const fault = (output.match(FIRST_FAULT)?.[0] ?? output)
      .split(/\n+/, FAULT_LINES)
      .join("\n");
    return { stage, culprits, fault, seconds, ...counts };
  }

  return pool.add(runTimed, { priority: -allNames.indexOf(stage) });
}

const startMs = performance.now();
const results = await Promise.all(
  names.flatMap((stage) =>
    STAGES[stage].jobs(names).map((job) => runJob(job, stage)),
  ),
);

for (const stage of names) {
  const own = results.filter((result) => result.stage === stage);
  const [passed, failed] = [sum(own, "passed"), sum(own, "failed")];

  console.log(
    `${failed === 0 ? "ok  " : "FAIL"} ${stage.padEnd(8)} ${passed} of ${passed + failed}, its jobs took ${sum(own, "seconds").toFixed(0)} s`,
  );
  for (const { culprits } of own.filter((result) => result.failed > 0))
    for (const culprit of culprits) console.log(`       ${culprit}`);
}

// A CI may keep only the end of a log.
for (const { failed, fault } of results)
  if (failed > 0) console.log(`\n${fault}\n`);

console.log(
  `${secondsSince(startMs).toFixed(0)} s in all, ${pool.concurrency} jobs at a time`,
);
console.log(
  `${sum(results, "passed")} passed, ${sum(results, "failed")} failed`,
);
process.exitCode = sum(results, "failed") === 0 ? 0 : 1;
