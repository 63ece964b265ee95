import express from "express";
import { Gauge, Registry } from "prom-client";
import { formatEther } from "viem/utils";
import { readStatus } from "../status.js";

/** `[name, help, field of a network's status]` */
const GAUGES = [
  ["halted", "1 while nothing new is signed", "isHalted"],
  ["block_number", "The newest block that was read", "blockNumber"],
  ["block_time_seconds", "When that block was made", "blockTimeSeconds"],
  ["spare_addresses", "The signer's unused addresses", "spareAddresses"],
  ["gas_account_coins", "The gas account's balance", "gasCoins"],
  ["unmined_transactions", "Signed and in no block", "unminedTransactions"],
  ["open_withdrawals", "Accepted and not ended", "openWithdrawals"],
  ["oldest_withdrawal_seconds", "The oldest's age", "oldestWithdrawalSeconds"],
];

const readGasCoins = ({ node, gasAccount }) =>
  node("eth_getBalance", gasAccount, "latest").then(
    (balance) => formatEther(BigInt(balance)),
    () => NaN,
  );

/** `/live`, `/ready` and `/metrics`. They have a port of their own, so that no monitor needs the token. */
export function createMonitor({ db, networks }) {
  async function sendReadiness(request, response) {
    const failing = (await readStatus(db, networks)).flatMap(
      ({ network, problems }) => problems.map((text) => `${network}: ${text}`),
    );
    const ready = failing.length === 0;

    response.status(ready ? 200 : 503).json({ ready, failing });
  }

  async function figuresOf(network) {
    const [status] = await readStatus(db, [network]);
    return { ...status, gasCoins: await readGasCoins(network) };
  }

  async function sendMetrics(request, response) {
    const registry = new Registry();
    const statuses = await Promise.all(networks.map(figuresOf));

    for (const [name, help, field] of GAUGES) {
      const gauge = new Gauge({
        name: `tare_bridge_${name}`,
        help,
        labelNames: ["network"],
        registers: [registry],
      });
      for (const status of statuses)
        gauge.set({ network: status.network }, Number(status[field]));
    }
    response.type(registry.contentType).end(await registry.metrics());
  }

  return express()
    .disable("etag")
    .disable("x-powered-by")
    .get("/live", (request, response) => response.json({ live: true }))
    .get("/ready", sendReadiness)
    .get("/metrics", sendMetrics);
}
