import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { SECOND_MS } from "@tare/rules";
import { ALERT_KINDS } from "../../monitoring/metrics.js";
import { OPERATOR_EMAIL } from "../support/index.js";
import { readMetrics } from "../support/processes.js";
import { connectSocket } from "../support/sockets.js";
import { assertHas, place, startTrading } from "../support/trading.js";
import { readProjectFile } from "./manual.js";

const MONITORED = { env: { METRICS_PORT: "0", LOG_LEVEL: "silent" } };

test("the private port shows the exchange's figures, and the manual explains each", async (t) => {
  const { exchange, ana, ben } = await startTrading(t, MONITORED);
  await connectSocket(exchange);
  await place(ana, "sell", "1", "100");
  await place(ben, "buy", "1");
  exchange.clock.advance(7 * SECOND_MS);
  await exchange.mailTo(ana.email);
  await exchange.mailTo(ben.email);
  await exchange.context.jobs.stop();
  await exchange.context.mail.queue({ to: ana.email, subject: "Hi", text: "" });

  const samples = await readMetrics(exchange.metricsUrl);
  assertHas(samples, {
    tare_engine_active: 1,
    tare_order_latency_seconds_count: 2,
    tare_queue_depth: 0,
    tare_sockets: 1,
    tare_mail_backlog: 1,
    'tare_index_age_seconds{asset="SOL"}': 7,
    'tare_house_balance{account="fees",asset="USDT"}': 0.08,
  });
  assertHas(await exchange.api.refused.get("/metrics"), { status: 404 });

  const tick = () => exchange.context.engine.submit({ type: "tick" });
  await Promise.all([tick(), tick(), tick()]);
  assertHas(await readMetrics(exchange.metricsUrl), {
    tare_batch_size_count: samples.tare_batch_size_count + 1,
    tare_batch_size_sum: samples.tare_batch_size_sum + 3,
  });

  const manual = readProjectFile("docs/monitoring.md");
  const names = exchange.context.metrics.registry
    .getMetricsAsArray()
    .map(({ name }) => name)
    .filter((name) => name.startsWith("tare_"));
  assert.deepEqual(
    [...names, ...ALERT_KINDS].filter((name) => !manual.includes(name)),
    [],
  );
});

test("the alert counters that start at zero are the kinds that the server raises", () => {
  const server = new URL("../../", import.meta.url);
  const raised = readdirSync(server, { recursive: true })
    .filter((file) => /^(?!test|console-dist|node_modules).*\.js$/.test(file))
    .flatMap(
      (file) =>
        readFileSync(new URL(file, server), "utf8").match(
          /(?<=\balert(?:Operator)?\(\s*")\w+|(?<=kind: ")\w+(?=",\s+subject: ["`])/g,
        ) ?? [],
    );

  assert.deepEqual(new Set(raised), new Set(ALERT_KINDS));
});

test("an alert is both a metric and a mail", async (t) => {
  const { exchange } = await startTrading(t, MONITORED);
  exchange.custodian.changeBalance("SOL", "-5");
  exchange.custodian.changeBalance("USDT", "3");
  exchange.clock.advance(31 * SECOND_MS);
  await exchange.runDueWork();

  assertHas(await readMetrics(exchange.metricsUrl), {
    'tare_custody_shortfall{asset="SOL"}': 5,
    'tare_custody_surplus{asset="USDT"}': 3,
    'tare_alerts_total{kind="custody_shortfall"}': 1,
    'tare_alerts_total{kind="index_stale"}': 1,
    'tare_alerts_total{kind="insurance_loss"}': 0,
  });

  const mails = await exchange.mailTo(OPERATOR_EMAIL);
  assert.deepEqual(mails.map(({ subject }) => subject).sort(), [
    "Tare alert: Custody is short of SOL",
    "Tare alert: The index is stale for SOL",
  ]);
});

test("a figure that cannot be read is left out, and the others are still shown", async (t) => {
  const { exchange } = await startTrading(t, MONITORED);
  await exchange.db.query("DROP TABLE mail_outbox");

  const samples = await readMetrics(exchange.metricsUrl);
  assert.equal(samples.tare_mail_backlog, undefined);
  assert.equal(samples.tare_engine_active, 1);
});

test("without an engine a process is live but not ready", async (t) => {
  const { exchange } = await startTrading(t, MONITORED);

  async function probe(path) {
    const response = await fetch(exchange.metricsUrl + path);
    return [response.status, await response.json()];
  }

  assert.deepEqual(await probe("/ready"), [200, { ready: true, failing: [] }]);
  await exchange.context.engine.stop();

  assert.deepEqual(await probe("/live"), [200, { live: true }]);
  assert.deepEqual(await probe("/ready"), [
    503,
    { ready: false, failing: ["engine"] },
  ]);
});
