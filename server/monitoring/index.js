export { createMetrics } from "./metrics.js";
export { createMonitor } from "./server.js";
