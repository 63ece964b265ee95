import { SECOND_MS } from "@tare/rules";
import { Counter, Histogram, Registry } from "prom-client";

const ORDER_COMMANDS = new Set(["placeOrder", "cancelOrder", "batchOrders"]);

// Prometheus sees no increase in a series that first appears at 1, so each of these starts at 0.
export const ALERT_KINDS = [
  "address_blocked",
  "approval_waiting",
  "clock_wrong",
  "command_set_aside",
  "custody_event_unusable",
  "custody_shortfall",
  "custody_unchecked",
  "custody_unserved",
  "database_refusing",
  "deposit_held",
  "engine_down",
  "index_stale",
  "insurance_loss",
  "loan_written_off",
  "log_changed",
  "operator_action",
  "operator_locked",
  "proxy_unset",
  "rebate_review",
  "rebates_unpriced",
  "rewards_short",
  "withdrawal_review",
  "withdrawal_stuck",
  "work_failed",
  "lot_refused",
];

/** The figures that are counted as things happen. Those that are read at each scrape are in gauges.js. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];

  const orderLatency = new Histogram({
    name: "tare_order_latency_seconds",
    help: "Time from handing the engine an order or a cancel to its committed answer",
    buckets: [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 5],
    registers,
  });
  const batchSize = new Histogram({
    name: "tare_batch_size",
    help: "Commands committed together",
    buckets: [1, 2, 5, 10, 25, 50, 100, 250, 500],
    registers,
  });
  const alerts = new Counter({
    name: "tare_alerts_total",
    help: "Times that something was found to need the operator",
    labelNames: ["kind"],
    registers,
  });
  for (const kind of ALERT_KINDS) alerts.inc({ kind }, 0);
  const droppedMail = new Counter({
    name: "tare_mail_dropped_total",
    help: "Mails given up, because the mailbox does not exist or their retries ended",
    labelNames: ["reason"],
    registers,
  });
  for (const reason of ["no_mailbox", "expired"])
    droppedMail.inc({ reason }, 0);

  return {
    registry,
    noteBatch: (commandCount) => batchSize.observe(commandCount),
    noteDroppedMail: (reason) => droppedMail.inc({ reason }),
    noteAlert: (kind) => alerts.inc({ kind }),

    /** `startedAtMs` is from `performance.now()`. */
    noteAnswer(command, startedAtMs) {
      if (ORDER_COMMANDS.has(command.type))
        orderLatency.observe((performance.now() - startedAtMs) / SECOND_MS);
    },
  };
}
