import http from "node:http";
import express from "express";
import { collectDefaultMetrics } from "prom-client";
import { drain, listen } from "../http/server.js";
import { addGauge } from "./gauges.js";
import { findFailingChecks } from "./readiness.js";
import { addUp } from "./reports.js";

/** Where a server has several processes, Node's own figures are told apart by the process's name. */
export function startCollecting(context, gauges) {
  const { metrics, processName } = context;

  collectDefaultMetrics({
    register: metrics.registry,
    labels: processName ? { process: processName } : {},
  });
  for (const gauge of gauges) addGauge(context, gauge);
}

/**
 * Serves `/live`, `/ready` and `/metrics` on the private port. `readOthers()` gives the metrics of the server's other
 * processes.
 */
export function createMonitor(context, { checks, gauges, readOthers }) {
  const { config, metrics } = context;
  const { registry } = metrics;

  const readAll = async () =>
    readOthers
      ? addUp([await registry.getMetricsAsJSON(), ...(await readOthers())])
      : registry;

  const app = express()
    .disable("etag")
    .disable("x-powered-by")
    .get("/live", (request, response) => response.json({ live: true }))
    .get("/ready", async (request, response) => {
      const failing = await findFailingChecks(context, checks);
      const ready = failing.length === 0;

      response.status(ready ? 200 : 503).json({ ready, failing });
    })
    .get("/metrics", async (request, response) => {
      const all = await readAll();

      response.type(all.contentType).end(await all.metrics());
    });
  const server = http.createServer(app);

  return {
    /** Resolves with its URL, if it has a port. */
    async start() {
      if (config.METRICS_PORT === undefined) return undefined;

      startCollecting(context, gauges);
      return listen(server, config.METRICS_HOST, config.METRICS_PORT);
    },

    stop: () => drain(server),
  };
}
