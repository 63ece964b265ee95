// V8 spends CPU on other threads to save time on the main one: it shares each collection out, and optimises whatever is
// warm. `npm test` keeps every core busy already, so there only the CPU counts.

const ONE_COLLECTOR = ["--single-threaded-gc", "--heap-growing-percent=200"];

/** Node's options for the suite's compilers and workers, which make much short-lived garbage. */
export const LASTING_NODE = [...ONE_COLLECTOR, "--max-semi-space-size=64"];

const isInSuite = LASTING_NODE.every((each) => process.execArgv.includes(each));

/**
 * And for a server or a command that a test starts, which ends before optimising could pay. Outside the suite, as in a
 * benchmark or the soak, they run as they are released.
 */
export const BRIEF_NODE = isInSuite
  ? [...ONE_COLLECTOR, "--min-semi-space-size=16", "--no-opt"]
  : [];
