import { writeSync } from "node:fs";
import { inspect } from "node:util";
import { parentPort, workerData } from "node:worker_threads";
import { simulate } from "./simulate.js";

const STDERR = 2;

// Every refusal would pay for a stack. A single run, which repeats a failure, keeps them.
if (workerData.steps > 1) Error.stackTraceLimit = 0;

let failures = 0;
const counts = simulate({
  ...workerData,
  onFailure(failure) {
    failures += 1;

    // A worker's console waits for its event loop, which is busy to the end.
    writeSync(STDERR, `${inspect(failure)}\n`);
  },
});

parentPort.postMessage({ counts, failures });
