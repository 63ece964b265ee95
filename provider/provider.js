import { once, setMaxListeners } from "node:events";
import { SECOND_MS } from "@tare/rules";
import { pino } from "pino";
import { readConfig } from "./config.js";
import { EMPTY_LEDGER, openLedger } from "./database/ledger.js";
import { createHedger, requireHedgesResolvable } from "./hedging/hedger.js";
import { pause } from "./loops.js";
import { createMarket } from "./market.js";
import { createMetrics, createMonitor } from "./monitoring.js";
import { createExplainer, createProblems } from "./problems.js";
import { connectToTare, openAccount } from "./tare/account.js";
import { publishIndex } from "./tare/index-prices.js";
import { keepQuoting } from "./tare/quoter.js";
import { createVenue } from "./venues/venue.js";

const WARM_UP_MS = 10 * SECOND_MS;
const WARM_UP_CHECK_MS = 25;

function createContext(config, signal, { isDryRun, logDestination }) {
  const log = pino({ level: config.logLevel }, logDestination);
  const tare = connectToTare(config);

  return {
    config,
    signal,
    isDryRun,
    log,
    tare,
    ledger: EMPTY_LEDGER,
    metrics: createMetrics(),
    explain: createExplainer(config),

    /** A problem stops quotes or an index. After a warning they go on. */
    problems: createProblems(log, "error"),
    warnings: createProblems(log, "warn"),

    send: isDryRun
      ? async (op, data) => log.info(data, `Dry run: ${op}`)
      : (op, data) => tare.requestWs(op, data),
  };
}

/** Otherwise the first venue to connect would be believed alone. */
async function warmUp({ account }, markets) {
  const endAtMs = performance.now() + WARM_UP_MS;
  const isCold = () =>
    account.problem || markets.some((market) => market.isConnecting());

  while (isCold() && performance.now() < endAtMs) await pause(WARM_UP_CHECK_MS);
}

/**
 * Checks the settings against Tare and the venues, and sets to work. `failure` rejects if the database is lost, and with
 * it the lock that keeps a second copy out.
 */
export async function startProvider(settings, options = {}) {
  const config = readConfig(settings);
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);

  const context = createContext(config, stopping.signal, options);
  const isTrading =
    !context.isDryRun && config.markets.some(({ isQuoted }) => isQuoted);
  const hedging = [];
  let monitor;

  async function listen({ metricsHost, metricsPort }) {
    if (metricsPort === undefined) return undefined;

    monitor = createMonitor(context).listen(metricsPort, metricsHost);
    await once(monitor, "listening");
    return `http://${metricsHost}:${monitor.address().port}`;
  }

  async function start() {
    const venues = new Map(
      config.venues.map((venue) => [venue.name, createVenue(context, venue)]),
    );
    const account = await openAccount(context);
    Object.assign(context, { venues, account });

    const markets = config.markets.map((each) => createMarket(context, each));
    if (isTrading) context.ledger = await openLedger(config, account.identity);
    requireHedgesResolvable(context);
    await Promise.all([...venues.values()].map((venue) => venue.open()));
    const metricsUrl = await listen(config);

    for (const venue of venues.values()) venue.follow();
    if (isTrading) account.follow();
    await warmUp(context, markets);

    if (account.mayPublishIndex) publishIndex(context, markets);
    for (const market of markets.filter(({ isQuoted }) => isQuoted)) {
      const hedger = createHedger(context, market);

      hedging.push(hedger.run());
      keepQuoting(context, market, hedger);
    }
    return { log: context.log, failure: context.ledger.failure, metricsUrl };
  }

  /** Quotes end with their socket. A hedge that is on its way is seen through. */
  async function stop() {
    stopping.abort();
    monitor?.close();

    await Promise.all([context.tare.close(), ...hedging]);
    await context.ledger.close();
  }

  try {
    return { ...(await start()), stop };
  } catch (error) {
    await stop();
    throw new Error(context.explain(error));
  }
}
