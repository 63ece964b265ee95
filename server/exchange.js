import { closeContext, createBaseContext, openContext } from "./context.js";
import { accountFeature } from "./features/account/index.js";
import { adminFeature } from "./features/admin/index.js";
import { alertsFeature } from "./features/alerts/index.js";
import { authFeature } from "./features/auth/index.js";
import { conversionsFeature } from "./features/conversions/index.js";
import { inboxFeature } from "./features/inbox/index.js";
import { marketsFeature } from "./features/markets/index.js";
import { performanceFeature } from "./features/performance/index.js";
import { positionsFeature } from "./features/positions/index.js";
import { serviceFeature } from "./features/service/index.js";
import { solvencyFeature } from "./features/solvency/index.js";
import { tradeFeature } from "./features/trade/index.js";
import { stakingFeature } from "./features/staking/index.js";
import { statementsFeature } from "./features/statements/index.js";
import { walletFeature } from "./features/wallet/index.js";
import { createCustody } from "./outside/custody.js";
import {
  createAdminServer,
  createApiServer,
  drain,
  listen,
} from "./http/server.js";
import { createJobRunner } from "./jobs.js";
import { resealingJob } from "./keys/index.js";
import { createLog } from "./log.js";
import { createMarketView } from "./market-data/view.js";
import { createRemoteEngine } from "./messaging/index.js";
import {
  createMonitor,
  engineGauges,
  exchangeGauges,
  socketGauge,
  startCollecting,
} from "./monitoring/index.js";
import { createOperators } from "./operators/index.js";
import { createNotices, noticeJobs } from "./outbox/index.js";
import { describeRealtime, serveRealtime } from "./realtime/index.js";
import { retentionJobs } from "./retention.js";
import { createSequencer, sequencerJobs } from "./sequencer/index.js";
import { createAccessTokens } from "./users/index.js";

// Each takes the context and gives `{ routes, jobs?, channels? }`. Routes are matched in this order.
const FEATURES = [
  tradeFeature,
  marketsFeature,
  positionsFeature,
  conversionsFeature,
  authFeature,
  accountFeature,
  walletFeature,
  statementsFeature,
  performanceFeature,
  stakingFeature,
  solvencyFeature,
  serviceFeature,
  inboxFeature,
  alertsFeature,
  adminFeature,
];

/** A child is beside the engine while its parent is the active one, and it has heard from it. */
const isBesideEngine = async ({ parent, engine, markets }) =>
  parent
    ? Boolean(await parent.activeEpoch()) &&
      engine.isReachable() &&
      markets.isLoaded()
    : engine.isActive();

function createContext({ logDestination, ...given }) {
  const { config, parent, isFront } = given;
  const log = given.log ?? createLog(config, logDestination);
  const jobs = createJobRunner(
    log,
    () => isBesideEngine(context),
    isFront && parent.runJob,
  );
  const context = createBaseContext({ ...given, log, jobs });

  context.custody = createCustody(config);
  context.tokens = createAccessTokens(context);
  context.operators = createOperators(context);
  context.notices = createNotices(context);
  context.engine = (context.link ? createRemoteEngine : createSequencer)(
    context,
  );
  context.markets = createMarketView(context);
  return context;
}

/** A child's figures are served by its parent. */
function createMonitorOf(context, countSockets, isRunning) {
  const { config, parent, isFront, markets } = context;
  const gauges = [
    socketGauge(countSockets),
    ...(isFront ? [] : exchangeGauges(context)),
  ];

  if (parent) {
    return {
      start() {
        if (config.METRICS_PORT !== undefined) startCollecting(context, gauges);
      },
      stop() {},
    };
  }

  return createMonitor(context, {
    gauges: [...engineGauges(context), ...gauges],
    checks: { running: isRunning, markets: markets.isLoaded },
  });
}

/**
 * Takes `{ config, clock?, logDestination? }`, and is then the whole exchange in this process. `clock.now()` gives
 * milliseconds and is the exchange's only source of time; by default it is the machine's, checked.
 *
 * The engine is in another process for a gateway, which has a `role`, and for a child of `tare serve`, which has what
 * context.js lists. A child either `isFront` or runs the jobs.
 */
export function createExchange(options) {
  const context = createContext(options);
  const { config, clock, role, log, parent, isFront } = context;
  const { engine, jobs, mail, markets, tokens } = context;
  let isRunning = false;

  const features = FEATURES.map((createFeature) => createFeature(context));
  const routes = features.flatMap((feature) => feature.routes);
  const server = createApiServer(routes, context, describeRealtime(features));
  const adminServer = createAdminServer(routes, context);
  const realtime = serveRealtime(server, context, features);
  const monitor = createMonitorOf(
    context,
    realtime.countSockets,
    () => isRunning,
  );

  // Mail goes last, so that a round of due work also sends what that work queued.
  [
    ...(clock.jobs ?? []),
    ...sequencerJobs(context, context.operators.keysInUse),
    ...retentionJobs(context),
    resealingJob(context),
    ...features.flatMap((feature) => feature.jobs ?? []),
    ...noticeJobs(context),
    mail.job,
  ].forEach(jobs.add);

  const exchange = {
    context,
    routes,
    url: undefined,
    adminUrl: undefined,
    metricsUrl: undefined,
    runDueWork: jobs.runAll,

    async start() {
      // First, so that a long migration or load is not taken for a dead process.
      exchange.metricsUrl = await monitor.start();

      await openContext(context);
      await tokens.loadEnded();
      await engine.start(await parent?.activeEpoch());
      if (engine.isReachable()) await markets.load();
      if (isFront || !parent) {
        exchange.url = await listen(server, config.HOST, config.PORT);
        exchange.adminUrl = await listen(
          adminServer,
          config.ADMIN_HOST,
          config.ADMIN_PORT,
        );
        // Invitations name the port, which the system may have chosen.
        context.config = { ...config, ADMIN_PORT: adminServer.address().port };
      }
      jobs.start();
      isRunning = true;

      const { url, adminUrl, metricsUrl } = exchange;
      if (!parent)
        log.info({ role, url, adminUrl, metricsUrl }, "Exchange started");
    },

    async stop() {
      isRunning = false;
      await Promise.all([drain(server), drain(adminServer), realtime.stop()]);
      await jobs.stop();
      await engine.stop();
      await monitor.stop();
      await closeContext(context);
      if (!parent) log.info("Exchange stopped");
    },
  };
  return exchange;
}
