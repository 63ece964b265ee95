// The first process of a server that has several. It is the engine, and keeps the others running: one for the jobs
// and, unless gateways serve the API, the fronts.

import { once } from "node:events";
import net from "node:net";
import { fileURLToPath } from "node:url";
import { closeContext, createBaseContext, openContext } from "../context.js";
import { createJobRunner } from "../jobs.js";
import { createLog } from "../log.js";
import { createChannel, createSharedEngine } from "../messaging/index.js";
import {
  createMonitor,
  engineGauges,
  keepingCounts,
} from "../monitoring/index.js";
import { tickJob } from "../sequencer/index.js";
import { within } from "./calls.js";
import { serveChild } from "./parent.js";
import { supervise } from "./supervisor.js";

const CHILD_PROGRAM = fileURLToPath(
  new URL("child-program.js", import.meta.url),
);

/** A busy child is left out of a probe's answer, sooner than the probe gives up. */
const PROBE_PATIENCE_MS = 3000;

/** No job needs to hear of each commit by itself. */
const JOBS_NEWS_DELAY_MS = 50;

/** Chooses the ports that were left to the system, so that a front's replacement listens where it did. */
async function choosePorts({ HOST, PORT, ADMIN_HOST, ADMIN_PORT }) {
  const probes = [
    net.createServer().listen(PORT, HOST),
    net.createServer().listen(ADMIN_PORT, ADMIN_HOST),
  ];

  try {
    for (const probe of probes)
      probe.on("connection", (socket) => socket.destroy());
    await Promise.all(probes.map((probe) => once(probe, "listening")));

    const [port, adminPort] = probes.map((probe) => probe.address().port);
    return { PORT: port, ADMIN_PORT: adminPort };
  } finally {
    for (const probe of probes) probe.close();
  }
}

/** It starts and stops as an exchange does. `childProgram` is the module that calls `runChild`. */
export function createEngineProcess(options, { frontCount, poolSize }) {
  const { environment, clock, role, childProgram = CHILD_PROGRAM } = options;
  const processName = "engine";
  const config = { ...options.config, DATABASE_POOL_SIZE: poolSize };
  const log = createLog(config).child({ process: processName });
  const jobs = createJobRunner(
    log,
    () => false,
    (name) => jobsChild.call("runJob", name),
  );
  const context = createBaseContext({
    config,
    log,
    jobs,
    clock,
    role,
    processName,
    channel: createChannel(log),
  });
  const engine = createSharedEngine(context);
  context.engine = engine;

  // The children load their code while the engine loads its data, and then wait for this.
  let releaseChildren;
  const orders = new Promise((resolve) => (releaseChildren = resolve));
  let isRunning = false;

  const addChild = (name, isFront) =>
    supervise(context, {
      name,
      program: childProgram,
      newsDelayMs: isFront ? 0 : JOBS_NEWS_DELAY_MS,
      environment: {
        ...environment,
        LOG_LEVEL: config.LOG_LEVEL,
        DATABASE_POOL_SIZE: poolSize,
      },
      createHandlers: (ended) => ({
        ...serveChild(context, ended),
        heavyPort: () => jobsChild.call("heavyPort"),
        awaitOrders: async () => ({ role, isFront, ports: await orders }),
      }),
    });
  const jobsChild = addChild("jobs", false);
  const fronts = Array.from({ length: frontCount }, (_, at) =>
    addChild(`front-${at + 1}`, true),
  );
  const children = [...fronts, jobsChild];

  const probe = (child, name) => within(PROBE_PATIENCE_MS, child.call(name));
  const requireReady = async (front) =>
    (await probe(front, "isReady")) || Promise.reject(new Error("Not ready"));
  const metricReaders = children.map((child) =>
    keepingCounts(() => probe(child, "readMetrics")),
  );

  const monitor = createMonitor(context, {
    gauges: engineGauges(context),
    checks: {
      running: () => isRunning,
      ...(frontCount > 0 && {
        fronts: () => Promise.any(fronts.map(requireReady)),
      }),
    },
    readOthers: async () =>
      (await Promise.all(metricReaders.map((read) => read()))).flat(),
  });

  [...(context.clock.jobs ?? []), tickJob(context)].forEach(jobs.add);

  const server = {
    context,

    async start() {
      // First, so that a long migration or load is not taken for a dead process.
      const metricsUrl = await monitor.start();
      const starting = Promise.all(children.map((child) => child.start()));
      starting.catch(() => {});

      await openContext(context);
      await engine.start();
      jobs.start();
      releaseChildren(frontCount > 0 ? await choosePorts(config) : {});

      const [urls] = await starting;
      Object.assign(server, urls);
      isRunning = true;
      log.info(
        { role, fronts: frontCount, ...urls, metricsUrl },
        "Exchange started",
      );
    },

    async stop() {
      isRunning = false;
      await Promise.all(children.map((child) => child.stop()));
      await jobs.stop();
      await engine.stop();
      await monitor.stop();
      await closeContext(context);
      log.info("Exchange stopped");
    },
  };
  return server;
}
