import { createCheckedClock } from "./clock.js";
import { requireFitDatabase } from "./database/fitness.js";
import { identifyDatabase } from "./database/identity.js";
import { migrate } from "./database/migrate.js";
import { openDatabase } from "./database/pool.js";
import { accountFeature } from "./features/account/index.js";
import { adminFeature, createOperators } from "./features/admin/index.js";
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
import { createRateLimits } from "./http/rate-limits.js";
import {
  createAdminServer,
  createApiServer,
  drain,
  listen,
} from "./http/server.js";
import { createJobRunner } from "./jobs.js";
import { createVault, resealingJob } from "./keys/index.js";
import { createLog } from "./log.js";
import { createMarketView } from "./market-data/view.js";
import {
  createBus,
  createNats,
  createRemoteEngine,
  createSharedEngine,
} from "./messaging/index.js";
import { createMetrics, createMonitor } from "./monitoring/index.js";
import {
  createAlerts,
  createMail,
  createNotices,
  noticeJobs,
} from "./outbox/index.js";
import { serveRealtime } from "./realtime/index.js";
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

const ENGINE_BY_ROLE = {
  gateway: createRemoteEngine,
  engine: createSharedEngine,
};

function createContext({ config, clock, role, logDestination }) {
  const log = createLog(config, logDestination);
  const context = {
    config,
    role,
    log,
    metrics: createMetrics(),
    db: openDatabase(config, log),
    nats: role && createNats({ config, log }),
    jobs: createJobRunner(log, () => context.engine.isActive()),
    custody: createCustody(config),
  };

  context.clock = clock ?? createCheckedClock(context);
  context.vault = createVault(context);
  context.bus = createBus(context);
  context.mail = createMail(context);
  context.rateLimits = createRateLimits(context);
  context.tokens = createAccessTokens(context);
  context.operators = createOperators(context);
  context.notices = createNotices(context);
  context.alertOperator = createAlerts(context);
  context.engine = (ENGINE_BY_ROLE[role] ?? createSequencer)(context);
  context.markets = createMarketView(context);
  return context;
}

/**
 * Takes `{ config, clock?, role?, logDestination? }`. `clock.now()` gives milliseconds and is the exchange's only
 * source of time; by default it is the machine's, checked. Without a role, this process is the whole exchange.
 */
export function createExchange(options) {
  const context = createContext(options);
  const { config, clock, role, log, db, vault, nats, bus } = context;
  const { engine, jobs, mail, markets, tokens } = context;
  let isRunning = false;

  const features = FEATURES.map((createFeature) => createFeature(context));
  const routes = features.flatMap((feature) => feature.routes);
  const server = createApiServer(routes, context);
  const adminServer = createAdminServer(routes, context);
  const realtime = serveRealtime(server, context, features);
  const monitor = createMonitor(context, {
    isRunning: () => isRunning,
    countSockets: realtime.countSockets,
  });

  // Mail goes last, so that a round of due work also sends what that work queued.
  [
    ...(clock.jobs ?? []),
    ...sequencerJobs(context),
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
      if (config.METRICS_PORT !== undefined)
        exchange.metricsUrl = await monitor.start();

      await requireFitDatabase(db);
      await clock.start?.();
      await migrate(db, log);
      await vault.open();
      await nats?.start(await identifyDatabase(db));
      bus.start();
      await tokens.loadEnded();
      await engine.start();
      if (engine.isActive()) await markets.load();
      if (role !== "engine") {
        exchange.url = await listen(server, config.HOST, config.PORT);
        exchange.adminUrl = await listen(
          adminServer,
          config.ADMIN_HOST,
          config.ADMIN_PORT,
        );
      }
      jobs.start();
      isRunning = true;

      const { url, adminUrl, metricsUrl } = exchange;
      log.info({ role, url, adminUrl, metricsUrl }, "Exchange started");
    },

    async stop() {
      isRunning = false;
      await Promise.all([drain(server), drain(adminServer), realtime.stop()]);
      await jobs.stop();
      await engine.stop();
      await Promise.all([nats?.stop(), monitor.stop()]);
      mail.close();
      await db.close();
      log.info("Exchange stopped");
    },
  };
  return exchange;
}
