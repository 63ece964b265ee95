import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { pino } from "pino";
import { createMonitor } from "./api/monitoring.js";
import { createApi } from "./api/routes.js";
import { createNudge } from "./api/webhook.js";
import { readConfig } from "./config.js";
import { openDatabase } from "./database/index.js";
import { openNetwork } from "./networks.js";
import { runPass } from "./worker.js";

/** Checks the settings against the nodes, signers and database, and answers requests. `run()` starts the work. */
export async function openBridge(settings, logDestination) {
  const config = readConfig(settings);
  const log = pino({ level: config.logLevel }, logDestination);
  const db = openDatabase(config);
  const networks = [];
  const context = { config, db, log, networks };

  const nudge = createNudge(context);
  const stopping = new AbortController();
  const servers = [];
  let loops = [];

  async function listen(app, host, port) {
    if (port === undefined) return null;

    const server = app.listen(port, host);
    await once(server, "listening");
    servers.push(server);
    return `http://${host}:${server.address().port}`;
  }

  async function catchUp(network) {
    let isBehind = true;

    while (isBehind && !stopping.signal.aborted) {
      isBehind = await runPass(context, network);
      await nudge();
    }
  }

  async function keepUp(network) {
    const { signal } = stopping;

    while (!signal.aborted) {
      await catchUp(network).catch(({ message, code }) =>
        log.error({ reason: message || code }, "The database failed"),
      );
      await delay(config.pollMs, null, { signal }).catch(() => {});
    }
  }

  async function stop() {
    stopping.abort();
    await Promise.all(servers.map((server) => once(server.close(), "close")));
    await Promise.all(loops);
    await db.close();
  }

  try {
    await db.migrate();
    for (const network of config.networks)
      networks.push(await openNetwork(db, network));

    const { host, port, metricsHost, metricsPort } = config;
    return {
      url: await listen(createApi(context), host, port),
      metricsUrl: await listen(
        createMonitor(context),
        metricsHost,
        metricsPort,
      ),
      log,
      stop,

      /** One round: reads each network up to its head, and sends what is due. */
      catchUp: () => Promise.all(networks.map(catchUp)),

      run() {
        loops = networks.map(keepUp);
      },
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
