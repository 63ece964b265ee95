import { formatUnits } from "@tare/rules";
import express from "express";
import { Counter, Gauge, Histogram, Registry } from "prom-client";

export function createMetrics() {
  const registry = new Registry();
  const add = (Kind, name, help, ...labels) =>
    new Kind({
      name: `tare_provider_${name}`,
      help,
      labelNames: ["market", ...labels],
      registers: [registry],
    });

  return {
    registry,
    quoting: add(Gauge, "quoting", "1 while quotes are in the book"),
    inventory: add(Gauge, "inventory", "Unhedged coins; below zero if short"),
    venueUsed: add(Gauge, "venue_used", "0 while it is dropped", "venue"),
    hedges: add(Counter, "hedges_total", "Tries to hedge", "venue", "outcome"),
    quoteSeconds: add(
      Histogram,
      "quote_seconds",
      "Tare's time to take a quote",
    ),
  };
}

/** `/live`, `/ready` and `/metrics`. */
export function createMonitor({ config, ledger, metrics, problems, warnings }) {
  function sendReadiness(request, response) {
    const failing = problems.list();
    const ready = failing.length === 0;

    response
      .status(ready ? 200 : 503)
      .json({ ready, failing, warnings: warnings.list() });
  }

  async function sendMetrics(request, response) {
    const { registry, inventory } = metrics;

    for (const { symbol } of config.markets) {
      const coins = formatUnits(ledger.inventoryOf(symbol));
      inventory.labels(symbol).set(Number(coins));
    }
    response.type(registry.contentType).end(await registry.metrics());
  }

  return express()
    .disable("x-powered-by")
    .get("/live", (request, response) => response.json({ live: true }))
    .get("/ready", sendReadiness)
    .get("/metrics", sendMetrics);
}
