import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";
import {
  readMetrics,
  supervise,
} from "../../../server/test/support/processes.js";
import { waitFor } from "../../../server/test/support/wait.js";
import { CLI_PATH, CONFIRMATIONS, USDT } from "../support/scene.js";
import { begin, chain, db, OUTSIDE, relay } from "./scene.js";

test("kill -9 at each step of a withdrawal pays it once", async (t) => {
  const bridge = await begin(t);
  await bridge.fund(USDT, "100");
  const child = await supervise(t, {
    program: process.execPath,
    options: [
      CLI_PATH,
      "serve",
      "--config",
      bridge.saveSettings({ pollMs: 50 }),
    ],
    startedLine: "Bridge started",
  });

  /** Resolves once the process was killed in its next such call, which the node has heard or not. */
  const killAt = (method, isHeard) =>
    new Promise((resolve) => {
      relay.on(method, async (params, forward) => {
        relay.reset();
        if (isHeard) await forward();
        resolve(await child.stop());
      });
    });

  await Promise.all([
    killAt("eth_signTransaction", true),
    bridge.withdraw(USDT, OUTSIDE, "10"),
  ]);
  await Promise.all([killAt("eth_sendRawTransaction", false), child.start()]);
  assert.equal(await chain.countWaiting(), 0);
  await Promise.all([killAt("eth_sendRawTransaction", true), child.start()]);
  assert.equal(await chain.countWaiting(), 1);
  await chain.mine(CONFIRMATIONS);

  // It has booked the block, and is about to add the event and commit.
  await db.transaction(async (tx) => {
    await tx.rows("SET LOCAL idle_in_transaction_session_timeout = 0");
    await tx.lock("events");
    await child.start();
    await waitFor(() =>
      db.row(
        "SELECT FROM pg_stat_activity WHERE wait_event = 'advisory' AND datname = current_database()",
      ),
    );
    await child.stop();
  });
  assert.deepEqual(await bridge.statuses(), []);

  await waitFor(() => bridge.settle().then(bridge.statuses).then(String));
  assert.deepEqual(await bridge.statuses(), ["completed"]);
  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "10");
  assert.equal(await chain.countSentBy(chain.wallet), 1);
  assert.equal((await bridge.balances()).USDT, "90");
});

test("the operator sees what waits and why, and can refuse it", async (t) => {
  const bridge = await begin(t);
  const options = [CLI_PATH, "--config", bridge.saveSettings()];
  const run = (...command) =>
    promisify(execFile)(process.execPath, [...options, ...command]);
  await bridge.withdraw(USDT, OUTSIDE, "10", { id: "w1" });
  await bridge.catchUp();

  const metrics = await readMetrics(bridge.metricsUrl);
  const figure = (name) => metrics[`tare_bridge_${name}{network="ethereum"}`];
  assert.deepEqual(
    ["open_withdrawals", "spare_addresses", "halted"].map(figure),
    [1, 10, 0],
  );
  assert.equal(Math.round(figure("gas_account_coins")), 999);
  assert.equal(
    (await run("status")).stdout,
    `ethereum: block ${figure("block_number")}, spare addresses: 10, open withdrawals: 1\n` +
      `w1: 10 USDT on ethereum to ${OUTSIDE}. The wallet has too little USDT.\n`,
  );

  await run("refuse", "w1", "Try another network.");
  await bridge.fund(USDT, "100");
  assert.deepEqual(await bridge.endings(), [
    { id: "w1", status: "failed", reason: "Try another network." },
  ]);
  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "0");
});
