import http from "node:http";
import express from "express";
import { collectDefaultMetrics } from "prom-client";
import { drain, listen } from "../http/server.js";
import { addGauges } from "./gauges.js";
import { findFailingChecks } from "./readiness.js";

/** Serves `/live`, `/ready` and `/metrics` on the private port. */
export function createMonitor(context, { isRunning, countSockets }) {
  const { config, metrics } = context;
  const { registry } = metrics;

  const app = express()
    .disable("etag")
    .disable("x-powered-by")
    .get("/live", (request, response) => response.json({ live: true }))
    .get("/ready", async (request, response) => {
      const failing = await findFailingChecks(context, isRunning);
      const ready = failing.length === 0;

      response.status(ready ? 200 : 503).json({ ready, failing });
    })
    .get("/metrics", async (request, response) =>
      response.type(registry.contentType).end(await registry.metrics()),
    );
  const server = http.createServer(app);

  return {
    /** Resolves with its URL. */
    start() {
      collectDefaultMetrics({ register: registry });
      addGauges(context, countSockets);

      return listen(server, config.METRICS_HOST, config.METRICS_PORT);
    },

    stop: () => drain(server),
  };
}
