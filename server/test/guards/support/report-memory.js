// Loaded into a server with `--expose-gc --import`. On SIGUSR2 it collects garbage and prints what is left.

import { getHeapCodeStatistics } from "node:v8";

let reports = 0;

process.on("SIGUSR2", () => {
  globalThis.gc();
  reports += 1;
  const usage = { ...process.memoryUsage(), ...getHeapCodeStatistics() };
  console.log(`Memory ${reports}: ${JSON.stringify(usage)}`);
});
