// Loaded into a server with `--expose-gc --import`. On SIGUSR2 it collects garbage and prints what is left.

let reports = 0;

process.on("SIGUSR2", () => {
  globalThis.gc();
  reports += 1;
  console.log(`Memory ${reports}: ${JSON.stringify(process.memoryUsage())}`);
});
