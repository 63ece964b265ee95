// A gauge's `read` gives its samples, each a `value` beside its labels. Amounts are floats here, fit only for graphs.

import { formatUnits, SECOND_MS } from "@tare/rules";
import { Gauge } from "prom-client";
import { selectHouseBalances } from "../audit/house-balances.js";

const one = (value) => [{ value }];

export const engineGauges = ({ engine }) => [
  {
    name: "tare_engine_active",
    help: "1 if the active engine is in this server",
    read: () => one(engine.isActive()),
  },
  {
    name: "tare_standby_warm",
    help: "1 if this server stands by, and would take over without loading",
    read: () => one(engine.isWarm()),
  },
  {
    name: "tare_queue_depth",
    help: "Commands that wait for their answer",
    read: () => one(engine.queueDepth()),
  },
];

export const socketGauge = (countSockets) => ({
  name: "tare_sockets",
  help: "Open WebSocket connections",
  read: () => one(countSockets()),
});

/** An index that has not been published since the engine loaded is infinitely old. */
const indexAges = ({ markets, clock }) =>
  markets
    .all()
    .filter(
      ({ instrument, prices }) =>
        prices.indexPrice !== null || instrument.maxLeverage > 1,
    )
    .map(({ instrument, prices }) => ({
      asset: instrument.base,
      value: (clock.now() - (prices.indexUpdatedAt ?? -Infinity)) / SECOND_MS,
    }));

const houseBalances = async (db) =>
  (await selectHouseBalances(db)).map(({ account, asset, available }) => ({
    account,
    asset,
    value: available,
  }));

const wholeExchange = (context) => [
  {
    name: "tare_index_age_seconds",
    help: "Time since providers last agreed on an index price",
    labelNames: ["asset"],
    read: () => indexAges(context),
  },
  {
    name: "tare_house_balance",
    help: "What a house account has available",
    labelNames: ["account", "asset"],
    read: () => houseBalances(context.db),
  },
  {
    name: "tare_mail_backlog",
    help: "Mails that are not sent yet",
    read: () => context.mail.backlog().then(one),
  },
  {
    name: "tare_custody_shortfall",
    help: "What the custodian lacked at the last reconciliation",
    labelNames: ["asset"],
    read: () =>
      context.db.rows(
        "SELECT asset, shortfall::float8 AS value FROM custody_balances",
      ),
  },
  {
    name: "tare_custody_surplus",
    help: "What the custodian held beyond the ledger at the last reconciliation",
    labelNames: ["asset"],
    read: () =>
      context.db.rows(
        "SELECT asset, greatest(0, held - owed)::float8 AS value FROM custody_balances",
      ),
  },
];

/** Only one process reports these, so that a sum over all of them is right. */
export const exchangeGauges = (context) =>
  wholeExchange(context).map((gauge) => ({
    ...gauge,
    read: async () =>
      (await context.jobs.isBesideEngine()) ? gauge.read() : [],
  }));

export function addGauge({ metrics, log }, { read, ...description }) {
  new Gauge({
    ...description,
    registers: [metrics.registry],

    // A gauge that cannot be read is left out, so that the others are still served while the database is down.
    async collect() {
      let samples = [];
      try {
        samples = await read();
      } catch (err) {
        log.warn({ err, metric: description.name }, "Metric not read");
      }

      // `reset` sets a gauge without labels to 0, which would pass for a reading; `remove` drops that sample.
      this.reset();
      this.remove({});
      for (const { value, ...labels } of samples)
        this.set(
          labels,
          Number(typeof value === "bigint" ? formatUnits(value) : value),
        );
    },
  });
}
