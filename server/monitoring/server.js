import http from "node:http";
import express from "express";
import { collectDefaultMetrics } from "prom-client";
import { drain, listen } from "../http/server.js";
import { addGauges } from "./gauges.js";

async function findFailing(checks) {
  const outcomes = await Promise.allSettled(
    Object.values(checks).map(async (check) => check()),
  );

  return Object.keys(checks).filter((name, at) => !outcomes[at].value);
}

/** Serves `/live`, `/ready` and `/metrics` on the private port. A process is ready while all its `checks` pass. */
export function createMonitor(context, { checks, countSockets }) {
  const { settings, metrics } = context;
  const { registry } = metrics;

  const app = express()
    .disable("etag")
    .disable("x-powered-by")
    .get("/live", (request, response) => response.json({ live: true }))
    .get("/ready", async (request, response) => {
      const failing = await findFailing(checks);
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

      return listen(server, settings.METRICS_HOST, settings.METRICS_PORT);
    },

    stop: () => drain(server),
  };
}
