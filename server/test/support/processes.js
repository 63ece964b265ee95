// Real `tare serve` and `nats-server` processes on loopback. Each keeps its ports across restarts, and ends with the test.

import { spawn } from "node:child_process";
import { once } from "node:events";
import { tieToThisProcess } from "../../../dev/support/child-lifetime.js";
import { freePort } from "../../../dev/support/free-port.js";
import { BRIEF_NODE } from "../../../dev/support/thrifty-node.js";
import { randomToken } from "../../secrets.js";
import { CLI_PATH, EMPTY_FOLDER } from "./cli.js";
import { startTrading } from "./trading.js";
import { waitFor } from "./wait.js";

const KEPT_OUTPUT_CHARACTERS = 100_000;

const FOUR_CORES = new URL("four-cores.js", import.meta.url).href;

// Debian keeps servers off an ordinary user's PATH.
const WITH_SERVERS = { PATH: `${process.env.PATH}:/usr/sbin` };

export async function supervise(
  t,
  { program, options, env = WITH_SERVERS, startedLine },
) {
  const ownOptions = program === process.execPath ? BRIEF_NODE : [];
  let child;
  let exited;
  let printed;

  function keep(chunk) {
    printed = (printed + chunk).slice(-KEPT_OUTPUT_CHARACTERS);
  }

  const started = () =>
    new Promise((resolve, reject) => {
      const check = () => printed.includes(startedLine) && resolve();

      for (const stream of [child.stdout, child.stderr])
        stream.on("data", keep).on("data", check);
      exited.then(
        () => reject(new Error(`${program} ended at its start:\n${printed}`)),
        reject,
      );
    });

  const supervised = {
    output: () => printed,
    signal: (name) => child.kill(name),

    async start() {
      printed = "";
      child = tieToThisProcess(
        spawn(program, [...ownOptions, ...options], { env, cwd: EMPTY_FOLDER }),
        "KILL",
      );
      exited = once(child, "close");

      await started();
    },

    /** Resolves with the exit code, which is null after a signal that was not handled. */
    async stop(signal = "SIGKILL") {
      child.kill(signal);
      return (await exited)[0];
    },
  };

  t.after(() => supervised.stop());
  await supervised.start();
  return supervised;
}

export async function startNats(t, options = []) {
  const port = await freePort();
  const password = `@${randomToken()}`;
  const login = ["--user", "tare", "--pass", password];

  const server = await supervise(t, {
    program: "nats-server",
    options: ["--addr", "127.0.0.1", "--port", port, ...login, ...options],
    startedLine: "Server is ready",
  });

  return {
    ...server,
    url: `nats://tare:${encodeURIComponent(password)}@127.0.0.1:${port}`,
  };
}

/** The samples at a metrics port, by their full names, such as `tare_alerts_total{kind="index_stale"}`. */
export async function readMetrics(metricsUrl) {
  const text = await (await fetch(`${metricsUrl}/metrics`)).text();
  const samples = [...text.matchAll(/^(\w.*) (\S+)$/gm)];

  return Object.fromEntries(
    samples.map(([, name, value]) => [name, Number(value)]),
  );
}

/** Resolves once the process has started, as a standby too. `ready()` waits until it can do its job. */
export async function startServer(t, environment, role) {
  const [port, adminPort, metricsPort] = await Promise.all(
    [1, 2, 3].map(freePort),
  );
  const metricsUrl = `http://127.0.0.1:${metricsPort}`;

  const server = await supervise(t, {
    program: process.execPath,
    options: [
      "--import",
      FOUR_CORES,
      CLI_PATH,
      "serve",
      ...(role ? ["--role", role] : []),
    ],
    env: {
      ...environment,
      PORT: port,
      ADMIN_PORT: adminPort,
      METRICS_PORT: metricsPort,
      LOG_LEVEL: "info",
    },
    startedLine: "Exchange started",
  });
  const isReady = async () => (await fetch(`${metricsUrl}/ready`)).ok;

  return {
    ...server,
    url: `http://127.0.0.1:${port}`,
    adminUrl: `http://127.0.0.1:${adminPort}`,

    /** The latest pid of a child, such as "front-1" or "jobs". */
    pidOf(name) {
      const starts = server
        .output()
        .matchAll(`"child":"${name}","childPid":(\\d+)`);

      return Number([...starts].at(-1)?.[1]);
    },

    isReady,
    ready: () => waitFor(isReady, "the server to be ready"),
    metrics: () => readMetrics(metricsUrl),
  };
}

/**
 * The scene of `startTrading` in real time, with its own engine stopped so that real processes can take over.
 * `exchange.db`, its mail catcher, its custodian and its users go on working; they call whatever `exchange.url` is.
 */
export async function prepareTrading(t, env) {
  const scene = await startTrading(t, { now: new Date().toISOString(), env });
  const { clock, context } = scene.exchange;
  const provider = await scene.exchange.createApiKey(scene.ben, {
    grant: ["quote", "index"],
  });

  await context.jobs.stop();
  await context.engine.stop();
  clock.now = Date.now;

  return { ...scene, provider };
}

/** That scene on NATS, two gateways and two engines. */
export async function startCluster(t, env) {
  const [scene, nats] = await Promise.all([prepareTrading(t), startNats(t)]);
  const { exchange } = scene;
  const environment = { ...exchange.environment, NATS_URL: nats.url, ...env };

  const startTwo = (role) =>
    Promise.all([1, 2].map(() => startServer(t, environment, role)));
  const [gateways, engines] = await Promise.all(
    ["gateway", "engine"].map(startTwo),
  );

  await Promise.all(gateways.map((gateway) => gateway.ready()));
  exchange.url = gateways[0].url;
  exchange.adminUrl = gateways[0].adminUrl;
  exchange.custodian.sendWebhooksTo(exchange.url);

  async function findActive() {
    const samples = await Promise.all(engines.map((each) => each.metrics()));

    return engines[samples.findIndex((each) => each.tare_engine_active)];
  }

  return {
    ...scene,
    nats,
    gateways,
    engines,
    activeEngine: () => waitFor(findActive, "an active engine"),
  };
}
