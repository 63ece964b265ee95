export { engineGauges, exchangeGauges, socketGauge } from "./gauges.js";
export { createMetrics } from "./metrics.js";
export { keepingCounts } from "./reports.js";
export { createMonitor, startCollecting } from "./server.js";
