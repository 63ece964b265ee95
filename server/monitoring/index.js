export { engineGauges, exchangeGauges, socketGauge } from "./gauges.js";
export { createMetrics } from "./metrics.js";
export { createMonitor, startCollecting } from "./server.js";
