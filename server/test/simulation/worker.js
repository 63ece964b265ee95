import { parentPort, workerData } from "node:worker_threads";
import { simulate } from "./simulate.js";

// Every refusal would pay for a stack. A single run, which repeats a failure, keeps them.
if (workerData.steps > 1) Error.stackTraceLimit = 0;

parentPort.postMessage(simulate(workerData));
